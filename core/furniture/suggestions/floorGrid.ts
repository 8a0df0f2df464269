import { rotatePoint } from "../../geometry/angle";
import { getBoxExtent, getBoxPoint, toLocalPoint, type Box } from "../../geometry/box";
import { getCrossProduct, getDotProduct, type Point } from "../../geometry/point";
import { WALKWAY_WIDTH_M } from "../thresholds";

const MIN_CELL_SIZE_M = 0.08;
/** In a larger room the cells grow, so that a flood fill takes a bounded time. */
const MAX_CELL_COUNT = 6000;
const WALKER_RADIUS_M = WALKWAY_WIDTH_M / 2;

const FREE = 0;
const BLOCKED = 1;
const REACHED = 2;

/** A raster of the floor. A cell is free when a person can stand with their centre on it. */
export interface FloorGrid {
  /** Its centre is the middle of cell (0, 0), and its axes are those of the grid. */
  readonly frame: Box;
  readonly cellSize: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly cells: Uint8Array;
}

/** Covers `bounds` with free cells, inside a border of blocked ones that ends every flood fill. */
export function createFloorGrid(bounds: Box): FloorGrid {
  const { halfWidth, halfDepth } = bounds;
  const cellSize = Math.max(
    MIN_CELL_SIZE_M,
    Math.sqrt((halfWidth * halfDepth * 4) / MAX_CELL_COUNT),
  );
  const columnCount = Math.ceil((halfWidth * 2) / cellSize) + 1;
  const rowCount = Math.ceil((halfDepth * 2) / cellSize) + 1;
  const cells = new Uint8Array(columnCount * rowCount).fill(BLOCKED);
  for (let row = 1; row < rowCount - 1; row++) {
    cells.fill(FREE, row * columnCount + 1, (row + 1) * columnCount - 1);
  }
  const frame = { ...bounds, centre: getBoxPoint(bounds, -halfWidth, -halfDepth) };
  return { frame, cellSize, columnCount, rowCount, cells };
}

function blockCells({ frame, cellSize, columnCount, rowCount, cells }: FloorGrid, box: Box): void {
  const centre = toLocalPoint(frame, box.centre);
  const cosine = getDotProduct(box.front, frame.front);
  const sine = getCrossProduct(box.front, frame.front);
  const reachX = getBoxExtent(box, rotatePoint(frame.front, 90)) + WALKER_RADIUS_M;
  const reachY = getBoxExtent(box, frame.front) + WALKER_RADIUS_M;
  const firstColumn = Math.max(0, Math.ceil((centre.x - reachX) / cellSize));
  const lastColumn = Math.min(columnCount - 1, (centre.x + reachX) / cellSize);
  const firstRow = Math.max(0, Math.ceil((centre.y - reachY) / cellSize));
  const lastRow = Math.min(rowCount - 1, (centre.y + reachY) / cellSize);

  for (let row = firstRow; row <= lastRow; row++) {
    const y = row * cellSize - centre.y;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = column * cellSize - centre.x;
      const gapX = Math.max(0, Math.abs(x * cosine - y * sine) - box.halfWidth);
      const gapY = Math.max(0, Math.abs(x * sine + y * cosine) - box.halfDepth);
      if (gapX * gapX + gapY * gapY < WALKER_RADIUS_M * WALKER_RADIUS_M) {
        cells[row * columnCount + column] = BLOCKED;
      }
    }
  }
}

export function addObstacles(grid: FloorGrid, obstacles: readonly Box[]): FloorGrid {
  const result = { ...grid, cells: grid.cells.slice() };
  for (const obstacle of obstacles) blockCells(result, obstacle);
  return result;
}

/** The indexes of the four cells around each of `points`. */
export function getCellIndexes(grid: FloorGrid, points: readonly Point[]): number[] {
  const { frame, cellSize, columnCount } = grid;
  return points.flatMap((point) => {
    const { x, y } = toLocalPoint(frame, point);
    const index = Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize);
    return [index, index + 1, index + columnCount, index + columnCount + 1];
  });
}

/** Returns a test for whether a cell is connected to `startIndexes`, or is free when they are null. */
export function createReachTest(
  { cells: initialCells, columnCount }: FloorGrid,
  startIndexes: readonly number[] | null,
): (index: number) => boolean {
  if (startIndexes === null) return (index) => initialCells[index] === FREE;
  const cells = initialCells.slice();
  const queue = startIndexes.filter((index) => cells[index] === FREE);
  for (const index of queue) cells[index] = REACHED;
  function enqueueCell(index: number): void {
    cells[index] = REACHED;
    queue.push(index);
  }
  for (let head = 0; head < queue.length; head++) {
    const index = queue[head];
    if (cells[index - 1] === FREE) enqueueCell(index - 1);
    if (cells[index + 1] === FREE) enqueueCell(index + 1);
    if (cells[index - columnCount] === FREE) enqueueCell(index - columnCount);
    if (cells[index + columnCount] === FREE) enqueueCell(index + columnCount);
  }
  return (index) => cells[index] === REACHED;
}
