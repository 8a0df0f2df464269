import { rotatePoint } from "@roomrose/core/geometry/angle";
import type { Point } from "@roomrose/core/geometry/point";
import type { OpeningType } from "@roomrose/core/plan/openings";
import {
  addCorner,
  addOpeningSide,
  closeLoop,
  EMPTY_GUIDED_SCAN,
  transformGuidedScan,
  type GuidedScan,
  type GuidedScanResult,
} from "@roomrose/core/scan/guidedScan";
import type { MarkingError } from "../camera/markingMessages";

export interface GuidedScanState {
  readonly scan: GuidedScan;
  /** The scans that undo returns to, oldest first. */
  readonly history: readonly GuidedScan[];
  /** The kind of opening that is being marked, if any. */
  readonly openingType: OpeningType | null;
  /** Why the last action was refused. */
  readonly error: MarkingError | null;
}

export type GuidedScanAction =
  | { readonly type: "addCorner" | "addOpeningSide"; readonly point: Point }
  | { readonly type: "closeLoop" | "undo" }
  | { readonly type: "setOpeningType"; readonly openingType: OpeningType | null }
  | { readonly type: "reject"; readonly error: MarkingError }
  | {
      readonly type: "repairDrift";
      readonly rotationDeg: number;
      readonly pivot: Point;
      /** Points marked after the drift, which are already in the new coordinates. */
      readonly laterPoints: readonly Point[];
    };

export const INITIAL_GUIDED_STATE: GuidedScanState = {
  scan: EMPTY_GUIDED_SCAN,
  history: [],
  openingType: null,
  error: null,
};

function applyResult(state: GuidedScanState, result: GuidedScanResult): GuidedScanState {
  if ("error" in result) return { ...state, error: result.error };
  // An opening's two sides are one undo step.
  if (result.scan.pendingSide) return { ...state, scan: result.scan, error: null };
  const history = [...state.history, { ...state.scan, pendingSide: null }];
  return { ...INITIAL_GUIDED_STATE, scan: result.scan, history };
}

export function reduceGuidedScan(
  state: GuidedScanState,
  action: GuidedScanAction,
): GuidedScanState {
  const { scan, history, openingType } = state;
  switch (action.type) {
    case "addCorner":
      // A raycast can resolve after an earlier tap has closed the loop.
      return scan.isClosed ? state : applyResult(state, addCorner(scan, action.point));
    case "addOpeningSide":
      return openingType
        ? applyResult(state, addOpeningSide(scan, openingType, action.point))
        : state;
    case "closeLoop":
      return applyResult(state, closeLoop(scan));
    case "undo":
      return {
        ...INITIAL_GUIDED_STATE,
        scan: history.at(-1) ?? scan,
        history: history.slice(0, -1),
      };
    case "setOpeningType":
      return {
        history,
        scan: { ...scan, pendingSide: null },
        openingType: action.openingType,
        error: null,
      };
    case "reject":
      return { ...state, error: action.error };
    case "repairDrift": {
      const rotateScan = (item: GuidedScan): GuidedScan =>
        transformGuidedScan(item, (point) =>
          action.laterPoints.includes(point)
            ? point
            : rotatePoint(point, action.rotationDeg, action.pivot),
        );
      return { ...state, scan: rotateScan(scan), history: history.map(rotateScan) };
    }
  }
}
