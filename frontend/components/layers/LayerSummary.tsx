import type { LayerKind } from "@roomrose/core/layers/layerTypes";
import { getBlockedReading } from "@roomrose/core/reading/directionReading";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { useCanUseFeature } from "../../hooks/useTier";
import { MemberPicker } from "../household/MemberPicker";
import { BlockedNotice } from "../reading/BlockedNotice";
import { UnlockCard } from "../reading/UnlockCard";
import { Chip } from "../shared/Chip";
import { PanelTitle } from "../shared/PanelTitle";
import { HighlightBadges } from "./HighlightBadges";
import { HomeControls } from "./HomeControls";
import { LAYER_DESCRIPTIONS } from "./layerDescriptions";
import type { LayerChoice } from "./useLayerChoice";
import { YearPicker } from "./YearPicker";

interface ControlsProps {
  document: SpaceDocument;
  kind: LayerKind;
  choice: LayerChoice;
}

interface Props extends ControlsProps {
  onOpenDetails: () => void;
}

/** The headline and inputs of the chosen layer. It is short, so that the plan stays full size. */
export function LayerSummary({
  document,
  kind,
  choice,
  onOpenDetails,
}: Readonly<Props>): ReactNode {
  const { layer } = choice;
  const isShort = useIsShortWindow();
  return (
    <>
      <PanelTitle title={layer?.title ?? LAYER_DESCRIPTIONS[kind].title} subtitle={layer?.subtitle}>
        {layer && <Chip label="Details" onPress={onOpenDetails} />}
      </PanelTitle>
      {layer && !isShort && <HighlightBadges layer={layer} />}
      <LayerControls document={document} kind={kind} choice={choice} />
    </>
  );
}

function LayerControls({ document, kind, choice }: Readonly<ControlsProps>): ReactNode {
  const { title, benefits } = LAYER_DESCRIPTIONS[kind];
  const isUnlocked = useCanUseFeature("fullReading");
  const blockedReading = getBlockedReading(title, document.compassMark);
  if (blockedReading) return <BlockedNotice reading={blockedReading} spaceId={document.space.id} />;
  if (!isUnlocked) return <UnlockCard benefits={benefits} />;

  switch (kind) {
    case "personal":
      return <MemberPicker />;
    case "stars":
      return <HomeControls document={document} hasChart={choice.layer !== null} />;
    case "year":
      return <YearPicker yearOffset={choice.yearOffset} onChange={choice.setYearOffset} />;
  }
}
