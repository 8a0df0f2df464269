import type { ColorName } from "../../../styles/colors";

/** The foreground and background of each status. Every pair has a contrast of 4.5 or more. */
export const TONE_COLORS = {
  neutral: { foreground: "secondary", background: "chip" },
  info: { foreground: "selection", background: "selectionTint" },
  success: { foreground: "favourable", background: "favourableTint" },
  warning: { foreground: "unfavourable", background: "unfavourableTint" },
  error: { foreground: "error", background: "errorTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
