import type { ReactNode } from "react";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import type { PermissionStatuses } from "../../hooks/queries/compassQueries";
import { useServices } from "../../hooks/runtime/useRuntime";
import { RingIllustration } from "../canvas/RingIllustration";
import { Button } from "../shared/controls/Button";
import { IconCard } from "../shared/controls/IconCard";
import { Badge } from "../shared/feedback/Badge";
import { FigurePage } from "../shared/pages/FigurePage";
import { PageTitle } from "../shared/pages/PageTitle";

/** The header, the title, two cards and the button. */
const RESERVED_HEIGHT = 560;

interface Props {
  header: ReactNode;
  statuses: PermissionStatuses;
  onAnswered: () => Promise<unknown>;
}

export function PermissionRequest({ header, statuses, onAnswered }: Readonly<Props>): ReactNode {
  const { permissions } = useServices();
  const isShortWindow = useIsShortWindow();
  // On a phone in landscape the title would push the second card out of view.
  const hasTitle = !(useIsWideLayout() && isShortWindow);
  const allowedBadge = <Badge label="Allowed" icon="check" tone="success" />;

  async function requestPermissions(): Promise<void> {
    const camera = await permissions.request("camera");
    if (camera === "granted" && statuses.location === "undetermined") {
      await permissions.request("location");
    }
    await onAnswered();
  }

  return (
    <FigurePage
      header={header}
      renderFigure={(size) => <RingIllustration size={size} />}
      reservedHeight={RESERVED_HEIGHT}
      footer={<Button label="Continue" onPress={requestPermissions} />}
    >
      {hasTitle && <PageTitle title="Before you start">Roomrose asks for two things.</PageTitle>}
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
    </FigurePage>
  );
}
