import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { InputError, type Source } from './table';

function attempt<Result>(file: string, verb: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    throw new InputError(`${file} cannot be ${verb}: ${(error as Error).message}`);
  }
}

const readBytes = (file: string): Uint8Array => attempt(file, 'read', () => readFileSync(file));

function decode(file: string, bytes: Uint8Array): Source {
  // UTF-16 with no byte order mark would pass for UTF-8, but for its zeros.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new InputError(`${file} is not UTF-8 text: save it as "CSV UTF-8".`);
  }
  return { file, text: new TextDecoder().decode(bytes) };
}

export const readSource = (file: string): Source => decode(file, readBytes(file));

/** DoBIH's zip, or the CSV file out of it. */
export function readDownload(file: string): Source {
  if (!/\.zip$/i.test(file)) return readSource(file);
  const bytes = readBytes(file);
  // macOS adds a hidden twin of each file to the zips that it makes.
  const filter = ({ name }: { name: string }): boolean => /^(?!__MACOSX).*\.csv$/i.test(name);
  const entries = Object.entries(attempt(file, 'unzipped', () => unzipSync(bytes, { filter })));
  const [entry] = entries;
  if (!entry || entries.length > 1) {
    throw new InputError(`${file} must hold one CSV file, but holds ${entries.length}.`);
  }
  return decode(...entry);
}

/** DoBIH gives its version only in the CSV file's name: DoBIH_v18_4.csv. */
export const versionInName = (file: string): string | undefined =>
  /DoBIH_v(\d+(?:[_.]\d+)*)[^/\\]*$/i.exec(file)?.[1]?.replaceAll('_', '.');

/** JSON with a line for each hill, so that a rebuild can be reviewed as a diff. */
export function formatJson(value: unknown, depth = 2): string {
  if (depth === 0 || typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) {
    return `[\n${value.map((item) => formatJson(item, depth - 1)).join(',\n')}\n]`;
  }
  const lines = Object.entries(value).map(
    ([key, item]) => `${JSON.stringify(key)}:${formatJson(item, depth - 1)}`,
  );
  return `{\n${lines.join(',\n')}\n}`;
}
