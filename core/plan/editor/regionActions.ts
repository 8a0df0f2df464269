import { getBoundsCentre, getBoundsCorners } from "../../geometry/bounds";
import { interpolatePoints, type Point } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { findOutlineProblem, findPathProblem } from "../edits/layoutProblems";
import { addRoom, setRegionOutline } from "../outline";
import { getPlanBounds } from "../planBounds";
import {
  applyEdit,
  OVERVIEW_MODE,
  type EditorState,
  type EditResult,
  type TraceMode,
} from "./editorState";

/** The size of the starting rectangle, as a share of the plan's bounds. */
const RECTANGLE_RATIOS = { outline: 0.6, room: 0.25 };

/** An empty `outline` removes the region's outline. The region becomes the active one. */
export function replaceOutline(
  state: EditorState,
  roomId: string | null,
  outline: Polygon,
): EditResult {
  const refusal = outline.length === 0 ? null : findOutlineProblem(outline);
  if (refusal !== null) return { refusal };
  const layout = setRegionOutline(state.layout, roomId, outline);
  return applyEdit(state, layout, { roomId, mode: OVERVIEW_MODE });
}

/** The new room becomes the active region. */
export function createRoom(state: EditorState, name: string, outline: Polygon): EditResult {
  const refusal = findOutlineProblem(outline);
  if (refusal !== null) return { refusal };
  const layout = addRoom(state.layout, name, outline);
  const { rooms } = layout.plan;
  return applyEdit(state, layout, { roomId: rooms[rooms.length - 1].id, mode: OVERVIEW_MODE });
}

export function setTracedCorners(
  state: EditorState,
  trace: TraceMode,
  corners: readonly Point[],
): EditResult {
  const refusal = findPathProblem(corners);
  return refusal === null ? { ...state, mode: { ...trace, corners } } : { refusal };
}

export function closeTrace(state: EditorState, { purpose, corners }: TraceMode): EditResult {
  const refusal = findOutlineProblem(corners);
  if (refusal !== null) return { refusal };
  if (purpose === "room") return { ...state, mode: { kind: "newRoom", outline: corners } };
  return replaceOutline(state, state.roomId, corners);
}

/** Gives a user who cannot tap the plan an outline to reshape with the buttons. */
export function traceRectangle(state: EditorState, trace: TraceMode): EditResult {
  const bounds = getPlanBounds(state.layout.plan);
  const corners = getBoundsCorners(bounds).map((corner) =>
    interpolatePoints(getBoundsCentre(bounds), corner, RECTANGLE_RATIOS[trace.purpose]),
  );
  return closeTrace(state, { ...trace, corners });
}
