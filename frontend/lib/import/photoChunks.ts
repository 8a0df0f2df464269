import type { FileBytes } from "../storage/fileStore";
import { concatBytes, createDataView } from "./bytes";

interface Chunk {
  readonly type: string;
  readonly payload: Uint8Array;
  /** The whole chunk, with its header and its checksum or padding. */
  readonly bytes: Uint8Array;
}

/** A file format that is a sequence of typed chunks. */
export interface ChunkFormat {
  readonly exifType: string;
  /** The types that can hold an orientation, as EXIF or as XMP. */
  readonly metadataTypes: readonly string[];
  readChunks(file: Uint8Array): Chunk[];
  /** A copy of `file` that has only `chunks`, none of which is metadata. */
  writeChunks(file: Uint8Array, chunks: readonly Chunk[]): FileBytes;
}

const CHUNK_HEADER_BYTES = 8;
const PNG_HEADER_BYTES = 8;
const PNG_CHECKSUM_BYTES = 4;
const WEBP_HEADER_BYTES = 12;
/** In the VP8X chunk, which is the first in any WebP file that has metadata. */
const WEBP_FLAGS_OFFSET = WEBP_HEADER_BYTES + CHUNK_HEADER_BYTES;
const WEBP_EXIF_AND_XMP_FLAGS = 0b1100;

function readType(file: Uint8Array, offset: number): string {
  return String.fromCharCode(...file.subarray(offset, offset + 4));
}

export const PNG_FORMAT: ChunkFormat = {
  exifType: "eXIf",
  metadataTypes: ["eXIf", "iTXt", "tEXt", "zTXt"],
  readChunks(file) {
    const view = createDataView(file);
    const chunks: Chunk[] = [];
    for (let start = PNG_HEADER_BYTES; start + CHUNK_HEADER_BYTES <= file.length;) {
      const payloadEnd = start + CHUNK_HEADER_BYTES + view.getUint32(start);
      const end = payloadEnd + PNG_CHECKSUM_BYTES;
      chunks.push({
        type: readType(file, start + 4),
        payload: file.subarray(start + CHUNK_HEADER_BYTES, payloadEnd),
        bytes: file.subarray(start, end),
      });
      start = end;
    }
    return chunks;
  },
  writeChunks: (file, chunks) =>
    concatBytes([file.subarray(0, PNG_HEADER_BYTES), ...chunks.map(({ bytes }) => bytes)]),
};

const WEBP_FORMAT: ChunkFormat = {
  exifType: "EXIF",
  metadataTypes: ["EXIF", "XMP "],
  readChunks(file) {
    const view = createDataView(file);
    const riffEnd = Math.min(file.length, CHUNK_HEADER_BYTES + view.getUint32(4, true));
    const chunks: Chunk[] = [];
    for (let start = WEBP_HEADER_BYTES; start + CHUNK_HEADER_BYTES <= riffEnd;) {
      const payloadEnd = start + CHUNK_HEADER_BYTES + view.getUint32(start + 4, true);
      const end = payloadEnd + (payloadEnd % 2);
      chunks.push({
        type: readType(file, start),
        payload: file.subarray(start + CHUNK_HEADER_BYTES, payloadEnd),
        bytes: file.subarray(start, end),
      });
      start = end;
    }
    return chunks;
  },
  writeChunks(file, chunks) {
    const header = file.subarray(0, WEBP_HEADER_BYTES);
    const output = concatBytes([header, ...chunks.map(({ bytes }) => bytes)]);
    createDataView(output).setUint32(4, output.length - CHUNK_HEADER_BYTES, true);
    if (chunks[0].type === "VP8X") output[WEBP_FLAGS_OFFSET] &= ~WEBP_EXIF_AND_XMP_FLAGS;
    return output;
  },
};

/** By `PhotoHeader.format`. */
export const CHUNK_FORMATS: Partial<Record<string, ChunkFormat>> = {
  PNG: PNG_FORMAT,
  WEBP: WEBP_FORMAT,
};
