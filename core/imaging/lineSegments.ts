import {
  addPoints,
  getDotProduct,
  scalePoint,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { Segment } from "../geometry/segment";
import type { RgbaPicture } from "../tracing/types";

/** A Sobel response; a sharp step of 7 grey levels gives 28. */
const MIN_GRADIENT = 28;
/** The cosine of 18°: how far an edge pixel's gradient may differ from the mean of its line. */
const MIN_ALIGNMENT = 0.95;
/** As a share of the picture's diagonal. Shorter lines are mostly text, and imprecise in angle. */
const MIN_LENGTH_RATIO = 0.015;
/** The root-mean-square distance from a fitted line that is allowed: fixed, plus some curl. */
const MAX_RESIDUAL_PX = 0.3;
const MAX_RESIDUAL_PER_LENGTH = 0.003;

interface EdgePixel {
  /** Sub-pixel. */
  readonly position: Point;
  /** The unit gradient. */
  readonly normal: Point;
}

/** Sobel gradients of the green channel, which approximates luminance. */
function computeGradients({
  data,
  width,
  height,
}: RgbaPicture): Record<"x" | "y" | "magnitude", Float32Array> {
  const [x, y, magnitude] = [0, 1, 2].map(() => new Float32Array(width * height));
  const stride = width * 4;
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const centre = index * 4 + 1;
      const falling = data[centre + stride + 4] - data[centre - stride - 4];
      const rising = data[centre - stride + 4] - data[centre + stride - 4];
      x[index] = falling + rising + 2 * (data[centre + 4] - data[centre - 4]);
      y[index] = falling - rising + 2 * (data[centre + stride] - data[centre - stride]);
      magnitude[index] = Math.sqrt(x[index] ** 2 + y[index] ** 2);
    }
  }
  return { x, y, magnitude };
}

/** The local maxima of the gradient, by pixel index. */
function findEdgePixels(picture: RgbaPicture): Map<number, EdgePixel> {
  const { width } = picture;
  const { x, y, magnitude } = computeGradients(picture);
  const edgePixels = new Map<number, EdgePixel>();
  for (let index = width; index < magnitude.length - width; index++) {
    const peak = magnitude[index];
    if (peak < MIN_GRADIENT) continue;
    const isVerticalEdge = Math.abs(x[index]) > Math.abs(y[index]);
    const before = magnitude[index - (isVerticalEdge ? 1 : width)];
    const after = magnitude[index + (isVerticalEdge ? 1 : width)];
    if (peak <= before || peak < after) continue;
    // The vertex of the parabola through the three magnitudes.
    const shift = (after - before) / (2 * (2 * peak - before - after));
    edgePixels.set(index, {
      position: {
        x: (index % width) + 0.5 + (isVerticalEdge ? shift : 0),
        y: Math.floor(index / width) + 0.5 + (isVerticalEdge ? 0 : shift),
      },
      normal: { x: x[index] / peak, y: y[index] / peak },
    });
  }
  return edgePixels;
}

/** Removes from `edgePixels` the connected pixels that are aligned with the seed, and returns them. */
function extractAlignedRegion(
  edgePixels: Map<number, EdgePixel>,
  [seedIndex, seed]: [number, EdgePixel],
  width: number,
): Point[] {
  const neighbourOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const indexes = [seedIndex];
  const positions = [seed.position];
  let normalSum = seed.normal;
  edgePixels.delete(seedIndex);
  for (const index of indexes) {
    for (const offset of neighbourOffsets) {
      const neighbour = edgePixels.get(index + offset);
      if (!neighbour) continue;
      if (getDotProduct(neighbour.normal, normalSum) < MIN_ALIGNMENT * indexes.length) continue;
      edgePixels.delete(index + offset);
      indexes.push(index + offset);
      positions.push(neighbour.position);
      normalSum = addPoints(normalSum, neighbour.normal);
    }
  }
  return positions;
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
  const edgePixels = findEdgePixels(picture);
  const segments: Segment[] = [];
  for (const seed of edgePixels) {
    const region = extractAlignedRegion(edgePixels, seed, picture.width);
    const segment = region.length >= minPixelCount ? fitSegment(region) : null;
    if (segment) segments.push(segment);
  }
  return segments;
}
