import type { LiveScene } from "@roomrose/core/scan/overlay/liveScene";
import type { ReactNode } from "react";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { CameraPanel } from "../camera/CameraPanel";
import { PanelSummary } from "../camera/PanelSummary";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { ButtonRow, type ButtonSpec } from "../shared/controls/ButtonRow";

interface Props {
  session: CameraSession;
  scene: LiveScene;
  spaceName: string;
  onRealign: () => void;
  onRead: () => void;
}

const DETAILS = {
  camera: "Shown with its saved north.",
  sensors: "Shown with its saved north. Stay on this spot.",
};

export function LivePanel({
  session,
  scene,
  spaceName,
  onRealign,
  onRead,
}: Readonly<Props>): ReactNode {
  const buttons: ButtonSpec[] = [
    { label: "Line up again", onPress: onRealign },
    { label: "Read this", icon: "crosshairs-gps", onPress: onRead },
  ];
  return (
    <CameraPanel footer={<ButtonRow buttons={buttons} />}>
      <PanelSummary
        picture={
          <TrackedMiniPlan
            session={session}
            surfaces={scene.surfaces}
            upAngleDeg={-scene.anchor.rotationDeg}
          />
        }
        title={spaceName}
        detail={DETAILS[session.poseSource]}
      />
    </CameraPanel>
  );
}
