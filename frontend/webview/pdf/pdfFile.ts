import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { MIN_DENSE_PAGE_BYTES } from "@roomrose/core/imaging/limits";
import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { WorkerError } from "../../lib/imageWorker/workerError";
import { sendHeartbeat } from "../bridge";
import { darkenCanvas } from "../canvas";
import { createScriptUrl } from "../dataBlocks";
import type { PageKind } from "./classifyPages";
import { classifyUnparsedFile } from "./declaredSize";
import { isPortfolio, measurePage, openPdf, renderPage, renderPageWithAllImages } from "./pdfjs";
import type { PdfLibRequest } from "./pdfLib.worker";
import { renderLargeScan } from "./renderLargeScan";
import { requestFromWorker, runWithWorker } from "./workers";

const PARSER_URL = createScriptUrl("pdfjs.worker.js");
const PDF_LIB_URL = createScriptUrl("pdfLib.worker.js");
/** An image up to this size may be a stamp or a signature on a scan. */
const MAX_STAMP_PIXELS = 4_000_000;

// Started with the page, so that it is ready by the time that the user has picked a file.
const sharedParser = new Worker(PARSER_URL);

function requestFromPdfLib<Result>(request: PdfLibRequest): Promise<Result> {
  return requestFromWorker(PDF_LIB_URL, request);
}

/** Every image has a Height, and a stream's dictionary is never compressed. */
async function canHaveCostlyPage(file: Blob): Promise<boolean> {
  return file.size >= MIN_DENSE_PAGE_BYTES || (await file.text()).includes("/Height");
}

/** The kind of each page, or one kind for all of them. */
type PageKinds = readonly PageKind[] | PageKind;

async function readPageKinds(file: Blob): Promise<PageKinds> {
  // Starting pdf-lib takes about 100 ms.
  if (!(await canHaveCostlyPage(file))) return "plain";
  try {
    return await requestFromPdfLib<PageKind[]>({ method: "classifyPages", file });
  } catch (error) {
    // The renderers repair files that pdf-lib refuses.
    console.warn("Failed to classify the pages", error);
    return classifyUnparsedFile(await file.text());
  }
}

/** An open PDF. Page numbers are one-based. */
export class PdfFile {
  private canCompact = true;

  private constructor(
    private readonly file: Blob,
    private readonly pdf: PDFDocumentProxy,
    private readonly pageKinds: PageKinds,
  ) {}

  static async open(file: Blob): Promise<PdfFile> {
    const [pageKinds, pdf] = await Promise.all([
      readPageKinds(file),
      openPdf(await file.arrayBuffer(), sharedParser),
    ]);
    if (await isPortfolio(pdf)) {
      await pdf.destroy();
      throw new WorkerError("portfolio", "the PDF's catalog has a Collection");
    }
    return new PdfFile(file, pdf, pageKinds);
  }

  get pageCount(): number {
    return this.pdf.numPages;
  }

  measurePage(pageNumber: number): Promise<Size> {
    return measurePage(this.pdf, pageNumber);
  }

  /** `framing.quad` must be axis-aligned. */
  async renderPage(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    const kind = this.getPageKind(pageNumber);
    if (kind === "oversizedScan") {
      throw new WorkerError("oversized", `an image on page ${pageNumber} exceeds MAX_SCAN_PIXELS`);
    }
    if (kind === "largeScan") return renderLargeScan(this.file, pageNumber, framing);
    if (kind === "largeScanWithDeviceFonts") {
      // PDFium has no device fonts, so PDF.js draws the text.
      const scan = await renderLargeScan(this.file, pageNumber, framing, { omitText: true });
      return darkenCanvas(scan, await this.renderWithoutScan(pageNumber, framing));
    }
    if (this.file.size >= MIN_DENSE_PAGE_BYTES) {
      try {
        return await this.renderWithOwnParser(pageNumber, framing);
      } catch (error) {
        if (error instanceof WorkerError && error.code === "oversized") throw error;
        // PDF.js repairs files that pdf-lib refuses.
        console.warn(`Rendering page ${pageNumber} without compaction`, error);
        this.canCompact = false;
      }
    }
    return renderPageWithAllImages(this.pdf, sharedParser, pageNumber, framing);
  }

  /** Like `renderPage`, but without the cost of opening a large file again for each plain page. */
  renderThumbnail(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    if (this.getPageKind(pageNumber) !== "plain") return this.renderPage(pageNumber, framing);
    return renderPageWithAllImages(this.pdf, sharedParser, pageNumber, framing);
  }

  dispose(): Promise<void> {
    return this.pdf.destroy();
  }

  private getPageKind(pageNumber: number): PageKind {
    const { pageKinds } = this;
    return typeof pageKinds === "string" ? pageKinds : (pageKinds[pageNumber - 1] ?? "plain");
  }

  /** Decoding a page of a large file can leave hundreds of megabytes of garbage in the parser. */
  private renderWithOwnParser(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    return runWithWorker(PARSER_URL, async (parser) => {
      const data = await this.readRenderableData(pageNumber);
      sendHeartbeat();
      const pdf = await openPdf(data, parser);
      if (pdf.numPages !== this.pageCount) {
        throw new Error(`compaction left ${pdf.numPages} of ${this.pageCount} pages`);
      }
      return renderPageWithAllImages(pdf, parser, pageNumber, framing).finally(() => pdf.destroy());
    });
  }

  private renderWithoutScan(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    return runWithWorker(PARSER_URL, async (parser) => {
      sendHeartbeat();
      const pdf = await openPdf(await this.file.arrayBuffer(), parser, MAX_STAMP_PIXELS);
      return renderPage(pdf, pageNumber, framing).finally(() => pdf.destroy());
    });
  }

  /** The whole file, with the page compacted when it is dense. */
  private readRenderableData(pageNumber: number): Promise<ArrayBuffer | Uint8Array> {
    const { file } = this;
    const needsCompaction = this.canCompact && this.getPageKind(pageNumber) === "dense";
    return needsCompaction
      ? requestFromPdfLib({ method: "compactPage", file, pageNumber })
      : file.arrayBuffer();
  }
}
