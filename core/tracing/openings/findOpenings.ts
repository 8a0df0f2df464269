import type { Polygon } from "../../geometry/polygon";
import type { Mask } from "../raster/mask";
import type { SuggestedOpening } from "../types";
import { hasSwing } from "../walls/symbols";
import { sampleFaces, type SampledFace } from "./faces";
import { guessKinds } from "./guessKinds";
import type { OpeningLayers } from "./openingLayers";
import { classifyWalls, type ClassifiedWall } from "./sections/classifyWalls";
import { hasJambs } from "./sections/framedOpenings";
import { splitOffSidelights } from "./sidelights";
import { findWallGaps } from "./wallGaps";
import { toOpenings, type WallOpening } from "./wallOpening";

/** With more plain wall behind it, a gap is only a wall that the mask has missed. */
const MAX_PLAIN_SHARE = 0.5;
const MAX_DOOR_WIDTH = 110;

/** True for a gap in the mask of the walls that adds an opening to those that the sections show. */
function isExtraOpening(
  { start, end, span }: WallOpening,
  { wall, openings, plainFlags }: ClassifiedWall,
  symbols: Mask,
): boolean {
  if (openings.some((opening) => opening.start < end && start < opening.end)) return false;
  const plainCount = plainFlags.slice(start, end).filter(Boolean).length;
  return (
    (plainCount <= MAX_PLAIN_SHARE * (end - start) && hasJambs({ wall, start, end })) ||
    (end - start < MAX_DOOR_WIDTH && hasSwing(symbols, span, "single"))
  );
}

/** The mask of such walls covers most windows and misses some wall, so their sections decide. */
function findOutlinedWallOpenings(
  faces: readonly SampledFace[],
  layers: OpeningLayers,
): WallOpening[] {
  return classifyWalls(faces, layers.ink, layers.walls).flatMap((classified) => {
    const { face, thickness } = classified.wall;
    const gaps = findWallGaps(layers, face).filter((gap) =>
      isExtraOpening(gap, classified, layers.symbols),
    );
    return [...toOpenings(face, thickness, classified.openings), ...gaps];
  });
}

/** The doors and windows along the polygon's edges, in the order of the edges. */
export function findOpenings(layers: OpeningLayers, polygon: Polygon): SuggestedOpening[] {
  const faces = sampleFaces(polygon, layers.walls);
  const wallOpenings = layers.hasBlackWalls
    ? faces.flatMap((face) => findWallGaps(layers, face))
    : findOutlinedWallOpenings(faces, layers);
  const openings = wallOpenings
    .sort((a, b) => faces.indexOf(a.face) - faces.indexOf(b.face) || a.start - b.start)
    .flatMap((opening) => splitOffSidelights(opening, layers.thinLines));
  const kinds = guessKinds(openings, layers);
  return openings.map(({ segment }, index) => ({ segment, kind: kinds[index] }));
}
