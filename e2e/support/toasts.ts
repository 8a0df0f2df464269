import { expect, type Page } from "@playwright/test";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { openApp, openSpace, tapButton, tapButtons } from "./app";

interface ToastScenario {
  readonly text: string;
  readonly causeToast: (page: Page) => Promise<void>;
}

async function openStudy(page: Page): Promise<void> {
  await openApp(page, { documents: [createTestDocument()] });
  await openSpace(page, "Study");
}

/** Toasts on a page with and without a footer, on a canvas and on an expanded sheet. */
export const TOAST_SCENARIOS: Record<string, ToastScenario> = {
  settings: {
    text: "Couldn't save this setting",
    async causeToast(page) {
      await openApp(page);
      await tapButton(page, "Scan settings");
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error("Storage is full");
        };
      });
      await page.getByRole("switch", { name: /fine division/i }).tap();
    },
  },
  viewer: {
    text: "North replaced",
    async causeToast(page) {
      await openStudy(page);
      await tapButtons(
        page,
        "Zoom in",
        "Recalibrate",
        /^By hand/,
        "+1°",
        "Use this north",
        "Replace",
      );
    },
  },
  sheet: {
    text: "Welcome to Roomrose Plus",
    async causeToast(page) {
      await openStudy(page);
      const isLandscape = await page.evaluate(() => innerWidth > innerHeight);
      // In landscape a side panel lists the readings, and there is no sheet to expand.
      if (isLandscape) await tapButton(page, /Wall 2/);
      else await tapButtons(page, "All readings", /Wall 2/, "Expand sheet");
      await tapButtons(page, /Unlock full reading/, "Subscribe");
    },
  },
  export: {
    text: "Welcome to Roomrose Plus",
    async causeToast(page) {
      await openStudy(page);
      await tapButtons(page, "Export", "Subscribe");
    },
  },
  permissions: {
    text: "Welcome to Roomrose Plus",
    async causeToast(page) {
      await openApp(page, { documents: [createTestDocument()] });
      await tapButtons(page, "Scan room", "Subscribe");
    },
  },
};

/** Runs in the page. Hit-testing skips the toast itself, and any part of a control that is clipped. */
function listCoveredControls(toast: Element): string[] {
  const CONTROL_SELECTOR = 'input, [role="button"], [role="radio"], [role="switch"], [role="link"]';
  const SAMPLE_SPACING = 6;
  const { left, top, right, bottom } = toast.getBoundingClientRect();
  const names = new Set<string>();
  for (let y = top; y < bottom; y += SAMPLE_SPACING) {
    for (let x = left; x < right; x += SAMPLE_SPACING) {
      const control = document.elementFromPoint(x, y)?.closest(CONTROL_SELECTOR);
      if (control) names.add(control.ariaLabel ?? control.textContent);
    }
  }
  return [...names];
}

export async function expectToastClearOfControls(page: Page, text: string): Promise<void> {
  const toast = page.getByRole("status").filter({ hasText: text });
  await expect(toast).toBeInViewport({ ratio: 1 });
  expect(await toast.evaluate(listCoveredControls)).toEqual([]);
}
