import { PDFName, type PDFPage, type PDFRawStream } from "@cantoo/pdf-lib";
import { MIN_DENSE_PAGE_BYTES } from "@roomrose/core/imaging/limits";
import { getSum } from "@roomrose/core/math/statistics";
import { getEntry, isStream, listItems, listValues } from "./pdfObjects";

/** Images, forms, patterns, fonts and the forms of soft masks. */
function listDrawables(resources: unknown): unknown[] {
  const listCategory = (category: string): unknown[] => listValues(getEntry(resources, category));
  return [
    ...["XObject", "Pattern", "Font"].flatMap(listCategory),
    ...listCategory("ExtGState").map((state) => getEntry(state, "SMask", "G")),
  ];
}

/** The forms that draw the page's markup. An annotation has one, or one for each of its states. */
function listAppearances({ node }: PDFPage): unknown[] {
  return listItems(getEntry(node, "Annots"))
    .map((annotation) => getEntry(annotation, "AP", "N"))
    .flatMap((appearance) => (isStream(appearance) ? [appearance] : listValues(appearance)));
}

/** The objects of `subtype` that `page` can draw, however deeply they are nested. */
function getDrawables(page: PDFPage, subtype: "Form" | "Image" | "Type0"): unknown[] {
  const resources = page.node.context.lookup(page.node.getInheritableAttribute(PDFName.Resources));
  const objects = new Set([...listDrawables(resources), ...listAppearances(page)]);
  const visitedResources = new Set<unknown>([resources]);
  for (const object of objects) {
    const ownResources = getEntry(object, "Resources");
    // Thousands of forms can share one dictionary.
    if (visitedResources.has(ownResources)) continue;
    visitedResources.add(ownResources);
    for (const nestedObject of listDrawables(ownResources)) objects.add(nestedObject);
  }
  return [...objects].filter((object) => getEntry(object, "Subtype") === PDFName.of(subtype));
}

/** The content streams of `page` and of the forms that it can draw. */
export function getContentStreams(page: PDFPage): PDFRawStream[] {
  const ownStreams = listItems(getEntry(page.node, "Contents"));
  return [...new Set([...ownStreams, ...getDrawables(page, "Form")])].filter(isStream);
}

export function isDensePage(page: PDFPage): boolean {
  const byteCounts = getContentStreams(page).map((stream) => stream.getContentsSize());
  return getSum(byteCounts) >= MIN_DENSE_PAGE_BYTES;
}

/** The images that `page` can draw, and their masks, which can be the larger of the two. */
export function getImageStreams(page: PDFPage): PDFRawStream[] {
  return getDrawables(page, "Image")
    .flatMap((image) => [image, getEntry(image, "Mask"), getEntry(image, "SMask")])
    .filter(isStream);
}

/** The descriptors of the composite fonts that `page` can draw with. */
export function getCompositeFontDescriptors(page: PDFPage): unknown[] {
  return getDrawables(page, "Type0")
    .flatMap((font) => listItems(getEntry(font, "DescendantFonts")))
    .flatMap((font) => getEntry(font, "FontDescriptor") ?? []);
}
