import type { Point } from "@roomrose/core/geometry/point";
import { getViewRay } from "@roomrose/core/scan/camera";
import { getGuidedSurfaces } from "@roomrose/core/scan/guidedScan";
import { findSurfaceHit } from "@roomrose/core/scan/surfaces";
import { selectionAsync } from "expo-haptics";
import { useEffect, useReducer, useRef } from "react";
import { findFloorPoint, resolveAim } from "../../lib/scanner/aiming";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import {
  INITIAL_GUIDED_STATE,
  reduceGuidedScan,
  type GuidedScanAction,
  type GuidedScanState,
} from "./guidedScanReducer";

export interface GuidedScanControls extends GuidedScanState {
  readonly dispatch: (action: GuidedScanAction) => void;
  /** Marks a corner, or a side of the opening being marked, at `tapPoint` or else the reticle. */
  readonly markPoint: (tapPoint?: Point) => void;
}

export function useGuidedScan(session: CameraSession): GuidedScanControls {
  const [state, dispatch] = useReducer(reduceGuidedScan, INITIAL_GUIDED_STATE);
  const marks = useRef<{ point: Point; timeMs: number }[]>([]);

  useEffect(
    () =>
      session.watchDrift((rotationDeg, pivot, startMs) => {
        const laterPoints = marks.current
          .filter(({ timeMs }) => timeMs > startMs)
          .map(({ point }) => point);
        dispatch({ type: "repairDrift", rotationDeg, pivot, laterPoints });
      }),
    [session],
  );

  function addPoint(type: "addCorner" | "addOpeningSide", point: Point): void {
    marks.current.push({ point, timeMs: session.timeMs });
    dispatch({ type, point });
  }

  async function markCorner(tapPoint?: Point): Promise<void> {
    const result = await findFloorPoint(session, tapPoint);
    if ("error" in result) dispatch({ type: "reject", ...result });
    else addPoint("addCorner", result.point);
  }

  function markOpeningSide(tapPoint?: Point): void {
    const aim = resolveAim(session, tapPoint);
    if ("error" in aim) return dispatch({ type: "reject", ...aim });
    const surfaces = getGuidedSurfaces(state.scan, aim.view.floorHeight);
    const point = findSurfaceHit(getViewRay(aim.view, aim.screenPoint), surfaces)?.floorPoint;
    if (point) addPoint("addOpeningSide", point);
    else dispatch({ type: "reject", error: "notOnWall" });
  }

  function markPoint(tapPoint?: Point): void {
    void selectionAsync();
    if (state.scan.isClosed) markOpeningSide(tapPoint);
    else void markCorner(tapPoint);
  }

  return { ...state, dispatch, markPoint };
}
