import type { DragPreview } from "../../drawing/editor/dragPreview";
import { addPoints, type Point } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import { moveCentre } from "../edits/centre";
import { getRegionElements } from "../elements";
import { findElementAt, findPointIndexAt } from "../hitTest";
import { getRegion } from "../regions";
import {
  applyEdit,
  getSelectedElement,
  type EditorState,
  type EditResult,
  type TraceMode,
} from "./editorState";
import { startElementDrag } from "./elementDrag";
import { setTracedCorners } from "./regionActions";
import { snapPoint } from "./snapping";
import { getSnapRadius, getSnapTargets, type TouchContext } from "./touchContext";

interface DragFrame {
  readonly preview: DragPreview;
  /** Applies the edit. It is deferred because it costs too much to run on every frame. */
  readonly finish: () => EditResult;
}

/** `offset` is the finger's movement since the drag began, so a handle never jumps to the finger. */
export type EditorDrag = (offset: Point) => DragFrame;

function startTracedCornerDrag(
  state: EditorState,
  trace: TraceMode,
  start: Point,
  context: TouchContext,
): EditorDrag | null {
  const { corners } = trace;
  const draggedIndex = findPointIndexAt(corners, start, context.tolerance);
  if (draggedIndex === null) return null;
  const neighbours = corners.filter((_, index) => Math.abs(index - draggedIndex) === 1);
  const closingAnchors =
    draggedIndex > 1 && draggedIndex === corners.length - 1 ? [corners[0]] : [];
  // The walls that are moving must not set the square directions that they snap to.
  const fixedState = { ...state, mode: { ...trace, corners: corners.slice(0, draggedIndex) } };
  const targets = getSnapTargets(fixedState, context, [...neighbours, ...closingAnchors]);

  return (offset) => {
    const snap = snapPoint(
      addPoints(corners[draggedIndex], offset),
      targets,
      getSnapRadius(context),
    );
    const moved = corners.map((corner, index) => (index === draggedIndex ? snap.point : corner));
    return {
      preview: { ...snap, segments: neighbours.map((corner): Segment => [corner, snap.point]) },
      finish: () => setTracedCorners(state, trace, moved),
    };
  };
}

function startCentreDrag(state: EditorState, start: Point, tolerance: number): EditorDrag | null {
  const { layout, roomId } = state;
  const { centre } = getRegion(layout.plan, roomId);
  if (findPointIndexAt([centre], start, tolerance) === null) return null;
  return (offset) => {
    const point = addPoints(centre, offset);
    return {
      preview: { point, segments: [[centre, point]], guides: [] },
      finish: () => applyEdit(state, moveCentre(layout, roomId, point)),
    };
  };
}

/** Returns null when nothing draggable is at `start`, which leaves the drag to pan the plan. */
export function startEditorDrag(
  state: EditorState,
  start: Point,
  context: TouchContext,
): EditorDrag | null {
  const { layout, roomId, mode } = state;
  if (mode.kind === "trace") return startTracedCornerDrag(state, mode, start, context);
  if (mode.kind === "centre") return startCentreDrag(state, start, context.tolerance);
  if (mode.kind === "newRoom" || mode.kind === "newOpening") return null;

  // The selection takes precedence, so that a small element among others can be dragged.
  const selected = getSelectedElement(state);
  const preferred = selected && selected.type !== "wall" ? [selected] : [];
  const element =
    findElementAt(preferred, start, context.tolerance) ??
    findElementAt(getRegionElements(layout.elements, roomId), start, context.tolerance);
  return element ? startElementDrag(state, element, start, context) : null;
}
