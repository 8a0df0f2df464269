import type { Page } from "@playwright/test";
import { createExampleRoom } from "@roomrose/core/plan/exampleRoom";
import { createTestDocument, createTestLayout } from "@roomrose/core/testing/planFixtures";
import {
  getButton,
  getHeading,
  getVisibleText,
  openApp,
  openSpace,
  setDevOption,
  tapButton,
  tapButtons,
} from "../support/app";
import {
  getRingCentre,
  getRingLabelPosition,
  measureViewport,
  tapPlanPoint,
} from "../support/canvas";
import { expect, test } from "../support/test";
import { dragFinger } from "../support/touch";

const layout = createTestLayout();
const PLAN_EAST_WALL = { x: 4, y: 1.5 };
const FOOTER = "Traditional guidance, for reference only";

async function readEastWall(page: Page, planNorthAngleDeg: number, isSubscriber = true) {
  const document = createTestDocument({ layout, north: { planNorthAngleDeg, source: "manual" } });
  await openApp(page, { documents: [document], isSubscriber });
  await openSpace(page, "Study");
  await tapPlanPoint(page, layout.plan, PLAN_EAST_WALL);
}

test("Acceptance check 3: with north at 0°, a plan-east wall reads 90°, Mao, fine division 2", async ({
  page,
}) => {
  await readEastWall(page, 0);

  await expect(getHeading(page, "90.0° · Mao")).toBeInViewport();
  await expect(getHeading(page, "Fine division 2 · Ji Mao")).toBeInViewport();
  await expect(getVisibleText(page, "East 2 · Zhen trigram · Wood")).toBeVisible();
  await expect(getHeading(page, "Favourable")).toBeInViewport();
  await expect(getHeading(page, "Unfavourable")).toBeInViewport();
  await expect(getVisibleText(page, FOOTER)).toBeVisible();
});

test("Acceptance check 4: a wall at 352.4° reads Ren, near the boundary with Zi", async ({
  page,
}) => {
  await readEastWall(page, 97.6, false);

  await expect(getHeading(page, "352.4° · Ren")).toBeInViewport();
  await expect(getVisibleText(page, /near boundary.*Ren.*Zi/)).toBeInViewport();
});

test("with north at 30°, a plan-east wall reads Yin, which the ring draws due right of the centre", async ({
  page,
}) => {
  await readEastWall(page, 30);
  await expect(getHeading(page, "60.0° · Yin")).toBeInViewport();

  // The plan moves to make room for the sheet, possibly between two measurements.
  await expect(async () => {
    const centre = await getRingCentre(page);
    const yin = await getRingLabelPosition(page, "寅");
    expect(yin.x).toBeGreaterThan(centre.x);
    expect(yin.y).toBeCloseTo(centre.y, 0);
  }).toPass({ timeout: 30_000 });
});

test("a free reading withholds the details and links to the paywall", async ({ page }) => {
  await readEastWall(page, 0, false);

  await expect(getVisibleText(page, FOOTER)).toBeVisible();
  await expect(getVisibleText(page, /Zhen trigram|Fine division 2|Three Auspicious/)).toHaveCount(
    0,
  );
  await tapButton(page, "Unlock full reading");
  await expect(getButton(page, "Restore purchases")).toBeVisible();
});

test("next and previous step round the room", async ({ page }) => {
  await readEastWall(page, 0);

  await tapButton(page, "Next");
  await expect(getHeading(page, "135.0° · Xun")).toBeVisible();
  await tapButton(page, "Previous");
  await expect(getHeading(page, "90.0° · Mao")).toBeVisible();
});

test("a reading that was dragged away opens again", async ({ page }) => {
  await readEastWall(page, 0);
  await getHeading(page, "90.0° · Mao").tap({ trial: true });
  const { x, y } = (await getHeading(page, "90.0° · Mao").boundingBox())!;
  await dragFinger(page, { x, y }, { x, y: y + 350 });
  await expect(getButton(page, "All readings")).toBeVisible();

  await tapPlanPoint(page, layout.plan, PLAN_EAST_WALL);
  await expect(getHeading(page, "90.0° · Mao")).toBeInViewport();
});

test("a reading that was closed while expanded opens again collapsed", async ({ page }) => {
  await readEastWall(page, 0);
  await tapButton(page, "Expand sheet");
  await expect(getButton(page, "Collapse sheet")).toBeVisible();
  await tapButton(page, "Close reading");

  await tapPlanPoint(page, layout.plan, PLAN_EAST_WALL);
  await expect(getButton(page, "Expand sheet")).toBeInViewport();
});

test("a reading opens after another screen has covered the plan", async ({ page }) => {
  await readEastWall(page, 0);
  await tapButtons(page, "Close reading", "Recalibrate", "Back");

  await tapPlanPoint(page, layout.plan, PLAN_EAST_WALL);
  await expect(getHeading(page, "90.0° · Mao")).toBeInViewport();
});

test("a piece of furniture opens its own reading", async ({ page }) => {
  const bedroom = createTestDocument({ layout: createExampleRoom() });
  await openApp(page, { documents: [bedroom] });
  await openSpace(page, "Study");
  await tapPlanPoint(page, bedroom.plan, bedroom.furniture[0].centre);

  await expect(getHeading(page, "270.0° · You")).toBeVisible();
});

test("a label survives a failed save, and then a reload", async ({ page }) => {
  await readEastWall(page, 0);
  await setDevOption(page, "Disk", "full");
  await tapButton(page, /Edit label/);
  await page.getByRole("textbox", { name: "Label" }).fill("Piano wall");
  await tapButton(page, "Save");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("Couldn't save");

  await setDevOption(page, "Disk", "writable");
  await tapButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.reload();
  await openSpace(page, "Study");
  await tapPlanPoint(page, layout.plan, PLAN_EAST_WALL);
  await expect(getVisibleText(page, "Piano wall · Wall · faces")).toBeVisible();
});

test("400 pixels of mouse wheel travel double the plan's scale", async ({ page }) => {
  await openApp(page, { documents: [createTestDocument({ layout })] });
  await openSpace(page, "Study");
  const fittedViewport = await measureViewport(page, layout.plan);
  const { x, y } = await getRingCentre(page);

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -400);
  await expect(getButton(page, "Fit plan")).toBeVisible();

  const zoomedViewport = await measureViewport(page, layout.plan);
  expect(zoomedViewport.scale / fittedViewport.scale).toBeCloseTo(2, 1);
});
