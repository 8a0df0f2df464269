import { polygonArea, polygonCentroid, polygonContains } from "d3-polygon";
import { getCyclicItem } from "../math/cycle";
import type { Point } from "./point";
import {
  areBoundsWithin,
  getDistanceBetweenSegments,
  getDistanceToSegment,
  type Segment,
} from "./segment";

/** Vertices in order, without a repeat of the first at the end. */
export type Polygon = readonly Point[];

/** Edges closer than this are treated as touching. */
const CONTACT_DISTANCE = 1e-6;

export function toCoordinatePairs(polygon: Polygon): [number, number][] {
  return polygon.map(({ x, y }) => [x, y]);
}

export function getPolygonArea(polygon: Polygon): number {
  return Math.abs(polygonArea(toCoordinatePairs(polygon)));
}

/** Winding order with +y up. d3-polygon assumes +y down, which inverts the sign of its area. */
export function isCounterClockwise(polygon: Polygon): boolean {
  return polygonArea(toCoordinatePairs(polygon)) < 0;
}

export function toCounterClockwise(polygon: Polygon): Point[] {
  return isCounterClockwise(polygon) ? [...polygon] : [...polygon].reverse();
}

export function getPolygonCentroid(polygon: Polygon): Point {
  const [x, y] = polygonCentroid(toCoordinatePairs(polygon));
  return { x, y };
}

export function isPointInPolygon(point: Point, polygon: Polygon): boolean {
  return polygon.length >= 3 && polygonContains(toCoordinatePairs(polygon), [point.x, point.y]);
}

/** Edge `i` runs from vertex `i` to the next vertex. */
export function getPolygonEdges(polygon: Polygon): Segment[] {
  return polygon.map((vertex, index) => [vertex, getCyclicItem(polygon, index + 1)]);
}

/** True when consecutive edges overlap, or either has no length. */
function isFoldedBack(edge: Segment, nextEdge: Segment): boolean {
  return (
    getDistanceToSegment(nextEdge[1], edge) < CONTACT_DISTANCE ||
    getDistanceToSegment(edge[0], nextEdge) < CONTACT_DISTANCE
  );
}

function areEdgesTouching(a: Segment, b: Segment): boolean {
  return (
    areBoundsWithin(a, b, CONTACT_DISTANCE) && getDistanceBetweenSegments(a, b) < CONTACT_DISTANCE
  );
}

/** True when `polygon` has three or more vertices and its edges meet only at shared vertices. */
export function isSimplePolygon(polygon: Polygon): boolean {
  const edges = getPolygonEdges(polygon);
  if (edges.length < 3) return false;
  return edges.every((edge, index) => {
    if (isFoldedBack(edge, getCyclicItem(edges, index + 1))) return false;
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return !nonAdjacentEdges.some((other) => areEdgesTouching(edge, other));
  });
}
