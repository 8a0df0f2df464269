import {
  countOverlap,
  drawBounds,
  fillHoles,
  findComponents,
  type Component,
} from "../raster/components";
import {
  countPixels,
  getOverlapShare,
  intersectMasks,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { dilateMask, getBorder } from "../raster/morphology";
import { cropLayers, type WallLayers } from "../walls/wallLayers";
import { findFootprint } from "./footprint";

/** A smaller separate part is furniture or a label. */
const MIN_STOREY_SHARE = 0.1;
/** Outlying walls are dropped if this much more of the border then follows walls and glazing. */
const MIN_SUPPORT_GAIN = 0.08;
/** A part with less of the walls is only the best enclosed of several rooms. */
const MIN_KEPT_WALL_SHARE = 0.5;
const CONTACT_DISTANCE = 4;

/** The separate parts of `mask` inside `footprint`, filled in, largest first. */
function findParts(mask: Mask, footprint: Mask): Component[] {
  return findComponents(intersectMasks(fillHoles(mask), footprint)).sort((a, b) => b.area - a.area);
}

/** Unlike the rooms of one storey, storeys side by side have none of `strokes` between them. */
function findLargestStorey(footprint: Mask, strokes: Mask): Mask | null {
  const minArea = MIN_STOREY_SHARE * countPixels(footprint);
  const [largest, ...others] = findParts(strokes, footprint).filter(({ area }) => area >= minArea);
  if (others.length === 0) return null;
  const bounds = drawBounds([largest], footprint);
  return others.some((other) => countOverlap(other, bounds) > 0) ? null : bounds;
}

/**
 * The footprint of one storey of one building. Other storeys, fences and bold titles make the paper
 * between them look walled in, so the search is repeated without them where they had that effect.
 */
export function isolateFootprint(layers: WallLayers, closedWalls: Mask, strokes: Mask): Mask {
  const findFootprintIn = (bounds: Mask): Mask =>
    findFootprint(cropLayers(layers, bounds), intersectMasks(closedWalls, bounds));
  const footprint = findFootprint(layers, closedWalls);
  const storey = findLargestStorey(footprint, strokes);
  if (storey) return findFootprintIn(storey);

  const [largest, ...others] = findParts(closedWalls, footprint);
  if (others.length === 0) return footprint;
  const supports = dilateMask(uniteMasks(closedWalls, layers.getLineBands()), CONTACT_DISTANCE);
  const support = getOverlapShare(getBorder(footprint), supports);
  if (support > 1 - MIN_SUPPORT_GAIN) return footprint;
  const mainFootprint = findFootprintIn(drawBounds([largest], footprint));
  const mainSupport = getOverlapShare(getBorder(mainFootprint), supports);
  const wallShare = getOverlapShare(intersectMasks(layers.walls, footprint), mainFootprint);
  return mainSupport >= support + MIN_SUPPORT_GAIN && wallShare >= MIN_KEPT_WALL_SHARE
    ? mainFootprint
    : footprint;
}
