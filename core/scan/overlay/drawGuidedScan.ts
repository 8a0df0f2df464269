import { createPathShape, type Shape } from "../../drawing/shapes";
import type { Point } from "../../geometry/point";
import { getSegmentLength, getSegmentMidpoint, type Segment } from "../../geometry/segment";
import type { OpeningType } from "../../plan/openings";
import type { LengthUnit } from "../../settings/settingsSchema";
import { formatLength } from "../../units/length";
import { getViewCentre, getViewRay, intersectFloor } from "../camera";
import { toWorldPoint } from "../floor";
import { getGuidedSurfaces, getGuidedWalls, isClosingPoint, type GuidedScan } from "../guidedScan";
import { projectPoint } from "../projection";
import { createSurface, findSurfaceHit, type Surface } from "../surfaces";
import type { TrackedView } from "../trackedView";
import { drawOutlinedLine, drawSelectedSurface, drawSurfaces, drawTag } from "./drawSurfaces";
import { createFloorDiscPath, createFloorLinePath } from "./floorPaths";

interface GuidedOverlayOptions {
  /** The kind of opening that is being marked, if any. */
  readonly openingType: OpeningType | null;
  readonly unit: LengthUnit;
}

const CORNER_RADIUS_M = 0.06;
/** How far above the centre of the view the live length is shown, clear of the reticle. */
const LIVE_LENGTH_OFFSET = 46;

function drawCornerMarkers(view: TrackedView, corners: readonly Point[]): Shape {
  return createPathShape(
    corners.map((corner) => createFloorDiscPath(view, corner, CORNER_RADIUS_M, view.floorHeight)),
    { fill: "selectedSector", stroke: "wall", strokeWidth: 2 },
  );
}

function drawLiveLength(view: TrackedView, segment: Segment, unit: LengthUnit): Shape[] {
  const { x, y } = getViewCentre(view);
  return drawTag(formatLength(getSegmentLength(segment), unit), { x, y: y - LIVE_LENGTH_OFFSET });
}

function drawWallLengths(view: TrackedView, scan: GuidedScan, unit: LengthUnit): Shape[] {
  return getGuidedWalls(scan).flatMap((wall) => {
    const position = projectPoint(view, toWorldPoint(getSegmentMidpoint(wall), view.floorHeight));
    return position ? drawTag(formatLength(getSegmentLength(wall), unit), position) : [];
  });
}

/** The wall that marking would add. Its upright edge helps to find a corner behind furniture. */
function drawNextWall(view: TrackedView, scan: GuidedScan, unit: LengthUnit): Shape[] {
  const aimedPoint = intersectFloor(getViewRay(view, getViewCentre(view)), view.floorHeight);
  if (!aimedPoint || view.isFloorPending) return [];
  const end = isClosingPoint(scan, aimedPoint) ? scan.corners[0] : aimedPoint;
  const uprightEdge = drawSelectedSurface(
    view,
    createSurface("wall", [end, end], view.floorHeight),
  );
  const start = scan.corners.at(-1);
  if (!start) return uprightEdge;
  return [
    ...uprightEdge,
    ...drawOutlinedLine(createFloorLinePath(view, [start, end], view.floorHeight), "selection", 4),
    ...drawLiveLength(view, [start, end], unit),
  ];
}

function drawNextOpening(
  view: TrackedView,
  firstSide: Point,
  walls: readonly Surface[],
  { openingType, unit }: GuidedOverlayOptions,
): Shape[] {
  const hit = findSurfaceHit(getViewRay(view, getViewCentre(view)), walls);
  if (!hit || !openingType) return [];
  const segment: Segment = [firstSide, hit.floorPoint];
  return [
    ...drawSelectedSurface(view, createSurface(openingType, segment, view.floorHeight)),
    ...drawLiveLength(view, segment, unit),
  ];
}

export function drawGuidedScan(
  view: TrackedView,
  scan: GuidedScan,
  options: GuidedOverlayOptions,
): Shape[] {
  const surfaces = getGuidedSurfaces(scan, view.floorHeight);
  return [
    ...drawSurfaces(view, surfaces),
    drawCornerMarkers(view, scan.corners),
    ...drawWallLengths(view, scan, options.unit),
    ...(scan.isClosed ? [] : drawNextWall(view, scan, options.unit)),
    ...(scan.pendingSide ? drawNextOpening(view, scan.pendingSide, surfaces, options) : []),
  ];
}
