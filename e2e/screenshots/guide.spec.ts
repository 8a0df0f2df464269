import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { openApp, openSpace, tapButton } from "../support/app";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("guide topics", async (page, capture) => {
  await openApp(page, { documents: [createTestDocument()], isSubscriber: true });
  await openSpace(page, "Study");
  await tapButton(page, "More");
  await tapButton(page, "Guide");
  await page.getByRole("heading", { name: "Reading a room" }).waitFor();
  await capture("guide");
  await tapButton(page, /^The 24 mountains/);
  await capture("guide-mountains");
  for (const topic of ["divisions", "north", "facing", "layers", "scanning", "privacy"]) {
    await tapButton(page, /^Next: /);
    await capture(`guide-${topic}`);
  }
});
