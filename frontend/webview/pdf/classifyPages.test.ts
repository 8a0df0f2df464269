import { PDFDocument, PDFName, type PDFContext, type PDFRef } from "@cantoo/pdf-lib";
import { MIN_DENSE_PAGE_BYTES } from "@roomrose/core/imaging/limits";
import sharp from "sharp";
import { classifyPages } from "./classifyPages";

/** The image's data need not match its size, since none is decoded. */
function addImage(context: PDFContext, megapixels: number, entries = {}, data = new Uint8Array()) {
  const size = { Width: 1000 * megapixels, Height: 1000 };
  return context.register(context.stream(data, { Subtype: "Image", ...size, ...entries }));
}

function addOversizedScanOwner(context: PDFContext) {
  const Resources = { XObject: { Scan: addImage(context, 301) } };
  return context.register(context.stream("/Scan Do", { Resources }));
}

async function classifyPageWith(addObjects: (context: PDFContext) => PDFRef[]) {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage();
  addObjects(pdf.context).forEach((ref, index) => node.setXObject(PDFName.of(`X${index}`), ref));
  return (await classifyPages(await pdf.save()))[0];
}

test("a page with much drawing is dense, and its neighbour is not", async () => {
  const pdf = await PDFDocument.create();
  const content = pdf.context.stream(new Uint8Array(MIN_DENSE_PAGE_BYTES));
  pdf.addPage();
  pdf.addPage().node.set(PDFName.Contents, pdf.context.register(content));
  expect(await classifyPages(await pdf.save())).toEqual(["plain", "dense"]);
});

test.each([
  [12, { BitsPerComponent: 8 }, "plain"],
  [13, { BitsPerComponent: 8 }, "largeScan"],
  [300, { BitsPerComponent: 8 }, "largeScan"],
  [301, { BitsPerComponent: 8 }, "oversizedScan"],
  [650, { BitsPerComponent: 1 }, "largeScan"],
  [650, { ImageMask: true }, "largeScan"],
  [651, { BitsPerComponent: 1 }, "oversizedScan"],
])("an image of %i megapixels with %j makes a page %s", async (megapixels, entries, expected) => {
  expect(await classifyPageWith((context) => [addImage(context, megapixels, entries)])).toBe(
    expected,
  );
});

test.each([
  { progressive: false, expected: "largeScan" },
  { progressive: true, expected: "oversizedScan" },
])(
  "a JPEG of 51 megapixels is $expected when progressive is $progressive",
  async ({ progressive, expected }) => {
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } });
    const jpeg = new Uint8Array(await picture.jpeg({ progressive }).toBuffer());
    expect(await classifyPageWith((context) => [addImage(context, 51, {}, jpeg)])).toBe(expected);
  },
);

test("strips count together", async () => {
  const kind = await classifyPageWith((context) => [addImage(context, 7), addImage(context, 7)]);
  expect(kind).toBe("largeScan");
});

test("the large mask of a small image counts", async () => {
  const kind = await classifyPageWith((context) => [
    addImage(context, 1, { Mask: addImage(context, 70, { ImageMask: true }) }),
  ]);
  expect(kind).toBe("largeScan");
});

test("an image inside a form counts", async () => {
  const kind = await classifyPageWith((context) => {
    const Resources = { XObject: { Scan: addImage(context, 70) } };
    return [context.register(context.stream("/Scan Do", { Subtype: "Form", Resources }))];
  });
  expect(kind).toBe("largeScan");
});

test.each([
  { owner: "a pattern", createResources: (form: PDFRef) => ({ Pattern: { Tile: form } }) },
  {
    owner: "a soft mask",
    createResources: (form: PDFRef) => ({ ExtGState: { Fade: { SMask: { G: form } } } }),
  },
  { owner: "a Type 3 font", createResources: (font: PDFRef) => ({ Font: { Glyphs: font } }) },
])("an image in the resources of $owner counts", async ({ createResources }) => {
  const pdf = await PDFDocument.create();
  const resources = createResources(addOversizedScanOwner(pdf.context));
  pdf.addPage().node.set(PDFName.Resources, pdf.context.obj(resources));
  expect(await classifyPages(await pdf.save())).toEqual(["oversizedScan"]);
});

test("an inline image above its limit counts beside a large scan", async () => {
  const kind = await classifyPageWith((context) => {
    const form = context.stream("BI /W 7000 /H 7000 ID 0 EI", { Subtype: "Form" });
    return [addImage(context, 70), context.register(form)];
  });
  expect(kind).toBe("oversizedScan");
});

test("an image in one state of an annotation counts", async () => {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const stamp = context.obj({ AS: "On", AP: { N: { On: addOversizedScanOwner(context) } } });
  pdf.addPage().node.addAnnot(context.register(stamp));
  expect(await classifyPages(await pdf.save())).toEqual(["oversizedScan"]);
});

test.each([
  { isEmbedded: true, expected: "largeScan" },
  { isEmbedded: false, expected: "largeScanWithDeviceFonts" },
])(
  "a Chinese font, embedded: $isEmbedded, makes a scan $expected",
  async ({ isEmbedded, expected }) => {
    const kind = await classifyPageWith((context) => {
      const FontDescriptor = isEmbedded ? { FontFile2: context.register(context.stream("")) } : {};
      const Font = { Song: { Subtype: "Type0", DescendantFonts: [{ FontDescriptor }] } };
      const form = context.stream("", { Subtype: "Form", Resources: { Font } });
      return [addImage(context, 70), context.register(form)];
    });
    expect(kind).toBe(expected);
  },
);
