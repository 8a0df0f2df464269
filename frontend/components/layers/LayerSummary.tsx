import type { Layer, LayerKind } from "@roomrose/core/layers/layerTypes";
import { getBlockedReading } from "@roomrose/core/reading/directionReading";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useCanUseFeature } from "../../hooks/stores/useTier";
import { MemberPicker } from "../household/MemberPicker";
import { BlockedNotice } from "../reading/BlockedNotice";
import { TONE_ICONS } from "../reading/toneStyles";
import { UnlockCard } from "../reading/UnlockCard";
import { Chip } from "../shared/controls/Chip";
import { Section } from "../shared/lists/Section";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";
import { IconLine } from "../shared/text/IconLine";
import { HighlightBadges } from "./HighlightBadges";
import { HomeControls } from "./HomeControls";
import { LAYER_DESCRIPTIONS } from "./layerDescriptions";
import { LayerDetails } from "./LayerDetails";
import { TermDefinitions } from "./TermDefinitions";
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

/** The chosen layer's headline and inputs. Only a side panel has room for its details as well. */
export function LayerSummary({
  document,
  kind,
  choice,
  onOpenDetails,
}: Readonly<Props>): ReactNode {
  const { layer } = choice;
  const { title, termIds } = LAYER_DESCRIPTIONS[kind];
  const isShort = useIsShortWindow();
  const isWide = useIsWideLayout();
  return (
    <>
      <PanelTitle title={layer?.title ?? title} subtitle={layer?.subtitle}>
        {layer && !isWide && (
          <FontScaleLimit>
            <Chip label="Details" onPress={onOpenDetails} />
          </FontScaleLimit>
        )}
      </PanelTitle>
      {layer && !isWide && !isShort && <LayerKey layer={layer} />}
      <LayerControls document={document} kind={kind} choice={choice} />
      {isWide && (layer ? <LayerDetails layer={layer} /> : <TermDefinitions termIds={termIds} />)}
    </>
  );
}

/** What the marks on the plan mean, for someone who does not know the terms. */
function LayerKey({ layer }: Readonly<{ layer: Layer }>): ReactNode {
  switch (layer.kind) {
    case "personal":
      return <HighlightBadges highlights={layer.highlights} />;
    case "stars":
      return (
        <>
          <HighlightBadges
            highlights={layer.highlights.filter(({ tone }) => tone === "unfavourable")}
          />
          <Section>
            <IconLine {...TONE_ICONS.favourable} text="Good for a bed, a seat or a door" />
            <IconLine {...TONE_ICONS.unfavourable} text="Best kept quiet, or given to storage" />
          </Section>
        </>
      );
    case "year":
      return (
        <Section>
          <IconLine {...TONE_ICONS.favourable} text="Favoured for the year" />
          <IconLine {...TONE_ICONS.unfavourable} text="Keep quiet, and put off building work" />
        </Section>
      );
  }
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
