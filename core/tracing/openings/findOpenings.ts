import { interpolatePoints, type Point } from "../../geometry/point";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import type { Segment } from "../../geometry/segment";
import { getQuantile } from "../../math/statistics";
import { containsPoint, getFlagRuns, type Mask } from "../raster/mask";
import type { Run } from "../raster/raster";
import type { SuggestedOpening } from "../types";
import { movePoint } from "../vectors";
import type { WallSpan } from "../walls/gaps";
import { hasLine, hasSwing } from "../walls/symbols";
import { sampleFace, type SampledFace } from "./faces";
import { guessKinds } from "./guessKinds";
import { findJambedPoints } from "./jambs";
import { MAX_OPENING_DEPTH_SHARE, MIN_REACH, type OpeningLayers } from "./openingLayers";
import { findOddSectionPoints } from "./sections";
import { findSlitPoints } from "./slits";

/** An edge's wall is as thick as this quantile of its depths, even if most of it is glass. */
const WALL_DEPTH_QUANTILE = 0.85;
/** A wall that thins only to this share needs a door's or a window's symbol in the recess. */
const MAX_RECESS_DEPTH_SHARE = 0.6;
/** A gap at the end of an edge has only one jamb, and may come from a loosely placed corner. */
const MIN_LENGTH = { betweenJambs: 16, atCorner: 30 };
/** A dimension line or a glazing bar does not divide an opening in two. */
const MAX_INTERRUPTION_LENGTH = 5;

interface WallOpening {
  readonly run: Run;
  readonly jambCount: number;
  /** On the polygon's edge. */
  readonly segment: Segment;
  readonly span: WallSpan;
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

/** For each point of the face, whether it is in `marked` or in a short break between two that are. */
function flagPoints({ points }: SampledFace, marked: ReadonlySet<Point>): boolean[] {
  const flags = points.map((point) => marked.has(point));
  for (const { start, end } of getFlagRuns(flags.map((flag) => !flag))) {
    const isBreak = start > 0 && end < flags.length && end - start <= MAX_INTERRUPTION_LENGTH;
    if (isBreak) flags.fill(true, start, end);
  }
  return flags;
}

/** The runs of `flags` that are long enough to be openings in a wall of `thickness`. */
function toOpenings(
  { segment: edge, points, normal }: SampledFace,
  thickness: number,
  flags: readonly boolean[],
): WallOpening[] {
  return getFlagRuns(flags).flatMap((run): WallOpening[] => {
    const { start, end } = run;
    const jambCount = Number(start > 0) + Number(end < points.length);
    if (end - start < (jambCount === 2 ? MIN_LENGTH.betweenJambs : MIN_LENGTH.atCorner)) return [];
    const from = interpolatePoints(...edge, start / points.length);
    const to = interpolatePoints(...edge, end / points.length);
    const span: WallSpan = {
      segment: [movePoint(from, normal, thickness / 2), movePoint(to, normal, thickness / 2)],
      thickness: Math.max(thickness, MIN_REACH),
    };
    return [{ run, jambCount, segment: [from, to], span }];
  });
}

function hasSymbol(symbols: Mask, span: WallSpan): boolean {
  return hasLine(symbols, span) || hasSwing(symbols, span, "single");
}

/** In hollow walls a slit needs a symbol, because a party wall can lack the others' hatching. */
function findOpenSlitPoints(faces: readonly SampledFace[], layers: OpeningLayers): Point[] {
  const slitPoints = new Set(findSlitPoints(faces, layers));
  if (layers.style !== "hollow") return [...slitPoints];
  return faces.flatMap((face) =>
    toOpenings(face, layers.thickness, flagPoints(face, slitPoints))
      .filter(({ span }) => hasSymbol(layers.symbols, span))
      .flatMap(({ run }) => face.points.slice(run.start, run.end)),
  );
}

function isOpening({ jambCount, span }: WallOpening, { style, symbols }: OpeningLayers): boolean {
  // A hollow wall that went unfilled, or a break line, looks like glazing that runs into a corner.
  if (style === "hollow") return jambCount === 2 || hasSwing(symbols, span, "single");
  // An edge drawn across open floor has neither a jamb nor a line along it.
  return jambCount > 0 || hasLine(symbols, span);
}

function findFaceOpenings(
  layers: OpeningLayers,
  face: SampledFace,
  glazedPoints: ReadonlySet<Point>,
): WallOpening[] {
  const { walls, innerWalls, railings, symbols, thickness: maxThickness } = layers;
  const { points, normal } = face;
  const reach = Math.max(MIN_REACH, maxThickness);
  const depths = points.map((point) => measureDepth(walls, point, normal, reach));
  // An edge that is all opening has no depth of its own.
  const thickness = Math.min(maxThickness, getQuantile(depths, WALL_DEPTH_QUANTILE) || Infinity);
  const glazedFlags = flagPoints(face, glazedPoints);
  const findThinStretches = (maxDepthShare: number): WallOpening[] =>
    toOpenings(
      face,
      thickness,
      points.map(
        (point, index) =>
          (depths[index] <= maxDepthShare * thickness || glazedFlags[index]) &&
          !containsPoint(railings, point) &&
          measureDepth(innerWalls, point, normal, MIN_REACH) === 0,
      ),
    );
  const gaps = findThinStretches(MAX_OPENING_DEPTH_SHARE).filter((gap) => isOpening(gap, layers));
  const recesses = findThinStretches(MAX_RECESS_DEPTH_SHARE).filter(
    ({ run, jambCount, span }) =>
      jambCount === 2 &&
      !gaps.some((gap) => gap.run.start >= run.start && gap.run.end <= run.end) &&
      hasSymbol(symbols, span),
  );
  return [...gaps, ...recesses].sort((a, b) => a.run.start - b.run.start);
}

/** The stretches of the polygon's edges at which the wall is missing, thin or glazed. */
export function findOpenings(layers: OpeningLayers, polygon: Polygon): SuggestedOpening[] {
  const faces = getPolygonEdges(polygon).map((edge) => sampleFace(edge, layers.walls));
  const glazedPoints = new Set([
    ...(layers.style === "hollow" ? findOddSectionPoints(faces, layers) : []),
    ...findOpenSlitPoints(faces, layers),
    ...findJambedPoints(faces, layers),
  ]);
  const openings = faces.flatMap((face) => findFaceOpenings(layers, face, glazedPoints));
  const kinds = guessKinds(
    openings.map(({ span }) => span),
    layers,
  );
  return openings.map(({ segment }, index) => ({ segment, kind: kinds[index] }));
}
