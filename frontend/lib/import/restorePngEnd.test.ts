import sharp from "sharp";
import { canInflate } from "../../webview/canInflate";
import { restorePngEnd } from "./restorePngEnd";

/** Uncompressed, so that it has several data chunks. */
async function createPng() {
  const picture = sharp({ create: { width: 200, height: 100, channels: 3, background: "grey" } });
  return new Uint8Array(await picture.png({ compressionLevel: 0 }).toBuffer());
}

function restoreEnd(png) {
  return restorePngEnd(png, async (zlibStream) => canInflate(zlibStream));
}

test.each([0, 1, 5, 12])(
  "a PNG that lacks %i bytes of its end chunk is restored",
  async (byteCount) => {
    const png = await createPng();
    expect(await restoreEnd(png.slice(0, png.length - byteCount))).toEqual(png);
  },
);

test("a PNG that lacks its last data chunk is rejected", async () => {
  const png = await createPng();
  const chunkOffset = Buffer.from(png).lastIndexOf("IDAT") - 4;
  await expect(restoreEnd(png.slice(0, chunkOffset))).rejects.toThrow("truncated");
});

test.each([40, -100])("a PNG that is cut at offset %i is rejected", async (offset) => {
  const png = await createPng();
  await expect(restoreEnd(png.slice(0, offset))).rejects.toThrow("truncated");
});
