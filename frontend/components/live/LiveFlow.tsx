import { useNavigation } from "@react-navigation/native";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import type { ScannerCapabilities } from "../../lib/scanner/scanner";
import { useWorldMapUri } from "../camera/useWorldMapUri";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { LiveView } from "./LiveView";

interface Props {
  document: SpaceDocument;
  capabilities: ScannerCapabilities;
}

/** Tries the saved world, then two corners with AR, then two corners with the sensors. */
export function LiveFlow({ document, capabilities }: Readonly<Props>): ReactNode {
  const navigation = useNavigation();
  const worldMapUri = useWorldMapUri(document.compassMark);
  const [isUsingAr, setIsUsingAr] = useState(capabilities.ar === "available");
  const [isUsingWorldMap, setIsUsingWorldMap] = useState(capabilities.hasWorldMaps);

  if (document.elements.length === 0) {
    return (
      <Page header={<ScreenHeader title="Live" />}>
        <StatusView
          icon="floor-plan"
          title="No walls to show"
          message="Live needs an outline. Draw one in Edit, or scan the room again."
        >
          <Button label="Back to the plan" onPress={navigation.goBack} />
        </StatusView>
      </Page>
    );
  }
  if (worldMapUri === undefined) return null;

  // Each key gives its way of anchoring a new camera session.
  if (!isUsingAr) return <LiveView key="sensors" document={document} poseSource="sensors" />;
  if (isUsingWorldMap && worldMapUri) {
    return (
      <LiveView
        key={worldMapUri}
        document={document}
        poseSource="camera"
        worldMapUri={worldMapUri}
        onFallBack={() => setIsUsingWorldMap(false)}
      />
    );
  }
  return (
    <LiveView
      key="corners"
      document={document}
      poseSource="camera"
      onFallBack={() => setIsUsingAr(false)}
    />
  );
}
