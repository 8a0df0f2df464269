import type { Bounds } from "../geometry/bounds";
import { ORIGIN, type Point } from "../geometry/point";
import type { FloorPlan } from "./planSchema";

/** The length assigned to the longer side of an image that has no scale. */
const UNSCALED_IMAGE_LENGTH_M = 10;

/** Maps image pixels to the plan. The image's bottom-left corner is the plan's origin. */
export interface ImagePlacement {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly pxPerM: number;
}

/** Returns null when `plan` has no image. */
export function getImagePlacement(plan: FloorPlan): ImagePlacement | null {
  if (!plan.imageSizePx) return null;
  const { width, height } = plan.imageSizePx;
  const pxPerM = plan.scalePxPerM ?? Math.max(width, height) / UNSCALED_IMAGE_LENGTH_M;
  return { widthPx: width, heightPx: height, pxPerM };
}

/** False when plan lengths are nominal, in which case no length or area may be displayed. */
export function hasRealScale(plan: FloorPlan): boolean {
  return plan.kind !== "image2d" || plan.scalePxPerM !== null;
}

/** `pixel` has +y down. */
export function convertPixelToPlan(pixel: Point, { heightPx, pxPerM }: ImagePlacement): Point {
  return { x: pixel.x / pxPerM, y: (heightPx - pixel.y) / pxPerM };
}

export function convertPlanToPixel(point: Point, { heightPx, pxPerM }: ImagePlacement): Point {
  return { x: point.x * pxPerM, y: heightPx - point.y * pxPerM };
}

/** The plan area that the image covers, or null when `plan` has no image. */
export function getImageBounds(plan: FloorPlan): Bounds | null {
  const placement = getImagePlacement(plan);
  if (!placement) return null;
  return { min: ORIGIN, max: convertPixelToPlan({ x: placement.widthPx, y: 0 }, placement) };
}
