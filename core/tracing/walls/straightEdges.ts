import type { Size } from "../../geometry/size";
import { createMask, setPixel, type Mask } from "../raster/mask";
import type { Raster } from "../raster/raster";

/** Hatching, ticks and lines that cross a strip are narrower than it, and vanish from its profile. */
export const STRIP_WIDTH = 4;
/** The least change of tone between two pixels. A shadow changes more slowly. */
const MIN_STEP = 8;
/** How many pixels behind an edge give it weight, and how many in front of it should be blank. */
const DEPTH = { ink: 3, clearance: 7 };
/** From one strip to the next, an edge may shift by this many pixels, or skip a strip. */
const LINK = { maxShift: 1, maxStripDistance: 2 };
/** Letters run through fewer strips. */
const MIN_STRIP_COUNT = 4;
/** In strips. A wall's face can run on as a lighter extension line, so weights stay local. */
const SMOOTHING_RADIUS = 3;
/** About 6°. Steeper edges break up into short ones. */
const MAX_SQUARE_SLOPE = 0.1;

export const AXES = ["x", "y"] as const;

export type Axis = (typeof AXES)[number];

/** A boundary between paper and ink that runs through the strips from `first` to `last`. */
interface Edge {
  readonly first: number;
  last: number;
  readonly crossings: EdgeCrossing[];
}

/** Where an edge passes through one strip. */
export interface EdgeCrossing {
  /** The coordinate across the edge. */
  readonly position: number;
  /** 1 where the ink starts as `position` grows, and -1 where it ends. */
  readonly sign: number;
  /** Higher for a bold line with blank paper beside it, as the face of a wall is. */
  weight: number;
  readonly edge: Edge;
}

type Step = Pick<EdgeCrossing, "position" | "sign" | "weight">;

/** For each position across `axis`, the least ink in the strip. */
function readProfile({ data, width, height }: Raster, axis: Axis, strip: number): Uint8Array {
  const [along, across] = axis === "x" ? [1, width] : [width, 1];
  const profile = new Uint8Array(axis === "x" ? height : width);
  for (let position = 0; position < profile.length; position++) {
    const start = position * across + strip * STRIP_WIDTH * along;
    let tone = data[start];
    for (let offset = 1; offset < STRIP_WIDTH && tone > 0; offset++) {
      tone = Math.min(tone, data[start + offset * along]);
    }
    profile[position] = tone;
  }
  return profile;
}

/** The weight of an edge whose ink runs from `index` in the direction of `sign`. */
function weighStep(profile: Uint8Array, index: number, sign: number): number {
  let paper = 255;
  for (let depth = 1; depth <= DEPTH.ink; depth++) {
    paper = Math.min(paper, profile[index - sign * depth]);
  }
  let ink = 0;
  let clutter = 0;
  for (let depth = -DEPTH.clearance; depth < DEPTH.ink; depth++) {
    const tone = Math.max(0, profile[index + sign * depth] - paper);
    if (depth < -1) clutter += tone;
    else ink += tone;
  }
  return ink ** 2 / (ink + clutter);
}

/** The steepest points of the profile's slopes. */
function findSteps(profile: Uint8Array): Step[] {
  const steps: Step[] = [];
  for (let index = DEPTH.clearance; index < profile.length - DEPTH.clearance; index++) {
    const change = profile[index] - profile[index - 1];
    const size = Math.abs(change);
    if (size < MIN_STEP) continue;
    const sign = change > 0 ? 1 : -1;
    const before = Math.max(0, sign * (profile[index - 1] - profile[index - 2]));
    const after = Math.max(0, sign * (profile[index + 1] - profile[index]));
    if (before >= size || after > size) continue;
    steps.push({
      position: index + (after - before) / (before + size + after),
      sign,
      weight: weighStep(profile, sign > 0 ? index : index - 1, sign),
    });
  }
  return steps;
}

/** The edge that `step` continues, if any. `strips` are those before the step's own. */
function findEdgeBefore(step: Step, strips: readonly EdgeCrossing[][]): Edge | undefined {
  const firstStrip = Math.max(0, strips.length - LINK.maxStripDistance);
  for (let strip = strips.length - 1; strip >= firstStrip; strip--) {
    for (const { position, sign, edge } of strips[strip]) {
      if (position < step.position - LINK.maxShift) continue;
      if (position > step.position + LINK.maxShift) break;
      if (sign === step.sign && edge.last < strips.length) return edge;
    }
  }
  return undefined;
}

/** A median filter along the edge. */
function smoothWeights({ crossings }: Edge): void {
  const weights = crossings.map(({ weight }) => weight);
  const nearby: number[] = [];
  crossings.forEach((crossing, index) => {
    const start = Math.max(0, index - SMOOTHING_RADIUS);
    const count = Math.min(weights.length, index + SMOOTHING_RADIUS + 1) - start;
    // An insertion sort into one buffer is several times faster than `sort` on so few values.
    for (let sortedCount = 0; sortedCount < count; sortedCount++) {
      const weight = weights[start + sortedCount];
      let slot = sortedCount;
      for (; slot > 0 && nearby[slot - 1] > weight; slot--) nearby[slot] = nearby[slot - 1];
      nearby[slot] = weight;
    }
    crossing.weight = nearby[count >> 1];
  });
}

/** For each strip, the edges that run along `axis` through it, in order of position. */
export function findStraightEdges(ink: Raster, axis: Axis): EdgeCrossing[][] {
  const stripCount = Math.floor((axis === "x" ? ink.width : ink.height) / STRIP_WIDTH);
  const strips: EdgeCrossing[][] = [];
  const longEdges = new Set<Edge>();
  for (let strip = 0; strip < stripCount; strip++) {
    const crossings = findSteps(readProfile(ink, axis, strip)).map((step) => {
      const edge = findEdgeBefore(step, strips) ?? { first: strip, last: strip, crossings: [] };
      const crossing = { position: step.position, sign: step.sign, weight: step.weight, edge };
      edge.last = strip;
      if (edge.crossings.push(crossing) === MIN_STRIP_COUNT) longEdges.add(edge);
      return crossing;
    });
    strips.push(crossings);
  }
  longEdges.forEach(smoothWeights);
  return strips.map((crossings) => crossings.filter(({ edge }) => longEdges.has(edge)));
}

function isSquare({ first, last, crossings }: Edge): boolean {
  const rise = crossings[crossings.length - 1].position - crossings[0].position;
  return Math.abs(rise) <= MAX_SQUARE_SLOPE * STRIP_WIDTH * (last - first);
}

/** One pixel for each crossing of the edges that keep close to `axis`. */
export function drawSquareEdges(strips: readonly EdgeCrossing[][], axis: Axis, size: Size): Mask {
  const mask = createMask(size);
  strips.forEach((crossings, strip) => {
    const along = STRIP_WIDTH * (strip + 0.5);
    for (const { position, edge } of crossings) {
      if (!isSquare(edge)) continue;
      const across = Math.floor(position);
      setPixel(mask, axis === "x" ? { x: along, y: across } : { x: across, y: along });
    }
  });
  return mask;
}
