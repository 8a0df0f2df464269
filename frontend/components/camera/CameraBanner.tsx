import { isHeadingUnstable } from "@roomrose/core/north/northEstimate";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { CameraSession, CameraState } from "../../lib/scanner/cameraSession";
import type { ScannerErrorCode } from "../../lib/scanner/scanner";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import type { Tone } from "../shared/feedback/tones";

interface Props {
  session: CameraSession;
  /** False where north is a saved value, which the compass's accuracy does not affect. */
  isMeasuringNorth: boolean;
}

type BannerName =
  ScannerErrorCode | NonNullable<CameraState["stall" | "notice"]> | "lost" | "unstable";

interface BannerContent {
  readonly tone: Tone;
  readonly title: string;
  readonly message?: string;
  readonly canRestart?: boolean;
}

function describeError(title: string, message: string): BannerContent {
  return { tone: "error", title, message, canRestart: true };
}

const BANNERS: Record<BannerName, BannerContent> = {
  cameraUnavailable: describeError("Couldn't use the camera", "Close other apps that use it."),
  deviceTooHot: describeError("This device is too warm", "Finish now, or let it cool and go on."),
  sceneTooLarge: describeError(
    "The scan reached its size limit",
    "Finish now, or restart to add more.",
  ),
  trackingFailed: describeError("Tracking stopped", "Your work is kept."),
  unknown: describeError("The camera stopped", "Your work is kept."),
  interrupted: { tone: "info", title: "Camera paused", message: "Your work is kept." },
  frozen: { tone: "warning", title: "The picture has frozen", canRestart: true },
  lost: {
    tone: "warning",
    title: "Can't find your place",
    message: "Go back to where you were, or close the camera and start again.",
  },
  restored: { tone: "success", title: "Tracking restored" },
  drifted: {
    tone: "warning",
    title: "Tracking has drifted",
    message: "Drift auto-repair is off in Scan settings.",
  },
  unstable: { tone: "warning", title: "Heading unstable – move device in a figure-eight" },
};

function getBannerName(
  { error, stall, notice, estimate, tracking, hasTimedOut }: CameraState,
  isMeasuringNorth: boolean,
): BannerName | null {
  const faultName = error ?? stall ?? notice;
  if (faultName) return faultName;
  if (hasTimedOut && tracking === "relocalizing") return "lost";
  return isMeasuringNorth && estimate && isHeadingUnstable(estimate) ? "unstable" : null;
}

/** The session's most pressing message, if it has one. */
export function CameraBanner({ session, isMeasuringNorth }: Readonly<Props>): ReactNode {
  const name = useStore(session.store, (state) => getBannerName(state, isMeasuringNorth));
  if (!name) return null;
  const { canRestart, ...content } = BANNERS[name];
  return (
    <Banner key={name} {...content}>
      {canRestart && (
        <Button label="Restart" variant="text" onPress={() => session.restartCamera()} />
      )}
    </Banner>
  );
}
