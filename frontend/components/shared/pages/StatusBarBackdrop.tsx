import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING, useTheme } from "../../../styles/theme";

/** Keeps the status bar legible while a zoomed plan passes under it. */
export function StatusBarBackdrop(): ReactNode {
  const { page } = useTheme().colors;
  const { width } = useWindowDimensions();
  const statusBarHeight = useSafeAreaInsets().top;
  if (statusBarHeight === 0) return null;
  return (
    <LinearGradient
      colors={[page, `${page}D9`, `${page}00`]}
      locations={[0, 0.6, 1]}
      style={[styles.backdrop, { width, height: statusBarHeight + SPACING.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
