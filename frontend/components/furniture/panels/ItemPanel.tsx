import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ReadingSheet } from "../../reading/ReadingSheet";
import type { SegmentOption } from "../../shared/controls/SegmentedControl";
import { PanelTabs } from "../../shared/panels/PanelTabs";
import { ItemReadingSheet } from "../ItemReadingSheet";
import { AdjustTab } from "../tabs/AdjustTab";
import { FindingsTab } from "../tabs/FindingsTab";
import { PlacesTab } from "../tabs/PlacesTab";
import type { ItemProps, ItemTab } from "../useFurnitureEditor";
import { FixedPanel } from "./FixedPanel";
import { ItemChips } from "./ItemChips";
import { ItemHeading } from "./ItemHeading";

const TAB_OPTIONS: readonly SegmentOption<ItemTab>[] = [
  { value: "findings", label: "Findings" },
  { value: "places", label: "Best places" },
  { value: "adjust", label: "Adjust" },
];

const TAB_COMPONENTS = { findings: FindingsTab, places: PlacesTab, adjust: AdjustTab };

/** What accompanies the plan while a piece is selected. */
export function ItemPanel({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { document, roomId, tab } = editor;
  const [isReadingOpen, setIsReadingOpen] = useState(false);
  const [sector, setSector] = useState<ReadingSubject | null>(null);

  if (sector) {
    return (
      <ReadingSheet
        document={document}
        subject={sector}
        roomId={roomId}
        onSelect={setSector}
        onClose={() => setSector(null)}
      />
    );
  }
  if (isReadingOpen) {
    return (
      <ItemReadingSheet
        document={document}
        item={item}
        roomId={roomId}
        onSelectMountain={(mountainIndex) => setSector({ kind: "sector", mountainIndex })}
        onClose={() => setIsReadingOpen(false)}
      />
    );
  }

  const TabContent = TAB_COMPONENTS[tab];
  const tabSwitch = (
    <PanelTabs label="View" options={TAB_OPTIONS} value={tab} onChange={editor.selectTab} />
  );
  const heading = (
    <View>
      <ItemChips editor={editor} />
      <ItemHeading editor={editor} item={item} onPress={() => setIsReadingOpen(true)} />
    </View>
  );
  return (
    <FixedPanel contentKey={tab} heading={heading} tabs={tabSwitch}>
      <TabContent editor={editor} item={item} />
    </FixedPanel>
  );
}
