import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../../styles/theme";
import { Row } from "../layout/Row";
import { Button } from "./Button";
import { DoubleTapGuard } from "./DoubleTapGuard";

export type ButtonSpec = ComponentProps<typeof Button>;

/** A panel's footer. The last button is the main action. */
export function ButtonRow({ buttons }: Readonly<{ buttons: readonly ButtonSpec[] }>): ReactNode {
  return (
    <Row canWrap style={styles.row}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          variant={index === buttons.length - 1 ? "primary" : "secondary"}
          style={styles.button}
          {...button}
        />
      ))}
      <DoubleTapGuard key={buttons.map(({ label }) => label).join()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
