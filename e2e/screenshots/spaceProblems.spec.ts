import { createFurnishedBedroom } from "@roomrose/core/testing/furnitureFixtures";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { openApp, openSpace, tapButton, tapRadio } from "../support/app";
import { openSampleNorthStep } from "../support/editing";
import { failService, hangService, stubService } from "../support/faults";
import { openFurniture } from "../support/furniture";
import { finishImport } from "../support/importing";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("failed saves and exports", async (page, capture) => {
  const bedroom = createFurnishedBedroom();
  const plan = { ...bedroom.plan, centre: { x: 4, y: 1.5 }, isCentreManual: true };
  await openFurniture(page, { ...bedroom, plan });
  await failService(page, "files", "saveFile");
  await tapRadio(page, "Bed");
  await tapRadio(page, "Adjust");
  await tapButton(page, "Move right");
  await tapButton(page, "Save");
  await capture("furniture-save-failed", "Couldn't save");
  await tapButton(page, "Back");
  await tapButton(page, "Discard");
  await capture("viewer-centre-outside", "The centre falls outside");

  for (const name of ["More", "Rename"]) await tapButton(page, name);
  await page.getByRole("textbox", { name: "Name" }).fill("Guest room");
  await tapButton(page, "Save");
  await capture("viewer-rename-failed", "Couldn't save");
  await tapButton(page, "Close");

  await tapButton(page, "Export");
  await failService(page, "exporter", "printPdf");
  await tapButton(page, "Export PDF");
  await capture("export-failed", "Couldn't export");
  await hangService(page, "exporter", "printPdf");
  await tapButton(page, "Export PDF");
  await capture("export-pending");

  for (const name of ["Back", "Recalibrate", /^By hand/, "+1°", "Use this north", "Replace"]) {
    await tapButton(page, name);
  }
  await capture("recalibrate-save-failed", "Couldn't save");
});

defineScreenshots("a picture that is not on the device", async (page, capture) => {
  await openSampleNorthStep(page);
  await tapButton(page, "North is up");
  await finishImport(page);
  await page.reload();
  await stubService(page, "files", "getFileUri", null);
  await openSpace(page, "Sample flat");
  await capture("viewer-picture-missing", "Picture not downloaded yet");
});

defineScreenshots("store problems", async (page, capture) => {
  await openApp(page, {
    documents: [createTestDocument()],
    dev: { billing: { purchaseStatus: "refused" } },
  });
  await tapButton(page, "Scan room");
  await tapButton(page, "Subscribe");
  await capture("paywall-refused", "The store declined");
  await tapButton(page, "Restore purchases");
  await capture("paywall-nothing-to-restore", "no active subscription");
  await page.reload();
  await hangService(page, "billing", "getPlans");
  await tapButton(page, "Scan room");
  await capture("paywall-loading", "Loading plans");
});
