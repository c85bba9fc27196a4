import { shortWeekdayName } from '@/core/calendar/date-names';
import { weekFrom } from '@/core/calendar/day-choice';
import { ukDateAt } from '@/core/calendar/uk-clock';
import type { FetchFailure, ForecastSource, LocationResult } from '@/core/forecast/forecast-source';
import { buildForecast, scoreOn } from '@/core/forecast/hill-forecast';
import { HILLS } from '@/core/hills/catalogue';
import type { Hill } from '@/core/hills/hill';
import { surprisesIn } from './expectations';
import { windTable } from './wind-table';

/** Another weather model may serve Shetland. */
const RONAS_HILL = '1527';
/** Its summit has a weather station to compare with. */
const CAIRN_GORM = '525';
/** With each country's highest hill. */
const SAMPLE_IDS = ['278', '2359', '1963', '20016', RONAS_HILL, CAIRN_GORM];

export interface Report {
  passed: boolean;
  lines: string[];
}

function describeFailure(failure: FetchFailure): string {
  switch (failure.kind) {
    case 'unreachable':
      return 'no whole answer came in time';
    case 'intercepted':
      return 'a web page came instead, perhaps a Wi-Fi sign-in';
    case 'wrong-date':
      return `the answer is for ${failure.today}, which is not this computer's date`;
    case 'limit':
      return `this address has reached the service's ${failure.window} limit`;
    case 'service':
      return `the service answered with status ${failure.status}`;
    case 'rejected':
    case 'malformed':
      return failure.reason;
  }
}

function checkHill(hill: Hill, location: LocationResult | undefined, nowMs: number): Report {
  const title = `${hill.name}, ${Math.round(hill.heightM)} m`;
  if (!location || 'problem' in location) {
    return { passed: false, lines: [title, `  FAILED: ${location?.problem ?? 'no answer'}`] };
  }
  const forecast = buildForecast(hill, location.hours, nowMs);
  const scores = weekFrom(ukDateAt(nowMs)).map(
    (date) => `${shortWeekdayName(date)} ${(forecast && scoreOn(forecast, date)) ?? '—'}`,
  );
  const winds = hill.id === CAIRN_GORM ? windTable(hill, location.hours, ukDateAt(nowMs)) : [];
  const surprises = surprisesIn(location.hours, nowMs, hill.id !== RONAS_HILL);
  return {
    passed: surprises.length === 0,
    lines: [
      title,
      `  ${scores.join('  ')}`,
      ...winds,
      ...surprises.map((line) => `  FAILED: ${line}`),
    ],
  };
}

/** Makes one request, through the app's own adapter. */
export async function checkSource(source: ForecastSource, nowMs: number): Promise<Report> {
  const hills = HILLS.filter(({ id }) => SAMPLE_IDS.includes(id));
  const result = await source.load(hills);
  if ('failure' in result) {
    return { passed: false, lines: [`FAILED: ${describeFailure(result.failure)}`] };
  }
  const reports = hills.map((hill, index) => checkHill(hill, result.locations[index], nowMs));
  return {
    passed: reports.every(({ passed }) => passed),
    lines: reports.flatMap(({ lines }) => lines),
  };
}
