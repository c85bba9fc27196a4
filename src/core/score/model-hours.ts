/** One value an hour. Null, and any index outside the array, is unknown: never read it as zero. */
export type Series = readonly (number | null)[];

/**
 * What a weather model says about one place, hour by hour, with every value already checked to be
 * possible. Only the temperature is at summit height; the rest is for the model's own ground.
 */
export interface ModelHours {
  /** The time of index 0, on a whole hour. */
  startMs: number;
  tempC: Series;
  wind10mKmh: Series;
  gust10mKmh: Series;
  wind925hPaKmh: Series;
  wind850hPaKmh: Series;
  visibilityM: Series;
  cloudCoverPct: Series;
  lowCloudCoverPct: Series;
  /** Above the model's ground. Zero means either no cloud, or cloud on the ground. */
  cloudBaseM: Series;
  humidityPct: Series;
  /** For the hour that ends at this index. */
  precipMm: Series;
  snowDepthM: Series;
  /** Above sea level. */
  freezingLevelM: Series;
  /** WMO code. */
  weatherCode: Series;
  /** The energy that a storm could draw on. */
  capeJPerKg: Series;
  /** Where the wind comes from, clockwise from north. */
  wind925hPaFromDeg: Series;
}
