import { findMinimum } from "../../../math/scalar";
import { getFlagRuns } from "../../raster/mask";
import { getCoreRows } from "./bands";
import type { Stretch } from "./stretches";
import { getCrossingShare, type Wall } from "./walls";

const JAMB = { minShare: 0.9, maxWidth: 14, cornerClearance: 2, openingClearance: 8 };
/** A dimension line or a partition goes on past the far face, by these numbers of rows. */
const CONTINUATION = { minDepth: 4, maxDepth: 14, minShare: 0.8 };
const THRESHOLD_LENGTH = { min: 20, max: 220 };
const SNAP_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, 4];

function findJambColumns({ jambShares, start, end, rows, faceRow, thickness }: Wall): number[] {
  const { minDepth, maxDepth, minShare } = CONTINUATION;
  const floorRows = rows.slice(0, faceRow + thickness + maxDepth).slice(minDepth - maxDepth);
  return getFlagRuns(jambShares.map((share) => share >= JAMB.minShare))
    .filter((run) => run.end - run.start <= JAMB.maxWidth)
    .map((run) => Math.floor((run.start + run.end) / 2))
    .filter((column) => Math.min(column - start, end - column) > JAMB.cornerClearance)
    .filter((column) => getCrossingShare(floorRows, column) < minShare);
}

/** The openings that are drawn as no more than two lines across a wall that has no hatching. */
export function findThresholds(wall: Wall, openings: readonly Stretch[]): Stretch[] {
  const columns = findJambColumns(wall);
  const thresholds: Stretch[] = [];
  columns.slice(1).forEach((end, index) => {
    const start = columns[index];
    const isClear = [...openings, ...thresholds].every(
      (other) => Math.max(other.start - end, start - other.end) > JAMB.openingClearance,
    );
    if (isClear && end - start >= THRESHOLD_LENGTH.min && end - start <= THRESHOLD_LENGTH.max) {
      thresholds.push({ wall, start, end });
    }
  });
  return thresholds;
}

/** Moves each end of `stretch`, which is only known to a few columns, onto the line of its jamb. */
export function snapToJambs({ wall, start, end }: Stretch): Stretch {
  const coreRows = getCoreRows(wall, wall);
  const isInside = (column: number): boolean => column > 0 && column < wall.face.points.length;
  const snapColumn = (column: number): number => {
    const candidates = isInside(column) ? SNAP_OFFSETS.map((offset) => column + offset) : [];
    const getScore = (candidate: number): number =>
      getCrossingShare(coreRows, candidate - 1, 1) + getCrossingShare(coreRows, candidate, 1);
    return findMinimum(candidates.filter(isInside), (candidate) => -getScore(candidate)) ?? column;
  };
  return { wall, start: snapColumn(start), end: snapColumn(end) };
}
