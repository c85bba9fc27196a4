import * as fc from 'fast-check';
import { HOUR_MS, ukHourMs } from '@/core/calendar/uk-clock';
import { CALM_HOUR, type WeatherHour as Values } from '@/core/stand-in/weather';
import type { ModelHours } from '../model-hours';
import { scoreDay } from '../rules/day-score';
import { summitDay } from '../rules/summit';

export const DATE = '2027-01-09';
export const SUMMIT = { heightM: 1000, technical: false };

/** `wind` sets every level, so that it is also the wind at the summit. */
export type Changes = Partial<Values> & { wind?: number | null; gust?: number | null };
/** Given the hour since the day's midnight, so yesterday's are negative. */
export type Pattern = Changes | ((hour: number) => Changes);

export const OVERCAST = { cloudCoverPct: 100, lowCloudCoverPct: 100, cloudBaseM: 1000 };
export const IN_CLOUD = { ...OVERCAST, cloudBaseM: 0 };
export const MAYBE_IN_CLOUD = { ...OVERCAST, cloudBaseM: null, humidityPct: 96 };

export const during = (first: number, last: number, changes: Changes) => (hour: number) =>
  hour >= first && hour <= last ? changes : {};
export const at = (hour: number, changes: Changes) => during(hour, hour, changes);
export const atEach = (hours: number[], changes: Changes) => (hour: number) =>
  hours.includes(hour) ? changes : {};

function valuesAt(hour: number, patterns: Pattern[]): Values {
  return patterns.reduce<Values>((values, pattern) => {
    const { wind, gust, ...rest } = typeof pattern === 'function' ? pattern(hour) : pattern;
    const winds =
      wind === undefined ? {} : { wind10mKmh: wind, wind925hPaKmh: wind, wind850hPaKmh: wind };
    return { ...values, ...winds, ...(gust === undefined ? {} : { gust10mKmh: gust }), ...rest };
  }, CALM_HOUR);
}

/** A perfect spell from three days before `date`, altered by each pattern in turn. */
export function modelHours(patterns: Pattern[], date = DATE, hoursAhead = 24): ModelHours {
  const rows = Array.from({ length: 72 + hoursAhead }, (_, index) =>
    valuesAt(index - 72, patterns),
  );
  const series = Object.keys(CALM_HOUR).map((name) => [
    name,
    rows.map((row) => row[name as keyof Values]),
  ]);
  return { startMs: ukHourMs(date, 0) - 72 * HOUR_MS, ...Object.fromEntries(series) };
}

export const summitOf = (...patterns: Pattern[]) => summitDay(SUMMIT, modelHours(patterns), DATE);
export const dayOf = (...patterns: Pattern[]) => scoreDay(summitOf(...patterns));

const tenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
/** Each kind of weather is often absent, so that good days are as common as bad. */
const sometimes = (changes: fc.Arbitrary<Changes>) => fc.oneof(fc.constant({}), changes);

const weather = fc
  .tuple(
    sometimes(
      fc.record({
        wind10mKmh: tenths(0, 25),
        wind925hPaKmh: tenths(0, 50),
        wind850hPaKmh: tenths(0, 90),
      }),
    ),
    sometimes(fc.record({ gust: fc.oneof(tenths(0, 70), tenths(0, 130)) })),
    sometimes(fc.record({ tempC: tenths(-15, 30) })),
    sometimes(fc.record({ visibilityM: fc.oneof(tenths(0, 1500), tenths(0, 12_000)) })),
    sometimes(fc.constantFrom(OVERCAST, IN_CLOUD, MAYBE_IN_CLOUD, { cloudCoverPct: 60 })),
    sometimes(fc.record({ precipMm: fc.oneof(tenths(0, 0.6), tenths(0, 6)) })),
    sometimes(
      fc.constantFrom(
        {},
        { snowDepthM: 0.3 },
        { freezingLevelM: 800 },
        { weatherCode: 95 },
        { weatherCode: 66 },
        { capeJPerKg: 600 },
      ),
    ),
    sometimes(fc.record({ wind925hPaFromDeg: fc.nat(360) })),
  )
  .map((parts): Changes => Object.assign({}, ...parts));

const spells = (changes: fc.Arbitrary<Changes>, maxLength: number) =>
  fc.array(fc.tuple(fc.integer({ min: -2, max: 21 }), fc.integer({ min: 0, max: 14 }), changes), {
    maxLength,
  });

const gap = fc.constantFrom(...Object.keys(CALM_HOUR)).map((name): Changes => ({ [name]: null }));

/** Overlapping spells of any weather, with gaps in some, as patterns for `dayOf`. */
export const anyPatterns = fc
  .tuple(spells(weather, 4), fc.oneof(fc.constant([]), spells(gap, 5)))
  .map((lists) =>
    lists.flat().map(([first, length, changes]) => during(first, first + length, changes)),
  );

export const SEEDED = { seed: 2177, numRuns: 500 };
