/**
 * The merits that a hill had in its earlier forecasts, which show whether the weather has changed.
 * Each is packed as a mark, a cell for its age, and a digit for each of the row's dates.
 */

import { MINUTE_MS, type UkDate } from '@/core/calendar/uk-clock';
import { MAX_AGE_MS } from './freshness';
import { forecastOf, type HillForecast } from './hill-forecast';
import { meritOf } from './ranking';
import { cell, CELL_LENGTH, cellAt, digit, digitAt } from './row/cells';
import { addHistory } from './row/row';

const MOST_ENTRIES = 6;
/** No cell or digit holds this character. */
const ENTRY_MARK = '#';
const AGE_STEP_MS = 5 * MINUTE_MS;
const POINTS_A_STEP = 2;
const NO_MERIT = 89;

interface Earlier {
  atMs: number;
  meritOn(date: UkDate): number | null;
}

const entriesOf = ({ history, dates, fetchedAtMs }: HillForecast): Earlier[] =>
  history
    .split(ENTRY_MARK)
    .slice(1)
    .map((entry) => ({
      atMs: fetchedAtMs - (cellAt(entry, 0) ?? Infinity) * AGE_STEP_MS,
      meritOn(date) {
        const day = dates.indexOf(date);
        const steps = day < 0 ? NO_MERIT : digitAt(entry, CELL_LENGTH + day);
        return steps === NO_MERIT ? null : steps * POINTS_A_STEP;
      },
    }));

const packMerit = (merit: number | null): string =>
  digit(merit === null ? NO_MERIT : Math.round(merit / POINTS_A_STEP));

/** A forecast just built, with the history of the one that it replaces, and that one too. */
export function withHistory(fetched: HillForecast, held: HillForecast | undefined): HillForecast {
  if (!held) return fetched;
  const { hillId, row, dates, fetchedAtMs } = fetched;
  const replaced: Earlier = {
    atMs: held.fetchedAtMs,
    // A kept day is in an older entry already.
    meritOn: (date) => (held.origins?.[date] ? null : meritOf(held, [date])),
  };
  const history = [replaced, ...entriesOf(held)]
    .filter(({ atMs }) => fetchedAtMs - atMs > MAX_AGE_MS.current)
    .slice(0, MOST_ENTRIES)
    .map(({ atMs, meritOn }) => {
      const age = cell(Math.round((fetchedAtMs - atMs) / AGE_STEP_MS));
      return ENTRY_MARK + age + dates.map((date) => packMerit(meritOn(date))).join('');
    });
  return forecastOf(hillId, addHistory(hillId, row, history.join(''))) ?? fetched;
}

/** Newest first. */
export const historyOn = (
  forecast: HillForecast,
  date: UkDate,
): { atMs: number; merit: number }[] =>
  entriesOf(forecast).flatMap(({ atMs, meritOn }) => {
    const merit = meritOn(date);
    return merit === null ? [] : { atMs, merit };
  });
