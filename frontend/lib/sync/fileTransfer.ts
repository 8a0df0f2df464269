import { fileNameSchema, type FileExtension } from "@roomrose/core/space/fileName";
import { accountRequests } from "../account/accountRequests";
import { hasErrorCode, NetworkError } from "../account/httpClient";
import type { SyncContext } from "./syncContext";
import { syncRequests } from "./syncRequests";

/** Returns false when neither the device nor the server has a synced file. */
export async function downloadMissingFile(
  context: SyncContext,
  fileName: string,
): Promise<boolean> {
  const { files, sendRequest } = context;
  // The name of a device-only file, such as a world map, must not reach the server.
  if (!fileNameSchema.safeParse(fileName).success) return true;
  if (await files.getFileUri(fileName)) return true;
  try {
    const bytes = await sendRequest(syncRequests.downloadFile(fileName));
    const savedName = await files.saveFile(bytes, fileName.split(".")[1] as FileExtension);
    if (savedName !== fileName) throw new NetworkError(`Received ${savedName} for ${fileName}`);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
    return false;
  }
}

/** Uploads the files that the server lacks, and returns those that this device lacks too. */
export async function uploadMissingFiles(
  { files, sendRequest }: SyncContext,
  fileNames: readonly string[],
): Promise<string[]> {
  if (fileNames.length === 0) return [];
  const stored = await sendRequest(syncRequests.listStoredFiles(fileNames));
  const lostNames: string[] = [];
  for (const fileName of fileNames.filter((name) => !stored.fileNames.includes(name))) {
    const content = await files.getBlob(fileName);
    if (content) await sendRequest(syncRequests.uploadFile(fileName, content));
    else lostNames.push(fileName);
  }
  return lostNames;
}

/** True soon after a restore, when another device may still upload a missing file. */
export async function isServerRecovering({ sendRequest }: SyncContext): Promise<boolean> {
  return (await sendRequest(accountRequests.getAccountStatus())).isRecovering;
}
