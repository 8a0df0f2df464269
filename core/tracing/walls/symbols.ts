import { getUnitVector } from "../../geometry/angle";
import { scalePoint, type Point } from "../../geometry/point";
import { getRightNormal, getSegmentDirection, getSegmentLength } from "../../geometry/segment";
import { getFlagRuns, isPixelSet, subtractMasks, type Mask } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { sampleSegment } from "../raster/sampling";
import { movePoint } from "../vectors";
import type { WallSpan } from "./gaps";

/** Keeps the blurred edge of a wall from passing as a line beside it. */
const WALL_CLEARANCE = 2;
const MIN_COVERAGE = { symbol: 0.8, unbroken: 0.97 };
/** A window's lines can lie just outside the faces of its wall. */
const SILL_MARGIN = 2;
/** 8° to 60°: past the jamb, and short of the open leaf and any wall behind it. */
const ARC_SAMPLES = Array.from({ length: 14 }, (_, index) => getUnitVector(8 + 4 * index));
/** 9° to 81°. */
export const QUARTER_ARC = Array.from({ length: 19 }, (_, index) => getUnitVector(9 + 4 * index));
/** The frame makes a leaf narrower than its opening. */
const LEAF_RADIUS = { minShare: 0.82, maxShare: 1.08, step: 1.5 };
/** A swing is empty inside. Hatching and text, which match any arc, are not. */
const CLUTTER = { radiusShares: [0.5, 0.65], allowedCoverage: 0.3 };

/** The shares of an opening that the leaves hinged at its start and at its end can take. */
const LEAF_SHARES = {
  single: [
    [1, 0],
    [0, 1],
  ],
  besideFixedPanel: [
    [3 / 4, 0],
    [0, 3 / 4],
  ],
  double: [[1 / 2, 1 / 2]],
  unequal: [
    [2 / 3, 1 / 3],
    [1 / 3, 2 / 3],
  ],
};

type Leaves = keyof typeof LEAF_SHARES;

export interface Swing {
  readonly hinge: Point;
  /** The directions of the leaf when it is shut, and when it is open. */
  readonly shut: Point;
  readonly open: Point;
}

/** The lines that are not walls, thickened so that a sample may be a pixel off. */
export function findSymbols(lines: Mask, walls: Mask): Mask {
  return dilateMask(subtractMasks(lines, dilateMask(walls, WALL_CLEARANCE)), 1);
}

/** For each pixel across the span, the share of its length that is drawn there. */
function getLineProfile(symbols: Mask, { segment, thickness }: WallSpan): number[] {
  const normal = getRightNormal(segment);
  const points = sampleSegment(segment, 2).slice(1, -1);
  const coverages: number[] = [];
  for (let offset = -thickness / 2; offset <= thickness / 2; offset++) {
    let hitCount = 0;
    for (const { x, y } of points) {
      if (isPixelSet(symbols, x + normal.x * offset, y + normal.y * offset)) hitCount++;
    }
    coverages.push(hitCount / Math.max(1, points.length));
  }
  return coverages;
}

/** The greatest share of the span's length that one line inside it runs along, as in a window. */
export function getLineCoverage(symbols: Mask, span: WallSpan): number {
  return Math.max(...getLineProfile(symbols, span));
}

/** The number of unbroken lines along the span. */
export function countLines(symbols: Mask, span: WallSpan): number {
  const flags = getLineProfile(symbols, span).map((coverage) => coverage >= MIN_COVERAGE.unbroken);
  return getFlagRuns(flags).length;
}

function addSills({ segment, thickness }: WallSpan): WallSpan {
  return { segment, thickness: thickness + 2 * SILL_MARGIN };
}

export function hasLine(symbols: Mask, span: WallSpan): boolean {
  return getLineCoverage(symbols, addSills(span)) >= MIN_COVERAGE.symbol;
}

export function hasGlazing(lines: Mask, span: WallSpan): boolean {
  return countLines(lines, addSills(span)) >= 2;
}

/**
 * The share of `samples`, which are unit vectors along an arc, that are drawn at `radius`, or 0 if
 * that is under `minCoverage`.
 */
export function getArcCoverage(
  symbols: Mask,
  { hinge, shut, open }: Swing,
  radius: number,
  samples: readonly Point[],
  minCoverage = 0,
): number {
  let hitCount = samples.length;
  for (const { x: sin, y: cos } of samples) {
    const x = hinge.x + radius * (shut.x * cos + open.x * sin);
    const y = hinge.y + radius * (shut.y * cos + open.y * sin);
    if (isPixelSet(symbols, x, y)) continue;
    hitCount--;
    if (hitCount < minCoverage * samples.length) return 0;
  }
  return hitCount / samples.length;
}

/** Tries the hinge at both faces of the wall and between them. */
function getLeafCoverage(
  symbols: Mask,
  { hinge, shut, open }: Swing,
  width: number,
  thickness: number,
  samples: readonly Point[],
): number {
  const { minShare, maxShare, step } = LEAF_RADIUS;
  let bestCoverage = 0;
  for (const offset of [-thickness / 2, 0, thickness / 2]) {
    const swing = { hinge: movePoint(hinge, open, offset), shut, open };
    let coverage = 0;
    for (let radius = minShare * width; radius <= maxShare * width; radius += step) {
      const arcCoverage = getArcCoverage(symbols, swing, radius, samples, MIN_COVERAGE.symbol);
      coverage = Math.max(coverage, arcCoverage);
    }
    if (coverage === 0) continue;
    const clutter = Math.min(
      ...CLUTTER.radiusShares.map((share) =>
        getArcCoverage(symbols, swing, share * width, samples),
      ),
    );
    const penalty = Math.max(0, clutter - CLUTTER.allowedCoverage);
    bestCoverage = Math.max(bestCoverage, coverage - penalty);
  }
  return bestCoverage;
}

/** How much of the arcs of a door with `leaves` is drawn at the span: up to 1, or 0 if little. */
export function getSwingCoverage(
  symbols: Mask,
  { segment, thickness }: WallSpan,
  leaves: Leaves,
  samples: readonly Point[] = ARC_SAMPLES,
): number {
  const forward = getSegmentDirection(segment);
  const normal = getRightNormal(segment);
  const length = getSegmentLength(segment);
  let bestCoverage = 0;
  for (const open of [normal, scalePoint(normal, -1)]) {
    const swings = [
      { hinge: segment[0], shut: forward, open },
      { hinge: segment[1], shut: scalePoint(forward, -1), open },
    ];
    for (const shares of LEAF_SHARES[leaves]) {
      const coverages = shares.map((share, index) =>
        share === 0
          ? 1
          : getLeafCoverage(symbols, swings[index], share * length, thickness, samples),
      );
      bestCoverage = Math.max(bestCoverage, Math.min(...coverages));
    }
  }
  return bestCoverage;
}

export function hasSwing(symbols: Mask, span: WallSpan, leaves: Leaves): boolean {
  return getSwingCoverage(symbols, span, leaves) >= MIN_COVERAGE.symbol;
}
