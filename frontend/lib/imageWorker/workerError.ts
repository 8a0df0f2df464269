export type WorkerErrorCode =
  /** The PDF needs a password. */
  | "encrypted"
  /** The PDF or the picture is corrupt. */
  | "unparseable"
  /** The PDF is a portfolio of other files. */
  | "portfolio"
  /** An image in the PDF page has too many pixels. */
  | "oversized"
  /** The page sent no message within the timeout. */
  | "timeout"
  /** The page failed to load, its process ended, or it threw an unexpected error. */
  | "crashed"
  | "cancelled";

export class WorkerError extends Error {
  constructor(
    readonly code: WorkerErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "WorkerError";
  }
}
