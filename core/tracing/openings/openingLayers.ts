import type { Home } from "../outline/home";
import { createMask, intersectMasks, subtractMasks, uniteMasks, type Mask } from "../raster/mask";
import { dilateMask, erodeMask, openMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import { isBlack } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { findSymbols } from "../walls/symbols";

/** Walls are looked for at least this far to either side of an edge. */
export const MIN_REACH = 6;
/** A wall that thins to this share of its thickness has an opening. */
export const MAX_OPENING_DEPTH_SHARE = 0.4;
/** Keeps the lines of a wall's own faces from passing as panes. */
const FACE_WIDTH = 3;

/** What the search for openings needs to know of a drawing. */
export interface OpeningLayers {
  readonly ink: Raster;
  readonly thickness: number;
  /** False where the walls are hollow, or filled more lightly than their faces are drawn. */
  readonly hasBlackWalls: boolean;
  readonly walls: Mask;
  readonly lines: Mask;
  /** Thickened like `symbols`, but with the lines that the mask of the walls covers. */
  readonly thinLines: Mask;
  /** The footprint without its outer walls. */
  readonly interior: Mask;
  /** Walls away from the outline, where a thin stroke is a partition and not a window. */
  readonly innerWalls: Mask;
  /** The open sides of balconies. */
  readonly railings: Mask;
  readonly symbols: Mask;
}

export function createOpeningLayers(
  drawing: Drawing,
  { layers, footprint, balconies }: Home,
  allWalls: Mask,
): OpeningLayers {
  const { ink, thinLines, blur } = drawing;
  const { style, thickness, lines } = layers;
  const interior = erodeMask(footprint, thickness + MIN_REACH);
  const innerWalls = intersectMasks(allWalls, interior);
  // Where a pen has thinned, the stroke is too narrow to be in `layers.walls`.
  const thinnedWalls = intersectMasks(
    allWalls,
    openMask(layers.strokes, MAX_OPENING_DEPTH_SHARE * thickness),
  );
  const walls = uniteMasks(uniteMasks(layers.walls, thinnedWalls), innerWalls);
  // Filling a hollow wall also fills its windows, so there the panes lie inside `walls`.
  // In an enlarged picture, hatching and a wall's layers blur into what look like panes.
  const glazedWalls =
    style === "hollow" && blur === 1 ? erodeMask(walls, FACE_WIDTH) : createMask(walls);
  const symbols = uniteMasks(findSymbols(lines, walls), intersectMasks(glazedWalls, thinLines));
  const railings = subtractMasks(
    dilateMask(balconies, MIN_REACH),
    dilateMask(footprint, MIN_REACH),
  );
  return {
    hasBlackWalls: style !== "hollow" && isBlack(layers, drawing),
    ink,
    lines,
    thinLines: dilateMask(thinLines, 1),
    interior,
    railings,
    walls,
    thickness,
    innerWalls,
    symbols,
  };
}
