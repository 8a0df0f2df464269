import { useState, type ReactNode } from "react";
import type { NorthMethodProps } from "../northEditor/northMethod";
import { Page } from "../shared/Page";
import { ScreenHeader } from "../shared/ScreenHeader";
import { StatusView } from "../shared/StatusView";
import { CompassNorth } from "./compass/CompassNorth";
import { OnSiteCards, type OnSiteMethod } from "./OnSiteCards";
import { SunNorth } from "./sun/SunNorth";

/** Measures north for a plan while the user stands in the home that it shows. */
export function OnSiteNorth({
  layout,
  onMeasured,
  onCancel,
}: Readonly<NorthMethodProps>): ReactNode {
  const [method, setMethod] = useState<OnSiteMethod | null>(null);
  const methodProps = { layout, onMeasured, onCancel: () => setMethod(null) };

  if (method === "compass") return <CompassNorth {...methodProps} />;
  if (method === "sun") return <SunNorth {...methodProps} />;
  return (
    <Page header={<ScreenHeader title="On site" onBack={onCancel} />}>
      <StatusView
        icon="home-map-marker"
        title="Measure north"
        message="Stand in the home that this plan shows."
      >
        <OnSiteCards onSelect={setMethod} />
      </StatusView>
    </Page>
  );
}
