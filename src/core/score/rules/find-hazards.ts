/** A day's hazards, from whatever hours are known. */

import { isWintry, snowLies } from './factors';
import type { Hazard, HazardKind } from './hazards';
import { EVENING, hasHour, type HourSet, listHours, MORNING, SCORED } from './hour-set';
import {
  COLD_AND_WET,
  FRESH_SNOW_MM,
  SPATE_RAIN_MM,
  THAW,
  WET_ROCK,
  WHITEOUT,
  WINDOW,
  WORSENING_GUST_KMH,
} from './limits';
import { driftingHours, findSpells, heavyFallHours, type Spells } from './spells';
import type { SummitDay, SummitHour } from './summit';

type Raise = (kind: HazardKind, hours: HourSet) => void;

/** The state of the ground has no hours. */
const ALL_DAY: readonly number[] = [];

const lasts = (spell: HourSet, leastHours: number): boolean =>
  spell !== 0 && listHours(spell).length >= leastHours;

/** A morning or evening that only continues a hazard in the window is no second hazard. */
const apartFrom = (scored: HourSet): HourSet =>
  (hasHour(scored, WINDOW.firstHour) ? 0 : MORNING) |
  (hasHour(scored, WINDOW.lastHour) ? 0 : EVENING);

/** The hours outside the window whose gusts are well above any in it. */
function worseGustHours(day: SummitDay, window: readonly SummitHour[]): HourSet {
  const worseKmh = Math.max(...window.map(({ gustKmh }) => gustKmh ?? 0)) + WORSENING_GUST_KMH;
  return day.hours.reduce(
    (set, { hour, gustKmh }) => ((gustKmh ?? 0) >= worseKmh ? set | (1 << hour) : set),
    0,
  );
}

function raiseWind(
  day: SummitDay,
  window: readonly SummitHour[],
  spells: Spells,
  raise: Raise,
): void {
  const gale = spells.gale & SCORED;
  raise(spells.storm ? 'stormForceGale' : 'gale', gale);
  // Beside a gale, a strong wind is news only if it lasts longer.
  if (spells.strongWind !== gale) raise('strongWind', spells.strongWind);
  const apart = spells.gale & apartFrom(gale);
  const runsOn = spells.gale & ~(SCORED | apart);
  const worsening = runsOn ? runsOn & worseGustHours(day, window) : 0;
  raise('galeOutsideWindow', apart | worsening);
}

function heavyKind(hours: HourSet, { snow, rain }: Spells) {
  if ((hours & snow) === hours) return 'heavySnow';
  return (hours & rain) === hours ? 'heavyRain' : 'heavyRainOrSnow';
}

function raiseHeavyFall(day: SummitDay, spells: Spells, raise: Raise): void {
  const heavy = heavyFallHours(day, spells);
  if (!heavy) return;
  const scored = heavy & SCORED;
  const outside = heavy & apartFrom(scored);
  raise(heavyKind(scored, spells), scored);
  raise(`${heavyKind(outside, spells)}OutsideWindow`, outside);
}

/** A spell too short to count in the window may still reach outside it. */
function raiseSpell(
  kind: 'thunder' | 'whiteout' | 'freezingRain',
  spell: HourSet,
  leastHours: number,
  raise: Raise,
): void {
  const scored = lasts(spell & SCORED, leastHours) ? spell & SCORED : 0;
  raise(kind, scored);
  raise(`${kind}OutsideWindow`, spell & apartFrom(scored));
}

function frozenGround(day: SummitDay, window: readonly SummitHour[]): HazardKind | undefined {
  if (day.snow48hMm >= FRESH_SNOW_MM.hazard) return 'snowAndIce';
  if (!window.some((hour) => isWintry(hour, day.heightM))) return undefined;
  const hasSnow =
    day.snow48hMm >= FRESH_SNOW_MM.covering || window.some((hour) => snowLies(hour.snowDepthM));
  return hasSnow ? 'snowAndIce' : 'icyGround';
}

/** In no order. */
export function findHazards(day: SummitDay, window: readonly SummitHour[]): Hazard[] {
  const spells = findSpells(day);
  const { thunder, whiteout, freezingRain, coldAndWet, wetRock } = spells;
  const hazards: Hazard[] = [];
  const raise: Raise = (kind, hours) => {
    if (hours) hazards.push({ kind, hours: listHours(hours) });
  };

  if (spells.strongWind | spells.gale) raiseWind(day, window, spells, raise);
  if (thunder) raiseSpell('thunder', thunder, 1, raise);
  if (lasts(whiteout, WHITEOUT.hours)) raiseSpell('whiteout', whiteout, WHITEOUT.hours, raise);
  if (freezingRain) raiseSpell('freezingRain', freezingRain, 1, raise);
  if (spells.steadyFall) raiseHeavyFall(day, spells, raise);
  if (lasts(coldAndWet, COLD_AND_WET.hours)) raise('coldAndWet', coldAndWet);
  if (day.technical && lasts(wetRock, WET_ROCK.hours)) raise('wetRock', wetRock);
  raise('severeChill', spells.chill);
  raise('driftingSnow', driftingHours(day, spells));
  raise('heat', spells.heat);

  const frozen = frozenGround(day, window);
  if (frozen) hazards.push({ kind: frozen, hours: ALL_DAY });
  if (day.rain48hMm >= SPATE_RAIN_MM) hazards.push({ kind: 'riversInSpate', hours: ALL_DAY });
  if (spells.melting && day.rain48hMm >= THAW.rain48hMm) {
    hazards.push({ kind: 'thaw', hours: ALL_DAY });
  }
  return hazards;
}
