import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getButton, openApp, openSpace, tapButton } from "../support/app";
import { tapPlanPoint } from "../support/canvas";
import { defineScreenshots } from "../support/screenshots";

const bedroom = createTestDocument({
  name: "Main bedroom",
  layout: createBedroomLayout(),
  north: { planNorthAngleDeg: 24, source: "true", accuracyDeg: 1.5 },
});

defineScreenshots("empty space list", async (page, capture) => {
  await openApp(page);
  await capture("spaces-empty");
});

defineScreenshots("plan viewer", async (page, capture) => {
  await openApp(page, { documents: [bedroom], isSubscriber: true });
  await capture("spaces-list");
  await openSpace(page, "Main bedroom");
  await capture("viewer");
  await tapButton(page, "More");
  await capture("viewer-menu");
  await tapButton(page, "Close");
  // A wide window lists the readings beside the plan.
  if (await getButton(page, "All readings").isVisible()) {
    await tapButton(page, "All readings");
    await capture("viewer-readings");
    await tapButton(page, "Close");
  }
  await tapButton(page, "Zoom in");
  await tapButton(page, "Zoom in");
  await capture("viewer-zoomed");
  await tapButton(page, "Show pan buttons");
  await capture("viewer-panning");
  await tapButton(page, "Hide pan buttons");
  await tapButton(page, "Fit plan");
  await tapPlanPoint(page, bedroom.plan, { x: 2.5, y: 0 });
  await capture("viewer-door");
});
