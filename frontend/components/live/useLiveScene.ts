import { findRoomIdAt } from "@roomrose/core/plan/roomLookup";
import { convertFloorToPlan, type PlanAnchor } from "@roomrose/core/scan/floor";
import { createLiveScene, type LiveScene } from "@roomrose/core/scan/overlay/liveScene";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useSettings } from "../../hooks/stores/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";

/** The scene of the room that the user stands in, or else of the whole plan. */
export function useLiveScene(
  session: CameraSession,
  document: SpaceDocument,
  anchor: PlanAnchor | null,
): LiveScene | null {
  const { unit } = useSettings();
  const roomId = useStore(
    session.store,
    ({ view }) =>
      view && anchor && findRoomIdAt(document.plan, convertFloorToPlan(view.position, anchor)),
  );
  return useMemo(
    () => anchor && createLiveScene(document, roomId, anchor, unit),
    [document, roomId, anchor, unit],
  );
}
