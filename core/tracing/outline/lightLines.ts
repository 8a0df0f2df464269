import { countPixels, getOverlapShare, subtractMasks } from "../raster/mask";
import {
  findFaceLines,
  findHollowWalls,
  keepBoldLines,
  OUTER_HOLLOW_WALLS,
} from "../walls/hollowWalls";
import type { Drawing } from "../walls/strokes";
import { traceBuilding } from "./building";
import { isPlausible } from "./confidence";
import { refineBuilding, type Home } from "./home";

/** With more blur, a bold line is no wider than a light one. */
const MAX_BLUR = 1.3;
/** With more of the walls left, too little was taken for them to change the outline. */
const MAX_KEPT_WALL_SHARE = 0.75;
/** Eaves and decks are filled in, whereas a room whose walls have faded is mostly floor. */
const DROPPED_AREA = { minFootprintShare: 0.03, minWallShare: 0.45 };
/** Thinner walls are only the densest layer of the real ones. */
const MIN_THICKNESS = 10;
const COMPLETE = { minClosedSupport: 0.8, maxStrayWallShare: 0.05 };

/** Traces hollow walls again from their bold lines, if light ones added eaves, decks or dimensions. */
export function removeLightLines(home: Home, drawing: Drawing): Home {
  if (home.layers.style !== "hollow" || drawing.blur >= MAX_BLUR) return home;
  const boldLines = keepBoldLines(findFaceLines(drawing), drawing);
  const layers = findHollowWalls(drawing, boldLines, OUTER_HOLLOW_WALLS.usual);
  if (
    !layers ||
    layers.thickness < MIN_THICKNESS ||
    countPixels(layers.walls) > MAX_KEPT_WALL_SHARE * countPixels(home.layers.walls)
  )
    return home;
  const building = traceBuilding(layers);
  if (!building) return home;
  const boldHome = refineBuilding(building, drawing.ink);
  const dropped = subtractMasks(home.footprint, boldHome.footprint);
  const isBetter =
    isPlausible(boldHome) &&
    boldHome.closedSupport >= COMPLETE.minClosedSupport &&
    boldHome.strayWallShare <= COMPLETE.maxStrayWallShare &&
    countPixels(dropped) >= DROPPED_AREA.minFootprintShare * countPixels(home.footprint) &&
    getOverlapShare(dropped, home.layers.walls) >= DROPPED_AREA.minWallShare;
  return isBetter ? boldHome : home;
}
