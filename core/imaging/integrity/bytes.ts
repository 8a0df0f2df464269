/** Reads a big-endian integer. Returns NaN when it passes the end of `bytes`. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = 0; index < byteCount; index++) value = value * 256 + bytes[offset + index];
  return value;
}

/** The first offset of `pattern`, or the length of `bytes` when it does not occur. */
export function findBytes(bytes: Uint8Array, pattern: readonly number[]): number {
  let offset = bytes.indexOf(pattern[0]);
  while (offset !== -1 && pattern.some((byte, index) => bytes[offset + index] !== byte)) {
    offset = bytes.indexOf(pattern[0], offset + 1);
  }
  return offset === -1 ? bytes.length : offset;
}
