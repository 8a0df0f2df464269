import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "../../styles/colors";
import { useTheme } from "../../styles/theme";
import { TEXT_STYLES, type TextVariant } from "../../styles/typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = "body",
  color = "text",
  isCentred = false,
  style,
  ...textProps
}: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], isCentred && styles.centred, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centred: { textAlign: "center" } });
