import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { toByteArray } from "base64-js";
import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { WorkerError } from "../lib/imageWorker/workerError";
import { sendHeartbeat } from "./bridge";
import { createContext, getAffineTransform } from "./canvas";

/** Reads a file that `buildWorkerPage` inlined in the page. */
function readDataBlock(fileName: string): string {
  const text = document.getElementById(fileName)?.textContent;
  if (!text) throw new Error(`${fileName} is not inlined in the page`);
  return text;
}

/** Serves the CMaps, fonts and decoders that PDF.js would otherwise fetch. */
class InlineDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return toByteArray(readDataBlock(filename));
  }
}

// Parsing on a second thread overlaps with painting; each takes seconds on a dense sheet.
const parserScript = new Blob([readDataBlock("pdf.worker.js")], { type: "text/javascript" });
const parser = PDFWorker.create({
  port: new Worker(URL.createObjectURL(parserScript)),
  verbosity: VerbosityLevel.ERRORS,
});

export function rethrowPdfError(error: Error): never {
  const code = error.name === "PasswordException" ? "encrypted" : "unparseable";
  throw new WorkerError(code, error.message);
}

export async function openPdf(file: Blob): Promise<PDFDocumentProxy> {
  return getDocument({
    data: await file.arrayBuffer(),
    worker: parser,
    BinaryDataFactory: InlineDataFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch(rethrowPdfError);
}

/** In points, after the page's own rotation. */
export function getPageSize(page: PDFPageProxy): Size {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

/** `framing.quad` must be axis-aligned. */
export async function renderPage(page: PDFPageProxy, framing: Framing): Promise<HTMLCanvasElement> {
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
  return canvas;
}
