import {
  END_OF_IMAGE,
  FIRST_RESTART_MARKER,
  hasJpegMarker,
  MARKER_PREFIX,
} from "@roomrose/core/imaging/jpegMarkers";
import type { FileBytes } from "../storage/fileStore";
import { areBytesEqual, concatBytes } from "./bytes";

type Decode = (jpeg: FileBytes) => Promise<Uint8Array>;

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
 * Given an end marker, a decoder accepts a truncated `body` and paints the rest grey. So it is decoded
 * with two different fillers before the marker. A filler is read only in place of missing data, and
 * equal results therefore mean that none is missing.
 */
async function hasAllScanData(body: Uint8Array, decode: Decode): Promise<boolean> {
  const decodeWithFiller = (fillByte: number): Promise<Uint8Array> =>
    decode(concatBytes([body, createFiller(fillByte), END_MARKER]));
  return areBytesEqual(await decodeWithFiller(0x00), await decodeWithFiller(0xa5));
}

/**
 * An interrupted copy can leave zeros in place of its tail, and they are valid scan data. The decoder
 * then reads some of the trailing zeros, whereas it reads all of real data and none of padding.
 */
async function hasZeroedTail(body: Uint8Array, decode: Decode): Promise<boolean> {
  let zerosOffset = body.length;
  while (body[zerosOffset - 1] === 0) zerosOffset--;
  if (zerosOffset === body.length) return false;
  // The first zero may be the stuffing after a data byte of 0xff.
  const isPadding = await hasAllScanData(body.subarray(0, zerosOffset + 1), decode);
  return !isPadding && hasAllScanData(body.subarray(0, -1), decode);
}

/** Returns `jpeg` with an end marker, and rejects when scan data is missing too. */
export async function restoreJpegEnd(jpeg: FileBytes, decode: Decode): Promise<FileBytes> {
  if (hasEndMarker(jpeg)) return jpeg;
  const body = jpeg.at(-1) === MARKER_PREFIX ? jpeg.subarray(0, -1) : jpeg;
  if (!(await hasAllScanData(body, decode)) || (await hasZeroedTail(body, decode))) {
    throw new Error(`the scan data of a JPEG of ${jpeg.length} bytes is truncated`);
  }
  return concatBytes([body, END_MARKER]);
}
