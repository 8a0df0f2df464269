import type { Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getSegmentMidpoint, getTotalLength } from "../../geometry/segment";
import { sampleFace, type SampledFace } from "../openings/faces";
import { drawComponents, findComponents, type Component } from "../raster/components";
import {
  containsPoint,
  countPixels,
  getFlagRuns,
  getOverlapShare,
  subtractMasks,
  type Mask,
} from "../raster/mask";
import { dilateMask, erodeMask, getBorder, openMask } from "../raster/morphology";
import { castRay, drawSegment } from "../raster/sampling";
import { movePoint } from "../vectors";
import type { Bridge } from "../walls/gapEvidence";
import type { WallSpan } from "../walls/gaps";
import { countLines, findSymbols, getSwingCoverage, hasLine, hasSwing } from "../walls/symbols";
import { getInnerWallShare, type Building } from "./building";

const MIN_FLOOR_WIDTH = 10;
/** In squared door widths. */
const MAX_PORCH_AREA = 6;
/** A larger area is a living room whose glass front is drawn as one line. */
const MAX_FOOTPRINT_SHARE = 0.2;
/** A porch's open side is wider than a door, and about as wide as the porch. */
const MIN_MOUTH_WIDTH = { perDoorWidth: 1.25, perSide: 0.75 };
/** Where partitions are as thick as the outer walls, a bathroom would pass as a porch. */
const MAX_INNER_WALL_SHARE = 0.3;
/** The floor begins behind the bridge that may close its open side. */
const FLOOR_DEPTH_PER_THICKNESS = 1.5;
const MIN_SPAN_LENGTH = 16;
const MIN_OUTER_THICKNESS_SHARE = 0.6;
const CONTACT_DISTANCE = 3;
/** A carport is open on two sides. So is a corner room with thin glazing, but it has partitions. */
const CARPORT = { minOpenSideCount: 1.6, maxPartitionShare: 0.1 };
/** Paving matches most of any arc. */
const MIN_DOUBLE_DOOR_COVERAGE = 0.95;

/** Outdoor floor that the footprint covers, with its open sides. */
export interface Recess {
  /** A porch is small and leads to a hinged door. Covered terraces and carports count as loggias. */
  readonly kind: "porch" | "loggia";
  readonly mask: Mask;
}

/** The stretches of the outline that have no wall between them and `floor`. */
function findMouths(floor: Mask, faces: readonly SampledFace[], { layers }: Building): WallSpan[] {
  const { thickness, walls } = layers;
  return faces.flatMap(({ points, normal }) => {
    const getCentre = (index: number): Point => movePoint(points[index], normal, thickness / 2);
    const flags = points.map(
      (point) =>
        containsPoint(floor, movePoint(point, normal, FLOOR_DEPTH_PER_THICKNESS * thickness)) &&
        castRay(walls, point, normal, true, thickness) === Infinity,
    );
    return getFlagRuns(flags)
      .filter(({ start, end }) => end - start >= MIN_SPAN_LENGTH)
      .map(({ start, end }): WallSpan => ({
        segment: [getCentre(start), getCentre(end - 1)],
        thickness: thickness + 2 * CONTACT_DISTANCE,
      }));
  });
}

function isOpenAir(mouth: WallSpan, lines: Mask, symbols: Mask): boolean {
  return (
    countLines(lines, mouth) <= 1 &&
    getSwingCoverage(symbols, mouth, "double") < MIN_DOUBLE_DOOR_COVERAGE
  );
}

/** The openings in outer walls between `floor` and the rest of the building. */
function findInnerOpenings(floor: Mask, { layers, bridges, footprint }: Building): Bridge[] {
  const interior = erodeMask(footprint, layers.thickness);
  return bridges.filter(({ segment, thickness, evidence }) => {
    const centre = getSegmentMidpoint(segment);
    return (
      evidence !== "crack" &&
      thickness >= MIN_OUTER_THICKNESS_SHARE * layers.thickness &&
      containsPoint(interior, centre) &&
      containsPoint(dilateMask(floor, thickness / 2 + CONTACT_DISTANCE), centre)
    );
  });
}

function hasPartitions(floor: Mask, { layers }: Building): boolean {
  const partitions = subtractMasks(layers.walls, layers.mainWalls);
  const surroundings = getBorder(dilateMask(floor, CONTACT_DISTANCE));
  return getOverlapShare(surroundings, partitions) > CARPORT.maxPartitionShare;
}

function readRecess(
  area: Component,
  faces: readonly SampledFace[],
  building: Building,
): Recess | null {
  const { layers, footprint, doorWidth } = building;
  const floor = drawComponents([area], footprint);
  const mouths = findMouths(floor, faces, building);
  const minWidth = Math.max(
    MIN_MOUTH_WIDTH.perDoorWidth * doorWidth,
    MIN_MOUTH_WIDTH.perSide * Math.sqrt(area.area),
  );
  const mouthWidth = getTotalLength(mouths.map(({ segment }) => segment));
  if (mouthWidth < minWidth) return null;
  const symbols = findSymbols(layers.lines, layers.walls);
  if (!mouths.every((mouth) => isOpenAir(mouth, layers.lines, symbols))) return null;

  const openings = findInnerOpenings(floor, building);
  const doors = openings.filter((opening) => hasSwing(symbols, opening, "single"));
  const isPorch = doors.length > 0 && area.area <= MAX_PORCH_AREA * doorWidth ** 2;
  const hasWindow = openings.some(
    (opening) =>
      !doors.includes(opening) &&
      opening.length >= MIN_MOUTH_WIDTH.perDoorWidth * doorWidth &&
      hasLine(symbols, opening),
  );
  const isCarport =
    mouthWidth >= CARPORT.minOpenSideCount * Math.sqrt(area.area) &&
    !hasPartitions(floor, building);
  if (!isPorch && !hasWindow && !isCarport) return null;
  for (const { segment, thickness } of mouths) drawSegment(floor, segment, 2 * thickness);
  return { kind: isPorch ? "porch" : "loggia", mask: subtractMasks(floor, layers.walls) };
}

/** The floor areas behind outer walls that have at most a step's line across their open sides. */
export function findRecesses(building: Building): Recess[] {
  const { footprint, outline, closedWalls } = building;
  if (getInnerWallShare(building) > MAX_INNER_WALL_SHARE) return [];
  const faces = getPolygonEdges(outline).map((edge) => sampleFace(edge, footprint));
  const maxArea = MAX_FOOTPRINT_SHARE * countPixels(footprint);
  return findComponents(openMask(subtractMasks(footprint, closedWalls), MIN_FLOOR_WIDTH))
    .filter(({ area }) => area <= maxArea)
    .map((area) => readRecess(area, faces, building))
    .filter((recess) => recess !== null);
}
