import {
  ParseSpeeds,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  type PDFPage,
  type PDFRawStream,
} from "@cantoo/pdf-lib";
import { hasJpegMarker, PROGRESSIVE_FRAME } from "@roomrose/core/imaging/jpegMarkers";
import {
  MAX_SCAN_PIXELS,
  MIN_DENSE_PAGE_BYTES,
  MIN_LARGE_SCAN_PIXELS,
} from "@roomrose/core/imaging/limits";
import { getSum } from "@roomrose/core/math/statistics";
import { getContentStreams, getFonts, getImageStreams } from "./pageObjects";

/** What dominates the memory that it takes to render a page. */
export type PageKind =
  "plain" | "dense" | "largeScan" | "largeScanWithDeviceFonts" | "oversizedScan";

const FONT_FILE_KEYS = ["FontFile", "FontFile2", "FontFile3"];

function getNumber({ dict }: PDFRawStream, key: string): number {
  const value = dict.lookup(PDFName.of(key));
  return value instanceof PDFNumber ? value.asNumber() : 0;
}

function countPixels(image: PDFRawStream): number {
  return getNumber(image, "Width") * getNumber(image, "Height");
}

function getPixelLimit(image: PDFRawStream): number {
  const isStencil = image.dict.lookup(PDFName.of("ImageMask")) === PDFBool.True;
  if (isStencil || getNumber(image, "BitsPerComponent") === 1) return MAX_SCAN_PIXELS.bilevel;
  const isProgressive = hasJpegMarker(image.getContents(), PROGRESSIVE_FRAME);
  return isProgressive ? MAX_SCAN_PIXELS.progressiveJpeg : MAX_SCAN_PIXELS.other;
}

/** True for a composite font, as Chinese text has, whose glyphs are not in the file. */
function isDeviceFont(font: PDFDict): boolean {
  const descriptor = font
    .lookupMaybe(PDFName.of("DescendantFonts"), PDFArray)
    ?.lookupMaybe(0, PDFDict)
    ?.lookupMaybe(PDFName.of("FontDescriptor"), PDFDict);
  return descriptor !== undefined && !FONT_FILE_KEYS.some((key) => descriptor.has(PDFName.of(key)));
}

function classifyPage(page: PDFPage): PageKind {
  const images = getImageStreams(page);
  if (images.some((image) => countPixels(image) > getPixelLimit(image))) return "oversizedScan";
  // Some scanners store a page as many strips.
  if (getSum(images.map(countPixels)) >= MIN_LARGE_SCAN_PIXELS) {
    return getFonts(page).some(isDeviceFont) ? "largeScanWithDeviceFonts" : "largeScan";
  }
  const byteCounts = getContentStreams(page).map((stream) => stream.getContentsSize());
  return getSum(byteCounts) >= MIN_DENSE_PAGE_BYTES ? "dense" : "plain";
}

/** Returns the kind of each page in order, without decoding any drawing or image. */
export async function classifyPages(file: ArrayBuffer | Uint8Array): Promise<PageKind[]> {
  const pdf = await PDFDocument.load(file, {
    password: "",
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  return pdf.getPages().map(classifyPage);
}
