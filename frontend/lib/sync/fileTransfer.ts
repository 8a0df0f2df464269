import { fileNameSchema, type FileExtension } from "@roomrose/core/space/fileName";
import { hasErrorCode, NetworkError } from "../account/httpClient";
import type { SyncContext } from "./syncContext";
import { syncRequests } from "./syncRequests";

/** Does nothing when the device already has the file, or when the server does not. */
export async function downloadMissingFile(context: SyncContext, fileName: string): Promise<void> {
  const { files, sendRequest } = context;
  // The name of a device-only file, such as a world map, must not reach the server.
  if (!fileNameSchema.safeParse(fileName).success) return;
  if (await files.getFileUri(fileName)) return;
  try {
    const bytes = await sendRequest(syncRequests.downloadFile(fileName));
    const savedName = await files.saveFile(bytes, fileName.split(".")[1] as FileExtension);
    if (savedName !== fileName) throw new NetworkError(`Received ${savedName} for ${fileName}`);
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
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
