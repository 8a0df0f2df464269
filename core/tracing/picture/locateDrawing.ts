import type { Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { getSum } from "../../math/statistics";
import {
  countOverlap,
  drawComponents,
  findComponents,
  getExtent,
  getValues,
  type Component,
} from "../raster/components";
import { thresholdRaster } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import { createFrame, PLAN_SIZE, scaleFrame, type Frame } from "./frame";
import { shrinkRaster } from "./greyscale";
import { estimateSkew } from "./skew";

/** The drawing is located on a copy of about this size. */
const PREVIEW_SIZE = 600;
const MIN_INK = { heavy: 50, faint: 10 };
/** In picture pixels. Anything smaller is a speck or an icon. */
const MIN_DRAWING_SIZE = 64;
/** Letters and symbols have less than this share of the ink of the heaviest connected part. */
const MIN_INK_SHARE = 0.08;
/** A part that surrounds another with this share of its ink is a border: furniture weighs less. */
const BORDER_CONTENT_SHARE = 0.6;
/** A logo or a north arrow is compact, and is small and far off by the longest part's extent. */
const OUTLIER = { minFillShare: 0.25, maxExtentShare: 0.5, minDistanceShare: 0.75 };
const MAX_PART_COUNT = 100;

interface DrawingFrames {
  /** Scaled to the connected parts that have much ink. */
  readonly heavy: Frame;
  /** Scaled to those and every faint line that touches them. */
  readonly whole: Frame;
}

function isInsideBounds(inner: Component, outer: Component): boolean {
  return (
    inner.left > outer.left &&
    inner.right < outer.right &&
    inner.top > outer.top &&
    inner.bottom < outer.bottom
  );
}

function isOutlier(part: Component, longest: Component): boolean {
  const distance = Math.max(
    part.left - longest.right,
    longest.left - part.right,
    part.top - longest.bottom,
    longest.top - part.bottom,
  );
  return (
    part.area >= OUTLIER.minFillShare * getExtent(part) ** 2 &&
    getExtent(part) <= OUTLIER.maxExtentShare * getExtent(longest) &&
    distance >= OUTLIER.minDistanceShare * getExtent(longest)
  );
}

/** The connected parts with much ink, other than a sheet's border and logos. */
function findDrawingParts(preview: Raster): Component[] {
  const heaviest = findComponents(thresholdRaster(preview, MIN_INK.heavy))
    .map((part) => ({ part, weight: getSum(getValues(part, preview)) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_PART_COUNT);
  const parts = heaviest.filter(
    ({ part, weight }) =>
      !heaviest.some(
        (other) =>
          isInsideBounds(other.part, part) && other.weight >= BORDER_CONTENT_SHARE * weight,
      ),
  );
  const heavyParts = parts
    .filter(({ weight }) => weight >= MIN_INK_SHARE * parts[0].weight)
    .map(({ part }) => part);
  const longest = findMinimum(heavyParts, (part) => -getExtent(part));
  return longest ? heavyParts.filter((part) => !isOutlier(part, longest)) : [];
}

/** The leftmost and the rightmost point of each row of `parts`. */
function getRowEnds(parts: readonly Component[]): Point[] {
  const rows = new Map<number, { start: number; end: number }>();
  for (const { runs } of parts) {
    for (const run of runs) {
      const { start, end } = rows.get(run.y) ?? run;
      rows.set(run.y, { start: Math.min(start, run.start), end: Math.max(end, run.end) });
    }
  }
  return [...rows].flatMap(([y, { start, end }]) => [
    { x: start, y },
    { x: end, y: y + 1 },
  ]);
}

/** `parts` with the faint lines that touch them, such as a balcony's railing. */
function addFaintLines(parts: readonly Component[], preview: Raster): Component[] {
  const mask = drawComponents(parts, preview);
  return findComponents(dilateMask(thresholdRaster(preview, MIN_INK.faint), 1)).filter(
    (part) => countOverlap(part, mask) > 0,
  );
}

/** Where the drawing lies, or null for a blank picture. */
export function locateDrawing(ink: Raster): DrawingFrames | null {
  const factor = Math.ceil(Math.max(ink.width, ink.height) / PREVIEW_SIZE);
  const preview = shrinkRaster(ink, factor);
  const parts = findDrawingParts(preview);
  if (parts.length === 0) return null;
  const surroundings = getRowEnds(addFaintLines(parts, preview));
  const angleDeg = estimateSkew(preview);
  const [heavy, whole] = [getRowEnds(parts), surroundings].map((points) =>
    scaleFrame(createFrame(points, angleDeg, surroundings), factor),
  );
  return heavy.pixelSize * PLAN_SIZE >= MIN_DRAWING_SIZE ? { heavy, whole } : null;
}
