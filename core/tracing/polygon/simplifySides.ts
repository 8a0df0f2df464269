import { getCrossProduct, getDistance, getDotProduct, type Point } from "../../geometry/point";
import { getSegmentDirection, getSegmentLength } from "../../geometry/segment";
import { fitSide, getDistanceToSide, getSideSegment, intersectSides, type Side } from "./side";

/** A recess has three sides. */
const MAX_SKIPPED_COUNT = 3;
const MIN_SIDE_COUNT = 4;
const MIN_PARALLEL_COSINE = 0.9;
const MIN_CORNER_SINE = 0.5;
/** Shares of `Tolerance.detail`: between parallel sides, and along a line drawn by hand. */
const MAX_STEP_SHARE = 0.35;
const MAX_WOBBLE_SHARE = 0.55;
/** The largest chamfer that is replaced by a corner. */
const CHAMFER = { widthPerDetail: 1.6, bluntedWidthPerRecessDepth: 2, depthPerWidth: 0.45 };
/** Beyond this ratio of lengths, the recess is the wall and its neighbours are piers. */
const MAX_RECESS_LENGTH_RATIO = 2;
/** A short side must not tilt a long one. */
const MIN_BEND_LENGTH_RATIO = 0.25;

export interface Tolerance {
  /** The size of the smallest feature that is worth a side of its own. */
  readonly detail: number;
  /** The depth of the deepest recess or bump that a straight wall runs past. */
  readonly recessDepth: number;
}

/** Two sides and the sides between them. */
interface Sequence {
  readonly first: Side;
  readonly skipped: readonly Side[];
  readonly last: Side;
}

function getSideLength(side: Side): number {
  return getSegmentLength(getSideSegment(side));
}

/** One side in place of two that lie on one line, with at most a shallow recess between them. */
function mergeCollinear({ first, skipped, last }: Sequence, tolerance: Tolerance): Side[] | null {
  if (getDotProduct(first.direction, last.direction) < MIN_PARALLEL_COSINE) return null;
  const [longer, shorter] =
    getSideLength(first) > getSideLength(last) ? [first, last] : [last, first];
  const maxStep =
    (intersectSides(first, last) ? MAX_WOBBLE_SHARE : MAX_STEP_SHARE) * tolerance.detail;
  if (getSideSegment(shorter).some((end) => getDistanceToSide(end, longer) > maxStep)) return null;
  const wallPoints = [...first.points, ...last.points];
  const recessPoints = skipped.flatMap((side) => side.points);
  const isMinor =
    recessPoints.length < MAX_RECESS_LENGTH_RATIO * wallPoints.length &&
    recessPoints.every((point) => getDistanceToSide(point, longer) <= tolerance.recessDepth);
  return isMinor ? [fitSide(wallPoints)] : null;
}

/** One side in place of two that meet at a slight bend, as a line drawn by hand does. */
function straightenBend({ first, skipped, last }: Sequence, { detail }: Tolerance): Side[] | null {
  if (skipped.length > 0 || !intersectSides(first, last)) return null;
  if (getDotProduct(first.direction, last.direction) < MIN_PARALLEL_COSINE) return null;
  const lengths = [first, last].map(getSideLength);
  if (Math.min(...lengths) < MIN_BEND_LENGTH_RATIO * Math.max(...lengths)) return null;
  const [origin, bendStart] = getSideSegment(first);
  const [bendEnd, end] = getSideSegment(last);
  const chord = { origin, direction: getSegmentDirection([origin, end]) };
  const isSlight = [bendStart, bendEnd].every(
    (point) => getDistanceToSide(point, chord) <= MAX_WOBBLE_SHARE * detail,
  );
  return isSlight ? [{ ...chord, points: [...first.points, ...last.points] }] : null;
}

/** Two sides that meet at a corner, in place of the same two with a nick or a chamfer between. */
function sharpenCorner({ first, skipped, last }: Sequence, tolerance: Tolerance): Side[] | null {
  const sine = getCrossProduct(first.direction, last.direction);
  if (skipped.length === 0 || Math.abs(sine) < MIN_CORNER_SINE) return null;
  // Morphology with an upright square blunts a corner between two slanted sides.
  const isBlunted = [first, last].every(({ direction }) => direction.x * direction.y !== 0);
  const maxWidth = isBlunted
    ? CHAMFER.bluntedWidthPerRecessDepth * tolerance.recessDepth
    : CHAMFER.widthPerDetail * tolerance.detail;
  const shorterLength = Math.min(getSideLength(first), getSideLength(last));
  const isShallow = (point: Point): boolean =>
    [first, last].some(
      (side) => getDistanceToSide(point, side) <= CHAMFER.depthPerWidth * maxWidth,
    );
  const isMinor =
    getDistance(getSideSegment(first)[1], getSideSegment(last)[0]) <= maxWidth &&
    skipped.every((side) => getSideLength(side) < shorterLength && side.points.every(isShallow));
  return isMinor ? [first, last] : null;
}

/** The ring of sides less its simplest needless feature, or null when it has none. */
export function simplifySides(sides: readonly Side[], tolerance: Tolerance): Side[] | null {
  const maxSkippedCount = Math.min(MAX_SKIPPED_COUNT, sides.length - MIN_SIDE_COUNT);
  const twoLaps = [...sides, ...sides];
  for (let skippedCount = 0; skippedCount <= maxSkippedCount; skippedCount++) {
    for (let start = 0; start < sides.length; start++) {
      const end = start + skippedCount + 1;
      const sequence = {
        first: sides[start],
        skipped: twoLaps.slice(start + 1, end),
        last: twoLaps[end],
      };
      const replacement =
        mergeCollinear(sequence, tolerance) ??
        straightenBend(sequence, tolerance) ??
        sharpenCorner(sequence, tolerance);
      if (replacement) return [...replacement, ...twoLaps.slice(end + 1, start + sides.length)];
    }
  }
  return null;
}
