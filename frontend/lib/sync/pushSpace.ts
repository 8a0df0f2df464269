import { createId } from "@roomrose/core/space/createId";
import { conflictSchema } from "@roomrose/core/sync/apiSchema";
import { getRecordFileNames, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { removeLostFiles } from "@roomrose/core/sync/lostFiles";
import { hasErrorCode } from "../account/httpClient";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { uploadMissingFiles } from "./fileTransfer";
import type { SyncContext } from "./syncContext";
import { syncRequests } from "./syncRequests";

function handleLostFiles(
  { library, owner }: SyncContext,
  { space, rev }: LocalRecord,
  fileNames: string[],
): Promise<void> {
  return library.writeAs(owner, async (transaction) => {
    const document = await transaction.repository.getDocument(space.id);
    const revisions = await transaction.repository.revisions.getRevisions(space.id);
    if (!revisions || document?.rev !== rev) return;
    // A restore lost this rev and its files. It waits for the device that has them.
    if (revisions.acknowledgedRev === rev) return;
    const { serverRev } = revisions;
    await transaction.putRecord(
      removeLostFiles(document, { fileNames, rev: createId(), serverRev }),
    );
  });
}

/** Sends a space's files, then its record. After a conflict the merged space is still pending. */
export async function pushSpace(context: SyncContext, spaceId: string): Promise<void> {
  const { library, owner, sendRequest } = context;
  const record = await library.readAs(owner, (repository) => repository.getRecord(spaceId));
  if (!record) return;

  const lostNames = await uploadMissingFiles(context, getRecordFileNames(record));
  if (lostNames.length > 0) {
    await handleLostFiles(context, record, lostNames);
    return;
  }

  try {
    await sendRequest(syncRequests.writeRecord(record));
    // The space may have been edited during the request; only the rev that was sent is synced.
    await library.acknowledgeRev(owner, spaceId, record.rev);
  } catch (error) {
    if (!hasErrorCode(error, "conflict")) throw error;
    const remote = conflictSchema.parse(error.body).record;
    await applyRemoteRecords(context, [remote]);
  }
}
