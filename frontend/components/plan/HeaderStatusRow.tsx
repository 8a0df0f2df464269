import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { createSizeListener } from "../shared/layout/createSizeListener";
import { Row } from "../shared/layout/Row";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";

interface Props {
  isAlwaysVisible: boolean;
  children: ReactNode;
}

/** The last row of a `CanvasScreen` header. On a phone, it makes way for the plan above a sheet. */
export function HeaderStatusRow({ isAlwaysVisible, children }: Readonly<Props>): ReactNode {
  const { isStatusRowHidden, setStatusRowHeight } = useCanvasScreenLayout();
  const [height, setHeight] = useState(0);
  useEffect(
    () => setStatusRowHeight(isAlwaysVisible ? 0 : height + SPACING.sm),
    [height, isAlwaysVisible, setStatusRowHeight],
  );

  // The header keeps its height, because a second layout would redraw the plan a second time.
  if (isStatusRowHidden) return <View style={[styles.spacer, { height }]} />;
  return (
    <Row canWrap style={styles.row} onLayout={createSizeListener((size) => setHeight(size.height))}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%", alignContent: "center", justifyContent: "center" },
  spacer: { pointerEvents: "none" },
});
