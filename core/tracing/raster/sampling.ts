import { getBounds } from "../../geometry/bounds";
import { interpolatePoints, type Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getRightNormal, getSegmentLength, type Segment } from "../../geometry/segment";
import { movePoint } from "../vectors";
import { containsPoint, fillRun, isPixelSet, type Mask } from "./mask";

/** The midpoints of equal parts of `segment`, each at most `spacing` long. */
export function sampleSegment(segment: Segment, spacing = 1): Point[] {
  const count = Math.ceil(getSegmentLength(segment) / spacing);
  const points: Point[] = [];
  for (let index = 0; index < count; index++) {
    points.push(interpolatePoints(segment[0], segment[1], (index + 0.5) / count));
  }
  return points;
}

/** The share of `segment` that lies on set pixels. */
export function getSegmentCoverage(mask: Mask, segment: Segment): number {
  const points = sampleSegment(segment);
  return points.filter((point) => containsPoint(mask, point)).length / points.length;
}

/** The number of unit steps to the first pixel that has `value`, or Infinity past `maxDistance`. */
export function castRay(
  mask: Mask,
  origin: Point,
  direction: Point,
  value: boolean,
  maxDistance: number,
): number {
  for (let distance = 0; distance <= maxDistance; distance++) {
    const x = origin.x + direction.x * distance;
    const y = origin.y + direction.y * distance;
    if (isPixelSet(mask, x, y) === value) return distance;
  }
  return Infinity;
}

/** Sets the pixels of a rectangle whose centre line is `segment`. */
export function drawSegment(mask: Mask, segment: Segment, thickness: number): void {
  const normal = getRightNormal(segment);
  const corners = [
    movePoint(segment[0], normal, -thickness / 2),
    movePoint(segment[0], normal, thickness / 2),
    movePoint(segment[1], normal, thickness / 2),
    movePoint(segment[1], normal, -thickness / 2),
  ];
  const edges = getPolygonEdges(corners);
  const { min, max } = getBounds(corners);
  for (let y = Math.max(0, Math.floor(min.y)); y < Math.min(mask.height, max.y); y++) {
    const rowCentre = y + 0.5;
    const crossings = edges
      .filter(([a, b]) => Math.min(a.y, b.y) <= rowCentre && rowCentre < Math.max(a.y, b.y))
      .map(([a, b]) => Math.round(interpolatePoints(a, b, (rowCentre - a.y) / (b.y - a.y)).x));
    const start = Math.max(0, Math.min(...crossings));
    const end = Math.min(mask.width, Math.max(...crossings));
    if (start < end) fillRun(mask, y | 0, start | 0, end | 0);
  }
}
