import type { Point } from "@roomrose/core/geometry/point";
import { drawSurfaces } from "@roomrose/core/scan/overlay/drawSurfaces";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "../../styles/theme";
import { CameraPanel } from "../camera/CameraPanel";
import { CameraScreen } from "../camera/CameraScreen";
import { CompassOverlay } from "../camera/CompassOverlay";
import { NoTrackingPanel } from "../camera/NoTrackingPanel";
import { PanelSummary } from "../camera/PanelSummary";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { useCameraSession } from "../camera/useCameraSession";
import { Button } from "../shared/controls/Button";
import { Dialog } from "../shared/dialogs/Dialog";
import { DiscardGuard } from "../shared/dialogs/DiscardGuard";
import { getDepthScanHint } from "./depthScanHint";
import { describeSurfaces } from "./describeSurfaces";
import { SaveScanDialog, type ScanDestination } from "./SaveScanDialog";
import { ScanStatus } from "./ScanStatus";
import { showSurfaceReading } from "./showSurfaceReading";
import { useDepthScan } from "./useDepthScan";

interface Props extends ScanDestination {
  onUseSensors: () => void;
}

/** The scan in which the depth sensor finds walls, doors and windows by itself. */
export function DepthScanView({
  declination,
  replacedDocument,
  onUseSensors,
}: Readonly<Props>): ReactNode {
  const session = useCameraSession("camera");
  const instruction = useStore(session.store, (state) => state.instruction);
  const hasTimedOut = useStore(session.store, (state) => state.hasTimedOut);
  const { surfaces, step, addRoomUpdate, requestFinish, finishScan, resumeScan } =
    useDepthScan(session);

  function showQuickReading(screenPoint: Point): void {
    showSurfaceReading(session, screenPoint, surfaces, declination);
  }

  return (
    <CameraScreen
      session={session}
      hint={getDepthScanHint(instruction, surfaces)}
      status={<ScanStatus session={session} declination={declination} />}
      onRoom={addRoomUpdate}
      onTap={showQuickReading}
    >
      {/* Drawing pauses under the dialog, so that typing stays responsive. */}
      {step.name !== "saving" && (
        <CompassOverlay
          session={session}
          declination={declination}
          drawShapes={(view) => drawSurfaces(view, surfaces)}
        />
      )}
      {hasTimedOut && surfaces.length === 0 ? (
        <NoTrackingPanel onUseSensors={onUseSensors} />
      ) : (
        <CameraPanel>
          <PanelSummary
            picture={<TrackedMiniPlan session={session} surfaces={surfaces} />}
            title={describeSurfaces(surfaces, ["wall"]) || "No walls yet"}
            detail={describeSurfaces(surfaces, ["door", "window"])}
            hint="North steadies as you walk"
          >
            <Button label="Finish" onPress={requestFinish} style={styles.finishButton} />
          </PanelSummary>
        </CameraPanel>
      )}

      {step.name === "insufficient" && (
        <Dialog
          title="Too little captured"
          message="A plan needs at least two walls that meet. Turn slowly until every wall has an outline."
          onClose={resumeScan}
        >
          <Button label="Keep scanning" onPress={resumeScan} />
        </Dialog>
      )}
      {step.name === "partial" && (
        <Dialog
          title="Some walls are missing"
          message="Much of the outline would be a guess. Scan the rest of the room, or finish now and correct the plan afterwards."
          onClose={resumeScan}
        >
          <Button label="Keep scanning" onPress={resumeScan} />
          <Button label="Finish anyway" variant="text" onPress={finishScan} />
        </Dialog>
      )}
      {step.name === "saving" && (
        <SaveScanDialog
          scan={step.scan}
          declination={declination}
          replacedDocument={replacedDocument}
          onCancel={resumeScan}
        />
      )}
      <DiscardGuard
        hasUnsavedWork={surfaces.length > 0}
        message="The walls scanned so far will be lost."
      />
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  finishButton: { paddingHorizontal: SPACING.lg },
});
