import { describeFinding } from "@roomrose/core/furniture/describeFinding";
import { getRoomFindings } from "@roomrose/core/furniture/findings";
import { getRegionItems } from "@roomrose/core/furniture/itemRegion";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSettings } from "../../../hooks/stores/useSettings";
import { ReadingFooter } from "../../reading/ReadingFooter";
import { Section } from "../../shared/lists/Section";
import { PanelTitle } from "../../shared/panels/PanelTitle";
import { IconLine } from "../../shared/text/IconLine";
import { FindingList } from "../FindingList";
import { FurnitureUnlockCard } from "../FurnitureUnlockCard";
import { useFindingFilter } from "../useFindingFilter";
import type { FurnitureEditorState } from "../useFurnitureEditor";
import { CupboardDoors } from "./CupboardDoors";
import { FixedPanel } from "./FixedPanel";
import { ItemChips } from "./ItemChips";
import { ItemRow } from "./ItemRow";
import { KindGrid } from "./KindGrid";

/** What accompanies the plan while no piece is selected. */
export function RoomPanel({ editor }: Readonly<{ editor: FurnitureEditorState }>): ReactNode {
  const { document, roomId } = editor;
  const { unit } = useSettings();
  const items = getRegionItems(document, roomId);
  const roomFindings = getRoomFindings(document, roomId).filter(useFindingFilter());
  return (
    <FixedPanel>
      {items.length === 0 ? (
        <>
          <PanelTitle
            title="Add a piece"
            subtitle="See which way it faces, and whether a sharp corner points at it."
          />
          <KindGrid onSelect={editor.addItem} />
        </>
      ) : (
        <>
          <ItemChips editor={editor} />
          <PanelTitle title="Check a piece" subtitle="Tap one, or drag it to move it." />
          <View>
            {items.map((item) => (
              <ItemRow key={item.id} editor={editor} item={item} />
            ))}
          </View>
          <FurnitureUnlockCard />
        </>
      )}
      <FindingList
        title="Doors and windows"
        lines={roomFindings.map((finding) => describeFinding(finding, document, unit))}
      />
      {Boolean(document.fixedObjects?.length) && (
        <Section>
          <IconLine
            icon="close-box-outline"
            color="secondary"
            title="Crossed boxes stay where they are"
            text="They are cupboards, shelves and fittings from the scan. Suggested places keep clear of them."
          />
        </Section>
      )}
      <CupboardDoors editor={editor} />
      <ReadingFooter />
    </FixedPanel>
  );
}
