import { describeRegion } from "@roomrose/core/plan/describeRegion";
import { getRegion, isCentreOutside } from "@roomrose/core/plan/regions";
import type { PlanSelection } from "@roomrose/core/reading/planSelection";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useSettings } from "../../hooks/stores/useSettings";
import { IconButton } from "../shared/controls/IconButton";
import { Banner } from "../shared/feedback/Banner";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { ElementList } from "./ElementList";
import { ViewerActions } from "./ViewerActions";

interface Props {
  document: SpaceDocument;
  roomId: string | null;
  onSelect: (selection: PlanSelection) => void;
  onOpenList: () => void;
}

/** Shown while nothing is selected. A wide window has room for the element list as well. */
export function Overview({ document, roomId, onSelect, onOpenList }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const region = getRegion(document.plan, roomId);
  const hasOutline = region.outline.length > 0;
  // Below the plan in a short window, it is left to the list of readings.
  const summary = isShort && !isWide ? undefined : describeRegion(document, roomId, unit);
  return (
    <>
      <PanelTitle
        title={hasOutline ? "Tap anything to read it" : "Tap a sector to read it"}
        subtitle={hasOutline ? summary : "Trace the outline in Edit to read walls and doors."}
      >
        {!isWide && (
          <IconButton
            icon="format-list-bulleted"
            label="All readings"
            variant="filled"
            onPress={onOpenList}
          />
        )}
      </PanelTitle>
      {isCentreOutside(region) && (
        <Banner
          tone="info"
          message="The centre falls outside the outline. You can move it in Edit."
        />
      )}
      <ViewerActions space={document.space} roomId={roomId} />
      {isWide && <ElementList document={document} roomId={roomId} onSelect={onSelect} />}
    </>
  );
}
