/** Forms of a name in which different ways of typing it come out the same. */

/** Lower case and no accents, with apostrophes dropped and other punctuation as one space. */
export const plainSpelling = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    // The Gaelic article is a word of its own however it is typed: "a'Ghlo" is "a' Ghlo".
    .replace(/\ba['‘’ʼ`´]/g, 'a ')
    .replace(/['‘’ʼ`´]/g, '')
    .replace(/[^a-z0-9\n]+/g, ' ')
    .replace(/^ | $/gm, '');

/** Articles and the like in English, Gaelic and Welsh, which people add, drop and confuse. */
const LITTLE_WORDS = /\b(the|of|o|and|in|on|near|mount|mt|a|an|am|na|nan|nam|h|t|y|yr)\b ?/g;

/** Takes a plain spelling. */
export const withoutLittleWords = (text: string): string =>
  text.replace(LITTLE_WORDS, '').replace(/ $/gm, '');

/** In order: each works on what the last has left. */
const LOOSENINGS: readonly (readonly [RegExp, string])[] = [
  [/\bsaint\b/g, 'st'],
  // Gaelic and Welsh add an h that English ears miss: Bheinn, Mhor, Rhinog.
  [/([bcdfgmprstw])h/g, '$1'],
  [/k/g, 'c'],
  [/v/g, 'f'],
  [/y/g, 'i'],
  [/([a-z])\1+/g, '$1'],
  [/\Be\b/g, ''],
  [/\bbein/g, 'ben'],
  [/\bcairn/g, 'carn'],
  [/\bs[cg][ou]r/g, 'sgur'],
];

/** Takes a plain spelling, and drops what maps and guides differ on: Beinn Mhor is Ben More. */
export const looseSpelling = (text: string): string =>
  LOOSENINGS.reduce((loose, [from, to]) => loose.replace(from, to), withoutLittleWords(text));

export const withoutSpaces = (text: string): string => text.replace(/ /g, '');
