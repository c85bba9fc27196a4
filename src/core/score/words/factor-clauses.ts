/** What each weak factor means on foot, graded by how bad it is. */

import { formatTemp, formatWind, type WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import { type Factor, FEELS_LIKE } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import type { Clause } from './clause';
import {
  cloudChance,
  fallen,
  formatVisibility,
  harshestFeelC,
  highest,
  hoursWhere,
  isInCloud,
  lacks,
  lacksHours,
} from './figures';
import { timing } from './timing';

/** Mountain forecasters' scale: 15 mph is noticeable, and 25 mph impedes walking. */
export const WIND_GRADE_KMH = { noticeable: 24, impeding: 40 } as const;
/** A gust passes, so it takes more to matter: 22, 30 and 40 mph. */
export const GUST_GRADE_KMH = { noticeable: 35, buffeting: 48, unbalancing: 64 } as const;
const FEELS_GRADE_C = { freezing: 0, bitter: -10 } as const;
const FALL_GRADE_MM = { worthAWordInWindow: 0.5, lightInAnHour: 0.5 } as const;
const SOAKING_GRADE_MM = { wet: 5, boggy: 15 } as const;
/** Cloud for fewer hours than this can be waited out. */
const LASTING_HOURS = 3;

const when = (day: DayScore, test: (hour: HourReading) => boolean, hasGaps = false): string =>
  timing(hoursWhere(day, test), { hasGaps });

function windClause(day: DayScore, unit: WindUnit): Clause {
  const windKmh = highest(day, 'windKmh');
  const gusting = `gusting ${formatWind(highest(day, 'gustKmh'), unit)}`;
  const { noticeable, impeding } = WIND_GRADE_KMH;
  const covers = ['wind', 'gust'] as const;
  return windKmh >= impeding
    ? {
        what: 'windy enough to slow you down',
        when: when(day, (hour) => (hour.windKmh ?? 0) >= impeding),
        effect: `, ${gusting}`,
        covers,
      }
    : {
        what: 'breezy on top',
        when: when(day, (hour) => (hour.windKmh ?? 0) >= noticeable),
        effect: `, ${gusting}`,
        covers,
      };
}

function gustClause(day: DayScore, unit: WindUnit): Clause {
  const gustKmh = highest(day, 'gustKmh');
  const graded = (fromKmh: number, effect: string): Clause => ({
    what: `gusts to ${formatWind(gustKmh, unit)}`,
    when: when(day, (hour) => (hour.gustKmh ?? 0) >= fromKmh),
    effect,
    covers: ['wind', 'gust'],
  });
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
  const timed = timing(hours, { hasGaps: lacks(day, 'cloud'), ending });
  const isLasting = hours.length >= LASTING_HOURS && !timed.startsWith(CLEARING);
  return {
    what: cloudChance(day) === 'likely' ? 'summit likely in cloud' : 'cloud possible on the summit',
    when: timed,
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
        when: timing(foggy, { hasGaps }),
        effect: ' will test your navigation',
        covers: ['visibility'],
      }
    : {
        what: 'poor visibility',
        when: timing(murky, { hasGaps }),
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

/** Undefined when too little falls in the window to mention. */
export function fallingClause(day: DayScore): Clause | undefined {
  const { rainMm, snowMm } = fallen(day);
  if (rainMm + snowMm < FALL_GRADE_MM.worthAWordInWindow) return undefined;
  const kind = snowMm === 0 ? 'rain' : rainMm === 0 ? 'snow' : 'rain and snow';
  return {
    what: highest(day, 'precipMm') > FALL_GRADE_MM.lightInAnHour ? kind : `light ${kind}`,
    when: when(day, ({ precipMm }) => Boolean(precipMm), lacksHours(day, ['precip'])),
    covers: ['falling'],
  };
}

/** Undefined when the ground is neither snowy nor icy. */
export function winterClause(day: DayScore): Clause | undefined {
  const has = (wanted: string): boolean => day.hazards.some(({ kind }) => kind === wanted);
  if (has('icyGround')) return { what: 'icy ground likely', covers: ['ground'] };
  if (!has('snowAndIce')) return undefined;
  const what = 'snow and ice underfoot';
  const falling = fallingClause(day);
  return falling
    ? { what, effect: `, with ${falling.what}${falling.when}`, covers: ['ground', 'falling'] }
    : { what, covers: ['ground'] };
}

function wetGroundClause(day: DayScore): Clause | undefined {
  const falling = fallingClause(day);
  if (falling) return { ...falling, effect: ', wet underfoot', covers: ['ground', 'falling'] };
  if (lacks(day, 'precip')) return undefined;
  const { wettest48hMm, rain48hMm, snow48hMm } = day.readings;
  const soakingMm = wettest48hMm ?? 0;
  const { wet, boggy } = SOAKING_GRADE_MM;
  return {
    what: `${soakingMm >= boggy ? 'boggy' : soakingMm >= wet ? 'wet' : 'damp'} underfoot`,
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
