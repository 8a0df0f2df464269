import { createSourceClient, type SourceClient } from "../imageWorker/sourceClient";
import type { WorkerFile, WorkerQueue } from "../imageWorker/workerQueue";
import type { FileStore } from "../storage/fileStore";
import type { ImportServices } from "./importServices";

export interface ImportProgress {
  readonly stage: "reading" | "rendering" | "tracing";
  /** From 0 to 1, where the stage can measure it. */
  readonly ratio?: number;
}

/** The dependencies of one cancellable piece of import work. */
export interface ImportTask {
  readonly importer: ImportServices;
  readonly files: FileStore;
  readonly queue: WorkerQueue;
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: ImportProgress) => void;
}

export function createTaskClient(
  { queue, signal, onProgress }: ImportTask,
  file: WorkerFile,
): SourceClient {
  return createSourceClient(queue, file, {
    signal,
    onUploadProgress: (ratio) =>
      onProgress?.(ratio < 1 ? { stage: "reading", ratio } : { stage: "rendering" }),
  });
}
