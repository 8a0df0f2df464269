import { areParallel } from "../../geometry/line";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import {
  getClosestPointOnSegment,
  getDistanceToSegment,
  getSegmentLength,
  getSegmentMidpoint,
  isNearSegment,
  type Segment,
} from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import type { PlanLayout } from "../../plan/layout";
import { addOpening, type NewOpening } from "../../plan/openings";
import type { CapturedRoom, CapturedSurface } from "./capturedRoom";
import { MAX_WALL_THICKNESS_M } from "./joinWalls";
import { getSurfaceSegment } from "./surfaceGeometry";

type OpeningKind = Pick<NewOpening, "type" | "isOpenPassage">;
export type CapturedOpening = OpeningKind & { readonly segment: Segment };

const MIN_OPENING_WIDTH_M = 0.1;
const MAX_ANGLE_TO_WALL_DEG = 30;

export function getCapturedOpenings(room: CapturedRoom): CapturedOpening[] {
  const toOpenings = (surfaces: CapturedSurface[], kind: OpeningKind): CapturedOpening[] =>
    surfaces.map((surface) => ({ ...kind, segment: getSurfaceSegment(surface) }));
  return [
    ...toOpenings(room.doors, { type: "door" }),
    ...toOpenings(room.windows, { type: "window" }),
    ...toOpenings(room.openings, { type: "door", isOpenPassage: true }),
  ].filter(({ segment }) => getSegmentLength(segment) >= MIN_OPENING_WIDTH_M);
}

/** The edge of `outline` in which the opening lies, if there is one. */
export function findHostEdge({ segment }: CapturedOpening, outline: Polygon): Segment | undefined {
  const midpoint = getSegmentMidpoint(segment);
  const edges = getPolygonEdges(outline)
    .filter((edge) => isNearSegment(midpoint, edge, MAX_WALL_THICKNESS_M))
    .filter((edge) => areParallel(segment, edge, MAX_ANGLE_TO_WALL_DEG));
  return findMinimum(edges, (edge) => getDistanceToSegment(midpoint, edge));
}

/** Adds each opening to every region that it borders: the plan's outline and any of its rooms. */
export function addCapturedOpenings(
  layout: PlanLayout,
  openings: readonly CapturedOpening[],
): PlanLayout {
  const regions = [{ id: null, outline: layout.plan.outline }, ...layout.plan.rooms];
  const newOpenings = regions.flatMap((region) =>
    openings.flatMap((opening): NewOpening[] => {
      const edge = findHostEdge(opening, region.outline);
      if (!edge) return [];
      const { segment, ...kind } = opening;
      const position = getClosestPointOnSegment(getSegmentMidpoint(segment), edge);
      return [{ ...kind, roomId: region.id, position, width: getSegmentLength(segment) }];
    }),
  );
  return newOpenings.reduce(addOpening, layout);
}
