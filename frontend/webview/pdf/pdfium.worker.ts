import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";
import type { Framing } from "@roomrose/core/imaging/framing";
import { getSourcePlacement } from "@roomrose/core/imaging/sourcePlacement";
import { serveRequest } from "./workers";

export interface PdfiumRequest {
  readonly gzippedWasm: Blob;
  readonly file: Blob;
  /** One-based. */
  readonly pageNumber: number;
  /** Its quad must be axis-aligned. */
  readonly framing: Framing;
  /** Leaves out text and markup. */
  readonly omitText: boolean;
}

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_RENDER_LIMITEDIMAGECACHE = 0x200;
const FPDF_PRINTING = 0x800;
/** RGBA output of what would print, as PDF.js draws the other pages. */
const RENDER_FLAGS = FPDF_REVERSE_BYTE_ORDER | FPDF_RENDER_LIMITEDIMAGECACHE | FPDF_PRINTING;
const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const OPAQUE_WHITE = 0xffffffff;

// Nothing in this file frees what it allocates, because the worker serves one request.

async function loadPdfium(gzippedWasm: Blob): Promise<WrappedPdfiumModule> {
  const wasmStream = gzippedWasm.stream().pipeThrough(new DecompressionStream("gzip"));
  const api = await init({
    wasmBinary: await new Response(wasmStream).arrayBuffer(),
    // The default resolves against `import.meta.url`, which a classic worker does not have.
    locateFile: (fileName) => fileName,
  });
  api.PDFiumExt_Init();
  return api;
}

/** Returns the page's handle. */
async function loadPage(api: WrappedPdfiumModule, file: Blob, pageNumber: number): Promise<number> {
  const filePointer = api.pdfium.wasmExports.malloc(file.size);
  api.pdfium.HEAPU8.set(new Uint8Array(await file.arrayBuffer()), filePointer);
  const page = api.FPDF_LoadPage(
    api.FPDF_LoadMemDocument(filePointer, file.size, ""),
    pageNumber - 1,
  );
  if (!page)
    throw new Error(`PDFium failed to load page ${pageNumber}: error ${api.FPDF_GetLastError()}`);
  return page;
}

function hideText(api: WrappedPdfiumModule, object: number): void {
  const type = api.FPDFPageObj_GetType(object);
  if (type === FPDF_PAGEOBJ_TEXT)
    api.FPDFTextObj_SetTextRenderMode(object, FPDF_TEXTRENDERMODE_INVISIBLE);
  if (type !== FPDF_PAGEOBJ_FORM) return;
  for (let index = 0; index < api.FPDFFormObj_CountObjects(object); index++) {
    hideText(api, api.FPDFFormObj_GetObject(object, index));
  }
}

function renderPixels(
  api: WrappedPdfiumModule,
  page: number,
  framing: Framing,
  flags: number,
): Uint8ClampedArray {
  const { size } = framing;
  const { left, top, width, height, quarterTurns } = getSourcePlacement(framing);
  const bitmap = api.FPDFBitmap_Create(size.width, size.height, 0);
  if (!bitmap) throw new Error(`failed to allocate a ${size.width}×${size.height} bitmap`);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, size.width, size.height, OPAQUE_WHITE);
  api.FPDF_RenderPageBitmap(bitmap, page, left, top, width, height, quarterTurns, flags);
  const pixelPointer = api.FPDFBitmap_GetBuffer(bitmap);
  const byteCount = 4 * size.width * size.height;
  return new Uint8ClampedArray(api.pdfium.HEAPU8.subarray(pixelPointer, pixelPointer + byteCount));
}

serveRequest(async ({ gzippedWasm, file, pageNumber, framing, omitText }: PdfiumRequest) => {
  const api = await loadPdfium(gzippedWasm);
  const page = await loadPage(api, file, pageNumber);
  if (!omitText) return renderPixels(api, page, framing, RENDER_FLAGS | FPDF_ANNOT);
  for (let index = 0; index < api.FPDFPage_CountObjects(page); index++) {
    hideText(api, api.FPDFPage_GetObject(page, index));
  }
  return renderPixels(api, page, framing, RENDER_FLAGS);
});
