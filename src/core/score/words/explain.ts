/** Why a day scores as it does: the measurement behind each factor, the cap, and what is missing. */

import { formatMetres, formatTemp, formatWind, type WindUnit } from '@/core/units';
import { sum } from '../arithmetic';
import { BAND_NAMES, bandOf } from '../rules/bands';
import type { DayScore, Gap } from '../rules/day-score';
import { type Factors, snowLies, weightedScore } from '../rules/factors';
import { isSerious } from '../rules/hazard-levels';
import { FAMILY_OF, hasGale } from '../rules/hazards';
import { type Factor, GALE, GROUND, WEIGHT_PCT, WINTER } from '../rules/limits';
import { windowOf } from '../rules/summit';
import { capitalised, listed } from './clause';
import {
  cloudChance,
  formatMm,
  formatVisibility,
  harshestFeelC,
  highest,
  hoursWhere,
  isInCloud,
  known,
  lacks,
  snowDepth,
} from './figures';
import { gapName } from './gap-words';
import { hazardName } from './hazard-words';
import { WINDOW_NAME } from './timing';
import { directionThroughDay, formatGust } from './wind-words';

interface FactorExplanation {
  factor: Factor;
  name: string;
  score: number;
  weightPct: number;
  measured: string;
}

export interface DayExplanation {
  /** Empty when the day has no score. */
  factors: FactorExplanation[];
  notes: string[];
}

const NOT_KNOWN = 'Data missing';
/** A cloud base or a freezing level is too uncertain to quote more finely than this. */
const HEIGHT_STEP_M = 50;

function measuredWind(day: DayScore, unit: WindUnit): string {
  const winds = known(day, 'windKmh');
  const mean = formatWind(sum(winds) / winds.length, unit);
  const peak = formatWind(highest(day, 'windKmh'), unit);
  const speed = mean === peak ? `averaging ${mean}` : `averaging ${mean}, up to ${peak}`;
  const direction = directionThroughDay(windowOf(day.hours));
  return capitalised(direction ? `${direction}, ${speed}` : speed);
}

function measuredTemp(day: DayScore): string {
  const coldest = formatTemp(Math.min(...known(day, 'tempC')));
  const warmest = formatTemp(highest(day, 'tempC'));
  const feel = formatTemp(harshestFeelC(day));
  if (coldest !== warmest) return `Feels like ${feel}; air ${coldest} to ${warmest}`;
  return feel === coldest ? `Feels like ${feel}` : `Feels like ${feel}; air ${coldest}`;
}

function measuredVisibility(day: DayScore): string {
  const metres = day.readings.lowestVisibilityM;
  if (metres === null) return NOT_KNOWN;
  const isGood = hoursWhere(day, ({ visibility }) => visibility !== 'good').length === 0;
  const worst = `${formatVisibility(metres)} at worst`;
  if (lacks(day, 'visibility', 'cloud')) return `Some hours unknown; otherwise ${worst}`;
  return isGood ? `${formatVisibility(metres)} or more` : worst;
}

const roughHeightM = (metres: number): number =>
  Math.round(Math.abs(metres) / HEIGHT_STEP_M) * HEIGHT_STEP_M;

function cloudOnSummit(day: DayScore, gapM: number): string {
  const roughly = cloudChance(day) === 'likely' ? 'about' : 'perhaps';
  const where = gapM > 0 ? `${formatMetres(gapM)} below the summit` : 'level with the summit';
  const isAllDay = hoursWhere(day, (hour) => !isInCloud(hour)).length === 0;
  return `Cloud base ${roughly} ${where}${isAllDay ? '' : ' at times'}`;
}

function measuredCloud(day: DayScore): string {
  const { cloudAboveSummitM, meanCloudCoverPct } = day.readings;
  const gapM = roughHeightM(cloudAboveSummitM ?? 0);
  if (hoursWhere(day, isInCloud).length > 0) return cloudOnSummit(day, gapM);
  if (lacks(day, 'cloud')) return NOT_KNOWN;
  const cover = `${meanCloudCoverPct} % cover`;
  if (cloudAboveSummitM === null)
    return meanCloudCoverPct === 0 ? 'No cloud' : `${cover}, clear of the summit`;
  return `Cloud base ${gapM > 0 ? `about ${formatMetres(gapM)}` : 'just'} above the summit; ${cover}`;
}

const isBelowFreezing = (day: DayScore): boolean =>
  Math.min(...known(day, 'tempC')) < WINTER.freezesBelowC;

/** Why the ground loses its winter points, if it does. */
function wintryReason(day: DayScore): string | undefined {
  const { deepestSnowCm, freezingAboveSummitM } = day.readings;
  if (snowLies((deepestSnowCm ?? 0) / 100)) return snowDepth(day);
  if (isBelowFreezing(day)) return 'summit below freezing';
  const isFrozenLower = freezingAboveSummitM !== null && freezingAboveSummitM < 0;
  return isFrozenLower ? 'freezing level below the summit' : undefined;
}

