import { useEffect, useRef, type RefObject } from "react";
import type { ScrollView } from "react-native";

/** Returns a ref for a `ScrollView` that scrolls to the top whenever `contentKey` changes. */
export function useScrollReset(contentKey: unknown): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousKey = useRef(contentKey);
  useEffect(() => {
    // Scrolling on mount would force a layout before the first frame.
    if (previousKey.current === contentKey) return;
    previousKey.current = contentKey;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return scrollViewRef;
}
