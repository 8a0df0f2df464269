import { intersection } from "polyclip-ts";
import { getPolygonArea, type Polygon } from "../../geometry/polygon";

function toRings(polygon: Polygon): [number, number][][] {
  return [polygon.map(({ x, y }) => [x, y])];
}

/** The shared area over the combined area, from 0 to 1. A missing `actual` scores 0. */
export function getIntersectionOverUnion(actual: Polygon | null, expected: Polygon): number {
  if (!actual) return 0;
  // The intersection of two polygons without holes has no holes.
  const sharedArea = intersection(toRings(actual), toRings(expected))
    .map(([ring]) => getPolygonArea(ring.map(([x, y]) => ({ x, y }))))
    .reduce((sum, area) => sum + area, 0);
  return sharedArea / (getPolygonArea(actual) + getPolygonArea(expected) - sharedArea);
}
