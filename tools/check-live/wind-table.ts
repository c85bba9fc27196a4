import { hourName } from '@/core/calendar/date-names';
import { HOUR_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import type { ModelHours } from '@/core/score/model-hours';
import { summitDay } from '@/core/score/rules/summit';

const HOURS_APART = 3;

const line = ([name = '', ...cells]: readonly string[]): string =>
  `  ${name.padEnd(12)}${cells.map((cell) => cell.padStart(9)).join('')}`;

/** The model's three winds through a day, beside the summit wind and gust that are made of them. */
export function windTable(hill: Hill, model: ModelHours, date: UkDate): string[] {
  const rows = summitDay(hill, model, date)
    .hours.filter(({ hour }) => hour % HOURS_APART === 0)
    .map(({ hour, windKmh, gustKmh }) => {
      const index = (ukHourMs(date, hour) - model.startMs) / HOUR_MS;
      const levels = [model.wind10mKmh, model.wind925hPaKmh, model.wind850hPaKmh];
      const speeds = [...levels.map((series) => series[index]), windKmh, gustKmh];
      return [hourName(hour), ...speeds.map((kmh) => kmh?.toFixed(0) ?? '—')];
    });
  return [['Today, km/h', '10 m', '925 hPa', '850 hPa', 'Summit', 'Gust'], ...rows].map(line);
}
