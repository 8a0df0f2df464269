import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../styles/theme";
import { ActionButton } from "../../shared/ActionButton";
import { ButtonRow, type ButtonSpec } from "../../shared/ButtonRow";
import { Panel } from "../../shared/Panel";
import { PanelHeading } from "../PanelHeading";

export type Tool = ComponentProps<typeof ActionButton>;

interface Props extends ComponentProps<typeof PanelHeading> {
  tools: readonly Tool[];
  buttons: readonly ButtonSpec[];
}

/** Every mode has these same three rows, so the plan stays still when the mode changes. */
export function ToolPanel({ tools, buttons, ...headingProps }: Readonly<Props>): ReactNode {
  return (
    <Panel footer={<ButtonRow buttons={buttons} />}>
      <View style={styles.content}>
        <PanelHeading {...headingProps} />
        <View style={styles.tools}>
          {/* Keyed by position, so that a tool keeps the focus when a press changes its label. */}
          {tools.map((tool, index) => (
            <ActionButton key={index} {...tool} />
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  tools: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
});
