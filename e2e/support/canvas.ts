import type { Locator, Page } from "@playwright/test";
import {
  getBandMidRadius,
  getRingGeometry,
  getRingPlacement,
} from "@roomrose/core/drawing/ringGeometry";
import { createViewport, toScreenPoint, type Viewport } from "@roomrose/core/drawing/viewport";
import { getDistance, interpolatePoints, type Point } from "@roomrose/core/geometry/point";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";

export function getCanvas(page: Page): Locator {
  return page.getByRole("img", { name: "Floor plan" });
}

/** The screen position of a label on the ring, once it has stopped moving. */
export function getRingLabelPosition(page: Page, label: string): Promise<Point> {
  return getCanvas(page)
    .getByText(label, { exact: true })
    .first()
    .evaluate(async (element: SVGTextElement) => {
      const localCentre = new DOMPoint(0, -0.36 * parseFloat(getComputedStyle(element).fontSize));
      let position = { x: NaN, y: NaN };
      for (let stableFrames = 0; stableFrames < 3;) {
        await new Promise(requestAnimationFrame);
        const { x, y } = localCentre.matrixTransform(element.getScreenCTM() ?? undefined);
        stableFrames = x === position.x && y === position.y ? stableFrames + 1 : 0;
        position = { x, y };
      }
      return position;
    });
}

export async function getRingCentre(page: Page): Promise<Point> {
  const north = await getRingLabelPosition(page, "子");
  return interpolatePoints(north, await getRingLabelPosition(page, "午"), 0.5);
}

/** Derives the viewport from where the ring draws 子 and 午, which are opposite each other. */
export async function measureViewport(
  page: Page,
  plan: FloorPlan,
  roomId: string | null = null,
): Promise<Viewport> {
  const north = await getRingLabelPosition(page, "子");
  const south = await getRingLabelPosition(page, "午");
  const placement = getRingPlacement(plan, roomId);
  const unitRing = getRingGeometry(placement, 0, { scale: 1, originX: 0, originY: 0 });
  const scale = getDistance(north, south) / 2 / getBandMidRadius(unitRing.mountainBand);
  return createViewport(placement.centre, interpolatePoints(north, south, 0.5), scale);
}

/** Taps `point`, in plan coordinates. The ring must be fitted and labelled in Chinese. */
export async function tapPlanPoint(
  page: Page,
  plan: FloorPlan,
  point: Point,
  roomId: string | null = null,
): Promise<void> {
  const { x, y } = toScreenPoint(point, await measureViewport(page, plan, roomId));
  await page.touchscreen.tap(x, y);
}
