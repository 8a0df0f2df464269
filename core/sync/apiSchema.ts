import { z } from "zod";
import { FORMAT_VERSION } from "../space/documentSchema";
import { fileNameSchema } from "../space/fileName";
import { spaceRecordSchema } from "./recordSchema";

export const MAX_DOCUMENT_BYTES = 4 * 1024 * 1024;

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  wrong_code: 400,
  expired_code: 400,
  unauthorized: 401,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  storage_full: 413,
  unsupported_media_type: 415,
  missing_files: 422,
  hash_mismatch: 422,
  outdated_format: 426,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** A record written by a later release. This release must not open or overwrite it. */
const newerRecordSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

export const errorSchema = z.object({
  /** An `ErrorCode`. Typed as a string because a later server may add codes. */
  code: z.string(),
  message: z.string(),
});

export const conflictSchema = errorSchema.extend({ record: spaceRecordSchema });

export const changePageSchema = z.object({
  records: z.array(z.union([spaceRecordSchema, newerRecordSchema])),
  cursor: z.string().describe("Pass as `since` in the next request."),
  hasMore: z.boolean(),
  isReset: z
    .boolean()
    .describe("The listing starts from the beginning: earlier acknowledgements no longer hold."),
});

export const acknowledgementSchema = z.object({ rev: z.uuid() });
export const fileListSchema = z.object({ fileNames: z.array(fileNameSchema) });
export const accountStatusSchema = z.object({
  usedBytes: z.int(),
  quotaBytes: z.int(),
  isRecovering: z
    .boolean()
    .describe("The server was restored recently, so a device may still upload a missing file."),
});

export type ChangePage = z.infer<typeof changePageSchema>;
export type AccountStatus = z.infer<typeof accountStatusSchema>;
