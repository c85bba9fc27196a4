/** Speeds are km/h inside the app, and are converted only to be shown. */

export const WIND_UNITS = ['mph', 'kmh'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export const WIND_UNIT_NAMES: Record<WindUnit, string> = { mph: 'mph', kmh: 'km/h' };

const KM_PER_MILE = 1.609344;

export const windIn = (unit: WindUnit, kmh: number): number =>
  unit === 'mph' ? kmh / KM_PER_MILE : kmh;

export const formatWind = (kmh: number, unit: WindUnit): string =>
  `${Math.round(windIn(unit, kmh))} ${WIND_UNIT_NAMES[unit]}`;

/** "2,177". toLocaleString is slow on Hermes, and every row calls this. */
export const formatWhole = (value: number): string =>
  String(Math.round(value))
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');

export const formatTemp = (tempC: number): string => `${formatWhole(tempC)} °C`;

export const formatMetres = (metres: number): string => `${formatWhole(metres)} m`;

export const formatKm = (km: number): string => `${km < 9.95 ? km.toFixed(1) : formatWhole(km)} km`;

/** "1 hill", "2,177 hills" */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatWhole(count)} ${count === 1 ? one : many}`;

/** A line must not break between a figure and its unit. */
export const unitsUnbroken = (text: string): string =>
  text.replace(/(\d) (?=°C|mph|km|[cm]?m\b)/g, '$1\u00A0');
