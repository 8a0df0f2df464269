import { isRestartMarker, MARKER_PREFIX } from "../jpegMarkers";
import { BitReader, type CodeTable } from "./bitReader";

/** The Huffman tables of one 8×8 block. */
export interface BlockTables {
  readonly dc: CodeTable;
  readonly ac: CodeTable;
}

export interface ScanExtent {
  /** The number of whole minimum coded units. */
  readonly unitCount: number;
  /** The scan data that follows the last of them. */
  readonly unreadByteCount: number;
}

const COEFFICIENT_COUNT = 64;
const END_OF_BLOCK = 0x00;

/** The data between restart markers without its stuffed zeros, up to the first other marker. */
function splitIntervals(scanData: Uint8Array): Uint8Array[] {
  const output = new Uint8Array(scanData.length);
  const startOffsets = [0];
  let length = 0;
  for (let offset = 0; offset < scanData.length; offset++) {
    const byte = scanData[offset];
    if (byte === MARKER_PREFIX) continue;
    if (offset === 0 || scanData[offset - 1] !== MARKER_PREFIX) output[length++] = byte;
    else if (byte === 0) output[length++] = MARKER_PREFIX;
    else if (isRestartMarker(byte)) startOffsets.push(length);
    else break;
  }
  return startOffsets.map((start, index) =>
    output.subarray(start, startOffsets[index + 1] ?? length),
  );
}

/** Returns false when the block is invalid or truncated. */
function skipBlock(reader: BitReader, { dc, ac }: BlockTables): boolean {
  for (let index = 0; index < COEFFICIENT_COUNT; index++) {
    const symbol = reader.readSymbol(index === 0 ? dc : ac);
    if (symbol === null) return false;
    if (index > 0 && symbol === END_OF_BLOCK) break;
    // A symbol holds a run of zero coefficients, and the bit count of the next value.
    index += symbol >> 4;
    reader.skipBits(symbol & 0x0f);
  }
  return reader.remainingBitCount >= 0;
}

/** Follows the codes of a sequential scan. `unitBlocks` are the blocks of one minimum coded unit. */
export function measureScan(
  scanData: Uint8Array,
  unitBlocks: readonly BlockTables[],
  unitsPerInterval: number,
): ScanExtent {
  let unitCount = 0;
  let unreadByteCount = 0;
  for (const interval of splitIntervals(scanData)) {
    const reader = new BitReader(interval);
    const skipNextBlock = (tables: BlockTables): boolean => skipBlock(reader, tables);
    for (let index = 0; index < unitsPerInterval && unitBlocks.every(skipNextBlock); index++) {
      unitCount++;
    }
    unreadByteCount = reader.remainingBitCount >> 3;
  }
  return { unitCount, unreadByteCount };
}
