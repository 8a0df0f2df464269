import type { Point } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { findLayoutProblem } from "../edits/layoutProblems";
import { isOpening } from "../elementGeometry";
import { getRegionElements } from "../elements";
import type { PlanLayout } from "../layout";
import type { OpeningType } from "../openings";
import type { PlanElement } from "../planSchema";

export interface TraceMode {
  readonly kind: "trace";
  /** "outline" replaces the active region's outline, and "room" leads to a new room. */
  readonly purpose: "outline" | "room";
  readonly corners: readonly Point[];
}

export interface NewRoomMode {
  readonly kind: "newRoom";
  /** Where the user tapped for the tracer to find a room. */
  readonly seed?: Point;
  /** A room that the user traced by hand. */
  readonly outline?: Polygon;
}

/** Decides what a touch on the plan does, and which panel shows. */
export type EditorMode =
  | { readonly kind: "overview" }
  | { readonly kind: "element"; readonly elementId: string }
  | { readonly kind: "centre" }
  | { readonly kind: "newOpening"; readonly type: OpeningType }
  | { readonly kind: "review"; readonly suggestionIndex: number }
  | TraceMode
  | NewRoomMode;

export interface EditorState {
  readonly layout: PlanLayout;
  /** The active region. */
  readonly roomId: string | null;
  readonly mode: EditorMode;
  /** The midpoints of dismissed suggestions, in image pixels so that rescaling leaves them valid. */
  readonly dismissedPixels: readonly Point[];
}

/** The next state, or the reason to show the user for keeping the current one. */
export type EditResult = EditorState | { readonly refusal: string };

export const OVERVIEW_MODE: EditorMode = { kind: "overview" };

export function createEditorState(layout: PlanLayout): EditorState {
  return { layout, roomId: null, mode: OVERVIEW_MODE, dismissedPixels: [] };
}

/** Every change to the layout passes through here, so the editor never holds an invalid one. */
export function applyEdit(
  state: EditorState,
  layout: PlanLayout,
  changes: Partial<Pick<EditorState, "mode" | "roomId">> = {},
): EditResult {
  const nextState = { ...state, ...changes, layout };
  const refusal = findLayoutProblem(layout, nextState.roomId);
  return refusal === null ? nextState : { refusal };
}

export function createElementMode({ id }: PlanElement): EditorMode {
  return { kind: "element", elementId: id };
}

/** Undefined outside element mode, and after an edit that merged the selected element away. */
export function getSelectedElement({ layout, mode }: EditorState): PlanElement | undefined {
  if (mode.kind !== "element") return undefined;
  return layout.elements.find(({ id }) => id === mode.elementId);
}

export function hasOpenings({ layout, roomId }: EditorState): boolean {
  return getRegionElements(layout.elements, roomId).some(isOpening);
}

/** The corners of an outline that has not been closed yet, or null when there are none. */
export function getTracedCorners({ mode }: EditorState): readonly Point[] | null {
  return mode.kind === "trace" && mode.corners.length > 0 ? mode.corners : null;
}

/** True when the states differ only in what is selected, which is not a step to undo. */
export function hasSameContent(a: EditorState, b: EditorState): boolean {
  return (
    a.layout === b.layout &&
    a.dismissedPixels === b.dismissedPixels &&
    getTracedCorners(a) === getTracedCorners(b)
  );
}
