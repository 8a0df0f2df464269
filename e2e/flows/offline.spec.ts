import type { Page } from "@playwright/test";
import sharp from "sharp";
import { getVisibleText, tapButton, tapButtons, tapRadio } from "../support/app";
import { exportFile } from "../support/exports";
import { createPdf, TWO_ROOM_DRAWING } from "../support/importFixtures";
import { finishImport, pickFile } from "../support/importing";
import { scanAndSaveRoom } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect, test } from "../support/test";

async function expectPngExport(page: Page) {
  await tapButton(page, "Export");
  await tapRadio(page, "PNG");
  const download = await exportFile(page, "PNG");
  expect((await sharp(await download.path()).metadata()).width).toBeGreaterThanOrEqual(2048);
}

async function openFirstWallReading(page: Page) {
  await tapButton(page, "All readings");
  await tapButton(page, /Wall 1/);
}

test.beforeEach(async ({ page, context }) => {
  const workerPageDownload = page.waitForEvent("requestfinished", (request) =>
    request.url().includes("workerPage"),
  );
  await openAppInRoom(page, {}, { isSubscriber: true });
  await workerPageDownload;
  await page.waitForFunction(() => localStorage.getItem("entitlement") !== null);
  await context.setOffline(true);
});

test("a room is scanned, read, furnished and exported with the network cut", async ({ page }) => {
  await scanAndSaveRoom(page, "Bedroom");

  await openFirstWallReading(page);
  await expect(page.getByRole("heading", { name: "Unfavourable" })).toBeVisible();
  await tapButton(page, "Close reading");

  await tapButtons(page, "Furniture", "Add a piece", "Chair");
  await expect(getVisibleText(page, /^Chair · you face/)).toBeVisible();
  await tapButton(page, "Save");
  await expectPngExport(page);
});

test("a PDF is imported, read and exported with the network cut", async ({ page }) => {
  await tapButton(page, "Import plan");
  await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
  await tapButton(page, "North is up");
  await finishImport(page);

  await openFirstWallReading(page);
  await expect(page.getByRole("heading", { name: "0.0° · Zi" })).toBeVisible();
  await tapButton(page, "Close reading");
  await expectPngExport(page);
});
