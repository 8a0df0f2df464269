import type { Locator, Page } from "@playwright/test";
import { openApp, tapButton, type AppSetup } from "./app";
import type { TestFile } from "./importFixtures";
import { expect } from "./test";

export async function openImport(page: Page, setup?: AppSetup): Promise<void> {
  await openApp(page, setup);
  await tapButton(page, "Import plan");
}

/** `file` is a fixture or a path. */
export async function pickFile(page: Page, file: TestFile | string): Promise<void> {
  const isPdf = (typeof file === "string" ? file : file.name).endsWith(".pdf");
  const chooser = page.waitForEvent("filechooser");
  await tapButton(page, isPdf ? "Choose a PDF or file" : "Choose a photo");
  await (await chooser).setFiles(file);
}

export function getStepTitle(page: Page, title: string): Locator {
  return page.getByRole("heading", { name: title, exact: true });
}

export async function expectRefusal(page: Page, cause: string): Promise<void> {
  const banner = page.getByRole("alert").filter({ hasText: "Couldn't open this file" });
  await expect(banner).toContainText(cause);
}
