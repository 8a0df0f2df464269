import { clampNumber } from "../../math/scalar";
import { getSum } from "../../math/statistics";
import { memoize } from "../memoize";
import { PLAN_SIZE } from "../picture/frame";
import { keepLongComponents } from "../raster/components";
import {
  countPixels,
  getRuns,
  isPixelSet,
  thresholdRaster,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { createRaster, findMarkedRuns, type Raster } from "../raster/raster";

/** Outer walls are at least this long in total, even where half of them is glass. */
const MIN_WALL_LENGTH = { forTone: 1.5 * PLAN_SIZE, forThickness: 1.2 * PLAN_SIZE };
/** Those of a narrow or a small building are shorter, but make up most of its thick strokes. */
const SHORT_WALLS = { minLength: 0.4 * PLAN_SIZE, strokeShare: 0.6 };
export const MIN_TONE = { solid: 50, line: 30 };
/** Thinner strokes are lines, lettering or partitions. */
export const MIN_WALL_THICKNESS = 5;
/** Thicker strokes are columns, chimneys and fills. */
const MAX_WALL_THICKNESS = 48;
const MIN_FACE_THICKNESS = 2;
const MIN_LINE_CONTRAST = 18;
/** Fainter lines differ from compression noise only by their length. */
const FAINT_LINE = { minContrast: 5, minLength: 30 };
/** Faint marks on more of the frame are the grain of the paper. */
const MAX_FAINT_SHARE = 0.13;
/** How far from its middle a thin line has faded to the background. */
const LINE_RADIUS = { min: 3, perBlur: 1.8 };

/** A drawing in frame pixels. */
export interface Drawing {
  readonly ink: Raster;
  /** The size of the finest detail that the picture resolves; at least 1. */
  readonly blur: number;
  readonly thinLines: Mask;
  /** The tone of the lines that are bold enough to be the faces of hollow walls. */
  readonly getFaceTone: () => number;
}

/** How much darker each pixel is than both of its neighbours at `radius`, along either axis. */
function measureContrasts(ink: Raster, radius: number): Raster {
  const { data, width, height } = ink;
  const contrasts = createRaster(ink);
  const rowOffset = radius * width;
  for (const { y, start, end } of findMarkedRuns(ink)) {
    if (y < radius || y >= height - radius) continue;
    for (let index = y * width + start; index < y * width + end; index++) {
      const tone = data[index];
      if (tone < FAINT_LINE.minContrast) continue;
      const background = Math.min(
        Math.max(data[index - radius], data[index + radius]),
        Math.max(data[index - rowOffset], data[index + rowOffset]),
      );
      if (tone > background) contrasts.data[index] = tone - background;
    }
  }
  return contrasts;
}

function findThinLines(ink: Raster, radius: number): Mask {
  const contrasts = measureContrasts(ink, radius);
  const faintLines = thresholdRaster(contrasts, FAINT_LINE.minContrast);
  const clearLines = thresholdRaster(contrasts, MIN_LINE_CONTRAST);
  const isGrainy =
    countPixels(faintLines) - countPixels(clearLines) > MAX_FAINT_SHARE * ink.data.length;
  return isGrainy
    ? clearLines
    : uniteMasks(clearLines, keepLongComponents(faintLines, FAINT_LINE.minLength));
}

export function createDrawing(ink: Raster, blur: number): Drawing {
  const radius = Math.max(LINE_RADIUS.min, Math.round(LINE_RADIUS.perBlur * blur));
  return {
    ink,
    blur,
    thinLines: findThinLines(ink, radius),
    getFaceTone: memoize(() => estimateWallTone(ink, MIN_FACE_THICKNESS)),
  };
}

/** The pixels with at least `toneShare` of the tone of the drawing's bold lines. */
export function findDarkStrokes({ ink, getFaceTone }: Drawing, toneShare: number): Mask {
  return thresholdRaster(ink, toneShare * Math.max(MIN_TONE.line, getFaceTone()));
}

/** The highest bin such that it and the bins above it add up to `minTotal`, or 0. */
export function findHistogramLevel(histogram: Float64Array, minTotal: number): number {
  let total = 0;
  for (let level = histogram.length - 1; level > 0; level--) {
    total += histogram[level];
    if (total >= minTotal) return level;
  }
  return 0;
}

/** The highest level of `lengths` that the outer walls reach. They are at `minLevel` or above. */
function findWallLevel(lengths: Float64Array, minLevel: number, usualLength: number): number {
  const strokeLength = getSum([...lengths.subarray(minLevel)]);
  const { minLength, strokeShare } = SHORT_WALLS;
  return findHistogramLevel(
    lengths,
    clampNumber(strokeShare * strokeLength, minLength, usualLength),
  );
}

/** The darkest tone in which strokes at least `minThickness` wide are long enough to be walls. */
export function estimateWallTone({ data, width, height }: Raster, minThickness: number): number {
  const lengths = new Float64Array(256);
  for (let top = 0; top + minThickness <= height; top += minThickness) {
    for (let left = 0; left + minThickness <= width; left += minThickness) {
      let tone = 255;
      for (let y = top; y < top + minThickness && tone > 0; y++) {
        for (let x = left; x < left + minThickness; x++) tone = Math.min(tone, data[y * width + x]);
      }
      lengths[tone] += minThickness;
    }
  }
  return findWallLevel(lengths, MIN_TONE.solid, MIN_WALL_LENGTH.forTone);
}

/** The greatest thickness at which strokes are long enough to be the outer walls. */
export function estimateWallThickness(strokes: Mask): number {
  const lengths = new Float64Array(MAX_WALL_THICKNESS + 1);
  const columnRunEnds = new Int32Array(strokes.width);
  const columnRunLengths = new Int32Array(strokes.width);
  for (const { y, start, end } of getRuns(strokes)) {
    for (let x = start; x < end; x++) {
      if (columnRunEnds[x] <= y) {
        let bottom = y;
        while (isPixelSet(strokes, x, bottom)) bottom++;
        columnRunEnds[x] = bottom;
        columnRunLengths[x] = bottom - y;
      }
      const thickness = Math.min(end - start, columnRunLengths[x]);
      if (thickness <= MAX_WALL_THICKNESS) lengths[thickness] += 1 / thickness;
    }
  }
  return findWallLevel(lengths, MIN_WALL_THICKNESS, MIN_WALL_LENGTH.forThickness);
}
