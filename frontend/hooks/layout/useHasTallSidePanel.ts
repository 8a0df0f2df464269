import { useIsShortWindow } from "./useIsShortWindow";
import { useIsWideLayout } from "./useIsWideLayout";

/** True when the panel is beside the plan and has height to spare: a tablet in landscape. */
export function useHasTallSidePanel(): boolean {
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  return isWide && !isShort;
}
