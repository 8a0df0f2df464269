import { useState, type ReactNode } from "react";
import { useDeclination } from "../../hooks/useDeclination";
import type { ScannerCapabilities } from "../../lib/scanner/scanner";
import { DepthScanView } from "./DepthScanView";
import { GuidedScanView } from "./GuidedScanView";

interface Props {
  capabilities: ScannerCapabilities;
  rescanSpaceId?: string;
}

/** Starts the best scan that the device supports, and falls back to the sensors on request. */
export function ScanFlow({ capabilities, rescanSpaceId }: Readonly<Props>): ReactNode {
  const declination = useDeclination();
  const [isUsingAr, setIsUsingAr] = useState(capabilities.ar === "available");
  const scanProps = { declination, rescanSpaceId };

  if (!isUsingAr) return <GuidedScanView key="sensors" poseSource="sensors" {...scanProps} />;
  const onUseSensors = (): void => setIsUsingAr(false);
  return capabilities.hasRoomCapture ? (
    <DepthScanView onUseSensors={onUseSensors} {...scanProps} />
  ) : (
    <GuidedScanView key="camera" poseSource="camera" onUseSensors={onUseSensors} {...scanProps} />
  );
}
