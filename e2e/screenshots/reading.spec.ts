import type { Page } from "@playwright/test";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getVisibleText, openApp, openSpace, tapButton } from "../support/app";
import { tapPlanPoint } from "../support/canvas";
import { defineScreenshots } from "../support/screenshots";

const layout = createBedroomLayout();
const DOOR = { x: 2.5, y: 0 };
const REFLEX_CORNER = { x: 3.4, y: 2 };

async function openBedroom(page: Page, north: NorthMeasurement, isSubscriber = true) {
  const document = createTestDocument({ name: "Main bedroom", layout, north });
  await openApp(page, { documents: [document], isSubscriber });
  await openSpace(page, "Main bedroom");
}

defineScreenshots("full reading", async (page, capture) => {
  await openBedroom(page, {
    planNorthAngleDeg: 24,
    source: "true",
    accuracyDeg: 2,
    declinationDeg: -4.5,
  });
  await tapPlanPoint(page, layout.plan, DOOR);
  await capture("reading");
  await getVisibleText(page, /^Magnetic luopan/).scrollIntoViewIfNeeded();
  await capture("reading-notes");
  await getVisibleText(page, "for reference only").scrollIntoViewIfNeeded();
  await capture("reading-end");
  await tapButton(page, "Explain: Fine division");
  await capture("reading-term");
  await tapButton(page.getByRole("dialog"), "Close");
  await tapButton(page, /Edit label/);
  await capture("reading-label");
  await tapButton(page.getByRole("dialog"), "Close");
  await tapButton(page, /^Lies in/);
  await capture("reading-sector");
  await tapPlanPoint(page, layout.plan, REFLEX_CORNER);
  await capture("reading-corner");
});

defineScreenshots("free reading", async (page, capture) => {
  await openBedroom(page, { planNorthAngleDeg: 23, source: "manual" }, false);
  await tapPlanPoint(page, layout.plan, DOOR);
  await capture("reading-free");
});

defineScreenshots("blocked reading", async (page, capture) => {
  await openBedroom(page, { planNorthAngleDeg: 24, source: "magnetic" });
  await tapPlanPoint(page, layout.plan, DOOR);
  await capture("reading-blocked");
});
