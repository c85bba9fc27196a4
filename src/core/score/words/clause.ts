import type { Factor } from '../rules/limits';

/** A factor, or the rain and snow that fall in the window. */
type Topic = Factor | 'falling';

/** Part of a summary, in lower case. `when` and `effect` start with their own space or comma. */
export interface Clause {
  /** "gusts to 35 mph" */
  what: string;
  /** " after midday" */
  when?: string;
  /** What it means on foot: " will buffet you on open ground" */
  effect?: string;
  /** What no other clause of the sentence needs to say again. */
  covers: readonly Topic[];
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "a, b and c" */
export const listed = (items: readonly string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
