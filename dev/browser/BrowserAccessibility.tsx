import { ScreenReaderContext, type ScreenReader } from "@roomrose/frontend/lib/screenReader";
import { useEffect, type ReactNode } from "react";

declare global {
  interface Document {
    /** Chromium 141 and later. */
    ariaNotify?(message: string): void;
  }
}

const browserScreenReader: ScreenReader = {
  announceMessage: (message) => document.ariaNotify?.(message),

  // A browser has one focus for keyboard and screen reader, so moving it would interrupt typing.
  moveFocus(view) {
    const isFocusInUse = document.activeElement?.closest('input, [role="dialog"]');
    if (isFocusInUse || !(view instanceof HTMLElement)) return;
    if (!view.hasAttribute("tabindex")) view.tabIndex = -1;
    view.focus({ preventScroll: true });
  },
};

function canHoldFocus(element: HTMLElement): boolean {
  return element.checkVisibility() && !element.matches(":disabled");
}

/**
 * When the focused control is removed, hidden or disabled, a phone focuses another and a browser
 * focuses nothing. This returns the focus to the latest control that can still hold it.
 */
function startFocusRecovery(): () => void {
  let focusHistory: HTMLElement[] = [];

  function recordFocus({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement) || !target.matches(":focus-visible")) return;
    const otherElements = focusHistory.filter(
      (element) => element.isConnected && element !== target,
    );
    focusHistory = [target, ...otherElements];
  }

  // Touch needs no focus, and recovering it would add a style recalculation to every render.
  function clearHistory(): void {
    focusHistory = [];
  }

  const observer = new MutationObserver(() => {
    const [latestElement] = focusHistory;
    if (!latestElement || canHoldFocus(latestElement)) return;
    focusHistory.find(canHoldFocus)?.focus({ preventScroll: true });
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["aria-hidden", "disabled"],
  });
  document.addEventListener("focusin", recordFocus);
  document.addEventListener("pointerdown", clearHistory, true);
  return () => {
    observer.disconnect();
    document.removeEventListener("focusin", recordFocus);
    document.removeEventListener("pointerdown", clearHistory, true);
  };
}

const CHECKABLE_SELECTOR = '[role="switch"], [role="radio"], [role="checkbox"]';

/** react-native-web presses only buttons on Space. */
function startSpaceKeyHandling(): () => void {
  function pressCheckable(event: KeyboardEvent): void {
    const { key, target, repeat } = event;
    if (key !== " " || !(target instanceof HTMLElement) || !target.matches(CHECKABLE_SELECTOR))
      return;
    // The default action scrolls the page.
    event.preventDefault();
    if (!repeat) target.click();
  }

  document.addEventListener("keydown", pressCheckable);
  return () => document.removeEventListener("keydown", pressCheckable);
}

export function BrowserAccessibility({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  useEffect(() => startFocusRecovery(), []);
  useEffect(() => startSpaceKeyHandling(), []);
  return <ScreenReaderContext value={browserScreenReader}>{children}</ScreenReaderContext>;
}
