import fc from "fast-check";
import sharp from "sharp";

export const SCAN_SIZE = { width: 480, height: 320 };

/** Rings that reach every row, so that no part of the encoded data is negligible. */
export function drawScan(): sharp.Sharp {
  const rings = Array.from(
    { length: 20 },
    (_, index) => `<circle cx="200" cy="150" r="${17 * index}"/>`,
  );
  const svg = `<svg width="${SCAN_SIZE.width}" height="${SCAN_SIZE.height}" fill="none" stroke="black" stroke-width="3">${rings.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "white" });
}

/** The one strip of a Group 4 TIFF, which lies between its header and its directory. */
export async function encodeGroup4(): Promise<Buffer> {
  const tiff = await drawScan()
    .toColourspace("b-w")
    .tiff({ compression: "ccittfax4", bitdepth: 1, tileHeight: SCAN_SIZE.height })
    .toBuffer();
  return tiff.subarray(8, tiff.readUInt32LE(4));
}

/** The same bytes on every run. */
export function createNoise(byteCount: number): Buffer {
  const byteArbitrary = fc.noBias(fc.nat(255));
  return Buffer.from(fc.sample(byteArbitrary, { numRuns: byteCount, seed: 1 }));
}

function getMiddleOffset(data: Buffer): number {
  return Math.floor(data.length / 2);
}

export const DAMAGE_CASES: readonly { damage: string; applyDamage(data: Buffer): Buffer }[] = [
  { damage: "is empty", applyDamage: () => Buffer.alloc(0) },
  { damage: "is noise", applyDamage: (data) => createNoise(data.length) },
  { damage: "lacks its last tenth", applyDamage: (data) => data.subarray(0, 0.9 * data.length) },
  {
    damage: "has zeros for its second half",
    applyDamage: (data) => Buffer.from(data).fill(0, getMiddleOffset(data)),
  },
  {
    damage: "has noise before its last bytes",
    applyDamage: (data) =>
      Buffer.from(data).fill(createNoise(data.length), getMiddleOffset(data), data.length - 4),
  },
];
