import { DAY_MS } from "@roomrose/backend/domain/time";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import {
  getCard,
  getCodeField,
  getLatestCode,
  openConnectedApp,
  renameCard,
  requestCode,
  startApi,
} from "../support/account";
import { getVisibleText, tapButton } from "../support/app";
import { defineScreenshots } from "../support/screenshots";
import { expect, test } from "../support/test";

let api;

test.use({ expectedErrorPattern: /Failed to load resource/ });
test.beforeEach(async () => {
  api = await startApi();
});
test.afterEach(() => api.close());

defineScreenshots("account and sync", async (page, capture) => {
  async function captureWith(text, name) {
    await expect(getVisibleText(page, text).last()).toBeVisible();
    await capture(`account-${name}`);
  }

  async function captureDrawer(name) {
    await tapButton(page, "Menu");
    await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
    await capture(`account-${name}`);
  }

  const bedroom = createTestDocument({ name: "Main bedroom", layout: createBedroomLayout() });
  bedroom.space.syncState = "conflict";
  bedroom.space.lastOpenedAt = new Date().toISOString();
  const study = createTestDocument({ name: "Study" });
  await openConnectedApp(page, api, { documents: [bedroom, study] });

  await captureDrawer("drawer-signed-out");
  await tapButton(page, "Sign in");
  await captureWith("Back up your spaces", "email");
  await requestCode(page);
  await getCodeField(page).fill("00000000");
  await captureWith("That code isn't right", "wrong-code");
  await getCodeField(page).fill(await getLatestCode(api));
  await expect(getCard(page, "Study")).toContainText("synced");
  await expect(getVisibleText(page, "Signed in as")).toBeHidden();

  await captureDrawer("drawer");
  await tapButton(page, /^Account/);
  await captureWith("Storage used", "details");
  await tapButton(page, /^Delete account/);
  await captureWith("Delete your account?", "delete");
  await tapButton(page, "Cancel");
  await tapButton(page, "Back");

  api.advanceClock(400 * DAY_MS);
  await renameCard(page, "Study", "Library");
  await captureWith("Sign in again to sync", "badges");
  await getCard(page, "Main bedroom").tap();
  await captureWith("Two edits to this space", "conflict");
});
