import { degrees, drawObject, PDFDocument, PDFName, PDFString } from "@cantoo/pdf-lib";
import { getMean } from "@roomrose/core/math/statistics";
import { createPhoto, projectSheet } from "@roomrose/core/testing/photoFixtures";
import { getImageStreams } from "@roomrose/frontend/webview/pdf/pageObjects";
import { readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

export interface TestFile {
  readonly name: string;
  readonly mimeType: string;
  readonly buffer: Buffer;
}

const ASSET_DIRECTORY = path.join(__dirname, "../../frontend/assets");

/** A PDF content stream: a 440 by 300 point home with two rooms, in the middle of an A4 page. */
export const TWO_ROOM_DRAWING = "12 w 200 150 440 300 re S 450 150 m 450 450 l S";

/** Hashes that match no password, the empty one included. */
const ENCRYPTION_ENTRIES = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4
  /O <${"ab".repeat(32)}> /U <${"cd".repeat(32)}> >>`;

export function toPdfFile(buffer: Buffer): TestFile {
  return { name: "Harbour Road.pdf", mimeType: "application/pdf", buffer };
}

/** A landscape A4 PDF with one page for each content stream in `drawings`. */
export function createPdf(drawings: readonly string[], { needsPassword = false } = {}): TestFile {
  const pageReferences = drawings.map((_, index) => `${3 + index * 2} 0 R`).join(" ");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /MediaBox [0 0 842 595] /Count ${drawings.length} /Kids [${pageReferences}] >>`,
    ...drawings.flatMap((drawing, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${4 + index * 2} 0 R >>`,
      `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ]),
  ];
  let body = "%PDF-1.4\n";
  let xref = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    xref += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `/Root 1 0 R /Size ${objects.length + 1} ${needsPassword ? ENCRYPTION_ENTRIES : ""}`;
  return toPdfFile(
    Buffer.from(`${body}${xref}trailer\n<< ${trailer} >>\nstartxref\n${body.length}\n%%EOF`),
  );
}

export function readSamplePdf(): Buffer {
  return readFileSync(path.join(ASSET_DIRECTORY, "samplePlan.pdf"));
}

export function rasterizeSample(widthPx: number): sharp.Sharp {
  return sharp(path.join(ASSET_DIRECTORY, "samplePlan.svg")).resize(widthPx);
}

export async function toPhotoFile(
  picture: sharp.Sharp,
  format: "jpeg" | "png" | "webp" | "tiff" = "jpeg",
): Promise<TestFile> {
  const flattened = format === "jpeg" ? picture.flatten({ background: "white" }) : picture;
  const buffer = await flattened.toFormat(format).toBuffer();
  return { name: `IMG_0412.${format}`, mimeType: `image/${format}`, buffer };
}

/** The sample flat as a scanner saves it: a JPEG on tinted paper, on a cropped and rotated page. */
export async function createScannedPdf(
  widthPx: number,
  { progressive = false } = {},
): Promise<TestFile> {
  const scan = rasterizeSample(widthPx)
    .flatten({ background: "white" })
    .linear([1, 0.95, 0.8], [0, 0, 0]);
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(await scan.jpeg({ progressive }).toBuffer());
  const { width, height } = image.scaleToFit(2400, 2400);
  const page = pdf.addPage([width, height]);
  page.drawImage(image, { width, height });
  page.setCropBox(100, 50, width - 100, height - 50);
  page.setRotation(degrees(90));
  return toPdfFile(Buffer.from(await pdf.save()));
}

/** A valid PDF in which the scan on the first page has zeros in place of its data. */
export async function corruptScan({ buffer }: TestFile): Promise<TestFile> {
  const pdf = await PDFDocument.load(buffer);
  const [scan] = getImageStreams(pdf.getPage(0));
  scan.updateContents(new Uint8Array(scan.contents.length));
  return toPdfFile(Buffer.from(await pdf.save()));
}

export async function createPortfolio(): Promise<TestFile> {
  const pdf = await PDFDocument.load(createPdf([TWO_ROOM_DRAWING]).buffer);
  await pdf.attach(readSamplePdf(), "plan.pdf");
  pdf.catalog.set(PDFName.of("Collection"), pdf.context.obj({ Type: "Collection" }));
  return toPdfFile(Buffer.from(await pdf.save()));
}

export function createBlankPhoto(): Promise<TestFile> {
  return toPhotoFile(
    sharp({ create: { width: 800, height: 600, channels: 3, background: "white" } }),
  );
}

/** The sample flat, photographed with the camera tilted by 25°. */
export async function createSlantedPhoto(): Promise<TestFile> {
  const { data, info } = await rasterizeSample(1000)
    .flatten({ background: "#ddd" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sheetCorners = projectSheet(info, { tiltDeg: 25, tiltAxisDeg: 30, rollDeg: 4 });
  const { data: pixels, width, height } = createPhoto({ ...info, data }, sheetCorners);
  return toPhotoFile(sharp(pixels, { raw: { width, height, channels: 4 } }));
}

export async function readGreyLevels(image: sharp.Sharp): Promise<number[]> {
  const thumbnail = image.flatten({ background: "white" }).resize(200, 200, { fit: "fill" });
  return [...(await thumbnail.greyscale().raw().toBuffer())];
}

/** The mean difference between two pictures on white, in grey levels. A string is a path. */
export async function measureImageDifference(
  image: Buffer,
  reference: Buffer | string,
): Promise<number> {
  const actual = await readGreyLevels(sharp(image));
  const expected = await readGreyLevels(sharp(reference));
  return getMean(actual.map((level, index) => Math.abs(level - expected[index])));
}

/** Writes "客厅AB" on the first page in a Chinese font that is not embedded. */
export async function addChineseNote(
  { buffer }: TestFile,
  placement: "markup" | "content",
): Promise<TestFile> {
  const pdf = await PDFDocument.load(buffer);
  const { context } = pdf;
  const BaseFont = "STSong-Light";
  const descendant = {
    Subtype: "CIDFontType0",
    BaseFont,
    CIDSystemInfo: {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of("GB1"),
      Supplement: 2,
    },
    FontDescriptor: { FontName: BaseFont, Flags: 6 },
  };
  const Song = {
    Type: "Font",
    Subtype: "Type0",
    BaseFont,
    Encoding: "UniGB-UCS2-H",
    DescendantFonts: [descendant],
  };
  const bounds = [0, 0, 2400, 1200];
  const appearance = context.stream("BT /Song 500 Tf 300 600 Td <5BA2538500410042> Tj ET", {
    Subtype: "Form",
    BBox: bounds,
    Resources: { Font: { Song } },
  });
  const printFlag = 4;
  const note = context.obj({
    Subtype: "FreeText",
    Rect: bounds,
    F: printFlag,
    AP: { N: context.register(appearance) },
  });
  const page = pdf.getPage(0);
  if (placement === "markup") page.node.addAnnot(context.register(note));
  else page.pushOperators(drawObject(page.node.newXObject("Note", context.register(appearance))));
  return toPdfFile(Buffer.from(await pdf.save()));
}
