import type { Page } from "@playwright/test";
import { createTestDocument, RECTANGLE_OUTLINE } from "@roomrose/core/testing/planFixtures";
import {
  expectHeading,
  getButton,
  getVisibleText,
  openApp,
  openSpace,
  setDevOption,
  tapButton,
} from "../support/app";
import {
  confirmNorthIsUp,
  measureOutline,
  measureSample,
  openBalconyTraceStep,
  openSampleNorthStep,
  startHandTrace,
} from "../support/editing";
import { pressButton } from "../support/keyboard";
import { expect, test } from "../support/test";
import { dragFinger, tapPoints } from "../support/touch";

async function expectText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

/** Opens a saved room of 4 m by 3 m. */
async function openRoomEditor(page: Page) {
  await openApp(page, { documents: [createTestDocument()] });
  await openSpace(page, "Study");
  await tapButton(page, "Edit");
  await expectHeading(page, "Edit plan");
  return measureOutline(page, RECTANGLE_OUTLINE);
}

async function openSampleTraceStep(page: Page) {
  await openSampleNorthStep(page);
  await confirmNorthIsUp(page);
  return measureSample(page);
}

test("an outline is traced by hand, and one known length gives it a scale", async ({ page }) => {
  await openSampleTraceStep(page);
  const locate = await startHandTrace(page);
  await tapPoints(page, locate(-120, -120), locate(1080, -110), locate(1070, 880));
  await tapPoints(page, locate(400, -180));
  await expectText(page, "two walls cross");
  await tapPoints(page, locate(-110, 870), locate(-120, -120));
  await expectHeading(page, "Whole plan");

  await tapButton(page, "Scale");
  await expectHeading(page, "Mark a length");
  await tapPoints(page, (await measureSample(page))(500, -120));
  await tapButton(page, "Enter its length");
  await page.getByRole("textbox", { name: "Length" }).fill("6000 mm");
  await tapButton(page, "Set scale");
  await expectText(page, "30.0 m² · 4 walls");
});

test("a balcony can be left out of the automatic outline, which uncovers its opening", async ({
  page,
}) => {
  await openBalconyTraceStep(page);
  await expectText(page, "8 walls");
  await tapButton(page, "Outline");
  await tapButton(page, "Leave out the balcony or terrace");
  await tapButton(page, "Add all");
  await expectText(page, "1 window");
});

test("suggested openings are confirmed, switched, dismissed or all added", async ({ page }) => {
  const locate = await openSampleTraceStep(page);
  await expect(getButton(page, "Add all")).toBeVisible();
  const answers = [
    { x: 300, answer: "Yes" },
    { x: 710, answer: "It's a door" },
  ];
  for (const { x, answer } of answers) {
    await tapPoints(page, locate(x, -12));
    await expectHeading(page, "Is this a window?");
    await tapButton(page, answer);
  }
  await tapButton(page, "Neither");
  await tapButton(page, "Dismiss all");
  await expectText(page, "1 door · 1 window");

  await tapButton(page, "Undo");
  await tapButton(page, "Undo");
  await tapButton(page, "Done");
  await tapButton(page, "Add all");
  await expectText(page, /\d\sdoors · \d+\swindows/);
  await expect(getButton(page, "Review")).toBeHidden();
});

test("a tapped room is named, renamed, deleted and made the whole space", async ({ page }) => {
  const locate = await openSampleTraceStep(page);
  await tapButton(page, "Add room");
  await tapPoints(page, locate(610, 280));
  await tapButton(page, "Add this room");
  await tapButton(page, "Bedroom");
  await expectHeading(page, "Bedroom");

  await tapButton(page, "Rooms");
  await tapButton(page, "Rename this room");
  await page.getByRole("textbox", { name: "Name" }).fill("主臥");
  await tapButton(page, "Save");
  await expectHeading(page, "主臥");
  await tapButton(page, "Rooms");
  await tapButton(page, "Delete this room");
  await expect(getButton(page, "Rooms")).toBeHidden();

  await tapButton(page, "Add room");
  await tapPoints(page, locate(610, 280));
  await tapButton(page, "Use as whole space");
  await tapButton(page, "Add all");
  await expectText(page, /^4\swalls/);
});

