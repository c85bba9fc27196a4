/**
 * Finds names from what was typed. It knows nothing of hills. uFuzzy needs no index: with no JIT,
 * MiniSearch and FlexSearch take several frames to build theirs, and Fuse.js several for each key.
 */

import uFuzzy from '@leeoniya/ufuzzy';
import { distance } from 'fastest-levenshtein';
import { looseSpelling, plainSpelling, withoutLittleWords, withoutSpaces } from './spelling';

export interface Named {
  name: string;
  /** Words that may be typed beside the name, to say which one is meant. */
  place: string;
}

/** Each takes a plain spelling, and gives the best first. Equals keep the order of the entries. */
export interface NameFinder<Entry> {
  /** Names that hold the query. One that does so in several ways is repeated. */
  asTyped(query: string): Entry[];
  /** Names that nearly do. */
  nearly(query: string): Entry[];
}

// uFuzzy only filters here, and with no `compare` it would make a collator, which is slow.
const AT_WORD_START = { interLft: 2, compare: () => 0 } as const;
const exactWords = new uFuzzy(AT_WORD_START);
const wordsWithASlip = new uFuzzy({
  ...AT_WORD_START,
  intraMode: 1,
  // The shorter the word, the fewer kinds of slip leave it recognisable.
  intraRules: ({ length }) => ({
    intraSlice: [length >= 6 ? 0 : 1, Infinity],
    intraTrn: length >= 3 ? 1 : 0,
    intraIns: length >= 3 ? 1 : 0,
    intraSub: length >= 4 ? 1 : 0,
    intraDel: length >= 5 ? 1 : 0,
  }),
});

/** A whole name may be wrong by one letter in this many, up to `MOST_SLIPS`. */
const LETTERS_A_SLIP = 4;
const MOST_SLIPS = 3;
const SHORTEST_NEAR_QUERY = 3;
/** No name has such a word, and the pattern for its slips grows with the square of its length. */
const OVERLONG_WORD = /\S{20}/;

/** The entries in one spelling. Below, an entry goes by its index in these. */
interface Spelt {
  names: string[];
  unspaced: string[];
  /** Each place once, since many entries share one. */
  places: string[];
  placeIndexes: number[];
}

/** One pass of a pattern over all the texts is far quicker with no JIT than a pass over each. */
const respellAll = (texts: readonly string[], respell: (text: string) => string): string[] =>
  respell(texts.join('\n')).split('\n');

function spellBothWays(entries: readonly Named[]): { plain: Spelt; loose: Spelt } {
  const places = [...new Set(entries.map(({ place }) => place))];
  const placeIndexes = entries.map(({ place }) => places.indexOf(place));
  function spelt(texts: string[]): Spelt {
    const names = texts.slice(0, entries.length);
    const unspaced = respellAll(names, withoutSpaces);
    return { names, unspaced, places: texts.slice(entries.length), placeIndexes };
  }
  const plainTexts = respellAll(entries.map(({ name }) => name).concat(places), plainSpelling);
  return { plain: spelt(plainTexts), loose: spelt(respellAll(plainTexts, looseSpelling)) };
}

function indexesWhere<Item>(items: readonly Item[], test: (item: Item) => boolean): number[] {
  const indexes: number[] = [];
  items.forEach((item, at) => test(item) && indexes.push(at));
  return indexes;
}

const cheapestFirst = (indexes: readonly number[], costOf: (at: number) => number): number[] =>
  indexes
    .map((at) => ({ at, cost: costOf(at) }))
    .sort((a, b) => a.cost - b.cost || a.at - b.at)
    .map(({ at }) => at);

/** Whole names, then names that start with the query, then words that do, then the rest. */
function inNames({ names, unspaced }: Spelt, query: string): number[] {
  const letters = withoutSpaces(query);
  // "sca fell" finds Scafell and "cairngorm" Cairn Gorm, but "ant" is not An Teallach.
  const starts = indexesWhere(letters === query ? names : unspaced, (name) =>
    name.startsWith(letters),
  );
  return indexesWhere(unspaced, (name) => name === letters).concat(
    starts,
    exactWords.filter(names, query) ?? [],
    indexesWhere(names, (name) => name.includes(query)),
  );
}

