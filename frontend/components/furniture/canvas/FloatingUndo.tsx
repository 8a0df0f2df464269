import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { UndoControls } from "../../../hooks/interaction/useEditHistory";
import { SPACING } from "../../../styles/theme";
import { UndoButtons } from "../../shared/controls/UndoButtons";
import { useCanvasScreenLayout } from "../../shared/pages/CanvasScreen";

/** Opposite the zoom button, because the header of a small phone has no room beside Save. */
export function FloatingUndo({ history }: Readonly<{ history: UndoControls }>): ReactNode {
  const { left, bottom } = useCanvasScreenLayout().coveredEdges;
  if (!history.canUndo && !history.canRedo) return null;
  return (
    <View style={[styles.stack, { left: left + SPACING.lg, bottom: bottom + SPACING.md }]}>
      <UndoButtons history={history} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { position: "absolute", gap: SPACING.sm } });
