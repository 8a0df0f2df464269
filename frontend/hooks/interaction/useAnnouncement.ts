import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useState } from "react";
import { ScreenReaderContext } from "../../lib/screenReader";

/** Skips the intermediate values of a drag, and lets a simultaneous focus change be read first. */
const DEBOUNCE_MS = 500;

/** Speaks `message` on mount and whenever it changes. `aria-live` does nothing on iOS. */
export function useAnnouncement(message: string | null): void {
  const screenReader = use(ScreenReaderContext);
  const navigation = use(NavigationContext);
  const announceMessage = useEffectEvent((text: string) => {
    const isScreenCovered = navigation?.isFocused() === false;
    if (!isScreenCovered) screenReader.announceMessage(text);
  });

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => announceMessage(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}

/** Speaks `message` whenever it changes, but not on mount. */
export function useChangeAnnouncement(message: string | null): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : null);
}
