import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { createId } from "@roomrose/core/space/createId";
import { createBedroomLayout, createTestDocument } from "@roomrose/core/testing/planFixtures";
import { openSpace, tapButton } from "../support/app";
import { captureWholeRoom, markCorners, startScan, waitForCompass } from "../support/scan";
import { defineScreenshots } from "../support/screenshots";
import { aimAt, faceBearing, openAppInRoom, setSimulator, walkTo } from "../support/simulator";
import { expect } from "../support/test";

const BED: FurnitureItem = {
  id: createId(),
  kind: "bed",
  centre: { x: 1.07, y: 3.6 },
  width: 1.6,
  depth: 2.1,
  rotationDeg: 90,
  label: null,
};

defineScreenshots("depth scan", async (page, capture) => {
  await openAppInRoom(page);
  await startScan(page);
  await expect(page.getByText("Turn slowly")).toBeVisible();
  await capture("scan-depth-start");
  await tapButton(page, "Finish");
  await capture("scan-depth-incomplete");
  await tapButton(page, "Keep scanning");
  await captureWholeRoom(page);
  await aimAt(page, "Door left");
  await faceBearing(page, 142, -22);
  await capture("scan-depth");
  await tapButton(page, "Finish");
  await expect(page.getByText("Name this space")).toBeVisible();
  await capture("scan-depth-name");
});

defineScreenshots("guided scan", async (page, capture) => {
  await openAppInRoom(page, { device: "sensors" });
  await startScan(page);
  await aimAt(page, "Corner 2");
  await capture("scan-guided-start");
  await markCorners(page, [2, 3, 4]);
  await aimAt(page, "Corner 5");
  await capture("scan-guided-corners");
  await markCorners(page, [5, 6, 1]);
  await tapButton(page, "Close room");
  await tapButton(page, "Door");
  await aimAt(page, "Door left");
  await tapButton(page, "Mark side");
  await aimAt(page, "Door right");
  await capture("scan-guided-door");
  await tapButton(page, "Mark side");
  await faceBearing(page, 150, -24);
  await capture("scan-guided-closed");
  await tapButton(page, "Finish");
  await capture("scan-guided-length");
  await tapButton(page, "Keep the estimate");
  await capture("scan-guided-name");
});

defineScreenshots("scan problems", async (page, capture) => {
  await openAppInRoom(
    page,
    { device: "ar", cameraFault: "noTracking" },
    { settings: { labelLanguage: "pinyin", driftRepair: false } },
  );
  await tapButton(page, "Scan room");
  await expect(page.getByText("Tracking hasn't started")).toBeVisible();
  await capture("scan-no-tracking");
  await setSimulator(page, { cameraFault: "none", hasInterference: true });
  await expect(page.getByText("Heading unstable")).toBeVisible();
  await capture("scan-unstable");
  await setSimulator(page, { cameraFault: "frozen" });
  await expect(page.getByText("The picture has frozen")).toBeVisible();
  await capture("scan-frozen");
});

defineScreenshots("live", async (page, capture) => {
  const north = { planNorthAngleDeg: 32, source: "true", accuracyDeg: 2 } as const;
  const bedroom = createTestDocument({
    name: "Main bedroom",
    layout: { ...createBedroomLayout(), furniture: [BED] },
    north,
  });
  await openAppInRoom(page, { device: "ar" }, { documents: [bedroom], isSubscriber: true });
  await openSpace(page, "Main bedroom");
  await tapButton(page, "Live");
  await expect(page.getByText("left floor corner")).toBeVisible();
  await markCorners(page, [1], "Mark corner");
  await aimAt(page, "Corner 2");
  await capture("live-corners");
  await tapButton(page, "Mark corner");
  await waitForCompass(page);
  await walkTo(page, { x: 1.6, y: 1.2 });
  await faceBearing(page, 10, -28);
  await capture("live");
  await walkTo(page, { x: 3, y: 0.6 });
  await faceBearing(page, 316, -30);
  await capture("live-sharp-corner");
  await aimAt(page, "Door left");
  await faceBearing(page, 150, -32);
  await tapButton(page, "Read this");
  await expect(page.getByText("Door 1 · faces")).toBeInViewport();
  await capture("live-reading");
});
