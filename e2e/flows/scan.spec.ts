import type { Locator, Page } from "@playwright/test";
import { getAngleDifference } from "@roomrose/core/geometry/angle";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getButton, getVisibleText, openSpace, tapButton } from "../support/app";
import { getCanvas } from "../support/canvas";
import {
  captureWholeRoom,
  getCameraView,
  markCorners,
  markOpening,
  readRoomBearings,
  saveScan,
  scanAndSaveRoom,
  startScan,
  waitForCompass,
} from "../support/scan";
import { aimAt, faceWall, jumpTracking, openAppInRoom, setSimulator } from "../support/simulator";
import { expect, test } from "../support/test";

/** The simulated room's north is 32° from its walls. */
const WALL_BEARINGS_DEG = [328, 58, 148, 58, 148, 238];
const MOUNTAIN_CHARACTERS = [..."子癸丑艮寅甲卯乙辰巽巳丙午丁未坤申庚酉辛戌乾亥壬"];

async function expectWallBearings(page: Page) {
  const errorsDeg = (await readRoomBearings(page)).map((bearingDeg, index) =>
    Math.abs(getAngleDifference(WALL_BEARINGS_DEG[index], bearingDeg)),
  );
  expect(Math.max(...errorsDeg)).toBeLessThanOrEqual(1);
}

async function expectRing(drawing: Locator) {
  expect(await drawing.getByText(/^.$/).allTextContents()).toEqual(
    expect.arrayContaining(MOUNTAIN_CHARACTERS),
  );
}

test("Acceptance check 2: a depth scan gives the outline, the ring and every bearing", async ({
  page,
}) => {
  await openAppInRoom(page);
  await scanAndSaveRoom(page, "Main bedroom");

  await expect(page.getByText("6 walls · 1 door · 2 windows")).toBeVisible();
  await expectRing(getCanvas(page));
  await expectWallBearings(page);
});

test("Acceptance check 7: with location refused, a wall asks for manual north", async ({
  page,
}) => {
  await openAppInRoom(page, { camera: "willAllow", location: "willRefuse" });
  await tapButton(page, "Scan room");
  await tapButton(page, "Continue");
  await expect(page.getByText(/° \w+ · Magnetic – not true north/)).toBeVisible();
  await captureWholeRoom(page);
  await faceWall(page, 6);
  await getCameraView(page).tap({ position: { x: 195, y: 300 } });
  await expect(getVisibleText(page, "Finish, then set north manually")).toBeVisible();

  await tapButton(page, "Finish");
  await saveScan(page, "Main bedroom");
  await expect(getVisibleText(page, "Magnetic – not true north")).toBeVisible();
  await tapButton(page, "All readings");
  await tapButton(page, /Wall 1/);
  await expect(getButton(page, "Set north")).toBeVisible();
});

test("Acceptance check 11: without a depth sensor, corners are tapped under a compass", async ({
  page,
}) => {
  await openAppInRoom(page, { device: "ar" });
  await startScan(page);
  await expect(page.getByText("Walk along each wall and tap its corners")).toBeVisible();
  await expectRing(page.getByTestId("camera-overlay"));

  await markCorners(page, [1, 2, 4]);
  await tapButton(page, "Undo");
  await expect(page.getByText(/Last wall 5\.[34]\d? m/)).toBeVisible();
  await markCorners(page, [3, 4, 5, 6]);
  await aimAt(page, "Corner 1");
  await getCameraView(page).tap();
  await markOpening(page, "Window", "Window 1");
  await markOpening(page, "Door", "Door");
  await tapButton(page, "Finish");
  await saveScan(page, "Main bedroom");

  await expect(page.getByText("6 walls · 1 door · 1 window")).toBeVisible();
  await expectWallBearings(page);
});

test("without AR, one typed length fixes the scale of a scan from one spot", async ({ page }) => {
  await openAppInRoom(page, { device: "sensors" });
  await startScan(page);
  await markCorners(page, [2, 3, 4, 5, 6, 1]);
  await tapButton(page, "Close room");
  await tapButton(page, "Finish");

  const lengthField = page.getByRole("textbox", { name: "Wall length" });
  await lengthField.fill("54 cm");
  await tapButton(page, "Use this length");
  await expect(page.getByText("Check the wall and the unit")).toBeVisible();
  await lengthField.fill("5,4 m");
  await tapButton(page, "Use this length");
  await saveScan(page, "Main bedroom");

  await expect(page.getByText(/^(22\.[89]|23\.[012])\sm²/)).toBeVisible();
  await expectWallBearings(page);
});

test("a scan survives a tracking jump, a frozen frame and an interruption", async ({ page }) => {
  const restoredBanner = page.getByText("Tracking restored");
  await openAppInRoom(page, { device: "ar" });
  await startScan(page);
  await markCorners(page, [2, 3]);

  await jumpTracking(page);
  await expect(restoredBanner).toBeVisible();
  await markCorners(page, [4]);
  await expect(restoredBanner).toBeHidden();

  await setSimulator(page, { cameraFault: "frozen" });
  await expect(restoredBanner).toBeVisible();
  await markCorners(page, [5]);

  await setSimulator(page, { cameraFault: "interrupted" });
  await expect(page.getByText("Camera paused")).toBeVisible();
  await faceWall(page, 1);
  await setSimulator(page, { cameraFault: "none" });
  await markCorners(page, [6, 1, 2]);

  await tapButton(page, "Finish");
  await saveScan(page, "Main bedroom");
  await expectWallBearings(page);
});

test("a rescan that is cancelled starts again, and replaces the plan", async ({ page }) => {
  async function startRescan() {
    await tapButton(page, "More");
    await page.getByText("Rescan").tap();
    await expect(page.getByText("Turn slowly to the next wall")).toBeVisible();
  }
  await openAppInRoom(page, {}, { documents: [createTestDocument()] });
  await openSpace(page, "Study");
  await startRescan();
  await tapButton(page, "Close camera");
  await tapButton(page, "Discard");
  await expect(getVisibleText(page, "12.0 m² · 4 walls")).toBeVisible();

  await startRescan();
  await tapButton(page, "Finish");
  await expect(page.getByText("Some walls are missing")).toBeVisible();
  await tapButton(page, "Keep scanning");
  await captureWholeRoom(page);
  await tapButton(page, "Finish");
  await tapButton(page, "Replace plan");

  await expect(page.getByRole("heading", { name: "Study" })).toBeVisible();
  await expectWallBearings(page);
});

test("when tracking never starts, the scan goes on from one spot", async ({ page }) => {
  await page.clock.install();
  await openAppInRoom(page, { cameraFault: "noTracking" });
  await tapButton(page, "Scan room");
  await expect(page.getByText("Move the phone slowly to start")).toBeVisible();
  await page.clock.fastForward("00:15");
  await tapButton(page, "Work from one spot");

  await waitForCompass(page);
  await expect(page.getByText("turn on the spot")).toBeVisible();
  await expect(page.locator("canvas")).toHaveCount(1);
});
