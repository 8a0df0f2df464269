import { interpolatePoints, scalePoint, type Point } from "../geometry/point";
import { getPolygonEdges, type Polygon } from "../geometry/polygon";
import { getRightNormal, getSegmentLength, type Segment } from "../geometry/segment";
import type { Building } from "./outline/building";
import {
  containsPoint,
  getRuns,
  intersectMasks,
  thresholdRaster,
  uniteMasks,
  type Mask,
} from "./raster/mask";
import { erodeMask, openMask } from "./raster/morphology";
import { sampleSegment } from "./raster/sampling";
import type { SuggestedOpening } from "./types";
import { movePoint } from "./vectors";
import type { WallSpan } from "./walls/gaps";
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

/** What the search for openings needs to know of a drawing. */
export interface OpeningLayers {
  readonly walls: Mask;
  readonly thickness: number;
  /** Walls away from the outline, where a thin stroke is a partition and not a window. */
  readonly innerWalls: Mask;
  readonly symbols: Mask;
}

export function createOpeningLayers(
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
  return { walls, thickness, innerWalls, symbols: findSymbols(lines, walls) };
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

/** A door has one swing or nothing drawn. Two swings behind a line are usually casements. */
function guessKind(span: WallSpan, symbols: Mask): SuggestedOpening["kind"] {
  const length = getSegmentLength(span.segment);
  if (length < DOOR_LENGTH.min || length > DOOR_LENGTH.max) return "window";
  if (getSwingCoverage(symbols, span, 1) >= MIN_SYMBOL_COVERAGE) return "door";
  const withSills = { ...span, thickness: span.thickness + 2 * SILL_MARGIN };
  return getLineCoverage(symbols, withSills) >= MIN_SYMBOL_COVERAGE ? "window" : "door";
}

function findEdgeOpenings(layers: OpeningLayers, edge: Segment): SuggestedOpening[] {
  const normal = getNormalTowardsWall(edge, layers.walls);
  const points = sampleSegment(edge);
  const reach = Math.max(MIN_REACH, layers.thickness);
  const depths = points.map((point) => measureDepth(layers.walls, point, normal, reach));
  const wallDepth = [...depths].sort((a, b) => a - b)[
    Math.floor(WALL_DEPTH_QUANTILE * depths.length)
  ];
  const thickness = Math.min(layers.thickness, wallDepth);
  const gapFlags = Uint8Array.from(points, (point, index) =>
    Number(
      depths[index] <= MAX_OPENING_DEPTH_SHARE * thickness &&
        measureDepth(layers.innerWalls, point, normal, MIN_REACH) === 0,
    ),
  );
  const gaps = getRuns(thresholdRaster({ data: gapFlags, width: points.length, height: 1 }, 1));
  return gaps.flatMap(({ start, end }): SuggestedOpening[] => {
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
    return [{ segment: [from, to], kind: guessKind(span, layers.symbols) }];
  });
}

/** The stretches of the polygon's edges at which the wall is missing or thins to a line. */
export function findOpenings(layers: OpeningLayers, polygon: Polygon): SuggestedOpening[] {
  return getPolygonEdges(polygon).flatMap((edge) => findEdgeOpenings(layers, edge));
}
