import { expect, type Locator, type Page } from "@playwright/test";
import { tapButton } from "./app";

export async function tapRadio(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole("radio", { name, exact: true }).tap();
}

/** `values` maps each field's label to its text. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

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
