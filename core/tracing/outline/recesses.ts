import { memoize } from "../memoize";
import { sampleFaces } from "../openings/faces";
import { drawComponents, findComponents } from "../raster/components";
import { countPixels, subtractMasks, type Mask } from "../raster/mask";
import { openMask } from "../raster/morphology";
import { drawSegment } from "../raster/sampling";
import { findSymbols } from "../walls/symbols";
import { getInnerWallShare, type Building } from "./building";
import { classifyRecess, type RecessKind } from "./classifyRecess";
import { findMouths } from "./mouths";

const MIN_FLOOR_WIDTH = 10;
const MAX_FOOTPRINT_SHARE = 0.35;
/**
 * Where partitions are as thick as the outer walls, a bathroom would pass as a porch. The walls
 * around a court count as partitions until the court is taken out.
 */
const MAX_INNER_WALL_SHARE = { withCourts: 0.3, withoutCourts: 0.15 };

/** Outdoor floor that the footprint covers, with its open sides. */
export interface Recess {
  readonly kind: RecessKind;
  readonly mask: Mask;
}

function hasThinPartitions(building: Building, recesses: readonly Recess[]): boolean {
  if (getInnerWallShare(building) <= MAX_INNER_WALL_SHARE.withCourts) return true;
  const courts = recesses.filter(({ kind }) => kind === "court").map(({ mask }) => mask);
  const footprint = courts.reduce(subtractMasks, building.footprint);
  return getInnerWallShare({ ...building, footprint }) <= MAX_INNER_WALL_SHARE.withoutCourts;
}

/** The floor areas behind outer walls that have no wall and no glass across their open sides. */
export function findRecesses(building: Building): Recess[] {
  const { layers, footprint, outline, closedWalls } = building;
  const faces = sampleFaces(outline, footprint);
  const getSymbols = memoize(() => findSymbols(layers.lines, layers.walls));
  const maxArea = MAX_FOOTPRINT_SHARE * countPixels(footprint);
  const recesses = findComponents(openMask(subtractMasks(footprint, closedWalls), MIN_FLOOR_WIDTH))
    .filter(({ area }) => area <= maxArea)
    .flatMap((area): Recess[] => {
      const mask = drawComponents([area], footprint);
      const mouths = findMouths(mask, faces, layers);
      const kind = classifyRecess({ area, mask, mouths }, building, getSymbols);
      if (!kind) return [];
      for (const { segment, thickness } of mouths) drawSegment(mask, segment, 2 * thickness);
      return [{ kind, mask: subtractMasks(mask, layers.walls) }];
    });
  if (recesses.length === 0 || hasThinPartitions(building, recesses)) return recesses;
  return recesses.filter(({ kind }) => kind === "doorstep");
}
