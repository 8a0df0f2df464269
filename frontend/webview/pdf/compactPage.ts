import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { joinStrokes } from "@roomrose/core/imaging/joinStrokes";
import { MIN_DENSE_PAGE_BYTES } from "@roomrose/core/imaging/limits";
import { getSum } from "@roomrose/core/math/statistics";

export interface CompactionRequest {
  readonly file: Blob;
  /** One-based. */
  readonly pageNumber: number;
}

export interface CompactionResult {
  /** Every page that is worth compacting, so that the caller need not ask about the others. */
  readonly densePageNumbers: readonly number[];
  /** The whole PDF with the requested page compacted, or null when that page is not dense. */
  readonly bytes: Uint8Array | null;
}

function isStream(object: unknown): object is PDFRawStream {
  return object instanceof PDFRawStream;
}

function getForms(resources: PDFDict | undefined): PDFRawStream[] {
  const objects = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  return (objects?.keys() ?? [])
    .map((name) => objects?.lookup(name))
    .filter(isStream)
    .filter(({ dict }) => dict.lookup(PDFName.of("Subtype")) === PDFName.of("Form"));
}

/** The content streams of `page` and of the forms that it can draw, however deeply nested. */
function getContentStreams({ node }: PDFPage): PDFRawStream[] {
  const contents = node.Contents();
  const parts = contents instanceof PDFArray ? contents.asArray() : [contents];
  const streams = new Set([
    ...parts.map((part) => node.context.lookup(part)).filter(isStream),
    ...getForms(node.Resources()),
  ]);
  for (const { dict } of streams) {
    for (const form of getForms(dict.lookupMaybe(PDFName.Resources, PDFDict))) streams.add(form);
  }
  return [...streams];
}

function isDensePage(page: PDFPage): boolean {
  const byteCounts = getContentStreams(page).map((stream) => stream.getContentsSize());
  return getSum(byteCounts) >= MIN_DENSE_PAGE_BYTES;
}

/** pdf-lib inflates a stream without reversing its predictor. A value of 1 means none. */
function hasPredictor({ dict }: PDFRawStream): boolean {
  return /\/Predictor (?!1\s)/.test(String(dict.lookup(PDFName.of("DecodeParms"))));
}

function compactStream(stream: PDFRawStream): void {
  if (stream.getContentsSize() === 0 || hasPredictor(stream)) return;
  stream.updateContents(joinStrokes(decodePDFRawStream(stream).decode()));
  stream.dict.delete(PDFName.of("Filter"));
  stream.dict.delete(PDFName.of("DecodeParms"));
}

/**
 * CAD programs write each line as a path of its own, and PDF.js holds about 2.5 KB for each path
 * until the page is drawn. Joining them makes that cost a small part of the total.
 */
export async function compactPage(
  file: ArrayBuffer | Uint8Array,
  pageNumber: number,
): Promise<CompactionResult> {
  const pdf = await PDFDocument.load(file, {
    password: "",
    parseSpeed: ParseSpeeds.Fastest,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
  const pages = pdf.getPages();
  const densePageNumbers = pages.flatMap((page, index) => (isDensePage(page) ? [index + 1] : []));
  if (!densePageNumbers.includes(pageNumber)) return { densePageNumbers, bytes: null };

  getContentStreams(pages[pageNumber - 1]).forEach(compactStream);
  const bytes = await pdf.save({
    useObjectStreams: false,
    objectsPerTick: Infinity,
    updateFieldAppearances: false,
  });
  return { densePageNumbers, bytes };
}
