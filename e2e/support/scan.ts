import { expect, type Locator, type Page } from "@playwright/test";
import { getVisibleText, tapButton } from "./app";
import { getCanvas } from "./canvas";
import { readWallBearings } from "./readings";
import { aimAt, setSimulator } from "./simulator";

/** In simulated time. */
const SCAN_DURATION_MS = 40_000;

export async function waitForCompass(page: Page): Promise<void> {
  await expect(getVisibleText(page, /^\d+° \w+ · /)).toBeVisible();
}

export async function startScan(page: Page): Promise<void> {
  await tapButton(page, "Scan room");
  await waitForCompass(page);
}

/** Tours the simulated room, for about as long as a person takes, until a depth scan has it all. */
export async function captureWholeRoom(page: Page): Promise<void> {
  await setSimulator(page, { isTouring: true });
  const endMs = (await page.evaluate(() => roomSimulator.phone.timeMs)) + SCAN_DURATION_MS;
  await page.waitForFunction((timeMs) => roomSimulator.phone.timeMs >= timeMs, endMs, {
    timeout: 0,
  });
  await expect(page.getByText("The walls meet")).toBeVisible();
  await setSimulator(page, { isTouring: false });
}

export async function markCorners(
  page: Page,
  cornerNumbers: readonly number[],
  button = "Add corner",
): Promise<void> {
  for (const cornerNumber of cornerNumbers) {
    await aimAt(page, `Corner ${cornerNumber}`);
    await tapButton(page, button);
  }
}

export async function markOpening(
  page: Page,
  button: "Door" | "Window",
  targetName: string,
): Promise<void> {
  await tapButton(page, button);
  for (const side of ["left", "right"]) {
    await aimAt(page, `${targetName} ${side}`);
    await tapButton(page, "Mark side");
  }
}

export async function saveScan(page: Page, name: string): Promise<void> {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await tapButton(page, "Save");
  await expect(getCanvas(page)).toBeVisible();
}

/** Goes from the space list to the Plan Viewer through a depth scan. */
export async function scanAndSaveRoom(page: Page, name: string): Promise<void> {
  await startScan(page);
  await captureWholeRoom(page);
  await tapButton(page, "Finish");
  await saveScan(page, name);
}

export function getCameraView(page: Page): Locator {
  return page.getByRole("img", { name: "Camera view" });
}

/** The bearings that the Plan Viewer lists for the simulated room's six walls. */
export async function readRoomBearings(page: Page): Promise<number[]> {
  const bearingsDeg = await readWallBearings(page);
  expect(bearingsDeg).toHaveLength(6);
  await tapButton(page, "Close");
  return bearingsDeg;
}
