import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../styles/theme";
import { RingIllustration } from "../canvas/RingIllustration";

/** Each device's share of the figure's side, and its position in that square. */
const DEVICES = [
  { width: 0.7, height: 0.92, left: 0, top: 0 },
  { width: 0.34, height: 0.64, left: 0.66, top: 0.36 },
];
const BEZEL_RATIO = 0.016;
const CORNER_RATIO = 0.06;
/** Of a device's width. */
const RING_RATIO = 0.86;

/** The same space on a tablet and a phone. */
export function DevicesFigure({ size }: Readonly<{ size: number }>): ReactNode {
  const styles = useStyles();
  const bezel = { borderWidth: size * BEZEL_RATIO, borderRadius: size * CORNER_RATIO };
  return (
    <View style={{ width: size, height: size }}>
      {DEVICES.map(({ width, height, left, top }, index) => (
        <View
          key={index}
          style={[
            styles.device,
            bezel,
            { width: width * size, height: height * size, left: left * size, top: top * size },
          ]}
        >
          <RingIllustration size={width * size * RING_RATIO} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  device: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
