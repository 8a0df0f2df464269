import {
  addPoints,
  getDotProduct,
  scalePoint,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { Segment } from "../geometry/segment";
import type { RgbaPicture } from "../tracing/types";
import { findEdges, getEdgeNormal, getEdgePosition, type EdgeMap } from "./edgeMap";

/** The cosine of 18°: how far an edge pixel's gradient may differ from the mean of its line. */
const MIN_ALIGNMENT = 0.95;
/** As a share of the picture's diagonal. Shorter lines are mostly text, and imprecise in angle. */
const MIN_LENGTH_RATIO = 0.015;
/** The root-mean-square distance from a fitted line that is allowed: fixed, plus some curl. */
const MAX_RESIDUAL_PX = 0.3;
const MAX_RESIDUAL_PER_LENGTH = 0.003;

/** Takes from `edges` the connected pixels that are aligned with the seed, and returns their indexes. */
function extractAlignedRegion(edges: EdgeMap, seedIndex: number): number[] {
  const { width, isEdge } = edges;
  const neighbourOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const indexes = [seedIndex];
  let normalSum = getEdgeNormal(edges, seedIndex);
  isEdge[seedIndex] = 0;
  for (const index of indexes) {
    for (const offset of neighbourOffsets) {
      if (!isEdge[index + offset]) continue;
      const normal = getEdgeNormal(edges, index + offset);
      if (getDotProduct(normal, normalSum) < MIN_ALIGNMENT * indexes.length) continue;
      isEdge[index + offset] = 0;
      indexes.push(index + offset);
      normalSum = addPoints(normalSum, normal);
    }
  }
  return indexes;
}

/** The total-least-squares segment through `points`, or null when they are not straight. */
function fitSegment(points: readonly Point[]): Segment | null {
  const mean = scalePoint(points.reduce(addPoints), 1 / points.length);
  const offsets = points.map((point) => subtractPoints(point, mean));
  let [xx, xy, yy] = [0, 0, 0];
  for (const { x, y } of offsets) {
    xx += x * x;
    xy += x * y;
    yy += y * y;
  }
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  const distances = offsets.map((offset) => getDotProduct(offset, direction));
  const [start, end] = [Math.min(...distances), Math.max(...distances)];
  const residualVariance = (xx + yy - Math.hypot(xx - yy, 2 * xy)) / (2 * points.length);
  const maxResidual = MAX_RESIDUAL_PX + MAX_RESIDUAL_PER_LENGTH * (end - start);
  if (residualVariance > maxResidual ** 2) return null;
  return [
    addPoints(mean, scalePoint(direction, start)),
    addPoints(mean, scalePoint(direction, end)),
  ];
}

/** The straight edges of the opaque `picture`, in its pixels. A drawn line has one on each side. */
export function findLineSegments(picture: RgbaPicture): Segment[] {
  const minPixelCount = Math.max(2, MIN_LENGTH_RATIO * Math.hypot(picture.width, picture.height));
  const edges = findEdges(picture);
  const segments: Segment[] = [];
  for (let seedIndex = 0; seedIndex < edges.isEdge.length; seedIndex++) {
    if (!edges.isEdge[seedIndex]) continue;
    const indexes = extractAlignedRegion(edges, seedIndex);
    if (indexes.length < minPixelCount) continue;
    const segment = fitSegment(indexes.map((index) => getEdgePosition(edges, index)));
    if (segment) segments.push(segment);
  }
  return segments;
}
