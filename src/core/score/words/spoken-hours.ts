/** The hourly chart for a screen reader: the worst of each measure in each block of hours. */

import { hourName } from '@/core/calendar/date-names';
import { formatTemp, formatWind, type WindUnit } from '@/core/units';
import { FEELS_LIKE } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import { formatMm, isInCloud } from './figures';
import { directionThroughDay, formatGust } from './wind-words';

/** The scored hours make the middle three. */
const BLOCKS = [
  [6, 8],
  [9, 11],
  [12, 14],
  [15, 17],
  [18, 21],
] as const;

type Measure = 'windKmh' | 'gustKmh' | 'tempC' | 'precipMm';

function spokenBlock(hours: readonly HourReading[], unit: WindUnit): string {
  const say = (name: string, measure: Measure, words: (values: number[]) => string): string => {
    const values = hours.flatMap((hour) => hour[measure] ?? []);
    if (values.length === 0) return `${name} unknown`;
    return words(values) + (values.length < hours.length ? ' where known' : '');
  };
  const direction = directionThroughDay(hours);
  const wind = direction ? `wind ${direction}` : 'wind';
  const thunder = (['likely', 'possible'] as const).find((chance) =>
    hours.some((hour) => hour.thunder === chance),
  );
  const unlessInCloud = hours.some(({ cloud }) => cloud === null)
    ? 'cloud unknown'
    : 'summit clear';
  return [
    thunder ? `thunder ${thunder}` : [],
    say('wind', 'windKmh', (kmh) => `${wind} up to ${formatWind(Math.max(...kmh), unit)}`),
    say('gusts', 'gustKmh', (kmh) => `gusts to ${formatGust(Math.max(...kmh), unit)}`),
    say('temperature', 'tempC', (tempsC) =>
      Math.max(...tempsC) > FEELS_LIKE.toC
        ? `temperature up to ${formatTemp(Math.max(...tempsC))}`
        : `temperature down to ${formatTemp(Math.min(...tempsC))}`,
    ),
    say('rain or snow', 'precipMm', (mm) =>
      mm.some(Boolean) ? `rain or snow up to ${formatMm(Math.max(...mm))} an hour` : 'dry',
    ),
    hours.some(isInCloud) ? 'summit in cloud' : unlessInCloud,
  ]
    .flat()
    .join(', ');
}

export const spokenHours = (hours: readonly HourReading[], unit: WindUnit): string =>
  BLOCKS.map(([first, last]) => {
    const block = hours.filter(({ hour }) => hour >= first && hour <= last);
    return `${hourName(first)} to ${hourName(last)}: ${spokenBlock(block, unit)}`;
  }).join('. ');
