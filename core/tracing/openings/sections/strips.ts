import { clampNumber } from "../../../math/scalar";
import { getValueAt, type Raster } from "../../raster/raster";
import { movePoint } from "../../vectors";
import type { SampledFace } from "../faces";

/** A strip reaches this far before and behind an edge, which need not lie on its wall's face. */
export const EDGE_ROW = 16;
export const ROW_COUNT = 88;
/** The distance between neighbouring profiles. */
export const PROFILE_SPACING = 3;
/** The tone at `rank` in a sorted window is that of lines along the wall, without hatching or text. */
const WINDOW = { length: 11, rank: 4 };
export const MIN_STRIP_LENGTH = WINDOW.length + 1;
/** The tone of each row of a strip, at one position along it. */
export type Profile = Float32Array;

/** The ink along an edge, turned so that rows run along the wall and go deeper into it. */
export interface Strip {
  readonly face: SampledFace;
  readonly rows: readonly Uint8Array[];
  readonly profiles: readonly Profile[];
}

export function getProfileColumn(profileIndex: number): number {
  return PROFILE_SPACING * profileIndex + (PROFILE_SPACING - 1) / 2;
}

/** The first and last columns that a profile is taken from. */
export function getProfileWindow(profileIndex: number, stripLength: number): [number, number] {
  const centred = getProfileColumn(profileIndex) - (WINDOW.length - 1) / 2;
  const first = clampNumber(centred, 0, stripLength - WINDOW.length);
  return [first, first + WINDOW.length - 1];
}

function reachesTone(row: Uint8Array, first: number, last: number, tone: number): boolean {
  let palerCount = 0;
  for (let column = first; column <= last; column++) if (row[column] < tone) palerCount++;
  return palerCount <= WINDOW.rank;
}

/** A binary search by tone, which allocates nothing, unlike sorting the window. */
function getLineTone(row: Uint8Array, first: number, last: number): number {
  if (!reachesTone(row, first, last, 1)) return 0;
  let tone = 0;
  for (let step = 128; step > 0; step >>= 1) {
    if (reachesTone(row, first, last, tone + step)) tone += step;
  }
  return tone;
}

/** Smoothing gives a line much the same tone whether it falls on one row or between two. */
function createProfile(rows: readonly Uint8Array[], index: number): Profile {
  const [first, last] = getProfileWindow(index, rows[0].length);
  const tones = rows.map((row) => getLineTone(row, first, last));
  const profile = new Float32Array(ROW_COUNT);
  for (let row = 1; row < ROW_COUNT - 1; row++) {
    profile[row] = (tones[row - 1] + 2 * tones[row] + tones[row + 1]) / 4;
  }
  return profile;
}

export function readStrip(face: SampledFace, ink: Raster): Strip {
  const { points, normal } = face;
  const rows = Array.from({ length: ROW_COUNT }, () => new Uint8Array(points.length));
  points.forEach((point, column) => {
    for (let row = 0; row < ROW_COUNT; row++) {
      rows[row][column] = getValueAt(ink, movePoint(point, normal, row - EDGE_ROW + 0.5));
    }
  });
  const length = Math.round(points.length / PROFILE_SPACING);
  return { face, rows, profiles: Array.from({ length }, (_, index) => createProfile(rows, index)) };
}
