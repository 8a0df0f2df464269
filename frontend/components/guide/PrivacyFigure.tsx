import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/stores/useSettings";
import { SPACING } from "../../styles/theme";
import { FIGURE_SIZE, ShapeFigure } from "../canvas/ShapeFigure";
import { Badge } from "../shared/feedback/Badge";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";
import { Icon } from "../shared/text/Icon";
import { drawEmptyRing } from "./figureShapes";

/** The things that never leave the device, enclosed by the ring. */
export function PrivacyFigure({ size }: Readonly<{ size: number }>): ReactNode {
  const { labelLanguage } = useSettings();
  return (
    <View aria-hidden>
      <ShapeFigure shapes={drawEmptyRing(labelLanguage)} width={size} />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.content,
          { transform: [{ scale: size / FIGURE_SIZE }] },
        ]}
      >
        <FontScaleLimit limit={1}>
          <Icon name="shield-lock" size={64} />
          <Badge tone="success" icon="map-marker" label="Location" />
          <Badge tone="success" icon="cake-variant" label="Birth details" />
          <Badge tone="success" icon="video" label="Camera view" />
        </FontScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
