import { createId } from "@roomrose/core/space/createId";
import { conflictSchema } from "@roomrose/core/sync/apiSchema";
import { hasCopyAmong } from "@roomrose/core/sync/conflict";
import { getRecordFileNames, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { removeLostFiles } from "@roomrose/core/sync/lostFiles";
import { hasErrorCode } from "../account/httpClient";
import { addThumbnail } from "../storage/addThumbnail";
import type { SpaceRevisions } from "../storage/revisionRepository";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { isServerRecovering, uploadMissingFiles } from "./fileTransfer";
import type { SyncContext } from "./syncContext";
import { AwaitingFilesError } from "./syncProblem";
import { syncRequests } from "./syncRequests";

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

/** Sends a space's files, then its record. After a conflict the merged space is still pending. */
export async function pushSpace(
  context: SyncContext,
  { id: spaceId, serverRev }: SpaceRevisions,
  waitingSpaceIds: ReadonlySet<string>,
): Promise<void> {
  const { library, owner, sendRequest } = context;
  const record = await library.readAs(owner, (repository) => repository.getRecord(spaceId));
  if (!record) return;
  // A merge would make other devices discard the very files that its copy is waiting for.
  if (hasCopyAmong(record, waitingSpaceIds)) throw new AwaitingFilesError();

  const lostNames = await uploadMissingFiles(context, getRecordFileNames(record));
  if (lostNames.length > 0) {
    if (await isServerRecovering(context)) throw new AwaitingFilesError();
    await saveWithoutLostFiles(context, record, lostNames);
    return;
  }

  try {
    await sendRequest(syncRequests.writeRecord(record, serverRev));
    // The space may have been edited during the request; only the rev that was sent is synced.
    await library.acknowledgeRev(owner, spaceId, record.rev);
  } catch (error) {
    if (!hasErrorCode(error, "conflict")) throw error;
    const remote = conflictSchema.parse(error.body).record;
    await applyRemoteRecords(context, [remote]);
  }
}
