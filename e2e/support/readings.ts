import type { Page } from "@playwright/test";
import { getButton, tapButton } from "./app";
import { expect } from "./test";

/** Opens the Plan Viewer's list of readings, and returns its walls' bearings in list order. */
export async function readWallBearings(page: Page): Promise<number[]> {
  await tapButton(page, "All readings");
  const rows = getButton(page, /^Wall \d/);
  await expect(rows.first()).toBeVisible();
  const texts = await rows.allInnerTexts();
  return texts.map((text) => Number(/([\d.]+)°/.exec(text)?.[1]));
}

export async function readSortedWallBearings(page: Page): Promise<number[]> {
  return (await readWallBearings(page)).sort((a, b) => a - b);
}
