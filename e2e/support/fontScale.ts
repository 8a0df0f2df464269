import type { Page } from "@playwright/test";

interface Fiber {
  readonly return: Fiber | null;
  readonly stateNode: unknown;
  readonly memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. */
function installFontScale(fontScale: number): void {
  const TEXT_SELECTOR = ':is([dir="auto"], [dir="auto"] span, input):not([data-scaled])';

  // react-native-web omits the props that limit scaling from the DOM, so they are read from React.
  function getMaxScale(element: HTMLElement): number {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
      key.startsWith("__reactFiber"),
    )?.[1];
    let fiber = hostFiber?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleNewText(): void {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = "";
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }

  Object.assign(window, { testFontScale: fontScale });
  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
}

/** Imitates a phone's text size setting, which react-native-web lacks. Call before opening the app. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(installFontScale, fontScale);
}
