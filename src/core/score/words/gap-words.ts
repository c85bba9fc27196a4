import type { DayScore, Gap } from '../rules/day-score';
import { fallsAsSnow } from '../rules/precipitation';
import { listed } from './clause';
import { known, lacks } from './figures';

const GAP_NAMES: Record<Exclude<Gap, 'upperWind'>, string> = {
  wind: 'wind',
  gust: 'gust',
  temp: 'temperature',
  visibility: 'visibility',
  cloud: 'cloud',
  precip: 'rainfall',
  thunder: 'thunder',
};

export function gapName(gap: keyof typeof GAP_NAMES, day: DayScore): string {
  return gap === 'precip' && known(day, 'tempC').every(fallsAsSnow) ? 'snowfall' : GAP_NAMES[gap];
}

/** What a scored day lacks, briefest wording first. Never "no thunder forecast", which would reassure. */
export function gapWordings(day: DayScore): string[] {
  const names = day.gaps.flatMap((gap) => (gap === 'upperWind' ? [] : gapName(gap, day)));
  const estimated = 'summit wind estimated';
  if (names.length === 0) return lacks(day, 'upperWind') ? [estimated] : [];
  const missing = `${listed(names)} data missing`;
  const fullest = lacks(day, 'upperWind') ? [`${missing}, ${estimated}`] : [];
  return ['data missing', missing, ...fullest];
}
