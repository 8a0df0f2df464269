import { setDevOption, tapButton } from "../support/app";
import { confirmNorthIsUp, measureSample, openSampleNorthStep } from "../support/editing";
import {
  createBlankPhoto,
  createPdf,
  createPortfolio,
  TWO_ROOM_DRAWING,
} from "../support/importFixtures";
import { openImport, pickFile } from "../support/importing";
import { defineScreenshots } from "../support/screenshots";
import { tapPoints } from "../support/touch";

defineScreenshots("import: problems", async (page, capture) => {
  await openImport(page, { dev: { simulator: { camera: "blocked" } } });
  await tapButton(page, "Take a photo");
  await capture("import-camera-off", "Camera access is off");
  await tapButton(page, "Cancel");

  await pickFile(page, createPdf(["2 w 200 150 m 640 150 l S"]));
  await tapButton(page, /^North angle/);
  await capture("north-angle", "Where is north?");
  await tapButton(page, "Close");
  await confirmNorthIsUp(page);
  await capture("editor-outline-not-found", "No outline found");
  await tapButton(page, "Continue");
  await setDevOption(page, "Disk", "full");
  await tapButton(page, "Save");
  await capture("import-save-failed", "Couldn't save");

  for (const name of ["Back", "Back", "Crop or straighten", "Turn"]) await tapButton(page, name);
  await capture("import-crop-failed", "Couldn't adjust the picture");
  await setDevOption(page, "Disk", "writable");
  // The picture is hashed before it is stored.
  await page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => undefined);
  });
  await tapButton(page, "Try again");
  await capture("import-crop-preparing", "Preparing the picture");
  await tapButton(page, "Back");
  await tapButton(page, "Back");
  await capture("import-discard", "Discard this plan?");
});

defineScreenshots("import: refusals", async (page, capture) => {
  await openImport(page);
  await pickFile(page, await createPortfolio());
  await capture("import-portfolio", "This PDF is a portfolio");
  await pickFile(page, await createBlankPhoto());
  await capture("import-blank-picture", "The picture is blank");
  await pickFile(page, createPdf([""]));
  await capture("import-blank-pdf", "only page is blank");
  await pickFile(page, createPdf(["", TWO_ROOM_DRAWING]));
  await tapButton(page, "Page 1");
  await capture("import-blank-page", "Page 1 is blank");
});

defineScreenshots("import: adding a room", async (page, capture) => {
  await openSampleNorthStep(page);
  await confirmNorthIsUp(page);
  await tapButton(page, "Add all");
  await tapButton(page, "Add room");
  await capture("editor-room-prompt", "Tap inside a room");
  await tapPoints(page, (await measureSample(page))(-100, 400));
  await capture("editor-room-not-found", "No walls enclose");
  await tapPoints(page, (await measureSample(page))(610, 280));
  for (const name of ["Add this room", "Bedroom", "Rooms", "Rename this room"])
    await tapButton(page, name);
  await capture("editor-room-rename", "Rename room");
});
