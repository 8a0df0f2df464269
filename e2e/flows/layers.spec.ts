import type { Page } from "@playwright/test";
import { getPlanAngle } from "@roomrose/core/geometry/angle";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import {
  fillFields,
  getButton,
  getVisibleText,
  openApp,
  openSpace,
  tapButton,
  tapRadio,
} from "../support/app";
import { getCanvas, getRingCentre, getRingLabelPosition, tapPlanPoint } from "../support/canvas";
import { exportFile, readPdfText } from "../support/exports";
import { addExportLayers, addHouseholdMember } from "../support/layers";
import { expect, test } from "../support/test";

/** North is 30° clockwise from up, so the door in the bottom wall faces 150°, Si. */
const home = createTestDocument({
  name: "Garden studio",
  layout: createBedroomLayout(),
  north: { planNorthAngleDeg: 30, source: "manual" },
});
const DOOR = { x: 2.5, y: 0 };

async function openLayer(page: Page, name: string, isSubscriber = true) {
  await openApp(page, { documents: [home], isSubscriber });
  await openSpace(page, "Garden studio");
  await tapRadio(page, name);
}

/** The angle on screen from the ring's centre to `label`, clockwise from up. */
async function measureLabelAngle(page: Page, label: string) {
  const position = await getRingLabelPosition(page, label);
  const centre = await getRingCentre(page);
  return Math.round(getPlanAngle({ x: position.x - centre.x, y: centre.y - position.y }));
}

test("the personal layer draws Kua 9's best direction, east, 120° from up", async ({ page }) => {
  await openLayer(page, "Personal");
  await addHouseholdMember(page, "Partner");

  await expect.poll(() => measureLabelAngle(page, "Vitality")).toBe(120);
  await expect.poll(() => measureLabelAngle(page, "Drain")).toBe(345);
});

test("a person is kept on the device and appears in readings", async ({ page }) => {
  await openLayer(page, "Personal");
  await addHouseholdMember(page, "Partner");

  await page.reload();
  await openSpace(page, "Garden studio");
  await tapPlanPoint(page, home.plan, DOOR);

  await expect(page.getByRole("heading", { name: "For Partner" })).toBeVisible();
  await expect(getVisibleText(page, "south-east: Renewal (Tian Yi)")).toBeVisible();
});

test("the stars layer draws the facing palace, south-east, 165° from up", async ({ page }) => {
  await openLayer(page, "Stars");
  await tapButton(page, "Set facing and year");
  await fillFields(page, { "Year built": "2010" });
  await tapButton(page, "Draw the chart");

  await expect(getVisibleText(page, "Sitting Hai 亥, facing Si 巳")).toBeVisible();
  // Within 5°, because this is the upper of the two rows in its label.
  await expect.poll(() => measureLabelAngle(page, "1–8")).toBeCloseTo(165, -1);
  await tapButton(page, "Details");
  await expect(page.getByRole("img", { name: "SE · facing: 1–8, 7" })).toBeVisible();
});

test.describe("an hour before Li Chun 2027, on a device where 4 February is half over", () => {
  test.use({ timezoneId: "Pacific/Kiritimati" });

  test("the year layer draws 2026's Tai Sui in Wu, and next year's in Wei", async ({ page }) => {
    await page.clock.setSystemTime("2027-02-04T00:46Z");
    await openLayer(page, "This year");

    await expect(getVisibleText(page, "2026, year of the Horse")).toBeVisible();
    await expect.poll(() => measureLabelAngle(page, "Tai Sui")).toBe(210);
    await tapRadio(page, "Next year");
    await expect.poll(() => measureLabelAngle(page, "Tai Sui")).toBe(240);
  });
});

test("a free user is offered the layer and nothing is drawn", async ({ page }) => {
  await openLayer(page, "This year", false);

  await expect(getButton(page, "Unlock full reading")).toBeVisible();
  await expect(getCanvas(page).getByText("Tai Sui")).toHaveCount(0);
});

test("a report includes a person only once they are chosen for it", async ({ page }) => {
  await openLayer(page, "Personal");
  await addHouseholdMember(page, "Grandparent");
  await tapRadio(page, "Mountains");
  await tapButton(page, "Export");
  expect(await readPdfText(await exportFile(page, "PDF"))).not.toContain("Grandparent");

  await addExportLayers(page, [/For Grandparent/]);
  const text = await readPdfText(await exportFile(page, "PDF"));
  expect(text).toContain("ForGrandparentKua9");
  expect(text).not.toContain("1985");
});
