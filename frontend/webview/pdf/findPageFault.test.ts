import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import {
  DAMAGE_CASES,
  drawScan,
  encodeGroup4,
  SCAN_SIZE,
} from "@roomrose/core/testing/imageDataFixtures";
import { constants, deflateSync } from "node:zlib";
import { findPageFault } from "./findPageFault";

const RGB = { ColorSpace: "DeviceRGB", BitsPerComponent: 8 };
const DRAWING = Array.from({ length: 500 }, (_, index) => `${index} 0 m 0 ${index} l S`).join("\n");

async function findFault(imageData: Buffer, entries: object, content = deflateSync("/Scan Do")) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage();
  const size = { Width: SCAN_SIZE.width, Height: SCAN_SIZE.height };
  const image = context.stream(new Uint8Array(imageData), {
    Subtype: "Image",
    ...size,
    ...entries,
  });
  node.setXObject(PDFName.of("Scan"), context.register(image));
  const contentStream = context.stream(new Uint8Array(content), { Filter: "FlateDecode" });
  node.set(PDFName.Contents, context.register(contentStream));
  return findPageFault(await pdf.save(), 1);
}

const encodeJpeg = () => drawScan().jpeg().toBuffer();
const encodeFlate = async () => deflateSync(await drawScan().raw().toBuffer());

describe.each([
  { kind: "JPEG", encodeScan: encodeJpeg, entries: { ...RGB, Filter: "DCTDecode" } },
  { kind: "Flate", encodeScan: encodeFlate, entries: { ...RGB, Filter: "FlateDecode" } },
  {
    kind: "CCITT",
    encodeScan: encodeGroup4,
    entries: { Filter: ["CCITTFaxDecode"], DecodeParms: [{ K: -1, Columns: SCAN_SIZE.width }] },
  },
])("a $kind scan", ({ encodeScan, entries }) => {
  test("has no fault", async () => {
    expect(await findFault(await encodeScan(), entries)).toBeNull();
  });

  test("has no fault when other bytes follow it", async () => {
    const data = Buffer.concat([await encodeScan(), Buffer.alloc(200_000, "\r\n")]);
    expect(await findFault(data, entries)).toBeNull();
  });

  test.each(DAMAGE_CASES)("that $damage is damaged", async ({ applyDamage }) => {
    expect(await findFault(applyDamage(await encodeScan()), entries)).toBe("damagedImage");
  });
});

test.each(["JBIG2Decode", "JPXDecode"])("text in place of %s data is damaged", async (Filter) => {
  expect(await findFault(Buffer.from(DRAWING), { Filter })).toBe("damagedImage");
});

test("a Flate scan with no checksum has no fault", async () => {
  const data = (await encodeFlate()).subarray(0, -4);
  expect(await findFault(data, { ...RGB, Filter: "FlateDecode" })).toBeNull();
});

test.each([
  { keptShare: 1, expected: null },
  { keptShare: 0.5, expected: "damagedImage" },
])("$keptShare of a JPEG inside Flate gives $expected", async ({ keptShare, expected }) => {
  const data = deflateSync(await encodeJpeg());
  const entries = { Filter: ["FlateDecode", "DCTDecode"] };
  expect(await findFault(data.subarray(0, keptShare * data.length), entries)).toBe(expected);
});

test("a damaged logo is no fault", async () => {
  const entries = { Filter: "DCTDecode", Width: 300, Height: 100 };
  expect(await findFault(Buffer.alloc(0), entries)).toBeNull();
});

test("a damaged scan that the page lists but doesn't draw is no fault", async () => {
  const content = deflateSync("/Scan2 Do");
  expect(await findFault(Buffer.alloc(0), { Filter: "DCTDecode" }, content)).toBeNull();
});

test("a drawing that was flushed but not finished is no fault", async () => {
  const content = deflateSync(DRAWING, { finishFlush: constants.Z_SYNC_FLUSH });
  expect(await findFault(await encodeJpeg(), { Filter: "DCTDecode" }, content)).toBeNull();
});

test("a truncated drawing is unparseable", async () => {
  const content = deflateSync(DRAWING).subarray(0, -100);
  expect(await findFault(await encodeJpeg(), { Filter: "DCTDecode" }, content)).toBe("unparseable");
});

test.each([
  { sidePx: 60, expected: null },
  { sidePx: 7000, expected: "oversized" },
])(
  "a glyph with an inline image of $sidePx pixels gives $expected",
  async ({ sidePx, expected }) => {
    const pdf = await PDFDocument.create();
    const { context } = pdf;
    const glyph = context.register(context.stream(`BI /IM true /W ${sidePx} /H ${sidePx} ID 0 EI`));
    const font = context.obj({ Subtype: "Type3", CharProcs: { a: glyph } });
    pdf.addPage().node.setFontDictionary(PDFName.of("Glyphs"), context.register(font));
    expect(await findPageFault(await pdf.save(), 1)).toBe(expected);
  },
);
