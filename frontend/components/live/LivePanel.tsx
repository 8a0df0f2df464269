import type { LiveScene } from "@roomrose/core/scan/overlay/liveScene";
import type { ReactNode } from "react";
import type { CameraSession } from "../../lib/scanner/CameraSession";
import { PanelActions, type PanelAction } from "../camera/PanelActions";
import { PanelSummary } from "../camera/PanelSummary";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { Panel } from "../shared/Panel";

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
  const actions: PanelAction[] = [
    { label: "Line up again", variant: "secondary", onPress: onRealign },
    { label: "Read this", icon: "crosshairs-gps", onPress: onRead },
  ];
  return (
    <Panel footer={<PanelActions actions={actions} />}>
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
    </Panel>
  );
}
