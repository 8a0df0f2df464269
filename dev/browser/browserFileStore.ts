import { getMimeType } from "@roomrose/core/space/fileName";
import { createFileName } from "@roomrose/frontend/lib/storage/createFileName";
import type { FileBytes, FileStore } from "@roomrose/frontend/lib/storage/fileStore";
import { del, get, keys, set } from "idb-keyval";

const objectUrls = new Map<string, string>();

async function getBlob(fileName: string): Promise<Blob | null> {
  const bytes = await get<FileBytes>(fileName);
  return bytes ? new Blob([bytes], { type: getMimeType(fileName) }) : null;
}

/** Keeps files in IndexedDB, since expo-file-system has no browser implementation. */
export const browserFileStore: FileStore = {
  async saveFile(bytes, extension) {
    const fileName = await createFileName(bytes, extension);
    await set(fileName, bytes);
    return fileName;
  },
  async readFile(fileName) {
    const bytes = await get<FileBytes>(fileName);
    if (!bytes) throw new Error(`File ${fileName} does not exist`);
    return bytes;
  },
  async getFileUri(fileName) {
    const cachedUrl = objectUrls.get(fileName);
    if (cachedUrl) return cachedUrl;
    const blob = await getBlob(fileName);
    if (!blob) return null;
    const url = URL.createObjectURL(blob);
    objectUrls.set(fileName, url);
    return url;
  },
  getBlob,
  listFiles: () => keys<string>(),
  async deleteFile(fileName) {
    // The URL is not revoked: as on a phone, it must work again if the same content is saved.
    objectUrls.delete(fileName);
    await del(fileName);
  },
};
