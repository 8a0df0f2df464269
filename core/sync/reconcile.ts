import { isHistoryFull, trimHistory } from "../space/revision";
import { insertTrimmedAncestor, isTrimmedAncestor } from "../space/revisionChain";
import { isConflictCopy, markConflict, resolveConflict, type Resolution } from "./conflict";
import { isTombstone, toLocalRecord, type LocalRecord } from "./localRecord";
import type { SpaceRecord } from "./recordSchema";

export interface LocalVersion {
  readonly record: LocalRecord;
  /** The rev that the server last reported in its current epoch, or null. */
  readonly serverRev: string | null;
}

function isAncestor({ record, serverRev }: LocalVersion, remote: SpaceRecord): boolean {
  if (remote.history.includes(record.rev)) return true;
  if (isTrimmedAncestor(record.rev, remote.history)) return true;
  // Within an epoch the server accepts only descendants of the rev that it holds.
  return record.rev === serverRev && isHistoryFull(remote.history);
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
    const history = trimHistory(insertTrimmedAncestor(remote.rev, record.history), remote.rev);
    return { record: { ...record, history }, copy: null };
  }
  return resolveConflict(record, incoming);
}
