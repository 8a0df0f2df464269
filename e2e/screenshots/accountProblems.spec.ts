import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import type { Services } from "@roomrose/frontend/lib/services";
import {
  getCard,
  getCodeField,
  getLatestCode,
  openConnectedApp,
  openMenuItem,
  requestCode,
  startApi,
} from "../support/account";
import { fillFields, getVisibleText, openApp, tapButton } from "../support/app";
import { defineScreenshots } from "../support/screenshots";
import { expect, test } from "../support/test";

test.use({ expectedErrorPattern: /Failed to load resource/ });

defineScreenshots("account without a connection", async (page, capture) => {
  const api = await startApi();
  try {
    await openConnectedApp(page, api, { documents: [createTestDocument()] });
    await openMenuItem(page, "Sign in");
    await fillFields(page, { "Email address": "me@example" });
    await tapButton(page, "Send code");
    await expect(page.getByRole("alert")).toBeVisible();
    await capture("account-email-invalid");
    await page.context().setOffline(true);
    await fillFields(page, { "Email address": "me@example.com" });
    await tapButton(page, "Send code");
    await capture("account-email-offline", "Couldn't reach Roomrose");

    await page.context().setOffline(false);
    await requestCode(page);
    api.advanceClock(120_000);
    await tapButton(page, "Send a new code");
    await capture("account-code-resent", "A new code is on its way");
    await getCodeField(page).fill(await getLatestCode(api));
    await capture("account-toast", "Signed in as");
    await expect(getCard(page, "Study")).toContainText("synced");
    await expect(getVisibleText(page, "Signed in as")).toBeHidden();

    await openMenuItem(page, /^Account/);
    await page.context().setOffline(true);
    await capture("account-offline", "You're offline");
    await tapButton(page, /^Sign out/);
    await capture("account-sign-out", "Sign out?");
    await tapButton(page, "Cancel");
    await tapButton(page, /^Delete account/);
    await tapButton(page.getByRole("dialog"), "Delete account");
    await capture("account-delete-failed", "Couldn't finish deleting");
  } finally {
    await api.close();
  }
});

defineScreenshots("sliding drawer, and a build without a server", async (page, capture) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  // `apiUrl` is read at start-up, so it is cleared as soon as the services exist.
  await page.addInitScript(() => {
    Object.defineProperty(globalThis, "devServices", {
      set: (services: Services) => Object.assign(services, { apiUrl: null }),
    });
  });
  await openApp(page);
  await tapButton(page, "Menu");
  await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
  await capture("account-drawer-sliding");
  await tapButton(page, "Sign in");
  await capture("account-no-server", "Backup isn't available");
});
