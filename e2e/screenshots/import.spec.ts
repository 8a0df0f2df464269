import { getButton, tapButton } from "../support/app";
import { getCanvas } from "../support/canvas";
import { createPdf, createSlantedPhoto, TWO_ROOM_DRAWING } from "../support/importFixtures";
import {
  dragOnPicture,
  expectRefusal,
  getAdjustedPicture,
  hangWorkerPage,
  openImport,
  pickFile,
  typeNorthAngle,
} from "../support/importing";
import { defineScreenshots } from "../support/screenshots";
import { expect } from "../support/test";

defineScreenshots("import: choosing a file", async (page, capture) => {
  const photo = await createSlantedPhoto();
  await openImport(page);
  await expect(getButton(page, "Try the sample flat")).toBeVisible();
  await capture("import-source");

  await pickFile(page, createPdf([""], { needsPassword: true }));
  await expectRefusal(page, "password");
  await capture("import-refusal");

  await pickFile(page, createPdf(Array(3).fill(TWO_ROOM_DRAWING)));
  await expect(getButton(page, "Page 3").locator("img")).toBeVisible();
  await capture("import-pages");
  await tapButton(page, "Back");

  await hangWorkerPage(page);
  await pickFile(page, photo);
  await expect(page.getByText("Preparing the picture…")).toBeVisible();
  await capture("import-progress");
  await tapButton(page, "Cancel");

  await pickFile(page, photo);
  await expect(getAdjustedPicture(page)).toBeVisible();
  await capture("import-straighten");
});

defineScreenshots("import: the sample", async (page, capture) => {
  await openImport(page);
  await tapButton(page, "Try the sample flat");
  await typeNorthAngle(page, 18);
  await capture("import-north");

  await tapButton(page, "Crop or straighten");
  await dragOnPicture(page, { x: 0, y: 0 }, { x: 0.1, y: 0.07 });
  await capture("import-crop");
  await tapButton(page, "Back");

  await tapButton(page, "Use this north");
  await expect(getCanvas(page).locator("img").first()).toBeVisible();
  await capture("import-trace");

  await tapButton(page, "Continue");
  await expect(getButton(page, "Save")).toBeVisible();
  await capture("import-name");
});
