import { CsvError, type Info, parse } from 'csv-parse/sync';
import { z } from 'zod';
import { plainSpelling } from '@/core/hills/spelling';

/** A fault in an input file, worded for the person who must mend it. */
export class InputError extends Error {}

export interface Source {
  file: string;
  text: string;
}

export interface Row {
  /** Checks the cells that the schema names. */
  read<Schema extends z.ZodObject>(schema: Schema): z.output<Schema>;
  fault(column: string, problem: string): InputError;
}

/**
 * A cell that holds a plain decimal. `Number` alone would read a blank one as 0. No range here is
 * wide enough to mistake a thousands separator for a decimal comma.
 */
export const decimal = (min: number, max: number): z.ZodType<number, string> =>
  z
    .string()
    .regex(/^[-+]?\d*[.,]?\d+$/, 'must be a number such as 914.4')
    .transform((text) => Number(text.replace(',', '.')))
    .refine((value) => value >= min && value <= max, `must be from ${min} to ${max}`);

/** A cell that holds one of `choices`, in any case, and with a space or a hyphen between words. */
export function oneOf<Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice, string> {
  const isSame = (a: string, b: string): boolean => plainSpelling(a) === plainSpelling(b);
  return z
    .string()
    .transform((text): string => choices.find((choice) => isSame(choice, text)) ?? text)
    .pipe(z.literal(choices, `must be one of ${choices.filter(Boolean).join(', ')}`));
}

export const hillNumber = z.string().regex(/^[1-9]\d*$/, 'must be a DoBIH hill number');
export const filled = z.string().min(1, 'must not be blank');
/** Five decimals of a degree are about a metre. */
const toMetre = (degrees: number): number => Number(degrees.toFixed(5));
// From Scilly to Shetland, and from St Kilda to Lowestoft.
export const ukLatitude = decimal(49, 61).transform(toMetre);
export const ukLongitude = decimal(-9, 2).transform(toMetre);

function parseRecords({ file, text }: Source): { record: string[]; info: Info }[] {
  try {
    const records: unknown = parse(text, {
      info: true,
      // No heading holds a separator. The library's `delimiter_auto` fails on quotes and accents.
      delimiter: /[,;\t]/.exec(text)?.[0],
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
    // The library's types overlook `info` unless columns are named.
    return records as { record: string[]; info: Info }[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`${file} is not one table. ${error.message}`);
  }
}

/** The rows under a CSV file's headings, which must include `columns`. */
export function readRows(source: Source, columns: readonly string[]): Row[] {
  const [header, ...records] = parseRecords(source);
  const headings = header?.record.map((heading) => plainSpelling(heading)) ?? [];
  const indexes = new Map(
    columns.map((column) => [column, headings.indexOf(plainSpelling(column))]),
  );
  const indexOf = (column: string): number => indexes.get(column) ?? -1;

  const missing = columns.filter((column) => indexOf(column) < 0);
  if (missing.length > 0) {
    throw new InputError(
      `${source.file}, row 1: no column is headed ${missing.join(', ')}. ` +
        'The first row must hold the headings.',
    );
  }

  if (records.length === 0) throw new InputError(`${source.file} has no rows under its headings.`);

  return records.map(({ record, info }) => {
    const cell = (column: string): string | undefined =>
      record[indexOf(column)]?.normalize().replace(/\s+/g, ' ').trim();
    const fault: Row['fault'] = (column, problem) =>
      new InputError(
        `${source.file}, row ${info.lines}, column ${column}: "${cell(column)}" ${problem}.`,
      );
    const read: Row['read'] = (schema) => {
      const cells = Object.keys(schema.shape).map((column) => [column, cell(column)]);
      const result = schema.safeParse(Object.fromEntries(cells));
      if (result.success) return result.data;
      const [issue] = result.error.issues;
      throw fault(String(issue?.path[0]), String(issue?.message));
    };
    return { read, fault };
  });
}
