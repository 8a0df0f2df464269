import type { Page } from "@playwright/test";
import {
  connectToApi,
  getCard,
  getCodeField,
  getLatestCode,
  openMenuItem,
  requestCode,
  test as accountTest,
} from "../support/account";
import { getButton, getVisibleText, openSpace, tapButton, tapButtons } from "../support/app";
import { hangService } from "../support/faults";
import { createPdf, TWO_ROOM_DRAWING } from "../support/importFixtures";
import { finishImport, pickFile } from "../support/importing";
import { createSavedRoom, measureByCompass } from "../support/north";
import { captureWholeRoom, markCorners, startScan } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect, test } from "../support/test";

/** Every stored document, and the name of every stored file. */
function readStorage(page: Page) {
  return page.evaluate(async () => ({
    documents: await devDatabase.getAllAsync("SELECT document FROM spaces", []),
    fileNames: await devServices.files.listFiles(),
  }));
}

async function expectStorageAfterReload(page: Page, expected: object) {
  await page.reload();
  await expect(getButton(page, /^Open .+,/)).toHaveCount(1);
  await expect.poll(() => readStorage(page)).toEqual(expected);
}

async function openAppWithSavedRoom(page: Page) {
  await openAppInRoom(
    page,
    { device: "ar" },
    { documents: [createSavedRoom()], isSubscriber: true },
  );
  return readStorage(page);
}

test("a reload during an import or a scan leaves only the saved space", async ({ page }) => {
  await openAppInRoom(page, {}, { isSubscriber: true });
  await tapButton(page, "Import plan");
  await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
  await tapButton(page, "North is up");
  await finishImport(page);
  // The PDF, its picture and a thumbnail.
  await expect.poll(async () => (await readStorage(page)).fileNames).toHaveLength(3);
  const saved = await readStorage(page);

  await tapButtons(page, "Furniture", "Set the scale", "Next wall");
  await expectStorageAfterReload(page, saved);

  await tapButtons(page, "Import plan", "Try the sample flat", "North is up");
  expect((await readStorage(page)).fileNames.length).toBeGreaterThan(3);
  await expectStorageAfterReload(page, saved);

  await startScan(page);
  await captureWholeRoom(page);
  await tapButton(page, "Finish");
  await expect(getButton(page, "Save")).toBeVisible();
  await expectStorageAfterReload(page, saved);
});

/** Each goes from the Plan Viewer to the last step before its result is stored or shared. */
const UNFINISHED_FLOWS: Record<string, (page: Page) => Promise<void>> = {
  Edit: (page) => tapButtons(page, "Edit", "Centre", "Move left"),
  Furniture: (page) => tapButtons(page, "Furniture", "Sofa"),
  "Recalibrate by hand": (page) =>
    tapButtons(page, "Recalibrate", /^By hand/, "+1°", "Use this north"),
  async "Recalibrate by compass"(page) {
    await tapButtons(page, "Recalibrate", /^Compass/);
    await measureByCompass(page, 1);
    await expect(getButton(page, "Replace")).toBeVisible();
  },
  async Live(page) {
    await tapButton(page, "Live");
    await expect(getVisibleText(page, "left floor corner")).toBeVisible();
    await markCorners(page, [1, 2], "Mark corner");
    await expect(getButton(page, "Read this")).toBeVisible();
  },
  async Export(page) {
    await hangService(page, "exporter", "printPdf");
    await tapButtons(page, "Export", "Export PDF");
    await expect(getButton(page, "Export PDF")).toHaveAttribute("aria-busy", "true");
  },
};

test("a reload during any flow of a space leaves it as it was saved", async ({ page }) => {
  const saved = await openAppWithSavedRoom(page);
  for (const [name, startFlow] of Object.entries(UNFINISHED_FLOWS)) {
    await test.step(name, async () => {
      await openSpace(page, "Bedroom");
      await startFlow(page);
      await expectStorageAfterReload(page, saved);
    });
  }
});

test("a reload before a save commits keeps the previous revision and deletes the new thumbnail", async ({
  page,
}) => {
  const saved = await openAppWithSavedRoom(page);
  await openSpace(page, "Bedroom");
  await page.evaluate(() => {
    devDatabase.withTransactionAsync = async (write) => {
      await devDatabase.execAsync("BEGIN");
      await write();
      await new Promise(() => undefined);
    };
  });
  await tapButtons(page, "Recalibrate", /^By hand/, "+1°", "Use this north", "Replace");
  await expect.poll(async () => (await readStorage(page)).documents).not.toEqual(saved.documents);
  expect((await readStorage(page)).fileNames).toHaveLength(2);
  await expectStorageAfterReload(page, saved);
});

accountTest("a reload during sign-in or the first backup loses nothing", async ({ page, api }) => {
  await connectToApi(page, api);
  const saved = await openAppWithSavedRoom(page);
  await openMenuItem(page, "Sign in");
  await requestCode(page);
  await expectStorageAfterReload(page, saved);

  await hangService(page, "files", "getBlob");
  await openMenuItem(page, "Sign in");
  await requestCode(page);
  await getCodeField(page).fill(await getLatestCode(api));
  await expect(getCard(page, "Bedroom")).toContainText("pending");
  await expectStorageAfterReload(page, saved);
  await expect(getCard(page, "Bedroom")).toContainText("synced");
});
