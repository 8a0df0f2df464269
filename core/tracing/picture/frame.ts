import { rotatePoint } from "../../geometry/angle";
import { getBounds, type Bounds } from "../../geometry/bounds";
import { addPoints, scalePoint, subtractPoints, type Point } from "../../geometry/point";
import type { Size } from "../../geometry/size";
import { clampNumber } from "../../math/scalar";

/**
 * The drawing's longer side in frame pixels. Every length in the tracer is in these pixels, so it
 * is relative to the drawing's size: one pixel is 2 cm of a home that is 16 m long.
 */
export const PLAN_SIZE = 800;
/** The widest margin holds a balcony, with `clearance` to spare. */
const MARGIN = { min: 40, max: 200, clearance: 20 };

/** A window on the picture in which the drawing is upright and `PLAN_SIZE` pixels long. */
export interface Frame extends Size {
  readonly angleDeg: number;
  /** The frame's top left corner, in picture pixels. */
  readonly origin: Point;
  /** The side of one frame pixel, in picture pixels. */
  readonly pixelSize: number;
}

export function toPicturePoint({ angleDeg, origin, pixelSize }: Frame, point: Point): Point {
  return addPoints(origin, rotatePoint(scalePoint(point, pixelSize), angleDeg));
}

export function toFramePoint({ angleDeg, origin, pixelSize }: Frame, point: Point): Point {
  return scalePoint(rotatePoint(subtractPoints(point, origin), -angleDeg), 1 / pixelSize);
}

/** A frame that is scaled to `points`, with margins that widen to take in `surroundings`. */
export function createFrame(
  points: readonly Point[],
  angleDeg: number,
  surroundings = points,
): Frame {
  const getUprightBounds = (picturePoints: readonly Point[]): Bounds =>
    getBounds(picturePoints.map((point) => rotatePoint(point, -angleDeg)));
  const { min, max } = getUprightBounds(points);
  const outer = getUprightBounds(surroundings);
  const pixelSize = Math.max(max.x - min.x, max.y - min.y) / PLAN_SIZE;
  const [left, top, right, bottom] = [
    min.x - outer.min.x,
    min.y - outer.min.y,
    outer.max.x - max.x,
    outer.max.y - max.y,
  ].map((overhang) =>
    clampNumber(Math.round(overhang / pixelSize) + MARGIN.clearance, MARGIN.min, MARGIN.max),
  );
  return {
    angleDeg,
    origin: rotatePoint({ x: min.x - left * pixelSize, y: min.y - top * pixelSize }, angleDeg),
    pixelSize,
    width: left + Math.round((max.x - min.x) / pixelSize) + right,
    height: top + Math.round((max.y - min.y) / pixelSize) + bottom,
  };
}

/** The same window on a copy of the picture that is `factor` times as large. */
export function scaleFrame(frame: Frame, factor: number): Frame {
  return {
    ...frame,
    origin: scalePoint(frame.origin, factor),
    pixelSize: frame.pixelSize * factor,
  };
}
