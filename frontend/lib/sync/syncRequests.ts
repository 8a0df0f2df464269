import {
  acknowledgementSchema,
  changePageSchema,
  fileListSchema,
  type ChangePage,
} from "@roomrose/core/sync/apiSchema";
import { toSpaceRecord, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { createJsonReader, readNoContent, type HttpRequest } from "../account/httpClient";
import type { FileBytes } from "../storage/fileStore";

const DOCUMENT_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;
/** About 300 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 37;

/** Descriptions of the sync calls, for `SendRequest`. */
export const syncRequests = {
  listChanges: (cursor = ""): HttpRequest<ChangePage> => ({
    method: "GET",
    path: `/spaces?since=${encodeURIComponent(cursor)}`,
    timeoutMs: DOCUMENT_TIMEOUT_MS,
    readResponse: createJsonReader(changePageSchema),
  }),

  writeRecord: (record: LocalRecord): HttpRequest<{ rev: string }> => ({
    method: record.space.deleted ? "DELETE" : "PUT",
    path: `/spaces/${record.space.id}`,
    body: toSpaceRecord(record),
    timeoutMs: DOCUMENT_TIMEOUT_MS,
    readResponse: createJsonReader(acknowledgementSchema),
  }),

  listStoredFiles: (fileNames: readonly string[]): HttpRequest<{ fileNames: string[] }> => ({
    method: "GET",
    path: `/files?names=${fileNames.join(",")}`,
    readResponse: createJsonReader(fileListSchema),
  }),

  uploadFile(fileName: string, content: Blob): HttpRequest<void> {
    const body = new FormData();
    body.append("file", content, fileName);
    return {
      method: "PUT",
      path: `/files/${fileName}`,
      body,
      timeoutMs: DOCUMENT_TIMEOUT_MS + content.size / MIN_UPLOAD_BYTES_PER_MS,
      readResponse: readNoContent,
    };
  },

  downloadFile: (fileName: string): HttpRequest<FileBytes> => ({
    method: "GET",
    path: `/files/${fileName}`,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    readResponse: async (response) => new Uint8Array(await response.arrayBuffer()),
  }),
};
