import { drawScan } from "@roomrose/core/testing/imageDataFixtures";
import { measureInflation } from "../../webview/measureInflation";
import { restorePngEnd } from "./restorePngEnd";

async function createPng() {
  return new Uint8Array(await drawScan().png().toBuffer());
}

async function canInflate(zlibStream: Uint8Array) {
  return measureInflation(zlibStream).isComplete;
}

test.each([0, 1, 5, 12])(
  "a PNG that lacks %i bytes of its end chunk is restored",
  async (byteCount) => {
    const png = await createPng();
    expect(await restorePngEnd(png.slice(0, png.length - byteCount), canInflate)).toEqual(png);
  },
);

test("a PNG that lacks its last data chunk is rejected", async () => {
  const png = await createPng();
  const chunkOffset = Buffer.from(png).lastIndexOf("IDAT") - 4;
  await expect(restorePngEnd(png.slice(0, chunkOffset), canInflate)).rejects.toThrow("truncated");
});

test.each([40, -100])("a PNG that is cut at offset %i is rejected", async (offset) => {
  const png = await createPng();
  await expect(restorePngEnd(png.slice(0, offset), canInflate)).rejects.toThrow("truncated");
});
