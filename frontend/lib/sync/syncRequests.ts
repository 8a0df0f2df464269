import {
  acknowledgementSchema,
  changePageSchema,
  fileListSchema,
  type ChangePage,
} from "@roomrose/core/sync/apiSchema";
import { toSpaceRecord, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { createJsonReader, readNoContent, type HttpRequest } from "../account/httpClient";
import type { FileBytes } from "../storage/fileStore";

/** Descriptions of the sync calls, for `SendRequest`. */
export const syncRequests = {
  listChanges: (cursor = ""): HttpRequest<ChangePage> => ({
    method: "GET",
    path: `/spaces?since=${encodeURIComponent(cursor)}`,
    readResponse: createJsonReader(changePageSchema),
  }),

  writeRecord(record: LocalRecord): HttpRequest<{ rev: string }> {
    const body = toSpaceRecord(record);
    return {
      method: record.space.deleted ? "DELETE" : "PUT",
      path: `/spaces/${record.space.id}`,
      body,
      bodyBytes: JSON.stringify(body).length,
      readResponse: createJsonReader(acknowledgementSchema),
    };
  },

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
      bodyBytes: content.size,
      readResponse: readNoContent,
    };
  },

  downloadFile: (fileName: string): HttpRequest<FileBytes> => ({
    method: "GET",
    path: `/files/${fileName}`,
    readResponse: async (response) => new Uint8Array(await response.arrayBuffer()),
  }),
};
