import { createTestDocument, createTestLayout } from "@roomrose/core/testing/planFixtures";
import { openSpace, tapButton } from "../support/app";
import { hangService, stubService } from "../support/faults";
import { createSavedRoom, openRecalibrate, setAfternoon } from "../support/north";
import { markCorners, scanAndSaveRoom, waitForCompass } from "../support/scan";
import { defineScreenshots } from "../support/screenshots";
import { jumpTracking, openAppInRoom, setSimulator } from "../support/simulator";

defineScreenshots("starting the camera", async (page, capture) => {
  await openAppInRoom(page, { cameraFault: "noTracking", speed: 1 });
  await tapButton(page, "Scan room");
  await tapButton(page, "Finish");
  await capture("scan-too-little", "Too little captured");
  await page.reload();

  await hangService(page, "scanner", "getCapabilities");
  await tapButton(page, "Scan room");
  await capture("scan-starting", "Starting the camera");
  await tapButton(page, "Back");
  await stubService(page, "scanner", "getCapabilities", { ar: "installable" });
  await tapButton(page, "Scan room");
  await capture("scan-install-ar", "Measure as you walk");
  await tapButton(page, "Back");
  await hangService(page, "permissions", "getStatus");
  await tapButton(page, "Scan room");
  await capture("permissions-checking", "Checking permissions");
});

defineScreenshots("a rescan without location", async (page, capture) => {
  await openAppInRoom(
    page,
    { device: "ar", location: "blocked" },
    { documents: [createSavedRoom()] },
  );
  await openSpace(page, "Bedroom");
  await tapButton(page, "More");
  await tapButton(page, "Rescan");
  await waitForCompass(page);
  await markCorners(page, [2, 2]);
  await capture("scan-marking-refused", "already marked");
  await markCorners(page, [3]);
  await jumpTracking(page);
  await capture("scan-restored", "Tracking restored");
  await setSimulator(page, { cameraFault: "interrupted" });
  await capture("scan-paused", "Camera paused");
  await setSimulator(page, { cameraFault: "none" });
  await markCorners(page, [4, 2]);
  await tapButton(page, "Finish");
  await capture("scan-replace", "Replace the saved plan?");
});

defineScreenshots("Live before it finds the room", async (page, capture) => {
  await openAppInRoom(page);
  await scanAndSaveRoom(page, "Main bedroom");
  await setSimulator(page, { cameraFault: "worldNotFound", speed: 1 });
  await tapButton(page, "Live");
  await capture("live-searching", "Finding your place");
});

defineScreenshots("a space without an outline", async (page, capture) => {
  const layout = createTestLayout();
  const untraced = { ...layout, elements: [], plan: { ...layout.plan, outline: [] } };
  await openAppInRoom(page, {}, { documents: [createTestDocument({ layout: untraced })] });
  await openSpace(page, "Study");
  await capture("viewer-no-outline", "Tap a sector");
  await tapButton(page, "Live");
  await capture("live-no-walls", "No walls to show");
});

defineScreenshots("the sun cannot be sighted", async (page, capture) => {
  async function captureSunStep(name: string, text: string) {
    await tapButton(page, /^Sun or shadow/);
    await capture(name, text);
    await tapButton(page, "Back");
  }

  await setAfternoon(page);
  await openAppInRoom(page, {}, { documents: [createSavedRoom()] });
  await openRecalibrate(page);
  await page.evaluate(() => {
    const { watchSensors } = devServices.compass;
    devServices.compass.watchSensors = (listener) =>
      watchSensors((sample) => listener({ ...sample, rotationRate: null }));
  });
  await tapButton(page, /^Sun or shadow/);
  await tapButton(page, "Use this wall");
  await capture("sun-no-gyroscope", "needs a gyroscope");
  await tapButton(page, "Back");
  await tapButton(page, "Back");

  await stubService(page, "compass", "getPosition", null);
  await captureSunStep("sun-no-position", "Couldn't find your location");
  await stubService(page, "compass", "getPosition", { latitude: 22, longitude: 114 });
  await captureSunStep("sun-down", "The sun is down");
  await stubService(page, "compass", "getPosition", { latitude: -22, longitude: -43 });
  await captureSunStep("sun-overhead", "The sun is too high");
  await hangService(page, "compass", "getPosition");
  await captureSunStep("sun-locating", "Finding the sun");
});
