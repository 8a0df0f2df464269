import {
  createFurnishedBedroom,
  createStudioLayout,
} from "@roomrose/core/testing/furnitureFixtures";
import { createBedroomLayout } from "@roomrose/core/testing/planFixtures";
import { tapButton, tapRadio } from "../support/app";
import { getRingLabelPosition } from "../support/canvas";
import { openFurniture } from "../support/furniture";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("furniture", async (page, capture) => {
  await openFurniture(page, createFurnishedBedroom());
  await capture("furniture-room");
  await tapRadio(page, "Bed");
  await capture("furniture-findings");
  await tapRadio(page, "Best places");
  await capture("furniture-places");
  await tapButton(page, "Move here, place 1");
  await capture("furniture-moved");
  await tapRadio(page, "Adjust");
  await capture("furniture-adjust");
  await tapRadio(page, "King");
  await capture("furniture-size");
  await tapButton(page, /^Bed · head to/);
  await getRingLabelPosition(page, "子");
  await capture("furniture-reading");
  await tapButton(page, "Close reading");
  await tapButton(page, "Add a piece");
  await capture("furniture-add");
});

defineScreenshots("furniture on the free tier", async (page, capture) => {
  await openFurniture(page, createBedroomLayout(), { isSubscriber: false });
  await capture("furniture-empty");
  await tapButton(page, "Sofa");
  await capture("furniture-free");
});

defineScreenshots("furniture in a studio", async (page, capture) => {
  await openFurniture(page, createStudioLayout());
  await capture("furniture-studio");
  await tapButton(page, /^Dining table/);
  await tapButton(page, "Zoom in");
  await tapButton(page, "Zoom in");
  await capture("furniture-zoomed");
});

defineScreenshots("furniture without a scale", async (page, capture) => {
  const layout = createBedroomLayout();
  await openFurniture(page, { ...layout, plan: { ...layout.plan, kind: "image2d" } });
  await capture("furniture-scale");
});
