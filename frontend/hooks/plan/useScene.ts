import type { Scene } from "@roomrose/core/drawing/drawScene";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMemo } from "react";
import { useSettings } from "../stores/useSettings";

/** The scene for a saved space, with the user's ring settings applied. */
export function useScene(
  document: SpaceDocument,
  roomId: string | null,
  selectedMountainIndex?: number,
): Scene {
  const { labelLanguage, showFenjin } = useSettings();
  return useMemo(
    () => ({
      layout: document,
      roomId,
      northAngleDeg: document.compassMark.planNorthAngleDeg,
      labelLanguage,
      showFenjin,
      selectedMountainIndex,
    }),
    [document, roomId, labelLanguage, showFenjin, selectedMountainIndex],
  );
}
