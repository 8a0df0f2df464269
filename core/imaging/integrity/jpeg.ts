import { END_OF_IMAGE, readJpegSegments, type JpegSegment } from "../jpegMarkers";
import { MIN_INTACT_ROW_SHARE } from "../limits";
import { createCodeTable, MAX_CODE_BITS, type CodeTable, type PrefixCode } from "./bitReader";
import { findBytes, readUint } from "./bytes";
import { measureScan, type BlockTables } from "./jpegScan";

const START_OF_IMAGE_BYTES = [0xff, 0xd8];
const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
const HUFFMAN_TABLES = 0xc4;
const START_OF_SCAN = 0xda;
const RESTART_INTERVAL = 0xdd;
/** Lower marker codes are reserved, so they occur only in corrupt data. */
const MIN_MARKER = 0xc0;
const BLOCK_SIDE_PX = 8;
const AC_TABLE_FLAG = 0x10;
const MAX_PADDING_BYTES = 16;

function hasEndMarker(segments: readonly JpegSegment[]): boolean {
  return segments.at(-1)?.marker === END_OF_IMAGE;
}

/** By the byte that holds a table's class and number. */
function readHuffmanTables(segments: readonly JpegSegment[]): Map<number, CodeTable> {
  const tables = new Map<number, CodeTable>();
  for (const { payload } of segments.filter(({ marker }) => marker === HUFFMAN_TABLES)) {
    for (let offset = 0; offset + MAX_CODE_BITS < payload.length;) {
      const symbols = payload.subarray(offset + 1 + MAX_CODE_BITS);
      const codes: PrefixCode[] = [];
      for (let bitCount = 1, bits = 0; bitCount <= MAX_CODE_BITS; bitCount++, bits *= 2) {
        for (let index = 0; index < payload[offset + bitCount]; index++) {
          codes.push({ bits: bits++, bitCount, symbol: symbols[codes.length] });
        }
      }
      tables.set(payload[offset], createCodeTable(codes));
      offset += 1 + MAX_CODE_BITS + codes.length;
    }
  }
  return tables;
}

/** Returns null unless `jpeg` has one sequential scan and its Huffman tables. */
function isSequentialScanIntact(
  jpeg: Uint8Array,
  segments: readonly JpegSegment[],
  scan: JpegSegment,
  rowCount: number,
): boolean | null {
  const header = segments.slice(0, segments.indexOf(scan));
  const frame = header.find(({ marker }) => SEQUENTIAL_FRAMES.includes(marker))?.payload;
  const componentCount = scan.payload[0];
  if (!frame || frame[5] !== componentCount) return null;

  const tables = readHuffmanTables(header);
  const unitBlocks: BlockTables[] = [];
  const unitSize = { width: BLOCK_SIDE_PX, height: BLOCK_SIDE_PX };
  for (let index = 0; index < componentCount; index++) {
    const tableNumbers = scan.payload[2 + 2 * index];
    const dc = tables.get(tableNumbers >> 4);
    const ac = tables.get(AC_TABLE_FLAG | (tableNumbers & 0x0f));
    if (!dc || !ac) return null;
    // The sampling factors of a single component have no effect.
    const sampling = componentCount === 1 ? 0x11 : frame[7 + 3 * index];
    const [blocksAcross, blocksDown] = [sampling >> 4, sampling & 0x0f];
    unitBlocks.push(...Array.from({ length: blocksAcross * blocksDown }, () => ({ dc, ac })));
    unitSize.width = Math.max(unitSize.width, blocksAcross * BLOCK_SIDE_PX);
    unitSize.height = Math.max(unitSize.height, blocksDown * BLOCK_SIDE_PX);
  }

  // A sheet-fed scanner writes the header before it knows the height, as zero or as too much.
  const frameHeight = readUint(frame, 1, 2) || rowCount;
  const unitsAcross = Math.ceil(readUint(frame, 3, 2) / unitSize.width);
  const countUnits = (height: number): number => unitsAcross * Math.ceil(height / unitSize.height);
  const restart = header.find(({ marker }) => marker === RESTART_INTERVAL);
  const { unitCount, unreadByteCount } = measureScan(
    jpeg.subarray(scan.endOffset),
    unitBlocks,
    (restart && readUint(restart.payload, 0, 2)) || countUnits(frameHeight),
  );
  const hasAllRows =
    unitCount >= MIN_INTACT_ROW_SHARE * countUnits(Math.min(frameHeight, rowCount));
  // An interrupted copy can leave zeros in place of its tail, and they are valid codes.
  const hasZeroedTail =
    !hasEndMarker(segments) &&
    unreadByteCount > MAX_PADDING_BYTES &&
    jpeg.subarray(-unreadByteCount - MAX_PADDING_BYTES).every((byte) => byte === 0);
  return hasAllRows && !hasZeroedTail;
}

/**
 * True when `data` holds the `rowCount` rows that its PDF declares. A progressive JPEG is judged by
 * its markers alone, because following its codes takes memory for every block.
 */
export function isJpegIntact(data: Uint8Array, rowCount: number): boolean {
  const jpeg = data.subarray(findBytes(data, START_OF_IMAGE_BYTES));
  const segments = [...readJpegSegments(jpeg)];
  const scan = segments.find(({ marker }) => marker === START_OF_SCAN);
  if (!scan) return false;
  const scanSegments = segments.slice(segments.indexOf(scan));
  return (
    isSequentialScanIntact(jpeg, segments, scan, rowCount) ??
    (hasEndMarker(segments) && scanSegments.every(({ marker }) => marker >= MIN_MARKER))
  );
}
