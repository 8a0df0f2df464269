import type { Segment } from "../../geometry/segment";
import { clampNumber } from "../../math/scalar";
import type { Building } from "../outline/building";
import type { Mask } from "../raster/mask";
import { erodeMask } from "../raster/morphology";
import { getSegmentCoverage } from "../raster/sampling";
import { getGap } from "../walls/bandNetwork";
import { findBands, getBandLength, sumBandLengths, type Band } from "../walls/bands";
import { findLevel, findWallEdges } from "../walls/pairedWalls";
import { AXES } from "../walls/straightEdges";
import type { Drawing } from "../walls/strokes";

/** Closer edges belong to one line. */
const THICKNESS = { min: 3.5, minPerBlur: 3, likely: 7 };
/** Thicker bands are furniture or rows of dimensions. Beside masonry, partitions are thinner. */
const MAX_THICKNESS = { min: 20, perOuterWall: 1.15, masonry: 25, perMasonryWall: 0.8 };
/** Few bands of furniture or lettering are this long. */
const LONG_BAND = { minLength: 56, minAspectRatio: 4 };
/** The boldest long bands are partitions for certain, up to this length and this share of them. */
const CERTAIN_PARTITIONS = { maxLength: 600, maxShare: 0.5 };
const MIN_WEIGHT_SHARE = 0.55;
/** Fainter lines are graph paper or tiles. */
const MIN_SCORE_PER_FACE_TONE = 0.08;
/** This share of the long bands is at least as thick as the usual partition. */
const THICKER_SHARE = 0.7;
/** A drawing has few thicknesses of partition, so each makes up `minShare` of the long bands. */
const THICKNESS_CLASS = { tolerance: 1, toleranceShare: 0.12, minShare: 0.1 };
/** In usual thicknesses. A thinner band is the rim of a bed, and a thicker one can be a cabinet. */
const RELATIVE_THICKNESS = { min: 0.4, maxUsual: 1.6 };
const MIN_ASPECT_RATIO = { usual: 1.2, thick: 3 };
/** A band stops up to this far short of the wall that it joins. */
const JUNCTION_GAP = { partition: 10, outerWall: 6, stub: 4 };
/** A shorter band counts only if it joins a wall. Longer ones may stand free in a group. */
const FREE_BAND = { minLength: 40, minGroupLength: 100, minThickness: 0.7 };
/** A wall goes on beyond an opening, between the same two faces. */
const CONTINUATION = { minWallLength: 24, maxOpening: 90, maxShift: 1.5 };
const MIN_INSIDE_SHARE = 0.5;

export interface PartitionBands {
  readonly bands: readonly Band[];
  /** The thickness of the usual partition, or 0 if there is none. */
  readonly thickness: number;
}

/** The band's centre line, lengthened at both ends by `extension` and moved across by `offset`. */
export function getBandLine({ axis, along, sections }: Band, extension = 0, offset = 0): Segment {
  // A junction distorts the sections at the very ends.
  const inset = Math.min(2, (sections.length - 1) >> 1);
  const [start, end] = [
    { position: along.start - extension, section: sections[inset] },
    { position: along.end + extension, section: sections[sections.length - 1 - inset] },
  ].map(({ position, section }) => {
    const across = (section.start + section.end) / 2 + offset;
    return axis === "x" ? { x: position, y: across } : { x: across, y: position };
  });
  return [start, end];
}

function isInside(band: Band, region: Mask): boolean {
  return getSegmentCoverage(region, getBandLine(band)) > MIN_INSIDE_SHARE;
}

function isLong(band: Band): boolean {
  const { minLength, minAspectRatio } = LONG_BAND;
  return getBandLength(band) >= Math.max(minLength, minAspectRatio * band.thickness);
}

function getMaxThickness(outerThickness: number): number {
  const { min, perOuterWall, masonry, perMasonryWall } = MAX_THICKNESS;
  return Math.max(
    clampNumber(perOuterWall * outerThickness, min, masonry),
    perMasonryWall * outerThickness,
  );
}

