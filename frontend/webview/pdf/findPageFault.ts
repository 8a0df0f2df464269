import { PDFDict, type PDFPage, type PDFRawStream } from "@cantoo/pdf-lib";
import { getSum } from "@roomrose/core/math/statistics";
import type { WorkerErrorCode } from "../../lib/imageWorker/workerError";
import { getContentStreams, getGlyphStreams, getImageStreams, isDensePage } from "./pageObjects";
import {
  countPixels,
  getEntry,
  hasOversizedInlineImage,
  listValues,
  loadPdf,
  readText,
} from "./pdfObjects";
import { isContentIntact, isImageIntact } from "./streamIntegrity";

export type PageFault = Extract<WorkerErrorCode, "unparseable" | "damagedImage" | "oversized">;

/** A plan is still usable when an icon or a small logo beside it is damaged. */
const MAX_DAMAGED_PIXELS = 100_000;
const DRAWN_NAME_PATTERN = /\/[^\s/]+(?=\s+Do)/g;

/** Some writers list the images of all pages in the resources of each. */
function getDrawnImages(page: PDFPage): PDFRawStream[] {
  const images = getImageStreams(page);
  const objects = getEntry(page.node.Resources(), "XObject");
  // The text of a dense page would take tens of megabytes.
  if (images.length === 0 || isDensePage(page) || !(objects instanceof PDFDict)) return images;
  const drawnNames = new Set(
    getContentStreams(page).flatMap((stream) => readText(stream).match(DRAWN_NAME_PATTERN) ?? []),
  );
  const unusedObjects = new Set(listValues(objects));
  for (const name of objects.keys()) {
    if (drawnNames.has(String(name))) unusedObjects.delete(objects.lookup(name));
  }
  return images.filter((image) => !unusedObjects.has(image));
}

/**
 * Finds what a rendering would lack. PDF.js and PDFium draw as much of a damaged stream as they can,
 * and report no error. `pageNumber` is one-based.
 */
export async function findPageFault(
  file: ArrayBuffer | Uint8Array,
  pageNumber: number,
): Promise<PageFault | null> {
  const page = (await loadPdf(file)).getPage(pageNumber - 1);
  if (!getContentStreams(page).every(isContentIntact)) return "unparseable";
  const damagedImages = getDrawnImages(page).filter((image) => !isImageIntact(image));
  if (getSum(damagedImages.map(countPixels)) > MAX_DAMAGED_PIXELS) return "damagedImage";
  // PDF.js drops such a glyph without the warning that it gives for other inline images.
  return getGlyphStreams(page).some(hasOversizedInlineImage) ? "oversized" : null;
}
