import { getButton, tapButton } from "../support/app";
import {
  createSavedRoom,
  layAlongShadow,
  openRecalibrate,
  setAfternoon,
  walkRoundRoom,
} from "../support/north";
import { defineScreenshots } from "../support/screenshots";
import { faceBearing, faceWall, openAppInRoom } from "../support/simulator";
import { expect } from "../support/test";

defineScreenshots("permission gate", async (page, capture) => {
  await openAppInRoom(
    page,
    { camera: "willRefuse", location: "willRefuse" },
    { settings: { declinationOverrideDeg: -4.5 } },
  );
  await tapButton(page, "Scan room");
  await expect(getButton(page, "Continue")).toBeVisible();
  await capture("permissions-request");
  await tapButton(page, "Continue");
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await capture("permissions-camera-refused");
  await tapButton(page, "Open Settings");
  await tapButton(page, "Continue");
  await expect(getButton(page, "Use 4.5° W")).toBeVisible();
  await capture("permissions-override");
});

defineScreenshots("recalibrate", async (page, capture) => {
  await setAfternoon(page);
  await openAppInRoom(page, {}, { documents: [createSavedRoom()] });
  await openRecalibrate(page);
  await expect(getButton(page, /^By hand/)).toBeVisible();
  await capture("recalibrate-methods");

  await tapButton(page, /^Sun or shadow/);
  await expect(getButton(page, "Use this wall")).toBeVisible();
  await capture("recalibrate-wall");
  await tapButton(page, "Use this wall");
  await layAlongShadow(page);
  await expect(getButton(page, "It's lined up")).toBeEnabled();
  await capture("recalibrate-shadow");
  await tapButton(page, "It's lined up");
  await faceWall(page, 1);
  await expect(getButton(page, "It's against the wall")).toBeEnabled();
  await capture("recalibrate-shadow-wall");
  for (let step = 0; step < 3; step++) await tapButton(page, "Back");

  await tapButton(page, /^Compass/);
  await tapButton(page, "Use this wall");
  await faceBearing(page, 334, -30);
  await expect(getButton(page, "I'm facing it")).toBeEnabled();
  await capture("recalibrate-facing");
  await faceWall(page, 1);
  await tapButton(page, "I'm facing it");
  await walkRoundRoom(page);
  await capture("recalibrate-measuring");
  await tapButton(page, "Done");
  await expect(getButton(page, "Replace")).toBeEnabled();
  await capture("recalibrate-review");
});

defineScreenshots("north without location", async (page, capture) => {
  const document = createSavedRoom({ planNorthAngleDeg: 27.5, source: "magnetic", accuracyDeg: 2 });
  await openAppInRoom(page, { location: "blocked" }, { documents: [document] });
  await openRecalibrate(page);
  await tapButton(page, /^By hand/);
  await tapButton(page, "On site");
  await expect(getButton(page, /^Compass/)).toBeVisible();
  await capture("on-site-methods");

  await tapButton(page, /^Sun or shadow/);
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await capture("on-site-sun-no-location");
  await tapButton(page, "Choose another way");

  await tapButton(page, /^Compass/);
  await tapButton(page, "Use this wall");
  await expect(getButton(page, "I'm facing it")).toBeEnabled();
  await capture("on-site-compass-no-location");
  await tapButton(page, "Other ways");
  await tapButton(page, "Back");

  await tapButton(page, "+1°");
  await tapButton(page, "Use this north");
  await expect(getButton(page, "Replace")).toBeEnabled();
  await capture("recalibrate-review-magnetic");
});
