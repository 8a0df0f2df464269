import sharp from "sharp";
import { connectToApi, getCard, openConnectedApp, signIn, test } from "../support/account";
import { getButton, getVisibleText, openSpace, tapButton } from "../support/app";
import { rasterizeSample, toPhotoFile } from "../support/importFixtures";
import { finishImport, pickFile, readPlanImage, typeNorthAngle } from "../support/importing";
import { readSortedWallBearings } from "../support/readings";
import { scanAndSaveRoom } from "../support/scan";
import { openAppInRoom } from "../support/simulator";
import { expect } from "../support/test";

/** Field names, the simulator's latitude and declination, an EXIF header and local addresses. */
const PRIVATE_DATA_PATTERN =
  /latitude|longitude|declination|anchor"|worldmap|lastOpenedAt|":(22\.3|-4\.5)[,}]|Exif\0\0|file:\/\/|blob:http/i;

function findPrivateData(api) {
  return api.receivedTraffic.flatMap((traffic) => traffic.match(PRIVATE_DATA_PATTERN)?.[0] ?? []);
}

test("a scan reaches a fresh device with the same bearings, and without its location", async ({
  page,
  secondPage,
  api,
}) => {
  await connectToApi(page, api);
  await openAppInRoom(page);
  await signIn(page, api);
  await scanAndSaveRoom(page, "Main bedroom");
  await expect(getVisibleText(page, /^True north/)).toBeVisible();

  await openConnectedApp(secondPage, api);
  await signIn(secondPage, api);
  await expect(getCard(secondPage, "Main bedroom").locator("img")).toBeVisible();
  await openSpace(secondPage, "Main bedroom");

  expect(await readSortedWallBearings(secondPage)).toEqual(await readSortedWallBearings(page));
  expect(api.receivedTraffic.join()).toMatch(/PUT \/files\/\w+\.json/);
  expect(findPrivateData(api)).toEqual([]);
});

test("a GPS-tagged photo reaches a fresh device with its picture, and without the tag", async ({
  page,
  secondPage,
  api,
}) => {
  const gpsTags = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
  const photo = await toPhotoFile(rasterizeSample(1200).withExif(gpsTags));
  expect(photo.buffer.toString("latin1")).toMatch(PRIVATE_DATA_PATTERN);
  await openConnectedApp(page, api);
  await signIn(page, api);
  await tapButton(page, "Import plan");
  await pickFile(page, photo);
  await typeNorthAngle(page, 30);
  await finishImport(page);

  await openConnectedApp(secondPage, api);
  await signIn(secondPage, api);
  await expect(getButton(secondPage, /^Open /).locator("img")).toBeVisible();
  await secondPage.context().setOffline(true);
  await tapButton(secondPage, /^Open /);
  await expect(getVisibleText(secondPage, "Picture not downloaded yet")).toBeVisible();
  await secondPage.context().setOffline(false);
  const picture = await readPlanImage(secondPage);

  expect(picture.equals(await readPlanImage(page))).toBe(true);
  expect((await sharp(picture).metadata()).exif).toBeUndefined();
  expect(await readSortedWallBearings(secondPage)).toEqual(await readSortedWallBearings(page));
  expect(api.receivedTraffic.join().includes(picture.toString("latin1"))).toBe(true);
  expect(findPrivateData(api)).toEqual([]);
});
