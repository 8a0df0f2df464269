import { createId } from "./createId";

/**
 * A chain is a run of one device's saves of one space, each a descendant of the one before. Its
 * newest rev therefore stands for all the others, like one entry of a version vector.
 */
interface ChainPosition {
  readonly chainId: string;
  readonly counter: number;
}

/** A version 8 UUID: 48 bits of chain id, 42 random bits and a 32-bit counter. */
const CHAINED_REV_PATTERN = /^(\w{8}-\w{4})-8\w{3}-\w{4}-\w{4}(\w{8})$/;

/** Any other UUID is a chain of one rev. */
function parseRev(rev: string): ChainPosition {
  const match = CHAINED_REV_PATTERN.exec(rev);
  if (!match) return { chainId: rev, counter: 0 };
  return { chainId: match[1], counter: Number.parseInt(match[2], 16) };
}

function createRev({ chainId, counter }: ChainPosition): string {
  const randomDigits = createId().slice(15, 28);
  return `${chainId}-8${randomDigits}${counter.toString(16).padStart(8, "0")}`;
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

/**
 * The rev of a save on top of `history`. It continues the chain of `ownRev`, this device's previous
 * save, only if that is still the chain's head. Otherwise it starts a chain.
 */
export function createNextRev(history: readonly string[], ownRev: string | null): string {
  if (ownRev === null || !findChainHeads(history).has(ownRev)) {
    return createRev({ chainId: createId().slice(0, 13), counter: 0 });
  }
  const { chainId, counter } = parseRev(ownRev);
  return createRev({ chainId, counter: counter + 1 });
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
  const { chainId, counter } = parseRev(rev);
  // A device that was restored from its own backup reuses counters, with other random bits.
  const isCounterListed = history
    .map(parseRev)
    .some((other) => other.chainId === chainId && other.counter === counter);
  return !isCounterListed && findSuccessorIndex(rev, history) >= 0;
}

/** Lists `rev` again. It must satisfy `isTrimmedAncestor`. */
export function insertTrimmedAncestor(rev: string, history: readonly string[]): string[] {
  const index = findSuccessorIndex(rev, history);
  return [...history.slice(0, index), rev, ...history.slice(index)];
}
