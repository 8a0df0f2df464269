import { useState, type ReactNode } from "react";
import { TopicFigure } from "../guide/TopicFigure";
import type { NorthMethodProps } from "../northEditor/northMethod";
import { FigurePage } from "../shared/pages/FigurePage";
import { PageTitle } from "../shared/pages/PageTitle";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { CompassNorth } from "./compass/CompassNorth";
import { OnSiteCards, type OnSiteMethod } from "./OnSiteCards";
import { SunNorth } from "./sun/SunNorth";

/** The header, the title and two cards. */
const RESERVED_HEIGHT = 520;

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
    <FigurePage
      header={<ScreenHeader title="On site" onBack={onCancel} />}
      renderFigure={(size) => <TopicFigure topicId="scanning" size={size} />}
      reservedHeight={RESERVED_HEIGHT}
    >
      <PageTitle title="Measure north">Stand in the home that this plan shows.</PageTitle>
      <OnSiteCards onSelect={setMethod} />
    </FigurePage>
  );
}
