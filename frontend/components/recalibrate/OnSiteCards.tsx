import type { ReactNode } from "react";
import { IconCard } from "../shared/controls/IconCard";

export type OnSiteMethod = "compass" | "sun";

interface Props {
  onSelect: (method: OnSiteMethod) => void;
}

export function OnSiteCards({ onSelect }: Readonly<Props>): ReactNode {
  return (
    <>
      <IconCard
        icon="compass-outline"
        title="Compass"
        message="Walk round the room with the camera on while north steadies."
        onPress={() => onSelect("compass")}
      />
      <IconCard
        icon="weather-sunny"
        title="Sun or shadow"
        message="Lay the phone along a shadow. Nearby steel can't disturb it."
        onPress={() => onSelect("sun")}
      />
    </>
  );
}
