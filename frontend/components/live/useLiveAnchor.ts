import { rotatePoint } from "@roomrose/core/geometry/angle";
import type { Point } from "@roomrose/core/geometry/point";
import type { Segment } from "@roomrose/core/geometry/segment";
import { getCyclicItem } from "@roomrose/core/math/cycle";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import {
  anchorByCorners,
  anchorByStandingCorners,
  getAnchorWalls,
} from "@roomrose/core/scan/cornerAnchor";
import { rotateAnchor, type PlanAnchor } from "@roomrose/core/scan/floor";
import { useEffect, useState } from "react";
import { findFloorPoint } from "../../lib/scanner/aiming";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import type { MarkingError } from "../camera/markingMessages";

interface AnchorProgress {
  readonly anchor: PlanAnchor | null;
  /** In floor coordinates, once the user has marked it. */
  readonly leftCorner: Point | null;
  readonly error: MarkingError | null;
}

export interface LiveAnchor extends AnchorProgress {
  /** The wall whose corners are to be marked, from left to right as seen from inside. */
  readonly wall: Segment;
  readonly markCorner: (tapPoint?: Point) => Promise<void>;
  readonly chooseNextWall: () => void;
  readonly clearAnchor: () => void;
}

const NO_PROGRESS: AnchorProgress = { anchor: null, leftCorner: null, error: null };

/** Places the saved plan in the session's world: by `savedAnchor` once it tracks, or by corners. */
export function useLiveAnchor(
  session: CameraSession,
  layout: PlanLayout,
  savedAnchor: PlanAnchor | null,
): LiveAnchor {
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [wallIndex, setWallIndex] = useState(0);
  const wall = getCyclicItem(getAnchorWalls(layout), wallIndex);

  useEffect(() => {
    if (!savedAnchor) return undefined;
    const unsubscribe = session.store.subscribe(({ view }) => {
      if (!view) return;
      unsubscribe();
      setProgress((current) => ({ ...current, anchor: current.anchor ?? savedAnchor }));
    });
    return unsubscribe;
  }, [session, savedAnchor]);

  useEffect(
    () =>
      session.watchDrift((rotationDeg, pivot) =>
        setProgress(({ anchor, leftCorner, error }) => ({
          anchor: anchor && rotateAnchor(anchor, rotationDeg, pivot),
          leftCorner: leftCorner && rotatePoint(leftCorner, rotationDeg, pivot),
          error,
        })),
      ),
    [session],
  );

  async function markCorner(tapPoint?: Point): Promise<void> {
    const result = await findFloorPoint(session, tapPoint);
    if ("error" in result) return setProgress({ ...progress, error: result.error });
    if (!progress.leftCorner) return setProgress({ ...NO_PROGRESS, leftCorner: result.point });

    const corners: Segment = [progress.leftCorner, result.point];
    const anchor =
      session.poseSource === "camera"
        ? anchorByCorners(wall, corners, session.floorHeight)
        : anchorByStandingCorners(wall, corners);
    setProgress({ ...NO_PROGRESS, anchor, error: anchor ? null : "cornersMismatch" });
  }

  function chooseNextWall(): void {
    setWallIndex(wallIndex + 1);
    setProgress(NO_PROGRESS);
  }

  return {
    ...progress,
    wall,
    markCorner,
    chooseNextWall,
    clearAnchor: () => setProgress(NO_PROGRESS),
  };
}
