import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import {
  getButton,
  getVisibleText,
  openApp,
  openSpace,
  setDevOption,
  tapButton,
} from "../support/app";
import { emulateFontScale } from "../support/fontScale";
import { expect, test } from "../support/test";

const documents = [createTestDocument()];

test("Acceptance check 5: Scan room opens the paywall on the free tier with one space", async ({
  page,
}) => {
  await openApp(page, { documents });
  await tapButton(page, "Scan room");
  await expect(getVisibleText(page, "Roomrose Plus")).toBeVisible();
  await expect(getVisibleText(page, "holds one space at a time")).toBeVisible();
  await expect(getButton(page, "Subscribe")).toBeVisible();
});

test("subscribing leads to the export that the user asked for", async ({ page }) => {
  await openApp(page, { documents });
  await openSpace(page, "Study");
  await tapButton(page, "Export");
  await tapButton(page, "Subscribe");
  await expect(getButton(page, "Export PDF")).toBeVisible();
});

test("a declined purchase is reported in view at 200% text, however far the page is scrolled", async ({
  page,
}) => {
  await emulateFontScale(page, 2);
  await openApp(page, { documents, dev: { billing: { purchaseStatus: "refused" } } });
  await tapButton(page, "Scan room");
  await getButton(page, "Subscribe").evaluate((button) => button.scrollIntoView());
  await tapButton(page, "Subscribe");
  await expect(getVisibleText(page, "The store declined")).toBeInViewport({ ratio: 1 });
});

test("the banner of a declined purchase leaves Subscribe in view at 200% text", async ({
  page,
}) => {
  await emulateFontScale(page, 2);
  await openApp(page, { documents, dev: { billing: { purchaseStatus: "refused" } } });
  await tapButton(page, "Scan room");
  await getButton(page, "Subscribe").evaluate((button) => button.scrollIntoView({ block: "end" }));
  await tapButton(page, "Subscribe");
  await expect(getVisibleText(page, "The store declined")).toBeVisible();
  await expect(getButton(page, "Subscribe")).toBeInViewport({ ratio: 1 });
});

test("the last known entitlement holds while the store is unreachable", async ({ page }) => {
  await openApp(page, { documents, isSubscriber: true });
  await setDevOption(page, "Store", "unavailable");
  await page.reload();
  await openSpace(page, "Study");
  await tapButton(page, "Export");
  await expect(getButton(page, "Export PDF")).toBeVisible();
});
