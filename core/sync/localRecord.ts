import { getSyncedFileNames } from "../space/documentFiles";
import type { SpaceDocument } from "../space/documentSchema";
import {
  syncedDocumentSchema,
  type SpaceRecord,
  type SyncedDocument,
  type Tombstone,
} from "./recordSchema";

/** A space as a device stores it. */
export type LocalRecord = SpaceDocument | Tombstone;

export function isTombstone(record: LocalRecord | SpaceRecord): record is Tombstone {
  return record.space.deleted;
}

export function toTombstone(record: LocalRecord | SpaceRecord): Tombstone {
  const { formatVersion, rev, history } = record;
  const { id, updatedAt } = record.space;
  return { formatVersion, rev, history, space: { id, updatedAt, deleted: true } };
}

export function getRecordFileNames(record: LocalRecord | SpaceRecord): string[] {
  return isTombstone(record) ? [] : [...new Set(getSyncedFileNames(record))];
}

/** Drops every field that must not leave the device. */
export function toSpaceRecord(record: LocalRecord): SpaceRecord {
  return isTombstone(record) ? toTombstone(record) : syncedDocumentSchema.parse(record);
}

function addDeviceFields(remote: SyncedDocument, local: SpaceDocument | null): SpaceDocument {
  const mark = local?.compassMark.id === remote.compassMark.id ? local.compassMark : null;
  return {
    ...remote,
    space: {
      ...remote.space,
      lastOpenedAt: local?.space.lastOpenedAt ?? remote.space.updatedAt,
      syncState: local?.space.syncState === "conflict" ? "conflict" : "synced",
    },
    compassMark: {
      ...remote.compassMark,
      declinationDeg: mark?.declinationDeg ?? null,
      latitude: mark?.latitude ?? null,
      worldAnchor: mark?.worldAnchor ?? null,
    },
  };
}

/** Gives `remote` the device-only fields of `local`. The mark's are kept only for the same mark. */
export function toLocalRecord(remote: SpaceRecord, local: LocalRecord | null): LocalRecord {
  if (isTombstone(remote)) return remote;
  return addDeviceFields(remote, local && !isTombstone(local) ? local : null);
}
