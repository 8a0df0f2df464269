import { PDFDocument } from "@cantoo/pdf-lib";
import {
  MAX_SCAN_PIXELS,
  MIN_DENSE_PAGE_BYTES,
  MIN_LARGE_SCAN_PIXELS,
} from "@roomrose/core/imaging/limits";
import sharp from "sharp";
import { tapButton } from "../support/app";
import {
  addChineseNote,
  corruptScan,
  createPdf,
  createScannedPdf,
  measureImageDifference,
  toPdfFile,
  TWO_ROOM_DRAWING,
  type TestFile,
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

/** The image's data need not match its size, since it is refused before it is decoded. */
const OVERSIZED_INLINE_DRAWING = `${TWO_ROOM_DRAWING}
  BI /W ${MAX_SCAN_PIXELS.inline / 1000 + 1} /H 1000 /CS /G /BPC 8 /F /AHx ID 00> EI `;

/** Garbles the version number, which only pdf-lib needs. */
async function breakHeader({ buffer }: TestFile): Promise<TestFile> {
  const brokenPdf = Buffer.concat([Buffer.from("%PDF-x"), buffer.subarray(6)]);
  await expect(PDFDocument.load(brokenPdf)).rejects.toThrow();
  return toPdfFile(brokenPdf);
}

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

for (const widthPx of [SMALL_WIDTH_PX, LARGE_WIDTH_PX]) {
  test(`a scan of ${widthPx} pixels that can't be decoded is refused`, async ({ page }) => {
    await pickFile(page, await corruptScan(await createScannedPdf(widthPx)));

    await expectRefusal(page, "blank or damaged");
  });
}

test("an inline image above its limit is refused in a preview and again when chosen", async ({
  page,
}) => {
  await pickFile(page, createPdf([OVERSIZED_INLINE_DRAWING, TWO_ROOM_DRAWING]));
  await expect(page.getByText("No preview")).toHaveCount(1);

  await tapButton(page, "Page 1");

  await expectRefusal(page, "scan in this PDF is too large");
});

test("an inline image above its limit is refused on a dense page", async ({ page }) => {
  await pickFile(page, createPdf([OVERSIZED_INLINE_DRAWING.padStart(MIN_DENSE_PAGE_BYTES)]));

  await expectRefusal(page, "scan in this PDF is too large");
});

test("a large scan opens from a PDF that pdf-lib can't parse", async ({ page }) => {
  const scan = await createScannedPdf(getWidthPx(MAX_SCAN_PIXELS.inline));

  const expected = await importPlanImage(page, scan);
  const actual = await importPlanImage(page, await breakHeader(scan));

  expect(await measureImageDifference(actual, expected)).toBeLessThan(0.1);
});
