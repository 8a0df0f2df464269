import { MAX_SCAN_PIXELS, MIN_LARGE_SCAN_PIXELS } from "@roomrose/core/imaging/limits";
import sharp from "sharp";
import {
  addChineseNote,
  createScannedPdf,
  measureImageDifference,
} from "../support/importFixtures";
import {
  expectRefusal,
  importCroppedImage,
  importPlanImage,
  openImport,
  pickFile,
} from "../support/importing";
import { expect, test } from "../support/test";

/** A little above the sample's aspect ratio, so that the scan has more than `pixelCount`. */
const getWidthPx = (pixelCount: number) => Math.ceil(Math.sqrt(1.2 * pixelCount));

const SMALL_WIDTH_PX = getWidthPx(MIN_LARGE_SCAN_PIXELS / 2);
const LARGE_WIDTH_PX = getWidthPx(MIN_LARGE_SCAN_PIXELS);

test.beforeEach(({ page }) => openImport(page));

test("a large scan is drawn like a small one", async ({ page }) => {
  const expected = await importPlanImage(page, await createScannedPdf(SMALL_WIDTH_PX));
  const actual = await importPlanImage(page, await createScannedPdf(LARGE_WIDTH_PX));

  expect(await measureImageDifference(actual, expected)).toBeLessThan(1);
});

test("a large scan is cropped and turned like a small one", async ({ page }) => {
  const expected = await importCroppedImage(page, await createScannedPdf(SMALL_WIDTH_PX));
  const actual = await importCroppedImage(page, await createScannedPdf(LARGE_WIDTH_PX));

  expect(await measureImageDifference(actual, expected)).toBeLessThan(1);
});

test("a large scan keeps the tint of its paper", async ({ page }) => {
  const image = await importPlanImage(page, await createScannedPdf(LARGE_WIDTH_PX));

  const [red, , blue] = (await sharp(image).stats()).channels;
  expect(red.mean - blue.mean).toBeGreaterThan(30);
});

for (const placement of ["markup", "content"] as const) {
  test(`a large scan keeps ${placement} whose Chinese font is not embedded`, async ({ page }) => {
    const plainScan = await createScannedPdf(LARGE_WIDTH_PX);
    const withoutNote = await importPlanImage(page, plainScan);
    const withNote = await importPlanImage(page, await addChineseNote(plainScan, placement));
    const expected = await importPlanImage(
      page,
      await addChineseNote(await createScannedPdf(SMALL_WIDTH_PX), placement),
    );

    expect(await measureImageDifference(withNote, withoutNote)).toBeGreaterThan(2);
    expect(await measureImageDifference(withNote, expected)).toBeLessThan(1);
  });
}

test("a scan above its pixel limit is refused", async ({ page }) => {
  const widthPx = getWidthPx(MAX_SCAN_PIXELS.progressiveJpeg);

  await pickFile(page, await createScannedPdf(widthPx, { progressive: true }));

  await expectRefusal(page, "scan in this PDF is too large");
});
