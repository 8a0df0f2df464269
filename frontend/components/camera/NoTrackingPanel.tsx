import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "../shared/controls/Button";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { CameraPanel } from "./CameraPanel";

interface Props {
  /** Omitted when it is the sensors that did not start. */
  onUseSensors?: () => void;
  /** Defaults to navigating back. */
  onBack?: () => void;
}

/** Replaces a camera screen's panel for as long as tracking has not started. */
export function NoTrackingPanel({ onUseSensors, onBack }: Readonly<Props>): ReactNode {
  const navigation = useNavigation();
  return (
    <CameraPanel
      footer={
        onUseSensors ? (
          <Button label="Work from one spot" onPress={onUseSensors} />
        ) : (
          <Button label="Go back" onPress={onBack ?? navigation.goBack} />
        )
      }
    >
      <PanelTitle
        title="Tracking hasn't started"
        subtitle={
          onUseSensors
            ? "Turn on the lights, point at furniture or a rug, and move slowly. Or stand still and aim at the corners instead."
            : "This device's motion sensors aren't answering. Saved and imported plans work without them."
        }
      />
    </CameraPanel>
  );
}
