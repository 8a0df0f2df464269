import type { Point } from "@roomrose/core/geometry/point";
import type { Polygon } from "@roomrose/core/geometry/polygon";
import type { Segment } from "@roomrose/core/geometry/segment";
import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import type { Orientation } from "@roomrose/core/imaging/orientation";
import type { Quad } from "@roomrose/core/imaging/quad";
import type { SuggestedOpening, TracedOutline } from "@roomrose/core/tracing/types";
import type { WorkerErrorCode } from "./workerError";

/** A WebView copies each message several times, so a whole file in one can exhaust a phone. */
export const CHUNK_BYTES = 192 * 1024;

/** The page holds one file in each slot: the picked file, and the plan image being traced. */
export type FileSlot = "source" | "plan";

export interface PlanTrace {
  readonly outline: TracedOutline;
  /** The faces of the detected walls. */
  readonly wallLines: readonly Segment[];
}

export interface SourceInspection {
  readonly isBlank: boolean;
  /** The suggested straightening corners, or null when the picture is not slanted. */
  readonly slantCorners: Quad | null;
}

interface PageParams {
  /** One-based for a PDF, and null for a photo. */
  readonly pageNumber: number | null;
}

/** The methods of the worker page. Parameters and results are JSON. */
interface WorkerMethods {
  writeChunk: {
    params: { slot: FileSlot; offset: number; base64: string; orientation?: Orientation };
    result: null;
  };
  /** True when the source slot holds a complete zlib stream. */
  canInflate: { params: null; result: boolean };
  countPages: { params: null; result: number };
  measureSource: { params: PageParams; result: Size };
  /** Returns a data URI. */
  renderThumbnail: { params: { pageNumber: number }; result: string };
  /** Returns the byte length of a JPEG, which `readChunk` then reads. */
  renderPlan: { params: PageParams & { framing: Framing }; result: number };
  /** Returns base64. */
  readChunk: { params: { offset: number }; result: string };
  inspectSource: { params: PageParams; result: SourceInspection };
  traceOutline: { params: null; result: Polygon | null };
  tracePlan: { params: null; result: PlanTrace };
  traceRoom: { params: Point; result: Polygon | null };
  suggestOpenings: { params: Polygon; result: SuggestedOpening[] };
}

export type MethodName = keyof WorkerMethods;
export type MethodParams<Name extends MethodName> = WorkerMethods[Name]["params"];
export type MethodResult<Name extends MethodName> = WorkerMethods[Name]["result"];

/** At most one request is in flight, so requests have no ids. */
export interface WorkerRequest<Name extends MethodName = MethodName> {
  readonly method: Name;
  readonly params: MethodParams<Name>;
}

export type WorkerMessage =
  | { readonly type: "ready" }
  /** Sent during long work, to reset the timeout. */
  | { readonly type: "heartbeat" }
  | { readonly type: "result"; readonly result: unknown }
  | { readonly type: "error"; readonly code: WorkerErrorCode; readonly message: string };
