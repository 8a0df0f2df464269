import { useRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { SPACING } from "../../styles/theme";

interface RevealedAction {
  /** For the view that wraps all of the scrolling content. */
  readonly contentRef: RefObject<View | null>;
  readonly scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** While `isEnabled`, scrolls `actionRef` back into view when the `ScrollView` shrinks over it. */
export function useRevealedAction(
  actionRef: RefObject<View | null>,
  isEnabled: boolean,
): RevealedAction {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealAction(frameHeight: number): void {
    if (!isEnabled || !contentRef.current) return;
    actionRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + SPACING.sm - frameHeight;
      if (y > scrollOffset.current) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => revealAction(nativeEvent.layout.height),
    },
  };
}
