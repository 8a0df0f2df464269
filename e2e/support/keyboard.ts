import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./app";

const MAX_TAB_COUNT = 60;

/** Fails when the focus has fallen back to the page, or is on something that cannot be seen. */
async function expectVisibleFocus(page: Page): Promise<void> {
  await expect(page.locator(":focus-visible")).toBeInViewport();
}

/** Presses Tab until `target` has the focus. */
export async function tabToControl(target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  await expectVisibleFocus(target.page());
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await hasSettledFocus(target)) return;
    await target.page().keyboard.press("Tab");
  }
  throw new Error(`${target} did not receive focus within ${MAX_TAB_COUNT} Tab presses`);
}

/** Timers fire in order of expiry, so a pending `useAutoFocus` runs before the second check. */
function hasSettledFocus(target: Locator): Promise<boolean> {
  return target.evaluate(async (element) => {
    if (!element.matches(":focus")) return false;
    await new Promise((resolve) => setTimeout(resolve, 200));
    return element.matches(":focus");
  });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  const button = getButton(scope, name);
  await tabToControl(button);
  await button.page().keyboard.press("Enter");
}

/** Returns a list that grows with each message sent to the screen reader. Call before `openApp`. */
export async function recordAnnouncements(page: Page): Promise<string[]> {
  const announcements: string[] = [];
  await page.exposeFunction("recordAnnouncement", (message: string) => announcements.push(message));
  await page.addInitScript("document.ariaNotify = (message) => recordAnnouncement(message)");
  return announcements;
}
