import { rotatePoint } from "../geometry/angle";
import { intersectLines } from "../geometry/line";
import { getCrossProduct, getDotProduct, type Point } from "../geometry/point";
import { getPolygonEdges, isSimplePolygon, type Polygon } from "../geometry/polygon";
import {
  getClosestPointOnSegment,
  getSegmentDirection,
  getSegmentMidpoint,
  type Segment,
} from "../geometry/segment";
import { getAxisDeviation, getDominantAxis, isNearAxis } from "../geometry/wallAxis";

/** The sine of 20°. The intersection of lines at a shallower angle is too sensitive to use. */
const MIN_INTERSECTION_SINE = 0.34;

/** Drops each vertex between two walls that squaring would make collinear. */
function removeStraightVertices(outline: Polygon, axisDeg: number): Point[] {
  const walls = getPolygonEdges(outline);
  return outline.filter((_, index) => {
    const adjacentWalls = [walls[(index + walls.length - 1) % walls.length], walls[index]];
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
  const sine = getCrossProduct(getSegmentDirection(incoming), getSegmentDirection(outgoing));
  if (Math.abs(sine) < MIN_INTERSECTION_SINE) {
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
    getJunction(walls[(index + walls.length - 1) % walls.length], wall, axisDeg),
  );
  return isSimplePolygon(squared) ? squared : outline;
}
