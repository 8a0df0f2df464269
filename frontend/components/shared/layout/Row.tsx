import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../../styles/theme";

interface Props extends ViewProps {
  canWrap?: boolean;
}

export function Row({ canWrap = false, style, ...viewProps }: Readonly<Props>): ReactNode {
  return <View style={[styles.row, canWrap && styles.wrapping, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: SPACING.sm },
  wrapping: { flexWrap: "wrap" },
});
