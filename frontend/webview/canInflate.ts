import { Unzlib } from "fflate";

/** Deflate expands data about 1,000 times at most, so this bounds the memory for the output. */
const CHUNK_BYTES = 4096;
/** Twice the largest stored block, which gives no output until all of it has been read. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;
const CHECKSUM_BYTES = 4;

/** Whether a zlib stream inflates to its end. The checksum is ignored, as decoders do. */
export function canInflate(data: Uint8Array): boolean {
  let offset = 0;
  let lastOutputOffset = 0;
  const inflater = new Unzlib(({ length }) => {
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
    return true;
  } catch {
    return false;
  }
}
