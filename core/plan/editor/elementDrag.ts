import { addPoints, getDotProduct, scalePoint, type Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import {
  doSegmentsCross,
  getClosestPointOnSegment,
  getPathSegments,
  getRightNormal,
  type Segment,
} from "../../geometry/segment";
import { moveOpeningEnd, slideOpening } from "../edits/openingEdits";
import { getMovedWallPath, getWallPath, moveCorner, moveWall } from "../edits/outlineEdits";
import { getElementPosition, getElementSegment } from "../elementGeometry";
import { findPointIndexAt } from "../hitTest";
import type { PlanLayout } from "../layout";
import type { PlanElement } from "../planSchema";
import { getRegion } from "../regions";
import type { EditorDrag } from "./editorDrag";
import { applyEdit, createElementMode, getSelectedElement, type EditorState } from "./editorState";
import { snapPoint, snapWallDistance } from "./snapping";
import { getSnapRadius, getSnapTargets, type TouchContext } from "./touchContext";

/** Returns a test of whether segments cross a wall that does not touch `movingPoints`. */
function createCrossingTest(
  { layout, roomId }: EditorState,
  movingPoints: readonly Point[],
): (segments: readonly Segment[]) => boolean {
  const fixedWalls = getPolygonEdges(getRegion(layout.plan, roomId).outline).filter((wall) =>
    wall.every((end) => findPointIndexAt(movingPoints, end, 0) === null),
  );
  return (segments) =>
    segments.some((segment) => fixedWalls.some((wall) => doSegmentsCross(segment, wall)));
}

function startCornerDrag(
  state: EditorState,
  corner: PlanElement,
  context: TouchContext,
): EditorDrag {
  const [previous, vertex, next] = corner.geometry;
  const targets = getSnapTargets(state, context, [previous, next]);
  const hasCrossing = createCrossingTest(state, [vertex]);
  return (offset) => {
    const snap = snapPoint(addPoints(vertex, offset), targets, getSnapRadius(context));
    const segments = getPathSegments([previous, snap.point, next]);
    return {
      preview: { ...snap, segments, isRefused: hasCrossing(segments) },
      finish: () => applyEdit(state, moveCorner(state.layout, corner, snap.point)),
    };
  };
}

function startWallDrag(
  state: EditorState,
  wall: PlanElement,
  start: Point,
  context: TouchContext,
): EditorDrag {
  const segment = getElementSegment(wall);
  const normal = getRightNormal(segment);
  const grabbedPoint = getClosestPointOnSegment(start, segment);
  const path = getWallPath(state.layout, wall);
  const targets = getSnapTargets(state, context, [path[0], path[3]]);
  const hasCrossing = createCrossingTest(state, segment);
  return (offset) => {
    const fingerDistance = getDotProduct(offset, normal);
    const distance = snapWallDistance(segment, fingerDistance, targets, getSnapRadius(context));
    const segments = getPathSegments(getMovedWallPath(path, distance));
    return {
      preview: {
        point: addPoints(grabbedPoint, scalePoint(normal, distance)),
        guides: distance === fingerDistance ? [] : [segment],
        segments,
        isRefused: hasCrossing(segments),
      },
      finish: () => applyEdit(state, moveWall(state.layout, wall, distance)),
    };
  };
}

/** `endIndex` is the end to move, or null to slide the whole opening. */
function startOpeningDrag(
  state: EditorState,
  opening: PlanElement,
  endIndex: number | null,
): EditorDrag {
  const openingIndex = state.layout.elements.indexOf(opening);
  const getHandle = (element: PlanElement): Point =>
    endIndex === null ? getElementPosition(element) : element.geometry[endIndex];
  const moveHandle = (point: Point): PlanLayout =>
    endIndex === null
      ? slideOpening(state.layout, opening, point)
      : moveOpeningEnd(state.layout, opening, endIndex, point);
  return (offset) => {
    const layout = moveHandle(addPoints(getHandle(opening), offset));
    const moved = layout.elements[openingIndex];
    return {
      preview: { point: getHandle(moved), segments: [getElementSegment(moved)], guides: [] },
      finish: () => applyEdit(state, layout),
    };
  };
}

/** Only a selected opening shows its end handles. A touch nearer its middle slides it. */
function findGrabbedEnd(state: EditorState, opening: PlanElement, start: Point): number | null {
  if (getSelectedElement(state) !== opening) return null;
  const index = findPointIndexAt(
    [...opening.geometry, getElementPosition(opening)],
    start,
    Infinity,
  );
  return index === opening.geometry.length ? null : index;
}

/** The dragged element becomes the selection. */
export function startElementDrag(
  state: EditorState,
  element: PlanElement,
  start: Point,
  context: TouchContext,
): EditorDrag {
  const selectedState = { ...state, mode: createElementMode(element) };
  if (element.type === "corner") return startCornerDrag(selectedState, element, context);
  if (element.type === "wall") return startWallDrag(selectedState, element, start, context);
  return startOpeningDrag(selectedState, element, findGrabbedEnd(state, element, start));
}
