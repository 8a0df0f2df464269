import { createLinePath } from "../../drawing/paths";
import { createRingSectorPath, getRingPoint, type RingGeometry } from "../../drawing/ringGeometry";
import { createPathShape, type Shape } from "../../drawing/shapes";

/** The saved north, dashed, and the turn of `changeDeg` from it to the ring's north. */
export function drawNorthChange(ring: RingGeometry, changeDeg: number): Shape[] {
  const createRay = (bearingDeg: number): string =>
    createLinePath([ring.centre, getRingPoint(ring, ring.faceRadius, bearingDeg)]);
  const wedge = createRingSectorPath(
    ring,
    [0, ring.faceRadius],
    -changeDeg / 2,
    Math.abs(changeDeg),
  );
  return [
    createPathShape(wedge, { fill: "northMarker", fillOpacity: 0.16 }),
    createPathShape(createRay(-changeDeg), { stroke: "secondary", strokeWidth: 2.5, dash: "6 5" }),
    createPathShape(createRay(0), { stroke: "northMarker", strokeWidth: 3 }),
  ];
}
