import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { toByteArray } from "base64-js";
import type { FileBytes } from "../storage/fileStore";
import { CHUNK_BYTES, type SourceInspection } from "./protocol";
import type { JobOptions, WorkerFile, WorkerQueue } from "./workerQueue";
import type { WorkerSession } from "./workerSession";

/** The worker page's operations on a picked file. `pageNumber` is one-based, or null for a photo. */
export interface SourceClient {
  canInflate(): Promise<boolean>;
  countPages(): Promise<number>;
  measure(pageNumber: number | null): Promise<Size>;
  inspect(pageNumber: number | null): Promise<SourceInspection>;
  /** Returns a data URI. */
  renderThumbnail(pageNumber: number): Promise<string>;
  /** Returns a JPEG that is upright, on white, and has none of the source's metadata. */
  renderPlan(pageNumber: number | null, framing: Framing): Promise<FileBytes>;
}

async function downloadOutput(session: WorkerSession, byteLength: number): Promise<FileBytes> {
  const bytes = new Uint8Array(byteLength);
  for (let offset = 0; offset < byteLength; offset += CHUNK_BYTES) {
    bytes.set(toByteArray(await session.request("readChunk", { offset })), offset);
  }
  return bytes;
}

export function createSourceClient(
  queue: WorkerQueue,
  file: WorkerFile,
  options?: JobOptions,
): SourceClient {
  const enqueueJob = <Result>(run: (session: WorkerSession) => Promise<Result>): Promise<Result> =>
    queue.enqueue({ ...options, slot: "source", file, run });

  return {
    canInflate: () => enqueueJob((session) => session.request("canInflate", null)),
    countPages: () => enqueueJob((session) => session.request("countPages", null)),
    measure: (pageNumber) =>
      enqueueJob((session) => session.request("measureSource", { pageNumber })),
    inspect: (pageNumber) =>
      enqueueJob((session) => session.request("inspectSource", { pageNumber })),
    renderThumbnail: (pageNumber) =>
      enqueueJob((session) => session.request("renderThumbnail", { pageNumber })),
    renderPlan: (pageNumber, framing) =>
      enqueueJob(async (session) =>
        downloadOutput(session, await session.request("renderPlan", { pageNumber, framing })),
      ),
  };
}
