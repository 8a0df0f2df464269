import { decodePDFRawStream, PDFName, type PDFRawStream } from "@cantoo/pdf-lib";
import { joinStrokes } from "@roomrose/core/imaging/joinStrokes";
import { getContentStreams } from "./pageObjects";
import { loadPdf } from "./pdfObjects";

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
 * Returns the whole PDF. `pageNumber` is one-based.
 */
export async function compactPage(
  file: ArrayBuffer | Uint8Array,
  pageNumber: number,
): Promise<Uint8Array> {
  const pdf = await loadPdf(file, { throwOnInvalidObject: true });
  getContentStreams(pdf.getPage(pageNumber - 1)).forEach(compactStream);
  return pdf.save({
    useObjectStreams: false,
    objectsPerTick: Infinity,
    updateFieldAppearances: false,
  });
}
