import type { Hill } from './hill';

export interface SearchMatch {
  hill: Hill;
  /** The hill's name, or the alternative name that the query is in. */
  matchedName: string;
}

/** More than any whole word finds: only a query of a few letters is cut short. */
export const MAX_MATCHES = 500;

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
  /** The line that each character is on, counting a line break with the line that it starts. */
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

function indexNames(hills: readonly Hill[]): {
  lines: SearchMatch[];
  spaced: Sheet;
  unspaced: Sheet;
} {
  const lines: SearchMatch[] = [];
  const names: string[] = [];
  for (const hill of hills) {
    for (const matchedName of [hill.name, ...hill.otherNames]) {
      // Each half of "Snowdon - Yr Wyddfa" is a name in its own right.
      const halves = matchedName.includes(' - ') ? matchedName.split(' - ') : [];
      for (const name of [matchedName, ...halves]) {
        lines.push({ hill, matchedName });
        names.push(name);
      }
    }
  }
  const text = fold(`\n${names.join('\n')}\n`).replace(/ \n ?|\n /g, '\n');
  return { lines, spaced: sheetOf(text), unspaced: sheetOf(text.replace(/ /g, '')) };
}

/**
 * Whole names come first, then names that start with the query, then words that do, then the rest.
 * Equal matches keep the order of `hills`.
 */
export function createHillSearch(hills: readonly Hill[]): (query: string) => SearchMatch[] {
  const { lines, spaced, unspaced } = indexNames(hills);

  return (query) => {
    const words = fold(query.replace(/\n/g, ' ')).trim();
    if (words === '') return [];
    const letters = words.replace(/ /g, '');
    const matches: SearchMatch[] = [];
    const found = new Set<Hill>();

    function collect({ text, lineAt }: Sheet, pattern: string): void {
      let at = -1;
      while (matches.length < MAX_MATCHES && (at = text.indexOf(pattern, at + 1)) >= 0) {
        const match = lines[lineAt[at] ?? -1];
        if (!match || found.has(match.hill)) continue;
        found.add(match.hill);
        matches.push(match);
      }
    }

    // "sca fell" finds Scafell, but one word must not run into the next: "ant" is not An Teallach.
    const anySpacing = words === letters ? spaced : unspaced;
    collect(anySpacing, `\n${letters}\n`);
    collect(anySpacing, `\n${letters}`);
    collect(spaced, ` ${words}`);
    collect(spaced, words);
    // What is in no name as it stands may be one typed without its spaces: "bennevis".
    if (matches.length === 0) collect(unspaced, `\n${letters}`);
    return matches;
  };
}
