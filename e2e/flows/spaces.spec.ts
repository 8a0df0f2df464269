import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import {
  getButton,
  getVisibleText,
  openApp,
  openSpace,
  setDevOption,
  tapButton,
} from "../support/app";
import { getCanvas } from "../support/canvas";
import { expect, test } from "../support/test";
import { dragFinger } from "../support/touch";

const documents = [createTestDocument()];

test("Acceptance check 1: a fresh install shows the empty state", async ({ page }) => {
  await openApp(page);
  await expect(getVisibleText(page, "No spaces yet")).toBeVisible();
  await expect(getButton(page, "Scan room")).toBeVisible();
  await expect(getButton(page, "Import plan")).toBeVisible();
});

test("a name set by swiping is kept as typed after a reload", async ({ page }) => {
  const name = '<b>&"/臥室🛏';
  await openApp(page, { documents });
  const card = (await getButton(page, /^Open Study/).boundingBox())!;
  await dragFinger(page, { x: 300, y: card.y + 50 }, { x: 100, y: card.y + 50 });
  // Chromium discards a tap that follows a fling this quickly.
  await getButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await tapButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.reload();
  await expect(getVisibleText(page, name)).toBeVisible();
});

test("a failed save keeps the typed name and can be retried", async ({ page }) => {
  await openApp(page, { documents, dev: { storage: { disk: "full" } } });
  await tapButton(page, "Options for Study");
  await tapButton(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Library");
  await tapButton(page, "Save");
  await expect(getVisibleText(page, "Couldn't save")).toBeVisible();

  await setDevOption(page, "Disk", "writable");
  await tapButton(page, "Save");
  await expect(getButton(page, /^Open Library/)).toBeVisible();
});

test("settings survive a reload and apply in the viewer", async ({ page }) => {
  await openApp(page, { documents });
  await tapButton(page, "Scan settings");
  await page.getByRole("radio", { name: "Pinyin" }).tap();
  await page.getByRole("radio", { name: "Feet" }).tap();

  await page.reload();
  await openSpace(page, "Study");
  await expect(getCanvas(page)).toContainText("Qian");
  await expect(getVisibleText(page, "129 ft²")).toBeVisible();
});

test("a second tab waits for the first to close", async ({ page, context }) => {
  await openApp(page, { documents });
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.getByText("open in another tab")).toBeVisible();
});
