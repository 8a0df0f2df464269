import { DAY_MS, MINUTE_MS } from "@roomrose/backend/domain/time";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import {
  getCard,
  getCodeField,
  getLatestCode,
  openConnectedApp,
  openMenuItem,
  requestCode,
  signIn,
  test,
} from "../support/account";
import { getVisibleText, tapButton } from "../support/app";
import { expect } from "../support/test";

test.beforeEach(({ page, api }) =>
  openConnectedApp(page, api, { documents: [createTestDocument({ name: "Study" })] }),
);

test("sign-in recovers from a wrong and an expired code, and survives a restart", async ({
  page,
  api,
}) => {
  await openMenuItem(page, "Sign in");
  await requestCode(page, " Me@Example.com ");
  const firstCode = await getLatestCode(api);

  await getCodeField(page).fill(firstCode === "00000000" ? "11111111" : "00000000");
  await expect(getVisibleText(page, "That code isn't right")).toBeVisible();
  api.advanceClock(10 * MINUTE_MS);
  await getCodeField(page).fill(firstCode);
  await expect(getVisibleText(page, "That code has expired")).toBeVisible();
  await tapButton(page, "Send a new code");
  await expect(getVisibleText(page, "A new code is on its way")).toBeVisible();
  await getCodeField(page).fill(`${await getLatestCode(api)} is your Roomrose code`);

  await expect(getCard(page, "Study")).toContainText("synced");
  await page.reload();
  await expect(getCard(page, "Study")).toContainText("synced");
});

test("an expired session asks for sign-in and keeps the spaces", async ({ page, api }) => {
  await signIn(page, api);
  api.advanceClock(400 * DAY_MS);
  await expect(getVisibleText(page, "Sign in again to sync")).toBeVisible();
  await expect(getCard(page, "Study")).toBeVisible();
});

test("signing out hides the spaces, and deleting the account leaves them here", async ({
  page,
  api,
}) => {
  await signIn(page, api);
  await openMenuItem(page, /^Account/);
  await tapButton(page, "Sync now");
  await expect(page.getByRole("alert").getByText("Everything is backed up")).toBeVisible();
  await tapButton(page, /^Sign out/);
  await tapButton(page.getByRole("dialog"), "Sign out");
  await expect(getVisibleText(page, "No spaces yet")).toBeVisible();

  await signIn(page, api);
  await openMenuItem(page, /^Account/);
  await tapButton(page, /^Delete account/);
  await tapButton(page.getByRole("dialog"), "Delete account");
  await expect(getCard(page, "Study")).toContainText("on this device");
});

test("the dev panel has a test login and lists codes", async ({ page, api }) => {
  await tapButton(page, "Dev panel");
  await tapButton(page, "Use the test login");
  await expect(getVisibleText(page, "Signed in as test@example.com")).toBeVisible();
  await tapButton(page, "Show latest codes");
  await expect(getVisibleText(page, await getLatestCode(api))).toBeVisible();
});
