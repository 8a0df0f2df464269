import { getDistance, type Point } from "../../geometry/point";
import { getDistanceToSegment } from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { moveCentre } from "../edits/centre";
import { getRegionElements } from "../elements";
import { findElementAt, findPointIndexAt } from "../hitTest";
import { findRoomIdAt } from "../roomLookup";
import {
  applyEdit,
  createElementMode,
  OVERVIEW_MODE,
  type EditorState,
  type EditResult,
  type TraceMode,
} from "./editorState";
import { createOpening } from "./elementActions";
import { closeTrace, setTracedCorners } from "./regionActions";
import { snapPoint } from "./snapping";
import { getSnapRadius, getSnapTargets, type TouchContext } from "./touchContext";

// Shares of a fingertip's radius.
const CLOSING_RATIO = 0.7;
const DOUBLE_TAP_RATIO = 0.25;

function addTracedCorner(
  state: EditorState,
  trace: TraceMode,
  point: Point,
  context: TouchContext,
): EditResult {
  const { corners } = trace;
  const tappedIndex = findPointIndexAt(corners, point, context.tolerance * CLOSING_RATIO);
  if (tappedIndex === 0 && corners.length >= 3) return closeTrace(state, trace);

  const anchors = [...corners.slice(-1), ...corners.slice(0, 1)];
  const targets = getSnapTargets(state, context, anchors);
  const corner = snapPoint(point, targets, getSnapRadius(context)).point;
  const isRepeat = anchors.some(
    (anchor) => getDistance(anchor, corner) < context.tolerance * DOUBLE_TAP_RATIO,
  );
  return isRepeat ? state : setTracedCorners(state, trace, [...corners, corner]);
}

/** Corners and openings come first, then suggestions, walls, and the room around `point`. */
function selectAt(state: EditorState, point: Point, context: TouchContext): EditorState {
  const { tolerance, pendingSuggestions } = context;
  const elements = getRegionElements(state.layout.elements, state.roomId);
  const element = findElementAt(elements, point, tolerance);
  const suggestion = findMinimum(
    pendingSuggestions.filter(({ segment }) => getDistanceToSegment(point, segment) <= tolerance),
    ({ segment }) => getDistanceToSegment(point, segment),
  );

  if (suggestion && (!element || element.type === "wall")) {
    const suggestionIndex = pendingSuggestions.indexOf(suggestion);
    return { ...state, mode: { kind: "review", suggestionIndex } };
  }
  if (element) return { ...state, mode: createElementMode(element) };
  if (state.mode.kind !== "overview") return { ...state, mode: OVERVIEW_MODE };
  const roomId = findRoomIdAt(state.layout.plan, point);
  if (roomId !== null) return { ...state, roomId };
  const outerElement = findElementAt(
    getRegionElements(state.layout.elements, null),
    point,
    tolerance,
  );
  return {
    ...state,
    roomId: null,
    mode: outerElement ? createElementMode(outerElement) : OVERVIEW_MODE,
  };
}

export function handleEditorTap(
  state: EditorState,
  point: Point,
  context: TouchContext,
): EditResult {
  const { layout, roomId, mode } = state;
  switch (mode.kind) {
    case "trace":
      return addTracedCorner(state, mode, point, context);
    case "newRoom":
      return mode.outline ? state : { ...state, mode: { kind: "newRoom", seed: point } };
    case "centre":
      return applyEdit(state, moveCentre(layout, roomId, point));
    case "newOpening": {
      const walls = getRegionElements(layout.elements, roomId, "wall");
      return findElementAt(walls, point, context.tolerance)
        ? createOpening(state, mode.type, point)
        : { refusal: `A ${mode.type} goes in a wall. Tap the blue outline.` };
    }
    default:
      return selectAt(state, point, context);
  }
}
