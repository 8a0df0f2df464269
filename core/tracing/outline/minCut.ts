import { thresholdRaster, type Mask } from "../raster/mask";
import type { Size } from "../../geometry/size";
import { createRaster } from "../raster/raster";

/** A labelling problem on a grid. Its outermost cells are always left out of the region. */
export interface CutProblem extends Size {
  /** What the region gains by including each cell; negative for a loss. */
  readonly gains: Int32Array;
  /** What the region pays for each side of an included cell that faces an excluded one. */
  readonly borderCosts: Int32Array;
}

const UNREACHABLE = 0x3fffffff;

interface FlowNetwork {
  /** Index offsets of a cell's neighbours. Side `s ^ 1` is opposite side `s`. */
  readonly offsets: Int32Array;
  /** Residual capacity from each cell through each side, at `4 * cell + side`. */
  readonly capacities: Int32Array;
  /** Flow waiting in each cell; negative where the cell can still drain to the sink. */
  readonly excesses: Int32Array;
  /** A lower bound on each cell's distance to a draining cell. */
  readonly labels: Int32Array;
}

function createNetwork({ width, height, gains, borderCosts }: CutProblem): FlowNetwork {
  const capacities = new Int32Array(4 * gains.length);
  const excesses = new Int32Array(gains.length).fill(-UNREACHABLE);
  for (let y = 1; y < height - 1; y++) {
    for (let cell = y * width + 1; cell < (y + 1) * width - 1; cell++) {
      excesses[cell] = gains[cell];
      for (let side = 0; side < 4; side++) capacities[4 * cell + side] = borderCosts[cell];
    }
  }
  const offsets = Int32Array.of(-1, 1, -width, width);
  return { offsets, capacities, excesses, labels: new Int32Array(gains.length) };
}

/** Sets exact labels by breadth-first search, and returns the reachable cells, nearest first. */
function relabelAll(
  { offsets, capacities, excesses, labels }: FlowNetwork,
  queue: Int32Array,
): Int32Array {
  let count = 0;
  for (let cell = 0; cell < labels.length; cell++) {
    labels[cell] = excesses[cell] < 0 ? 0 : UNREACHABLE;
    if (excesses[cell] < 0) queue[count++] = cell;
  }
  for (let head = 0; head < count; head++) {
    const cell = queue[head];
    for (let side = 0; side < 4; side++) {
      const neighbour = cell + offsets[side];
      if (neighbour < 0 || neighbour >= labels.length) continue;
      if (labels[neighbour] !== UNREACHABLE || capacities[4 * neighbour + (side ^ 1)] === 0)
        continue;
      labels[neighbour] = labels[cell] + 1;
      queue[count++] = neighbour;
    }
  }
  return queue.subarray(0, count);
}

/** Pushes flow towards the sink, farthest cells first. Returns false when none could move. */
function pushAll(
  { offsets, capacities, excesses, labels }: FlowNetwork,
  cells: Int32Array,
): boolean {
  let hasPushed = false;
  for (let index = cells.length - 1; index >= 0; index--) {
    const cell = cells[index];
    for (let side = 0; side < 4 && excesses[cell] > 0; side++) {
      const neighbour = cell + offsets[side];
      if (labels[neighbour] >= labels[cell]) continue;
      const flow = Math.min(excesses[cell], capacities[4 * cell + side]);
      capacities[4 * cell + side] -= flow;
      capacities[4 * neighbour + (side ^ 1)] += flow;
      excesses[cell] -= flow;
      excesses[neighbour] += flow;
      hasPushed = true;
    }
  }
  return hasPushed;
}

/** The region with the greatest total gain less border cost: a minimum cut, by push-relabel. */
export function findBestRegion(problem: CutProblem): Mask {
  const network = createNetwork(problem);
  const queue = new Int32Array(problem.gains.length);
  let hasPushed = true;
  while (hasPushed) hasPushed = pushAll(network, relabelAll(network, queue));
  const region = createRaster(problem);
  network.labels.forEach((label, cell) => (region.data[cell] = Number(label === UNREACHABLE)));
  return thresholdRaster(region, 1);
}
