import fc from "fast-check";
import path from "node:path";
import sharp from "sharp";
import { concatBytes } from "./bytes";
import { restoreJpegEnd } from "./restoreJpegEnd";

async function createJpeg(options?: sharp.JpegOptions) {
  const plan = sharp(path.join(__dirname, "../../assets/samplePlan.svg")).resize(160);
  return new Uint8Array(await plan.flatten({ background: "white" }).jpeg(options).toBuffer());
}

/** Like a phone's decoder, it accepts a scan that ends early. */
function decodeLeniently(jpeg: Uint8Array) {
  return sharp(jpeg, { failOn: "none" }).raw().toBuffer();
}

describe.each([
  { kind: "baseline", progressive: false },
  { kind: "progressive", progressive: true },
])("a $kind JPEG", ({ progressive }) => {
  test.each([1, 2])("that lacks %i bytes of its end marker is restored", async (byteCount) => {
    const jpeg = await createJpeg({ progressive });
    expect(await restoreJpegEnd(jpeg.slice(0, -byteCount), decodeLeniently)).toEqual(jpeg);
  });

  test("that is cut anywhere in its last scan is rejected", async () => {
    const jpeg = await createJpeg({ progressive });
    const scanOffset = Buffer.from(jpeg).lastIndexOf("ffda", undefined, "hex");
    const dataOffset = scanOffset + 2 + jpeg[scanOffset + 3];
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: dataOffset, max: jpeg.length - 4 }), (length) =>
        expect(restoreJpegEnd(jpeg.slice(0, length), decodeLeniently)).rejects.toThrow(),
      ),
    );
  });
});

test("a JPEG with zeros in place of its second half is rejected", async () => {
  const jpeg = await createJpeg();
  jpeg.fill(0, jpeg.length / 2);
  await expect(restoreJpegEnd(jpeg, decodeLeniently)).rejects.toThrow("truncated");
});

test("a JPEG with zeros in place of its end marker is restored", async () => {
  const jpeg = await createJpeg();
  const restored = await restoreJpegEnd(
    concatBytes([jpeg.slice(0, -2), new Uint8Array(512)]),
    decodeLeniently,
  );
  expect((await decodeLeniently(restored)).equals(await decodeLeniently(jpeg))).toBe(true);
});

test("a JPEG whose own scan data ends in zeros is restored", async () => {
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: "#808080" } });
  const jpeg = new Uint8Array(await picture.jpeg().toBuffer());
  expect([...jpeg.slice(-5, -2)]).toEqual([0, 0, 0]);
  expect(await restoreJpegEnd(jpeg.slice(0, -2), decodeLeniently)).toEqual(jpeg);
});

test("a JPEG with data after its end marker is not decoded", async () => {
  const motionPhoto = concatBytes([await createJpeg(), Buffer.from("ftypmp42")]);
  const decode = jest.fn();
  expect(await restoreJpegEnd(motionPhoto, decode)).toBe(motionPhoto);
  expect(decode).not.toHaveBeenCalled();
});

test("a thumbnail's end marker is not taken for the picture's", async () => {
  const plainJpeg = await createJpeg();
  const thumbnailSegment = Buffer.from("ffe10006ffd8ffd9", "hex");
  const jpeg = concatBytes([plainJpeg.slice(0, 2), thumbnailSegment, plainJpeg.slice(2)]);
  expect(await restoreJpegEnd(jpeg.slice(0, -2), decodeLeniently)).toEqual(jpeg);
});
