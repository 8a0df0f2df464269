import {
  END_OF_IMAGE,
  FIRST_RESTART_MARKER,
  hasJpegMarker,
  MARKER_PREFIX,
} from "@roomrose/core/imaging/jpegMarkers";
import type { FileBytes } from "../storage/fileStore";
import { areBytesEqual, concatBytes } from "./bytes";

const END_MARKER = [MARKER_PREFIX, END_OF_IMAGE];
const RESTART_MARKER_COUNT = 8;
const FILLER_RUN_BYTES = 256;

/** Most files end with the marker and need no search, but a motion photo has its video after it. */
function hasEndMarker(jpeg: Uint8Array): boolean {
  const endsWithMarker = jpeg.at(-2) === MARKER_PREFIX && jpeg.at(-1) === END_OF_IMAGE;
  return endsWithMarker || hasJpegMarker(jpeg, END_OF_IMAGE);
}

/** Scan data made of `fillByte`, with each restart marker that a decoder may be waiting for. */
function createFiller(fillByte: number): FileBytes {
  const run = new Uint8Array(FILLER_RUN_BYTES).fill(fillByte);
  const intervals = Array.from({ length: RESTART_MARKER_COUNT }, (_, index) =>
    concatBytes([[MARKER_PREFIX, FIRST_RESTART_MARKER + index], run]),
  );
  return concatBytes([run, ...intervals]);
}

/**
 * Returns `jpeg` with an end marker, and rejects when scan data is missing too.
 *
 * Given the marker, a decoder accepts a truncated file and paints the rest grey. To tell the cases
 * apart, `decode` runs with two different fillers before the marker. It reads a filler only in
 * place of missing data, so equal results mean that the picture is complete.
 */
export async function restoreJpegEnd(
  jpeg: FileBytes,
  decode: (jpeg: FileBytes) => Promise<Uint8Array>,
): Promise<FileBytes> {
  if (hasEndMarker(jpeg)) return jpeg;
  const body = jpeg.at(-1) === MARKER_PREFIX ? jpeg.subarray(0, -1) : jpeg;
  const decodeWithFiller = (fillByte: number): Promise<Uint8Array> =>
    decode(concatBytes([body, createFiller(fillByte), END_MARKER]));
  if (!areBytesEqual(await decodeWithFiller(0x00), await decodeWithFiller(0xa5))) {
    throw new Error(`JPEG scan data is truncated at byte ${jpeg.length}`);
  }
  return concatBytes([body, END_MARKER]);
}
