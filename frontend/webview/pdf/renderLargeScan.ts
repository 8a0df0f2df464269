import type { Framing } from "@roomrose/core/imaging/framing";
import { toByteArray } from "base64-js";
import { sendHeartbeat } from "../bridge";
import { drawPixels } from "../canvas";
import { createScriptUrl, readDataBlock } from "../dataBlocks";
import type { PdfiumRequest } from "./pdfium.worker";
import { requestFromWorker } from "./workers";

const PDFIUM_URL = createScriptUrl("pdfium.worker.js");

let gzippedWasm: Blob | null = null;

/**
 * Renders with PDFium, which scales an image down row by row as it decodes it. PDF.js holds the
 * whole image, at 8 to 16 bytes a pixel. `framing.quad` must be axis-aligned.
 */
export async function renderLargeScan(
  file: Blob,
  pageNumber: number,
  framing: Framing,
  { omitText = false } = {},
): Promise<HTMLCanvasElement> {
  gzippedWasm ??= new Blob([
    toByteArray(readDataBlock("pdfium.wasm.gz")) as Uint8Array<ArrayBuffer>,
  ]);
  sendHeartbeat();
  const pixels = await requestFromWorker<PdfiumRequest, ImageDataArray>(PDFIUM_URL, {
    gzippedWasm,
    file,
    pageNumber,
    framing,
    omitText,
  });
  return drawPixels(pixels, framing.size);
}
