import sharp from "sharp";
import {
  createBlankPhoto,
  measureImageDifference,
  rasterizeSample,
  toPhotoFile,
} from "../support/importFixtures";
import {
  expectRefusal,
  importCroppedImage,
  importPlanImage,
  openImport,
  pickFile,
} from "../support/importing";
import { expect, test } from "../support/test";

/** The worker page decodes the first itself, and the platform's decoder scales the second down. */
const WIDTHS_PX = [800, 4500];
const GPS_TAGS = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };

function createTurnedSample(widthPx: number): sharp.Sharp {
  return rasterizeSample(widthPx).rotate(270).withMetadata({ orientation: 6 });
}

test.beforeEach(({ page }) => openImport(page));

for (const widthPx of WIDTHS_PX) {
  for (const format of ["webp", "png"] as const) {
    test(`a turned ${format} of ${widthPx} pixels equals an upright one`, async ({ page }) => {
      const uprightFile = await toPhotoFile(rasterizeSample(widthPx), format);
      const turnedFile = await toPhotoFile(createTurnedSample(widthPx), format);

      const expected = await importPlanImage(page, uprightFile);
      const actual = await importPlanImage(page, turnedFile);

      expect(await measureImageDifference(actual, expected)).toBeLessThan(1);
    });
  }

  for (const format of ["jpeg", "png"] as const) {
    test(`a ${format} of ${widthPx} pixels is the same without its end marker`, async ({
      page,
    }) => {
      const photo = await toPhotoFile(rasterizeSample(widthPx), format);

      const expected = await importPlanImage(page, photo);
      const actual = await importPlanImage(page, {
        ...photo,
        buffer: photo.buffer.subarray(0, -2),
      });

      expect(actual.equals(expected)).toBe(true);
    });

    test(`a ${format} of ${widthPx} pixels that lacks 100 bytes is refused`, async ({ page }) => {
      const photo = await toPhotoFile(rasterizeSample(widthPx), format);

      await pickFile(page, { ...photo, buffer: photo.buffer.subarray(0, -100) });

      await expectRefusal(page, "damaged or incomplete");
    });
  }
}

test("a JPEG that is cut within its header is refused as incomplete", async ({ page }) => {
  const photo = await toPhotoFile(rasterizeSample(800));

  await pickFile(page, { ...photo, buffer: photo.buffer.subarray(0, 50) });

  await expectRefusal(page, "damaged or incomplete");
});

test("a JPEG with no end marker is stored without its GPS tag", async ({ page }) => {
  const photo = await toPhotoFile(rasterizeSample(800).withExif(GPS_TAGS));

  const image = await importPlanImage(page, { ...photo, buffer: photo.buffer.subarray(0, -2) });

  expect((await sharp(image).metadata()).exif).toBeUndefined();
});

test("a crop of a turned WebP equals the crop of an upright one", async ({ page }) => {
  const uprightFile = await toPhotoFile(rasterizeSample(800), "webp");
  const turnedFile = await toPhotoFile(createTurnedSample(800), "webp");

  const expected = await importCroppedImage(page, uprightFile);
  const actual = await importCroppedImage(page, turnedFile);

  expect(await measureImageDifference(actual, expected)).toBeLessThan(1);
});

test("a blank picture is refused", async ({ page }) => {
  await pickFile(page, await createBlankPhoto());

  await expectRefusal(page, "The picture is blank");
});
