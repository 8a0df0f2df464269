export interface PrefixCode {
  readonly bits: number;
  readonly bitCount: number;
  /** From 0 to 255. */
  readonly symbol: number;
}

/** Maps the next 16 bits to `bitCount << 8 | symbol`, or to 0 when they start with no code. */
export type CodeTable = Uint16Array;

export const MAX_CODE_BITS = 16;

export function createCodeTable(codes: readonly PrefixCode[]): CodeTable {
  const table = new Uint16Array(2 ** MAX_CODE_BITS);
  for (const { bits, bitCount, symbol } of codes) {
    const shift = MAX_CODE_BITS - bitCount;
    table.fill((bitCount << 8) | symbol, bits << shift, (bits + 1) << shift);
  }
  return table;
}

/** Reads the most significant bit of each byte first. Bits past the end are zero. */
export class BitReader {
  private bitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  /** Negative after a skip past the end. */
  get remainingBitCount(): number {
    return 8 * this.bytes.length - this.bitOffset;
  }

  /** `bitCount` must be at most `MAX_CODE_BITS`. */
  peekBits(bitCount: number): number {
    const { bytes, bitOffset } = this;
    const offset = bitOffset >> 3;
    const threeBytes = (bytes[offset] << 16) | (bytes[offset + 1] << 8) | bytes[offset + 2];
    return (threeBytes >> (24 - (bitOffset & 7) - bitCount)) & ((1 << bitCount) - 1);
  }

  skipBits(bitCount: number): void {
    this.bitOffset += bitCount;
  }

  skipToByteBoundary(): void {
    this.skipBits(this.remainingBitCount & 7);
  }

  readBit(): number {
    const bit = this.peekBits(1);
    this.skipBits(1);
    return bit;
  }

  /** Returns null when the remaining bits start with no code of `table`. */
  readSymbol(table: CodeTable): number | null {
    const entry = table[this.peekBits(MAX_CODE_BITS)];
    const bitCount = entry >> 8;
    if (bitCount === 0 || bitCount > this.remainingBitCount) return null;
    this.skipBits(bitCount);
    return entry & 0xff;
  }
}
