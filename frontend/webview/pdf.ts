import type { Framing } from "@roomrose/core/imaging/framing";
import type { Size } from "@roomrose/core/tracing/raster/raster";
import { toByteArray } from "base64-js";
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";
// Sets `globalThis.pdfjsWorker`, so PDF.js parses in this page and loads no worker script.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { WorkerError } from "../lib/imageWorker/WorkerError";
import { sendHeartbeat } from "./bridge";
import { createContext, getAffineTransform } from "./canvas";

/** Serves the CMaps, fonts and decoders that `buildWorkerPage` inlines as base64 data blocks. */
class InlineDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = document.getElementById(filename)?.textContent;
    if (!base64) throw new Error(`PDF.js resource ${filename} is not inlined in the page`);
    return toByteArray(base64);
  }
}

export function rethrowPdfError(error: Error): never {
  const code = error.name === "PasswordException" ? "encrypted" : "unparseable";
  throw new WorkerError(code, error.message);
}

export async function openPdf(file: Blob): Promise<PDFDocumentProxy> {
  return getDocument({
    data: await file.arrayBuffer(),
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

/** `framing.quad` must be a parallelogram. */
export async function renderPage(page: PDFPageProxy, framing: Framing): Promise<HTMLCanvasElement> {
  const { canvas } = createContext(framing.size);
  const viewport = page.getViewport({ scale: 1 });
  const { a, b, c, d, e, f } = getAffineTransform(viewport, framing);
  // The display intent waits for animation frames, which a hidden page never gets.
  const task = page.render({ canvas, viewport, transform: [a, b, c, d, e, f], intent: "print" });
  task.onContinue = (continueRendering: () => void) => {
    sendHeartbeat();
    continueRendering();
  };
  await task.promise.catch(rethrowPdfError);
  return canvas;
}
