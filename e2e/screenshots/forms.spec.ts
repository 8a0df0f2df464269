import { createFurnishedBedroom } from "@roomrose/core/testing/furnitureFixtures";
import { openMenuItem } from "../support/account";
import { openApp, tapButton, tapRadio } from "../support/app";
import { tapPlanPoint } from "../support/canvas";
import { openFurniture } from "../support/furniture";
import { addHouseholdMember } from "../support/layers";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("household dialogs", async (page, capture) => {
  await openApp(page);
  await openMenuItem(page, /^Household/);
  await tapButton(page, "Add a person");
  await tapRadio(page, "Kua number");
  await tapButton(page, "Save");
  await capture("household-kua-errors");
  await tapButton(page, "Close");
  await capture("household-discard", "Discard changes?");
  await tapButton(page, "Discard");
  await addHouseholdMember(page, "Partner");
  await tapButton(page, "Remove Partner");
  await capture("household-remove", "Remove Partner?");
});

defineScreenshots("furniture dialogs", async (page, capture) => {
  const bedroom = createFurnishedBedroom();
  await openFurniture(page, bedroom);
  await tapRadio(page, "Bed");
  await tapRadio(page, "Adjust");
  await tapButton(page, "Rename");
  await capture("furniture-rename", "Name this piece");
  await tapButton(page, "Close");
  await tapButton(page, /^Width /);
  await capture("furniture-width", "Set the width");
  await tapButton(page, "Close");
  await tapButton(page, "Back");
  await tapPlanPoint(page, bedroom.plan, bedroom.furniture[0].centre);
  await capture("viewer-furniture-reading", "Bed · head to");
});
