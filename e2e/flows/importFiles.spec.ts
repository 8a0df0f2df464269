import { MAX_PDF_PAGES, MIN_DENSE_PAGE_BYTES } from "@roomrose/core/imaging/limits";
import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import { TIMEOUT_SECONDS } from "@roomrose/frontend/lib/imageWorker/workerSession";
import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { expectHeading, getButton, tapButton } from "../support/app";
import {
  createPdf,
  createPortfolio,
  measureImageDifference,
  rasterizeSample,
  readSamplePdf,
  toPdfFile,
  toPhotoFile,
  TWO_ROOM_DRAWING,
  type TestFile,
} from "../support/importFixtures";
import {
  expectRefusal,
  hangWorkerPage,
  importPlanImage,
  openImport,
  pickFile,
  readPlanImage,
} from "../support/importing";
import { expect, test } from "../support/test";

const WHITE_LINE = "0 0 m 9 9 l S ";
const DENSE_DRAWING = `1 G ${WHITE_LINE.repeat(MIN_DENSE_PAGE_BYTES / WHITE_LINE.length)} 0 G ${TWO_ROOM_DRAWING}`;

function truncateFile(file: TestFile): TestFile {
  return { ...file, buffer: file.buffer.subarray(0, file.buffer.length / 2) };
}

/** A small PNG whose header declares 400 megapixels. */
async function createOversizedPng(): Promise<TestFile> {
  const file = await toPhotoFile(rasterizeSample(100), "png");
  for (const sizeOffset of [16, 20]) file.buffer.writeUInt32BE(20_000, sizeOffset);
  return file;
}

test("a file that can't be opened is refused with its cause", async ({ page }, testInfo) => {
  // Playwright passes a buffer through the page as base64, which is very slow at this size.
  const oversizedPath = testInfo.outputPath("oversized.pdf");
  await writeFile(oversizedPath, Buffer.concat([readSamplePdf()], MAX_FILE_BYTES + 1));
  // Consecutive cases have different causes, so none can match the previous banner.
  const refusals: [TestFile | string, string][] = [
    [oversizedPath, "larger than 30 MB"],
    [createPdf([TWO_ROOM_DRAWING], { needsPassword: true }), "needs a password"],
    [truncateFile(toPdfFile(readSamplePdf())), "damaged or incomplete"],
    [createPdf(Array(MAX_PDF_PAGES + 1).fill("")), "more than 500 pages"],
    [truncateFile(await toPhotoFile(rasterizeSample(600))), "damaged or incomplete"],
    [await createOversizedPng(), "more than 250 megapixels"],
    [await toPhotoFile(rasterizeSample(100), "tiff"), "can't read this TIFF picture"],
    [toPdfFile(Buffer.from("<html>Sign in to download</html>")), "isn't a picture or a PDF"],
    [await createPortfolio(), "is a portfolio"],
    [createPdf([""]), "only page is blank"],
    [toPdfFile(Buffer.alloc(0)), "empty"],
  ];
  await openImport(page);

  for (const [file, cause] of refusals) {
    await pickFile(page, file);
    await expectRefusal(page, cause);
  }
});

test("a blank page is refused, and another page of the PDF opens", async ({ page }) => {
  await openImport(page);
  await pickFile(page, createPdf(["", TWO_ROOM_DRAWING]));

  await tapButton(page, "Use the first page");
  await expectRefusal(page, "Page 1 is blank or damaged. Choose another page.");
  await expect(getButton(page, "Use the first page")).toBeHidden();

  await tapButton(page, "Page 2");
  await expectHeading(page, "Set north");
});

test("a PDF is the same after a web server's warnings", async ({ page }) => {
  const warnings = Buffer.from("<b>Warning</b>: headers already sent\n".repeat(100));
  await openImport(page);

  const expected = await importPlanImage(page, toPdfFile(readSamplePdf()));
  const actual = await importPlanImage(page, toPdfFile(Buffer.concat([warnings, readSamplePdf()])));

  expect(actual.equals(expected)).toBe(true);
});

test("a large turned photo is stored upright, scaled down and without its GPS tag", async ({
  page,
}) => {
  const photo = rasterizeSample(4500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
  await openImport(page);

  await pickFile(page, await toPhotoFile(photo));

  const { height, exif } = await sharp(await readPlanImage(page)).metadata();
  expect({ height, exif }).toEqual({ height: 2560, exif: undefined });
});

test("a dense page is drawn the same when it is compacted and when compaction fails", async ({
  page,
}) => {
  const warnings: string[] = [];
  page.on(
    "console",
    (message) => message.text().includes("without compaction") && warnings.push(message.text()),
  );
  const densePdf = createPdf([DENSE_DRAWING]);
  await openImport(page);

  await pickFile(page, densePdf);
  const compactedImage = await readPlanImage(page);
  expect(warnings).toEqual([]);

  await tapButton(page, "Back");
  await pickFile(
    page,
    toPdfFile(Buffer.concat([densePdf.buffer, Buffer.from("\n9 0 obj ) endobj")])),
  );
  const fallbackImage = await readPlanImage(page);
  expect(warnings).toHaveLength(1);
  expect(await measureImageDifference(compactedImage, fallbackImage)).toBeLessThan(0.1);
});

test("white lines on a transparent background are stored black on white", async ({ page }) => {
  const drawRoom = (color: string) =>
    toPhotoFile(
      sharp(
        Buffer.from(
          `<svg width="400" height="300"><path d="M50 50H350V250H50Z" fill="none" stroke="${color}" stroke-width="10"/></svg>`,
        ),
      ),
      "png",
    );
  await openImport(page);

  await pickFile(page, await drawRoom("white"));

  const { buffer: expected } = await drawRoom("black");
  expect(await measureImageDifference(await readPlanImage(page), expected)).toBeLessThan(1);
});

test("a worker page that hangs is reported and restarted", async ({ page }) => {
  const photo = await toPhotoFile(rasterizeSample(600));
  await page.clock.install();
  await openImport(page);
  await hangWorkerPage(page);

  await pickFile(page, photo);
  await expect(page.getByText("Preparing the picture…")).toBeVisible();
  for (let second = 0; second < TIMEOUT_SECONDS; second++) await page.clock.fastForward(1000);
  await expectRefusal(page, "took too long");

  await pickFile(page, photo);
  await expectHeading(page, "Set north");
});

test("opening can be cancelled, and the next file opens", async ({ page }) => {
  await openImport(page);
  await hangWorkerPage(page);
  await pickFile(page, await toPhotoFile(rasterizeSample(600)));
  await expect(page.getByText("Preparing the picture…")).toBeVisible();

  await tapButton(page, "Cancel");
  await expect(getButton(page, "Try the sample flat")).toBeVisible();
  await expect(page.getByText("Couldn't open this file")).toBeHidden();

  await tapButton(page, "Try the sample flat");
  await expectHeading(page, "Set north");
});
