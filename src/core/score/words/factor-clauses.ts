/** What each weak factor means on foot, graded by how bad it is. */

import { formatTemp, type WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import { type Factor, FEELS_LIKE } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import type { Clause } from './clause';
import {
  cloudChance,
  fallMmAt,
  formatVisibility,
  harshestFeelC,
  hasHazard,
  highest,
  highestAt,
  hoursWhere,
  isInCloud,
  lacks,
  lacksHours,
  readingsAt,
  wetHours,
} from './figures';
import { timing } from './timing';
import { formatGust, windPhrase } from './wind-words';

/** Mountain forecasters' scale: 15 mph is noticeable, and 25 mph impedes walking. */
export const WIND_GRADE_KMH = { noticeable: 24, impeding: 40 } as const;
/** A gust passes, so it takes more to matter: 22, 30 and 40 mph. */
export const GUST_GRADE_KMH = { noticeable: 35, buffeting: 48, unbalancing: 64 } as const;
const FEELS_GRADE_C = { freezing: 0, bitter: -10 } as const;
const FALL_GRADE_MM = {
  worthAWordInWindow: 0.5,
  alwaysSaidInWindow: 2,
  lightInAnHour: 0.5,
} as const;
const GROUND_GRADE_MM = { wet: 5, boggy: 15 } as const;
/** Cloud for fewer hours than this can be waited out. */
const LASTING_HOURS = 3;

function windClause(day: DayScore, unit: WindUnit): Clause {
  const { noticeable, impeding } = WIND_GRADE_KMH;
  const isImpeding = highest(day, 'windKmh') >= impeding;
  const fromKmh = isImpeding ? impeding : noticeable;
  const hours = hoursWhere(day, ({ windKmh }) => (windKmh ?? 0) >= fromKmh);
  const gusting = `, gusting ${formatGust(highestAt(day, hours, 'gustKmh'), unit)}`;
  return isImpeding
    ? { ...windPhrase(day, hours, 'stiff', 'wind'), effect: ` will slow you down${gusting}` }
    : { ...windPhrase(day, hours, 'fresh', 'breeze on top'), effect: gusting };
}

function gustClause(day: DayScore, unit: WindUnit): Clause {
  const gustKmh = highest(day, 'gustKmh');
  const graded = (fromKmh: number, effect: string): Clause => {
    const hours = hoursWhere(day, (hour) => (hour.gustKmh ?? 0) >= fromKmh);
    return { ...windPhrase(day, hours, '', `gusts to ${formatGust(gustKmh, unit)}`), effect };
  };
  const { noticeable, buffeting, unbalancing } = GUST_GRADE_KMH;
  if (gustKmh >= unbalancing) return graded(unbalancing, ' will upset your balance');
  if (gustKmh >= buffeting) return graded(buffeting, ' will buffet you on open ground');
  return graded(noticeable, ', noticeable on the tops');
}

const CLEARING = ', clearing by';

/** Undefined when the summit stays out of cloud. */
export function inCloudClause(day: DayScore): Clause | undefined {
  const hours = hoursWhere(day, isInCloud);
  if (hours.length === 0) return undefined;
  const isClearOtherwise =
    hoursWhere(day, (hour) => !isInCloud(hour) && (isMurky(hour) || !hour.visibility)).length === 0;
  const ending = isClearOtherwise ? CLEARING : undefined;
  const spell = { hours, hasGaps: lacks(day, 'cloud'), ending };
  const isLasting = hours.length >= LASTING_HOURS && !timing(spell).startsWith(CLEARING);
  return {
    what: cloudChance(day) === 'likely' ? 'summit likely in cloud' : 'summit cloud possible',
    spell,
    effect: isLasting ? ', making navigation harder' : undefined,
    covers: ['cloud', 'visibility'],
  };
}

const isFoggy = ({ visibility }: HourReading): boolean => visibility === 'veryPoor';
const isMurky = (hour: HourReading): boolean => isFoggy(hour) || hour.visibility === 'poor';

/** Half or more. Naming only the worst hour of a murky day would make the rest sound clear. */
const isMuchOf = (part: readonly number[], whole: readonly number[]): boolean =>
  part.length * 2 >= whole.length;

function cloudClause(day: DayScore): Clause | undefined {
  const inCloud = inCloudClause(day);
  if (inCloud || lacks(day, 'cloud')) return inCloud;
  const staysClear = hoursWhere(day, isMurky).length === 0 && !lacks(day, 'visibility');
  return {
    what: 'overcast skies',
    effect: staysClear ? ', but the summit should stay out of cloud' : undefined,
    covers: ['cloud'],
  };
}

/** Undefined when no known hour is murky. */
export function murkClause(day: DayScore): Clause | undefined {
  const murky = hoursWhere(day, isMurky);
  if (murky.length === 0) return undefined;
  const hasGaps = lacks(day, 'visibility');
  const foggy = hoursWhere(day, isFoggy);
  return isMuchOf(foggy, murky)
    ? {
        what: 'visibility under 1 km',
        spell: { hours: foggy, hasGaps },
        effect: ' will test your navigation',
        covers: ['visibility'],
      }
    : {
        what: 'poor visibility',
        spell: { hours: murky, hasGaps },
        effect: `, down to ${formatVisibility(day.readings.lowestVisibilityM ?? 0)}`,
        covers: ['visibility'],
      };
}

function visibilityClause(day: DayScore): Clause | undefined {
  const cloudy = hoursWhere(day, isInCloud);
  const isCloudToBlame =
    cloudy.length >= hoursWhere(day, isFoggy).length && isMuchOf(cloudy, hoursWhere(day, isMurky));
  if (cloudy.length > 0 && isCloudToBlame) return inCloudClause(day);
  const murk = murkClause(day);
  if (murk || lacks(day, 'visibility', 'cloud')) return murk;
  return { what: 'hazy', effect: ', with no distant views', covers: ['visibility'] };
}

function tempClause(day: DayScore): Clause {
  const feelC = Math.round(harshestFeelC(day));
  const graded = (what: string): Clause => ({
    what,
    effect: `, feeling like ${formatTemp(feelC)}`,
    covers: ['temp'],
  });
  if (feelC > FEELS_LIKE.toC) return graded('hot work on the climb');
  if (feelC <= FEELS_GRADE_C.bitter) return graded('bitterly cold');
  return graded(feelC <= FEELS_GRADE_C.freezing ? 'cold on top' : 'chilly when you stop');
}

/** So much falls in the window that every summary must say so. */
export const isWetDay = (day: DayScore): boolean =>
  fallMmAt(day, wetHours(day)) >= FALL_GRADE_MM.alwaysSaidInWindow;

function fallName(wet: readonly HourReading[]): string {
  if (wet.some(({ fallsAs }) => fallsAs === null)) return 'rain or snow';
  const snowy = wet.filter(({ fallsAs }) => fallsAs === 'snow').length;
  return snowy === 0 ? 'rain' : snowy === wet.length ? 'snowfall' : 'rain and snow';
}

/** Undefined when too little falls in the window to mention. */
export function fallingClause(day: DayScore): Clause | undefined {
  const hours = wetHours(day);
  if (fallMmAt(day, hours) < FALL_GRADE_MM.worthAWordInWindow) return undefined;
  const name = fallName(readingsAt(day, hours));
  return {
    what: highest(day, 'precipMm') > FALL_GRADE_MM.lightInAnHour ? name : `light ${name}`,
    spell: { hours, isFall: true, hasGaps: lacksHours(day, ['precip']) },
    covers: ['falling'],
  };
}

/** Undefined when the ground is neither snowy nor icy. */
export function winterClause(day: DayScore): Clause | undefined {
  const covers = ['ground'] as const;
  if (hasHazard(day, 'thaw')) return { what: 'thawing snow underfoot', covers };
  if (hasHazard(day, 'snowAndIce')) return { what: 'snow and ice underfoot', covers };
  return hasHazard(day, 'icyGround') ? { what: 'icy ground likely', covers } : undefined;
}

function wetGroundClause(day: DayScore): Clause | undefined {
  const falling = fallingClause(day);
  if (falling) return { ...falling, effect: ', wet underfoot', covers: ['ground', 'falling'] };
  if (lacks(day, 'precip')) return undefined;
  const { wettest48hMm, rain48hMm, snow48hMm } = day.readings;
  const recentMm = wettest48hMm ?? 0;
  const { wet, boggy } = GROUND_GRADE_MM;
  return {
    what: `${recentMm >= boggy ? 'boggy' : recentMm >= wet ? 'wet' : 'damp'} underfoot`,
    effect: rain48hMm > snow48hMm ? ' after recent rain' : undefined,
    covers: ['ground'],
  };
}

/** Each gives undefined when its factor is low only because data is missing. */
export const FACTOR_CLAUSES: Record<Factor, (day: DayScore, unit: WindUnit) => Clause | undefined> =
  {
    wind: windClause,
    gust: gustClause,
    visibility: visibilityClause,
    cloud: cloudClause,
    ground: (day) => winterClause(day) ?? wetGroundClause(day),
    temp: tempClause,
  };
