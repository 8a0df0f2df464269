import { isHistoryFull } from "../space/revision";
import { insertTrimmedAncestor, isTrimmedAncestor } from "../space/revisionChain";
import { isConflictCopy, markConflict, resolveConflict, type Resolution } from "./conflict";
import { isTombstone, toLocalRecord, type LocalRecord } from "./localRecord";
import type { SpaceRecord } from "./recordSchema";

export interface LocalVersion {
  readonly record: LocalRecord;
  /** The rev that the server last reported in its current epoch, or null. */
  readonly serverRev: string | null;
  /** The rev of this device's last edit, or null. */
  readonly ownRev: string | null;
}

function isAncestor({ record, serverRev, ownRev }: LocalVersion, remote: SpaceRecord): boolean {
  if (remote.history.includes(record.rev)) return true;
  // Within an epoch the server accepts only descendants of the rev that it holds.
  if (record.rev === serverRev && isHistoryFull(remote.history)) return true;
  // Only a clone of this device's database can have continued its chain, without seeing `ownRev`.
  return record.rev !== ownRev && isTrimmedAncestor(record.rev, remote.history);
}

/** What a device stores on learning that the server holds `remote`. */
export function reconcile(local: LocalVersion | null, remote: SpaceRecord): Resolution {
  const incoming = toLocalRecord(remote, local?.record ?? null);
  if (!local) {
    const isNewCopy =
      !isTombstone(incoming) && isConflictCopy(incoming) && remote.history.length === 1;
    return { record: isNewCopy ? markConflict(incoming) : incoming, copy: null };
  }
  const { record } = local;
  if (record.history.includes(remote.rev)) return { record, copy: null };
  if (isAncestor(local, remote)) return { record: incoming, copy: null };
  if (isTrimmedAncestor(remote.rev, record.history)) {
    // The server accepts a write only if its history lists the stored rev.
    const history = insertTrimmedAncestor(remote.rev, record.history);
    return { record: { ...record, history }, copy: null };
  }
  return resolveConflict(record, incoming);
}
