import type { FileStore } from "../storage/fileStore";
import type { SyncRunner } from "./syncRunner";

/** Makes reads fetch a file that is only on the server so far. They reject if the download fails. */
export function addDownloads(files: FileStore, sync: SyncRunner): FileStore {
  return {
    ...files,
    async readFile(fileName) {
      await sync.downloadFile(fileName);
      return files.readFile(fileName);
    },
    async getFileUri(fileName) {
      await sync.downloadFile(fileName);
      return files.getFileUri(fileName);
    },
  };
}
