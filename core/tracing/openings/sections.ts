import type { Point } from "../../geometry/point";
import { getMean, getSum } from "../../math/statistics";
import { getFlagRuns } from "../raster/mask";
import { getValueAt, type Run } from "../raster/raster";
import { movePoint } from "../vectors";
import { listDepths, type DepthRange, type FilledWalls, type SampledFace } from "./faces";

/** A jamb has at least `MIN_JAMB_TONE` at all of these depths. */
const JAMB_DEPTH: DepthRange = { minShare: 0.15, maxShare: 0.8 };
const MIN_JAMB_TONE = 70;
const MIN_STRETCH_LENGTH = 14;
/** A section is measured clear of its jambs, and if it is long enough, clear of a corner too. */
const SAMPLE = { jambClearance: 2, minLength: 8 };
const MAX_CORNER_DISTANCE_PER_THICKNESS = 1.1;
/** An edge of the polygon can be a little off its wall's face. */
const DEPTH_SHIFTS = [-2, -1, 0, 1, 2];
/** Keeps noise from making two blank sections differ. */
const NOISE_TONE = 5;
const MAX_WALL_DIFFERENCE = 0.3;
/** A window can reach a corner too, so a wall's section must be that of several corners. */
const CORNER_VOTE = { minShare: 0.3, maxLength: 100 };

/** The part of a wall between two jambs, or between a jamb and a corner. */
interface Stretch {
  readonly points: readonly Point[];
  readonly isAtCorner: boolean;
  /** True where dense hatching or a fill makes every point look like a jamb. */
  readonly isFilled: boolean;
  /** Two profiles by depth: the mean tone, and how much the tone varies along the wall. */
  readonly section: readonly (readonly number[])[];
}

function smoothProfile(values: readonly number[]): number[] {
  return values
    .slice(1, -1)
    .map((value, index) => (values[index] + 2 * value + values[index + 2]) / 4);
}

function getVariation(tones: readonly number[]): number {
  return getMean(tones.slice(2).map((tone, index) => Math.abs(tone - tones[index])));
}

function findStretches(
  { points, normal }: SampledFace,
  { ink, thickness }: FilledWalls,
): Stretch[] {
  const rows = listDepths({ minShare: 0, maxShare: 1 }, thickness).map((depth) =>
    points.map((point) => getValueAt(ink, movePoint(point, normal, depth))),
  );
  const jambRows = rows.slice(
    Math.round(JAMB_DEPTH.minShare * thickness),
    Math.round(JAMB_DEPTH.maxShare * thickness),
  );
  const jambFlags = points.map((_, index) =>
    jambRows.every((row) => row[index] >= MIN_JAMB_TONE || row[index + 1] >= MIN_JAMB_TONE),
  );
  const toStretch = ({ start, end }: Run): Stretch => {
    const { jambClearance, minLength } = SAMPLE;
    const from = Math.max(start + jambClearance, Math.min(thickness, end - minLength));
    const to = Math.min(end - jambClearance, Math.max(from + minLength, points.length - thickness));
    const samples = rows.map((row) => row.slice(from, to));
    return {
      points: points.slice(start, end),
      isAtCorner:
        Math.min(start, points.length - end) <= MAX_CORNER_DISTANCE_PER_THICKNESS * thickness,
      isFilled: jambFlags[start],
      section: [samples.map(getMean), samples.map(getVariation)].map(smoothProfile),
    };
  };
  return [...getFlagRuns(jambFlags), ...getFlagRuns(jambFlags.map((flag) => !flag))]
    .filter(({ start, end }) => end - start >= MIN_STRETCH_LENGTH)
    .map(toStretch);
}

/** From 0 for equal sections to nearly 1 for sections that have no ink in common. */
function getSectionDifference(a: Stretch, b: Stretch, depthShift: number): number {
  let difference = 0;
  let total = 0;
  a.section.forEach((profile, index) => {
    for (let depth = 1; depth < profile.length - 1; depth++) {
      const otherValue = b.section[index][depth + depthShift];
      difference += Math.abs(profile[depth] - otherValue);
      total += Math.max(profile[depth], otherValue) + NOISE_TONE;
    }
  });
  return difference / total;
}

function hasSameSection(a: Stretch, b: Stretch): boolean {
  return DEPTH_SHIFTS.some((shift) => getSectionDifference(a, b, shift) <= MAX_WALL_DIFFERENCE);
}

function countVotes(stretches: readonly Stretch[]): number {
  return getSum(stretches.map(({ points }) => Math.min(CORNER_VOTE.maxLength, points.length)));
}

/**
 * The points of `faces` behind which the wall's section differs from that at the corners. This finds
 * windows without knowing how a drawing shows either them or the layers of its walls.
 */
export function findOddSectionPoints(faces: readonly SampledFace[], walls: FilledWalls): Point[] {
  const stretches = faces.flatMap((face) => findStretches(face, walls));
  const corners = stretches.filter(({ isAtCorner }) => isAtCorner);
  const minVotes = CORNER_VOTE.minShare * countVotes(corners);
  return stretches
    .filter(({ isAtCorner, isFilled }) => !isAtCorner && !isFilled)
    .filter(
      (stretch) =>
        countVotes(corners.filter((corner) => hasSameSection(stretch, corner))) < minVotes,
    )
    .flatMap(({ points }) => points);
}
