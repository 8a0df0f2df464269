import { v5 as createNameBasedUuid, version as getUuidVersion } from "uuid";
import type { SpaceDocument } from "../space/documentSchema";
import { MAX_NAME_LENGTH } from "../space/name";
import { trimHistory } from "../space/revision";
import { isTombstone, type LocalRecord } from "./localRecord";
import { syncedDocumentSchema } from "./recordSchema";

/** Part of the protocol: every device must derive the same ids. */
const DERIVED_ID_NAMESPACE = "6f1d3c52-8a47-4b9e-9c20-5e7b1a4d8f63";
const COPY_SUFFIX = " (copy)";

export interface Resolution {
  readonly record: LocalRecord;
  /** The losing version under a new id, or null when it holds nothing that would be lost. */
  readonly copy: SpaceDocument | null;
}

function deriveId(...parts: string[]): string {
  return createNameBasedUuid(parts.join("/"), DERIVED_ID_NAMESPACE);
}

/** Ids and revs that come from a user's action are of version 4 or 8. */
function isDerivedId(id: string): boolean {
  return getUuidVersion(id) === 5;
}

/** True for a space that began as a copy and has had no conflict of its own. */
export function isConflictCopy({ space, history }: LocalRecord): boolean {
  return isDerivedId(space.id) && !history.slice(1).some(isDerivedId);
}

function deriveCopyId(spaceId: string, losingRev: string): string {
  return deriveId("copy", spaceId, losingRev);
}

/** True when one of `spaceIds` is a conflict copy of an ancestor of the record. */
export function hasCopyAmong(
  { space, history }: LocalRecord,
  spaceIds: ReadonlySet<string>,
): boolean {
  return spaceIds.size > 0 && history.some((rev) => spaceIds.has(deriveCopyId(space.id, rev)));
}

/** The rev that saved the content of `record`. A merge lists it just before its own derived rev. */
export function getContentRev({ rev, history }: LocalRecord): string {
  return isDerivedId(rev) ? (history.at(-2) ?? rev) : rev;
}

/** A history entry that states that `reducedRev` is the content of `sourceRev` with files removed. */
export function deriveReductionId(sourceRev: string, reducedRev: string): string {
  return deriveId("reduction", sourceRev, reducedRev);
}

function hasSeenContent({ history }: LocalRecord, other: LocalRecord): boolean {
  const contentRev = getContentRev(other);
  if (history.includes(contentRev)) return true;
  return history.some((rev) => other.history.includes(deriveReductionId(rev, contentRev)));
}

/** The thumbnail is omitted because it is drawn from the rest. */
function serializeContent(document: SpaceDocument): string {
  const { rev, history, space, ...content } = syncedDocumentSchema.parse(document);
  return JSON.stringify({ ...content, name: space.name });
}

function isWinner(record: LocalRecord, other: LocalRecord): boolean {
  if (record.space.deleted !== other.space.deleted) return record.space.deleted;
  const hasSeenOther = hasSeenContent(record, other);
  if (hasSeenOther !== hasSeenContent(other, record)) return hasSeenOther;
  const leadMs = Date.parse(record.space.updatedAt) - Date.parse(other.space.updatedAt);
  return leadMs === 0 ? record.rev > other.rev : leadMs > 0;
}

export function markConflict(document: SpaceDocument): SpaceDocument {
  return { ...document, space: { ...document.space, syncState: "conflict" } };
}

function getCopyName(name: string): string {
  const characters = [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return characters.join("").trimEnd() + COPY_SUFFIX;
}

function createCopy(loser: SpaceDocument): SpaceDocument {
  const id = deriveCopyId(loser.space.id, getContentRev(loser));
  const rev = deriveId("rev", id);
  return markConflict({
    ...loser,
    rev,
    history: [rev],
    space: { ...loser.space, id, name: getCopyName(loser.space.name) },
    plan: { ...loser.plan, spaceId: id },
    compassMark: { ...loser.compassMark, spaceId: id },
  });
}

/**
 * Merges two versions of a space when neither descends from the other. The winner, its rev and the
 * copy do not depend on the order of the arguments, so two devices reach the same result.
 */
export function resolveConflict(local: LocalRecord, remote: LocalRecord): Resolution {
  const [winner, loser] = isWinner(local, remote) ? [local, remote] : [remote, local];
  const rev = deriveId("merge", winner.rev, loser.rev);
  const ancestors = new Set([...remote.history, ...local.history]);
  const history = trimHistory([...ancestors, getContentRev(winner), rev], remote.rev);
  const record = { ...winner, rev, history };

  if (isTombstone(loser) || hasSeenContent(winner, loser)) return { record, copy: null };
  if (isTombstone(record)) return { record, copy: createCopy(loser) };
  if (serializeContent(record) === serializeContent(loser)) return { record, copy: null };
  return { record: markConflict(record), copy: createCopy(loser) };
}
