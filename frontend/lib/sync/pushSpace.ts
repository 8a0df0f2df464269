import { createId } from "@roomrose/core/space/createId";
import { conflictSchema } from "@roomrose/core/sync/apiSchema";
import { hasCopyAmong } from "@roomrose/core/sync/conflict";
import { getRecordFileNames, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { removeLostFiles } from "@roomrose/core/sync/lostFiles";
import { hasErrorCode } from "../account/httpClient";
import { addThumbnail } from "../storage/addThumbnail";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { isServerRecovering, planUpload, uploadFiles } from "./fileTransfer";
import type { SyncContext } from "./syncContext";
import { AwaitingFilesError } from "./syncProblem";
import { syncRequests } from "./syncRequests";

/** Under two seconds at 300 kbit/s. It covers a thumbnail, which most edits replace. */
export const MAX_INLINE_UPLOAD_BYTES = 64 * 1024;

/** Spaces that the server does not have, and that cannot be sent yet. */
export interface UnsentSpaces {
  /** Waiting for another device to upload a file. */
  readonly incompleteIds: Set<string>;
  /** Waiting for a transfer on this device. */
  readonly transferringIds: Set<string>;
}

interface DeferredUpload {
  readonly byteCount: number;
  readonly run: () => Promise<void>;
}

function saveWithoutLostFiles(
  { library, owner, files }: SyncContext,
  { space, rev }: LocalRecord,
  fileNames: string[],
): Promise<void> {
  return library.writeAs(owner, async (transaction) => {
    const document = await transaction.repository.getDocument(space.id);
    const revisions = await transaction.repository.revisions.getRevisions(space.id);
    if (!revisions || document?.rev !== rev) return;
    const lostFiles = { fileNames, rev: createId(), serverRev: revisions.serverRev };
    await transaction.putRecord(await addThumbnail(removeLostFiles(document, lostFiles), files));
  });
}

async function sendRecord(context: SyncContext, record: LocalRecord): Promise<void> {
  const { library, owner, sendRequest } = context;
  try {
    await sendRequest(syncRequests.writeRecord(record));
    // The space may have been edited during the request; only the rev that was sent is synced.
    await library.acknowledgeRev(owner, record.space.id, record.rev);
  } catch (error) {
    if (!hasErrorCode(error, "conflict")) throw error;
    const remote = conflictSchema.parse(error.body).record;
    await applyRemoteRecords(context, [remote]);
  }
}

/**
 * Sends a space's files, then its record. After a conflict the merged space is still pending. When
 * the files exceed `MAX_INLINE_UPLOAD_BYTES`, it sends nothing and returns their upload instead.
 */
export async function pushSpace(
  context: SyncContext,
  spaceId: string,
  { incompleteIds, transferringIds }: UnsentSpaces,
): Promise<DeferredUpload | null> {
  const { library, owner } = context;
  const record = await library.readAs(owner, (repository) => repository.getRecord(spaceId));
  // A merge would make other devices discard the very files that its copy is waiting for.
  if (!record || hasCopyAmong(record, transferringIds)) return null;
  if (hasCopyAmong(record, incompleteIds)) throw new AwaitingFilesError();

  const fileNames = getRecordFileNames(record);
  const plan = await planUpload(context, fileNames);
  const byteCount = [...plan.contents.values()].reduce((total, { size }) => total + size, 0);
  if (byteCount > MAX_INLINE_UPLOAD_BYTES) {
    // It is planned again, because the space may be deleted before the upload starts.
    return {
      byteCount,
      run: async () => uploadFiles(context, await planUpload(context, fileNames)),
    };
  }
  await uploadFiles(context, plan);

  if (plan.lostNames.length === 0) await sendRecord(context, record);
  else if (await isServerRecovering(context)) throw new AwaitingFilesError();
  else await saveWithoutLostFiles(context, record, plan.lostNames);
  return null;
}
