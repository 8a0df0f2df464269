import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RETICLE_RADIUS } from "../../lib/scanner/aiming";
import { createThemedStyles, RADII } from "../../styles/theme";

/** Marks the centre of the camera's picture. */
export function Reticle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View style={[styles.centred, styles.mark, styles.circle]}>
        <View style={[styles.mark, styles.dot]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centred: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  mark: {
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.onOverlay,
    boxShadow: `0 0 0 1.5px ${colors.scrim}`,
  },
  circle: { width: 2 * RETICLE_RADIUS, height: 2 * RETICLE_RADIUS },
  dot: { width: 6, height: 6 },
}));
