import type { Locator, Page } from "@playwright/test";
import { getButton, getVisibleText, openSpace, setDevOption, tapButton } from "../support/app";
import { tapPlanPoint } from "../support/canvas";
import { createPdf, TWO_ROOM_DRAWING } from "../support/importFixtures";
import { pickFile } from "../support/importing";
import {
  createSavedRoom,
  layAlongShadow,
  measureByCompass,
  openRecalibrate,
  setAfternoon,
  walkRoundRoom,
} from "../support/north";
import { saveScan } from "../support/scan";
import {
  advanceClock,
  faceWall,
  jumpTracking,
  openAppInRoom,
  setSimulator,
  startTracking,
} from "../support/simulator";
import { expect, test } from "../support/test";

const ROOM_NORTH_DEG = 32;
/**
 * On a running clock, browser timing decides how many noisy samples each pose receives. These flows
 * advance the clock themselves, so every run measures the same samples.
 */
const MANUAL_CLOCK = { speed: 0 };
const DRIFT_DETECTION_MS = 4000;
/** One lap has too few samples to average the compass's noise to under 1° reliably. */
const ACCURATE_LAP_COUNT = 3;
const TOP_WALL = { x: 0.9, y: 5 };

function getTile(page: Page, name: "Saved north" | "New north") {
  return page.getByRole("group", { name });
}

/** Checks the first angle in the element's text. */
async function expectWithinOneDegree(locator: Locator, expectedDeg: number) {
  const angleDeg = Number(/\d+\.\d(?=°)/.exec(await locator.innerText())?.[0]);
  expect(Math.abs(angleDeg - expectedDeg)).toBeLessThan(1);
}

test("Acceptance check 9: Recalibrate replaces the saved north and updates the bearings", async ({
  page,
}) => {
  const document = createSavedRoom();
  await openAppInRoom(page, MANUAL_CLOCK, { documents: [document] });
  await openRecalibrate(page);
  await tapButton(page, /^Compass/);
  await tapButton(page, "Next wall");
  await measureByCompass(page, 2, ACCURATE_LAP_COUNT);
  await expect(getTile(page, "Saved north")).toContainText(/12\.0°True north · ±9°/);
  await expect(getTile(page, "New north")).toContainText(/True north · ±[\d.]+°/);
  await tapButton(page, "Replace");
  await expect(getButton(page, "Recalibrate")).toBeVisible();

  await page.reload();
  await openSpace(page, "Bedroom");
  await tapButton(page, "Recalibrate");
  await expect(getVisibleText(page, "Last set just now")).toBeVisible();
  await tapButton(page, "Back");
  await tapPlanPoint(page, document.plan, TOP_WALL);
  await expectWithinOneDegree(page.getByRole("heading", { name: "° · Hai" }), 360 - ROOM_NORTH_DEG);
});

test("a saved world needs no wall, and a wall is offered when it is not found", async ({
  page,
}) => {
  await openAppInRoom(page, MANUAL_CLOCK);
  await tapButton(page, "Scan room");
  await startTracking(page);
  await walkRoundRoom(page, ACCURATE_LAP_COUNT);
  await tapButton(page, "Finish");
  await saveScan(page, "Bedroom");

  await tapButton(page, "Recalibrate");
  await startTracking(page);
  await expect(getButton(page, "Done")).toBeEnabled();
  await walkRoundRoom(page, ACCURATE_LAP_COUNT);
  await jumpTracking(page);
  await advanceClock(page, DRIFT_DETECTION_MS);
  await expect(getVisibleText(page, "Tracking restored")).toBeVisible();
  await tapButton(page, "Done");
  await expectWithinOneDegree(getTile(page, "New north"), ROOM_NORTH_DEG);
  await tapButton(page, "Keep saved");

  await setSimulator(page, { cameraFault: "worldNotFound" });
  await tapButton(page, "Recalibrate");
  await startTracking(page);
  await expect(getButton(page, "Use this wall")).toBeVisible();
});

test("a shadow gives north in spite of magnetic interference, and can be declined", async ({
  page,
}) => {
  await setAfternoon(page);
  await openAppInRoom(
    page,
    { ...MANUAL_CLOCK, hasInterference: true },
    { documents: [createSavedRoom()] },
  );
  await openRecalibrate(page);
  await tapButton(page, /^Sun or shadow/);
  await tapButton(page, "Use this wall");
  await startTracking(page);
  await expect(getVisibleText(page, "Hold the phone flat")).toBeVisible();
  await layAlongShadow(page);
  await tapButton(page, "It's lined up");
  await faceWall(page, 1);
  await tapButton(page, "It's against the wall");
  await expectWithinOneDegree(getTile(page, "New north"), ROOM_NORTH_DEG);

  await tapButton(page, "Keep saved");
  await expect(getButton(page, "Recalibrate")).toBeVisible();
  await expect(getVisibleText(page, "True north · ±9°")).toBeVisible();
});

test("an imported plan gets its north on site, on a phone without AR", async ({ page }) => {
  await openAppInRoom(page, { ...MANUAL_CLOCK, device: "sensors" });
  await tapButton(page, "Import plan");
  await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
  await tapButton(page, "On site");
  await tapButton(page, /^Compass/);
  await measureByCompass(page, 1, ACCURATE_LAP_COUNT);

  await expectWithinOneDegree(getButton(page, /^North angle/), ROOM_NORTH_DEG);
});

test("a magnetic scan is corrected by the override, even after a failed save", async ({ page }) => {
  await openAppInRoom(
    page,
    { location: "blocked" },
    {
      documents: [createSavedRoom({ planNorthAngleDeg: 27.5, source: "magnetic", accuracyDeg: 2 })],
      settings: { declinationOverrideDeg: -4.5 },
    },
  );
  await openRecalibrate(page);
  await tapButton(page, /^Your declination/);
  await expect(getTile(page, "New north")).toContainText("32.0°");

  await setDevOption(page, "Disk", "full");
  await tapButton(page, "Replace");
  await expect(getVisibleText(page, "Couldn't save")).toBeVisible();
  await setDevOption(page, "Disk", "writable");
  await tapButton(page, "Replace");
  await expect(getButton(page, "Recalibrate")).toBeVisible();
  await expect(getVisibleText(page, "Manual north · ±2°")).toBeVisible();
});

async function openSetNorthFromReading(page: Page) {
  const document = createSavedRoom({ planNorthAngleDeg: 27.5, source: "magnetic", accuracyDeg: 2 });
  await openAppInRoom(page, { location: "blocked" }, { documents: [document] });
  await openSpace(page, "Bedroom");
  await tapButton(page, "All readings");
  await tapButton(page, /Wall 2/);
  await tapButton(page, "Set north");
}

test("a typed declination unblocks the reading that asked for north", async ({ page }) => {
  await openSetNorthFromReading(page);
  await tapButton(page, /^Enter the declination/);
  await page.getByRole("textbox", { name: "Declination" }).fill("4,5 W");
  await tapButton(page, "Correct north");
  await tapButton(page, "Replace");
  await expect(page.getByRole("heading", { name: "58.0° · Yin" })).toBeVisible();
});

test("confirming magnetic north by hand, unchanged, is warned about", async ({ page }) => {
  await openSetNorthFromReading(page);
  await tapButton(page, /^By hand/);
  await tapButton(page, "Use this north");
  await expect(getVisibleText(page, "still points to magnetic north")).toBeVisible();
});
