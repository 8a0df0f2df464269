import type { Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { createMask, fillRun, getRuns, invertMask, isPixelSet, type Mask, type Run } from "./mask";
import type { Size } from "../../geometry/size";
import type { Raster } from "./raster";

/** A 4-connected set of pixels. `right` and `bottom` are exclusive. */
export interface Component {
  readonly runs: Run[];
  area: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function findRoot(parents: number[], index: number): number {
  while (parents[index] !== index) {
    parents[index] = parents[parents[index]];
    index = parents[index];
  }
  return index;
}

/** Union-find over runs: plans have far fewer runs than pixels. */
export function findComponents(mask: Mask): Component[] {
  const runs = getRuns(mask);
  const parents = runs.map((_, index) => index);
  let above = 0;
  runs.forEach(({ y, start, end }, index) => {
    while (runs[above].y < y - 1 || (runs[above].y < y && runs[above].end <= start)) above++;
    for (let other = above; runs[other].y < y && runs[other].start < end; other++) {
      parents[findRoot(parents, index)] = findRoot(parents, other);
    }
  });
  return groupRuns(runs, parents);
}

function groupRuns(runs: readonly Run[], parents: number[]): Component[] {
  const components = new Map<number, Component>();
  runs.forEach((run, index) => {
    const root = findRoot(parents, index);
    let component = components.get(root);
    if (!component) {
      component = { runs: [], area: 0, left: run.start, top: run.y, right: run.end, bottom: 0 };
      components.set(root, component);
    }
    component.runs.push(run);
    component.area += run.end - run.start;
    component.left = Math.min(component.left, run.start);
    component.right = Math.max(component.right, run.end);
    component.bottom = run.y + 1;
  });
  return [...components.values()];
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
    for (const run of runs) fillRun(mask, run);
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
    fillRun(mask, { y, start, end });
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

export function keepLongComponents(mask: Mask, minExtent: number): Mask {
  return filterComponents(mask, (component) => getExtent(component) >= minExtent);
}

export function getValues({ runs }: Component, { data, width }: Raster): number[] {
  const values: number[] = [];
  for (const { y, start, end } of runs) {
    for (let x = start; x < end; x++) values.push(data[y * width + x]);
  }
  return values;
}

/** The number of the component's pixels that are set in `mask`. */
export function countOverlap({ runs }: Component, mask: Mask): number {
  let count = 0;
  for (const { y, start, end } of runs) {
    for (let x = start; x < end; x++) if (isPixelSet(mask, x, y)) count++;
  }
  return count;
}

export function isTouchingBorder(component: Component, { width, height }: Size): boolean {
  const { left, top, right, bottom } = component;
  return left === 0 || top === 0 || right === width || bottom === height;
}

export function fillHoles(mask: Mask): Mask {
  const exterior = findComponents(invertMask(mask)).filter((gap) => isTouchingBorder(gap, mask));
  return invertMask(drawComponents(exterior, mask));
}
