import type { Point } from "@roomrose/core/geometry/point";
import { EMPTY_GUIDED_SCAN } from "@roomrose/core/scan/guidedScan";
import { drawGuidedScan } from "@roomrose/core/scan/overlay/drawGuidedScan";
import { drawLengthTags, placeLengthTags } from "@roomrose/core/scan/overlay/lengthTags";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { CameraOverlay } from "../camera/CameraOverlay";

interface Props {
  session: CameraSession;
  leftCorner: Point | null;
}

/** Marking a wall's two corners looks like the first wall of a guided scan. */
export function CornerOverlay({ session, leftCorner }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const scan = { ...EMPTY_GUIDED_SCAN, corners: leftCorner ? [leftCorner] : [] };
  return (
    <CameraOverlay
      session={session}
      drawShapes={(view) => drawGuidedScan(view, scan, null)}
      drawForeground={(view, area) =>
        drawLengthTags(placeLengthTags(view, scan, { ...area, hasReticle: true, unit }))
      }
    />
  );
}
