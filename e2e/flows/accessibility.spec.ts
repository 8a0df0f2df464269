import type { Page } from "@playwright/test";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getButton, getHeading, openApp, tapButton } from "../support/app";
import { getCanvas } from "../support/canvas";
import { pressButton, recordAnnouncements, tabToControl } from "../support/keyboard";
import { captureWholeRoom, waitForCompass } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect, test } from "../support/test";

const bedroom = createTestDocument({
  name: "Bedroom",
  layout: createBedroomLayout(),
  north: { planNorthAngleDeg: 24, source: "manual" },
});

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

test("the preloaded reading is not exposed, announced or focused", async ({ page }) => {
  const announcements = await recordAnnouncements(page);
  await page.clock.install({ time: "2027-01-09T10:00:00Z" });
  await openApp(page, { documents: [bedroom], isSubscriber: true });
  await getButton(page, /^Open Bedroom/).focus();
  // The reading is mounted only briefly, and stays mounted while the clock is paused.
  await page.clock.pauseAt("2027-01-09T11:00:00Z");
  await page.keyboard.press("Enter");
  await expect(getHeading(page, "Bedroom")).toBeVisible();
  await page.clock.runFor(400);
  await expect(page.getByText("Corner 1 · faces")).toBeAttached();
  await page.clock.runFor(600);
  await expect(getButton(page, "Close reading")).toHaveCount(0);
  await expect(getHeading(page, "Bedroom")).toBeFocused();
  expect(announcements).toEqual([]);
});

test("Tab goes from a sheet's header to its content", async ({ page }) => {
  await openBedroom(page);
  await pressButton(page, "All readings");
  await tabToControl(getButton(page, "Zoom in"));
  for (const name of ["Close", "Expand sheet", /^Corner 1 /]) {
    await page.keyboard.press("Tab");
    await expect(getButton(page, name)).toBeFocused();
  }
});

test("a sheet's handle is named after what it will do", async ({ page }) => {
  await openBedroom(page);
  for (const name of ["All readings", "Expand sheet", "Collapse sheet"])
    await pressButton(page, name);
  await expect(getButton(page, "Expand sheet")).toBeFocused();
});

test("Space operates radios and switches", async ({ page }) => {
  await openApp(page, { settings: { showFenjin: false } });
  await page.keyboard.press("Tab");
  await pressButton(page, "Scan settings");
  const controls = [
    page.getByRole("radio", { name: "Pinyin" }),
    page.getByRole("switch", { name: /fine division/i }),
  ];
  for (const control of controls) {
    await tabToControl(control);
    await page.keyboard.press("Space");
    await expect(control).toBeChecked();
  }
});

test("the pan buttons reveal each side of a zoomed plan", async ({ page }) => {
  await openBedroom(page);
  await pressButton(page, "Zoom in");
  await pressButton(page, "Show pan buttons");
  const shape = getCanvas(page).locator("path").first();
  const getPosition = () => shape.evaluate((node) => node.getBoundingClientRect().toJSON());
  const planMovements = {
    "Pan left": [1, 0],
    "Pan right": [-1, 0],
    "Pan up": [0, 1],
    "Pan down": [0, -1],
  };

  for (const [name, expectedSigns] of Object.entries(planMovements)) {
    const start = await getPosition();
    await pressButton(page, name);
    await expect
      .poll(async () => {
        const end = await getPosition();
        return [end.x - start.x, end.y - start.y].map((offset) =>
          Math.abs(offset) > 50 ? Math.sign(offset) : 0,
        );
      })
      .toEqual(expectedSigns);
  }
});

test("the viewer reads as its header, one picture and its actions", async ({ page }) => {
  await openBedroom(page);
  await expect(page.locator("body")).toMatchAriaSnapshot(`
    - button "Back"
    - heading "Bedroom"
    - button "More"
    - text: Manual north
    - img "Floor plan in the 24-mountain ring"
    - button "Zoom in"
    - heading "Tap anything to read it"
    - button "All readings"
    - button "Export"
    - radiogroup "Layer":
      - radio "Mountains" [checked]
  `);
  expect(await getCanvas(page).ariaSnapshot()).not.toContain("子");
});

/** Opens the menu, and returns its left edge at the moment it mounts. */
async function measureMenuStart(page: Page): Promise<number> {
  const recording = await page.evaluateHandle(() => ({
    left: new Promise<number>((resolve) => {
      new MutationObserver(() => {
        const menu = document.querySelector("nav");
        if (menu) resolve(menu.getBoundingClientRect().left);
      }).observe(document.body, { subtree: true, childList: true });
    }),
  }));
  await tapButton(page, "Menu");
  await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
  return recording.evaluate(({ left }) => left);
}

test("with reduced motion the menu appears in place", async ({ page }) => {
  await openApp(page);
  expect(await measureMenuStart(page)).toBe(0);
});

test("without reduced motion the menu slides in", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openApp(page);
  expect(await measureMenuStart(page)).toBeLessThan(0);
});
