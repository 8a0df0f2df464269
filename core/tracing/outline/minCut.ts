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

/** Sets exact labels by breadth-first search, and returns the cells whose excess can still drain. */
function relabelAll(
  { offsets, capacities, excesses, labels }: FlowNetwork,
  queue: Int32Array,
): number[] {
  let count = 0;
  for (let cell = 0; cell < labels.length; cell++) {
    labels[cell] = excesses[cell] < 0 ? 0 : UNREACHABLE;
    if (excesses[cell] < 0) queue[count++] = cell;
  }
  const activeCells: number[] = [];
  for (let head = 0; head < count; head++) {
    const cell = queue[head];
    if (excesses[cell] > 0) activeCells.push(cell);
    for (let side = 0; side < 4; side++) {
      const neighbour = cell + offsets[side];
      if (neighbour < 0 || neighbour >= labels.length) continue;
      if (labels[neighbour] !== UNREACHABLE || capacities[4 * neighbour + (side ^ 1)] === 0)
        continue;
      labels[neighbour] = labels[cell] + 1;
      queue[count++] = neighbour;
    }
  }
  return activeCells.reverse();
}

/** Pushes a cell's excess to its lower neighbours, and raises its label if some is left. */
function dischargeCell(
  { offsets, capacities, excesses, labels }: FlowNetwork,
  cell: number,
  activeCells: number[],
): void {
  let lowestLabel = UNREACHABLE;
  for (let side = 0; side < 4; side++) {
    if (capacities[4 * cell + side] === 0) continue;
    const neighbour = cell + offsets[side];
    if (labels[neighbour] >= labels[cell]) {
      lowestLabel = Math.min(lowestLabel, labels[neighbour]);
      continue;
    }
    const flow = Math.min(excesses[cell], capacities[4 * cell + side]);
    capacities[4 * cell + side] -= flow;
    capacities[4 * neighbour + (side ^ 1)] += flow;
    if (excesses[neighbour] <= 0 && excesses[neighbour] + flow > 0) activeCells.push(neighbour);
    excesses[neighbour] += flow;
    excesses[cell] -= flow;
    if (excesses[cell] === 0) return;
  }
  labels[cell] = Math.min(UNREACHABLE, lowestLabel + 1);
  if (lowestLabel !== UNREACHABLE) activeCells.push(cell);
}

/** The region with the greatest total gain less border cost: a minimum cut, by push-relabel. */
export function findBestRegion(problem: CutProblem): Mask {
  const network = createNetwork(problem);
  const queue = new Int32Array(problem.gains.length);
  // Labels raised one by one lag behind the true distances, so they are recomputed this often.
  const maxDischargeCount = problem.gains.length;
  let activeCells = relabelAll(network, queue);
  while (activeCells.length > 0) {
    for (let index = 0; index < Math.min(activeCells.length, maxDischargeCount); index++) {
      dischargeCell(network, activeCells[index], activeCells);
    }
    activeCells = relabelAll(network, queue);
  }
  const region = createRaster(problem);
  for (let cell = 0; cell < region.data.length; cell++) {
    if (network.labels[cell] === UNREACHABLE) region.data[cell] = 1;
  }
  return thresholdRaster(region, 1);
}
