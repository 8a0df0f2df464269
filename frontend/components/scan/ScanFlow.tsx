import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import type { ScannerCapabilities } from "../../lib/scanner/scanner";
import { useDeclination } from "../permissions/useDeclination";
import { DepthScanView } from "./DepthScanView";
import { GuidedScanView } from "./GuidedScanView";

interface Props {
  capabilities: ScannerCapabilities;
  /** The space to rescan, if any. */
  document?: SpaceDocument;
}

/** Starts the best scan that the device supports, and falls back to the sensors on request. */
export function ScanFlow({ capabilities, document }: Readonly<Props>): ReactNode {
  const declination = useDeclination();
  const [isUsingAr, setIsUsingAr] = useState(capabilities.ar === "available");
  // Saving over the revision that the scan started from lets sync detect an edit made meanwhile.
  const [replacedDocument] = useState(document);
  const scanProps = { declination, replacedDocument };

  if (!isUsingAr) return <GuidedScanView key="sensors" poseSource="sensors" {...scanProps} />;
  const onUseSensors = (): void => setIsUsingAr(false);
  return capabilities.hasRoomCapture ? (
    <DepthScanView onUseSensors={onUseSensors} {...scanProps} />
  ) : (
    <GuidedScanView key="camera" poseSource="camera" onUseSensors={onUseSensors} {...scanProps} />
  );
}
