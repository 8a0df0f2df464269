import { keepLongComponents } from "../raster/components";
import { subtractMasks, uniteMasks, type Mask } from "../raster/mask";
import { closeMask, dilateMask, openMask } from "../raster/morphology";
import { drawBands, type Band } from "./bands";
import type { PairedWalls } from "./pairedWalls";
import { MIN_WALL_THICKNESS, type Drawing } from "./strokes";
import { createLayers, type WallLayers } from "./wallLayers";

/** The scores at which a band is a wall, and at which it accounts for the cavity that it lies in. */
const MIN_BAND_SCORE = { wall: 0.45, cavity: 0.15 };
/** In thicknesses of the outer walls. A railing is thinner, and paving is broader. */
const SLANTED_WALL_WIDTH = { min: 0.58, max: 1.6 };
/** Shorter lines and cavities are symbols and the corners between bands. */
const MIN_SLANTED_WALL_EXTENT = 50;

export interface PairedLayers {
  readonly layers: WallLayers;
  readonly bands: readonly Band[];
  /** The walls that run along neither axis, and so are not among `bands`. */
  readonly slantedWalls: Mask;
}

function drawBandsAbove(bands: readonly Band[], minScore: number, size: Mask): Mask {
  const likelyBands = bands.filter(({ score }) => score >= minScore);
  return drawBands(likelyBands, size);
}

/** The long parts of `cavities` that are as wide as a wall, but that no band runs through. */
function findSlantedWalls(cavities: Mask, { bands, thickness }: PairedWalls): Mask {
  const unexplained = [
    openMask(cavities, SLANTED_WALL_WIDTH.max * thickness),
    dilateMask(drawBandsAbove(bands, MIN_BAND_SCORE.cavity, cavities), 1),
  ].reduce(subtractMasks, cavities);
  const minWidth = Math.max(MIN_WALL_THICKNESS, SLANTED_WALL_WIDTH.min * thickness);
  return keepLongComponents(openMask(unexplained, minWidth), MIN_SLANTED_WALL_EXTENT);
}

/**
 * Draws the likely bands as walls. Slanted and curved walls come from the filled `cavities`, and from
 * the narrow spaces between long slanted lines.
 */
export function createPairedLayers(
  drawing: Drawing,
  paired: PairedWalls,
  cavities: Mask,
): PairedLayers {
  const { bands, thickness, squareLines } = paired;
  const slantedLines = keepLongComponents(
    subtractMasks(drawing.thinLines, squareLines),
    MIN_SLANTED_WALL_EXTENT,
  );
  const slantedWalls = findSlantedWalls(
    uniteMasks(cavities, closeMask(slantedLines, thickness)),
    paired,
  );
  const squareWalls = drawBandsAbove(bands, MIN_BAND_SCORE.wall, cavities);
  const walls = closeMask(uniteMasks(squareWalls, slantedWalls), MIN_WALL_THICKNESS);
  return { layers: createLayers(drawing, walls, thickness), bands, slantedWalls };
}
