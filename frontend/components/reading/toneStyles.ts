import type { LayerTone } from "@roomrose/core/layers/layerTypes";
import type { ColorName } from "../../styles/colors";
import type { Tone } from "../shared/feedback/tones";
import type { IconName } from "../shared/text/Icon";

export const TONE_ICONS: Record<
  LayerTone,
  { icon: IconName; color: ColorName; iconLabel?: string }
> = {
  favourable: { icon: "check-circle", color: "favourable", iconLabel: "Favourable" },
  neutral: { icon: "information-outline", color: "secondary" },
  unfavourable: { icon: "alert", color: "unfavourable", iconLabel: "Unfavourable" },
};

export const STATUS_TONES: Record<LayerTone, Tone> = {
  favourable: "success",
  neutral: "neutral",
  unfavourable: "warning",
};