test("the main door is offered again when a room was traced first", async ({ page }) => {
  const locate = await openSampleTraceStep(page);
  await tapButton(page, "Add room");
  await tapPoints(page, locate(610, 280));
  for (const name of ["Add this room", "Bedroom", "Add all", "Done", "Add all"]) {
    await tapButton(page, name);
  }
  await expectText(page, "7 walls · 1 door · 7 windows");
});

test("corners and walls are dragged, inserted, deleted, undone and redone", async ({ page }) => {
  const locate = await openRoomEditor(page);
  await dragFinger(page, locate(4, 3), locate(-0.4, 1));
  await expectText(page, "two walls cross");
  await dragFinger(page, locate(4, 3), locate(2, 2.95));
  await tapButton(page, "Done");
  await expectText(page, "9.0 m² · 4 walls");
  await tapButton(page, "Undo");
  await expectText(page, "12.0 m² · 4 walls");

  await tapPoints(page, locate(3, 0));
  await tapButton(page, "Add corner");
  await expectText(page, "180.0° inside");
  await dragFinger(page, locate(3, 0), locate(3, 1));
  await tapButton(page, "Done");
  await expectText(page, "10.0 m² · 6 walls");
  await tapPoints(page, locate(2, 1));
  await tapButton(page, "Delete");
  await tapButton(page, "Undo");
  await tapButton(page, "Redo");
  await tapButton(page, "Save");
  await expectHeading(page, "Study");
  await expectText(page, "11.0 m² · 5 walls");
});

test("a door is placed, slid, resized and marked as the main door", async ({ page }) => {
  const locate = await openRoomEditor(page);
  await tapButton(page, "Add door");
  await tapPoints(page, locate(1, 0.1));
  await expectText(page, "0.9 m wide");
  await dragFinger(page, locate(1, 0), locate(2, 0));
  await dragFinger(page, locate(2.45, 0), locate(2.95, 0));
  await tapButton(page, "Widen");
  await page.getByRole("switch", { name: "Main door" }).tap();
  await expectText(page, "Main door · 1.45 m wide");
});

test("a room is traced by hand, and its centre moved and reset", async ({ page }) => {
  const locate = await openRoomEditor(page);
  await tapButton(page, "Add room");
  await tapPoints(page, locate(0.05, 0), locate(2, 0.05), locate(2.05, 3), locate(0, 2.95));
  await tapButton(page, "Close outline");
  await tapButton(page, "Add this room");
  await page.getByRole("textbox", { name: "Room name" }).fill("Nook");
  await tapButton(page, "Use this name");
  await expectText(page, "6.0 m² · 4 walls");

  await tapButton(page, "Centre");
  await expectHeading(page, "Automatic centre");
  await dragFinger(page, locate(1, 1.5), locate(3, 1.5));
  await expectText(page, "The centre lies outside the outline");
  await tapButton(page, "Reset");
  await expectHeading(page, "Automatic centre");
});

test("a wall can be moved with the keyboard alone", async ({ page }) => {
  await openRoomEditor(page);
  await page.keyboard.press("Tab");
  for (const name of ["Outline", /^Adjust with buttons/, "Next element", "Move up", "Done"]) {
    await pressButton(page, name);
  }
  await expectText(page, "12.2 m² · 4 walls");
});

test("on a tablet, a row of the side panel selects its wall", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openRoomEditor(page);
  const row = page.getByRole("radio", { name: /Wall 2/ });
  await row.tap();
  await expectHeading(page, "Wall 2");
  await expect(row).toBeChecked();
});

test("on a small phone, the zoom button leaves the picture's corner free to trace", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSampleTraceStep(page);
  const locate = await startHandTrace(page);
  await tapPoints(page, locate(1050, 880));
  await expectHeading(page, "1 corner");
});

test("unsaved work survives a failed save, and leaving asks first", async ({ page }) => {
  const locate = await openRoomEditor(page);
  await dragFinger(page, locate(2, 3), locate(2, 2));
  await tapButton(page, "Done");
  await setDevOption(page, "Disk", "full");
  await tapButton(page, "Save");
  await expectText(page, "Couldn't save");

  await tapButton(page, "Back");
  await tapButton(page, "Keep working");
  await expectText(page, "8.0 m²");
  await tapButton(page, "Back");
  await tapButton(page, "Discard");
  await expectText(page, "12.0 m²");
});
