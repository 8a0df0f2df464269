import { FORMAT_VERSION } from "@roomrose/core/space/documentSchema";
import type { PersistedValue } from "../storage/persistedValue";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { getUsableCheckpoint, type Checkpoint } from "./checkpoint";
import type { SyncContext } from "./syncContext";
import { syncRequests } from "./syncRequests";

/** Returns true when another page follows. */
async function pullPage(
  context: SyncContext,
  checkpoint: PersistedValue<Checkpoint>,
): Promise<boolean> {
  const { owner, library, sendRequest } = context;
  const previous = getUsableCheckpoint(checkpoint.store.getState(), owner);
  const page = await sendRequest(syncRequests.listChanges(previous?.cursor));
  if (page.cursor === previous?.cursor) return false;

  // The server may have lost writes, so every space is offered again unless the listing has it.
  if (page.isReset) {
    await library.writeAs(owner, ({ repository }) => repository.revisions.clearServerRevs());
  }
  const records = page.records.filter((record) => "rev" in record);
  await applyRemoteRecords(context, records);

  // The cursor is saved last, so a crash repeats the page instead of skipping it.
  const hadNewerRecords = !page.isReset && previous?.hasNewerRecords === true;
  await checkpoint.saveValue({
    owner,
    formatVersion: FORMAT_VERSION,
    cursor: page.cursor,
    hasNewerRecords: hadNewerRecords || records.length < page.records.length,
    lastSyncedAt: previous?.lastSyncedAt ?? null,
  });
  return page.hasMore;
}

export async function pullChanges(
  context: SyncContext,
  checkpoint: PersistedValue<Checkpoint>,
): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(context, checkpoint);
}
