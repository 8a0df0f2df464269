import { getDistance, type Point } from "../../geometry/point";
import { isSimplePolygon, type Polygon } from "../../geometry/polygon";
import { simplifyContour, traceContours } from "../raster/contours";
import type { Mask } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { fitSide, intersectSides, projectOntoLine, type Side } from "./side";
import { simplifySides, type Tolerance } from "./simplifySides";
import { alignWithWalls, straightenOpenings } from "./slantedOpenings";
import { splitContour } from "./splitContour";

const SIDE_COST_PER_SQUARED_DETAIL = 1.5;
/** Nearly parallel sides cross far from where they meet; those are joined by a step instead. */
const MAX_CORNER_SHIFT = { perDetail: 2, perSideLength: 0.4 };
const ROUGH_TOLERANCE_PER_DETAIL = 1 / 3;
const CONTACT_DISTANCE = 2;

function getCorners(sides: readonly Side[], detail: number): Point[] {
  return sides.flatMap((side, index) => {
    const next = sides[(index + 1) % sides.length];
    const joint = side.points[side.points.length - 1];
    const corner = intersectSides(side, next);
    const maxShift = Math.max(
      MAX_CORNER_SHIFT.perDetail * detail,
      MAX_CORNER_SHIFT.perSideLength * Math.min(side.points.length, next.points.length),
    );
    if (corner && getDistance(corner, joint) <= maxShift) return [corner];
    const stepStart = projectOntoLine(joint, side);
    const stepEnd = projectOntoLine(joint, next);
    return getDistance(stepStart, stepEnd) < 1 ? [stepStart] : [stepStart, stepEnd];
  });
}

/** A simple polygon with few corners around a connected region, or null if none fits. */
export function fitPolygon(region: Mask, walls: Mask, tolerance: Tolerance): Polygon | null {
  const { detail, recessDepth } = tolerance;
  const [border] = traceContours(region);
  if (!border) return null;
  const nearWalls = dilateMask(walls, CONTACT_DISTANCE);
  const contour = straightenOpenings(border, nearWalls, recessDepth);
  // From the most detailed to the simplest. The first is for when all fitted sides cross.
  const candidates = [simplifyContour(contour, ROUGH_TOLERANCE_PER_DETAIL * detail).slice(0, -1)];
  let sides: Side[] | null = splitContour(contour, SIDE_COST_PER_SQUARED_DETAIL * detail ** 2).map(
    fitSide,
  );
  while (sides) {
    candidates.push(
      getCorners(
        sides.map((side) => alignWithWalls(side, nearWalls)),
        detail,
      ),
    );
    sides = simplifySides(sides, tolerance);
  }
  return candidates.reverse().find(isSimplePolygon) ?? null;
}
