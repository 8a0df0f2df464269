import { toTombstone } from "@roomrose/core/sync/localRecord";
import {
  syncedDocumentSchema,
  type SpaceRecord,
  type SyncedDocument,
  type Tombstone,
} from "@roomrose/core/sync/recordSchema";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { randomUUID } from "node:crypto";

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createTestRecord(thumbnailPath: string | null = null): SyncedDocument {
  const document = createTestDocument();
  return syncedDocumentSchema.parse({ ...document, space: { ...document.space, thumbnailPath } });
}

/** A descendant of `record`. */
export function reviseRecord<T extends SpaceRecord>(
  record: T,
  changes: Partial<T["space"]> = {},
): T {
  const rev = randomUUID();
  const space = { ...record.space, ...changes };
  return { ...record, rev, history: [...record.history, rev], space };
}

export function createTestTombstone(record: SpaceRecord): Tombstone {
  return toTombstone(reviseRecord(record));
}
