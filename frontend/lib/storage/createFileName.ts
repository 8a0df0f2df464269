import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { FileBytes, StoredFileExtension } from "./fileStore";

export async function createFileName(
  bytes: FileBytes,
  extension: StoredFileExtension,
): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const hex = Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
  return `${hex}.${extension}`;
}
