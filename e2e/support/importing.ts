import type { Locator, Page } from "@playwright/test";
import { addPoints, type Point } from "@roomrose/core/geometry/point";
import { denormalizePoint } from "@roomrose/core/imaging/quad";
import { getButton, openApp, tapButton, type AppSetup } from "./app";
import { getCanvas } from "./canvas";
import type { TestFile } from "./importFixtures";
import { expect } from "./test";
import { dragFinger } from "./touch";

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

export async function expectRefusal(page: Page, cause: string): Promise<void> {
  const banner = page.getByRole("alert").filter({ hasText: /Couldn't open this (file|page)/ });
  await expect(banner).toContainText(cause);
}

/** The picture that is being cropped or straightened. */
export function getAdjustedPicture(page: Page): Locator {
  return page.getByRole("img", { name: "Picture with four corners" }).locator("img").first();
}

/** Drags on the adjusted picture, between points given as shares of its width and height. */
export async function dragOnPicture(page: Page, start: Point, end: Point): Promise<void> {
  const picture = getAdjustedPicture(page);
  await picture.scrollIntoViewIfNeeded();
  const box = await picture.boundingBox();
  if (!box) throw new Error("the picture is not visible");
  const toScreen = (point: Point): Point => addPoints(box, denormalizePoint(point, box));
  await dragFinger(page, toScreen(start), toScreen(end));
}

/** The stored image under the ring. */
export async function readPlanImage(page: Page): Promise<Buffer> {
  const base64 = await getCanvas(page)
    .locator("img")
    .first()
    .evaluate(async ({ src }: HTMLImageElement) => {
      const bytes = new Uint8Array(await (await fetch(src)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
    });
  return Buffer.from(base64, "base64");
}

/** Opens `file`, returns its plan image, and goes back to the choice of a file. */
export async function importPlanImage(page: Page, file: TestFile): Promise<Buffer> {
  await pickFile(page, file);
  const image = await readPlanImage(page);
  await tapButton(page, "Back");
  return image;
}

/** Like `importPlanImage`, with an off-centre crop and a quarter turn. */
export async function importCroppedImage(page: Page, file: TestFile): Promise<Buffer> {
  await pickFile(page, file);
  await tapButton(page, "Crop or straighten");
  await dragOnPicture(page, { x: 0, y: 0 }, { x: 0.4, y: 0.2 });
  for (const name of ["Turn", "Done"]) await tapButton(page, name);
  const image = await readPlanImage(page);
  for (const name of ["Back", "Discard"]) await tapButton(page, name);
  return image;
}

export async function typeNorthAngle(page: Page, angleDeg: number): Promise<void> {
  await tapButton(page, /^North angle/);
  await page.getByRole("textbox", { name: "North angle" }).fill(String(angleDeg));
  await tapButton(page, "Set angle");
}

/** Goes from the north step, with north set, to the Plan Viewer in three taps. */
export async function finishImport(page: Page): Promise<void> {
  await tapButton(page, "Use this north");
  await tapButton(page, "Continue");
  await tapButton(page, "Save");
  await expect(getButton(page, "Recalibrate")).toBeVisible();
}

/** Makes the current worker page never finish decoding a picture. */
export async function hangWorkerPage(page: Page): Promise<void> {
  await page
    .frameLocator("iframe")
    .locator("script")
    .first()
    .evaluate(() => {
      window.createImageBitmap = () => new Promise(() => undefined);
    });
}
