import { WorkerError, type WorkerErrorCode } from "../imageWorker/workerError";

/** A refusal. `message` is displayed to the user as the cause. */
export class ImportError extends Error {
  override readonly name = "ImportError";
}

export const DAMAGED_FILE_CAUSE = "The file is damaged or incomplete. Download or export it again.";

const UNKNOWN_CAUSE = "The file couldn't be read. Try again, or choose another one.";

const WORKER_CAUSES: Record<WorkerErrorCode, string> = {
  encrypted: "This PDF needs a password. Import a copy without one, or a screenshot of the plan.",
  unparseable: DAMAGED_FILE_CAUSE,
  portfolio:
    "This PDF is a portfolio that holds other files. Save the plan from it as a PDF of its own.",
  oversized:
    "The scan in this PDF is too large. Import a copy at a lower resolution, or a screenshot of the plan.",
  timeout: "It took too long to open. Try again, or import a screenshot of the plan.",
  crashed: "Opening it stopped unexpectedly. Try again, or import a screenshot of the plan.",
  cancelled: UNKNOWN_CAUSE,
};

/** The cause of a failed import, in the user's words. */
export function describeImportError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  return error instanceof WorkerError ? WORKER_CAUSES[error.code] : UNKNOWN_CAUSE;
}
