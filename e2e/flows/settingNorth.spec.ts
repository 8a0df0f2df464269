import type { Page } from "@playwright/test";
import { getPolarPoint } from "@roomrose/core/drawing/paths";
import { getDistance } from "@roomrose/core/geometry/point";
import { expectHeading, getButton, getVisibleText, tapButton } from "../support/app";
import { getRingCentre, getRingLabelPosition } from "../support/canvas";
import { measureSample, openSampleNorthStep } from "../support/editing";
import { expect, test } from "../support/test";
import { dragFinger, getFingerPair, performGesture, tapPoints } from "../support/touch";

const SAMPLE_NORTH_DEG = 18;

async function expectNorthAngle(page: Page, expectedDeg: number, toleranceDeg = 0) {
  const getError = async () => {
    const figure = await getButton(page, /^North angle/).innerText();
    return Math.abs(parseFloat(figure) - expectedDeg);
  };
  await expect.poll(getError).toBeLessThanOrEqual(toleranceDeg);
}

test.beforeEach(({ page }) => openSampleNorthStep(page));

test("north starts unset, and can be fine-tuned, undone and typed", async ({ page }) => {
  await expect(getButton(page, "Use this north")).toBeDisabled();
  await tapButton(page, "−1°");
  await expectNorthAngle(page, 359);
  await tapButton(page, "Undo");
  await expect(getButton(page, "Use this north")).toBeDisabled();

  await tapButton(page, /^North angle/);
  await page.getByRole("textbox", { name: "North angle" }).fill("30,5°");
  await tapButton(page, "Set angle");
  await tapButton(page, "+1°");
  await expectNorthAngle(page, 31.5);
  await expect(getVisibleText(page, "top of plan faces 328.5°")).toBeVisible();
});

test("two fingers or a drag on the rim turn the ring, and a pinch does not", async ({ page }) => {
  const centre = await getRingCentre(page);
  await performGesture(page, (progress) => getFingerPair(centre, 80, 30 * progress));
  await expectNorthAngle(page, 30, 0.5);

  const rimRadius = getDistance(centre, await getRingLabelPosition(page, "子"));
  await performGesture(page, (progress) => [getPolarPoint(centre, rimRadius, -20 + 45 * progress)]);
  await expectNorthAngle(page, 75, 1);

  await performGesture(page, (progress) =>
    getFingerPair(centre, 50 + 90 * progress, 12 * progress),
  );
  await expect(getButton(page, "Fit plan")).toBeVisible();
  await expectNorthAngle(page, 75, 1);
});

test("north follows the printed arrow, by a drag or by two taps", async ({ page }) => {
  const [tail, tip] = [-20, 80].map((distance) =>
    getPolarPoint({ x: 1030, y: 400 }, distance, SAMPLE_NORTH_DEG),
  );
  await tapButton(page, "North arrow");
  const locate = await measureSample(page);
  await dragFinger(page, locate(tail.x, tail.y), locate(tip.x, tip.y));
  await tapButton(page, "Use this arrow");
  await expectNorthAngle(page, SAMPLE_NORTH_DEG, 1);

  await tapButton(page, "North arrow");
  await measureSample(page);
  await tapPoints(page, locate(tip.x, tip.y), locate(tail.x, tail.y));
  await tapButton(page, "Use this arrow");
  await expectNorthAngle(page, SAMPLE_NORTH_DEG + 180, 1);
});

test("a tap that misses a wall says how to take it back", async ({ page }) => {
  await tapButton(page, "Known wall");
  const locate = await measureSample(page);

  await tapPoints(page, locate(520, 200));
  await expect(getVisibleText(page, "this point again to remove it")).toBeVisible();
  await tapPoints(page, locate(520, 200), locate(520, -10));

  await expectHeading(page, /^Wall \d+/);
});

test("north follows a wall's true or magnetic bearing", async ({ page }) => {
  await tapButton(page, "Known wall");
  const locate = await measureSample(page);
  // An inner wall, which is not part of the outline. Away from the centre it faces right.
  await dragFinger(page, locate(660, 760), locate(660, 420));
  await expectHeading(page, "Your wall");
  await tapButton(page, "Enter its bearing");
  await page.getByRole("textbox", { name: "Bearing" }).fill("60");
  await tapButton(page, "Set north");
  await expectNorthAngle(page, 30);

  await tapButton(page, "Known wall");
  await measureSample(page);
  await tapPoints(page, locate(520, -10));
  await tapButton(page, "Enter its bearing");
  await page.getByRole("textbox", { name: "Bearing" }).fill("320");
  await page.getByRole("radio", { name: "Magnetic" }).tap();
  await tapButton(page, "Set north");
  await expect(getVisibleText(page, "Enter a declination")).toBeVisible();
  await page.getByRole("textbox", { name: "Declination" }).fill("5 W");
  await tapButton(page, "Set north");
  await expectNorthAngle(page, 45, 0.5);
});
