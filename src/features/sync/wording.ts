import { dayAndMonth } from '@/core/calendar/date-names';
import { ukDateAt, ukTimeAt } from '@/core/calendar/uk-clock';
import type { Favourite } from '@/core/favourites';
import { hillById } from '@/core/hills/catalogue';
import type { SyncFailure } from '@/core/sync/client';

export const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  not_found: 'Code not recognised',
  expired: 'Code expired',
  limited: 'Too many tries from this network, try again later',
  unreachable: "Couldn't reach the server, try again",
};

/** "3 favourites". A hill that this catalogue lacks is kept but never shown, so it is not counted. */
export function favouritesCount(favourites: readonly Favourite[]): string {
  const count = favourites.filter(({ hillId }) => hillById(hillId)).length;
  return `${count} ${count === 1 ? 'favourite' : 'favourites'}`;
}

/** "Works once, until 09:30 on 5 Feb" */
export function expiryLabel(expiresAt: string): string {
  const expiryMs = Date.parse(expiresAt);
  return `Works once, until ${ukTimeAt(expiryMs)} on ${dayAndMonth(ukDateAt(expiryMs))}`;
}
