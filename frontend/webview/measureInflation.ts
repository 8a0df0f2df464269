import { Unzlib } from "fflate";

export interface Inflation {
  readonly byteCount: number;
  /** False when the data is invalid, or ends before its last block does. */
  readonly isComplete: boolean;
}

/** Deflate expands data about 1,000 times at most, so this bounds the memory for the output. */
const CHUNK_BYTES = 4096;
/** Twice the largest stored block, which gives no output until all of it has been read. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;
const CHECKSUM_BYTES = 4;

/** Inflates a zlib stream without keeping its output. The checksum is ignored, as decoders do. */
export function measureInflation(data: Uint8Array): Inflation {
  let byteCount = 0;
  let offset = 0;
  let lastOutputOffset = 0;
  const inflater = new Unzlib(({ length }) => {
    byteCount += length;
    if (length > 0) lastOutputOffset = offset;
  });
  try {
    // fflate doesn't report the end of the stream, and copies all later input on each push.
    while (offset < Math.min(data.length, lastOutputOffset + MAX_BYTES_WITHOUT_OUTPUT)) {
      inflater.push(data.subarray(offset, offset + CHUNK_BYTES));
      offset += CHUNK_BYTES;
    }
    // fflate drops the last bytes as the checksum, which some writers omit.
    inflater.push(new Uint8Array(CHECKSUM_BYTES), true);
    return { byteCount, isComplete: true };
  } catch {
    return { byteCount, isComplete: false };
  }
}
