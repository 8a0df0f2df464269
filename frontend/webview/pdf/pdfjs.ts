import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { MAX_SCAN_PIXELS } from "@roomrose/core/imaging/limits";
import { toByteArray } from "base64-js";
import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { WorkerError } from "../../lib/imageWorker/workerError";
import { sendHeartbeat } from "../bridge";
import { createContext, getAffineTransform, releaseRaster } from "../canvas";
import { readDataBlock } from "../dataBlocks";
import type { ParserMessage } from "./pdfjs.worker";

/** Serves the CMaps, fonts and decoders that PDF.js would otherwise fetch. */
class InlineDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return toByteArray(readDataBlock(filename));
  }
}

function rethrowPdfError(error: Error): never {
  const code = error.name === "PasswordException" ? "encrypted" : "unparseable";
  throw new WorkerError(code, error.message);
}

/**
 * `parser` runs PDF.js's worker script, and takes ownership of `data`. Images with more pixels than
 * `maxImageSize` are not drawn.
 */
export function openPdf(
  data: ArrayBuffer | Uint8Array,
  parser: Worker,
  maxImageSize = MAX_SCAN_PIXELS.inline,
): Promise<PDFDocumentProxy> {
  return getDocument({
    data,
    worker: PDFWorker.create({ port: parser, verbosity: VerbosityLevel.WARNINGS }),
    BinaryDataFactory: InlineDataFactory,
    maxImageSize,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch(rethrowPdfError);
}

/** A portfolio holds other files, behind a cover page that asks for another PDF reader. */
export async function isPortfolio(pdf: PDFDocumentProxy): Promise<boolean> {
  const { info } = await pdf.getMetadata().catch(rethrowPdfError);
  return "IsCollectionPresent" in info && info.IsCollectionPresent === true;
}

/** In points, after the page's own rotation. */
export async function measurePage(pdf: PDFDocumentProxy, pageNumber: number): Promise<Size> {
  const page = await pdf.getPage(pageNumber).catch(rethrowPdfError);
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

/** `framing.quad` must be axis-aligned. */
export async function renderPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  framing: Framing,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber).catch(rethrowPdfError);
  const { canvas } = createContext(framing.size);
  const viewport = page.getViewport({ scale: 1 });
  const { a, b, c, d, e, f } = getAffineTransform(viewport, framing);
  // Rounding to whole pixels leaves the x and y scales slightly unequal, and PDF.js then copies
  // every path that it strokes.
  const scale = Math.min(Math.hypot(a, b), Math.hypot(c, d));
  const transform = [...[a, b, c, d].map((value) => Math.round(value / scale) * scale), e, f];
  // The display intent waits for animation frames, which a worker page never gets.
  const task = page.render({ canvas, viewport, transform, intent: "print" });
  task.onContinue = (continueRendering: () => void) => {
    sendHeartbeat();
    continueRendering();
  };
  await task.promise.catch(rethrowPdfError);
  page.cleanup();
  return canvas;
}

/** Like `renderPage`, but rejects when `parser` leaves out an image for its size. */
export async function renderPageWithAllImages(
  pdf: PDFDocumentProxy,
  parser: Worker,
  pageNumber: number,
  framing: Framing,
): Promise<HTMLCanvasElement> {
  let isImageDropped = false;
  const handleMessage = ({ data }: MessageEvent<ParserMessage>): void => {
    if (data.isImageDropped) isImageDropped = true;
  };
  parser.addEventListener("message", handleMessage);
  const canvas = await renderPage(pdf, pageNumber, framing).finally(() =>
    parser.removeEventListener("message", handleMessage),
  );
  if (!isImageDropped) return canvas;
  releaseRaster(canvas);
  throw new WorkerError("oversized", `an image on page ${pageNumber} exceeds maxImageSize`);
}
