import { fillHoles } from "../raster/components";
import { getRuns, intersectMasks, isPixelSet, uniteMasks, type Mask } from "../raster/mask";
import { closeMask, dilateMask, erodeMask, getBorder } from "../raster/morphology";
import { drawBands, getBandLength, type Band } from "../walls/bands";
import type { PairedLayers } from "../walls/pairedLayers";
import { CELL_SIZE, countWalledDirections, toCells, toPixels } from "./cells";
import { cleanFootprint } from "./footprint";
import { findBestRegion } from "./minCut";
import { listCells, raiseScores, scoreCells, type WallScores } from "./wallScores";

/** The cost of one cell's length of outline. Walls and openings lower it towards `wall`. */
const EDGE_COST = { wall: 20, line: 700, paper: 1000, wallExponent: 1.5, openingDiscount: 0.8 };
/** The share of `FLOOR_GAIN.enclosed` that a cell gets, by the number of directions that have a wall. */
const ENCLOSURE_SHARES = [-1, -1, -1, -0.5, 0, 0.3, 0.6, 0.9, 1];
/** The gain for a cell of floor that has walls all round, and for one in `KnownAreas`. */
const FLOOR_GAIN = { enclosed: 15, indoors: 45, outdoors: -30 };
/** The faces of a slanted wall are not weighed, so it ranks below the best bands. */
const SLANTED_WALL_SCORE = 0.7;
/** The border follows a band if it lies in it for this share of the band's length. */
const MIN_FOLLOWED_SHARE = 0.4;

/** What another reading of the walls has established. */
export interface KnownAreas {
  readonly indoors: Mask;
  readonly outdoors: Mask;
}

function getBorderCosts({ walls, openings }: WallScores, lines: Mask): Int32Array {
  const { wall, line, paper, wallExponent, openingDiscount } = EDGE_COST;
  return new Int32Array(walls.length).map((_, cell) => {
    const fullCost = isPixelSet(lines, cell % lines.width, cell / lines.width) ? line : paper;
    const wallFactor = walls[cell] === 0 ? 1 : (1 - walls[cell]) ** wallExponent;
    return wall + fullCost * wallFactor * (1 - openingDiscount * openings[cell]);
  });
}

function getGains(walls: Mask, known: KnownAreas | null): Int32Array {
  const gains = new Int32Array(countWalledDirections(walls)).map(
    (count) => FLOOR_GAIN.enclosed * ENCLOSURE_SHARES[count],
  );
  if (!known) return gains;
  for (const key of ["indoors", "outdoors"] as const) {
    for (const { y, start, end } of getRuns(toCells(known[key]))) {
      gains.fill(FLOOR_GAIN[key], y * walls.width + start, y * walls.width + end);
    }
  }
  return gains;
}

function isFollowed(band: Band, border: Mask, { walls }: WallScores): boolean {
  const maxScore = Math.fround(band.score);
  const cells = listCells(band, border).filter(
    (cell) =>
      walls[cell] <= maxScore && isPixelSet(border, cell % border.width, cell / border.width),
  );
  return new Set(cells).size * CELL_SIZE >= MIN_FOLLOWED_SHARE * getBandLength(band);
}

/**
 * The region whose border keeps best to the bands with high scores. Walls earn no more than floor,
 * so a railing or a row of dimensions is left out if a better wall lies behind it.
 */
export function findPairedFootprint(
  { layers, bands, slantedWalls }: PairedLayers,
  known: KnownAreas | null,
): Mask {
  const lines = toCells(layers.lines);
  const scores = scoreCells(bands, lines);
  const { width, height } = lines;
  raiseScores(scores, slantedWalls, SLANTED_WALL_SCORE);
  const gains = getGains(toCells(layers.walls), known);
  const borderCosts = getBorderCosts(scores, lines);
  const cells = fillHoles(findBestRegion({ width, height, gains, borderCosts }));
  const border = getBorder(cells);
  const outerBands = bands.filter((band) => isFollowed(band, border, scores));
  const region = toPixels(cells, layers.walls);
  const parts = [
    erodeMask(region, CELL_SIZE - 1),
    intersectMasks(layers.lines, region),
    drawBands(outerBands, region),
    intersectMasks(slantedWalls, dilateMask(region, layers.thickness)),
  ];
  return cleanFootprint(closeMask(parts.reduce(uniteMasks), CELL_SIZE), layers);
}
