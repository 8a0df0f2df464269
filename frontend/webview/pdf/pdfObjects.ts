import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFRawStream,
} from "@cantoo/pdf-lib";
import { MAX_SCAN_PIXELS } from "@roomrose/core/imaging/limits";
import { readDeclaredPixelCount } from "./declaredSize";

export function loadPdf(
  file: ArrayBuffer | Uint8Array,
  { throwOnInvalidObject = false } = {},
): Promise<PDFDocument> {
  return PDFDocument.load(file, {
    password: "",
    parseSpeed: ParseSpeeds.Fastest,
    throwOnInvalidObject,
    updateMetadata: false,
  });
}

export function isStream(object: unknown): object is PDFRawStream {
  return object instanceof PDFRawStream;
}

function getDictionary(object: unknown): PDFDict | undefined {
  if (isStream(object)) return object.dict;
  return object instanceof PDFDict ? object : undefined;
}

/** Follows `keys` through dictionaries and streams. Unlike pdf-lib's lookups, it never throws. */
export function getEntry(object: unknown, ...keys: string[]): unknown {
  return keys.reduce((parent, key) => getDictionary(parent)?.lookup(PDFName.of(key)), object);
}

export function getNumber(object: unknown, key: string, defaultValue = 0): number {
  const value = getEntry(object, key);
  return value instanceof PDFNumber ? value.asNumber() : defaultValue;
}

/** The values of a dictionary. */
export function listValues(object: unknown): unknown[] {
  return object instanceof PDFDict ? object.keys().map((key) => object.lookup(key)) : [];
}

/** For an entry that holds one item or an array of them. */
export function listItems(object: unknown): unknown[] {
  if (object instanceof PDFArray) return object.asArray().map((_, index) => object.lookup(index));
  return object === undefined ? [] : [object];
}

export function countPixels(image: PDFRawStream): number {
  return getNumber(image, "Width") * getNumber(image, "Height");
}

function readText(stream: PDFRawStream): string {
  if (stream.getContentsSize() === 0) return "";
  return new TextDecoder().decode(decodePDFRawStream(stream).decode());
}

export function hasOversizedInlineImage(content: PDFRawStream): boolean {
  const [, ...inlineImages] = readText(content).split(/\bBI\b/);
  return inlineImages.some((image) => readDeclaredPixelCount(image) > MAX_SCAN_PIXELS.inline);
}
