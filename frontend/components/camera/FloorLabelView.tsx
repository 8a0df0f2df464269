import { FLOOR_LABEL_SIZE, type FloorLabel } from "@roomrose/core/scan/overlay/floorRingLabels";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { FONT_FAMILIES } from "../../styles/typography";
import { CAMERA_PALETTE } from "./cameraPalette";

const WIDTH = FLOOR_LABEL_SIZE * 4;
const HEIGHT = FLOOR_LABEL_SIZE * 1.5;

type TextProps = Pick<FloorLabel, "text" | "font" | "fill">;

const LabelText = memo(function LabelText({ text, font, fill }: TextProps): ReactNode {
  const style = { fontFamily: FONT_FAMILIES[font], color: CAMERA_PALETTE[fill] };
  return (
    <Text allowFontScaling={false} style={[styles.text, style]}>
      {text}
    </Text>
  );
});

/** A native view, so that the text is laid out once and each frame changes only a transform. */
export function FloorLabelView({
  position: { x, y },
  rotationDeg,
  scaleX,
  scaleY,
  ...textProps
}: FloorLabel): ReactNode {
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${rotationDeg.toFixed(2)}deg` },
    { scaleX },
    { scaleY },
  ];
  return (
    <View style={[styles.label, { transform }]}>
      <LabelText {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", left: -WIDTH / 2, top: -HEIGHT / 2, width: WIDTH, height: HEIGHT },
  text: { fontSize: FLOOR_LABEL_SIZE, lineHeight: HEIGHT, textAlign: "center" },
});
