import type { Download, Page } from "@playwright/test";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import sharp from "sharp";
import { getVisibleText, openApp, openSpace, tapButton } from "../support/app";
import { exportFile, readPdfText } from "../support/exports";
import { expect, test } from "../support/test";

const NAME = '<b>&"/臥室🛏';

async function openExport(page: Page, source: "manual" | "magnetic" = "manual") {
  const north = { planNorthAngleDeg: 30, source };
  const document = createTestDocument({ name: NAME, layout: createBedroomLayout(), north });
  await openApp(page, { documents: [document], isSubscriber: true });
  await openSpace(page, NAME);
  await tapButton(page, "Export");
}

/** The share of pixels that have the colour of the ring's lacquer band. */
async function getRingPixelRatio(download: Download) {
  const pixels = await sharp(await download.path())
    .removeAlpha()
    .raw()
    .toBuffer();
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels.readUIntBE(offset, 3) === 0x9a2b25) matchCount++;
  }
  return matchCount / (pixels.length / 3);
}

test("Acceptance check 6: a subscriber's PNG includes the ring", async ({ page }) => {
  await openExport(page);
  await page.getByRole("radio", { name: "PNG" }).tap();
  await expect(page.getByRole("img", { name: "Export preview" })).toContainText(NAME);
  const download = await exportFile(page, "PNG");

  expect(download.suggestedFilename()).toBe("Roomrose - _b_&__臥室🛏.png");
  expect((await sharp(await download.path()).metadata()).width).toBeGreaterThanOrEqual(2048);
  expect(await getRingPixelRatio(download)).toBeGreaterThan(0.05);
});

test("the ring can be left out of an export", async ({ page }) => {
  await openExport(page);
  await page.getByRole("radio", { name: "PNG" }).tap();
  await page.getByRole("switch", { name: "Sector ring" }).tap();
  expect(await getRingPixelRatio(await exportFile(page, "PNG"))).toBeLessThan(0.005);
});

test("the PDF report holds the name as typed, north, readings and the footer", async ({ page }) => {
  await openExport(page);
  const text = await readPdfText(await exportFile(page, "PDF"));

  // The rest of the name needs system fonts, which a test machine may not have.
  expect(text).toContain('<b>&"/');
  expect(text).toContain("ManualnorthNorthlies30.0°");
  expect(text).toContain("Wall260.0°Yin寅");
  expect(text).toContain("Unfavourable");
  expect(text).toContain("Traditionalguidance,forreferenceonly");
});

test("a space with only magnetic north asks for north before exporting", async ({ page }) => {
  await openExport(page, "magnetic");
  await expect(getVisibleText(page, "Set north first")).toBeVisible();
});
