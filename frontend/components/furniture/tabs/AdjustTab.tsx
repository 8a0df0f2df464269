import { CATALOGUE } from "@roomrose/core/furniture/catalogue";
import { moveItem, turnItem } from "@roomrose/core/furniture/editing/itemEdits";
import { removeItem } from "@roomrose/core/furniture/editing/layoutEdits";
import { backOntoWall, keepInsideWalls } from "@roomrose/core/furniture/editing/snapToWalls";
import { getSurroundings } from "@roomrose/core/furniture/room/roomModel";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../../hooks/stores/useSettings";
import { SPACING } from "../../../styles/theme";
import { createNudgeTools, NUDGE_DISTANCES_M } from "../../editor/panels/nudgeTools";
import type { Tool } from "../../editor/panels/ToolPanel";
import { ActionButton } from "../../shared/controls/ActionButton";
import { NameDialog } from "../../shared/dialogs/NameDialog";
import type { ItemProps } from "../useFurnitureEditor";
import { FacingStepper } from "./FacingStepper";
import { SizeControls } from "./SizeControls";

/** A labelled control for everything that a gesture does, and for exact values. */
export function AdjustTab({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { unit } = useSettings();
  const [isRenaming, setIsRenaming] = useState(false);
  const { document, updateItem, updateLayout } = editor;
  const { walls } = getSurroundings(document, item);

  const tools: Tool[] = [
    ...createNudgeTools(NUDGE_DISTANCES_M[unit] * 2, (offset) =>
      updateItem(keepInsideWalls(moveItem(item, offset), walls)),
    ),
    {
      label: "Turn 90°",
      icon: "rotate-right",
      onPress: () => updateItem(keepInsideWalls(turnItem(item, 90), walls)),
    },
    {
      label: "To wall",
      icon: "arrow-collapse-left",
      isDisabled: walls.length === 0,
      onPress: () => updateItem(backOntoWall(item, walls)),
    },
    { label: "Rename", icon: "pencil-outline", onPress: () => setIsRenaming(true) },
    {
      label: "Remove",
      icon: "delete-outline",
      onPress: () => updateLayout((layout) => removeItem(layout, item.id)),
    },
  ];

  function renameItem(label: string): void {
    updateItem({ ...item, label });
    setIsRenaming(false);
  }

  return (
    <>
      <View style={styles.tools}>
        {tools.map((tool) => (
          <View key={tool.label} style={styles.tool}>
            <ActionButton {...tool} />
          </View>
        ))}
      </View>
      <FacingStepper item={item} mark={document.compassMark} onChange={updateItem} />
      <SizeControls
        item={item}
        onChange={(resized) => updateItem(keepInsideWalls(resized, walls))}
      />
      {isRenaming && (
        <NameDialog
          title="Name this piece"
          initialName={item.label ?? CATALOGUE[item.kind].name}
          onSubmit={renameItem}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  tool: { minWidth: "25%", flexGrow: 1 },
});
