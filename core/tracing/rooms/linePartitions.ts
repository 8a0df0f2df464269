import { interpolatePoints, type Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { keepLargestComponent } from "../raster/components";
import {
  createMask,
  intersectMasks,
  invertMask,
  setPixel,
  subtractMasks,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { drawSegment, getSegmentCoverage } from "../raster/sampling";
import { findShortestPath } from "../raster/shortestPath";
import { movePoint } from "../vectors";
import type { ClosedWalls } from "../walls/closeOpenings";
import { findDoorSymbols, getThreshold, type Door } from "./doorSymbols";
import { findSeparatedAreas, splitFloor } from "./floor";

/** In widths of the door: the partition on each side of it, and the blank left for its frame. */
const MAX_PATH_LENGTH = 5;
const FRAME_SIZE = 0.5;
/** In squared widths of the door. A smaller area is the corner behind an open leaf. */
const MIN_SEPARATED_AREA = 1;
const PARTITION_THICKNESS = 3;
const SWING_MARGIN = 4;
/** A threshold that runs along a wall or a closed opening needs no partition. */
const CLOSED_THRESHOLD = { wallDistance: 3, openingDistance: 5, minCoverage: 0.6 };

interface Partition {
  readonly mask: Mask;
  /** The smaller of the two areas that it separates, in pixels. */
  readonly separatedArea: number;
}

function drawSquare(mask: Mask, centre: Point, direction: Point, side: number): void {
  drawSegment(
    mask,
    [movePoint(centre, direction, -side / 2), movePoint(centre, direction, side / 2)],
    side,
  );
}

/** `strokes` without the door's own symbol, and with its frame filled in. */
function findPassablePixels(door: Door, strokes: Mask): Mask {
  const { shut, open, width } = door;
  const threshold = getThreshold(door);
  const middle = interpolatePoints(...threshold, 0.5);
  const swingSide = width + 2 * SWING_MARGIN;
  const symbol = createMask(strokes);
  drawSquare(symbol, movePoint(middle, open, SWING_MARGIN + swingSide / 2), shut, swingSide);
  drawSquare(symbol, middle, shut, FRAME_SIZE * width);
  const passable = subtractMasks(strokes, symbol);
  for (const jamb of threshold) drawSquare(passable, jamb, shut, FRAME_SIZE * width);
  return passable;
}

/** The door's threshold and the shortest lines from its ends to the walls, if they divide a room. */
function tracePartition(door: Door, strokes: Mask, floor: Mask): Partition | null {
  const threshold = getThreshold(door);
  const passable = findPassablePixels(door, strokes);
  const connectedWalls = keepLargestComponent(invertMask(floor));
  const paths = createMask(floor);
  for (const jamb of threshold) {
    const path = findShortestPath(passable, jamb, connectedWalls, MAX_PATH_LENGTH * door.width);
    if (!path) return null;
    for (const pixel of path) setPixel(paths, pixel);
  }
  const mask = dilateMask(paths, (PARTITION_THICKNESS - 1) / 2);
  drawSegment(mask, threshold, PARTITION_THICKNESS);
  const areas = findSeparatedAreas(splitFloor(floor, mask), {
    segment: threshold,
    thickness: PARTITION_THICKNESS,
  });
  const separatedArea = areas?.[0].area ?? 0;
  return separatedArea >= MIN_SEPARATED_AREA * door.width ** 2 ? { mask, separatedArea } : null;
}

/**
 * The partitions that are drawn as thinly as the furniture. A door always lies between two rooms,
 * so the lines that join a door symbol to the walls are partitions, whatever their weight.
 */
export function findLinePartitions(
  interior: Mask,
  lines: Mask,
  walls: Mask,
  closedWalls: ClosedWalls,
): Mask {
  const { wallDistance, openingDistance, minCoverage } = CLOSED_THRESHOLD;
  const isAlong = (mask: Mask, door: Door): boolean =>
    getSegmentCoverage(mask, getThreshold(door)) > minCoverage;
  const strokes = dilateMask(uniteMasks(lines, closedWalls.mask), 1);
  const floor = subtractMasks(interior, closedWalls.mask);
  const nearWalls = dilateMask(walls, wallDistance);
  let nearOpenings = dilateMask(subtractMasks(closedWalls.mask, walls), openingDistance);
  let partitions = createMask(walls);
  for (const doors of findDoorSymbols(
    intersectMasks(lines, interior),
    walls,
    closedWalls.doorWidth,
  )) {
    if (doors.some((door) => isAlong(nearOpenings, door))) continue;
    const candidates = doors
      .filter((door) => !isAlong(nearWalls, door))
      .map((door) => tracePartition(door, strokes, subtractMasks(floor, partitions)))
      .filter((candidate) => candidate !== null);
    const partition = findMinimum(candidates, ({ separatedArea }) => -separatedArea);
    if (!partition) continue;
    partitions = uniteMasks(partitions, partition.mask);
    nearOpenings = uniteMasks(nearOpenings, dilateMask(partition.mask, openingDistance));
  }
  return partitions;
}
