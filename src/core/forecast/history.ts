/**
 * The merits that a hill had in its earlier forecasts, which show whether the weather has changed.
 * Each is packed as a mark, a cell for its age, and a digit for each of the row's dates.
 */

import { MINUTE_MS, type UkDate } from '@/core/calendar/uk-clock';
import { MAX_AGE_MS } from './freshness';
import { forecastOf, type HillForecast } from './hill-forecast';
import { meritOf } from './ranking';
import { cell, CELL_LENGTH, cellAt, digit, digitAt } from './row/cells';
import { replaceHistory } from './row/row';

const MOST_ENTRIES = 6;
/** A row's share of the cache's 4 MB. Only the very stormiest weeks leave too little for them all. */
const MOST_ROW_CHARS = 1815;
const ENTRY_MARK = '#';
const AGE_STEP_MS = 5 * MINUTE_MS;
const POINTS_A_STEP = 2;
const NO_MERIT = 89;

const entryLength = ({ dates }: HillForecast): number =>
  ENTRY_MARK.length + CELL_LENGTH + dates.length;

/** Where each entry's age starts, newest first. */
function entriesOf(forecast: HillForecast): number[] {
  const starts: number[] = [];
  for (let at = 1; at < forecast.history.length; at += entryLength(forecast)) starts.push(at);
  return starts;
}

const timeOf = ({ history, fetchedAtMs }: HillForecast, entry: number): number =>
  fetchedAtMs - (cellAt(history, entry) ?? Infinity) * AGE_STEP_MS;

function meritIn({ history, dates }: HillForecast, entry: number, date: UkDate): number | null {
  const day = dates.indexOf(date);
  const steps = day < 0 ? NO_MERIT : digitAt(history, entry + CELL_LENGTH + day);
  return steps === NO_MERIT ? null : steps * POINTS_A_STEP;
}

const packMerit = (merit: number | null): string =>
  digit(merit === null ? NO_MERIT : Math.round(merit / POINTS_A_STEP));

/** A forecast just built, with the history of the one that it replaces, and that one too. */
export function withHistory(fetched: HillForecast, held: HillForecast | undefined): HillForecast {
  if (!held) return fetched;
  const { hillId, row, dates, fetchedAtMs } = fetched;
  const replaced = {
    atMs: held.fetchedAtMs,
    // A kept day is in an older entry already.
    meritOn: (date: UkDate) => (held.origins?.[date] ? null : meritOf(held, [date])),
  };
  const earlier = entriesOf(held).map((entry) => ({
    atMs: timeOf(held, entry),
    meritOn: (date: UkDate) => meritIn(held, entry, date),
  }));
  const room = Math.floor((MOST_ROW_CHARS - row.length) / entryLength(fetched));
  const history = [replaced, ...earlier]
    .filter(({ atMs }) => fetchedAtMs - atMs > MAX_AGE_MS.current)
    .filter((_, index) => index < Math.min(MOST_ENTRIES, room))
    .map(({ atMs, meritOn }) => {
      const age = cell(Math.round((fetchedAtMs - atMs) / AGE_STEP_MS));
      return ENTRY_MARK + age + dates.map((date) => packMerit(meritOn(date))).join('');
    });
  return forecastOf(hillId, replaceHistory(hillId, row, history.join(''))) ?? fetched;
}

/** Newest first, and back as far as `sinceMs`. */
export function historyOn(
  forecast: HillForecast,
  date: UkDate,
  sinceMs = 0,
): { atMs: number; merit: number }[] {
  const found = [];
  for (const entry of entriesOf(forecast)) {
    const atMs = timeOf(forecast, entry);
    if (atMs < sinceMs) break;
    const merit = meritIn(forecast, entry, date);
    if (merit !== null) found.push({ atMs, merit });
  }
  return found;
}
