import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { fillFields, getButton, openApp, openSpace, tapButton, tapRadio } from "../support/app";
import { tapPlanPoint } from "../support/canvas";
import { addHouseholdMember } from "../support/layers";
import { defineScreenshots } from "../support/screenshots";

const home = createTestDocument({
  name: "Garden studio",
  layout: createBedroomLayout(),
  north: { planNorthAngleDeg: 24, source: "true", accuracyDeg: 2 },
});

defineScreenshots("personal layer", async (page, capture) => {
  await openApp(page, { documents: [home], isSubscriber: true });
  await openSpace(page, "Garden studio");
  await tapRadio(page, "Personal");
  await capture("layer-personal-empty");
  await addHouseholdMember(page, "Partner");
  await tapButton(page, "Add a person");
  await fillFields(page, {
    Name: "Child",
    Day: "4",
    Month: "2",
    Year: "1990",
    "Time zone at birth": "+8",
  });
  await tapRadio(page, "Male");
  await tapButton(page, "Save");
  await capture("layer-person-form");
  await fillFields(page, { "Time of birth": "2 pm" });
  await tapButton(page, "Save");
  await capture("layer-personal");
  // A wide window shows the details beside the plan.
  if (await getButton(page, "Details").isVisible()) {
    await tapButton(page, "Details");
    await capture("layer-personal-details");
  }
  await tapPlanPoint(page, home.plan, { x: 2.5, y: 0 });
  await capture("layer-personal-reading");
  await tapButton(page, "Close reading");
  await tapButton(page, "Edit household");
  await capture("household");
  for (const name of ["Partner", "Child"]) {
    await tapButton(page, `Remove ${name}`);
    await tapButton(page, "Remove");
  }
  await capture("household-empty");
});

defineScreenshots("stars and year layer", async (page, capture) => {
  await openApp(page, { documents: [home], isSubscriber: true });
  await openSpace(page, "Garden studio");
  await tapRadio(page, "Stars");
  await capture("layer-stars-empty");
  await tapButton(page, "Set facing and year");
  await fillFields(page, { "Year built": "2010" });
  await capture("layer-stars-form");
  await tapButton(page, "Draw the chart");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await capture("layer-stars");
  if (await getButton(page, "Details").isVisible()) {
    await tapButton(page, "Details");
    await capture("layer-stars-details");
    await tapButton(page, "Close details");
  }
  await tapRadio(page, "This year");
  await capture("layer-year");
  await tapRadio(page, "Next year");
  await capture("layer-next-year");
  await tapRadio(page, "Mountains");
  await tapButton(page, "Export");
  await tapRadio(page, "PNG");
  // A tall side panel lists the layers itself.
  const hasLayerDialog = await getButton(page, /^Layers/).isVisible();
  if (hasLayerDialog) await tapButton(page, /^Layers/);
  await page.getByRole("switch", { name: /Flying Stars/ }).tap();
  if (hasLayerDialog) {
    await capture("export-layer-choice");
    await tapButton(page, "Done");
  }
  await capture("export-layer");
});

defineScreenshots("locked layer", async (page, capture) => {
  await openApp(page, { documents: [home] });
  await openSpace(page, "Garden studio");
  await tapRadio(page, "Stars");
  await capture("layer-locked");
});
