import type { Page } from "@playwright/test";
import { getPolarPoint } from "@roomrose/core/drawing/paths";
import { getDistance, interpolatePoints } from "@roomrose/core/geometry/point";
import { createTestLayout, toPoints } from "@roomrose/core/testing/planFixtures";
import sharp from "sharp";
import {
  expectHeading,
  getButton,
  getVisibleText,
  openSpace,
  setDevOption,
  tapButton,
} from "../support/app";
import { getRingLabelPosition, tapPlanPoint } from "../support/canvas";
import { createPdf, createSlantedPhoto, TWO_ROOM_DRAWING } from "../support/importFixtures";
import {
  dragOnPicture,
  finishImport,
  openImport,
  pickFile,
  readPlanImage,
  typeNorthAngle,
} from "../support/importing";
import { readSortedWallBearings } from "../support/readings";
import { expect, test } from "../support/test";
import { getFingerPair, performGesture } from "../support/touch";

/** The outer faces of the sample's walls, in centimetres. */
// prettier-ignore
const SAMPLE_OUTLINE = toPoints([[-12, -105], [105, 12], [952, 12], [952, -792], [288, -792], [288, -692], [-12, -692]]);

async function measureRing(page: Page) {
  const north = await getRingLabelPosition(page, "子");
  const centre = interpolatePoints(north, await getRingLabelPosition(page, "午"), 0.5);
  return { centre, radius: getDistance(centre, north) };
}

test("Acceptance check 8: north turned to 30° on an imported PDF survives reopening", async ({
  page,
}) => {
  await openImport(page);
  await pickFile(page, createPdf(["", TWO_ROOM_DRAWING]));
  await tapButton(page, "Page 2");
  await expect(getButton(page, "Use this north")).toBeDisabled();

  const { centre } = await measureRing(page);
  await performGesture(page, (progress) => getFingerPair(centre, 100, 30 * progress));
  await expect(getButton(page, /^North angle: 30\.0°/)).toBeVisible();
  await finishImport(page);
  await page.reload();
  await openSpace(page, "Harbour Road");

  expect(await readSortedWallBearings(page)).toEqual([60, 150, 240, 330]);
});

test("a slanted photo gives a first reading in six taps and one turn of the ring", async ({
  page,
}) => {
  await openImport(page);
  await pickFile(page, await createSlantedPhoto());
  await expect(page.getByText("This picture looks slanted")).toBeVisible();

  await tapButton(page, "Straighten");
  const { centre, radius } = await measureRing(page);
  await performGesture(page, (progress) => [getPolarPoint(centre, radius, 18 * progress)]);
  await tapButton(page, "Use this north");
  await tapButton(page, "Add all");
  await tapButton(page, "Continue");
  await tapButton(page, "Save");
  await tapPlanPoint(page, createTestLayout(SAMPLE_OUTLINE).plan, { x: 952, y: -250 });

  await expect(getVisibleText(page, /^Wall \d+ · faces/)).toBeVisible();
  await expect(getVisibleText(page, /^(71\.[5-9]|72\.[0-5])°/).first()).toBeVisible();
});

test("cropping and turning a PDF renders the region again and keeps north on the drawing", async ({
  page,
}) => {
  await openImport(page);
  await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
  await typeNorthAngle(page, 20);

  await tapButton(page, "Crop or straighten");
  await dragOnPicture(page, { x: 0, y: 0 }, { x: 0.2, y: 0.2 });
  await dragOnPicture(page, { x: 1, y: 1 }, { x: 0.8, y: 1 });
  await tapButton(page, "Turn");
  await tapButton(page, "Done");

  await expect(getButton(page, /^North angle: 110\.0°/)).toBeVisible();
  const { width, height } = await sharp(await readPlanImage(page)).metadata();
  expect(height).toBe(2560);
  expect(width / height).toBeCloseTo((0.8 * 595) / (0.6 * 842), 1);
  await finishImport(page);
  expect(await readSortedWallBearings(page)).toEqual([70, 160, 250, 340]);
});

