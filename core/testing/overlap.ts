import { intersection } from "polyclip-ts";
import { getPolygonArea, type Polygon } from "../geometry/polygon";

/** polyclip-ts throws on an edge that is horizontal but for its last digit, so these are rounded. */
function toRing(polygon: Polygon): [number, number][] {
  return polygon.map(({ x, y }) => [Number(x.toFixed(9)), Number(y.toFixed(9))]);
}

/** The shared area over the combined area, from 0 to 1. A missing polygon scores 0. */
export function getIntersectionOverUnion(actual: Polygon | null, expected: Polygon): number {
  if (!actual || actual.length < 3 || expected.length < 3) return 0;
  // The intersection of two polygons without holes has no holes.
  const sharedArea = intersection([toRing(actual)], [toRing(expected)])
    .map(([ring]) => getPolygonArea(ring.map(([x, y]) => ({ x, y }))))
    .reduce((sum, area) => sum + area, 0);
  return sharedArea / (getPolygonArea(actual) + getPolygonArea(expected) - sharedArea);
}
