import { expect, type Locator, type Page } from "@playwright/test";
import type { Settings } from "@roomrose/core/settings/settingsSchema";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { getCanvas } from "./canvas";

export interface AppSetup {
  readonly documents?: readonly SpaceDocument[];
  readonly isSubscriber?: boolean;
  readonly settings?: Partial<Settings>;
  /** Initial values for dev stores, keyed by the name passed to `createDevStore`. */
  readonly dev?: Record<string, object>;
}

const ACTIVE_RECEIPT = { productId: "plus.yearly", expiresAt: "2099-01-01T00:00:00.000Z" };

function getStorageEntries({
  isSubscriber,
  settings = {},
  dev = {},
}: AppSetup): [string, string][] {
  const devStores = {
    ...dev,
    billing: { receipt: isSubscriber ? ACTIVE_RECEIPT : null, ...dev.billing },
    print: { url: process.env.PRINT_URL },
  };
  return [
    ["settings", JSON.stringify(settings)],
    ...Object.entries(devStores).map(([name, state]): [string, string] => [
      `dev-${name}`,
      JSON.stringify({ state, version: 0 }),
    ]),
  ];
}

/** Opens a fresh install with `setup` applied once, so that a reload keeps later changes. */
export async function openApp(page: Page, setup: AppSetup = {}): Promise<void> {
  const pendingDocuments = [...(setup.documents ?? [])];
  await page.exposeFunction("takeSeedDocuments", () => pendingDocuments.splice(0));
  await page.addInitScript((entries) => {
    if (window !== window.top || localStorage.length > 0) return;
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, getStorageEntries(setup));
  await page.goto(String(process.env.APP_URL));
  await expect(getButton(page, "Import plan")).toBeVisible();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).tap();
}

export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tapButton(page, name);
}

/** Screens lower in the stack stay in the DOM, so a text query has to exclude them. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export async function tapRadio(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole("radio", { name, exact: true }).tap();
}

/** `values` maps each field's label to its text. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole("heading", { name, exact: true });
}

export async function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  await expect(getHeading(page, name)).toBeVisible();
}

export async function openSpace(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: `Open ${name},` }).tap();
  await expect(getCanvas(page)).toBeVisible();
}

export async function setDevOption(page: Page, label: string, value: string): Promise<void> {
  // A dialog may cover the tab.
  await page.getByTestId("dev-tab").dispatchEvent("click");
  const panel = page.getByRole("dialog", { name: "Dev panel" });
  await tapRadio(panel.getByRole("radiogroup", { name: label, exact: true }), value);
  await tapButton(panel, "Close");
}
