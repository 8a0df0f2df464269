import { clampNumber } from "@roomrose/core/math/scalar";
import { resolveNorth, type Declination } from "@roomrose/core/north/declination";
import { placeRingAhead } from "@roomrose/core/scan/overlay/floorRing";
import type { ComponentProps, ReactNode } from "react";
import { RETICLE_RADIUS } from "../../lib/scanner/aiming";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";
import { CameraOverlay } from "./CameraOverlay";

interface Props extends Omit<ComponentProps<typeof CameraOverlay>, "getRing"> {
  declination: Declination | null;
}

/** Where the panel leaves less than this, the ring rises as far as the reticle's centre. */
const PREFERRED_RING_HEIGHT = 160;
/** A smaller ring is illegible, so its near side goes under the panel instead. */
const MIN_RING_HEIGHT = 115;

/** An overlay whose ring lies ahead of the user, turned to the north that is being measured. */
export function CompassOverlay({ declination, ...overlayProps }: Readonly<Props>): ReactNode {
  const { coveredEdges } = useCanvasScreenLayout();
  return (
    <CameraOverlay
      {...overlayProps}
      getRing={(view, estimate) => {
        if (!estimate) return null;
        const centreY = view.height / 2;
        const bottom = Math.max(view.height - coveredEdges.bottom, centreY + MIN_RING_HEIGHT);
        const top = clampNumber(bottom - PREFERRED_RING_HEIGHT, centreY, centreY + RETICLE_RADIUS);
        const { planNorthAngleDeg } = resolveNorth(estimate, declination);
        return placeRingAhead(view, [top, bottom], planNorthAngleDeg);
      }}
    />
  );
}
