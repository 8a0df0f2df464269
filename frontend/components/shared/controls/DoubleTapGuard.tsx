import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDelayedFlag } from "../../../hooks/interaction/useDelayedFlag";

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its earlier siblings for a moment after it mounts, so that the second tap of a double tap
 * cannot press a button that the first tap put under the finger.
 */
export function DoubleTapGuard(): ReactNode {
  const hasTimedOut = useDelayedFlag(true, DOUBLE_TAP_TIMEOUT_MS);
  // A collapsable view that draws nothing gets no native view, and would not intercept touches.
  return hasTimedOut ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
