import { getSegmentLength } from "@roomrose/core/geometry/segment";
import type { ReferenceLine } from "@roomrose/core/north/referenceLines";
import { hasRealScale } from "@roomrose/core/plan/imagePlacement";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { formatLength } from "@roomrose/core/units/length";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { ELEMENT_ICONS } from "../plan/elementIcons";
import { ListPanel } from "./ListPanel";
import { PanelHeading } from "./PanelHeading";
import type { PanelListItem } from "./PanelList";
import { StepButtons } from "./StepButtons";

interface Props {
  title: string;
  hint: string;
  plan: FloorPlan;
  walls: readonly ReferenceLine[];
  /** A line that the user drew is none of `walls`. */
  selectedLine: ReferenceLine | null | undefined;
  onSelect: (wall: ReferenceLine) => void;
  footer: ReactNode;
}

/** The panel of a `LineCanvas`, which offers the plan's walls without a tap on the plan. */
export function WallChoicePanel({
  title,
  hint,
  plan,
  walls,
  selectedLine,
  onSelect,
  footer,
}: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const createListItem = (wall: ReferenceLine): PanelListItem => ({
    icon: ELEMENT_ICONS.wall,
    label: wall.name ?? "",
    detail: hasRealScale(plan) ? formatLength(getSegmentLength(wall.segment), unit) : null,
    isSelected: wall === selectedLine,
    onPress: () => onSelect(wall),
  });
  return (
    <ListPanel getItems={() => walls.map(createListItem)} footer={footer}>
      <PanelHeading title={title} hint={hint}>
        <StepButtons
          noun="wall"
          items={walls}
          index={walls.findIndex((wall) => wall === selectedLine)}
          onSelect={onSelect}
        />
      </PanelHeading>
    </ListPanel>
  );
}
