import type { ReactNode, Ref } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "../../../styles/colors";
import { useTheme } from "../../../styles/theme";
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "../../../styles/typography";
import { useFontScaleLimit } from "./FontScaleLimit";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
  ref?: Ref<Text>;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentred = false,
  style,
  ...textProps
}: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(fontScaleLimit, getMaxFontScale(variant))}
      style={[styles[variant], isCentred && styles.centred, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centred: { textAlign: "center" } });
