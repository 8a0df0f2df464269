import { interpolatePoints, scalePoint, type Point } from "../geometry/point";
import { getPolygonEdges, type Polygon } from "../geometry/polygon";
import { getRightNormal, getSegmentLength, type Segment } from "../geometry/segment";
import {
  findGlazedPoints,
  findWallInteriors,
  type SampledFace,
  type WallInteriors,
} from "./glazing";
import type { Building } from "./outline/building";
import {
  containsPoint,
  createMask,
  getFlagRuns,
  intersectMasks,
  uniteMasks,
  type Mask,
} from "./raster/mask";
import { erodeMask, openMask } from "./raster/morphology";
import { sampleSegment } from "./raster/sampling";
import type { SuggestedOpening } from "./types";
import { movePoint } from "./vectors";
import type { WallSpan } from "./walls/gaps";
import type { Drawing } from "./walls/strokes";
import { findSymbols, getLineCoverage, getSwingCoverage } from "./walls/symbols";

/** Walls are looked for at least this far to either side of an edge. */
const MIN_REACH = 6;
/** An edge's wall is as thick as this quantile of its depths, even if most of it is glass. */
const WALL_DEPTH_QUANTILE = 0.85;
const MAX_OPENING_DEPTH_SHARE = 0.4;
/** A gap at the end of an edge has only one jamb, and may come from a loosely placed corner. */
const MIN_LENGTH = { betweenJambs: 16, atCorner: 30 };
const DOOR_LENGTH = { min: 30, max: 150 };
const MIN_SYMBOL_COVERAGE = 0.8;
/** A window's lines can lie just outside the faces of its wall. */
const SILL_MARGIN = 2;
/** The middle of a wall, which a pane runs along and a threshold leaves blank. */
const GLAZING = { thicknessShare: 0.4, minCoverage: 0.5 };
/** With this share of its openings glazed, a drawing would show glazing in any window. */
const MIN_GLAZED_SHARE = 0.75;

/** What the search for openings needs to know of a drawing. */
export interface OpeningLayers {
  readonly walls: Mask;
  readonly thickness: number;
  /** Walls away from the outline, where a thin stroke is a partition and not a window. */
  readonly innerWalls: Mask;
  readonly symbols: Mask;
  readonly interiors: WallInteriors;
}

interface SampledEdge extends SampledFace {
  readonly segment: Segment;
}

interface WallOpening {
  /** On the polygon's edge. */
  readonly segment: Segment;
  readonly span: WallSpan;
}

export function createOpeningLayers(
  { thinLines, blur }: Drawing,
  { layers, footprint }: Building,
  allWalls: Mask,
): OpeningLayers {
  const { thickness, lines } = layers;
  const innerWalls = intersectMasks(allWalls, erodeMask(footprint, thickness + MIN_REACH));
  // Where a pen has thinned, the stroke is too narrow to be in `layers.walls`.
  const thinnedWalls = intersectMasks(
    allWalls,
    openMask(layers.strokes, MAX_OPENING_DEPTH_SHARE * thickness),
  );
  const walls = uniteMasks(uniteMasks(layers.walls, thinnedWalls), innerWalls);
  // Filling a hollow wall also fills its windows, so there the panes lie inside `walls`.
  // In an enlarged picture, hatching and a wall's layers blur into what look like panes.
  const canResolvePanes = layers.style === "hollow" && blur === 1;
  const interiors = findWallInteriors(canResolvePanes ? walls : createMask(walls), thinLines);
  const symbols = uniteMasks(findSymbols(lines, walls), interiors.lines);
  return { walls, thickness, innerWalls, symbols, interiors };
}

/** The thickest stroke that a cut along `normal` meets within `reach` of `point`. */
function measureDepth(walls: Mask, point: Point, normal: Point, reach: number): number {
  let depth = 0;
  let runLength = 0;
  for (let offset = -reach; offset <= reach; offset++) {
    runLength = containsPoint(walls, movePoint(point, normal, offset)) ? runLength + 1 : 0;
    depth = Math.max(depth, runLength);
  }
  return depth;
}

