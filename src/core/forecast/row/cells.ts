/** Whole numbers as printable ASCII, which costs one byte a character in every store. */

const FIRST_CODE = '%'.charCodeAt(0);
const BASE = 90;
export const UNKNOWN = BASE * BASE - 1;

/** A cell is two characters: a whole number from 0 to 8,098, or unknown. */
export const CELL_LENGTH = 2;

export const DIGITS = Array.from({ length: BASE }, (_, value) =>
  String.fromCharCode(FIRST_CODE + value),
);
export const CELLS = DIGITS.flatMap((high) => DIGITS.map((low) => high + low));
const UNKNOWN_CELL = CELLS[UNKNOWN] ?? '';

/** One character: a whole number from 0 to 89. */
export const digit = (value: number): string => DIGITS[value] ?? '';

export const cell = (value: number | null): string => CELLS[value ?? UNKNOWN] ?? UNKNOWN_CELL;

/** A flagged cell holds up to 4,000, and a yes or no besides. */
const FLAG = 4001;

export const flagged = (value: number | null): number => FLAG + (value ?? FLAG);

export const digitAt = (text: string, at: number): number => text.charCodeAt(at) - FIRST_CODE;

export function cellAt(text: string, at: number): number | null {
  const value = digitAt(text, at) * BASE + digitAt(text, at + 1);
  return value === UNKNOWN ? null : value;
}

export interface CellReader {
  digit(): number;
  cell(): number | null;
  flaggedCell(): [value: number | null, flag: boolean];
  /** The digits up to the next space. */
  rest(): number[];
}

export function createCellReader(text: string, from: number): CellReader {
  let at = from;
  return {
    digit: () => digitAt(text, at++),
    cell() {
      at += CELL_LENGTH;
      return cellAt(text, at - CELL_LENGTH);
    },
    flaggedCell() {
      const value = this.cell();
      if (value === null || value < FLAG) return [value, false];
      return [value === 2 * FLAG ? null : value - FLAG, true];
    },
    rest() {
      const digits: number[] = [];
      while (digitAt(text, at) >= 0) digits.push(this.digit());
      return digits;
    },
  };
}
