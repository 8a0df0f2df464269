import type { PlanElement } from "@roomrose/core/plan/planSchema";
import { getElementSurface } from "@roomrose/core/scan/elementSurfaces";
import { drawSelectedSurface } from "@roomrose/core/scan/overlay/drawSurfaces";
import { drawFloorWarnings } from "@roomrose/core/scan/overlay/floorWarnings";
import {
  drawLiveScene,
  drawMountainMarkers,
  type LiveScene,
} from "@roomrose/core/scan/overlay/liveScene";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { CameraOverlay } from "../camera/CameraOverlay";

interface Props {
  session: CameraSession;
  scene: LiveScene;
  selectedElement?: PlanElement;
}

export function LiveOverlay({ session, scene, selectedElement }: Readonly<Props>): ReactNode {
  const { labelLanguage } = useSettings();
  const selectedSurface = selectedElement && getElementSurface(selectedElement, scene.anchor);
  return (
    <CameraOverlay
      session={session}
      getRing={() => scene.ring}
      drawShapes={(view) => drawLiveScene(view, scene)}
      drawForeground={(view) => [
        ...drawFloorWarnings(view, scene.warnings, scene.anchor.floorHeight),
        ...(selectedSurface ? drawSelectedSurface(view, selectedSurface) : []),
        ...drawMountainMarkers(view, scene, labelLanguage),
      ]}
    />
  );
}
