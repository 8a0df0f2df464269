import type { FileStore } from "@roomrose/frontend/lib/storage/fileStore";
import { createDevStore } from "../createDevStore";

export const useStorageFaults = createDevStore<{ disk: "writable" | "full" }>("storage", {
  disk: "writable",
});

/** Every save of a space writes a thumbnail, so a failing `saveFile` fails every save. */
export function addStorageFaults(files: FileStore): FileStore {
  return {
    ...files,
    async saveFile(bytes, extension) {
      if (useStorageFaults.getState().disk === "full") throw new Error("Simulated full disk");
      return files.saveFile(bytes, extension);
    },
  };
}
