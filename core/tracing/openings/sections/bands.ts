import { findMinimum } from "../../../math/scalar";
import { getSum } from "../../../math/statistics";
import { EDGE_ROW, ROW_COUNT, type Strip } from "./strips";

/** A face has paper at these distances beyond it. `halfTone` scores half as much as a black line. */
const FACE = { paperDistances: [3, 4], halfTone: 60 };
/** Most of a face's score is shared with the next rows, since a scanned line wanders. */
const NEIGHBOUR_WEIGHT = 0.7;
const NEAR_FACE = { minRow: 5, maxRow: EDGE_ROW + 14, penaltyPerRow: 0.04 };
const THICKNESS = { min: 6, max: 52, penaltyPerRow: 0.008, tolerance: 2 };
/** A deeper line is the far face if it scores this share of the best, which is then only a layer. */
const LAYER = { minDistance: 3, maxDistance: 18, minShare: { plan: 0.7, strip: 0.85 } };
/** A strip has the plan's usual thickness unless it clearly shows another. */
const OTHER_THICKNESS = { minScore: 0.2, minRatio: 2.5 };

/** The rows of a strip that its wall covers. */
export interface Band {
  readonly faceRow: number;
  /** The far face is this many rows deeper. */
  readonly thickness: number;
}

/** For each row, from 0 to 1, how much of it is a line with paper on its `side`. */
function scoreFaces({ profiles }: Strip, side: 1 | -1): number[] {
  const [near, far] = FACE.paperDistances;
  const scores = new Array<number>(ROW_COUNT).fill(0);
  const contrasts = new Float32Array(ROW_COUNT);
  for (const profile of profiles) {
    for (let row = far; row < ROW_COUNT - far; row++) {
      const paper = Math.max(profile[row + side * near], profile[row + side * far]);
      contrasts[row] = Math.max(0, profile[row] - paper) / (profile[row] + FACE.halfTone);
    }
    for (let row = 1; row < ROW_COUNT - 1; row++) {
      const best = Math.max(contrasts[row - 1], contrasts[row], contrasts[row + 1]);
      scores[row] += NEIGHBOUR_WEIGHT * best + (1 - NEIGHBOUR_WEIGHT) * contrasts[row];
    }
  }
  return scores.map((score) => score / profiles.length);
}

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function findBestInteger(min: number, max: number, getScore: (value: number) => number): number {
  return findMinimum(listIntegers(min, max), (value) => -getScore(value)) ?? min;
}

function findFaceRow(strip: Strip): number {
  const { minRow, maxRow, penaltyPerRow } = NEAR_FACE;
  const scores = scoreFaces(strip, -1);
  return findBestInteger(
    minRow,
    maxRow,
    (row) => scores[row] * (1 - penaltyPerRow * Math.abs(row - EDGE_ROW)),
  );
}

/** `scores` are those of the far face, by thickness. */
function selectThickness(scores: readonly number[], minLayerShare: number): number {
  const { min, max, penaltyPerRow } = THICKNESS;
  const getScore = (thickness: number): number =>
    scores[thickness] * (1 - penaltyPerRow * thickness);
  const best = findBestInteger(min, max, getScore);
  const deeperFaces = listIntegers(
    best + LAYER.minDistance,
    Math.min(max, best + LAYER.maxDistance),
  ).filter(
    (thickness) =>
      getScore(thickness) >= minLayerShare * getScore(best) &&
      scores[thickness] >= Math.max(scores[thickness - 1], scores[thickness + 1]),
  );
  return deeperFaces.at(-1) ?? best;
}

/** Finds the two faces of each strip's wall from its lines alone, whatever lies between them. */
export function findBands(strips: readonly Strip[]): Band[] {
  const faceRows = strips.map(findFaceRow);
  const stripScores = strips.map((strip, index) => scoreFaces(strip, 1).slice(faceRows[index]));
  const planScores = listIntegers(0, THICKNESS.max + 1).map((thickness) =>
    getSum(strips.map(({ profiles }, index) => profiles.length * stripScores[index][thickness])),
  );
  const planThickness = selectThickness(planScores, LAYER.minShare.plan);
  return stripScores.map((scores, index) => {
    const own = selectThickness(scores, LAYER.minShare.strip);
    const usual = findBestInteger(
      planThickness - THICKNESS.tolerance,
      planThickness + THICKNESS.tolerance,
      (thickness) => scores[thickness],
    );
    const minScore = Math.max(OTHER_THICKNESS.minScore, OTHER_THICKNESS.minRatio * scores[usual]);
    return { faceRow: faceRows[index], thickness: scores[own] > minScore ? own : usual };
  });
}

/** The rows between the lines of the two faces. */
export function getCoreRows({ rows }: Strip, { faceRow, thickness }: Band): Uint8Array[] {
  const margin = Math.min(2, Math.floor(thickness / 3));
  return rows.slice(faceRow + margin, faceRow + thickness - margin + 1);
}
