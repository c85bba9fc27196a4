import type { Hill } from './hill';

export interface SearchMatch {
  hill: Hill;
  /** The hill's name, or the alternative name that the query is in. */
  matchedName: string;
}

/** More than any word of four letters finds, so only the first keystrokes are cut short. */
export const MAX_MATCHES = 300;

type Rank = 'whole' | 'start' | 'word' | 'part';

/** Lower case and no accents, with apostrophes dropped and other punctuation as one space. */
const fold = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    // The Gaelic article is a word of its own however it is typed: "a'Ghlo" is "a' Ghlo".
    .replace(/\ba['‘’ʼ`´]/g, 'a ')
    .replace(/['‘’ʼ`´]/g, '')
    .replace(/[^a-z0-9\n]+/g, ' ');

/**
 * Every name in one string, a line each. The engine's own `indexOf` scans it far faster than a
 * loop over the names could run on a phone, which has no JIT.
 */
interface Sheet {
  text: string;
  /** The line that each character is on. */
  lineAt: Uint32Array;
}

function sheetOf(text: string): Sheet {
  const lineAt = new Uint32Array(text.length);
  for (let line = 0, start = 0; start < text.length - 1; line++) {
    const end = text.indexOf('\n', start + 1);
    lineAt.fill(line, start, end);
    start = end;
  }
  return { text, lineAt };
}

/** A capital marks the start of a name, so one scan meets only starts and the other none. */
const capitalise = (text: string): string => text.replace(/^./gm, (first) => first.toUpperCase());

/** Each half of "Snowdon - Yr Wyddfa" is a name in its own right. */
const withHalves = (name: string): string[] =>
  name.includes(' - ') ? [...name.split(' - '), name] : [name];

/**
 * Whole names come first, then names that start with the query, then words that do, then the rest.
 * Equal matches keep the order of `hills`.
 */
export function createHillSearch(hills: readonly Hill[]): (query: string) => SearchMatch[] {
  const lines: SearchMatch[] = [];
  const names: string[] = [];
  for (const hill of hills) {
    for (const matchedName of [hill.name, ...hill.otherNames]) {
      for (const name of withHalves(matchedName)) {
        lines.push({ hill, matchedName });
        names.push(name);
      }
    }
  }
  const text = fold(`\n${names.join('\n')}\n`).replace(/ \n ?|\n /g, '\n');
  const foldedNames = text.slice(1).split('\n');
  const capitalised = capitalise(text);
  const spaced = sheetOf(capitalised);
  const unspaced = sheetOf(capitalised.replace(/ /g, ''));

  return (query) => {
    const words = fold(query.replace(/\n/g, ' ')).trim();
    if (words === '') return [];
    const letters = words.replace(/ /g, '');
    const found = new Set<Hill>();
    const ranks: Record<Rank, SearchMatch[]> = { whole: [], start: [], word: [], part: [] };

    function take(line: number, rank: Rank): void {
      const match = lines[line];
      if (!match || found.has(match.hill) || found.size === MAX_MATCHES) return;
      found.add(match.hill);
      ranks[rank].push(match);
    }

    function scan(sheet: Sheet, pattern: string, visit: (line: number, at: number) => void): void {
      let at = -1;
      while (found.size < MAX_MATCHES && (at = sheet.text.indexOf(pattern, at + 1)) >= 0) {
        visit(sheet.lineAt[at] ?? -1, at);
      }
    }

    // "sca fell" finds Scafell and "cairngorm" Cairn Gorm, but "ant" is not An Teallach.
    const runTogether: number[] = [];
    scan(unspaced, capitalise(letters), (line, at) => {
      const rank = unspaced.text[at + letters.length] === '\n' ? 'whole' : 'start';
      if (rank === 'whole' || words !== letters || foldedNames[line]?.startsWith(words))
        take(line, rank);
      else runTogether.push(line);
    });
    scan(spaced, words, (line, at) => take(line, text[at - 1] === ' ' ? 'word' : 'part'));
    // What is in no name as it stands may be one typed without its spaces: "bennev".
    if (found.size === 0) runTogether.forEach((line) => take(line, 'start'));

    return ranks.whole.concat(ranks.start, ranks.word, ranks.part);
  };
}