/** Every word is in the name or its place, in any order, and as many as can be are in the name. */
function wordByWord(matcher: uFuzzy, spelt: Spelt, query: string): number[] {
  const { names, places, placeIndexes } = spelt;
  // The longest word leaves the fewest entries to try the others on.
  const words = query.split(' ').sort((a, b) => b.length - a.length);
  const wordsInName = new Uint8Array(names.length);
  let kept = names.map((_, at) => at);
  for (const word of words) {
    const inName = new Set(matcher.filter(names, word, kept));
    const inPlace = new Set(matcher.filter(places, word));
    inName.forEach((at) => (wordsInName[at] = (wordsInName[at] ?? 0) + 1));
    kept = kept.filter((at) => inName.has(at) || inPlace.has(placeIndexes[at] ?? -1));
    if (kept.length === 0) return [];
  }
  const most = Math.max(1, ...kept.map((at) => wordsInName[at] ?? 0));
  return kept.filter((at) => wordsInName[at] === most);
}

/** This forgives what matching by word cannot: two slips in a word, or one beside a lost space. */
function nearlyWhole({ unspaced }: Spelt, letters: string): number[] {
  const slips = Math.min(Math.floor(letters.length / LETTERS_A_SLIP), MOST_SLIPS);
  return indexesWhere(
    unspaced,
    (name) =>
      name[0] === letters[0] &&
      Math.abs(name.length - letters.length) <= slips &&
      distance(name, letters) <= slips,
  );
}

/** A name, then words that we do not know: "helvellyn by striding edge". */
const startingQuery = ({ names }: Spelt, query: string): number[] =>
  indexesWhere(names, (name) => query.startsWith(name) && query[name.length] === ' ');

function firstFound(...ways: (() => number[])[]): number[] {
  for (const way of ways) {
    const found = way();
    if (found.length > 0) return found;
  }
  return [];
}

export function createNameFinder<Entry extends Named>(
  entries: readonly Entry[],
): NameFinder<Entry> {
  const { plain, loose } = spellBothWays(entries);
  const entriesAt = (indexes: number[]): Entry[] => indexes.map((at) => entries[at] as Entry);

  function inAnyOrder(query: string): number[] {
    const found = wordByWord(exactWords, plain, withoutLittleWords(query));
    // "beinn lomond" is a near spelling of Ben Lomond, not every Beinn by Loch Lomond.
    const looseQuery = looseSpelling(query);
    if (loose.names.includes(looseQuery))
      return found.filter((at) => loose.names[at] === looseQuery);
    // The fewer words that a name has besides those typed, the better it fits.
    return cheapestFirst(found, (at) => plain.names[at]?.split(' ').length ?? 0);
  }

  const runTogether = (query: string): number[] =>
    indexesWhere(plain.unspaced, (name) => name.startsWith(query));

  return {
    asTyped: (query) =>
      entriesAt(
        firstFound(
          () => inNames(plain, query),
          () => inAnyOrder(query),
          () => runTogether(query),
        ),
      ),

    nearly(query) {
      const looseQuery = looseSpelling(query);
      if (looseQuery.length < SHORTEST_NEAR_QUERY) return [];
      const letters = withoutSpaces(looseQuery);
      const near = new Set([
        ...nearlyWhole(loose, letters),
        ...(OVERLONG_WORD.test(looseQuery) ? [] : wordByWord(wordsWithASlip, loose, looseQuery)),
      ]);
      const slipsAt = (at: number): number =>
        distance(loose.unspaced[at] ?? '', letters) + distance(plain.names[at] ?? '', query);
      const found = firstFound(
        () => [...near],
        () => startingQuery(loose, looseQuery),
      );
      return entriesAt(cheapestFirst(found, slipsAt));
    },
  };
}
