import { isTrimmedAncestor } from "@roomrose/core/space/revisionChain";
import { getRecordFileNames, isTombstone, toSpaceRecord } from "@roomrose/core/sync/localRecord";
import type { SpaceRecord, SyncedDocument } from "@roomrose/core/sync/recordSchema";
import assert from "node:assert/strict";
import type { AccountContents } from "./serverDatabase";
import type { TestDevice } from "./testDevice";

export function getDocuments({ records }: AccountContents): SyncedDocument[] {
  return records.flatMap((record) => (isTombstone(record) ? [] : record));
}

/** Two devices that make the same merge may list its ancestors in different orders. */
function serializeRecords(records: readonly SpaceRecord[]): string {
  return records
    .map(({ history, ...record }) => JSON.stringify(record))
    .sort()
    .join();
}

/** A device that has not pulled since a restore cannot know what was lost, so it is exempt. */
export function assertSyncedBadgesHold({ app, disk }: TestDevice, server: AccountContents): void {
  const isCurrent = disk.checkpoint?.cursor.split(".")[0] === server.epoch;
  if (disk.session?.email !== server.owner || !isCurrent) return;
  for (const { id, name, rev, serverRev } of app.library.store.getState().summaries) {
    const history = server.records.find(({ space }) => space.id === id)?.history ?? [];
    if (rev !== serverRev || isTrimmedAncestor(rev, history)) continue;
    assert(history.includes(rev), `${name} is marked synced, but the server lacks its rev`);
  }
  for (const fileName of server.records.flatMap(getRecordFileNames)) {
    assert(server.fileNames.includes(fileName), `A space names the missing file ${fileName}`);
  }
}

export async function assertDeviceEqualsServer(
  device: TestDevice,
  owner: string,
  server: AccountContents,
): Promise<void> {
  const records = (await device.readRecords(owner)).map(toSpaceRecord);
  const isEqual = serializeRecords(records) === serializeRecords(server.records);
  assert(isEqual, `A device differs from the server: ${device.describeCards().join(", ")}`);
  for (const { name, rev, serverRev } of device.app.library.store.getState().summaries) {
    assert(rev === serverRev, `${name} is still pending`);
  }
}

export function assertNoUnusedFiles(server: AccountContents): void {
  const usedNames = server.records.flatMap(getRecordFileNames);
  for (const fileName of server.fileNames) {
    assert(usedNames.includes(fileName), `The server keeps the unused file ${fileName}`);
  }
}
