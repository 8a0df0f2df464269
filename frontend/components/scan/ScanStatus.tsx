import { resolveNorth, type Declination } from "@roomrose/core/north/declination";
import type { ReactNode } from "react";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { BearingBadge } from "../camera/BearingBadge";
import { CameraBanner } from "../camera/CameraBanner";

interface Props {
  session: CameraSession;
  declination: Declination | null;
}

export function ScanStatus({ session, declination }: Readonly<Props>): ReactNode {
  return (
    <>
      <BearingBadge
        session={session}
        getNorth={({ estimate }) => estimate && resolveNorth(estimate, declination)}
      />
      <CameraBanner session={session} isMeasuringNorth />
    </>
  );
}
