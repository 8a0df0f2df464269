import { findBytes, readUint } from "./bytes";

/** The SOT marker and the length of its segment. */
const TILE_PART_START = [0xff, 0x90, 0x00, 0x0a];
const TILE_PART_LENGTH_OFFSET = 6;
const END_OF_CODESTREAM = [0xff, 0xd9];

/** True when `data` has only whole tile-parts (ITU-T T.800, section A.4.2), and at least one. */
export function isJpeg2000Intact(data: Uint8Array): boolean {
  let remainder = data.subarray(findBytes(data, TILE_PART_START));
  do {
    const partLength = readUint(remainder, TILE_PART_LENGTH_OFFSET, 4);
    // The last part may leave its length open, and then runs to the end marker.
    if (partLength === 0) return findBytes(remainder, END_OF_CODESTREAM) < remainder.length;
    if (Number.isNaN(partLength) || partLength > remainder.length) return false;
    remainder = remainder.subarray(partLength);
    if (remainder.length === 0) return true;
  } while (findBytes(remainder, TILE_PART_START) === 0);
  return findBytes(remainder, END_OF_CODESTREAM) === 0;
}
