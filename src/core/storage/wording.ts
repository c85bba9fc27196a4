import { counted } from '@/core/units';
import type { FavouritesReading } from './stored-favourites';

export const UNREAD_MESSAGE =
  "Couldn't read some of your saved data. It is untouched and the app is still trying, but changes may not be saved.";

export const UNSAVED_MESSAGE =
  "Couldn't save your latest changes. Free some storage space and keep the app open.";

export function favouritesLoss(reading: FavouritesReading): string | undefined {
  const { items, lostCount, isCutShort } = reading;
  const damaged = 'Your saved favourites were damaged.';
  if (lostCount > 0) {
    const lost = `${isCutShort ? 'At least ' : ''}${counted(lostCount, 'hill')} couldn't be read`;
    return `${damaged} ${lost}${items.length > 0 ? `, and ${items.length} could` : ''}.`;
  }
  if (!isCutShort) return undefined;
  return items.length === 0
    ? `${damaged} None could be read.`
    : `${damaged} ${counted(items.length, 'hill')} could be read, but others may be missing.`;
}

/** A setting that older releases did not save must stay out of this, or its absence would be a loss. */
const SETTING_OUTCOMES = [
  ['usageData', 'Usage data is now off.'],
  ['crashReports', 'Crash reports are now off.'],
  ['installId', 'You have a new identifier.'],
  ['windUnit', 'Wind is in mph.'],
] as const;

export function settingsLoss(
  isLost: (setting: (typeof SETTING_OUTCOMES)[number][0]) => boolean,
): string | undefined {
  const outcomes = SETTING_OUTCOMES.flatMap(([setting, outcome]) =>
    isLost(setting) ? outcome : [],
  );
  return outcomes.length > 0
    ? `Your saved settings were damaged. ${outcomes.join(' ')}`
    : undefined;
}
