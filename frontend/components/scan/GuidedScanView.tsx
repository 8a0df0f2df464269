import type { Point } from "@roomrose/core/geometry/point";
import { getGuidedSurfaces } from "@roomrose/core/scan/guidedScan";
import { drawGuidedScan } from "@roomrose/core/scan/overlay/drawGuidedScan";
import { drawLengthTags, placeLengthTags } from "@roomrose/core/scan/overlay/lengthTags";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useSettings } from "../../hooks/stores/useSettings";
import type { PoseSource } from "../../lib/scanner/cameraSession";
import { takeSnapshot } from "../../lib/scanner/saveScan";
import { CameraScreen } from "../camera/CameraScreen";
import { CompassOverlay } from "../camera/CompassOverlay";
import { FIND_FLOOR_HINT, MARKING_MESSAGES } from "../camera/markingMessages";
import { NoTrackingPanel } from "../camera/NoTrackingPanel";
import { Reticle } from "../camera/Reticle";
import { useCameraSession } from "../camera/useCameraSession";
import { DiscardGuard } from "../shared/dialogs/DiscardGuard";
import { Banner } from "../shared/feedback/Banner";
import { FinishGuidedScan, type GuidedSnapshot } from "./FinishGuidedScan";
import { GuidedScanPanel } from "./GuidedScanPanel";
import type { GuidedScanState } from "./guidedScanReducer";
import type { ScanDestination } from "./SaveScanDialog";
import { ScanStatus } from "./ScanStatus";
import { showSurfaceReading } from "./showSurfaceReading";
import { useGuidedScan } from "./useGuidedScan";

interface Props extends ScanDestination {
  poseSource: PoseSource;
  onUseSensors?: () => void;
}

function getHint({ scan, openingType }: GuidedScanState): string {
  if (openingType) {
    return `Aim at ${scan.pendingSide ? "the other" : "one"} side of the ${openingType}`;
  }
  if (scan.isClosed) return "Mark doors and windows, then finish";
  if (scan.corners.length === 0) return "Tap a corner of the floor";
  return scan.corners.length < 3
    ? "Follow the wall to the next corner"
    : "Tap the next corner, or close the room";
}

/** The scan in which the user marks each corner: walking with AR, or from one spot without. */
export function GuidedScanView({
  poseSource,
  declination,
  replacedDocument,
  onUseSensors,
}: Readonly<Props>): ReactNode {
  const session = useCameraSession(poseSource);
  const hasTimedOut = useStore(session.store, (state) => state.hasTimedOut);
  const isFloorPending = useStore(session.store, ({ view }) => view?.isFloorPending);
  const controls = useGuidedScan(session);
  const [snapshot, setSnapshot] = useState<GuidedSnapshot | null>(null);
  const { unit } = useSettings();
  const { scan, openingType, error } = controls;
  const isMarking = !scan.isClosed || openingType !== null;

  function showQuickReading(screenPoint: Point): void {
    const surfaces = getGuidedSurfaces(scan, session.floorHeight);
    showSurfaceReading(session, screenPoint, surfaces, declination);
  }

  function finishScan(): void {
    setSnapshot({ ...takeSnapshot(session), scan, floorHeight: session.floorHeight });
  }

  return (
    <CameraScreen
      session={session}
      hint={isFloorPending ? FIND_FLOOR_HINT : getHint(controls)}
      status={
        <>
          <ScanStatus session={session} declination={declination} />
          {error && <Banner tone="info" message={MARKING_MESSAGES[error]} />}
        </>
      }
      onTap={isMarking ? controls.markPoint : showQuickReading}
    >
      {!snapshot && (
        <CompassOverlay
          session={session}
          declination={declination}
          drawShapes={(view) => drawGuidedScan(view, scan, openingType)}
          drawForeground={(view, area) =>
            drawLengthTags(placeLengthTags(view, scan, { ...area, hasReticle: isMarking, unit }))
          }
        />
      )}
      {isMarking && <Reticle />}
      {hasTimedOut && scan.corners.length === 0 ? (
        <NoTrackingPanel onUseSensors={onUseSensors} />
      ) : (
        <GuidedScanPanel session={session} controls={controls} onFinish={finishScan} />
      )}

      {snapshot && (
        <FinishGuidedScan
          snapshot={snapshot}
          session={session}
          declination={declination}
          replacedDocument={replacedDocument}
          onCancel={() => setSnapshot(null)}
        />
      )}
      <DiscardGuard
        hasUnsavedWork={scan.corners.length > 0}
        message="The corners marked so far will be lost."
      />
    </CameraScreen>
  );
}
