import { findWarningAhead } from "@roomrose/core/scan/overlay/floorWarnings";
import type { LiveScene } from "@roomrose/core/scan/overlay/liveScene";
import type { CompassMark } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { BearingBadge } from "../camera/BearingBadge";
import { Banner } from "../shared/feedback/Banner";

interface Props {
  session: CameraSession;
  scene: LiveScene;
  compassMark: CompassMark;
}

/** The bearing by the saved mark, and the sharp corner that is in view. */
export function LiveStatus({ session, scene, compassMark }: Readonly<Props>): ReactNode {
  const { northAngleDeg, floorHeight } = scene.ring;
  const warning = useStore(
    session.store,
    ({ view }) => view && findWarningAhead(view, scene.warnings, floorHeight),
  );
  return (
    <>
      <BearingBadge
        session={session}
        getNorth={() => ({ ...compassMark, planNorthAngleDeg: northAngleDeg })}
      />
      {warning && <Banner tone="warning" message={warning.text} />}
    </>
  );
}
