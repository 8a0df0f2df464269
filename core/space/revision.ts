import type { SpaceDocument } from "./documentSchema";

const MAX_RECENT_REVS = 300;

export interface NewRevision {
  readonly rev: string;
  readonly now: Date;
  /** The last rev that the server acknowledged, or null. */
  readonly acknowledgedRev: string | null;
}

/** Keeps the latest revs, and `acknowledgedRev`, which the server needs to accept the next write. */
export function trimHistory(history: readonly string[], acknowledgedRev: string | null): string[] {
  const firstRecentIndex = history.length - MAX_RECENT_REVS;
  return history.filter((rev, index) => index >= firstRecentIndex || rev === acknowledgedRev);
}

/** Marks `document` as a new save. */
export function addRevision(
  document: SpaceDocument,
  { rev, now, acknowledgedRev }: NewRevision,
): SpaceDocument {
  return {
    ...document,
    rev,
    history: trimHistory([...document.history, rev], acknowledgedRev),
    space: { ...document.space, updatedAt: now.toISOString() },
  };
}
