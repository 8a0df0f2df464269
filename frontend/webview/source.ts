import { getPolygonArea } from "@roomrose/core/geometry/polygon";
import type { Size } from "@roomrose/core/geometry/size";
import { NO_ADJUSTMENT } from "@roomrose/core/imaging/adjustment";
import {
  frameWholeSource,
  getFraming,
  splitFraming,
  type Framing,
} from "@roomrose/core/imaging/framing";
import { MAX_PLAN_SIDE_PX } from "@roomrose/core/imaging/limits";
import type { Orientation } from "@roomrose/core/imaging/orientation";
import { isAxisAligned } from "@roomrose/core/imaging/quad";
import { drawFraming, releaseRaster, warpCanvas } from "./canvas";
import { PdfFile } from "./pdf/pdfFile";
import { renderPhoto, type Rendering } from "./photo";

/** A whole photo or page, at the size of a plan image. */
interface Overview extends Rendering {
  readonly pageNumber: number | null;
}

/** A picked file. `pageNumber` is one-based for a PDF, and null for a photo. */
export class Source {
  private pdf: PdfFile | null = null;
  private overview: Overview | null = null;

  constructor(
    private readonly file: Blob,
    private readonly orientation: Orientation,
  ) {}

  async countPages(): Promise<number> {
    return (await this.getPdf()).pageCount;
  }

  async measure(pageNumber: number | null): Promise<Size> {
    if (pageNumber === null) return (await this.getOverview(null)).sourceSize;
    return (await this.getPdf()).measurePage(pageNumber);
  }

  async renderThumbnail(pageNumber: number, longSidePx: number): Promise<HTMLCanvasElement> {
    const framing = frameWholeSource(await this.measure(pageNumber), longSidePx);
    return (await this.getPdf()).renderThumbnail(pageNumber, framing);
  }

  /** A crop is rendered from the file again, so it gains the detail that the overview lacks. */
  async renderFraming(pageNumber: number | null, framing: Framing): Promise<HTMLCanvasElement> {
    if (!isAxisAligned(framing.quad)) {
      const source = { size: await this.measure(pageNumber), isScalable: pageNumber !== null };
      // Bilinear sampling skips thin lines when it minifies, so the canvas does that part first.
      const { region, warp } = splitFraming(source, framing);
      return warpCanvas(await this.renderRegion(pageNumber, region), warp);
    }
    const isCropped = getPolygonArea(framing.quad) < 1;
    if (isCropped) return this.renderRegion(pageNumber, framing);
    return drawFraming((await this.getOverview(pageNumber)).canvas, framing);
  }

  async dispose(): Promise<void> {
    this.releaseOverview();
    await this.pdf?.dispose();
  }

  private async getPdf(): Promise<PdfFile> {
    return (this.pdf ??= await PdfFile.open(this.file));
  }

  private async getOverview(pageNumber: number | null): Promise<Overview> {
    if (this.overview?.pageNumber === pageNumber) return this.overview;
    this.releaseOverview();
    const rendering = await (pageNumber === null
      ? renderPhoto(this.file, this.orientation, (size) =>
          getFraming({ size, isScalable: false }, NO_ADJUSTMENT, MAX_PLAN_SIDE_PX),
        )
      : this.renderWholePage(pageNumber));
    this.overview = { ...rendering, pageNumber };
    return this.overview;
  }

  private releaseOverview(): void {
    if (this.overview) releaseRaster(this.overview.canvas);
    this.overview = null;
  }

  private async renderWholePage(pageNumber: number): Promise<Rendering> {
    const sourceSize = await this.measure(pageNumber);
    const framing = frameWholeSource(sourceSize, MAX_PLAN_SIDE_PX);
    return { canvas: await this.renderRegion(pageNumber, framing), sourceSize };
  }

  /** `framing.quad` must be axis-aligned. */
  private async renderRegion(
    pageNumber: number | null,
    framing: Framing,
  ): Promise<HTMLCanvasElement> {
    if (pageNumber !== null) return (await this.getPdf()).renderPage(pageNumber, framing);
    return (await renderPhoto(this.file, this.orientation, () => framing)).canvas;
  }
}
