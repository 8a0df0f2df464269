import { getBounds, type Bounds } from "../geometry/bounds";
import type { Point } from "../geometry/point";
import { getPolygonEdges } from "../geometry/polygon";
import { getSegmentLength } from "../geometry/segment";
import { clampNumber } from "../math/scalar";
import { convertBoundsToQuad, isConvexQuad, mapQuad, UNIT_BOUNDS, type Quad } from "./quad";

/** The edits between a source and its plan image, applied in field order. All are normalised. */
export interface Adjustment {
  /** The corners of a true rectangle in the source, or null when it is not straightened. */
  readonly corners: Quad | null;
  /** Clockwise, 0 to 3. */
  readonly quarterTurns: number;
  readonly crop: Bounds;
}

export const NO_ADJUSTMENT: Adjustment = { corners: null, quarterTurns: 0, crop: UNIT_BOUNDS };

/** The shortest side of a crop or of the straightening corners, as a share of the image. */
const MIN_SIDE = 0.02;

/** Turns the image a quarter turn clockwise. The crop stays on the same part of the drawing. */
export function turnAdjustment({ corners, quarterTurns, crop }: Adjustment): Adjustment {
  return {
    corners,
    quarterTurns: (quarterTurns + 1) % 4,
    crop: { min: { x: 1 - crop.max.y, y: crop.min.x }, max: { x: 1 - crop.min.y, y: crop.max.x } },
  };
}

/** Moves a corner towards `target`, keeping `crop` a rectangle within the image. */
export function moveCropCorner(crop: Quad, cornerIndex: number, target: Point): Quad {
  const { min, max } = getBounds(crop);
  const isLeft = cornerIndex === 0 || cornerIndex === 3;
  const isTop = cornerIndex < 2;
  return convertBoundsToQuad({
    min: {
      x: isLeft ? clampNumber(target.x, 0, max.x - MIN_SIDE) : min.x,
      y: isTop ? clampNumber(target.y, 0, max.y - MIN_SIDE) : min.y,
    },
    max: {
      x: isLeft ? max.x : clampNumber(target.x, min.x + MIN_SIDE, 1),
      y: isTop ? max.y : clampNumber(target.y, min.y + MIN_SIDE, 1),
    },
  });
}

/** Returns `quad` unchanged when moving the corner to `target` would fold or collapse it. */
export function moveQuadCorner(quad: Quad, cornerIndex: number, target: Point): Quad {
  const moved = mapQuad(quad, (corner, index) => (index === cornerIndex ? target : corner));
  const hasShortSide = getPolygonEdges(moved).some((side) => getSegmentLength(side) < MIN_SIDE);
  return isConvexQuad(moved) && !hasShortSide ? moved : quad;
}
