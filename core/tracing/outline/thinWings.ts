import { memoizeByArgument } from "../memoize";
import {
  countOverlap,
  drawComponents,
  findComponents,
  type Component,
  keepLongComponents,
} from "../raster/components";
import { countPixels, intersectMasks, subtractMasks, uniteMasks, type Mask } from "../raster/mask";
import { dilateMask, getBorder, openMask } from "../raster/morphology";
import { MIN_WALL_EXTENT } from "../walls/wallLayers";
import { traceBuilding, type Building } from "./building";

const MIN_THICKNESS = { absolute: 2, perWallThickness: 0.25 };
const MAX_LINE_BREAK = 4;
/** Two sides of a small room. */
const MIN_TOTAL_LENGTH = 200;
/** The larger outline may follow walls and openings for this much less of its length. */
const MAX_SUPPORT_LOSS = 0.05;
/** In door widths. A narrower strip lies behind a dimension line. */
const MIN_WING_WIDTH = 1.2;

const groupLines = memoizeByArgument((lines: Mask): Component[] =>
  findComponents(dilateMask(lines, MAX_LINE_BREAK / 2)),
);

/** The lines that are joined to the building, slightly thickened. */
export function findAttachedLines({ layers, footprint }: Building): Mask {
  const groups = groupLines(layers.lines).filter((group) => countOverlap(group, footprint) > 0);
  return drawComponents(groups, footprint);
}

/** The strokes that are joined to the building and bold enough to be its thinnest walls. */
export function findBoldStrokes(building: Building): Mask {
  const { layers } = building;
  const { absolute, perWallThickness } = MIN_THICKNESS;
  const minThickness = Math.max(absolute, perWallThickness * layers.thickness);
  return intersectMasks(findAttachedLines(building), openMask(layers.strokes, minThickness));
}

function addsRoom(larger: Building, { footprint, doorWidth }: Building): boolean {
  const wing = subtractMasks(larger.footprint, footprint);
  return countPixels(openMask(wing, MIN_WING_WIDTH * doorWidth)) > 0;
}

/** Adds a garage or a lean-to whose solid walls are too thin to have been read as walls. */
export function addThinWings(building: Building): Building {
  const { layers, footprint, closedSupport } = building;
  const thinWalls = keepLongComponents(
    subtractMasks(findBoldStrokes(building), uniteMasks(footprint, layers.walls)),
    MIN_WALL_EXTENT,
  );
  if (countPixels(getBorder(thinWalls)) / 2 < MIN_TOTAL_LENGTH) return building;
  // Thickening gives their ends a measurable width.
  const larger = traceBuilding({
    ...layers,
    walls: uniteMasks(layers.walls, dilateMask(thinWalls, 1)),
  });
  if (larger && larger.closedSupport >= closedSupport - MAX_SUPPORT_LOSS) {
    return addsRoom(larger, building) ? larger : building;
  }
  const thinWallShare = countPixels(thinWalls) / countPixels(layers.walls);
  return { ...building, strayWallShare: Math.max(building.strayWallShare, thinWallShare) };
}
