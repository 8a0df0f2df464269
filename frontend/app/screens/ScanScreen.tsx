import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { ScannerLoader } from "../../components/camera/ScannerLoader";
import { PermissionGate } from "../../components/permissions/PermissionGate";
import { ScanFlow } from "../../components/scan/ScanFlow";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

function renderScan(document?: SpaceDocument): ReactNode {
  return (
    <PermissionGate>
      <ScannerLoader>
        {(capabilities) => <ScanFlow capabilities={capabilities} document={document} />}
      </ScannerLoader>
    </PermissionGate>
  );
}

export function ScanScreen({ route: { params } }: ScreenProps<"Scan">): ReactNode {
  if (!params) return renderScan();
  return <SpaceLoader spaceId={params.rescanSpaceId}>{renderScan}</SpaceLoader>;
}
