import { DAMAGE_CASES, drawScan, SCAN_SIZE } from "../../testing/imageDataFixtures";
import { isJpegIntact } from "./jpeg";

const { height } = SCAN_SIZE;
const END_MARKER = Buffer.from("ffd9", "hex");

function setFrameHeight(jpeg: Buffer, frameHeight: number): void {
  jpeg.writeUInt16BE(frameHeight, jpeg.indexOf("ffc0", 0, "hex") + 5);
}

/** Declares the scan twice, one above the other, and holds `intervalCount` of the two. */
async function createRestartJpeg(intervalCount: 1 | 2): Promise<Buffer> {
  const jpeg = await drawScan().jpeg().toBuffer();
  setFrameHeight(jpeg, 2 * height);
  const scanOffset = jpeg.indexOf("ffda", 0, "hex");
  const scanData = jpeg.subarray(scanOffset + 2 + jpeg.readUInt16BE(scanOffset + 2), -2);
  const restartInterval = Buffer.from("ffdd00040000", "hex");
  restartInterval.writeUInt16BE((SCAN_SIZE.width * height) / 16 ** 2, 4);
  return Buffer.concat([
    jpeg.subarray(0, scanOffset),
    restartInterval,
    jpeg.subarray(scanOffset, -2),
    ...(intervalCount === 2 ? [Buffer.from("ffd0", "hex"), scanData] : []),
    END_MARKER,
  ]);
}

describe.each([
  { kind: "colour", encodeScan: () => drawScan().jpeg() },
  { kind: "grey", encodeScan: () => drawScan().toColourspace("b-w").jpeg() },
  { kind: "CMYK", encodeScan: () => drawScan().toColourspace("cmyk").jpeg() },
  { kind: "progressive", encodeScan: () => drawScan().jpeg({ progressive: true }) },
])("a $kind JPEG", ({ encodeScan }) => {
  test("is intact", async () => {
    expect(isJpegIntact(await encodeScan().toBuffer(), height)).toBe(true);
  });

  test.each(DAMAGE_CASES)("that $damage is not intact", async ({ applyDamage }) => {
    expect(isJpegIntact(applyDamage(await encodeScan().toBuffer()), height)).toBe(false);
  });
});

test.each([
  { tail: "nothing", bytes: Buffer.alloc(0) },
  { tail: "padding", bytes: Buffer.alloc(500) },
  { tail: "a camera's own data", bytes: Buffer.alloc(500, "trailer") },
])("a JPEG with $tail in place of its end marker is intact", async ({ bytes }) => {
  const jpeg = await drawScan().jpeg().toBuffer();
  expect(isJpegIntact(Buffer.concat([jpeg.subarray(0, -2), bytes]), height)).toBe(true);
});

test("a truncated JPEG with a new end marker is not intact", async () => {
  const jpeg = await drawScan().jpeg().toBuffer();
  const truncated = Buffer.concat([jpeg.subarray(0, jpeg.length / 2), END_MARKER]);
  expect(isJpegIntact(truncated, height)).toBe(false);
});

test.each([0, 65_000])("the PDF's height replaces a frame height of %i", async (frameHeight) => {
  const jpeg = await drawScan().jpeg().toBuffer();
  setFrameHeight(jpeg, frameHeight);
  expect(isJpegIntact(jpeg, height)).toBe(true);
});

test.each([
  [2, true],
  [1, false],
] as const)("%i of 2 restart intervals gives %s", async (intervalCount, expected) => {
  expect(isJpegIntact(await createRestartJpeg(intervalCount), 2 * height)).toBe(expected);
});
