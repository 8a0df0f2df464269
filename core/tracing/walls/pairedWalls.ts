import { getSum } from "../../math/statistics";
import { memoizeByArgument } from "../memoize";
import { PLAN_SIZE } from "../picture/frame";
import { uniteMasks, type Mask } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { findNetworkBands, getBandMass, joinBands } from "./bandNetwork";
import { findBands, getBandLength, sumBandLengths, type Band, type ThicknessPrior } from "./bands";
import {
  AXES,
  drawSquareEdges,
  findStraightEdges,
  STRIP_WIDTH,
  type EdgeCrossing,
} from "./straightEdges";
import { MIN_WALL_THICKNESS, type Drawing } from "./strokes";
import { removeTreads } from "./treads";

/** The best bands are walls for certain, up to this length and this share of all bands. */
const CERTAIN_WALLS = { maxLength: 1.75 * PLAN_SIZE, maxShare: 0.5 };
/** Thinner bands are often bold lines, and thicker ones furniture or rows of dimensions. */
const USUAL_THICKNESS = { min: 8, max: 24, falloff: 0.7 };
/** The same limits for one drawing, in thicknesses of its outer walls. */
const OWN_THICKNESS = { min: 1, max: 1.2, falloff: 1.5 };
/** The outer walls are the thickest, and make up at least this share of all walls. */
const OUTER_WALL_SHARE = 0.35;
/** In an enlarged picture, the two edges of one line are up to this far apart. */
const LINE_WIDTH_PER_BLUR = 2.7;
/** Squared paper and the grain of a scan give thousands of pairs that score below this share. */
const MIN_FACE_WEIGHT_SHARE = 0.05;
/** The scores at which a band is kept, can link others, and counts towards the thickness. */
const MIN_SCORE = { kept: 0.1, linked: 0.3, measured: 0.6 };
const UNLINKED_SCORE_FACTOR = 0.5;

export interface PairedWalls {
  /** Scores run from 0 to 1, which is that of a typical outer wall. */
  readonly bands: readonly Band[];
  /** The thickness of the outer walls. */
  readonly thickness: number;
  /** Covers the lines that run along an axis, whether or not they are paired. */
  readonly squareLines: Mask;
}

function createPrior({ min, max, falloff }: typeof USUAL_THICKNESS, unit: number): ThicknessPrior {
  return (thickness) =>
    thickness > max * unit
      ? ((max * unit) / thickness) ** falloff
      : Math.min(1, thickness / (min * unit));
}

/** The highest value of `key` such that the bands that reach it add up to `minTotal`, or 0. */
export function findLevel(
  bands: readonly Band[],
  key: "score" | "thickness" | "weight",
  getSize: (band: Band) => number,
  minTotal: number,
): number {
  let total = 0;
  const sortedBands = [...bands].sort((a, b) => b[key] - a[key]);
  return sortedBands.find((band) => (total += getSize(band)) >= minTotal)?.[key] ?? 0;
}

/** The weight that the faces of the certain walls reach. */
function estimateFaceWeight(strips: readonly EdgeCrossing[][]): number {
  const weights = Float32Array.from(strips.flat(), ({ weight }) => weight).sort();
  const { maxLength, maxShare } = CERTAIN_WALLS;
  const count = Math.min((2 * maxLength) / STRIP_WIDTH, maxShare * weights.length);
  return weights.at(-Math.ceil(count)) ?? 0;
}

function normalizeScores(bands: readonly Band[]): Band[] {
  const { maxLength, maxShare } = CERTAIN_WALLS;
  const length = Math.min(maxLength, maxShare * sumBandLengths(bands));
  const fullScore = findLevel(bands, "score", getBandLength, length);
  return bands
    .filter(({ score }) => score >= MIN_SCORE.kept * fullScore)
    .map((band) => ({ ...band, score: Math.min(1, band.score / fullScore) }));
}

function estimateThickness(bands: readonly Band[]): number {
  const walls = findNetworkBands(bands.filter(({ score }) => score >= MIN_SCORE.measured));
  const minMass = OUTER_WALL_SHARE * getSum(walls.map(getBandMass));
  return Math.round(findLevel(walls, "thickness", getBandMass, minMass));
}

function demoteUnlinkedBands(bands: readonly Band[]): Band[] {
  const linked = new Set(findNetworkBands(bands.filter(({ score }) => score >= MIN_SCORE.linked)));
  return bands.map((band) =>
    band.score < MIN_SCORE.linked || linked.has(band)
      ? band
      : { ...band, score: UNLINKED_SCORE_FACTOR * band.score },
  );
}

/** For each of `AXES`, the strips of the edges that may be the faces of walls. */
export const findWallEdges = memoizeByArgument(({ ink }: Drawing): EdgeCrossing[][][] =>
  AXES.map((axis) => findStraightEdges(ink, axis).map(removeTreads)),
);

/**
 * Reads walls as pairs of long parallel edges, whether they are hollow, hatched, layered or solid.
 * The edges are paired twice: to learn the walls' thickness, and then in favour of it.
 */
export function findPairedWalls(drawing: Drawing): PairedWalls | null {
  const strips = findWallEdges(drawing);
  const minThickness = Math.max(MIN_WALL_THICKNESS, LINE_WIDTH_PER_BLUR * drawing.blur);
  const minScore = MIN_FACE_WEIGHT_SHARE * estimateFaceWeight(strips.flat());
  const readBands = (getPrior: ThicknessPrior): Band[] =>
    normalizeScores(
      AXES.flatMap((axis, index) =>
        findBands(strips[index], axis, { minThickness, minScore, getPrior }),
      ),
    );
  const thickness = estimateThickness(readBands(createPrior(USUAL_THICKNESS, 1)));
  if (thickness === 0) return null;
  const bands = readBands(createPrior(OWN_THICKNESS, thickness));
  const crossings = AXES.map((axis, index) => drawSquareEdges(strips[index], axis, drawing.ink));
  const squareLines = dilateMask(crossings.reduce(uniteMasks), STRIP_WIDTH / 2);
  return { bands: joinBands(demoteUnlinkedBands(bands)), thickness, squareLines };
}
