import { MIN_INTACT_ROW_SHARE } from "../limits";
import { findBytes, readUint } from "./bytes";
import { countCcittRows } from "./ccitt";

interface Segment {
  readonly type: number;
  readonly dataOffset: number;
  readonly dataLength: number;
}

/** PDF forbids the file header, but some writers leave it in. */
const FILE_SIGNATURE = [0x97, 0x4a, 0x42, 0x32];
const FILE_HEADER_BYTES = 13;
const MIN_HEADER_BYTES = 11;
const LONG_REFERENCE_COUNT = 7;
const UNKNOWN_LENGTH = 0xffffffff;
const SYMBOL_DICTIONARY = 0;
const GENERIC_REGION_TYPES = [36, 38, 39];
const PAGE_INFORMATION = 48;
const END_OF_PAGE = 49;
const GENERIC_FLAGS_OFFSET = 17;
/** The region's size, its flags and up to 12 template pixels. */
const MAX_GENERIC_HEADER_BYTES = 42;
const END_MARKER_CODE = 0xac;

/** ITU-T T.88, section 7.2. */
function readSegmentHeader(data: Uint8Array, offset: number): Segment {
  const number = readUint(data, offset, 4);
  const flags = data[offset + 4];
  const shortCount = data[offset + 5] >> 5;
  const isLongCount = shortCount === LONG_REFERENCE_COUNT;
  const referenceCount = isLongCount ? readUint(data, offset + 5, 4) & 0x1fffffff : shortCount;
  const countBytes = isLongCount ? 4 + Math.ceil((referenceCount + 1) / 8) : 1;
  const referenceBytes = number > 2 ** 16 ? 4 : number > 2 ** 8 ? 2 : 1;
  const pageBytes = flags & 0x40 ? 4 : 1;
  const lengthOffset = offset + 5 + countBytes + referenceCount * referenceBytes + pageBytes;
  return {
    type: flags & 0x3f,
    dataOffset: lengthOffset + 4,
    dataLength: readUint(data, lengthOffset, 4),
  };
}

function isGenericRegionIntact(region: Uint8Array): boolean {
  const isFaxCoded = (region[GENERIC_FLAGS_OFFSET] & 1) === 1;
  if (isFaxCoded) {
    const format = { k: -1, columnCount: readUint(region, 0, 4), isByteAligned: false };
    const rowCount = countCcittRows(region.subarray(GENERIC_FLAGS_OFFSET + 1), format);
    return rowCount >= MIN_INTACT_ROW_SHARE * readUint(region, 4, 4);
  }
  const codes = region.subarray(MAX_GENERIC_HEADER_BYTES);
  // In arithmetic coding, a byte above 0x8f follows 0xff only in the end marker.
  const firstMarker = codes.find((byte, index) => byte > 0x8f && codes[index - 1] === 0xff);
  return codes.length < 2 || firstMarker === END_MARKER_CODE;
}

/** True when `data`, a JBIG2 stream as a PDF embeds it, has a page and only whole segments. */
export function isJbig2Intact(data: Uint8Array): boolean {
  let hasPage = false;
  let offset = findBytes(data, FILE_SIGNATURE) === 0 ? FILE_HEADER_BYTES : 0;
  while (offset + MIN_HEADER_BYTES <= data.length) {
    const { type, dataOffset, dataLength } = readSegmentHeader(data, offset);
    if (type === END_OF_PAGE) break;
    const isGenericRegion = GENERIC_REGION_TYPES.includes(type);
    if (isGenericRegion && dataLength === UNKNOWN_LENGTH) return true;
    offset = dataOffset + dataLength;
    if (Number.isNaN(offset) || offset > data.length) return false;
    // Zeros in place of a header read as a dictionary with no data.
    if (type === SYMBOL_DICTIONARY && dataLength === 0) return false;
    if (isGenericRegion && !isGenericRegionIntact(data.subarray(dataOffset, offset))) return false;
    hasPage ||= type === PAGE_INFORMATION;
  }
  return hasPage;
}
