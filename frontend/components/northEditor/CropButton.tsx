import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { Chip } from "../shared/controls/Chip";
import { IconButton } from "../shared/controls/IconButton";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";

/** In a shorter window the ring reaches into the corner that the label would need. */
const MIN_LABEL_WINDOW_HEIGHT = 700;
const ACCESSIBLE_NAME = "Crop or straighten";

/** Floats opposite the zoom button, where it takes no height from the ring. */
export function CropButton({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  const { left, bottom } = useCanvasScreenLayout().coveredEdges;
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={[styles.corner, { left: left + SPACING.lg, bottom: bottom + SPACING.md }]}>
      {height / fontScale >= MIN_LABEL_WINDOW_HEIGHT ? (
        <Chip
          label="Crop"
          accessibilityLabel={ACCESSIBLE_NAME}
          icon="crop-rotate"
          isFloating
          onPress={onPress}
        />
      ) : (
        <IconButton icon="crop-rotate" label={ACCESSIBLE_NAME} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: "absolute" } });
