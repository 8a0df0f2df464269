import { MOUNTAIN_SPAN_DEG } from "../../compass/bearing";
import { MOUNTAINS } from "../../compass/mountains";
import { MOUNTAIN_BOUNDARIES_DEG } from "../../drawing/drawRays";
import { getMountainText, isChineseLabelLanguage } from "../../drawing/mountainText";
import { createCirclePath } from "../../drawing/paths";
import { createPathShape, type Shape, type TextShape } from "../../drawing/shapes";
import type { CornerWarning } from "../../furniture/cornerWarnings";
import { getUnitVector } from "../../geometry/angle";
import { addPoints, scalePoint, type Point } from "../../geometry/point";
import { getDistanceToSegment, type Segment } from "../../geometry/segment";
import { clampNumber } from "../../math/scalar";
import { getRegionElements } from "../../plan/elements";
import { getRegion } from "../../plan/regions";
import type { LabelLanguage, LengthUnit } from "../../settings/settingsSchema";
import type { SpaceDocument } from "../../space/documentSchema";
import type { CameraView } from "../camera";
import { getElementSurface } from "../elementSurfaces";
import { convertPlanToFloor, toWorldPoint, type PlanAnchor } from "../floor";
import { projectPoint } from "../projection";
import { findSurfaceHit, type Surface } from "../surfaces";
import { drawOutlinedLine, drawSurfaces } from "./drawSurfaces";
import { createFloorLinePath } from "./floorPaths";
import type { FloorRing } from "./floorRing";
import { getFloorWarnings } from "./floorWarnings";

/** A saved plan and its ring, in floor coordinates. It does not change from frame to frame. */
export interface LiveScene {
  readonly roomId: string | null;
  readonly anchor: PlanAnchor;
  readonly ring: FloorRing;
  readonly surfaces: readonly Surface[];
  /** The mountains' boundaries, from the ring to the walls. */
  readonly rays: readonly Segment[];
  /** Where the middle of each mountain meets a wall, by mountain index. */
  readonly mountainPoints: readonly Point[];
  readonly warnings: readonly CornerWarning[];
}

const MIN_RING_RADIUS_M = 0.5;
const MAX_RING_RADIUS_M = 0.8;
const MARKER_RADIUS = 17;

export function createLiveScene(
  document: SpaceDocument,
  roomId: string | null,
  anchor: PlanAnchor,
  unit: LengthUnit,
): LiveScene {
  const { plan, elements, compassMark } = document;
  const surfaces = getRegionElements(elements, roomId)
    .filter(({ type }) => type !== "corner")
    .map((element) => getElementSurface(element, anchor));
  const centre = convertPlanToFloor(getRegion(plan, roomId).centre, anchor);
  const clearance = Math.min(
    ...surfaces.map(({ segment }) => getDistanceToSegment(centre, segment)),
  );
  const radius = clampNumber(0.8 * clearance, MIN_RING_RADIUS_M, MAX_RING_RADIUS_M);
  const northAngleDeg = compassMark.planNorthAngleDeg - anchor.rotationDeg;

  function createRay(bearingDeg: number): Segment {
    const direction = getUnitVector(northAngleDeg + bearingDeg);
    const start = addPoints(centre, scalePoint(direction, radius));
    const hit = findSurfaceHit(
      { origin: toWorldPoint(start, anchor.floorHeight), direction: toWorldPoint(direction, 0) },
      surfaces,
    );
    return [start, hit?.floorPoint ?? start];
  }

  return {
    roomId,
    anchor,
    ring: { centre, radius, floorHeight: anchor.floorHeight, northAngleDeg },
    surfaces,
    rays: MOUNTAIN_BOUNDARIES_DEG.map(createRay),
    mountainPoints: MOUNTAINS.map(({ index }) => createRay(index * MOUNTAIN_SPAN_DEG)[1]),
    warnings: getFloorWarnings(document, roomId, anchor, unit),
  };
}

/** The walls and the rays. */
export function drawLiveScene(
  view: CameraView,
  { ring: { floorHeight }, surfaces, rays }: LiveScene,
): Shape[] {
  const rayPaths = rays.map((ray) => createFloorLinePath(view, ray, floorHeight));
  return [...drawOutlinedLine(rayPaths, "brassLight", 1), ...drawSurfaces(view, surfaces)];
}

/** A lettered disc where the middle of each mountain meets a wall. */
export function drawMountainMarkers(
  view: CameraView,
  { ring: { floorHeight }, mountainPoints }: LiveScene,
  labelLanguage: LabelLanguage,
): Shape[] {
  const isChinese = isChineseLabelLanguage(labelLanguage);
  const labels = mountainPoints.flatMap((point, index): TextShape[] => {
    const position = projectPoint(view, toWorldPoint(point, floorHeight));
    if (!position || Math.abs(position.x - view.width / 2) > view.width) return [];
    const size = isChinese ? 19 : 11;
    return [{ kind: "text", ...getMountainText(index, labelLanguage), position, size }];
  });
  const markerPaths = labels.map(({ position }) => createCirclePath(position, MARKER_RADIUS));
  return [
    createPathShape(markerPaths, { fill: "ringBand", stroke: "brassLight", strokeWidth: 1.5 }),
    ...labels,
  ];
}
