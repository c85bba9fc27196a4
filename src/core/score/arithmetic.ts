/** Far more than floating point's error, and far less than any real difference. */
export const SLACK = 1e-9;

const { round } = Math;

/**
 * Removes floating point's error, so that a value which is on a threshold on paper is on it here:
 * a hundred 0.1s must make 10, not 9.99999999999998.
 */
export const exact = (value: number): number => round(value * 1e9) / 1e9;

export const roundHalfUp = (value: number): number => Math.floor(value + 0.5 + SLACK);

export const clamp = (value: number, lowest: number, highest: number): number =>
  value < lowest ? lowest : value > highest ? highest : value;

export const sum = (values: readonly number[]): number =>
  exact(values.reduce((total, value) => total + value, 0));
