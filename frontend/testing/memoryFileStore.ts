import { createHash } from "node:crypto";
import type { FileBytes, FileStore } from "../lib/storage/fileStore";

export function createMemoryFileStore(): FileStore {
  const contents = new Map<string, FileBytes>();
  return {
    async saveFile(bytes, extension) {
      const fileName = `${createHash("sha256").update(bytes).digest("hex")}.${extension}`;
      contents.set(fileName, bytes);
      return fileName;
    },
    async readFile(fileName) {
      const bytes = contents.get(fileName);
      if (!bytes) throw new Error(`File ${fileName} does not exist`);
      return bytes;
    },
    getFileUri: async (fileName) => (contents.has(fileName) ? `file:///${fileName}` : null),
    async getBlob(fileName) {
      const bytes = contents.get(fileName);
      return bytes ? new Blob([bytes]) : null;
    },
    listFiles: async () => [...contents.keys()],
    async deleteFile(fileName) {
      contents.delete(fileName);
    },
  };
}
