import { addRoom } from "@roomrose/core/plan/outline";
import {
  createBedroomLayout,
  createTestDocument,
  toPoints,
} from "@roomrose/core/testing/planFixtures";
import {
  getButton,
  getVisibleText,
  openApp,
  openSpace,
  setDevOption,
  tapButton,
} from "../support/app";
import { exportFile } from "../support/exports";
import { defineScreenshots } from "../support/screenshots";

// prettier-ignore
const ENTRANCE = toPoints([[0, 0], [3.4, 0], [3.4, 2], [0, 2]]);

const document = createTestDocument({
  name: "Main bedroom",
  layout: addRoom(createBedroomLayout(), "Entrance", ENTRANCE),
  north: { planNorthAngleDeg: 24, source: "true", accuracyDeg: 1.5, declinationDeg: -4.5 },
});

defineScreenshots("paywall and export", async (page, capture) => {
  await openApp(page, { documents: [document], dev: { billing: { availability: "unavailable" } } });
  await openSpace(page, "Main bedroom");
  await tapButton(page, /choose a room/);
  await capture("viewer-rooms");
  await tapButton(page, "Close");
  await tapButton(page, "Export");
  await getVisibleText(page, "Store unavailable").waitFor();
  await capture("paywall-unavailable");
  await setDevOption(page, "Store", "available");
  await tapButton(page, "Try again");
  await getButton(page, "Subscribe").waitFor();
  await capture("paywall");
  await setDevOption(page, "Subscription", "lapsed");
  await capture("paywall-lapsed");

  await tapButton(page, "Subscribe");
  await (await exportFile(page, "PDF")).saveAs("screenshots/export.pdf");
  await capture("export-pdf");
  await page.getByRole("radio", { name: "PNG" }).tap();
  await (await exportFile(page, "PNG")).saveAs("screenshots/export.png");
  await page.getByRole("switch", { name: "Sector ring" }).tap();
  await capture("export-png-no-ring");
});

defineScreenshots("export with magnetic north", async (page, capture) => {
  const north = { planNorthAngleDeg: 24, source: "magnetic" } as const;
  const documents = [createTestDocument({ name: "Study", north })];
  await openApp(page, { documents, isSubscriber: true });
  await openSpace(page, "Study");
  await tapButton(page, "Export");
  await capture("export-north-required");
});

defineScreenshots("active subscription", async (page, capture) => {
  await openApp(page, { isSubscriber: true });
  await tapButton(page, "Menu");
  await tapButton(page, /^Subscription/);
  await capture("paywall-active");
});
