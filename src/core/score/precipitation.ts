import { exact } from './arithmetic';
import type { ModelHours } from './model-hours';
import { GROUND, WINTER } from './rules';

/** The model never turns rain into snow for a colder summit, so the temperature decides. */
export const fallsAsSnow = (tempC: number | null): boolean =>
  tempC !== null && tempC <= WINTER.snowFallsUpToC;

/** All in millimetres of water. */
export interface Soaking {
  /** For each hour of the window, the 48 hours that end with it; unknown if any of them is. */
  precip48hMm: readonly (number | null)[];
  /** What is known to fall in the 48 hours to the end of the window. */
  rain48hMm: number;
  snow48hMm: number;
}

/** `first` and `last` are the window's indexes in the model's hours. */
export function soaking({ precipMm, tempC }: ModelHours, first: number, last: number): Soaking {
  const { soakHours } = GROUND;
  const precip48hMm: (number | null)[] = [];
  const lastSoakFrom = last - soakHours + 1;
  let totalMm = 0;
  let snowMm = 0;
  let knownFrom = first - soakHours + 1;

  // One running total serves all nine hours.
  for (let index = knownFrom; index <= last; index++) {
    const fallMm = precipMm[index];
    if (fallMm) {
      totalMm += fallMm;
      if (index >= lastSoakFrom && fallsAsSnow(tempC[index] ?? null)) snowMm += fallMm;
    } else if (fallMm !== 0) {
      knownFrom = index + 1;
    }
    if (index < first) continue;
    if (index > first) totalMm -= precipMm[index - soakHours] ?? 0;
    precip48hMm.push(index - soakHours + 1 >= knownFrom ? totalMm : null);
  }
  return { precip48hMm, rain48hMm: exact(totalMm - snowMm), snow48hMm: exact(snowMm) };
}
