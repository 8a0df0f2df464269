import type { Page } from "@playwright/test";
import { getPolarPoint } from "@roomrose/core/drawing/paths";
import { interpolatePoints, type Point } from "@roomrose/core/geometry/point";

/** Lifting a moving finger starts a fling, and Chromium ignores the tap that stops one. */
const REST_BEFORE_LIFT_MS = 120;

/** Sends real touch events. `getFingers` maps progress, from 0 to 1, to screen positions. */
export async function performGesture(
  page: Page,
  getFingers: (progress: number) => Point[],
  stepCount = 20,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: getFingers(step / stepCount).map(({ x, y }, id) => ({ x, y, id })),
    });
  }
  await page.waitForTimeout(REST_BEFORE_LIFT_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

export function dragFinger(page: Page, start: Point, end: Point): Promise<void> {
  return performGesture(page, (progress) => [interpolatePoints(start, end, progress)]);
}

/** Two fingers on opposite sides of `centre`. */
export function getFingerPair(centre: Point, radius: number, angleDeg: number): Point[] {
  return [angleDeg + 90, angleDeg + 270].map((fingerDeg) =>
    getPolarPoint(centre, radius, fingerDeg),
  );
}

export async function tapPoints(page: Page, ...points: Point[]): Promise<void> {
  for (const { x, y } of points) await page.touchscreen.tap(x, y);
}
