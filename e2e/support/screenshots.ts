import AxeBuilder from "@axe-core/playwright";
import type { Page, ViewportSize } from "@playwright/test";
import { getVisibleText } from "./app";
import { emulateFontScale } from "./fontScale";
import { expect, test } from "./test";

interface Device {
  readonly viewport: ViewportSize;
  readonly insets: { top?: number; right?: number; bottom?: number; left?: number };
}

interface Variant extends Device {
  readonly colorScheme: "light" | "dark";
  readonly fontScale?: number;
}

const PHONE: Device = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE: Device = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const LANDSCAPE_PHONE: Device = {
  viewport: { width: 844, height: 390 },
  insets: { right: 47, bottom: 21, left: 47 },
};
const TABLET: Device = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };
const LANDSCAPE_TABLET: Device = { ...TABLET, viewport: { width: 1180, height: 820 } };

const VARIANTS: Record<string, Variant> = {
  "phone-light": { ...PHONE, colorScheme: "light" },
  "phone-dark": { ...PHONE, colorScheme: "dark" },
  "tablet-light": { ...LANDSCAPE_TABLET, colorScheme: "light" },
  "tablet-dark": { ...TABLET, colorScheme: "dark" },
  "small-light": { ...SMALL_PHONE, colorScheme: "light" },
  "landscape-dark": { ...LANDSCAPE_PHONE, colorScheme: "dark" },
  "large-text": { ...PHONE, colorScheme: "light", fontScale: 2 },
};

/** Waits until `expectedText`, when given, is displayed. */
type CaptureScreen = (name: string, expectedText?: string) => Promise<void>;

/** Waits for sheets and deferred drawings. A camera view never settles, hence the frame limit. */
function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frameCount = 0; frameCount < 30 && stableFrameCount < 8; frameCount++) {
      await new Promise(requestAnimationFrame);
      stableFrameCount++;
    }
    observer.disconnect();
  });
}

async function captureScreen(page: Page, filePath: string): Promise<void> {
  await waitForStableDom(page);
  await page.evaluate(async () => {
    for (const image of document.images) {
      // A lazy image that is out of view would never finish decoding.
      image.loading = "eager";
      await image.decode().catch(() => null);
    }
  });
  await page.screenshot({ path: filePath, style: '[data-testid="dev-tab"] { display: none }' });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude("iframe").analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(seriousViolations, `accessibility of ${filePath}`).toEqual([]);
}

/** Runs `visitScreens` in every variant. Each capture is also checked with axe. */
export function defineScreenshots(
  title: string,
  visitScreens: (page: Page, capture: CaptureScreen) => Promise<void>,
): void {
  for (const [variant, { insets, fontScale, ...options }] of Object.entries(VARIANTS)) {
    test.describe(variant, () => {
      test.use({ ...options, deviceScaleFactor: 2 });
      test(title, async ({ page, context }) => {
        const cdpSession = await context.newCDPSession(page);
        await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
        if (fontScale) await emulateFontScale(page, fontScale);
        await visitScreens(page, async (name, expectedText) => {
          if (expectedText) await expect(getVisibleText(page, expectedText).last()).toBeVisible();
          await captureScreen(page, `screenshots/${variant}/${name}.png`);
        });
      });
    });
  }
}
