import { getRecordFileNames } from "@roomrose/core/sync/localRecord";
import type { SpaceRecord } from "@roomrose/core/sync/recordSchema";
import { ConflictError, DomainError } from "./errors";

export interface StoredSpace {
  readonly id: string;
  readonly rev: string;
  readonly formatVersion: number;
  /** The account's change counter at the time of this write. */
  readonly changeCounter: number;
  readonly fileNames: string[];
  /** Served as stored, so a record in a newer format passes through an older process intact. */
  readonly recordJson: string;
  readonly byteCount: number;
}

export function toStoredSpace(record: SpaceRecord, changeCounter: number): StoredSpace {
  const recordJson = JSON.stringify(record);
  return {
    id: record.space.id,
    rev: record.rev,
    formatVersion: record.formatVersion,
    changeCounter,
    fileNames: getRecordFileNames(record),
    recordJson,
    byteCount: Buffer.byteLength(recordJson),
  };
}

export function assertCanReplace(stored: StoredSpace, record: SpaceRecord): void {
  if (record.formatVersion < stored.formatVersion) {
    throw new DomainError(
      "outdated_format",
      `formatVersion ${record.formatVersion} is older than the stored ${stored.formatVersion}`,
    );
  }
  if (!record.history.includes(stored.rev)) throw new ConflictError(stored.recordJson);
}
