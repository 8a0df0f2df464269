import type { FileExtension } from "@roomrose/core/space/fileName";

export type FileBytes = Uint8Array<ArrayBuffer>;
export type StoredFileExtension = FileExtension | "worldmap";

/** Immutable files, each named `<SHA-256>.<extension>`. */
export interface FileStore {
  /** Writes atomically, and returns the file's name. */
  saveFile(bytes: FileBytes, extension: StoredFileExtension): Promise<string>;
  /** Rejects when the file does not exist. */
  readFile(fileName: string): Promise<FileBytes>;
  /** A URI that is valid until the app exits, or null when the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** The file as a `FormData` part, or null when it does not exist. */
  getBlob(fileName: string): Promise<Blob | null>;
  listFiles(): Promise<string[]>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
