import type { Page } from "@playwright/test";
import { getSegmentLength } from "@roomrose/core/geometry/segment";
import { scaleToLongSide } from "@roomrose/core/imaging/framing";
import { MAX_PLAN_SIDE_PX } from "@roomrose/core/imaging/limits";
import { findLineSegments } from "@roomrose/core/imaging/lineSegments";
import { getMean } from "@roomrose/core/math/statistics";
import { getSquareErrorDeg } from "@roomrose/core/testing/photoFixtures";
import { readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { getButton, tapButton } from "../support/app";
import { exportFile, readPdfText } from "../support/exports";
import { measureImageDifference, readGreyLevels } from "../support/importFixtures";
import {
  dragOnPicture,
  expectRefusal,
  finishImport,
  openImport,
  pickFile,
  readPlanImage,
  typeNorthAngle,
} from "../support/importing";
import { expect, test } from "../support/test";

interface Expectation {
  refusal?: "encrypted" | "unparseable";
  displayedSizePt?: [number, number][];
  displayedSizePx?: [number, number];
  looksLike?: string;
}

const getFilePath = (fileName: string) =>
  path.join(String(process.env.DATA_DIR), "files", fileName);
const EXPECTATIONS: Record<string, Expectation> = JSON.parse(
  readFileSync(getFilePath("expected.json"), "utf8"),
);

const REFUSAL_CAUSES = { encrypted: "needs a password", unparseable: "damaged or incomplete" };
const SLANTED_PHOTOS = ["photo-48mp.jpg", "photo-hand-sketch.png"];

async function openFile(page: Page, fileName: string) {
  await openImport(page, { isSubscriber: true });
  await pickFile(page, getFilePath(fileName));
}

async function expectPlanImage(
  image: Buffer,
  [width, height]: [number, number],
  longSidePx: number,
) {
  const metadata = await sharp(image).metadata();
  const { mean, stdev } = (await sharp(image).stats()).channels[1];
  expect(metadata).toMatchObject(scaleToLongSide({ width, height }, longSidePx));
  expect(metadata.exif).toBeUndefined();
  expect(mean, "the background is light").toBeGreaterThan(128);
  expect(stdev, "the drawing is visible").toBeGreaterThan(15);
}

for (const [fileName, expected] of Object.entries(EXPECTATIONS)) {
  const { refusal, displayedSizePt, displayedSizePx, looksLike } = expected;
  if (refusal || fileName.endsWith(".heic")) {
    test(`${fileName} is refused with its cause`, async ({ page }) => {
      await openFile(page, fileName);
      await expectRefusal(page, refusal ? REFUSAL_CAUSES[refusal] : "HEIC");
    });
  } else if (displayedSizePt) {
    test(`every page of ${fileName} opens upright`, async ({ page }) => {
      await openFile(page, fileName);
      for (const [index, size] of displayedSizePt.entries()) {
        if (displayedSizePt.length > 1) {
          await expect(getButton(page, /^Page \d/)).toHaveCount(displayedSizePt.length);
          await tapButton(page, `Page ${index + 1}`);
        }
        await expectPlanImage(await readPlanImage(page), size, MAX_PLAN_SIDE_PX);
        await tapButton(page, "Back");
      }
    });
  } else if (displayedSizePx) {
    test(`${fileName} opens upright`, async ({ page }) => {
      await openFile(page, fileName);
      if (SLANTED_PHOTOS.includes(fileName)) await tapButton(page, "Keep original");
      const image = await readPlanImage(page);
      await expectPlanImage(
        image,
        displayedSizePx,
        Math.min(MAX_PLAN_SIDE_PX, Math.max(...displayedSizePx)),
      );
      if (looksLike) {
        expect(await measureImageDifference(image, getFilePath(looksLike))).toBeLessThan(3);
      }
    });
  }
}

test("Chinese text in a font that is not embedded is drawn", async ({ page }) => {
  await openFile(page, "chinese-fonts-not-embedded.pdf");
  const title = sharp(await readPlanImage(page)).extract({
    left: 200,
    top: 60,
    width: 1500,
    height: 120,
  });
  expect(getMean(await readGreyLevels(title))).toBeLessThan(235);
});

test("photo-48mp.jpg straightens to A4 with its walls square within 1°", async ({ page }) => {
  await openFile(page, "photo-48mp.jpg");
  await tapButton(page, "Straighten");

  const { data, info } = await sharp(await readPlanImage(page))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Measured on the pixels, because the tracer squares walls that are nearly square.
  const errorsDeg = findLineSegments({ ...info, data })
    .filter((segment) => getSegmentLength(segment) > 0.12 * info.width)
    .map(getSquareErrorDeg);
  expect(info.width / info.height).toBeCloseTo(842 / 595, 2);
  expect(errorsDeg.length).toBeGreaterThan(20);
  expect(Math.max(...errorsDeg)).toBeLessThan(1);
});

test("one flat on sheet-a0.pdf is rendered at full size", async ({ page }, testInfo) => {
  await openFile(page, "sheet-a0.pdf");
  await tapButton(page, "Crop or straighten");
  await dragOnPicture(page, { x: 0, y: 0 }, { x: 0.165, y: 0.25 });
  await dragOnPicture(page, { x: 1, y: 1 }, { x: 0.225, y: 0.305 });
  await tapButton(page, "Done");

  const { width } = await sharp(await readPlanImage(page)).toFile(testInfo.outputPath("flat.jpg"));
  expect(width).toBe(MAX_PLAN_SIDE_PX);
});

for (const { fileName, pageButton } of [
  { fileName: "cad-chinese-rotate270.pdf" },
  { fileName: "three-pages.pdf", pageButton: "Page 2" },
  { fileName: "listing-colour.jpg" },
]) {
  test(`${fileName} goes from the picker to both exports`, async ({ page }, testInfo) => {
    await openFile(page, fileName);
    if (pageButton) await tapButton(page, pageButton);
    await typeNorthAngle(page, 30);
    await finishImport(page);
    await tapButton(page, "Export");

    const pdf = await exportFile(page, "PDF");
    await pdf.saveAs(testInfo.outputPath("export.pdf"));
    expect(await readPdfText(pdf)).toMatch(/Wall\d+(59\.[5-9]|60\.[0-5])°Yin/);

    await page.getByRole("radio", { name: "PNG" }).tap();
    const pngPath = testInfo.outputPath("export.png");
    await (await exportFile(page, "PNG")).saveAs(pngPath);
    expect((await sharp(pngPath).metadata()).width).toBeGreaterThanOrEqual(2048);
  });
}
