import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../styles/theme";

interface ScreenPadding {
  readonly paddingTop: number;
  readonly paddingRight: number;
  readonly paddingBottom: number;
  readonly paddingLeft: number;
}

/** The safe area plus the gutter, on each edge. */
export function useScreenPadding(): ScreenPadding {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top + SPACING.sm, SPACING.lg),
    paddingRight: right + SPACING.lg,
    paddingBottom: Math.max(bottom + SPACING.xs, SPACING.lg),
    paddingLeft: left + SPACING.lg,
  };
}
