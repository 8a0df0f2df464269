import type { Size } from "@roomrose/core/geometry/size";
import type { LayoutChangeEvent } from "react-native";

/** An `onLayout` handler that ignores the empty layout reported while a screen is hidden. */
export function createSizeListener(
  onSize: (size: Size) => void,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) onSize({ width, height });
  };
}
