/** Whole numbers as printable ASCII, which costs one byte a character in every store. */

const FIRST_CODE = '%'.charCodeAt(0);
const BASE = 90;
const UNKNOWN = BASE * BASE - 1;

/** A cell is two characters: a whole number from 0 to 8,098, or unknown. */
export const CELL_LENGTH = 2;

/** A quantity is kept as `(value + offset) × perUnit`, which must be whole and fit a cell. */
export interface Scale {
  perUnit: number;
  offset: number;
}

export const WHOLE: Scale = { perUnit: 1, offset: 0 };

export interface CellWriter {
  /** One character: a whole number from 0 to 89. */
  digit(value: number): void;
  cell(value: number | null, scale: Scale): void;
  text(): string;
}

export function createCellWriter(): CellWriter {
  const codes: number[] = [];
  return {
    digit: (value) => codes.push(FIRST_CODE + value),
    cell(value, scale) {
      const steps = value === null ? UNKNOWN : ((value + scale.offset) * scale.perUnit + 0.5) | 0;
      const low = steps % BASE;
      codes.push(FIRST_CODE + (steps - low) / BASE, FIRST_CODE + low);
    },
    text: () => String.fromCharCode(...codes),
  };
}

export const digitAt = (text: string, at: number): number => text.charCodeAt(at) - FIRST_CODE;

export function cellAt(text: string, at: number, { perUnit, offset }: Scale): number | null {
  const steps = digitAt(text, at) * BASE + digitAt(text, at + 1);
  // Dividing by a tenth, or multiplying by one, would not give back the very same number.
  const shifted = steps - Math.round(offset * perUnit);
  if (steps === UNKNOWN) return null;
  return perUnit < 1 ? shifted * Math.round(1 / perUnit) : shifted / perUnit;
}

export interface CellReader {
  digit(): number;
  cell(scale: Scale): number | null;
}

export function createCellReader(text: string, from: number): CellReader {
  let at = from;
  return {
    digit: () => digitAt(text, at++),
    cell(scale) {
      at += CELL_LENGTH;
      return cellAt(text, at - CELL_LENGTH, scale);
    },
  };
}
