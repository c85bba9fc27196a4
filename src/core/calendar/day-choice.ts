import { lruMemoize } from 'reselect';
import { addDays, type UkDate, weekdayOf } from './uk-clock';

export const FORECAST_DAYS = 7;

/** Tomorrow is saved with its date. Without one, it is the day after whenever it is read. */
export type DayChoice =
  | { day: 'today' | 'weekend'; date?: undefined }
  | { day: 'tomorrow'; date?: UkDate }
  | { day: 'date'; date: UkDate };

/** One date, or Saturday and Sunday. */
export type ChosenDates = readonly [UkDate] | readonly [UkDate, UkDate];

/** Remembered, since every reading of the chosen day asks for it. */
export const weekFrom = lruMemoize((today: UkDate): readonly UkDate[] =>
  Array.from({ length: FORECAST_DAYS }, (_, days) => addDays(today, days)),
);

/** The next weekend, or this one: on a Sunday it began yesterday. */
export function weekendFrom(today: UkDate): readonly [UkDate, UkDate] {
  const sunday = addDays(today, (7 - weekdayOf(today)) % 7);
  return [addDays(sunday, -1), sunday];
}

/** Fixes Tomorrow to its date, so that what was chosen on Friday night is Today on Saturday. */
export const datedChoice = (choice: DayChoice, today: UkDate): DayChoice =>
  choice.day === 'tomorrow' ? { day: 'tomorrow', date: addDays(today, 1) } : choice;

/** Restates a saved date as it stands today. One that has passed, or is out of reach, is Today. */
export function currentChoice(choice: DayChoice, today: UkDate): DayChoice {
  if (choice.date === undefined) return choice;
  const daysAhead = weekFrom(today).indexOf(choice.date);
  if (daysAhead <= 0) return { day: 'today' };
  return daysAhead === 1 ? { day: 'tomorrow' } : { day: 'date', date: choice.date };
}

export function datesOf(choice: DayChoice, today: UkDate): ChosenDates {
  const current = currentChoice(choice, today);
  switch (current.day) {
    case 'today':
      return [today];
    case 'tomorrow':
      return [addDays(today, 1)];
    case 'weekend':
      return weekendFrom(today);
    case 'date':
      return [current.date];
  }
}
