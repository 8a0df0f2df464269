import type { Page } from "@playwright/test";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getVisibleText, openSpace, tapButton } from "../support/app";
import {
  getCameraView,
  markCorners,
  readRoomBearings,
  scanAndSaveRoom,
  waitForCompass,
} from "../support/scan";
import {
  aimAt,
  faceBearing,
  jumpTracking,
  openAppInRoom,
  setSimulator,
} from "../support/simulator";
import { expect, test } from "../support/test";

/** Its saved north is 10° from the simulated room's, so its door reads 138° and not 148°. */
const MISALIGNED_BEDROOM = createTestDocument({
  name: "Main bedroom",
  layout: createBedroomLayout(),
  north: { planNorthAngleDeg: 42, source: "true", accuracyDeg: 9 },
});

async function faceDoor(page: Page) {
  await aimAt(page, "Door left");
  await faceBearing(page, 150);
}

async function openLive(page: Page, device: "ar" | "sensors") {
  await openAppInRoom(page, { device }, { documents: [MISALIGNED_BEDROOM] });
  await openSpace(page, "Main bedroom");
  await tapButton(page, "Live");
  await expect(page.getByText("left floor corner")).toBeVisible();
}

test("Live finds the saved world, and neither it nor reopening changes north", async ({ page }) => {
  await openAppInRoom(page);
  await scanAndSaveRoom(page, "Main bedroom");
  const savedBearings = await readRoomBearings(page);

  await setSimulator(page, { hasInterference: true });
  await tapButton(page, "Live");
  await waitForCompass(page);
  await aimAt(page, "Corner 4");
  await expect(getVisibleText(page, /A sharp corner points at the/)).toBeVisible();
  await faceDoor(page);
  await getCameraView(page).tap();
  await expect(getVisibleText(page, "Door 1 · faces")).toBeVisible();

  await setSimulator(page, { cameraFault: "worldNotFound" });
  await page.reload();
  await openSpace(page, "Main bedroom");
  expect(await readRoomBearings(page)).toEqual(savedBearings);

  await tapButton(page, "Live");
  await tapButton(page, "Mark two corners instead");
  await expect(page.getByText("Aim at the wall's left floor corner")).toBeVisible();
});

test("without AR, two corners anchor Live to the saved north", async ({ page }) => {
  await openLive(page, "sensors");
  await markCorners(page, [1, 2], "Mark corner");
  await faceDoor(page);
  await expect(page.getByText(/^(139|140|141)° Xun · True north · ±9°/)).toBeVisible();

  await tapButton(page, "Read this");
  await expect(getVisibleText(page, "Door 1 · faces")).toBeVisible();
  await expect(getVisibleText(page, "138.0°")).toBeVisible();
});

test("drift repair in Live moves the anchor and not the saved mark", async ({ page }) => {
  await openLive(page, "ar");
  await markCorners(page, [3, 4], "Mark corner");
  await expect(page.getByText("don't match the saved wall")).toBeVisible();
  await markCorners(page, [1, 2], "Mark corner");
  await faceBearing(page, 40);

  await jumpTracking(page);
  await expect(page.getByText("Tracking restored")).toBeVisible();
  await expect(page.getByText(/^(29|30|31)° Chou/)).toBeVisible();
  await tapButton(page, "Close camera");
  expect(await readRoomBearings(page)).toEqual([318, 48, 138, 48, 138, 228]);
});
