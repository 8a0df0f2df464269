import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { clampNumber } from "@roomrose/core/math/scalar";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { ColorName } from "../../../styles/colors";
import { useTheme } from "../../../styles/theme";
import { useFontScaleLimit } from "./FontScaleLimit";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

/** Points added at twice the normal text size. */
const MAX_GROWTH = 9;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** By default an icon grows with the text size. */
  isFixedSize?: boolean;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({
  name,
  size = 22,
  color = "action",
  isFixedSize = false,
}: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, useFontScaleLimit());
  const growth = isFixedSize ? 0 : clampNumber(textScale - 1, 0, 1) * MAX_GROWTH;
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size + growth} color={colors[color]} />
  );
}
