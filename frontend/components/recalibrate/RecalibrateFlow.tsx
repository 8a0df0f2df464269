import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { useWorldMapUri } from "../camera/useWorldMapUri";
import { NorthEditor } from "../northEditor/NorthEditor";
import { LoadingView } from "../shared/feedback/LoadingView";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { CompassNorth } from "./compass/CompassNorth";
import { MethodChoice, type RecalibrationMethod } from "./MethodChoice";
import { NorthReview } from "./NorthReview";
import { SunNorth } from "./sun/SunNorth";

/** Starts measuring at once where a saved AR world can place the phone, and otherwise asks how. */
export function RecalibrateFlow({ document }: Readonly<{ document: SpaceDocument }>): ReactNode {
  const { compassMark } = document;
  const { source, planNorthAngleDeg, worldAnchor } = compassMark;
  const worldMapUri = useWorldMapUri(compassMark);
  const [chosenStep, setStep] = useState<RecalibrationMethod | "choice" | null>(null);
  const [north, setNorth] = useState<NorthMeasurement | null>(null);

  if (north) return <NorthReview document={document} north={north} onBack={() => setNorth(null)} />;
  if (worldMapUri === undefined) return <LoadingView label="Opening space" />;

  const savedWorld =
    worldMapUri && worldAnchor ? { uri: worldMapUri, anchor: worldAnchor } : undefined;
  const showChoice = (): void => setStep("choice");
  const methodProps = { layout: document, onMeasured: setNorth, onCancel: showChoice };

  switch (chosenStep ?? (savedWorld && source === "true" ? "compass" : "choice")) {
    case "choice":
      return <MethodChoice document={document} onSelect={setStep} onMeasured={setNorth} />;
    case "compass":
      return <CompassNorth {...methodProps} savedWorld={savedWorld} />;
    case "sun":
      return <SunNorth {...methodProps} />;
    case "manual":
      return (
        <NorthEditor
          layout={document}
          north={source === "magnetic" ? { planNorthAngleDeg, source: "manual" } : compassMark}
          onConfirm={setNorth}
          renderHeader={(actions) => (
            <ScreenHeader title="Set north" actions={actions} onBack={showChoice} />
          )}
        />
      );
  }
}
