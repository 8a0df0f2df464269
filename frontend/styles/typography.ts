import type { DrawingFont } from "@roomrose/core/drawing/shapes";
import type { TextStyle } from "react-native";
import interBold from "../assets/generated/Inter-Bold.ttf";
import interRegular from "../assets/generated/Inter-Regular.ttf";
import interSemiBold from "../assets/generated/Inter-SemiBold.ttf";
import notoSerifBold from "../assets/generated/NotoSerifTC-Bold.ttf";

/** Each weight is its own family, because Android does not select a loaded font by weight. */
export const FONT_ASSETS = {
  "Inter-Regular": interRegular,
  "Inter-SemiBold": interSemiBold,
  "Inter-Bold": interBold,
  "NotoSerifTC-Bold": notoSerifBold,
};

export const FONT_FAMILIES = {
  sans: "Inter-Regular",
  sansBold: "Inter-SemiBold",
  sansHeavy: "Inter-Bold",
  serif: "NotoSerifTC-Bold",
  userText: "Inter-SemiBold",
} as const satisfies Record<DrawingFont | "sansHeavy", keyof typeof FONT_ASSETS>;

const { sans, sansBold, sansHeavy, serif } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: serif, fontSize: 28, lineHeight: 38 },
  brand: { fontFamily: serif, fontSize: 22, lineHeight: 30 },
  figure: { fontFamily: sansHeavy, fontSize: 36, lineHeight: 44, fontVariant: ["tabular-nums"] },
  headline: { fontFamily: sansHeavy, fontSize: 24, lineHeight: 30, fontVariant: ["tabular-nums"] },
  title: { fontFamily: sansHeavy, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: sansBold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: sans, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: sansBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: sans, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: sansBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Body text can double. Larger text gains no more points than it does, so headings still fit. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, 1 + TEXT_STYLES.body.fontSize / TEXT_STYLES[variant].fontSize);
}
