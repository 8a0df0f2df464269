import { getItemName } from "@roomrose/core/furniture/catalogue";
import type { FurnitureKind } from "@roomrose/core/furniture/furnitureSchema";
import { getRegionItems } from "@roomrose/core/furniture/itemRegion";
import { useRef, useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { Chip } from "../../shared/controls/Chip";
import { IconButton } from "../../shared/controls/IconButton";
import { Dialog } from "../../shared/dialogs/Dialog";
import { FadingScrollView } from "../../shared/layout/FadingScrollView";
import { Row } from "../../shared/layout/Row";
import { FontScaleLimit } from "../../shared/text/FontScaleLimit";
import { KIND_ICONS } from "../kindIcons";
import type { FurnitureEditorState } from "../useFurnitureEditor";
import { KindGrid } from "./KindGrid";

/** Keeps the chip before the selected one in view. */
const SCROLL_MARGIN = 100;

/** Selects the room or one of its pieces, and adds a piece. */
export function ItemChips({ editor }: Readonly<{ editor: FurnitureEditorState }>): ReactNode {
  const { document, roomId, item: selectedItem, selectItem } = editor;
  const scrollView = useRef<ScrollView>(null);
  const [isAdding, setIsAdding] = useState(false);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  function addItem(kind: FurnitureKind): void {
    setIsAdding(false);
    editor.addItem(kind);
  }

  return (
    <Row>
      <FontScaleLimit>
        <FadingScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false}>
          <Row role="radiogroup" aria-label="Piece">
            <Chip
              icon="floor-plan"
              label="Room"
              isSelected={!selectedItem}
              onPress={() => selectItem(null)}
            />
            {getRegionItems(document, roomId).map((item) => (
              <View key={item.id} onLayout={item === selectedItem ? scrollToChip : undefined}>
                <Chip
                  icon={KIND_ICONS[item.kind]}
                  label={getItemName(item, document.furniture)}
                  isSelected={item === selectedItem}
                  onPress={() => selectItem(item.id)}
                />
              </View>
            ))}
          </Row>
        </FadingScrollView>
      </FontScaleLimit>
      <IconButton
        icon="plus"
        label="Add a piece"
        variant="filled"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <Dialog title="Add a piece" onClose={() => setIsAdding(false)}>
          <KindGrid onSelect={addItem} />
        </Dialog>
      )}
    </Row>
  );
}
