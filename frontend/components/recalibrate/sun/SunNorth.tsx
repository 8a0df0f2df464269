import { getSunPosition, getSunVisibility } from "@roomrose/core/north/sunSighting";
import { useState, type ReactNode } from "react";
import { usePermissionsQuery, usePositionQuery } from "../../../hooks/queries/compassQueries";
import { useServices } from "../../../hooks/runtime/useRuntime";
import type { NorthMethodProps } from "../../northEditor/northMethod";
import { Button } from "../../shared/controls/Button";
import { LoadingView } from "../../shared/feedback/LoadingView";
import { StatusView } from "../../shared/feedback/StatusView";
import { Page } from "../../shared/pages/Page";
import { ScreenHeader } from "../../shared/pages/ScreenHeader";
import { WallStep } from "../WallStep";
import { SightingView } from "./SightingView";

const UNAVAILABLE_STATES = {
  permission: {
    icon: "map-marker-outline",
    title: "Where is the sun?",
    message:
      "Roomrose works that out from the time and your location. Your location is never uploaded.",
  },
  blocked: {
    icon: "map-marker-off-outline",
    title: "Location is off",
    message:
      "Roomrose needs it to work out where the sun is. Allow it in Settings. It is never uploaded.",
  },
  position: {
    icon: "map-marker-question-outline",
    title: "Couldn't find your location",
    message: "Check that location is turned on for this device, or move nearer a window.",
  },
  down: {
    icon: "weather-night",
    title: "The sun is down",
    message: "Try again in daylight. Morning and late afternoon give the longest shadows.",
  },
  overhead: {
    icon: "weather-sunny-alert",
    title: "The sun is too high",
    message: "Shadows are too short to follow just now. Try again later in the afternoon.",
  },
} as const;

/** Finds true north from the sun's position, once that is known and the sun can be sighted. */
export function SunNorth({ layout, onMeasured, onCancel }: Readonly<NorthMethodProps>): ReactNode {
  const { permissions } = useServices();
  const { data: statuses, refetch: refetchStatuses } = usePermissionsQuery();
  const { data: position, refetch: refetchPosition } = usePositionQuery(
    statuses?.location === "granted",
  );
  const [openedAt] = useState(() => new Date());
  const visibility = position && getSunVisibility(getSunPosition(position, openedAt));

  if (position && visibility === "usable") {
    return (
      <WallStep layout={layout} onCancel={onCancel}>
        {(wall, clearWall) => (
          <SightingView
            wall={wall}
            position={position}
            onMeasured={onMeasured}
            onBack={clearWall}
          />
        )}
      </WallStep>
    );
  }

  function renderUnavailable(name: keyof typeof UNAVAILABLE_STATES, action?: ReactNode): ReactNode {
    return (
      <StatusView {...UNAVAILABLE_STATES[name]}>
        {action}
        <Button label="Choose another way" variant="secondary" onPress={onCancel} />
      </StatusView>
    );
  }

  function renderStatus(): ReactNode {
    if (statuses?.location === "blocked") {
      return renderUnavailable(
        "blocked",
        <Button
          label="Open Settings"
          icon="cog-outline"
          onPress={() => permissions.openSettings()}
        />,
      );
    }
    if (statuses && statuses.location !== "granted") {
      const requestLocation = (): Promise<unknown> =>
        permissions.request("location").then(() => refetchStatuses());
      return renderUnavailable("permission", <Button label="Continue" onPress={requestLocation} />);
    }
    if (position === null) {
      return renderUnavailable(
        "position",
        <Button label="Try again" onPress={() => refetchPosition()} />,
      );
    }
    if (visibility === "down" || visibility === "overhead") return renderUnavailable(visibility);
    return <LoadingView label="Finding the sun" />;
  }

  return (
    <Page header={<ScreenHeader title="Sun or shadow" onBack={onCancel} />}>{renderStatus()}</Page>
  );
}
