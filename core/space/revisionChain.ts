import { createId } from "./createId";

/**
 * A chain is a run of saves of one space in one launch of the app, each a descendant of the one
 * before. Its newest rev therefore stands for all the others, like one entry of a version vector.
 */
interface ChainPosition {
  readonly chainId: string;
  readonly counter: number;
}

/** A version 8 UUID: a chain id with 90 random bits, then a 32-bit counter. */
const CHAINED_REV_PATTERN = /^(\w{8}-\w{4}-8\w{3}-\w{4}-\w{4})(\w{8})$/;

/** Any other UUID is a chain of one rev. */
function parseRev(rev: string): ChainPosition {
  const match = CHAINED_REV_PATTERN.exec(rev);
  if (!match) return { chainId: rev, counter: 0 };
  return { chainId: match[1], counter: Number.parseInt(match[2], 16) };
}

function formatRev({ chainId, counter }: ChainPosition): string {
  return chainId + counter.toString(16).padStart(8, "0");
}

/** A random UUID with 8 as its version digit, and without the counter's digits. */
function createChainId(): string {
  const id = createId();
  return `${id.slice(0, 14)}8${id.slice(15, -8)}`;
}

/**
 * Issues each counter of a chain once. Its state must never be persisted: a phone restored from a
 * backup would reissue counters, and a concurrent edit would then be discarded as an ancestor.
 */
export class RevGenerator {
  /** The last position issued, by space id. */
  private readonly lastPositions = new Map<string, ChainPosition>();

  /**
   * The rev of a save on top of `history`. It starts a new chain unless `history` lists the last rev
   * issued, so neither a failed save nor a save of an older version can fork a chain.
   */
  createRev(spaceId: string, history: readonly string[]): string {
    const last = this.lastPositions.get(spaceId);
    const position =
      last && history.includes(formatRev(last))
        ? { chainId: last.chainId, counter: last.counter + 1 }
        : { chainId: createChainId(), counter: 0 };
    this.lastPositions.set(spaceId, position);
    return formatRev(position);
  }
}

/** The newest rev of each chain in `history`. */
export function findChainHeads(history: readonly string[]): Set<string> {
  const heads = new Map<string, { rev: string; counter: number }>();
  for (const rev of history) {
    const { chainId, counter } = parseRev(rev);
    if (counter >= (heads.get(chainId)?.counter ?? 0)) heads.set(chainId, { rev, counter });
  }
  return new Set([...heads.values()].map(({ rev }) => rev));
}

/** The index of the first rev in `history` that follows `rev` in its chain, or -1. */
function findSuccessorIndex(rev: string, history: readonly string[]): number {
  const { chainId, counter } = parseRev(rev);
  return history
    .map(parseRev)
    .findIndex((other) => other.chainId === chainId && other.counter > counter);
}

/** True when `history` no longer lists `rev`, but lists a later rev of its chain. */
export function isTrimmedAncestor(rev: string, history: readonly string[]): boolean {
  return !history.includes(rev) && findSuccessorIndex(rev, history) >= 0;
}

/** Lists `rev` again. It must satisfy `isTrimmedAncestor`. */
export function insertTrimmedAncestor(rev: string, history: readonly string[]): string[] {
  const index = findSuccessorIndex(rev, history);
  return [...history.slice(0, index), rev, ...history.slice(index)];
}
