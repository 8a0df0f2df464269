import { getMountainLabel } from "../compass/mountains";
import type { LabelLanguage } from "../settings/settingsSchema";
import type { TextShape } from "./shapes";

export function isChineseLabelLanguage(labelLanguage: LabelLanguage): boolean {
  return labelLanguage === "traditional" || labelLanguage === "simplified";
}

/** A mountain's label as it is lettered on the ring, at any size and position. */
export function getMountainText(
  mountainIndex: number,
  labelLanguage: LabelLanguage,
): Pick<TextShape, "text" | "font" | "fill"> {
  return {
    text: getMountainLabel(mountainIndex, labelLanguage),
    font: isChineseLabelLanguage(labelLanguage) ? "serif" : "sansBold",
    fill: "ringText",
  };
}
