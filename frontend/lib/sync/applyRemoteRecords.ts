import { UnreadableDocumentError } from "@roomrose/core/space/parseDocument";
import { reconcile } from "@roomrose/core/sync/reconcile";
import type { SpaceRecord } from "@roomrose/core/sync/recordSchema";
import type { SpaceTransaction } from "../storage/spaceTransaction";
import type { SyncContext } from "./syncContext";

async function applyRemoteRecord(
  transaction: SpaceTransaction,
  remote: SpaceRecord,
): Promise<void> {
  const { repository } = transaction;
  const spaceId = remote.space.id;
  const record = await repository.getRecord(spaceId);
  const serverRev = (await repository.revisions.getRevisions(spaceId))?.serverRev ?? null;
  const resolution = reconcile(record && { record, serverRev }, remote);
  if (resolution.record !== record) await transaction.putResolution(resolution);
  await repository.revisions.acknowledgeRev(spaceId, remote.rev);
}

/** Stores what the server holds, with any conflict copies, in one transaction. */
export function applyRemoteRecords(
  { library, owner }: SyncContext,
  records: readonly SpaceRecord[],
): Promise<void> {
  return library.writeAs(owner, async (transaction) => {
    for (const remote of records) {
      try {
        await applyRemoteRecord(transaction, remote);
      } catch (error) {
        // A row that this release cannot read is never overwritten, and blocks no other space.
        if (!(error instanceof UnreadableDocumentError)) throw error;
      }
    }
  });
}
