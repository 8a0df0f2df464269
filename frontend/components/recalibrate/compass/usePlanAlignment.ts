import type { Segment } from "@roomrose/core/geometry/segment";
import {
  alignBySavedWorld,
  alignByWall,
  type PlanAlignment,
} from "@roomrose/core/north/planAlignment";
import type { PlanAnchor } from "@roomrose/core/scan/floor";
import { selectionAsync } from "expo-haptics";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { CameraSession } from "../../../lib/scanner/cameraSession";

export interface SavedWorld {
  readonly uri: string;
  readonly anchor: PlanAnchor;
}

interface PlanAlignmentControl {
  readonly alignment: PlanAlignment | null;
  readonly alignToWall: (wall: Segment) => void;
}

/** Ties the session's floor to the plan: by `savedWorld` once it is found, or by a faced wall. */
export function usePlanAlignment(
  session: CameraSession,
  savedWorld: SavedWorld | undefined,
): PlanAlignmentControl {
  const [alignment, setAlignment] = useState<PlanAlignment | null>(null);
  const [alignedAtMs, setAlignedAtMs] = useState(-Infinity);
  const isTracking = useStore(session.store, ({ view }) => view !== null);
  if (savedWorld && isTracking && !alignment) setAlignment(alignBySavedWorld(savedWorld.anchor));

  useEffect(
    () =>
      session.watchDrift((rotationDeg, _pivot, startMs) => {
        if (startMs <= alignedAtMs) return;
        setAlignment(
          (current) => current && { ...current, rotationDeg: current.rotationDeg - rotationDeg },
        );
      }),
    [session, alignedAtMs],
  );

  function alignToWall(wall: Segment): void {
    const { view } = session.store.getState();
    if (!view) return;
    void selectionAsync();
    setAlignment(alignByWall(wall, view.pointingDeg));
    setAlignedAtMs(session.timeMs);
  }

  return { alignment, alignToWall };
}
