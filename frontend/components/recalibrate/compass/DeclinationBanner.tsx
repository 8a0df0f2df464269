import type { ReactNode } from "react";
import { usePermissionsQuery, usePositionQuery } from "../../../hooks/queries/compassQueries";
import { useServices } from "../../../hooks/runtime/useRuntime";
import { Button } from "../../shared/controls/Button";
import { Banner } from "../../shared/feedback/Banner";

/** Says why there is no declination, unless location is still expected to provide one. */
export function DeclinationBanner(): ReactNode {
  const { permissions } = useServices();
  const isLocationGranted = usePermissionsQuery().data?.location === "granted";
  const { data: position } = usePositionQuery(isLocationGranted);
  if (isLocationGranted && position !== null) return null;
  return (
    <Banner
      tone="warning"
      title={isLocationGranted ? "Couldn't find your location" : "Location is off"}
      message="True north needs it."
    >
      <Button
        label="Settings"
        accessibilityLabel="Open Settings"
        variant="text"
        onPress={() => permissions.openSettings()}
      />
    </Banner>
  );
}
