import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { MIN_DENSE_PAGE_BYTES } from "@roomrose/core/imaging/limits";
import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { sendHeartbeat } from "../bridge";
import { createScriptUrl } from "../dataBlocks";
import type { CompactionRequest, CompactionResult } from "./compactPage";
import { measurePage, openPdf, renderPage } from "./pdfjs";

const PARSER_URL = createScriptUrl("pdf.worker.js");
const COMPACTOR_URL = createScriptUrl("compactPage.worker.js");

// Started with the page, so that it is ready by the time that the user has picked a file.
const sharedParser = new Worker(PARSER_URL);

/** Terminating a worker frees its memory at once, where garbage collection would take seconds. */
async function runWithWorker<Result>(
  scriptUrl: string,
  run: (worker: Worker) => Promise<Result>,
): Promise<Result> {
  const worker = new Worker(scriptUrl);
  try {
    return await run(worker);
  } finally {
    worker.terminate();
  }
}

function requestCompaction(worker: Worker, request: CompactionRequest): Promise<CompactionResult> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<CompactionResult | Error>) =>
      data instanceof Error ? reject(data) : resolve(data);
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.postMessage(request);
  });
}

/** An open PDF. Page numbers are one-based. */
export class PdfFile {
  /** Null until the first compaction has reported them. */
  private densePageNumbers: readonly number[] | null = null;

  private constructor(
    private readonly file: Blob,
    private readonly pdf: PDFDocumentProxy,
  ) {}

  static async open(file: Blob): Promise<PdfFile> {
    return new PdfFile(file, await openPdf(await file.arrayBuffer(), sharedParser));
  }

  get pageCount(): number {
    return this.pdf.numPages;
  }

  measurePage(pageNumber: number): Promise<Size> {
    return measurePage(this.pdf, pageNumber);
  }

  /** `framing.quad` must be axis-aligned. */
  async renderPage(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    if (this.file.size >= MIN_DENSE_PAGE_BYTES) {
      try {
        return await this.renderWithOwnParser(pageNumber, framing);
      } catch (error) {
        // PDF.js repairs files that pdf-lib refuses.
        console.warn(`Rendering page ${pageNumber} without compaction`, error);
        this.densePageNumbers = [];
      }
    }
    return renderPage(this.pdf, pageNumber, framing);
  }

  /** Like `renderPage`, but without the cost of opening a large file again for each plain page. */
  renderThumbnail(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    if (this.canBeDense(pageNumber)) return this.renderPage(pageNumber, framing);
    return renderPage(this.pdf, pageNumber, framing);
  }

  dispose(): Promise<void> {
    return this.pdf.destroy();
  }

  /** Decoding a page of a large file can leave hundreds of megabytes of garbage in the parser. */
  private renderWithOwnParser(pageNumber: number, framing: Framing): Promise<HTMLCanvasElement> {
    return runWithWorker(PARSER_URL, async (parser) => {
      const data = (await this.compactIfDense(pageNumber)) ?? (await this.file.arrayBuffer());
      sendHeartbeat();
      const pdf = await openPdf(data, parser);
      if (pdf.numPages !== this.pageCount) {
        throw new Error(`compaction left ${pdf.numPages} of ${this.pageCount} pages`);
      }
      return renderPage(pdf, pageNumber, framing).finally(() => pdf.destroy());
    });
  }

  private canBeDense(pageNumber: number): boolean {
    return this.densePageNumbers?.includes(pageNumber) ?? true;
  }

  private async compactIfDense(pageNumber: number): Promise<Uint8Array | null> {
    if (!this.canBeDense(pageNumber)) return null;
    const { densePageNumbers, bytes } = await runWithWorker(COMPACTOR_URL, (worker) =>
      requestCompaction(worker, { file: this.file, pageNumber }),
    );
    this.densePageNumbers = densePageNumbers;
    return bytes;
  }
}
