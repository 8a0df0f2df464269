import { getButton, getVisibleText, tapButton } from "../support/app";
import { openAppInRoom, setSimulator } from "../support/simulator";
import { expect, test } from "../support/test";

test("the first scan asks for permissions, and the next one does not", async ({ page }) => {
  await openAppInRoom(page, { camera: "willAllow", location: "willAllow", device: "sensors" });
  await tapButton(page, "Scan room");
  await tapButton(page, "Continue");
  await expect(getVisibleText(page, "True north · ±")).toBeVisible();

  await tapButton(page, "Close camera");
  await tapButton(page, "Scan room");
  await expect(getVisibleText(page, "True north · ±")).toBeVisible();
});

test("a refused camera offers Import instead", async ({ page }) => {
  await openAppInRoom(page, { camera: "willRefuse", location: "willAllow" });
  await tapButton(page, "Scan room");
  await tapButton(page, "Continue");
  await tapButton(page, "Import instead");

  await expect(getButton(page, "Choose a photo")).toBeVisible();
});

test("permissions granted in Settings take effect on return", async ({ page }) => {
  await openAppInRoom(page, { camera: "blocked", location: "blocked" });
  await tapButton(page, "Scan room");
  await tapButton(page, "Open Settings");
  await expect(getVisibleText(page, "Magnetic – not true north")).toBeVisible();

  await setSimulator(page, { location: "granted" });
  await expect(getVisibleText(page, "True north · ±")).toBeVisible();
});

test("with location refused, one confirmation applies the declination override", async ({
  page,
}) => {
  await openAppInRoom(
    page,
    { location: "blocked" },
    { settings: { declinationOverrideDeg: -4.5 } },
  );
  await tapButton(page, "Scan room");
  await tapButton(page, "Use 4.5° W");

  await expect(getVisibleText(page, "Manual north · ±")).toBeVisible();
});
