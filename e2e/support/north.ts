import type { Page } from "@playwright/test";
import { getSunPosition } from "@roomrose/core/north/sunSighting";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { DEPTH_TOUR } from "../../dev/simulator/phone/tours";
import { openSpace, tapButton } from "./app";
import { faceBearing, faceWall, startTracking, waitForArrival } from "./simulator";

/** At 15:00 UTC the simulated room stands on the prime meridian. */
const AFTERNOON = new Date("2027-01-09T15:00:00Z");
const ROOM_POSITION = { latitude: 22.3, longitude: 0 };

/** The simulated room, whose true north is at 32°, saved with `north`. */
export function createSavedRoom(
  north: NorthMeasurement = { planNorthAngleDeg: 12, source: "true", accuracyDeg: 9 },
): SpaceDocument {
  return createTestDocument({ name: "Bedroom", layout: createBedroomLayout(), north });
}

export async function openRecalibrate(page: Page): Promise<void> {
  await openSpace(page, "Bedroom");
  await tapButton(page, "Recalibrate");
}

export async function walkRoundRoom(page: Page, lapCount = 1): Promise<void> {
  for (let lapIndex = 0; lapIndex < lapCount; lapIndex++) {
    for (const { stance } of DEPTH_TOUR) {
      await page.evaluate((target) => roomSimulator.phone.steer(() => target), stance);
      await waitForArrival(page);
    }
  }
}

export async function measureByCompass(
  page: Page,
  wallNumber: number,
  lapCount = 1,
): Promise<void> {
  await tapButton(page, "Use this wall");
  await startTracking(page);
  await faceWall(page, wallNumber);
  await tapButton(page, "I'm facing it");
  await walkRoundRoom(page, lapCount);
  await tapButton(page, "Done");
}

/** Call it before the app opens. */
export function setAfternoon(page: Page): Promise<void> {
  return page.clock.setSystemTime(AFTERNOON);
}

/** The page's date runs on from `AFTERNOON`, and the shadow moves with it. */
export async function layAlongShadow(page: Page): Promise<void> {
  const now = new Date(await page.evaluate(() => Date.now()));
  await faceBearing(page, getSunPosition(ROOM_POSITION, now).azimuthDeg + 180, -90);
}
