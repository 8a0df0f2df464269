import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { PermissionStatuses } from "../../hooks/queries/compassQueries";
import { useServices } from "../../hooks/useRuntime";
import { RingIllustration } from "../canvas/RingIllustration";
import { Badge } from "../shared/Badge";
import { Button } from "../shared/Button";
import { IconCard } from "../shared/IconCard";
import { StatusView } from "../shared/StatusView";

const ILLUSTRATION_SIZE = 190;
/** In a shorter window the illustration would push the button off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 780;

interface Props {
  statuses: PermissionStatuses;
  onAnswered: () => Promise<unknown>;
}

export function PermissionRequest({ statuses, onAnswered }: Readonly<Props>): ReactNode {
  const { permissions } = useServices();
  const { height } = useWindowDimensions();
  const allowedBadge = <Badge label="Allowed" icon="check" tone="success" />;

  async function requestPermissions(): Promise<void> {
    const camera = await permissions.request("camera");
    if (camera === "granted" && statuses.location === "undetermined") {
      await permissions.request("location");
    }
    await onAnswered();
  }

  return (
    <StatusView
      illustration={
        height >= MIN_ILLUSTRATED_HEIGHT && <RingIllustration size={ILLUSTRATION_SIZE} />
      }
      title="Before you start"
      message="Roomrose asks for two things."
    >
      <IconCard
        icon="camera-outline"
        title="Camera"
        message="Follows the walls and lays the compass on your floor."
        badge={statuses.camera === "granted" && allowedBadge}
      />
      <IconCard
        icon="map-marker-outline"
        title="Location, while using"
        message="Turns magnetic north into true north. It is never uploaded."
        badge={statuses.location === "granted" && allowedBadge}
      />
      <Button label="Continue" onPress={requestPermissions} />
    </StatusView>
  );
}
