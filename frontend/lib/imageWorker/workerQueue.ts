import type { Orientation } from "@roomrose/core/imaging/orientation";
import { Mutex } from "async-mutex";
import { fromByteArray } from "base64-js";
import { createStore } from "zustand";
import type { FileBytes } from "../storage/fileStore";
import { CHUNK_BYTES, type FileSlot } from "./protocol";
import { WorkerError } from "./workerError";
import { WorkerSession } from "./workerSession";

export interface WorkerFile {
  /** Files with equal ids have equal content. */
  readonly id: string;
  /** Applied to a photo after it is decoded. The default is upright. */
  readonly orientation?: Orientation;
  /** Called only when the page does not hold the file, as after a restart. */
  readBytes(): Promise<FileBytes>;
}

export interface JobOptions {
  /** Aborting a running job restarts the page, which cannot be interrupted in any other way. */
  readonly signal?: AbortSignal;
  /** When true, `signal` only skips a job that has not started, so the page keeps its files. */
  readonly runsToCompletion?: boolean;
  /** Receives the share of the file that has crossed to the page, from 0 to 1. */
  readonly onUploadProgress?: (ratio: number) => void;
}

interface Job<Result> extends JobOptions {
  readonly slot: FileSlot;
  readonly file: WorkerFile;
  run(session: WorkerSession): Promise<Result>;
}

const CANCELLED_ERROR = new WorkerError("cancelled", "signal was aborted or the queue was stopped");

/** Runs jobs on the worker page one at a time, starting the page and uploading files as needed. */
export class WorkerQueue {
  /** The session whose page should be mounted. */
  readonly sessionStore = createStore<WorkerSession | null>(() => null);
  private sessionCount = 0;
  private uploadedFileIds: Partial<Record<FileSlot, string>> = {};
  private readonly mutex = new Mutex(CANCELLED_ERROR);

  /** Loads the page unless it is already loaded or loading. */
  start(): WorkerSession {
    const currentSession = this.sessionStore.getState();
    if (currentSession) return currentSession;
    const session = new WorkerSession(++this.sessionCount, () =>
      this.sessionStore.setState(null, true),
    );
    this.uploadedFileIds = {};
    this.sessionStore.setState(session, true);
    return session;
  }

  /** Unloads the page, and cancels the running job and all queued jobs. */
  stop(): void {
    this.mutex.cancel();
    this.sessionStore.getState()?.close(CANCELLED_ERROR);
  }

  enqueue<Result>(job: Job<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => this.runJob(job));
  }

  private async runJob<Result>(job: Job<Result>): Promise<Result> {
    if (job.signal?.aborted) throw CANCELLED_ERROR;
    const session = this.start();
    const abortJob = (): void => session.close(CANCELLED_ERROR);
    if (!job.runsToCompletion) job.signal?.addEventListener("abort", abortJob);
    try {
      if (this.uploadedFileIds[job.slot] !== job.file.id) await this.uploadFile(session, job);
      return await job.run(session);
    } finally {
      job.signal?.removeEventListener("abort", abortJob);
    }
  }

  private async uploadFile(
    session: WorkerSession,
    { slot, file, onUploadProgress }: Job<unknown>,
  ): Promise<void> {
    const bytes = await file.readBytes();
    this.uploadedFileIds[slot] = undefined;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      const base64 = fromByteArray(chunk);
      await session.request("writeChunk", { slot, offset, base64, orientation: file.orientation });
      onUploadProgress?.((offset + chunk.length) / bytes.length);
    }
    this.uploadedFileIds[slot] = file.id;
  }
}
