import { UnreadableDocumentError } from "@roomrose/core/space/parseDocument";
import type { ErrorCode } from "@roomrose/core/sync/apiSchema";
import { ApiError, NetworkError } from "../account/httpClient";

/** Why one space cannot be sent as it is. Repeating the request would not help. */
export type Refusal = "storageFull" | "updateRequired" | "awaitingFiles" | "rejected";
/** Why a whole sync stopped. It is retried. */
export type Failure = "unreachable" | "deviceStorage";
export type SyncProblem = Refusal | Failure;

/** A restore lost files that this device never downloaded, and another device may have them. */
export class AwaitingFilesError extends Error {}

const REFUSALS = new Map<string, Refusal>([
  ["storage_full", "storageFull"],
  ["outdated_format", "updateRequired"],
  ["invalid_request", "rejected"],
  ["too_large", "rejected"],
  ["hash_mismatch", "rejected"],
] satisfies [ErrorCode, Refusal][]);

export function getRefusal(error: unknown): Refusal | undefined {
  if (error instanceof AwaitingFilesError) return "awaitingFiles";
  if (error instanceof UnreadableDocumentError) {
    return error.reason === "newerFormat" ? "updateRequired" : "rejected";
  }
  return error instanceof ApiError ? REFUSALS.get(error.code) : undefined;
}

export function getFailure(error: unknown): Failure {
  return error instanceof ApiError || error instanceof NetworkError
    ? "unreachable"
    : "deviceStorage";
}
