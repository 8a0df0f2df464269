import type { FileBytes } from "../storage/fileStore";
import { concatBytes } from "./bytes";
import { PNG_FORMAT } from "./photoChunks";

/** Its length, type and checksum. It has no payload. */
const END_CHUNK = [0, 0, 0, 0, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Returns `png` with an IEND chunk, and rejects when image data is missing too. */
export async function restorePngEnd(
  png: FileBytes,
  canInflate: (zlibStream: FileBytes) => Promise<boolean>,
): Promise<FileBytes> {
  const wholeChunks = PNG_FORMAT.readChunks(png).filter(
    ({ bytes, payload }) => bytes.length === payload.length + END_CHUNK.length,
  );
  if (wholeChunks.some(({ type }) => type === "IEND")) return png;
  const dataChunks = wholeChunks.filter(({ type }) => type === "IDAT");
  const imageData = concatBytes(dataChunks.map(({ payload }) => payload));
  // Given an IEND chunk, a decoder may accept truncated data and leave the other rows empty.
  if (imageData.length === 0 || !(await canInflate(imageData))) {
    throw new Error(`the image data of a PNG of ${png.length} bytes is truncated`);
  }
  return concatBytes([PNG_FORMAT.writeChunks(png, wholeChunks), END_CHUNK]);
}
