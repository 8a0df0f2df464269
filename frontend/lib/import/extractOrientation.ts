import {
  ORIENTATIONS,
  UPRIGHT_ORIENTATION,
  type Orientation,
} from "@roomrose/core/imaging/orientation";
import type { FileBytes } from "../storage/fileStore";
import { createDataView, hasTextAt } from "./bytes";
import { CHUNK_FORMATS } from "./photoChunks";

export interface OrientedPhoto {
  readonly bytes: FileBytes;
  /** What remains to be applied after `bytes` is decoded. */
  readonly orientation: Orientation;
}

/** Some encoders copy this prefix of a JPEG's EXIF segment into the chunk. */
const EXIF_PREFIX = "Exif\0\0";
const TIFF_HEADER_BYTES = 8;
const TIFF_ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** Returns undefined when the first directory of `exif` has no valid Orientation tag. */
function readExifOrientation(exif: Uint8Array): Orientation | undefined {
  const tiff = hasTextAt(exif, 0, EXIF_PREFIX) ? exif.subarray(EXIF_PREFIX.length) : exif;
  if (tiff.length < TIFF_HEADER_BYTES) return undefined;
  const view = createDataView(tiff);
  const isLittleEndian = hasTextAt(tiff, 0, "II");
  const readShort = (offset: number): number =>
    offset + 2 <= tiff.length ? view.getUint16(offset, isLittleEndian) : 0;

  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = readShort(directoryOffset);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (readShort(entryOffset) === ORIENTATION_TAG) {
      return ORIENTATIONS.find((orientation) => orientation === readShort(entryOffset + 8));
    }
  }
  return undefined;
}

/**
 * Every decoder applies a JPEG's orientation, but they disagree about PNG and WebP. For those, this
 * removes the metadata and returns the orientation, so that it is applied once on any engine.
 */
export function extractOrientation(bytes: FileBytes, formatName: string): OrientedPhoto {
  const format = CHUNK_FORMATS[formatName];
  if (!format) return { bytes, orientation: UPRIGHT_ORIENTATION };

  const chunks = format.readChunks(bytes);
  const exifChunk = chunks.find(({ type }) => type === format.exifType);
  const orientation = (exifChunk && readExifOrientation(exifChunk.payload)) ?? UPRIGHT_ORIENTATION;
  if (orientation === UPRIGHT_ORIENTATION) return { bytes, orientation };

  const imageChunks = chunks.filter(({ type }) => !format.metadataTypes.includes(type));
  return { bytes: format.writeChunks(bytes, imageChunks), orientation };
}
