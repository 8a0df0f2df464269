import { useState, type ReactNode } from "react";
import type { ScannerCapabilities } from "../../../lib/scanner/scanner";
import { ScannerLoader } from "../../camera/ScannerLoader";
import type { NorthMethodProps } from "../../northEditor/northMethod";
import { PermissionGate } from "../../permissions/PermissionGate";
import { Button } from "../../shared/controls/Button";
import { WallStep } from "../WallStep";
import { CompassView } from "./CompassView";
import type { SavedWorld } from "./usePlanAlignment";

interface Props extends NorthMethodProps {
  savedWorld?: SavedWorld;
}

/** Measures north with the compass, as a scan does, and ties it to an existing plan. */
export function CompassNorth(props: Readonly<Props>): ReactNode {
  const { onCancel } = props;
  return (
    <PermissionGate
      alternative={<Button label="Choose another way" variant="secondary" onPress={onCancel} />}
      onBack={onCancel}
    >
      <ScannerLoader onBack={onCancel}>
        {(capabilities) => <CompassRoutes {...props} capabilities={capabilities} />}
      </ScannerLoader>
    </PermissionGate>
  );
}

/** Tries the saved world, then a wall with AR, then a wall with the sensors. */
function CompassRoutes({
  savedWorld,
  capabilities,
  ...methodProps
}: Readonly<Props & { capabilities: ScannerCapabilities }>): ReactNode {
  const [isUsingWorldMap, setIsUsingWorldMap] = useState(capabilities.hasWorldMaps);
  const [isUsingAr, setIsUsingAr] = useState(capabilities.ar === "available");

  if (savedWorld && isUsingAr && isUsingWorldMap) {
    return (
      <CompassView
        {...methodProps}
        poseSource="camera"
        savedWorld={savedWorld}
        onFallBack={() => setIsUsingWorldMap(false)}
      />
    );
  }
  const poseSource = isUsingAr ? "camera" : "sensors";
  return (
    <WallStep layout={methodProps.layout} onCancel={methodProps.onCancel}>
      {(wall) => (
        <CompassView
          key={poseSource}
          {...methodProps}
          poseSource={poseSource}
          wall={wall}
          onFallBack={isUsingAr ? () => setIsUsingAr(false) : undefined}
        />
      )}
    </WallStep>
  );
}
