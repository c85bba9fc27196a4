/** The limits of the summit model, the factors and the hazards. docs/scoring.md gives the reasons. */

/** Stamped on every saved day. Raise it whenever the same weather would be judged differently. */
export const RULES_VERSION = 2;

/** The hours that are scored, on the UK's clock, both included. */
export const WINDOW = { firstHour: 9, lastHour: 17 } as const;

/** The hours that are charted, and watched for every serious hazard. */
export const WATCH = { firstHour: 6, lastHour: 21 } as const;

// From the model's ground to the summit. These are reasoned, not fitted.

export const SUMMIT_WIND = {
  level925M: 760,
  level850M: 1460,
  /** Multiples of the 10 m wind that stand in for a missing level. */
  missing925Ratio: 1.4,
  missing850Ratio: 1.8,
  /** Four UK summit stations measure 1.22 to 1.56. */
  gustRatio: 1.3,
} as const;

export const SUMMIT_CLOUD = {
  /** The model's ground as a share of the hill's height, which the provider does not give. */
  fineModelGround: 0.7,
  coarseModelGround: 0.6,
  /** 2.5 oktas: under less low cloud than this, the model reports no base. */
  noBaseUpToCoverPct: 31,
  /** How far air must rise to condense, for each point of humidity short of 100 %. */
  riseMPerHumidityPct: 25,
  visibilityInCloudM: 200,
} as const;

/** The rate by which the provider corrects temperature for height. */
export const LAPSE_C_PER_M = 0.0065;

// The six factors, each from 0 to 100.

/** Heaviest first, which is also how a tie between two weaknesses is settled. */
export const FACTORS = ['wind', 'gust', 'visibility', 'cloud', 'ground', 'temp'] as const;
export type Factor = (typeof FACTORS)[number];

export const WEIGHT_PCT: Record<Factor, number> = {
  wind: 25,
  gust: 20,
  visibility: 15,
  cloud: 15,
  ground: 15,
  temp: 10,
};

export const MEAN_WIND_KMH = { best: 15, worst: 65 } as const;
export const HIGHEST_GUST_KMH = { best: 25, worst: 90 } as const;
/** On a log scale. */
export const VISIBILITY_M = { best: 10_000, worst: 200 } as const;
export const CLOUD = { lossPerCoverPct: 0.25, inCloud: 20 } as const;
export const FEELS_LIKE = { fromC: 8, toC: 20, lossPerColdC: 6, lossPerHotC: 5 } as const;
export const GROUND = { soakHours: 48, lossPerMm: 8, wettest: 40, wintryLoss: 40 } as const;

export const WINTER = {
  freezesBelowC: 0,
  snowFallsUpToC: 0.5,
  snowLiesOverM: 0.05,
} as const;

/** The Met Office's 50 mph. One such gust in the window holds the score down. */
export const GALE = { gustKmh: 80, scoreCap: 30 } as const;

/** A factor below this is a weakness, which a summary may name. */
export const WEAK_BELOW = 80;

// Hazards, which never change the score. A limit is met when it is reached, unless it says "over" or "under".

export const STORM_FORCE_GUST_KMH = 113;
/** A gale that runs on outside the window is a second hazard when its gusts grow by this much. */
export const WORSENING_GUST_KMH = 15;
export const THUNDER_CODES = { from: 95, to: 99 } as const;
/** The Met Office's limits for lightning north of 50°. */
export const THUNDER_POSSIBLE = { capeOverJPerKg: 350, precipOverMm: 1 } as const;
/** Freezing drizzle and freezing rain, each light and heavy. */
export const FREEZING_RAIN_CODES: readonly number[] = [56, 57, 66, 67];
export const WHITEOUT = { hours: 2, visibilityUnderM: 1000, snowfallMm: 0.5 } as const;
export const STRONG_WIND_KMH = { gust: 64, wind: 48, windIfTechnical: 40 } as const;
export const SEVERE_CHILL_C = -18;
export const HEAVY_FALL_MM = { overInAnHour: 4, inNineHours: 10, steady: 0.5 } as const;
export const COLD_AND_WET = { hours: 3, rainMm: 0.2, upToC: 5, windKmh: 25 } as const;
/** As water, in 48 hours: enough to be a hazard by itself, and enough to turn "ice" into "snow". */
export const FRESH_SNOW_MM = { hazard: 10, covering: 1 } as const;
export const WET_ROCK = { hours: 2, rainMm: 0.2 } as const;
export const DRIFTING_SNOW = { windKmh: 32, upToC: 0, snow48hMm: 5 } as const;
export const THAW = { overC: 1, rain48hMm: 5 } as const;
export const SPATE_RAIN_MM = 40;
export const HEAT_C = 25;