function wetness(day: DayScore): string {
  const { wettest48hMm } = day.readings;
  if (wettest48hMm === null) {
    return `${capitalised(gapName('precip', day))} data missing`;
  }
  const period = `${GROUND.soakHours} h`;
  return wettest48hMm === 0 ? `Dry for ${period}` : `${formatMm(wettest48hMm)} in ${period}`;
}

/** In the order that they are shown. */
const FACTOR_ROWS: readonly {
  factor: Factor;
  name: string;
  measure: (day: DayScore, unit: WindUnit) => string;
}[] = [
  { factor: 'wind', name: 'Wind', measure: measuredWind },
  {
    factor: 'gust',
    name: 'Gusts',
    measure: (day, unit) => `Gusts to ${formatGust(highest(day, 'gustKmh'), unit)}`,
  },
  { factor: 'temp', name: 'Temperature', measure: measuredTemp },
  { factor: 'visibility', name: 'Visibility', measure: measuredVisibility },
  { factor: 'cloud', name: 'Cloud', measure: measuredCloud },
  {
    factor: 'ground',
    name: 'Ground',
    measure: (day) => [wetness(day), wintryReason(day) ?? []].flat().join('; '),
  },
];

function capNotes(day: DayScore, factors: Factors, unit: WindUnit): string[] {
  const uncapped = weightedScore(factors);
  if (!hasGale(day.hazards) || uncapped <= GALE.scoreCap) return [];
  const limit = formatWind(GALE.gustKmh, unit);
  return [
    `Capped at ${GALE.scoreCap} because gusts reach ${limit} or more. It would otherwise score ${uncapped}.`,
  ];
}

/** A gale is left out, since the cap counts it. */
function uncountedNotes({ score, hazards }: DayScore): string[] {
  const names = hazards
    .filter((hazard) => isSerious(hazard) && FAMILY_OF[hazard.kind] !== 'wind')
    .map(({ kind }) => `the ${hazardName(kind).toLowerCase()}`);
  if (score === null || names.length === 0) return [];
  const band = bandOf(score);
  const link = band === 'poor' ? 'and' : 'but';
  return [
    `The factors give ${score}, ${BAND_NAMES[band]}, ${link} the score does not count ${listed(names)}.`,
  ];
}

const OLDER_RULES_NOTE =
  'An earlier version of the app scored this day, and looked for fewer hazards. Connect to update it.';

const GAP_NOTES: Partial<Record<Gap, string>> = {
  visibility: 'Visibility data is missing. Each hour without it scores 0.',
  cloud: 'Cloud data is missing. Each hour without it scores 0 for cloud and for visibility.',
  precip:
    'Rain and snow data is missing for some of the last 48 hours, so the ground counts as soaked.',
  thunder: 'Thunder data is missing, so a storm would not show here.',
  upperWind: 'Wind data for summit height is missing, so it is estimated from the wind lower down.',
};

function noScoreNote(day: DayScore): string {
  const names = (['wind', 'gust', 'temp'] as const).flatMap((gap) =>
    lacks(day, gap) ? gapName(gap, day) : [],
  );
  return `No score: ${listed(names)} data is missing for some or all of ${WINDOW_NAME}.`;
}

export function explainDay(day: DayScore, unit: WindUnit): DayExplanation {
  const { factors } = day;
  if (!factors) return { factors: [], notes: [noScoreNote(day)] };
  return {
    factors: FACTOR_ROWS.map(({ factor, name, measure }) => ({
      factor,
      name,
      score: factors[factor],
      weightPct: WEIGHT_PCT[factor],
      measured: measure(day, unit),
    })),
    notes: [
      ...uncountedNotes(day),
      ...capNotes(day, factors, unit),
      ...day.gaps.flatMap((gap) => GAP_NOTES[gap] ?? []),
      ...(day.byOlderRules ? [OLDER_RULES_NOTE] : []),
    ],
  };
}

/** The lowest in the window. Undefined when it is unknown. */
export function freezingLevel(day: DayScore, heightM: number): string | undefined {
  const { freezingAboveSummitM, freezingEstimated } = day.readings;
  if (freezingAboveSummitM === null) return undefined;
  if (freezingAboveSummitM >= 0) {
    // The first rules saved the model's own level, which can be above a summit that is frozen.
    return isBelowFreezing(day) ? undefined : 'Freezing level above the summit';
  }
  const levelM = roughHeightM(Math.max(0, heightM + freezingAboveSummitM));
  // Rounding must not lift it clear of the summit.
  const shownM = levelM < heightM ? levelM : levelM - HEIGHT_STEP_M;
  const level = shownM > 0 ? formatMetres(shownM) : 'sea level';
  return `Freezing level down to ${freezingEstimated ? 'about ' : ''}${level}`;
}
