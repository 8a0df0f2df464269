import { describeRegion } from "@roomrose/core/plan/describeRegion";
import type { PlanSelection } from "@roomrose/core/reading/planSelection";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useSettings } from "../../hooks/stores/useSettings";
import { LAYER_DESCRIPTIONS, LAYER_KINDS } from "../layers/layerDescriptions";
import { LayerSheet } from "../layers/LayerSheet";
import { LayerSummary } from "../layers/LayerSummary";
import type { LayerChoice } from "../layers/useLayerChoice";
import { IconButton } from "../shared/controls/IconButton";
import { Panel } from "../shared/panels/Panel";
import { PanelTabs } from "../shared/panels/PanelTabs";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { Sheet } from "../shared/panels/Sheet";
import { AppText } from "../shared/text/AppText";
import { ElementList } from "./ElementList";
import { Overview } from "./Overview";

const LAYER_OPTIONS = [
  { value: null, label: "Mountains" },
  ...LAYER_KINDS.map((kind) => ({ value: kind, label: LAYER_DESCRIPTIONS[kind].label })),
];

interface Props {
  document: SpaceDocument;
  roomId: string | null;
  choice: LayerChoice;
  onSelect: (selection: PlanSelection) => void;
}

/** What accompanies the plan while nothing is selected. */
export function ViewerPanel({ document, roomId, choice, onSelect }: Readonly<Props>): ReactNode {
  const isWide = useIsWideLayout();
  const { unit } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandPanel = (): void => setIsExpanded(true);
  const collapsePanel = (): void => setIsExpanded(false);

  if (isExpanded && choice.layer) {
    return <LayerSheet layer={choice.layer} onClose={collapsePanel} />;
  }
  if (isExpanded) {
    const summary = describeRegion(document, roomId, unit);
    const header = (
      <PanelTitle title="All readings">
        <IconButton icon="close" label="Close" variant="filled" onPress={collapsePanel} />
      </PanelTitle>
    );
    return (
      <Sheet header={header} onClose={collapsePanel}>
        {summary !== "" && <AppText color="secondary">{summary}</AppText>}
        <ElementList document={document} roomId={roomId} onSelect={onSelect} />
      </Sheet>
    );
  }

  // The switch is at the panel's fixed edge, so it does not move when the content resizes.
  const layerSwitch = (
    <PanelTabs
      label="Layer"
      options={LAYER_OPTIONS}
      value={choice.kind}
      onChange={choice.setKind}
    />
  );
  return (
    <Panel footer={isWide ? undefined : layerSwitch}>
      {isWide && layerSwitch}
      {choice.kind === null ? (
        <Overview
          document={document}
          roomId={roomId}
          onSelect={onSelect}
          onOpenList={expandPanel}
        />
      ) : (
        <LayerSummary
          document={document}
          kind={choice.kind}
          choice={choice}
          onOpenDetails={expandPanel}
        />
      )}
    </Panel>
  );
}
