import type { Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { countPixelsInRun, createMask, fillRun, getRuns, invertMask, type Mask } from "./mask";
import type { Size } from "../../geometry/size";
import type { Raster, Run } from "./raster";

/** A 4-connected set of pixels. `right` and `bottom` are exclusive. */
export interface Component {
  readonly runs: Run[];
  area: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function findRoot(parents: Int32Array, index: number): number {
  while (parents[index] !== index) {
    parents[index] = parents[parents[index]];
    index = parents[index];
  }
  return index;
}

/** Union-find over runs: plans have far fewer runs than pixels. */
export function findComponents(mask: Mask): Component[] {
  const runs = getRuns(mask);
  const parents = new Int32Array(runs.length);
  let above = 0;
  for (let index = 0; index < runs.length; index++) {
    const { y, start, end } = runs[index];
    parents[index] = index;
    while (runs[above].y < y - 1 || (runs[above].y < y && runs[above].end <= start)) above++;
    for (let other = above; runs[other].y < y && runs[other].start < end; other++) {
      parents[findRoot(parents, index)] = findRoot(parents, other);
    }
  }
  return groupRuns(runs, parents);
}

function groupRuns(runs: readonly Run[], parents: Int32Array): Component[] {
  const components: Component[] = [];
  const componentIndexes = new Int32Array(runs.length).fill(-1);
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    const root = findRoot(parents, index);
    if (componentIndexes[root] === -1) {
      componentIndexes[root] = components.length;
      components.push({ runs: [], area: 0, left: run.start, top: run.y, right: 0, bottom: 0 });
    }
    const component = components[componentIndexes[root]];
    component.runs.push(run);
    component.area += run.end - run.start;
    component.left = Math.min(component.left, run.start);
    component.right = Math.max(component.right, run.end);
    component.bottom = run.y + 1;
  }
  return components;
}

export function findComponentAt(
  components: readonly Component[],
  { x, y }: Point,
): Component | undefined {
  return components.find(({ runs }) =>
    runs.some((run) => run.y === Math.floor(y) && run.start <= x && x < run.end),
  );
}

export function drawComponents(components: readonly Component[], size: Size): Mask {
  const mask = createMask(size);
  for (const { runs } of components) {
    for (const { y, start, end } of runs) fillRun(mask, y, start, end);
  }
  return mask;
}

/** The box that bounds all of `components`, filled in. */
export function drawBounds(components: readonly Component[], size: Size): Mask {
  const mask = createMask(size);
  const start = Math.min(...components.map(({ left }) => left));
  const end = Math.max(...components.map(({ right }) => right));
  const bottom = Math.max(...components.map((component) => component.bottom));
  for (let y = Math.min(...components.map(({ top }) => top)); y < bottom; y++) {
    fillRun(mask, y, start, end);
  }
  return mask;
}

export function filterComponents(mask: Mask, shouldKeep: (component: Component) => boolean): Mask {
  return drawComponents(findComponents(mask).filter(shouldKeep), mask);
}

export function keepLargestComponent(mask: Mask): Mask {
  const largest = findMinimum(findComponents(mask), ({ area }) => -area);
  return drawComponents(largest ? [largest] : [], mask);
}

/** The longer side of the component's bounding box. */
export function getExtent({ left, top, right, bottom }: Component): number {
  return Math.max(right - left, bottom - top);
}

/** The shorter side of the component's bounding box. */
export function getBreadth({ left, top, right, bottom }: Component): number {
  return Math.min(right - left, bottom - top);
}

/** The share of its bounding box that the component covers. */
export function getFillShare({ area, left, top, right, bottom }: Component): number {
  return area / ((right - left) * (bottom - top));
}

export function keepLongComponents(mask: Mask, minExtent: number): Mask {
  return filterComponents(mask, (component) => getExtent(component) >= minExtent);
}

export function getValues({ runs }: Pick<Component, "runs">, { data, width }: Raster): number[] {
  const values: number[] = [];
  for (const { y, start, end } of runs) {
    for (let x = start; x < end; x++) values.push(data[y * width + x]);
  }
  return values;
}

/** The number of the component's pixels that are set in `mask`. */
export function countOverlap({ runs }: Component, mask: Mask): number {
  return runs.reduce((count, run) => count + countPixelsInRun(mask, run), 0);
}

export function isTouchingBorder(component: Component, { width, height }: Size): boolean {
  const { left, top, right, bottom } = component;
  return left === 0 || top === 0 || right === width || bottom === height;
}

export function fillHoles(mask: Mask): Mask {
  return invertMask(filterComponents(invertMask(mask), (gap) => isTouchingBorder(gap, mask)));
}