test("doors and windows survive turning the picture", async ({ page }) => {
  const summary = getVisibleText(page, /^\d+\swalls · \d+\sdoors? · \d+\swindows$/);
  await openImport(page);
  await tapButton(page, "Try the sample flat");
  for (const name of ["North is up", "Use this north", "Add all", "Continue"]) {
    await tapButton(page, name);
  }
  const summaryBeforeTurn = await summary.innerText();

  for (const name of ["Back", "Back", "Crop or straighten", "Turn", "Done"]) {
    await tapButton(page, name);
  }
  await tapButton(page, "Use this north");
  await tapButton(page, "Continue");

  await expect(summary).toHaveText(summaryBeforeTurn);
});

test("going back from unsaved work asks first", async ({ page }) => {
  await openImport(page);
  await tapButton(page, "Try the sample flat");
  await tapButton(page, "+1°");

  await tapButton(page, "Back");
  await tapButton(page, "Keep working");
  await expect(getButton(page, /^North angle: 1\.0°/)).toBeVisible();

  await tapButton(page, "Back");
  await tapButton(page, "Discard");
  await expect(getButton(page, "Try the sample flat")).toBeVisible();
});

test("going back from straightening returns to the crop, and keeps it", async ({ page }) => {
  await openImport(page);
  await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
  await tapButton(page, "Crop or straighten");
  await dragOnPicture(page, { x: 0, y: 0 }, { x: 0.5, y: 0 });

  for (const name of ["Straighten", "Back", "Done"]) await tapButton(page, name);

  const { width, height } = await sharp(await readPlanImage(page)).metadata();
  expect(width / height).toBeCloseTo(421 / 595, 1);
});

test("going back after keeping a slanted original does not ask", async ({ page }) => {
  await openImport(page);
  await pickFile(page, await createSlantedPhoto());
  await tapButton(page, "Keep original");
  await expectHeading(page, "Set north");

  await tapButton(page, "Back");

  await expect(getButton(page, "Try the sample flat")).toBeVisible();
});

test("a failed save is shown and keeps the work", async ({ page }) => {
  await openImport(page);
  await tapButton(page, "Try the sample flat");
  await tapButton(page, "North is up");
  await tapButton(page, "Use this north");
  await tapButton(page, "Continue");
  await page.getByRole("textbox", { name: "Name" }).fill("Our flat");

  await setDevOption(page, "Disk", "full");
  await tapButton(page, "Save");
  await expect(page.getByText("Couldn't save")).toBeVisible();

  await setDevOption(page, "Disk", "writable");
  await tapButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Our flat" })).toBeVisible();
});

test.describe("a turn that fails", () => {
  test.beforeEach(async ({ page }) => {
    await openImport(page);
    await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
    await tapButton(page, "Crop or straighten");
    await dragOnPicture(page, { x: 0, y: 0 }, { x: 0.5, y: 0 });
    await setDevOption(page, "Disk", "full");
    await tapButton(page, "Turn");
    await expectHeading(page, "Couldn't adjust the picture");
    await setDevOption(page, "Disk", "writable");
  });

  test("gives its cause and can't be applied", async ({ page }) => {
    await expect(page.getByText("free storage")).toBeVisible();
    await expect(getButton(page, "Done")).toBeHidden();
  });

  for (const { buttonName, expectedAspectRatio } of [
    { buttonName: "Try again", expectedAspectRatio: 595 / 421 },
    { buttonName: "Undo this change", expectedAspectRatio: 421 / 595 },
  ]) {
    test(`keeps the crop after ${buttonName}`, async ({ page }) => {
      await tapButton(page, buttonName);
      await tapButton(page, "Done");

      const { width, height } = await sharp(await readPlanImage(page)).metadata();
      expect(width / height).toBeCloseTo(expectedAspectRatio, 1);
    });
  }
});
