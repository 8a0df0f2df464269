import { createCirclePath, createLinePath, getPolarPoint } from "@roomrose/core/drawing/paths";
import { ORIGIN } from "@roomrose/core/geometry/point";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { SPACING, useTheme } from "../../../styles/theme";
import { createSizeListener } from "../layout/createSizeListener";

const SIZE = 240;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const MIN_SPARE_HEIGHT = SIZE + 2 * SPACING.xxl;

/** The fine divisions, the mountains and the directions. */
const BANDS = [
  { sectorCount: 120, radii: [110, 118] },
  { sectorCount: 24, radii: [86, 110] },
  { sectorCount: 8, radii: [66, 86] },
];
const CIRCLE_RADII = [4, 66, 86, 110, 118];

const RING_PATH = [
  ...CIRCLE_RADII.map((radius) => createCirclePath(ORIGIN, radius)),
  ...BANDS.flatMap(({ sectorCount, radii }) =>
    Array.from({ length: sectorCount }, (_, index) => {
      const angleDeg = ((index + 0.5) * 360) / sectorCount;
      return createLinePath(radii.map((radius) => getPolarPoint(ORIGIN, radius, angleDeg)));
    }),
  ),
].join("");

/** Takes the height that a panel's content leaves, and draws a faint ring there if it fits. */
export function PanelWatermark(): ReactNode {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View
      aria-hidden
      style={styles.spareArea}
      onLayout={createSizeListener(({ height }) => setIsVisible(height >= MIN_SPARE_HEIGHT))}
    >
      {isVisible && (
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} style={styles.ring}>
          <Path d={RING_PATH} fill="none" stroke={colors.brass} strokeOpacity={0.35} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spareArea: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    // Cancels the parent's gap. One point remains, because an empty size is not reported.
    minHeight: 1,
    marginTop: -SPACING.md,
  },
  // Out of the flow, so that the ring cannot change the height that decides whether it is drawn.
  ring: { position: "absolute" },
});
