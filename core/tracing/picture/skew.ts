import { getUnitVector } from "../../geometry/angle";
import type { Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { getRuns, thresholdRaster } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";

/** An edge counts once for each step of its contrast, so walls outvote hatching and tiles. */
const CONTRAST_STEP = 50;
const MAX_SAMPLE_COUNT = 4000;
const ROUGH_SAMPLE_COUNT = 2000;
/** Its multiples spread evenly over [0, 1) without a period that could alias with the pixel grid. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

function getFraction(value: number): number {
  return value - Math.floor(value);
}

function listEdgeIndexes(ink: Raster): number[] {
  const { data, width, height } = ink;
  const indexes: number[] = [];
  const nearInk = dilateMask(thresholdRaster(ink, CONTRAST_STEP / 2), 1);
  for (const { y, start, end } of getRuns(nearInk)) {
    if (y === 0 || y === height - 1) continue;
    const endIndex = y * width + Math.min(end, width - 1);
    for (let index = y * width + Math.max(start, 1); index < endIndex; index++) {
      const contrast =
        Math.abs(data[index + 1] - data[index - 1]) +
        Math.abs(data[index + width] - data[index - width]);
      for (let level = CONTRAST_STEP; level <= contrast; level += CONTRAST_STEP) {
        indexes.push(index);
      }
    }
  }
  return indexes;
}

function sampleEdgePoints(ink: Raster): Point[] {
  const { width } = ink;
  const indexes = listEdgeIndexes(ink);
  return Array.from({ length: Math.min(indexes.length, MAX_SAMPLE_COUNT) }, (_, sample) => {
    const index = indexes[Math.floor(getFraction(sample * GOLDEN_RATIO) * indexes.length)];
    // Without the sub-pixel offsets, the pixel grid itself would score as lines at 0° and 45°.
    return {
      x: (index % width) + getFraction(sample * Math.SQRT2),
      y: Math.floor(index / width) + getFraction(sample * Math.E),
    };
  });
}

/** The number of pairs of points that share a row or a column of a grid turned by `angleDeg`. */
function countAlignedPairs(points: readonly Point[], angleDeg: number, radius: number): number {
  const { x: sin, y: cos } = getUnitVector(angleDeg);
  const columns = new Uint16Array(2 * radius);
  const rows = new Uint16Array(2 * radius);
  let pairCount = 0;
  for (const { x, y } of points) {
    pairCount += columns[(x * cos - y * sin + radius) | 0]++;
    pairCount += rows[(x * sin + y * cos + radius) | 0]++;
  }
  return pairCount;
}

/** The angle by which `rotatePoint` turns the picture's axes onto the drawing's main axes. */
export function estimateSkew(ink: Raster): number {
  const points = sampleEdgePoints(ink);
  const searchAround = (
    sample: readonly Point[],
    centreDeg: number,
    stepDeg: number,
    stepCount: number,
  ): number => {
    const angles = [centreDeg];
    for (let step = 1; step <= stepCount; step++) {
      angles.push(centreDeg + step * stepDeg, centreDeg - step * stepDeg);
    }
    const radius = ink.width + ink.height;
    return findMinimum(angles, (angle) => -countAlignedPairs(sample, angle, radius)) ?? centreDeg;
  };
  const roughAngleDeg = searchAround(points.slice(0, ROUGH_SAMPLE_COUNT), 0, 0.5, 90);
  return searchAround(points, roughAngleDeg, 0.05, 10);
}
