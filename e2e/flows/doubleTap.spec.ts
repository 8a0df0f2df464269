import type { Page } from "@playwright/test";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { expectHeading, getButton, openApp, tapButton } from "../support/app";
import { confirmNorthIsUp, openSampleNorthStep } from "../support/editing";
import { captureWholeRoom, startScan } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect, test } from "../support/test";

/** The second tap goes to the same position, whatever is there by then. */
async function doubleTapButton(page: Page, name: string) {
  const button = getButton(page, name);
  await button.hover();
  const { x, y, width, height } = await button.evaluate((node) =>
    node.getBoundingClientRect().toJSON(),
  );
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

async function expectOneSavedSpace(page: Page) {
  await expect(getButton(page, "More")).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Open .+,/)).toHaveCount(1);
}

test("double taps on Finish and Save make one scanned space", async ({ page }) => {
  await openAppInRoom(page);
  await startScan(page);
  await captureWholeRoom(page);
  await doubleTapButton(page, "Finish");
  await doubleTapButton(page, "Save");
  await expectOneSavedSpace(page);
});

test("a double tap on Save makes one imported space", async ({ page }) => {
  await openSampleNorthStep(page);
  await confirmNorthIsUp(page);
  await tapButton(page, "Continue");
  await doubleTapButton(page, "Save");
  await expectOneSavedSpace(page);
});

test("a double tap on Subscribe starts the new space once", async ({ page }) => {
  await openApp(page, { documents: [createTestDocument()] });
  await tapButton(page, "Import plan");
  await doubleTapButton(page, "Subscribe");
  await expectHeading(page, "Choose a floor plan");
  await tapButton(page, "Back");
  await expectHeading(page, "Your spaces");
});

test("a double tap on Use this north does not skip tracing", async ({ page }) => {
  await page.clock.install({ time: "2027-01-09T10:00:00Z" });
  await openSampleNorthStep(page);
  await tapButton(page, "North is up");
  // With the clock paused, the two taps are a double tap on a machine of any speed.
  await page.clock.pauseAt("2027-01-09T11:00:00Z");
  await doubleTapButton(page, "Use this north");
  await page.clock.resume();
  await expect(getButton(page, "Add all")).toBeVisible();
});
