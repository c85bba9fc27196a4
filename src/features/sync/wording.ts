import { dayAndMonth } from '@/core/calendar/date-names';
import { ukDateAt, ukTimeAt } from '@/core/calendar/uk-clock';
import { type Entitlement, STATUS_NAMES } from '@/core/entitlement/entitlement';
import type { Favourite } from '@/core/favourites';
import { hillById } from '@/core/hills/catalogue';
import type { SyncFailure } from '@/core/sync/client';
import type { Transfer } from '@/core/sync/contract';
import { counted } from '@/core/units';

export const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  not_found: 'Code not recognised',
  expired: 'Code expired',
  limited: 'Too many tries from this network, try again later',
  unreachable: "Couldn't reach the server, try again",
  unsaved: "Couldn't save on this phone. Free some storage space, then enter the code again",
};

/** "3 favourites". A hill that this catalogue lacks is kept but never shown, so it is not counted. */
export function favouritesCount(favourites: readonly Favourite[]): string {
  return counted(favourites.filter(({ hillId }) => hillById(hillId)).length, 'favourite');
}

export const receivedMessage = ({ favourites }: Transfer, status: Entitlement['status']): string =>
  `It brought ${favouritesCount(favourites)}. Your status is ${STATUS_NAMES[status]}.`;

/** "Works once, until 09:30 on 5 Feb" */
export function expiryLabel(expiresAt: string): string {
  const expiryMs = Date.parse(expiresAt);
  return `Works once, until ${ukTimeAt(expiryMs)} on ${dayAndMonth(ukDateAt(expiryMs))}`;
}
