import type { ReactNode } from "react";
import { ScannerLoader } from "../../components/camera/ScannerLoader";
import { LiveFlow } from "../../components/live/LiveFlow";
import { PermissionGate } from "../../components/permissions/PermissionGate";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

export function LiveScreen({ route }: ScreenProps<"Live">): ReactNode {
  return (
    <SpaceLoader spaceId={route.params.spaceId}>
      {(document) => (
        <PermissionGate alternative={null}>
          <ScannerLoader>
            {(capabilities) => <LiveFlow document={document} capabilities={capabilities} />}
          </ScannerLoader>
        </PermissionGate>
      )}
    </SpaceLoader>
  );
}