function findThinBands(drawing: Drawing, outerThickness: number): Band[] {
  const { min, minPerBlur, likely } = THICKNESS;
  const minThickness = Math.max(min, minPerBlur * drawing.blur);
  const maxThickness = getMaxThickness(outerThickness);
  const getPrior = (thickness: number): number =>
    thickness > maxThickness ? 0 : Math.min(1, thickness / likely);
  const minScore = MIN_SCORE_PER_FACE_TONE * drawing.getFaceTone();
  const edges = findWallEdges(drawing);
  // Faces that lie close together add to each other's weight, which the prior takes off again.
  return AXES.flatMap((axis, index) =>
    findBands(edges[index], axis, { minThickness, minScore, getPrior }),
  ).map((band) => ({ ...band, weight: band.weight * getPrior(band.thickness) }));
}

function hasPartitionShape(
  band: Band,
  longBands: readonly Band[],
  usualThickness: number,
): boolean {
  const { tolerance, toleranceShare, minShare } = THICKNESS_CLASS;
  const { thickness } = band;
  const maxDifference = Math.max(tolerance, toleranceShare * thickness);
  const similar = longBands.filter(
    (other) => Math.abs(other.thickness - thickness) <= maxDifference,
  );
  const isThick = thickness > RELATIVE_THICKNESS.maxUsual * usualThickness;
  return (
    thickness >= RELATIVE_THICKNESS.min * usualThickness &&
    getBandLength(band) >= MIN_ASPECT_RATIO[isThick ? "thick" : "usual"] * thickness &&
    sumBandLengths(similar) > minShare * sumBandLengths(longBands)
  );
}

function areJoined(a: Band, b: Band): boolean {
  const maxGap = JUNCTION_GAP.partition;
  return a.axis === b.axis
    ? getGap(a.across, b.across) < 0 && getGap(a.along, b.along) <= maxGap + a.thickness
    : Math.max(getGap(a.along, b.across), getGap(a.across, b.along)) <= maxGap;
}

function isContinuation(band: Band, wall: Band): boolean {
  const { minWallLength, maxOpening, maxShift } = CONTINUATION;
  return (
    band.axis === wall.axis &&
    getBandLength(wall) >= minWallLength &&
    Math.abs(band.thickness - wall.thickness) <= maxShift &&
    getGap(band.across, wall.across) <= maxShift - band.thickness &&
    getGap(band.along, wall.along) <= maxOpening
  );
}

/**
 * The pairs of edges that are partitions. The long ones show how bold and how thick this drawing's
 * partitions are, and those that are alike are followed inwards from the outer walls.
 */
export function findPartitionBands(
  drawing: Drawing,
  { layers, footprint }: Building,
  outerWalls: Mask,
): PartitionBands {
  const interior = erodeMask(footprint, layers.thickness);
  const bands = findThinBands(drawing, layers.thickness).filter((band) =>
    isInside(band, footprint),
  );
  const longBands = bands.filter((band) => isLong(band) && isInside(band, interior));
  const { maxLength, maxShare } = CERTAIN_PARTITIONS;
  const certainLength = Math.min(maxLength, maxShare * sumBandLengths(longBands));
  const minWeight = MIN_WEIGHT_SHARE * findLevel(longBands, "weight", getBandLength, certainLength);
  const isBold = ({ weight }: Band): boolean => weight >= minWeight;
  const samples = longBands.filter(isBold);
  const thickerLength = THICKER_SHARE * sumBandLengths(samples);
  const thickness = findLevel(samples, "thickness", getBandLength, thickerLength);

  const boldBands = bands.filter(isBold);
  const candidates = boldBands.filter((band) => hasPartitionShape(band, samples, thickness));
  const findJoined = (band: Band): Band[] => candidates.filter((other) => areJoined(band, other));
  const isSeed = (band: Band): boolean =>
    getBandLength(band) < FREE_BAND.minLength
      ? getSegmentCoverage(outerWalls, getBandLine(band, JUNCTION_GAP.stub)) > 0
      : getSegmentCoverage(interior, getBandLine(band, JUNCTION_GAP.outerWall + thickness)) < 1 ||
        (band.thickness >= FREE_BAND.minThickness * thickness &&
          sumBandLengths(findJoined(band)) >= FREE_BAND.minGroupLength);
  const partitions = new Set(candidates.filter(isSeed));
  for (const partition of partitions) {
    const continuations = boldBands.filter((band) => isContinuation(band, partition));
    for (const band of [...findJoined(partition), ...continuations]) partitions.add(band);
  }
  return { bands: [...partitions], thickness };
}
