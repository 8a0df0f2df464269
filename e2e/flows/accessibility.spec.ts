import type { Page } from "@playwright/test";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getButton, openApp } from "../support/app";
import { pressButton, recordAnnouncements, tabToControl } from "../support/keyboard";
import { captureWholeRoom, waitForCompass } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect, test } from "../support/test";

const bedroom = createTestDocument({
  name: "Bedroom",
  layout: createBedroomLayout(),
  north: { planNorthAngleDeg: 24, source: "manual" },
});

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole("heading", { name, exact: true });
}

async function openBedroom(page: Page) {
  await openApp(page, { documents: [bedroom], isSubscriber: true });
  await page.keyboard.press("Tab");
  await pressButton(page, /^Open Bedroom/);
}

async function openFirstWall(page: Page) {
  await pressButton(page, "All readings");
  await pressButton(page, /^Wall 1 /);
}

async function submitField(page: Page, name: string, text: string) {
  await tabToControl(page.getByRole("textbox", { name }));
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.type(text);
  await page.keyboard.press("Enter");
}

async function importSample(page: Page) {
  await openApp(page, { isSubscriber: true });
  await page.keyboard.press("Tab");
  await pressButton(page, "Import plan");
  await pressButton(page, /^Try the sample flat/);
}

test("a keyboard alone imports, reads and exports a plan", async ({ page }) => {
  await importSample(page);
  await pressButton(page, /^North angle/);
  await submitField(page, "North angle", "18");
  await pressButton(page, "Use this north");
  await pressButton(page, "Add all");
  await pressButton(page, "Continue");
  await submitField(page, "Name", "Harbour Road");
  await expect(getHeading(page, "Harbour Road")).toBeFocused();

  await openFirstWall(page);
  // The first wall is the diagonal one, at 315° on the plan: 297°, which is in Xu.
  await expect(getHeading(page, /° · Xu$/)).toBeVisible();
  await pressButton(page, "Close reading");

  await pressButton(page, "Export");
  const download = page.waitForEvent("download", { timeout: 120_000 });
  await pressButton(page, "Export PDF");
  expect((await download).suggestedFilename()).toBe("Roomrose - Harbour Road.pdf");
});

test("a keyboard alone traces an outline and selects its corners", async ({ page }) => {
  await importSample(page);
  await pressButton(page, "North is up");
  await pressButton(page, "Use this north");
  await pressButton(page, "Outline");
  await pressButton(page, /^Trace by hand/);
  await pressButton(page, "Use a rectangle");
  await pressButton(page, "Outline");
  await pressButton(page, /^Adjust with buttons/);
  await expect(getHeading(page, "Corner 1")).toBeFocused();
  await expect(page.getByText("90.0° inside")).toBeVisible();
});

test("a keyboard alone finishes and saves a scan", async ({ page }) => {
  await openAppInRoom(page);
  await page.keyboard.press("Tab");
  await pressButton(page, "Scan room");
  await waitForCompass(page);
  await captureWholeRoom(page);
  await pressButton(page, "Finish");
  await submitField(page, "Name", "Study");
  await expect(getHeading(page, "Study")).toBeFocused();
});

test("the focus enters a reading, and returns to the panel when it closes", async ({ page }) => {
  await openBedroom(page);
  await openFirstWall(page);
  await expect(getButton(page, /^Wall 1.*Edit label/)).toBeFocused();
  await pressButton(page, "Close reading");
  await expect(getHeading(page, "Tap anything to read it")).toBeFocused();
});

test("Escape closes a dialog and returns the focus to its opener", async ({ page }) => {
  await openBedroom(page);
  await openFirstWall(page);
  await pressButton(page, /Edit label/);
  await tabToControl(getButton(page, "Save"));
  await page.keyboard.press("Escape");
  await expect(getButton(page, /Edit label/)).toBeFocused();
});

test("each new reading is announced", async ({ page }) => {
  const announcements = await recordAnnouncements(page);
  await openBedroom(page);
  await openFirstWall(page);
  await expect.poll(() => announcements).toContain("Wall 1 · faces 336.0°, Hai");
  await pressButton(page, "Next");
  await expect.poll(() => announcements).toContain("Window 1 · faces 336.0°, Hai");
});
