import type { Locator, Page } from "@playwright/test";
import { fitViewport, toScreenPoint } from "@roomrose/core/drawing/viewport";
import { getBounds, type Bounds } from "@roomrose/core/geometry/bounds";
import type { Point } from "@roomrose/core/geometry/point";
import type { Polygon } from "@roomrose/core/geometry/polygon";
import { expectHeading, getButton, tapButton } from "./app";
import { getCanvas } from "./canvas";
import { createPdf, TWO_ROOM_DRAWING } from "./importFixtures";
import { openImport, pickFile } from "./importing";
import { expect } from "./test";

/** Converts coordinates on a drawing to a screen position. */
export type PointLocator = (x: number, y: number) => Point;

/** The `viewBox` of samplePlan.svg, with y negated so that it points up. */
const SAMPLE_BOUNDS: Bounds = { min: { x: -190, y: -970 }, max: { x: 1170, y: 190 } };

/** Two rooms, with a glass door in the top wall and a railing beyond it. */
const BALCONY_DRAWING = `${TWO_ROOM_DRAWING} 1 g 0.6 w 260 444 130 12 re B 240 456 170 55 re S`;

function getSettledBounds(locator: Locator): Promise<Bounds> {
  return locator.evaluate(async (element) => {
    let box = new DOMRect();
    for (let stableFrames = 0; stableFrames < 4;) {
      await new Promise(requestAnimationFrame);
      const next = element.getBoundingClientRect();
      const isSame = next.width > 0 && next.width === box.width && next.y === box.y;
      stableFrames = isSame ? stableFrames + 1 : 0;
      box = next;
    }
    return { min: { x: box.left, y: box.top }, max: { x: box.right, y: box.bottom } };
  });
}

/** Locates points by their coordinates in samplePlan.svg: centimetres, with +y down. */
export async function measureSample(page: Page): Promise<PointLocator> {
  const screenBounds = await getSettledBounds(getCanvas(page).locator("img").first());
  const viewport = fitViewport(SAMPLE_BOUNDS, screenBounds);
  return (x, y) => toScreenPoint({ x, y: -y }, viewport);
}

/** Locates plan points from the shaded floor, which must currently have the shape of `outline`. */
export async function measureOutline(page: Page, outline: Polygon): Promise<PointLocator> {
  const floor = getCanvas(page).locator('path[fill-opacity="0.08"]');
  const viewport = fitViewport(getBounds(outline), await getSettledBounds(floor));
  return (x, y) => toScreenPoint({ x, y }, viewport);
}

export async function openSampleNorthStep(page: Page): Promise<void> {
  await openImport(page, { isSubscriber: true });
  await tapButton(page, "Try the sample flat");
  await expect(getButton(page, "North is up")).toBeVisible();
}

export async function confirmNorthIsUp(page: Page): Promise<void> {
  await tapButton(page, "North is up");
  await tapButton(page, "Use this north");
  await expect(getButton(page, "Outline")).toBeVisible();
}

export async function startHandTrace(page: Page): Promise<PointLocator> {
  await tapButton(page, "Outline");
  await tapButton(page.getByRole("dialog"), /^Trace by hand/);
  await expectHeading(page, "Tap the first corner");
  return measureSample(page);
}

export async function openBalconyTraceStep(page: Page): Promise<void> {
  await openImport(page);
  await pickFile(page, createPdf([BALCONY_DRAWING]));
  await confirmNorthIsUp(page);
}
