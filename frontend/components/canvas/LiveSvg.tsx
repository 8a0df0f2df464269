import type { Size } from "@roomrose/core/geometry/size";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** react-native-svg rasterizes on the CPU, into a bitmap of the `Svg`'s size, after any change. */
const MAX_PIXELS_PER_POINT = 2;

interface Props {
  size: Size;
  children: ReactNode;
}

/** An `Svg` for content that changes on every frame. It is drawn smaller and scaled to `size`. */
export function LiveSvg({ size, children }: Readonly<Props>): ReactNode {
  const scale = Math.max(1, PixelRatio.get() / MAX_PIXELS_PER_POINT);
  const width = Math.ceil(size.width / scale);
  const height = Math.ceil(size.height / scale);
  return (
    <View style={[styles.scaled, { transform: [{ scale }] }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${width * scale} ${height * scale}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scaled: { position: "absolute", top: 0, left: 0, transformOrigin: "left top" },
});
