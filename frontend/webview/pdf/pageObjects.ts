import { PDFArray, PDFDict, PDFName, PDFRawStream, type PDFPage } from "@cantoo/pdf-lib";

function isStream(object: unknown): object is PDFRawStream {
  return object instanceof PDFRawStream;
}

function listResources(resources: PDFDict | undefined, category: PDFName): unknown[] {
  const objects = resources?.lookupMaybe(category, PDFDict);
  return objects?.keys().map((name) => objects.lookup(name)) ?? [];
}

function listXObjects(resources: PDFDict | undefined): PDFRawStream[] {
  return listResources(resources, PDFName.XObject).filter(isStream);
}

/** The forms that draw the page's markup. */
function listAppearances({ node }: PDFPage): PDFRawStream[] {
  return (node.Annots()?.asArray() ?? [])
    .map((annotation) => node.context.lookup(annotation))
    .filter((annotation) => annotation instanceof PDFDict)
    .map((annotation) => annotation.lookupMaybe(PDFName.of("AP"), PDFDict)?.lookup(PDFName.of("N")))
    .filter(isStream);
}

/** The objects of `subtype` that `page` can draw, however deeply they are nested in forms. */
function getXObjects(page: PDFPage, subtype: "Form" | "Image"): PDFRawStream[] {
  const objects = new Set([...listXObjects(page.node.Resources()), ...listAppearances(page)]);
  for (const { dict } of objects) {
    const resources = dict.lookupMaybe(PDFName.Resources, PDFDict);
    for (const nestedObject of listXObjects(resources)) objects.add(nestedObject);
  }
  return [...objects].filter(
    ({ dict }) => dict.lookup(PDFName.of("Subtype")) === PDFName.of(subtype),
  );
}

/** The content streams of `page` and of the forms that it can draw. */
export function getContentStreams(page: PDFPage): PDFRawStream[] {
  const contents = page.node.Contents();
  const parts = contents instanceof PDFArray ? contents.asArray() : [contents];
  const ownStreams = parts.map((part) => page.node.context.lookup(part)).filter(isStream);
  return [...new Set([...ownStreams, ...getXObjects(page, "Form")])];
}

/** The images that `page` can draw, and their masks, which can be the larger of the two. */
export function getImageStreams(page: PDFPage): PDFRawStream[] {
  return getXObjects(page, "Image").flatMap((image) => {
    const masks = ["Mask", "SMask"].map((key) => image.dict.lookup(PDFName.of(key)));
    return [image, ...masks.filter(isStream)];
  });
}

/** The font dictionaries of `page` and of the forms that it can draw. */
export function getFonts(page: PDFPage): PDFDict[] {
  const formResources = getXObjects(page, "Form").map(({ dict }) =>
    dict.lookupMaybe(PDFName.Resources, PDFDict),
  );
  return [page.node.Resources(), ...formResources]
    .flatMap((resources) => listResources(resources, PDFName.Font))
    .filter((font) => font instanceof PDFDict);
}
