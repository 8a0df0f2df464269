import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../styles/theme";
import { Button } from "../shared/Button";
import { DoubleTapGuard } from "../shared/DoubleTapGuard";
import { Row } from "../shared/Row";

export type PanelAction = ComponentProps<typeof Button>;

/** Buttons that share one row, and wrap when text is large. */
export function PanelActions({
  actions,
}: Readonly<{ actions: readonly PanelAction[] }>): ReactNode {
  return (
    <Row canWrap style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
      <DoubleTapGuard key={actions.map(({ label }) => label).join()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
