import { fileNameSchema, type FileExtension } from "@roomrose/core/space/fileName";
import { accountRequests } from "../account/accountRequests";
import { hasErrorCode, NetworkError } from "../account/httpClient";
import type { SyncContext } from "./syncContext";
import { syncRequests } from "./syncRequests";

interface DownloadPlan {
  /** Files that only the server has. */
  readonly storedNames: string[];
  /** Files that neither the device nor the server has. */
  readonly lostNames: string[];
}

interface UploadPlan extends Pick<DownloadPlan, "lostNames"> {
  /** Files that only the device has, by name. */
  readonly contents: Map<string, Blob>;
}

async function needsDownload({ files }: SyncContext, fileName: string): Promise<boolean> {
  // The name of a device-only file, such as a world map, must not reach the server.
  return fileNameSchema.safeParse(fileName).success && !(await files.getFileUri(fileName));
}

async function listStoredNames(
  { sendRequest }: SyncContext,
  fileNames: readonly string[],
): Promise<string[]> {
  if (fileNames.length === 0) return [];
  return (await sendRequest(syncRequests.listStoredFiles(fileNames))).fileNames;
}

export async function planDownload(context: SyncContext, spaceId: string): Promise<DownloadPlan> {
  const fileNames = await context.library.readAs(context.owner, ({ fileReferences }) =>
    fileReferences.listForSpace(spaceId),
  );
  const neededNames: string[] = [];
  for (const fileName of fileNames) {
    if (await needsDownload(context, fileName)) neededNames.push(fileName);
  }
  const storedNames = await listStoredNames(context, neededNames);
  return { storedNames, lostNames: neededNames.filter((name) => !storedNames.includes(name)) };
}

/** Skips the files that the device has, and those that the server lacks. */
export async function downloadMissingFiles(
  context: SyncContext,
  fileNames: readonly string[],
): Promise<void> {
  const { files, sendRequest } = context;
  for (const fileName of fileNames) {
    if (!(await needsDownload(context, fileName))) continue;
    try {
      const bytes = await sendRequest(syncRequests.downloadFile(fileName));
      const savedName = await files.saveFile(bytes, fileName.split(".")[1] as FileExtension);
      if (savedName !== fileName) throw new NetworkError(`Received ${savedName} for ${fileName}`);
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
    }
  }
}

export async function planUpload(
  context: SyncContext,
  fileNames: readonly string[],
): Promise<UploadPlan> {
  const storedNames = await listStoredNames(context, fileNames);
  const plan: UploadPlan = { contents: new Map(), lostNames: [] };
  for (const fileName of fileNames.filter((name) => !storedNames.includes(name))) {
    const content = await context.files.getBlob(fileName);
    if (content) plan.contents.set(fileName, content);
    else plan.lostNames.push(fileName);
  }
  return plan;
}

export async function uploadFiles({ sendRequest }: SyncContext, plan: UploadPlan): Promise<void> {
  for (const [fileName, content] of plan.contents) {
    await sendRequest(syncRequests.uploadFile(fileName, content));
  }
}

/** True soon after a restore, when another device may still upload a missing file. */
export async function isServerRecovering({ sendRequest }: SyncContext): Promise<boolean> {
  return (await sendRequest(accountRequests.getAccountStatus())).isRecovering;
}
