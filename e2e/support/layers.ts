import { expect, type Page } from "@playwright/test";
import { fillFields, tapButton, tapRadio } from "./app";

/** Adds a woman born on 20 July 1985, whose Kua number is 9. */
export async function addHouseholdMember(page: Page, name: string): Promise<void> {
  await tapButton(page, "Add a person");
  await fillFields(page, { Name: name, Day: "20", Month: "7", Year: "1985" });
  await tapRadio(page, "Female");
  await tapButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function addExportLayers(page: Page, names: readonly RegExp[]): Promise<void> {
  await tapButton(page, /^Layers/);
  for (const name of names) await page.getByRole("switch", { name }).tap();
  await tapButton(page, "Done");
}
