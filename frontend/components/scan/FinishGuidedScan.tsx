import {
  createGuidedLayout,
  transformGuidedScan,
  type GuidedScan,
} from "@roomrose/core/scan/guidedScan";
import { correctForHeight } from "@roomrose/core/scan/standingPose";
import { useState, type ReactNode } from "react";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import type { SessionSnapshot } from "../../lib/scanner/saveScan";
import { SwitchRow } from "../shared/lists/SwitchRow";
import { SaveScanDialog, type ScanDestination } from "./SaveScanDialog";
import { WallLengthDialog } from "./WallLengthDialog";

export interface GuidedSnapshot extends SessionSnapshot {
  readonly scan: GuidedScan;
  readonly floorHeight: number;
}

interface Props extends ScanDestination {
  snapshot: GuidedSnapshot;
  session: CameraSession;
  onCancel: () => void;
}

/** The dialogs between Finish and the saved space. */
export function FinishGuidedScan({
  snapshot,
  session,
  ...dialogProps
}: Readonly<Props>): ReactNode {
  // Without AR, lengths rest on an assumed phone height.
  const needsScale = session.poseSource === "sensors";
  const [scaledScan, setScaledScan] = useState(needsScale ? null : snapshot.scan);
  const [shouldSquare, setShouldSquare] = useState(true);

  function applyHeightRatio(heightRatio: number): void {
    setScaledScan(
      transformGuidedScan(snapshot.scan, (point) => correctForHeight(point, heightRatio)),
    );
  }

  if (!scaledScan) {
    return (
      <WallLengthDialog
        session={session}
        scan={snapshot.scan}
        onSubmit={applyHeightRatio}
        onCancel={dialogProps.onCancel}
      />
    );
  }
  const layout = createGuidedLayout(scaledScan, shouldSquare);
  return (
    <SaveScanDialog scan={{ ...snapshot, layout }} {...dialogProps}>
      <SwitchRow
        label="Square the corners"
        detail="Corners close to 90° become exact."
        value={shouldSquare}
        onChange={setShouldSquare}
      />
    </SaveScanDialog>
  );
}
