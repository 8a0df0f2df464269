import {
  createBedroomLayout,
  createTestDocument,
  createTestLayout,
} from "@roomrose/core/testing/planFixtures";
import { getButton, openApp, tapButton } from "../support/app";
import { defineScreenshots } from "../support/screenshots";

const NAMES = [
  "Main bedroom",
  "Harbour Road flat, with the long balcony facing the old pier",
  "Study",
  "Kitchen",
  "臥室",
  "Studio",
  "Guest room",
];

const documents = NAMES.map((name, index) =>
  createTestDocument({
    name,
    layout: index % 2 === 0 ? createBedroomLayout() : createTestLayout(),
    north: { planNorthAngleDeg: index * 40, source: "manual" },
  }),
);

defineScreenshots("long space list", async (page, capture) => {
  await openApp(page, { documents, isSubscriber: true });
  await capture("spaces-long");
  await getButton(page, /^Options for/)
    .first()
    .tap();
  await capture("spaces-menu");
  await tapButton(page, "Rename");
  await page.getByRole("textbox", { name: "Name" }).fill(" ");
  await tapButton(page, "Save");
  await capture("spaces-rename-error");
  await tapButton(page, "Close");
  await getButton(page, /^Options for/)
    .first()
    .tap();
  await tapButton(page, "Delete");
  await capture("spaces-delete");
  await tapButton(page, "Cancel");
  await page.getByRole("textbox", { name: "Search" }).fill("attic");
  await capture("spaces-no-match");
});

defineScreenshots("settings", async (page, capture) => {
  await openApp(page);
  await tapButton(page, "Scan settings");
  await page.getByRole("radio", { name: "Pinyin" }).tap();
  await capture("settings");
  await tapButton(page, /^Declination override/);
  await capture("settings-declination");
});
