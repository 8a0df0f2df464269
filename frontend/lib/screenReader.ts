import { createContext } from "react";
import { AccessibilityInfo, type HostInstance } from "react-native";

export interface ScreenReader {
  /** Speaks `message` after any speech in progress. */
  announceMessage(message: string): void;
  moveFocus(view: HostInstance): void;
}

/** Defaults to VoiceOver and TalkBack. It is not in `Services`, which the error screen lacks. */
export const ScreenReaderContext = createContext<ScreenReader>({
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
});
