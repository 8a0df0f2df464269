import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Panel } from "../shared/Panel";

interface Props {
  /** Omitted when it is the sensors that did not start. */
  onUseSensors?: () => void;
}

/** Replaces a scan's panel when tracking has not started. The scan begins if it starts later. */
export function NoTrackingPanel({ onUseSensors }: Readonly<Props>): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel
      footer={
        onUseSensors ? (
          <Button label="Scan from one spot" onPress={onUseSensors} />
        ) : (
          <Button label="Go back" onPress={navigation.goBack} />
        )
      }
    >
      <AppText role="heading" variant="title">{"Tracking hasn't started"}</AppText>
      <AppText color="secondary">
        {onUseSensors
          ? "Turn on the lights, point at furniture or a rug, and move slowly. Or stand still and aim at each corner instead."
          : "This device's motion sensors aren't answering. You can import a plan of the room instead."}
      </AppText>
    </Panel>
  );
}
