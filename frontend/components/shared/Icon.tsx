import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { ColorName } from "../../styles/colors";
import { useTheme } from "../../styles/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ name, size = 22, color = "action" }: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
