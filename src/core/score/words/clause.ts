import type { Factor } from '../rules/limits';
import type { Spell } from './timing';

/** A factor, or the rain and snow that fall in the window. */
export type Topic = Factor | 'falling';

/** Part of a summary, in lower case. */
export interface Clause {
  /** "gusts to 35 mph" */
  what: string;
  /** Said instead where it fits: "westerly gusts to 35 mph" */
  directed?: string;
  spell?: Spell;
  /** Without its time it would mislead, or say nothing new. */
  needsTime?: boolean;
  /** What it means on foot, with its own space or comma: " will buffet you on open ground" */
  effect?: string;
  /** What no other clause of the sentence needs to say again. */
  covers: readonly Topic[];
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "a, b and c" */
export const listed = (items: readonly string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
