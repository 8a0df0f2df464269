import type { Point } from "../../geometry/point";
import { getQuantile } from "../../math/statistics";
import { containsPoint, getFlagRuns, type Mask } from "../raster/mask";
import { movePoint } from "../vectors";
import type { WallSpan } from "../walls/gaps";
import { hasLine, hasSwing } from "../walls/symbols";
import type { SampledFace } from "./faces";
import { MAX_OPENING_DEPTH_SHARE, MIN_REACH, type OpeningLayers } from "./openingLayers";
import { toOpenings, type WallOpening } from "./wallOpening";

/** An edge's wall is as thick as this quantile of its depths, even if most of it is glass. */
const WALL_DEPTH_QUANTILE = 0.85;
/** A wall that thins only to this share needs a door's or a window's symbol in the recess. */
const MAX_RECESS_DEPTH_SHARE = 0.6;

/** The thickest stroke that a cut along `normal` meets within `reach` of `point`. */
function measureDepth(walls: Mask, point: Point, normal: Point, reach: number): number {
  let depth = 0;
  let runLength = 0;
  for (let offset = -reach; offset <= reach; offset++) {
    runLength = containsPoint(walls, movePoint(point, normal, offset)) ? runLength + 1 : 0;
    depth = Math.max(depth, runLength);
  }
  return depth;
}

function hasSymbol(symbols: Mask, span: WallSpan): boolean {
  return hasLine(symbols, span) || hasSwing(symbols, span, "single");
}

function isOpening(
  { jambCount, span }: WallOpening,
  { hasBlackWalls, symbols }: OpeningLayers,
): boolean {
  // A hollow wall that went unfilled, or a break line, looks like glazing that runs into a corner.
  if (!hasBlackWalls) return jambCount === 2 || hasSwing(symbols, span, "single");
  // An edge drawn across open floor has neither a jamb nor a line along it.
  return jambCount > 0 || hasLine(symbols, span);
}

/** The stretches of `face` at which the mask of the walls is missing or thin. */
export function findWallGaps(layers: OpeningLayers, face: SampledFace): WallOpening[] {
  const { walls, innerWalls, railings, symbols, thickness: maxThickness } = layers;
  const { points, normal } = face;
  const reach = Math.max(MIN_REACH, maxThickness);
  const depths = points.map((point) => measureDepth(walls, point, normal, reach));
  // An edge that is all opening has no depth of its own.
  const thickness = Math.min(maxThickness, getQuantile(depths, WALL_DEPTH_QUANTILE) || Infinity);
  const findThinStretches = (maxDepthShare: number): WallOpening[] =>
    toOpenings(
      face,
      thickness,
      getFlagRuns(
        points.map(
          (point, index) =>
            depths[index] <= maxDepthShare * thickness &&
            !containsPoint(railings, point) &&
            measureDepth(innerWalls, point, normal, MIN_REACH) === 0,
        ),
      ),
    );
  const gaps = findThinStretches(MAX_OPENING_DEPTH_SHARE).filter((gap) => isOpening(gap, layers));
  const recesses = findThinStretches(MAX_RECESS_DEPTH_SHARE).filter(
    ({ start, end, jambCount, span }) =>
      jambCount === 2 &&
      !gaps.some((gap) => gap.start >= start && gap.end <= end) &&
      hasSymbol(symbols, span),
  );
  return [...gaps, ...recesses];
}
