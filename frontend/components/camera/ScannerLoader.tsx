import { useEffect, useState, type ReactNode } from "react";
import { useServices } from "../../hooks/runtime/useRuntime";
import { SENSORS_ONLY, type ScannerCapabilities } from "../../lib/scanner/scanner";
import { Button } from "../shared/controls/Button";
import { LoadingView } from "../shared/feedback/LoadingView";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";
import { ScreenHeader } from "../shared/pages/ScreenHeader";

interface Props {
  /** Defaults to navigating back. */
  onBack?: () => void;
  children: (capabilities: ScannerCapabilities) => ReactNode;
}

/** Renders `children` with what the device can do, after offering to install AR where it can be. */
export function ScannerLoader({ onBack, children }: Readonly<Props>): ReactNode {
  const { scanner } = useServices();
  const [capabilities, setCapabilities] = useState<ScannerCapabilities | null>(null);

  useEffect(() => {
    scanner.getCapabilities().then(setCapabilities, (error: unknown) => {
      console.warn("getCapabilities failed; using the sensors", error);
      setCapabilities(SENSORS_ONLY);
    });
  }, [scanner]);

  async function installAr(): Promise<void> {
    await scanner.requestInstall();
    setCapabilities(await scanner.getCapabilities());
  }

  if (capabilities && capabilities.ar !== "installable") return children(capabilities);
  return (
    <Page header={<ScreenHeader title="Camera" onBack={onBack} />}>
      {capabilities ? (
        <StatusView
          icon="cube-scan"
          title="Measure as you walk"
          message="With Google Play Services for AR, this phone can follow you round the room. Without it, you measure from one spot."
        >
          <Button label="Install" onPress={installAr} />
          <Button
            label="Continue without it"
            variant="text"
            onPress={() => setCapabilities(SENSORS_ONLY)}
          />
        </StatusView>
      ) : (
        <LoadingView label="Starting the camera" />
      )}
    </Page>
  );
}
