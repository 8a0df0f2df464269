import { scalePoint } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getSegmentDirection, getSegmentLength, type Segment } from "../../geometry/segment";
import { getMean, getMedian } from "../../math/statistics";
import { createMask, getFlagRuns, isPixelSet, uniteMasks, type Mask } from "../raster/mask";
import { castRay, drawSegment, sampleSegment } from "../raster/sampling";
import { getPerpendicular, movePoint } from "../vectors";
import type { WallLayers } from "../walls/wallLayers";
import { outlineBuilding, type Building } from "./building";

/** Deeper bands of lines are decking or steps. */
const MAX_LEAF_DEPTH = 22;
/** So are bands with more lines beyond them. */
const MAX_OUTER_COVERAGE = 0.17;
/** Eaves and dimension lines stand further off or are dashed, and a sill runs along part of a wall. */
const LAYERS = {
  blank: { maxWidth: 9, minLineCoverage: 0.9, minFillCoverage: 0 },
  hatched: { maxWidth: 18, minLineCoverage: 0.7, minFillCoverage: 0.12 },
};
/** A shorter stretch of wall cannot show whether a line beside it is part of it. */
const MIN_BACKING_LENGTH = 60;
/** The wall may lie this far behind the outline. */
const MAX_WALL_DISTANCE = 3;
const SAMPLE_STEP = 2;

/** One side of the outline with the insulation or cladding in front of it. */
interface Leaf {
  readonly edge: Segment;
  /** For each pixel along `edge`, whether it has a wall behind it. */
  readonly wallFlags: readonly boolean[];
  /** 0 where the side has no leaf. */
  readonly depth: number;
}

/** `coverages` holds the share of the wall that a line runs along, by the distance from it. */
function measureDepth(coverages: readonly number[]): number {
  const lineFlags = coverages.map((coverage) => coverage >= LAYERS.hatched.minLineCoverage);
  let depth = 0;
  for (const { start, end } of getFlagRuns(lineFlags)) {
    const gap = coverages.slice(depth, start);
    const isLayer = Object.values(LAYERS).some(
      ({ maxWidth, minLineCoverage, minFillCoverage }) =>
        gap.length <= maxWidth &&
        Math.min(...gap) >= minFillCoverage &&
        Math.max(...coverages.slice(start, end)) >= minLineCoverage,
    );
    if (isLayer) depth = end;
  }
  if (depth <= MAX_WALL_DISTANCE || depth > MAX_LEAF_DEPTH) return 0;
  return getMean(coverages.slice(depth)) <= MAX_OUTER_COVERAGE ? depth : 0;
}

function measureLeaf(edge: Segment, { style, walls, strokes, lines }: WallLayers): Leaf {
  // Beside solid walls, a faint line is the roof however close it is.
  const faces = style === "solid" ? strokes : lines;
  const inward = getPerpendicular(getSegmentDirection(edge));
  const points = sampleSegment(edge);
  const wallFlags = points.map(
    (point) => castRay(walls, point, inward, true, MAX_WALL_DISTANCE) < Infinity,
  );
  const wallPoints = points.filter((_, index) => wallFlags[index] && index % SAMPLE_STEP === 0);
  if (SAMPLE_STEP * wallPoints.length < MIN_BACKING_LENGTH) return { edge, wallFlags, depth: 0 };
  const coverages = Array.from(
    { length: MAX_LEAF_DEPTH + LAYERS.blank.maxWidth + 1 },
    (_, offset) => {
      const shift = scalePoint(inward, -offset - 0.5);
      let hitCount = 0;
      for (const { x, y } of wallPoints)
        if (isPixelSet(faces, x + shift.x, y + shift.y)) hitCount++;
      return hitCount / wallPoints.length;
    },
  );
  return { edge, wallFlags, depth: measureDepth(coverages) };
}

/** Draws the leaf from `start` to `end`, which are distances along its edge. */
function drawLeaf(mask: Mask, { edge, depth }: Leaf, start: number, end: number): void {
  const origin = movePoint(
    edge[0],
    getPerpendicular(getSegmentDirection(edge)),
    (MAX_WALL_DISTANCE - depth) / 2,
  );
  const direction = getSegmentDirection(edge);
  const segment: Segment = [movePoint(origin, direction, start), movePoint(origin, direction, end)];
  drawSegment(mask, segment, depth + MAX_WALL_DISTANCE);
}

/** Moves each side out to the last layer of its wall, which is often drawn lighter than the core. */
export function addOuterLeaves(building: Building): Building {
  const { layers, footprint, outline, closedWalls } = building;
  const leaves = getPolygonEdges(outline).map((edge) => measureLeaf(edge, layers));
  if (leaves.every(({ depth }) => depth === 0)) return building;
  const closedLeaves = createMask(footprint);
  const leafWalls = createMask(footprint);
  leaves.forEach((leaf, index) => {
    if (leaf.depth === 0) return;
    const cornerDepth = leaves[(index + 1) % leaves.length].depth;
    drawLeaf(closedLeaves, leaf, 0, getSegmentLength(leaf.edge) + cornerDepth);
    for (const { start, end } of getFlagRuns(leaf.wallFlags)) {
      drawLeaf(leafWalls, leaf, start, end === leaf.wallFlags.length ? end + cornerDepth : end);
    }
  });
  const depths = leaves.flatMap(({ wallFlags, depth }) => wallFlags.map(() => depth));
  const layered = outlineBuilding({
    ...building,
    footprint: uniteMasks(footprint, closedLeaves),
    closedWalls: uniteMasks(closedWalls, closedLeaves),
    layers: {
      ...layers,
      thickness: layers.thickness + Math.round(getMedian(depths)),
      walls: uniteMasks(layers.walls, leafWalls),
      mainWalls: uniteMasks(layers.mainWalls, leafWalls),
    },
  });
  return layered ?? building;
}
