import type { Page } from "@playwright/test";
import { toScreenPoint } from "@roomrose/core/drawing/viewport";
import { getHandlePoints } from "@roomrose/core/furniture/editing/itemDrag";
import { rotatePoint } from "@roomrose/core/geometry/angle";
import { createFurnishedBedroom } from "@roomrose/core/testing/furnitureFixtures";
import { createBedroomLayout } from "@roomrose/core/testing/planFixtures";
import {
  fillFields,
  getButton,
  getVisibleText,
  openSpace,
  setDevOption,
  tapButton,
  tapRadio,
} from "../support/app";
import { measureViewport, tapPlanPoint } from "../support/canvas";
import { openFurniture } from "../support/furniture";
import { expect, test } from "../support/test";
import { dragFinger } from "../support/touch";

const BEDROOM = createFurnishedBedroom();
const [BED] = BEDROOM.furniture;
const FLAG_TEXT = "A sharp corner points at the bed, 1.6 m away.";
const CLEAR_TEXT = "No sharp corner points at the bed.";
const FINGERTIP_RADIUS = 22;

async function saveFurniture(page: Page) {
  await tapButton(page, "Save");
  await expect(getButton(page, "Export")).toBeVisible();
}

test("the first suggestion clears a flagged bed, and that survives reopening", async ({ page }) => {
  await openFurniture(page, BEDROOM);
  await tapPlanPoint(page, BEDROOM.plan, BED.centre);
  await expect(getVisibleText(page, "Bed · head to 246.0° Shen")).toBeVisible();
  await expect(getVisibleText(page, FLAG_TEXT)).toBeVisible();

  await tapButton(page, "Move here, place 1");
  await expect(getVisibleText(page, CLEAR_TEXT)).toBeVisible();
  await saveFurniture(page);

  await page.reload();
  await openSpace(page, "Bedroom");
  await tapButton(page, "Furniture");
  await tapRadio(page, "Bed");
  await expect(getVisibleText(page, CLEAR_TEXT)).toBeVisible();
  await expect(getVisibleText(page, "Lies in Kun 坤")).toBeVisible();
});

test("a free user drags and turns a bed, and gets only the corner check", async ({ page }) => {
  await openFurniture(page, BEDROOM, { isSubscriber: false });
  const viewport = await measureViewport(page, BEDROOM.plan);
  await dragFinger(
    page,
    toScreenPoint(BED.centre, viewport),
    toScreenPoint({ x: 1.1, y: 1.6 }, viewport),
  );
  await expect(getVisibleText(page, CLEAR_TEXT)).toBeVisible();
  await expect(getVisibleText(page, "Solid wall behind")).toBeHidden();
  await expect(getButton(page, "Unlock full reading")).toBeVisible();

  await tapButton(page, "Undo");
  await expect(getVisibleText(page, FLAG_TEXT)).toBeVisible();
  await expect(getButton(page, /^Move here/)).toBeHidden();

  const { turn } = getHandlePoints(BED, FINGERTIP_RADIUS / viewport.scale);
  await dragFinger(
    page,
    toScreenPoint(turn, viewport),
    toScreenPoint(rotatePoint(turn, 88, BED.centre), viewport),
  );
  await expect(getVisibleText(page, "Bed · head to 336.0° Hai")).toBeVisible();
});

test("a plan with no scale asks for a length, and then takes a piece set by buttons", async ({
  page,
}) => {
  const layout = createBedroomLayout();
  const plan = {
    ...layout.plan,
    kind: "image2d" as const,
    imageSizePx: { width: 1000, height: 800 },
  };
  await openFurniture(page, { ...layout, plan });
  await tapButton(page, "Set the scale");
  await tapButton(page, "Next wall");
  await tapButton(page, "Enter its length");
  await fillFields(page, { Length: "6 m" });
  await tapButton(page, "Set scale");

  await tapButton(page, "Desk");
  await tapRadio(page, "Adjust");
  await tapButton(page, /^Bearing/);
  await fillFields(page, { Bearing: "90" });
  await tapButton(page, "Set");
  await tapButton(page, "Turn clockwise");
  await expect(getVisibleText(page, "Desk · you face 93.0° Mao")).toBeVisible();
  await tapButton(page, "Increase width");
  await expect(getButton(page, "Width 1.25 m")).toBeVisible();
});

test("a failed save keeps the furniture changes", async ({ page }) => {
  await openFurniture(page, BEDROOM);
  await tapButton(page, "Add a piece");
  await tapButton(page, "Chair");
  await setDevOption(page, "Disk", "full");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, "Couldn't save")).toBeVisible();
  await tapButton(page, "Back");
  await tapButton(page, "Keep working");

  await setDevOption(page, "Disk", "writable");
  await saveFurniture(page);
  await tapButton(page, "Furniture");
  await expect(page.getByRole("radio", { name: "Chair" })).toBeVisible();
});
