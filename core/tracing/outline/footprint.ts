import { fillHoles, keepLargestComponent, keepLongComponents } from "../raster/components";
import {
  countPixels,
  intersectMasks,
  isPixelSet,
  subtractMasks,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { closeMask, dilateMask, erodeMask, getBorder, openMask } from "../raster/morphology";
import { LONG_WALL_EXTENT, MIN_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";
import { CELL_SIZE, countWalledDirections, toCells, toPixels } from "./cells";
import { findBestRegion, type CutProblem } from "./minCut";

/** The cost of one cell's length of outline, by what is drawn just inside it. */
const BORDER_COST = { mainWall: 100, wall: 150, opening: 200, line: 400, paper: 1000 };
/** The gain for one cell's length of a main wall, and for one cell of a thinner wall. */
const WALL_GAIN = { main: 1000, thin: 150 };
/**
 * The gain for a cell of floor, by the number of directions in which it has a wall. A terrace in
 * the crook of an L has about 4, and a room with a glass front 5 to 7. So has a courtyard, but no
 * line shuts that off from the picture's edge.
 */
const FLOOR_GAINS = {
  enclosed: [-20, -20, -20, -10, 0, 20, 40, 50, 50],
  open: [-60, -60, -60, -60, -30, -15, -10, 5, 40],
};
/** Narrower parts of the footprint are garden walls and fins, not rooms. */
const MIN_PART_WIDTH = { min: 24, perThickness: 1.5 };
/** Broader bands of lines are decking, tiles and plants. */
const MIN_TEXTURE_WIDTH_PER_THICKNESS = 1.6;

function createProblem(layers: WallLayers, closedWalls: Mask, minBorderCost: number): CutProblem {
  const mainWalls = toCells(layers.mainWalls);
  const walls = toCells(layers.walls);
  const longWalls = toCells(keepLongComponents(layers.walls, MIN_WALL_EXTENT));
  const openings = toCells(closedWalls);
  const lines = uniteMasks(toCells(layers.lines), openings);
  const enclosed = fillHoles(lines);
  const directionCounts = countWalledDirections(walls);
  const { width, height } = walls;
  // A wall must gain more than a border along both of its faces would cost.
  const mainWallGain =
    ((WALL_GAIN.main + 3 * minBorderCost) * CELL_SIZE) / (layers.thickness + CELL_SIZE);
  const getGain = (x: number, y: number): number => {
    if (isPixelSet(longWalls, x, y)) {
      return isPixelSet(mainWalls, x, y) ? mainWallGain : WALL_GAIN.thin + minBorderCost;
    }
    const floorGains = isPixelSet(enclosed, x, y) ? FLOOR_GAINS.enclosed : FLOOR_GAINS.open;
    return floorGains[directionCounts[y * width + x]];
  };
  const getBorderCost = (x: number, y: number): number => {
    if (!isPixelSet(lines, x, y)) return BORDER_COST.paper;
    if (!isPixelSet(openings, x, y)) return BORDER_COST.line;
    if (!isPixelSet(walls, x, y)) return BORDER_COST.opening;
    return isPixelSet(mainWalls, x, y) ? BORDER_COST.mainWall : BORDER_COST.wall;
  };
  const gains = new Int32Array(width * height);
  const borderCosts = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      gains[y * width + x] = getGain(x, y);
      borderCosts[y * width + x] = Math.max(minBorderCost, getBorderCost(x, y));
    }
  }
  return { width, height, gains, borderCosts };
}

/** The bands of lines along `openBorder`, which follows only the innermost line of a glass wall. */
function findGlassWalls(openBorder: Mask, layers: WallLayers): Mask {
  if (countPixels(openBorder) === 0) return openBorder;
  const bands = layers.getLineBands();
  const textures = openMask(bands, MIN_TEXTURE_WIDTH_PER_THICKNESS * layers.thickness);
  return intersectMasks(
    dilateMask(openBorder, layers.thickness),
    subtractMasks(bands, dilateMask(textures, layers.thickness)),
  );
}

/** Moves the region's edge from the cell grid onto the outer edge of the ink. */
function snapToInk(region: Mask, layers: WallLayers, closedWalls: Mask): Mask {
  const core = erodeMask(region, CELL_SIZE - 1);
  const openBorder = keepLongComponents(
    subtractMasks(getBorder(region), dilateMask(closedWalls, layers.thickness)),
    LONG_WALL_EXTENT,
  );
  const inks = [
    intersectMasks(layers.lines, region),
    intersectMasks(closedWalls, dilateMask(region, layers.thickness)),
    findGlassWalls(openBorder, layers),
  ];
  return closeMask(inks.reduce(uniteMasks, core), CELL_SIZE);
}

/** The largest part of `region`, without holes or narrow projections. */
export function cleanFootprint(region: Mask, { thickness }: WallLayers): Mask {
  const minWidth = Math.max(MIN_PART_WIDTH.min, MIN_PART_WIDTH.perThickness * thickness);
  return keepLargestComponent(openMask(fillHoles(region), minWidth));
}

/**
 * The area that the building covers: the region that takes in the most wall and floor for the
 * cheapest border. Unlike a flood fill, it does not leak where an opening is left unclosed.
 * A higher `minBorderCost` favours a short border over one that keeps to the walls.
 */
export function findFootprint(layers: WallLayers, closedWalls: Mask, minBorderCost = 0): Mask {
  const cells = fillHoles(findBestRegion(createProblem(layers, closedWalls, minBorderCost)));
  return cleanFootprint(snapToInk(toPixels(cells, closedWalls), layers, closedWalls), layers);
}
