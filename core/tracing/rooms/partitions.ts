import { clampNumber } from "../../math/scalar";
import { getMedian, getSum } from "../../math/statistics";
import { findInterior, getInnerWallShare, type Building } from "../outline/building";
import {
  countOverlap,
  drawComponents,
  filterComponents,
  findComponents,
  getExtent,
  getValues,
  type Component,
} from "../raster/components";
import {
  countPixels,
  getOverlapShare,
  getRuns,
  intersectMasks,
  subtractMasks,
  thresholdRaster,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { closeMask, dilateMask, erodeMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import { findSolidWalls } from "../walls/solidWalls";
import { estimateWallTone, findHistogramLevel, type Drawing } from "../walls/strokes";
import { findHollowPartitions } from "./hollowPartitions";
import { weighStrokes, WEIGHT_UNIT } from "./strokeWeights";

/** This share of all strokes is at least as heavy as the lines of doors and furniture. */
const HEAVIER_THAN_LINE_SHARE = 0.9;
/** A partition outweighs the lines, within bounds, and is not vanishingly thin beside a wall. */
const MIN_WEIGHT = { perLineWeight: 2.6, min: 1.4, max: 3, perWallThickness: 0.11 };
/** Partitions share one weight, and are longer than a door's leaf. */
const PARTITION_CLASS = {
  minStrokeLength: 60,
  maxWeightRatio: 1.35,
  minTotalLength: 130,
  /** Where most inner walls are solid, a few strokes of one weight are furniture. */
  minShareOfInnerWalls: 0.25,
  minWeightShare: 0.55,
};
/** In thicknesses of the hollow partitions. Beside those, a lighter stroke is furniture. */
const MIN_WEIGHT_PER_PARTITION = 0.3;
/** Strokes from this weight up are found by their thickness, like the outer walls. */
const SOLID_WEIGHT = { min: 4, max: 6 };
/** A ruled stroke keeps its weight along its length; text and shading do not. */
const EVEN_STROKE = { maxDeviationShare: 0.2, minPixelShare: 0.7 };
/** A stroke no longer than a letter counts only as a stub on a longer one. */
const MIN_LENGTH = { stroke: 24, stub: 4, detached: 30 };
const STUB_CONTACT_DISTANCE = 2;
/** Weights cannot be measured where strokes meet, which leaves breaks of this size. */
const JUNCTION_SIZE = 4;
/** A brochure's plan has full-thickness partitions, and its thinner strokes are furniture shadows. */
const ILLUSTRATION = { minLineShare: 0.13, minInnerWallShare: 0.33 };

interface Stroke extends Component {
  readonly weight: number;
}

function findEvenStrokes(weightMaps: readonly Raster[], minWeight: number): Stroke[] {
  const minValue = (1 - EVEN_STROKE.maxDeviationShare) * minWeight * WEIGHT_UNIT;
  return weightMaps.flatMap((weights) =>
    findComponents(thresholdRaster(weights, minValue))
      .filter((part) => getExtent(part) >= MIN_LENGTH.stub)
      .flatMap((part) => {
        const values = getValues(part, weights);
        const median = getMedian(values);
        const evenValues = values.filter(
          (value) => Math.abs(value - median) <= EVEN_STROKE.maxDeviationShare * median,
        );
        const weight = median / WEIGHT_UNIT;
        const isEven = evenValues.length >= EVEN_STROKE.minPixelShare * values.length;
        return isEven && weight >= minWeight ? [{ ...part, weight }] : [];
      }),
  );
}

function estimateLineWeight(weightMaps: readonly Raster[]): number {
  const histogram = new Float64Array(256);
  let total = 0;
  for (const weights of weightMaps) {
    const values = getValues({ runs: getRuns(thresholdRaster(weights, 1)) }, weights);
    for (const value of values) histogram[value]++;
    total += values.length;
  }
  return findHistogramLevel(histogram, HEAVIER_THAN_LINE_SHARE * total) / WEIGHT_UNIT;
}

/** The total length of the solid walls inside the building: half of their perimeter. */
function measureInnerWalls(building: Building): number {
  const innerWalls = intersectMasks(building.layers.walls, findInterior(building));
  return countPixels(subtractMasks(innerWalls, erodeMask(innerWalls, 1))) / 2;
}

/** The weight that separates this drawing's partitions from its door leaves and furniture. */
function estimateMinWeight(weightMaps: readonly Raster[], building: Building): number {
  const lowerBound = Math.max(
    clampNumber(
      MIN_WEIGHT.perLineWeight * estimateLineWeight(weightMaps),
      MIN_WEIGHT.min,
      MIN_WEIGHT.max,
    ),
    MIN_WEIGHT.perWallThickness * building.layers.thickness,
  );
  const longStrokes = findEvenStrokes(weightMaps, lowerBound).filter(
    (stroke) => getExtent(stroke) >= PARTITION_CLASS.minStrokeLength,
  );
  const minTotalLength = Math.max(
    PARTITION_CLASS.minTotalLength,
    PARTITION_CLASS.minShareOfInnerWalls * measureInnerWalls(building),
  );
  const isCommonWeight = (weight: number): boolean => {
    const similar = longStrokes.filter(
      (other) => other.weight >= weight && other.weight <= PARTITION_CLASS.maxWeightRatio * weight,
    );
    return getSum(similar.map(getExtent)) >= minTotalLength;
  };
  const weights = longStrokes.map(({ weight }) => weight).sort((a, b) => a - b);
  const partitionWeight = weights.find(isCommonWeight);
  if (partitionWeight === undefined) return SOLID_WEIGHT.min;
  return clampNumber(
    PARTITION_CLASS.minWeightShare * partitionWeight,
    lowerBound,
    SOLID_WEIGHT.max,
  );
}

/** `walls` with the long strokes, and the stubs that touch either. */
function addStrokes(walls: Mask, strokes: readonly Stroke[]): Mask {
  const longStrokes = strokes.filter((stroke) => getExtent(stroke) >= MIN_LENGTH.stroke);
  const nearWalls = dilateMask(
    uniteMasks(walls, drawComponents(longStrokes, walls)),
    STUB_CONTACT_DISTANCE,
  );
  const partitions = strokes.filter((stroke) => countOverlap(stroke, nearWalls) > 0);
  return filterComponents(
    closeMask(uniteMasks(walls, drawComponents(partitions, walls)), JUNCTION_SIZE),
    (part) => getExtent(part) >= MIN_LENGTH.detached || countOverlap(part, walls) > 0,
  );
}

function isIllustration({ thinLines }: Drawing, building: Building): boolean {
  return (
    building.layers.style === "solid" &&
    getOverlapShare(building.footprint, thinLines) >= ILLUSTRATION.minLineShare &&
    getInnerWallShare(building) >= ILLUSTRATION.minInnerWallShare
  );
}

/** The building's walls together with the partitions that are too thin to matter to its outline. */
export function findAllWalls(drawing: Drawing, building: Building): Mask {
  const { layers } = building;
  if (layers.style === "line" || isIllustration(drawing, building)) return layers.walls;
  // Where walls are grey between black faces, a partition is all face.
  const weightMaps = weighStrokes(drawing, estimateWallTone(drawing.ink, 1));
  const minWeight = estimateMinWeight(weightMaps, building);
  const strokes = findEvenStrokes(weightMaps, minWeight);
  if (layers.style === "solid") {
    const { walls } = findSolidWalls(drawing, Math.max(SOLID_WEIGHT.min, minWeight)) ?? layers;
    return addStrokes(walls, strokes);
  }
  const { walls, thickness } = findHollowPartitions(drawing, building);
  const heavyStrokes = strokes.filter(
    ({ weight }) => weight >= MIN_WEIGHT_PER_PARTITION * thickness,
  );
  return addStrokes(walls, heavyStrokes);
}
