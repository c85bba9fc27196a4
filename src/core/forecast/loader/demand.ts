import type { ChosenDates } from '@/core/calendar/day-choice';
import type { HillId, Position } from '@/core/hills/hill';

/** How a screen wants hills: open on Detail, in view as rows or pins, or as the filter's result. */
export type Tier = 'open' | 'visible' | 'filtered';

/** Everything that the user is looking at, which decides what is fetched next. */
export interface Demand extends Record<Tier | 'favourites', readonly HillId[]> {
  dates: ChosenDates;
  minScore: number;
  /** Under Near me, where the list runs outwards from. */
  nearTo?: Position;
}
