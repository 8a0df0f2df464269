import type { Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { simplifyContour } from "../raster/contours";

/** A slanted side has one more free parameter than a square one, so it costs more. */
const SLANT_COST_FACTOR = 1.8;
/** Just above the staircase error of a digitised straight line. */
const BREAKPOINT_TOLERANCE = 1.1;

/** Sums over the contour's points before `index`. */
interface Moments {
  index: number;
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
}

function getBreakpointMoments(path: Point[]): Moments[] {
  const breakpoints = new Set(simplifyContour(path, BREAKPOINT_TOLERANCE));
  const sums: Moments = { index: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  const moments: Moments[] = [];
  for (const point of path) {
    if (breakpoints.has(point)) moments.push({ ...sums });
    sums.index++;
    sums.x += point.x;
    sums.y += point.y;
    sums.xx += point.x * point.x;
    sums.xy += point.x * point.y;
    sums.yy += point.y * point.y;
  }
  return moments;
}

/** The squared error of the best square or slanted line between two breakpoints, plus its cost. */
function getStretchCost(start: Moments, end: Moments, sideCost: number): number {
  const count = end.index - start.index;
  const sumX = end.x - start.x;
  const sumY = end.y - start.y;
  const xx = end.xx - start.xx - (sumX * sumX) / count;
  const xy = end.xy - start.xy - (sumX * sumY) / count;
  const yy = end.yy - start.yy - (sumY * sumY) / count;
  const slantError = (xx + yy - Math.sqrt((xx - yy) ** 2 + 4 * xy * xy)) / 2;
  return Math.min(Math.min(xx, yy) + sideCost, slantError + SLANT_COST_FACTOR * sideCost);
}

/**
 * Splits a closed contour into nearly straight stretches. Dynamic programming minimises the total
 * squared distance from the fitted lines plus `sideCost` for each stretch.
 */
export function splitContour(contour: readonly Point[], sideCost: number): Point[][] {
  // An extreme point is a corner. The odd slope avoids a tie along a 45° wall.
  const corner = findMinimum(contour, ({ x, y }) => x + 0.7 * y) ?? contour[0];
  const cornerIndex = contour.indexOf(corner);
  const path = [...contour.slice(cornerIndex), ...contour.slice(0, cornerIndex + 1)];
  const moments = getBreakpointMoments(path);
  const costs = new Float64Array(moments.length).fill(Infinity, 1);
  const predecessors = new Int32Array(moments.length);
  for (let end = 1; end < moments.length; end++) {
    for (let start = 0; start < end; start++) {
      const cost = costs[start] + getStretchCost(moments[start], moments[end], sideCost);
      if (cost >= costs[end]) continue;
      costs[end] = cost;
      predecessors[end] = start;
    }
  }
  const stretches: Point[][] = [];
  for (let end = moments.length - 1; end > 0; end = predecessors[end]) {
    stretches.unshift(path.slice(moments[predecessors[end]].index, moments[end].index + 1));
  }
  return stretches;
}
