import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsShortWindow } from "../../../hooks/layout/useIsShortWindow";
import { SPACING } from "../../../styles/theme";
import { ActionButton } from "../../shared/controls/ActionButton";
import { ButtonRow, type ButtonSpec } from "../../shared/controls/ButtonRow";
import { ListPanel } from "../ListPanel";
import { PanelHeading } from "../PanelHeading";
import type { PanelListItem } from "../PanelList";

export type Tool = ComponentProps<typeof ActionButton>;

interface Props extends ComponentProps<typeof PanelHeading> {
  tools: readonly Tool[];
  buttons: readonly ButtonSpec[];
  getItems?: () => readonly PanelListItem[];
}

/** Every mode has these same three rows, so the plan stays still when the mode changes. */
export function ToolPanel({
  tools,
  buttons,
  getItems,
  ...headingProps
}: Readonly<Props>): ReactNode {
  const gap = useIsShortWindow() ? SPACING.sm : SPACING.md;
  return (
    <ListPanel getItems={getItems} footer={<ButtonRow buttons={buttons} />}>
      <View style={{ gap }}>
        <PanelHeading {...headingProps} />
        <View style={styles.tools}>
          {/* Keyed by position, so that a tool keeps the focus when a press changes its label. */}
          {tools.map((tool, index) => (
            <ActionButton key={index} {...tool} />
          ))}
        </View>
      </View>
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
});
