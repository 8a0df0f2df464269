import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getCard, openConnectedApp, renameCard, signIn, test } from "../support/account";
import { getVisibleText, tapButton } from "../support/app";
import { expect } from "../support/test";

test.beforeEach(async ({ page, secondPage, api }) => {
  await openConnectedApp(page, api, { documents: [createTestDocument({ name: "Study" })] });
  await expect(getCard(page, "Study")).toContainText("on this device");
  await signIn(page, api);
  await openConnectedApp(secondPage, api);
  await signIn(secondPage, api);
  await expect(getCard(secondPage, "Study")).toContainText("synced");
});

test("Acceptance check 10: an offline rename is pending, then reaches the second device", async ({
  page,
  secondPage,
}) => {
  await page.context().setOffline(true);
  await renameCard(page, "Study", "Library");
  await expect(getCard(page, "Library")).toContainText("pending");

  await page.context().setOffline(false);
  await expect(getCard(page, "Library")).toContainText("synced");
  await expect(getCard(secondPage, "Library")).toContainText("synced");
});

test("Acceptance check 12: a deleted space leaves both devices", async ({ page, secondPage }) => {
  await tapButton(page, "Options for Study");
  await tapButton(page, "Delete");
  await tapButton(page.getByRole("dialog", { name: "Delete this space?" }), "Delete");

  await expect(getVisibleText(page, "No spaces yet")).toBeVisible();
  await expect(getVisibleText(secondPage, "No spaces yet")).toBeVisible();
});

test("a conflict keeps both edits and is explained", async ({ page, secondPage }) => {
  await page.context().setOffline(true);
  await renameCard(page, "Study", "Older");
  await renameCard(secondPage, "Study", "Newer");
  await expect(getCard(secondPage, "Newer")).toContainText("synced");
  await page.context().setOffline(false);

  await expect(getCard(page, "Newer")).toContainText("conflict");
  await expect(getCard(secondPage, "Older (copy)")).toBeVisible();
  await getCard(page, "Newer").tap();
  await expect(getVisibleText(page, "Two edits to this space")).toBeVisible();
  await tapButton(page, "OK");
  await tapButton(page, "Back");
  await expect(getCard(page, "Newer")).toContainText("synced");
});
