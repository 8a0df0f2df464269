import { createRaster, findMarkedRuns, type Raster } from "../raster/raster";
import type { Drawing } from "../walls/strokes";

/** Weights are stored in bytes, in this many steps to a pixel. */
export const WEIGHT_UNIT = 20;
const MAX_FLANK_LENGTH = 7;
const MIN_CONTRAST = { absolute: 18, peakShare: 0.2 };
/** Noise can make the flat top of a wide stroke dip to this share of its peak. */
const PLATEAU_SHARE = 0.85;
/** Strokes that a scan crosses more obliquely are left to the other scan. */
const MIN_CROSSING_COSINE = 0.6;
/** How much wider than its weight a stroke in the walls' tone can look. Paler bands are wider. */
const MAX_SPREAD = { min: 1.5, perBlur: 1.5 };

/** Index offsets between neighbouring pixels, across the strokes of interest and along them. */
interface Scan {
  readonly across: number;
  readonly along: number;
}

/** The indexes at which the ink stops rising along the scan. */
function findPeaks(ink: Raster, { across }: Scan): number[] {
  const { data, width, height } = ink;
  const margin = MAX_FLANK_LENGTH + 2;
  const indexes: number[] = [];
  for (const { y, start, end } of findMarkedRuns(ink)) {
    if (y < margin || y >= height - margin) continue;
    for (let index = y * width + start; index < y * width + end; index++) {
      const tone = data[index];
      if (tone < MIN_CONTRAST.absolute) continue;
      if (data[index - across] < tone && data[index + across] <= tone) indexes.push(index);
    }
  }
  return indexes;
}

/** The index at which the ink stops falling, going from a peak by `step`. */
function findFoot(data: Uint8Array, peakIndex: number, step: number): number {
  const peak = data[peakIndex];
  let index = peakIndex;
  for (let count = 0; count < MAX_FLANK_LENGTH; count++, index += step) {
    const isOnPlateau = data[index] > PLATEAU_SHARE * peak && data[index + step] <= peak;
    if (data[index + step] >= data[index] && !isOnPlateau) break;
  }
  return index;
}

/** 1 where the scan crosses the stroke at a right angle. */
function getCrossingCosine(data: Uint8Array, start: number, end: number, scan: Scan): number {
  let changeAcross = 0;
  let changeAlong = 0;
  for (let index = start; index <= end; index += scan.across) {
    changeAcross += Math.abs(data[index + scan.across] - data[index - scan.across]);
    changeAlong += Math.abs(data[index + scan.along] - data[index - scan.along]);
  }
  return changeAcross / Math.sqrt(changeAcross ** 2 + changeAlong ** 2);
}

function scanStrokes({ ink, blur }: Drawing, wallTone: number, scan: Scan): Raster {
  const { data } = ink;
  const { across } = scan;
  const weights = createRaster(ink);
  const maxSpread = MAX_SPREAD.min + MAX_SPREAD.perBlur * blur;
  for (const peakIndex of findPeaks(ink, scan)) {
    const peak = data[peakIndex];
    let start = findFoot(data, peakIndex, -across);
    let end = findFoot(data, peakIndex, across);
    const contrast = peak - Math.max(data[start], data[end]);
    if (contrast < Math.max(MIN_CONTRAST.absolute, MIN_CONTRAST.peakShare * peak)) continue;
    const cosine = getCrossingCosine(data, start, end, scan);
    if (cosine < MIN_CROSSING_COSINE) continue;

    const background = Math.min(data[start], data[end]);
    let inkSum = 0;
    for (let index = start; index <= end; index += across) inkSum += data[index] - background;
    const weight = (inkSum * cosine) / (Math.max(wallTone, peak) - background);

    const halfHeight = (peak + background) / 2;
    while (data[start] < halfHeight) start += across;
    while (data[end] < halfHeight) end -= across;
    if (((end - start) / across + 1) * cosine > weight + maxSpread) continue;
    // Two pixels at least, so that the marks along a slanted stroke connect.
    if (start === end && data[start - across] > data[end + across]) start -= across;
    else if (start === end) end += across;
    const value = Math.min(255, Math.round(weight * WEIGHT_UNIT));
    for (let index = start; index <= end; index += across) weights.data[index] = value;
  }
  return weights;
}

/**
 * Marks each narrow stroke with its weight: the width that its ink would have in `wallTone`. Blur
 * does not change that, so it tells a thin partition from a line where a threshold cannot.
 * Returns one raster of the strokes that are nearer vertical, and one of the others.
 */
export function weighStrokes(drawing: Drawing, wallTone: number): Raster[] {
  const { width } = drawing.ink;
  return [
    scanStrokes(drawing, wallTone, { across: 1, along: width }),
    scanStrokes(drawing, wallTone, { across: width, along: 1 }),
  ];
}
