import type { Page } from "@playwright/test";
import { getButton, openSpace, tapButton } from "../support/app";
import { createPdf, TWO_ROOM_DRAWING } from "../support/importFixtures";
import { finishImport, pickFile } from "../support/importing";
import { captureWholeRoom, startScan } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect, test } from "../support/test";

const SPACE_NAME = "Harbour Road";

/** Reads the keys of the database that `browserFileStore` writes to. */
function listStoredFiles(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open("keyval-store"));
    return getResult(database.transaction("keyval").objectStore("keyval").getAllKeys());
  });
}

async function expectReloadToKeepOnly(page: Page, savedFiles: IDBValidKey[]) {
  await page.reload();
  await expect(getButton(page, /^Open .+,/)).toHaveCount(1);
  await expect.poll(() => listStoredFiles(page)).toEqual(savedFiles);
}

/** Imports one space, and returns its files: the PDF, its picture and a thumbnail. */
async function openAppWithSavedImport(page: Page) {
  await openAppInRoom(page, {}, { isSubscriber: true });
  await tapButton(page, "Import plan");
  await pickFile(page, createPdf([TWO_ROOM_DRAWING]));
  await tapButton(page, "North is up");
  await finishImport(page);
  await expect.poll(() => listStoredFiles(page)).toHaveLength(3);
  return listStoredFiles(page);
}

test("a reload during an import or a scan leaves only the saved space's files", async ({
  page,
}) => {
  const savedFiles = await openAppWithSavedImport(page);

  for (const name of ["Back", "Import plan", "Try the sample flat", "North is up"]) {
    await tapButton(page, name);
  }
  expect((await listStoredFiles(page)).length).toBeGreaterThan(savedFiles.length);
  await expectReloadToKeepOnly(page, savedFiles);

  await startScan(page);
  await captureWholeRoom(page);
  await tapButton(page, "Finish");
  await expect(getButton(page, "Save")).toBeVisible();
  await expectReloadToKeepOnly(page, savedFiles);
});

test("a reload during a change to a space leaves it as it was saved", async ({ page }) => {
  const savedFiles = await openAppWithSavedImport(page);
  const unfinishedChanges = [
    ["Edit", "Centre", "Move left"],
    ["Furniture", "Set the scale", "Next wall"],
    ["Recalibrate", /^By hand/, "+1°", "Use this north"],
  ];

  for (const buttonNames of unfinishedChanges) {
    for (const name of buttonNames) await tapButton(page, name);
    await expectReloadToKeepOnly(page, savedFiles);
    await openSpace(page, SPACE_NAME);
  }

  await tapButton(page, "All readings");
  await expect(getButton(page, /Wall 1/)).toContainText("0.0° · Zi");
});
