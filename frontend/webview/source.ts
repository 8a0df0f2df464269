import { getPolygonArea } from "@roomrose/core/geometry/polygon";
import type { Size } from "@roomrose/core/geometry/size";
import { scaleToLongSide, type Framing } from "@roomrose/core/imaging/framing";
import { MAX_PLAN_SIDE_PX } from "@roomrose/core/imaging/limits";
import { isAxisAligned, UNIT_QUAD } from "@roomrose/core/imaging/quad";
import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { WorkerError } from "../lib/imageWorker/workerError";
import { drawFraming, releaseRaster, type Raster } from "./canvas";
import { getPageSize, openPdf, renderPage, rethrowPdfError } from "./pdf";

/** Applies the EXIF orientation and the colour profile. */
export function decodePicture(file: Blob): Promise<ImageBitmap> {
  return createImageBitmap(file).catch((error: Error) => {
    throw new WorkerError("unparseable", error.message);
  });
}

/** A picked file. `pageNumber` is one-based for a PDF, and null for a photo. */
export class Source {
  private pdf: PDFDocumentProxy | null = null;
  private cache: { readonly pageNumber: number | null; readonly raster: Raster } | null = null;

  constructor(private readonly file: Blob) {}

  async countPages(): Promise<number> {
    return (await this.getPdf()).numPages;
  }

  async measure(pageNumber: number | null): Promise<Size> {
    if (pageNumber !== null) return getPageSize(await this.getPage(pageNumber));
    const { width, height } = await this.getRaster(null);
    return { width, height };
  }

  /** The whole photo or page. The source owns the result, so the caller must not release it. */
  async getRaster(pageNumber: number | null): Promise<Raster> {
    if (this.cache?.pageNumber === pageNumber) return this.cache.raster;
    const raster = await (pageNumber === null
      ? decodePicture(this.file)
      : this.renderWholePage(pageNumber, MAX_PLAN_SIDE_PX));
    if (this.cache) releaseRaster(this.cache.raster);
    this.cache = { pageNumber, raster };
    return raster;
  }

  async renderThumbnail(pageNumber: number, longSidePx: number): Promise<HTMLCanvasElement> {
    const canvas = await this.renderWholePage(pageNumber, longSidePx);
    (await this.getPage(pageNumber)).cleanup();
    return canvas;
  }

  /** A cropped region of a PDF is rendered again from its vectors, so it gains detail. */
  async renderFraming(pageNumber: number | null, framing: Framing): Promise<HTMLCanvasElement> {
    const isCropped = getPolygonArea(framing.quad) < 1;
    if (pageNumber !== null && isCropped && isAxisAligned(framing.quad)) {
      return renderPage(await this.getPage(pageNumber), framing);
    }
    return drawFraming(await this.getRaster(pageNumber), framing).canvas;
  }

  async dispose(): Promise<void> {
    if (this.cache) releaseRaster(this.cache.raster);
    await this.pdf?.destroy();
  }

  private async getPdf(): Promise<PDFDocumentProxy> {
    return (this.pdf ??= await openPdf(this.file));
  }

  private async getPage(pageNumber: number): Promise<PDFPageProxy> {
    return (await this.getPdf()).getPage(pageNumber).catch(rethrowPdfError);
  }

  private async renderWholePage(
    pageNumber: number,
    longSidePx: number,
  ): Promise<HTMLCanvasElement> {
    const page = await this.getPage(pageNumber);
    return renderPage(page, {
      quad: UNIT_QUAD,
      size: scaleToLongSide(getPageSize(page), longSidePx),
    });
  }
}
