import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.25;

/** True when text and a control no longer fit side by side on a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
