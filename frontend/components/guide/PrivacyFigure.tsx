import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { Badge } from "../shared/Badge";
import { Icon } from "../shared/Icon";

/** A phone that holds the things which never leave it. */
export function PrivacyFigure(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.phone}>
      <View style={styles.speaker} />
      <Icon name="shield-lock" size={72} />
      <Badge tone="success" icon="map-marker" label="Location" />
      <Badge tone="success" icon="cake-variant" label="Birth details" />
      <Badge tone="success" icon="video" label="Camera view" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  phone: {
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.xxl,
    borderWidth: 5,
    borderRadius: 28,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  speaker: {
    width: 40,
    height: 8,
    marginBottom: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
}));
