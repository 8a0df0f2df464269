import { rotatePoint } from "../geometry/angle";
import { areParallel, intersectLines } from "../geometry/line";
import { getDotProduct, type Point } from "../geometry/point";
import { getPolygonEdges, isSimplePolygon, type Polygon } from "../geometry/polygon";
import {
  getClosestPointOnSegment,
  getSegmentDirection,
  getSegmentMidpoint,
  type Segment,
} from "../geometry/segment";
import { getAxisDeviation, getDominantAxis, isNearAxis } from "../geometry/wallAxis";
import { getCyclicItem } from "../math/cycle";

/** The intersection of lines at a shallower angle is too sensitive to use. */
const MIN_INTERSECTION_ANGLE_DEG = 20;

/** Drops each vertex between two walls that squaring would make collinear. */
function removeStraightVertices(outline: Polygon, axisDeg: number): Point[] {
  const walls = getPolygonEdges(outline);
  return outline.filter((_, index) => {
    const adjacentWalls = [getCyclicItem(walls, index - 1), walls[index]];
    const [incoming, outgoing] = adjacentWalls.map(getSegmentDirection);
    const areBothSquared = adjacentWalls.every((wall) => isNearAxis(wall, axisDeg));
    return !(areBothSquared && getDotProduct(incoming, outgoing) > Math.SQRT1_2);
  });
}

function rotateOntoAxis(wall: Segment, axisDeg: number): Segment {
  const rotationDeg = -getAxisDeviation(wall, axisDeg);
  const midpoint = getSegmentMidpoint(wall);
  return [rotatePoint(wall[0], rotationDeg, midpoint), rotatePoint(wall[1], rotationDeg, midpoint)];
}

function getJunction(incoming: Segment, outgoing: Segment, axisDeg: number): Point {
  if (areParallel(incoming, outgoing, MIN_INTERSECTION_ANGLE_DEG)) {
    return isNearAxis(incoming, axisDeg)
      ? getClosestPointOnSegment(outgoing[0], incoming)
      : getClosestPointOnSegment(incoming[1], outgoing);
  }
  return intersectLines(incoming, outgoing);
}

/**
 * Makes near-right angles exact by rotating each wall about its midpoint. Diagonal walls keep their
 * direction. Returns `outline` itself when squaring would not leave a simple polygon.
 */
export function squareOutline(outline: Polygon): Polygon {
  const axisDeg = getDominantAxis(getPolygonEdges(outline));
  const walls = getPolygonEdges(removeStraightVertices(outline, axisDeg)).map((wall) =>
    isNearAxis(wall, axisDeg) ? rotateOntoAxis(wall, axisDeg) : wall,
  );
  const squared = walls.map((wall, index) =>
    getJunction(getCyclicItem(walls, index - 1), wall, axisDeg),
  );
  return isSimplePolygon(squared) ? squared : outline;
}
