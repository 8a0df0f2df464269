import type { PlanLayout } from "@roomrose/core/plan/layout";
import { getPlanSurfaces } from "@roomrose/core/scan/elementSurfaces";
import type { ReactNode } from "react";
import { CameraPanel } from "../camera/CameraPanel";
import { MiniPlan } from "../camera/MiniPlan";
import { PanelSummary } from "../camera/PanelSummary";
import { Button } from "../shared/controls/Button";
import { ButtonRow } from "../shared/controls/ButtonRow";
import type { LiveAnchor } from "./useLiveAnchor";

interface Props {
  layout: PlanLayout;
  liveAnchor: LiveAnchor;
  /** Given while the camera is looking for the saved world. */
  onUseCorners?: () => void;
}

/** The panel that is shown until the saved plan is anchored in the room. */
export function AnchorPanel({ layout, liveAnchor, onUseCorners }: Readonly<Props>): ReactNode {
  const { wall, leftCorner, markCorner, chooseNextWall } = liveAnchor;
  const surfaces = getPlanSurfaces(layout.elements);

  if (onUseCorners) {
    return (
      <CameraPanel
        footer={
          <Button label="Mark two corners instead" variant="secondary" onPress={onUseCorners} />
        }
      >
        <PanelSummary
          picture={<MiniPlan surfaces={surfaces} />}
          title="Finding your place"
          detail="Look slowly round the room until the phone recognises it."
        />
      </CameraPanel>
    );
  }
  return (
    <CameraPanel
      footer={
        <ButtonRow
          buttons={[
            { label: "Another wall", onPress: chooseNextWall },
            { label: "Mark corner", icon: "plus", onPress: () => markCorner() },
          ]}
        />
      }
    >
      <PanelSummary
        picture={
          <MiniPlan
            surfaces={surfaces}
            selectedWall={wall}
            selectedCorner={wall[leftCorner ? 1 : 0]}
          />
        }
        title={leftCorner ? "Now its right corner" : "Face the highlighted wall"}
        detail="Its two floor corners line the saved plan up with the room."
      />
    </CameraPanel>
  );
}
