import type { Point } from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import { getSegmentLength, type Segment } from "../geometry/segment";
import { memoize } from "./memoize";
import { findOpenings } from "./openings/findOpenings";
import { createOpeningLayers, type OpeningLayers } from "./openings/openingLayers";
import { toFramePoint, toPicturePoint, type Frame } from "./picture/frame";
import type { Mask } from "./raster/mask";
import { readPlan, type FramedPlan } from "./readPlan";
import { findAllWalls } from "./rooms/partitions";
import { findFloorAreas, findRoom, type FloorAreas } from "./rooms/rooms";
import type { RgbaPicture, SuggestedOpening, TracedOutline } from "./types";
import { findExactFaces } from "./walls/wallFaces";

/** In frame pixels. Shorter faces are the ends of walls. */
const MIN_WALL_LINE_LENGTH = 20;

/** The outline does not need the layers behind these getters, so each is computed on first use. */
interface AnalyzedPlan extends FramedPlan {
  readonly getAllWalls: () => Mask;
  readonly getFloorAreas: () => FloorAreas;
  readonly getOpeningLayers: () => OpeningLayers;
}

/** What the tracer knows of one picture. It holds rasters, so keep it where it was made. */
export interface PlanAnalysis {
  readonly plan: AnalyzedPlan | null;
}

function toPictureSegment(frame: Frame, [start, end]: Segment): Segment {
  return [toPicturePoint(frame, start), toPicturePoint(frame, end)];
}

function toPicturePolygon(frame: Frame, polygon: Polygon): Polygon {
  return polygon.map((point) => toPicturePoint(frame, point));
}

export function analyzePicture(picture: RgbaPicture): PlanAnalysis {
  const plan = readPlan(picture);
  if (!plan) return { plan: null };
  const getAllWalls = memoize(() => findAllWalls(plan.drawing, plan.building));
  const getFloorAreas = memoize(() => findFloorAreas(plan.drawing, plan.building, getAllWalls()));
  const getOpeningLayers = memoize(() =>
    createOpeningLayers(plan.drawing, plan.building, getAllWalls()),
  );
  return { plan: { ...plan, getAllWalls, getFloorAreas, getOpeningLayers } };
}

export function traceOutline({ plan }: PlanAnalysis): TracedOutline {
  if (!plan) return { polygon: null, balconyOutlines: null, isConfident: false };
  const { outline, balconyOutlines, isConfident } = plan.building;
  return {
    polygon: toPicturePolygon(plan.frame, outline),
    balconyOutlines: balconyOutlines && {
      included: toPicturePolygon(plan.frame, balconyOutlines.included),
      excluded: toPicturePolygon(plan.frame, balconyOutlines.excluded),
    },
    isConfident,
  };
}

/** The faces of the detected walls, for snapping hand-placed corners. */
export function getWallLines({ plan }: PlanAnalysis): Segment[] {
  if (!plan) return [];
  return findExactFaces(plan.getAllWalls())
    .filter((face) => getSegmentLength(face) >= MIN_WALL_LINE_LENGTH)
    .map((face) => toPictureSegment(plan.frame, face));
}

/** The room around `tap`, along the inner faces of its walls, or null when there is none. */
export function traceRoom({ plan }: PlanAnalysis, tap: Point): Polygon | null {
  if (!plan) return null;
  const room = findRoom(plan.getAllWalls(), plan.getFloorAreas(), toFramePoint(plan.frame, tap));
  return room && toPicturePolygon(plan.frame, room);
}

/** Doors and windows at the gaps in the walls along `polygon`, which is an outline or a room. */
export function suggestOpenings({ plan }: PlanAnalysis, polygon: Polygon): SuggestedOpening[] {
  if (!plan) return [];
  const framePolygon = polygon.map((point) => toFramePoint(plan.frame, point));
  return findOpenings(plan.getOpeningLayers(), framePolygon).map(({ segment, kind }) => ({
    segment: toPictureSegment(plan.frame, segment),
    kind,
  }));
}
