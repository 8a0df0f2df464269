import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { expectHeading, openApp, tapButton } from "../support/app";
import { runSql } from "../support/faults";
import { defineScreenshots } from "../support/screenshots";
import { test } from "../support/test";

/** Applied one after another to the same space. */
const FAULTS = [
  {
    name: "space-newer-format",
    sql: "UPDATE spaces SET document = json_set(document, '$.formatVersion', 99)",
    heading: "Update to open this space",
  },
  {
    name: "space-corrupt",
    sql: "UPDATE spaces SET document = '{'",
    heading: "Couldn't read this space",
  },
  {
    name: "space-storage-failed",
    sql: "ALTER TABLE spaces RENAME TO renamed_spaces",
    heading: "Couldn't open this space",
  },
  {
    name: "space-deleted",
    sql: "ALTER TABLE renamed_spaces RENAME TO spaces; DELETE FROM spaces",
    heading: "This space is gone",
  },
];

test.use({ expectedErrorPattern: /no such table/ });

defineScreenshots("storage faults", async (page, capture) => {
  await openApp(page, { documents: [createTestDocument({ name: "Main bedroom" })] });
  await page.evaluate(() => {
    devDatabase.getAllAsync = () => new Promise(() => undefined);
  });
  await tapButton(page, /^Open Main bedroom/);
  await capture("space-opening");
  await page.reload();

  for (const { name, sql, heading } of FAULTS) {
    await expectHeading(page, "Your spaces");
    await runSql(page, sql);
    await tapButton(page, /^Open Main bedroom/);
    await expectHeading(page, heading);
    await capture(name);
    await tapButton(page, "Back to your spaces");
  }

  await runSql(page, "DROP TABLE spaces");
  await page.reload();
  await expectHeading(page, "Something went wrong");
  await capture("crash");
});
