import type { Bounds } from "./bounds";
import { interpolatePoints, type Point } from "./point";
import { getPolygonEdges, type Polygon } from "./polygon";

/** Keeps the part of `polygon` where `getSignedDistance` is not negative. */
function clipToHalfPlane(polygon: Polygon, getSignedDistance: (point: Point) => number): Polygon {
  return getPolygonEdges(polygon).flatMap(([start, end]) => {
    const startDistance = getSignedDistance(start);
    const endDistance = getSignedDistance(end);
    const vertices = startDistance >= 0 ? [start] : [];
    if (startDistance * endDistance < 0) {
      vertices.push(interpolatePoints(start, end, startDistance / (startDistance - endDistance)));
    }
    return vertices;
  });
}

/** The part of a convex `polygon` that is inside the bounds, by Sutherland-Hodgman clipping. */
export function clipPolygon(polygon: Polygon, { min, max }: Bounds): Polygon {
  const halfPlanes: ((point: Point) => number)[] = [
    ({ x }) => x - min.x,
    ({ x }) => max.x - x,
    ({ y }) => y - min.y,
    ({ y }) => max.y - y,
  ];
  return halfPlanes.reduce(clipToHalfPlane, polygon);
}
