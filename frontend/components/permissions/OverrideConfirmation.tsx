import { formatDeclination } from "@roomrose/core/units/angleField";
import type { ReactNode } from "react";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";

interface Props {
  overrideDeg: number;
  onAnswer: (isConfirmed: boolean) => void;
}

export function OverrideConfirmation({ overrideDeg, onAnswer }: Readonly<Props>): ReactNode {
  const declination = formatDeclination(overrideDeg);
  return (
    <StatusView
      icon="map-marker-off-outline"
      title="Use your declination?"
      message={`Location is off, so Roomrose can't work out true north. Your settings give a declination of ${declination}. Is that right for where you are now?`}
    >
      <Button label={`Use ${declination}`} onPress={() => onAnswer(true)} />
      <Button label="Stay with magnetic north" variant="text" onPress={() => onAnswer(false)} />
    </StatusView>
  );
}
