import { useWindowDimensions } from "react-native";

const MIN_TALL_HEIGHT = 640;

/** True when few lines of text fit: a small phone, landscape, or a large text size. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}
