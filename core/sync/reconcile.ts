import { trimHistory } from "../space/revision";
import { isConflictCopy, markConflict, resolveConflict, type Resolution } from "./conflict";
import { isTombstone, toLocalRecord, type LocalRecord } from "./localRecord";
import type { SpaceRecord } from "./recordSchema";

export interface LocalVersion {
  readonly record: LocalRecord;
  /** The rev that the server last reported in its current epoch, or null. */
  readonly serverRev: string | null;
}

/** True when older revs may have been trimmed from `history`. */
export function isHistoryFull(history: readonly string[]): boolean {
  return trimHistory([...history, "next"], null).length <= history.length;
}

/**
 * Within an epoch the server accepts only descendants, so a rev that it once held is an ancestor
 * of `remote` even after being trimmed from `remote.history`.
 */
function isAncestor({ record, serverRev }: LocalVersion, remote: SpaceRecord): boolean {
  if (remote.history.includes(record.rev)) return true;
  return isHistoryFull(remote.history) && record.rev === serverRev;
}

/** What a device stores on learning that the server holds `remote`. */
export function reconcile(local: LocalVersion | null, remote: SpaceRecord): Resolution {
  const incoming = toLocalRecord(remote, local?.record ?? null);
  if (!local) {
    const isNewCopy =
      !isTombstone(incoming) && isConflictCopy(incoming) && remote.history.length === 1;
    return { record: isNewCopy ? markConflict(incoming) : incoming, copy: null };
  }
  if (local.record.history.includes(remote.rev)) return { record: local.record, copy: null };
  if (isAncestor(local, remote)) return { record: incoming, copy: null };
  return resolveConflict(local.record, incoming);
}
