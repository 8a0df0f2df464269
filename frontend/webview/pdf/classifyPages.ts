import { PDFBool, type PDFPage, type PDFRawStream } from "@cantoo/pdf-lib";
import { hasJpegMarker, PROGRESSIVE_FRAME } from "@roomrose/core/imaging/jpegMarkers";
import { MAX_SCAN_PIXELS, MIN_LARGE_SCAN_PIXELS } from "@roomrose/core/imaging/limits";
import { getSum } from "@roomrose/core/math/statistics";
import {
  getCompositeFontDescriptors,
  getContentStreams,
  getImageStreams,
  isDensePage,
} from "./pageObjects";
import { countPixels, getEntry, getNumber, hasOversizedInlineImage, loadPdf } from "./pdfObjects";

/** What dominates the memory that it takes to render a page. */
export type PageKind =
  "plain" | "dense" | "largeScan" | "largeScanWithDeviceFonts" | "oversizedScan";

const FONT_FILE_KEYS = ["FontFile", "FontFile2", "FontFile3"];

function getPixelLimit(image: PDFRawStream): number {
  const isStencil = getEntry(image, "ImageMask") === PDFBool.True;
  if (isStencil || getNumber(image, "BitsPerComponent") === 1) return MAX_SCAN_PIXELS.bilevel;
  const isProgressive = hasJpegMarker(image.getContents(), PROGRESSIVE_FRAME);
  return isProgressive ? MAX_SCAN_PIXELS.progressiveJpeg : MAX_SCAN_PIXELS.other;
}

/** True when the glyphs of a composite font, as Chinese text has, are not in the file. */
function needsDeviceFonts(page: PDFPage): boolean {
  return getCompositeFontDescriptors(page).some(
    (descriptor) => !FONT_FILE_KEYS.some((key) => getEntry(descriptor, key)),
  );
}

function classifyPage(page: PDFPage): PageKind {
  const images = getImageStreams(page);
  if (images.some((image) => countPixels(image) > getPixelLimit(image))) return "oversizedScan";
  // Some scanners store a page as many strips.
  if (getSum(images.map(countPixels)) >= MIN_LARGE_SCAN_PIXELS) {
    // PDFium has no counterpart of the option that limits inline images in PDF.js.
    if (getContentStreams(page).some(hasOversizedInlineImage)) return "oversizedScan";
    return needsDeviceFonts(page) ? "largeScanWithDeviceFonts" : "largeScan";
  }
  return isDensePage(page) ? "dense" : "plain";
}

/** Returns the kind of each page in order, without decoding any drawing or image. */
export async function classifyPages(file: ArrayBuffer | Uint8Array): Promise<PageKind[]> {
  return (await loadPdf(file)).getPages().map(classifyPage);
}
