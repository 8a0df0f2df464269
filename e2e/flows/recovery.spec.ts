import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { expectHeading, getButton, openApp, tapButton } from "../support/app";
import { getCanvas } from "../support/canvas";
import { runSql } from "../support/faults";
import { recordAnnouncements } from "../support/keyboard";
import { expect, test } from "../support/test";

test.use({ expectedErrorPattern: /no such table/ });

test.beforeEach(async ({ page }) => {
  await openApp(page, { documents: [createTestDocument()] });
  await runSql(page, "ALTER TABLE spaces RENAME TO renamed_spaces");
});

test("a space opens on a retry after a storage failure", async ({ page }) => {
  await tapButton(page, /^Open Study/);
  await expectHeading(page, "Couldn't open this space");
  await runSql(page, "ALTER TABLE renamed_spaces RENAME TO spaces");
  await tapButton(page, "Try again");
  await expect(getCanvas(page)).toBeVisible();
});

test("a failed start is announced, and Start again returns to the spaces", async ({ page }) => {
  const announcements = await recordAnnouncements(page);
  await page.reload();
  await expect.poll(() => announcements).toContain("Something went wrong");
  await runSql(page, "ALTER TABLE renamed_spaces RENAME TO spaces");
  await tapButton(page, "Start again");
  await expect(getButton(page, /^Open Study/)).toBeVisible();
});
