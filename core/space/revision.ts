import type { SpaceDocument } from "./documentSchema";
import { findChainHeads } from "./revisionChain";

const MAX_RECENT_REVS = 300;
const MAX_OLDER_CHAIN_HEADS = 150;

export interface NewRevision {
  readonly rev: string;
  readonly now: Date;
  /** The last rev that the server acknowledged, or null. */
  readonly acknowledgedRev: string | null;
}

/**
 * Keeps the latest revs, the heads of older chains, and `acknowledgedRev`, which the server needs to
 * accept the next write.
 */
export function trimHistory(history: readonly string[], acknowledgedRev: string | null): string[] {
  const firstRecentIndex = history.length - MAX_RECENT_REVS;
  if (firstRecentIndex <= 0) return [...history];
  const heads = findChainHeads(history);
  const olderHeads = history.slice(0, firstRecentIndex).filter((rev) => heads.has(rev));
  const keptRevs = new Set([acknowledgedRev, ...olderHeads.slice(-MAX_OLDER_CHAIN_HEADS)]);
  return history.filter((rev, index) => index >= firstRecentIndex || keptRevs.has(rev));
}

/** True when older revs may have been trimmed from `history`. */
export function isHistoryFull(history: readonly string[]): boolean {
  return history.length >= MAX_RECENT_REVS;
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
