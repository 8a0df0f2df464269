import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./test";

const PHONE = { width: 390, height: 844 };

const VARIANTS = {
  "phone-light": { viewport: PHONE, colorScheme: "light" },
  "phone-dark": { viewport: PHONE, colorScheme: "dark" },
  "tablet-light": { viewport: { width: 1180, height: 820 }, colorScheme: "light" },
  "tablet-dark": { viewport: { width: 820, height: 1180 }, colorScheme: "dark" },
  "small-light": { viewport: { width: 320, height: 568 }, colorScheme: "light" },
  "landscape-dark": { viewport: { width: 844, height: 390 }, colorScheme: "dark" },
} as const;

type CaptureScreen = (name: string) => Promise<void>;

async function captureScreen(page: Page, filePath: string): Promise<void> {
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

/** Runs `visitScreens` in every size and colour scheme. Each capture is also checked with axe. */
export function defineScreenshots(
  title: string,
  visitScreens: (page: Page, capture: CaptureScreen) => Promise<void>,
): void {
  for (const [variant, options] of Object.entries(VARIANTS)) {
    test.describe(variant, () => {
      test.use({ ...options, deviceScaleFactor: 2 });
      test(title, ({ page }) =>
        visitScreens(page, (name) => captureScreen(page, `screenshots/${variant}/${name}.png`)),
      );
    });
  }
}
