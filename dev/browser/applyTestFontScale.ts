import { Dimensions } from "react-native";

declare global {
  /** Installed by browser tests that enlarge the text. */
  var testFontScale: number | undefined;
}

/** react-native-web always reports a `fontScale` of 1, and some layouts depend on it. */
export function applyTestFontScale(): void {
  const fontScale = globalThis.testFontScale ?? 1;
  const setFontScale = (): void => void Object.assign(Dimensions.get("window"), { fontScale });
  setFontScale();
  Dimensions.addEventListener("change", setFontScale);
}
