import type { DrawingPalette } from "@roomrose/core/drawing/shapes";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { DARK_COLORS, DARK_PALETTE, LIGHT_COLORS, LIGHT_PALETTE, type Colors } from "./colors";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 36 } as const;

export const RADII = { inset: 10, control: 12, card: 14, dialog: 20, round: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  dialogWidth: 400,
  sidePanelWidth: 380,
  readableWidth: 560,
} as const;

/** Outlines a raised surface on a dark background, where its shadow cannot be seen. */
const LIGHT_EDGE = "0 0 0 1px rgba(245, 237, 226, 0.13)";

export const SHADOWS = {
  floating: { boxShadow: `${LIGHT_EDGE}, 0 3px 12px rgba(36, 20, 12, 0.16)` },
  sheet: { boxShadow: `${LIGHT_EDGE}, 0 -4px 14px rgba(36, 20, 12, 0.13)` },
  dialog: { boxShadow: `${LIGHT_EDGE}, 0 8px 24px rgba(36, 20, 12, 0.2)` },
} as const;

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
  readonly palette: DrawingPalette;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, palette: LIGHT_PALETTE };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, palette: DARK_PALETTE };

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