/** The wall is inside an outline and outside a room. */
function getNormalTowardsWall(edge: Segment, walls: Mask): Point {
  const normal = getRightNormal(edge);
  const points = sampleSegment(edge);
  const countHits = (offset: number): number =>
    points.filter((point) => containsPoint(walls, movePoint(point, normal, offset))).length;
  return scalePoint(normal, countHits(2) >= countHits(-2) ? 1 : -1);
}

function isGlazed({ segment, thickness }: WallSpan, symbols: Mask): boolean {
  const core = { segment, thickness: GLAZING.thicknessShare * thickness };
  return getLineCoverage(symbols, core) >= GLAZING.minCoverage;
}

/**
 * A door has one swing, nothing drawn, or a threshold without the glazing that the drawing's windows
 * have. Two swings behind a line are usually casements.
 */
function guessKind(
  span: WallSpan,
  symbols: Mask,
  areWindowsGlazed: boolean,
): SuggestedOpening["kind"] {
  const length = getSegmentLength(span.segment);
  if (length < DOOR_LENGTH.min || length > DOOR_LENGTH.max) return "window";
  if (getSwingCoverage(symbols, span, 1) >= MIN_SYMBOL_COVERAGE) return "door";
  if (areWindowsGlazed && !isGlazed(span, symbols)) return "door";
  const withSills = { ...span, thickness: span.thickness + 2 * SILL_MARGIN };
  return getLineCoverage(symbols, withSills) >= MIN_SYMBOL_COVERAGE ? "window" : "door";
}

function findEdgeOpenings(
  layers: OpeningLayers,
  { segment: edge, points, normal }: SampledEdge,
  glazedPoints: ReadonlySet<Point>,
): WallOpening[] {
  const reach = Math.max(MIN_REACH, layers.thickness);
  const depths = points.map((point) => measureDepth(layers.walls, point, normal, reach));
  const wallDepth = [...depths].sort((a, b) => a - b)[
    Math.floor(WALL_DEPTH_QUANTILE * depths.length)
  ];
  const thickness = Math.min(layers.thickness, wallDepth);
  const gapFlags = points.map(
    (point, index) =>
      (depths[index] <= MAX_OPENING_DEPTH_SHARE * thickness || glazedPoints.has(point)) &&
      measureDepth(layers.innerWalls, point, normal, MIN_REACH) === 0,
  );
  return getFlagRuns(gapFlags).flatMap(({ start, end }): WallOpening[] => {
    const jambCount = Number(start > 0) + Number(end < points.length);
    if (end - start < (jambCount === 2 ? MIN_LENGTH.betweenJambs : MIN_LENGTH.atCorner)) return [];
    const from = interpolatePoints(...edge, start / points.length);
    const to = interpolatePoints(...edge, end / points.length);
    const span: WallSpan = {
      segment: [movePoint(from, normal, thickness / 2), movePoint(to, normal, thickness / 2)],
      thickness: Math.max(thickness, MIN_REACH),
    };
    // An edge drawn across open floor has neither a jamb nor a line along it.
    if (jambCount === 0 && getLineCoverage(layers.symbols, span) < MIN_SYMBOL_COVERAGE) return [];
    return [{ segment: [from, to], span }];
  });
}

/** The stretches of the polygon's edges at which the wall is missing, a line or glazed. */
export function findOpenings(layers: OpeningLayers, polygon: Polygon): SuggestedOpening[] {
  const { walls, thickness, symbols, interiors } = layers;
  const edges = getPolygonEdges(polygon).map((segment) => ({
    segment,
    points: sampleSegment(segment),
    normal: getNormalTowardsWall(segment, walls),
  }));
  const glazedPoints = findGlazedPoints(edges, thickness, interiors);
  const openings = edges.flatMap((edge) => findEdgeOpenings(layers, edge, glazedPoints));
  const glazedCount = openings.filter(({ span }) => isGlazed(span, symbols)).length;
  const areWindowsGlazed = glazedCount >= MIN_GLAZED_SHARE * openings.length;
  return openings.map(({ segment, span }) => ({
    segment,
    kind: guessKind(span, symbols, areWindowsGlazed),
  }));
}
