import { BitReader } from "./bitReader";
import {
  ALIGNED_VERTICAL_MODE,
  BLACK_RUN_TABLE,
  HORIZONTAL_MODE,
  MODE_TABLE,
  PASS_MODE,
  WHITE_RUN_TABLE,
} from "./ccittCodes";

/** The parameters of PDF's CCITTFaxDecode filter. */
export interface CcittFormat {
  /** Negative for Group 4, zero for one-dimensional Group 3, and positive for mixed Group 3. */
  readonly k: number;
  readonly columnCount: number;
  readonly isByteAligned: boolean;
}

/** The columns at which a row changes colour. The first change is from white to black. */
type Row = number[];

const MIN_MAKEUP_RUN = 64;
/** An end-of-line code is at least this many zeros, and a one. */
const END_OF_LINE_ZEROS = 11;

/** Reads the run that follows `row`. Returns NaN for an invalid code. */
function readRunLength(reader: BitReader, row: Row): number {
  const table = row.length % 2 === 0 ? WHITE_RUN_TABLE : BLACK_RUN_TABLE;
  let runLength = 0;
  let symbol = reader.readSymbol(table);
  while (symbol !== null && symbol >= MIN_MAKEUP_RUN) {
    runLength += (symbol - MIN_MAKEUP_RUN + 1) * MIN_MAKEUP_RUN;
    symbol = reader.readSymbol(table);
  }
  return runLength + (symbol ?? NaN);
}

function readOneDimensionalRow(reader: BitReader, columnCount: number): Row | null {
  const row: Row = [];
  let column = 0;
  while (column < columnCount) {
    column += readRunLength(reader, row);
    row.push(column);
  }
  return column === columnCount ? row : null;
}

function readTwoDimensionalRow(reader: BitReader, columnCount: number, rowAbove: Row): Row | null {
  const row: Row = [];
  let column = -1;
  let nextIndexAbove = 0;
  while (column < columnCount) {
    while (rowAbove[nextIndexAbove] <= column) nextIndexAbove++;
    // The next change above that is to the same colour as the next change in this row.
    const referenceIndex = nextIndexAbove + ((nextIndexAbove + row.length) % 2);
    const mode = reader.readSymbol(MODE_TABLE);
    if (mode === null) return null;
    if (mode === PASS_MODE) {
      column = rowAbove[referenceIndex + 1] ?? columnCount;
    } else if (mode === HORIZONTAL_MODE) {
      column = Math.max(column, 0) + readRunLength(reader, row);
      row.push(column);
      column += readRunLength(reader, row);
      row.push(column);
    } else {
      column = (rowAbove[referenceIndex] ?? columnCount) + mode - ALIGNED_VERTICAL_MODE;
      row.push(column);
    }
  }
  return column === columnCount ? row : null;
}

function isAtEndOfLine(reader: BitReader): boolean {
  return reader.peekBits(END_OF_LINE_ZEROS) === 0;
}

function skipEndOfLine(reader: BitReader): void {
  while (reader.remainingBitCount > 0 && reader.peekBits(1) === 0) reader.skipBits(1);
  reader.skipBits(1);
}

/** Counts the valid rows of fax data (ITU-T T.4 and T.6), without producing pixels. */
export function countCcittRows(
  data: Uint8Array,
  { k, columnCount, isByteAligned }: CcittFormat,
): number {
  const reader = new BitReader(data);
  const hasLineEnds = isAtEndOfLine(reader);
  let rowAbove: Row = [];
  let rowCount = 0;
  while (columnCount > 0 && reader.remainingBitCount > 0) {
    // An end-of-line code includes the padding before it.
    if (isByteAligned && !hasLineEnds) reader.skipToByteBoundary();
    if (isAtEndOfLine(reader)) skipEndOfLine(reader);
    const isTwoDimensional = k < 0 || (k > 0 && reader.readBit() === 0);
    const row = isTwoDimensional
      ? readTwoDimensionalRow(reader, columnCount, rowAbove)
      : readOneDimensionalRow(reader, columnCount);
    if (row) {
      rowAbove = row;
      rowCount++;
    } else if (k < 0) {
      break;
    } else {
      // A received fax can have a few bad rows, and decoders resume at the next one.
      while (!isAtEndOfLine(reader)) reader.skipBits(1);
    }
  }
  return rowCount;
}
