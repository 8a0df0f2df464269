import type { DrawingTheme } from "@roomrose/core/drawing/svgAttributes";
import { Asset } from "expo-asset";
import { LIGHT_PALETTE } from "../../styles/colors";
import { FONT_ASSETS, FONT_FAMILIES } from "../../styles/typography";
import type { Exporter } from "./exporter";

const { sans, sansBold, serif, userText } = FONT_FAMILIES;

/** The bundled serif supplies Chinese characters; system fonts supply whatever else users type. */
export const REPORT_THEME: DrawingTheme = {
  palette: LIGHT_PALETTE,
  fontFamilies: {
    sans: `${sans}, ${serif}, sans-serif`,
    sansBold: `${sansBold}, ${serif}, sans-serif`,
    serif: `${serif}, serif`,
    userText: `${userText}, sans-serif`,
  },
};

/** `@font-face` rules with the bundled fonts inlined. */
export async function loadFontCss(readBase64: Exporter["readBase64"]): Promise<string> {
  const rules = [sans, sansBold, serif].map(async (family) => {
    const asset = await Asset.fromModule(FONT_ASSETS[family]).downloadAsync();
    const base64 = await readBase64(asset.localUri ?? asset.uri);
    return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
  });
  return (await Promise.all(rules)).join("");
}
