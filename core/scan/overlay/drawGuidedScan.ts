import { createPathShape, type Shape } from "../../drawing/shapes";
import type { Point } from "../../geometry/point";
import type { OpeningType } from "../../plan/openings";
import { getGuidedSurfaces, type GuidedScan } from "../guidedScan";
import { createSurface } from "../surfaces";
import type { TrackedView } from "../trackedView";
import { drawOutlinedLine, drawSelectedSurface, drawSurfaces } from "./drawSurfaces";
import { createFloorDiscPath, createFloorLinePath } from "./floorPaths";
import { getNextCorner, getNextOpening } from "./nextMark";

const CORNER_RADIUS_M = 0.06;

function drawCornerMarkers(view: TrackedView, corners: readonly Point[]): Shape {
  return createPathShape(
    corners.map((corner) => createFloorDiscPath(view, corner, CORNER_RADIUS_M, view.floorHeight)),
    { fill: "selectedSector", stroke: "wall", strokeWidth: 2 },
  );
}

/** The wall that marking would add. Its upright edge helps to find a corner behind furniture. */
function drawNextWall(view: TrackedView, scan: GuidedScan): Shape[] {
  const end = getNextCorner(view, scan);
  if (!end) return [];
  const uprightEdge = drawSelectedSurface(
    view,
    createSurface("wall", [end, end], view.floorHeight),
  );
  const start = scan.corners.at(-1);
  if (!start) return uprightEdge;
  return [
    ...uprightEdge,
    ...drawOutlinedLine(createFloorLinePath(view, [start, end], view.floorHeight), "selection", 4),
  ];
}

function drawNextOpening(view: TrackedView, scan: GuidedScan, type: OpeningType): Shape[] {
  const segment = getNextOpening(view, scan);
  return segment ? drawSelectedSurface(view, createSurface(type, segment, view.floorHeight)) : [];
}

/** `openingType` is the kind of opening that is being marked, if any. */
export function drawGuidedScan(
  view: TrackedView,
  scan: GuidedScan,
  openingType: OpeningType | null,
): Shape[] {
  return [
    ...drawSurfaces(view, getGuidedSurfaces(scan, view.floorHeight)),
    drawCornerMarkers(view, scan.corners),
    ...drawNextWall(view, scan),
    ...(openingType ? drawNextOpening(view, scan, openingType) : []),
  ];
}
