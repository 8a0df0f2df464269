import type { Page } from "@playwright/test";
import type { Point } from "@roomrose/core/geometry/point";
import type {} from "../../dev/simulator/phoneControls";
import type { SimulatorSettings } from "../../dev/simulator/simulatorSettings";
import { openApp, type AppSetup } from "./app";

const TRACKING_STARTUP_MS = 1000;

/** Opens the app with both permissions granted, a phone that stands still, and time sped up. */
export function openAppInRoom(
  page: Page,
  settings: Partial<SimulatorSettings> = {},
  setup: AppSetup = {},
): Promise<void> {
  const defaults = { camera: "granted", location: "granted", isTouring: false, speed: 4 };
  return openApp(page, {
    ...setup,
    dev: { ...setup.dev, simulator: { ...defaults, ...settings } },
  });
}

export function setSimulator(page: Page, settings: Partial<SimulatorSettings>): Promise<void> {
  return page.evaluate((changes) => void roomSimulator.settings.setState(changes), settings);
}

export function advanceClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((duration) => roomSimulator.phone.advanceClock(duration), durationMs);
}

/** Waits for a screen that uses the sensors to mount, then runs the clock until tracking starts. */
export async function startTracking(page: Page): Promise<void> {
  await page.waitForFunction(() => roomSimulator.isSessionReady());
  // The app drops frames until `onLayout`, which react-native-web calls in a timer after a frame.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve));
  });
  await advanceClock(page, TRACKING_STARTUP_MS);
}

/** At a `speed` of 0, it runs the clock for exactly as long as the move takes. */
export async function waitForArrival(page: Page): Promise<void> {
  await page.evaluate(() => {
    if (roomSimulator.settings.getState().speed === 0) roomSimulator.phone.advanceToTarget();
  });
  await page.waitForFunction(() => roomSimulator.phone.hasArrived());
}

/** `targetName` is a name from the dev panel, such as "Corner 1" or "Door left". */
export async function aimAt(page: Page, targetName: string): Promise<void> {
  await page.evaluate((name) => roomSimulator.aimAt(name), targetName);
  await waitForArrival(page);
}

export async function faceWall(page: Page, wallNumber: number): Promise<void> {
  await page.evaluate((number) => roomSimulator.faceWall(number), wallNumber);
  await waitForArrival(page);
}

/** `bearingDeg` is a true bearing. A `pitchDeg` of -90 lays the phone flat. */
export async function faceBearing(
  page: Page,
  bearingDeg: number,
  pitchDeg?: number,
): Promise<void> {
  await page.evaluate((angles) => roomSimulator.faceBearing(angles.bearingDeg, angles.pitchDeg), {
    bearingDeg,
    pitchDeg,
  });
  await waitForArrival(page);
}

/** `position` is in the room's coordinates. */
export async function walkTo(page: Page, position: Point): Promise<void> {
  await page.evaluate(
    (body) => roomSimulator.phone.steer((stance) => ({ ...stance, body })),
    position,
  );
  await waitForArrival(page);
}

export function jumpTracking(page: Page): Promise<void> {
  return page.evaluate(() => roomSimulator.jumpTracking());
}
