import { useWindowDimensions } from "react-native";

const MIN_WIDE_WIDTH = 900;

/** True when details go beside the plan instead of below it. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH || width > height;
}
