import type { ChosenDates } from '@/core/calendar/day-choice';
import type { Hill, HillId, Position } from '@/core/hills/hill';

/** How a screen wants hills: open on Detail, or in view as rows or pins. */
export type Tier = 'open' | 'visible';

/** Everything that the user is looking at, which decides what is fetched next. */
export interface Demand extends Record<Tier | 'favourites', readonly HillId[]> {
  /** The hills that pass Explore's filters, whichever screen is in front. */
  filtered: readonly Hill[];
  dates: ChosenDates;
  minScore: number;
  /** Under Near me, where the list runs outwards from. */
  nearTo?: Position;
}
