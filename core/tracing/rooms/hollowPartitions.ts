import type { Size } from "../../geometry/size";
import type { Building } from "../outline/building";
import {
  countOverlap,
  filterComponents,
  getBreadth,
  getExtent,
  getFillShare,
  type Component,
} from "../raster/components";
import {
  createMask,
  intersectMasks,
  subtractMasks,
  thresholdRaster,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { dilateMask, erodeMask, openMask } from "../raster/morphology";
import { drawSegment } from "../raster/sampling";
import { getBandLength, sumBandLengths, type Band } from "../walls/bands";
import { findFaceLines, findHollowWalls } from "../walls/hollowWalls";
import { findLevel } from "../walls/pairedWalls";
import type { Drawing } from "../walls/strokes";
import type { WallMask } from "../walls/tips";
import { findPartitionBands, getBandLine } from "./partitionBands";

const MIN_THICKNESS = 3;
const FACE_WIDTH = 2;
/** A cavity is followed from this far inside the end of a band, unless the band is short. */
const CAVITY_SEED = { depth: 5, minBandLength: 35 };
/** A cavity is little wider than the thickest partitions, which make up `thickestShare` of all. */
const CAVITY_WIDTH = { thickestShare: 0.2, maxPerThickness: 1.3, max: 20 };
/** Sized by the outer walls, but narrower, so that stair treads and worktops are not filled. */
const NARROW_CAVITY = { thicknessShare: 0.2, widthShare: 0.35, minPerPartitionThickness: 0.75 };
/** Filled lettering and fixtures are compact, whereas a wall is slender, bent or slanted. */
const WALL_SHAPE = { minExtent: 24, maxFillShare: 0.45, minAspectRatio: 6 };
const COLUMN = { minTone: 170, minWidth: 10 };

/** Draws each band as a rectangle, without `endInset` at its ends and `faceInset` at its faces. */
function drawRectangles(bands: readonly Band[], size: Size, endInset = 0, faceInset = 0): Mask {
  const mask = createMask(size);
  for (const band of bands) {
    drawSegment(mask, getBandLine(band, -endInset), Math.max(1, band.thickness - 2 * faceInset));
  }
  return mask;
}

/** The bands with the cavities that run on from their ends, into junctions, jambs and bends. */
function drawWithCavities(bands: readonly Band[], lines: Mask, floor: Mask): Mask {
  const { depth, minBandLength } = CAVITY_SEED;
  const longBands = bands.filter((band) => getBandLength(band) >= minBandLength);
  const seeds = drawRectangles(longBands, floor, depth - 1, FACE_WIDTH);
  const paper = subtractMasks(floor, uniteMasks(lines, drawRectangles(bands, floor, depth)));
  const { thickestShare, maxPerThickness, max } = CAVITY_WIDTH;
  const thickness = findLevel(
    bands,
    "thickness",
    getBandLength,
    thickestShare * sumBandLengths(bands),
  );
  const broadPaper = erodeMask(paper, Math.min(max, maxPerThickness * thickness) / 2);
  const cavities = filterComponents(
    paper,
    (part) => countOverlap(part, seeds) > 0 && countOverlap(part, broadPaper) === 0,
  );
  const faces = intersectMasks(dilateMask(cavities, FACE_WIDTH), lines);
  return openMask(
    [cavities, faces].reduce(uniteMasks, drawRectangles(bands, floor)),
    MIN_THICKNESS,
  );
}

function hasWallShape(part: Component): boolean {
  const { minExtent, maxFillShare, minAspectRatio } = WALL_SHAPE;
  const extent = getExtent(part);
  return (
    extent >= minExtent &&
    (getFillShare(part) <= maxFillShare || extent > minAspectRatio * getBreadth(part))
  );
}

/** Adds the slanted, curved and uneven partitions, which no band runs through. */
function addNarrowCavities(
  { walls, thickness }: WallMask,
  drawing: Drawing,
  outerThickness: number,
): Mask {
  const { thicknessShare, widthShare, minPerPartitionThickness } = NARROW_CAVITY;
  const filled = findHollowWalls(drawing, findFaceLines(drawing), {
    minThickness: Math.max(MIN_THICKNESS, thicknessShare * outerThickness),
    maxCavityWidth: widthShare * outerThickness,
  });
  if (!filled) return walls;
  const nearWalls = dilateMask(walls, FACE_WIDTH);
  const minThickness = Math.max(MIN_THICKNESS, minPerPartitionThickness * thickness);
  const partitions = filterComponents(
    openMask(subtractMasks(filled.walls, walls), minThickness),
    (part) => hasWallShape(part) && countOverlap(part, nearWalls) > 0,
  );
  return uniteMasks(walls, partitions);
}

/**
 * The walls of a building that is drawn by their faces, and the thickness of its partitions. The
 * inside is read again, since the outline's reading also fills in lettering and furniture.
 */
export function findHollowPartitions(drawing: Drawing, building: Building): WallMask {
  const { layers, footprint } = building;
  const outerWalls = subtractMasks(layers.walls, erodeMask(footprint, layers.thickness));
  const { bands, thickness } = findPartitionBands(drawing, building, outerWalls);
  const partitions = drawWithCavities(
    bands,
    findFaceLines(drawing),
    subtractMasks(footprint, outerWalls),
  );
  const columns = intersectMasks(
    layers.walls,
    openMask(thresholdRaster(drawing.ink, COLUMN.minTone), COLUMN.minWidth),
  );
  const walls = [partitions, columns].reduce(uniteMasks, outerWalls);
  return { walls: addNarrowCavities({ walls, thickness }, drawing, layers.thickness), thickness };
}
