import { getLocalFileNames } from "@roomrose/core/space/documentFiles";
import {
  spaceDocumentSchema,
  type Space,
  type SpaceDocument,
} from "@roomrose/core/space/documentSchema";
import { parseDocument } from "@roomrose/core/space/parseDocument";
import { isTombstone, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { tombstoneSchema, type Tombstone } from "@roomrose/core/sync/recordSchema";
import type { SqlConnection } from "./database";
import { FileReferenceRepository } from "./fileReferenceRepository";
import { RevisionRepository } from "./revisionRepository";

/** The `owner` of spaces that were made while signed out. */
export const NO_OWNER = "";

/** What a list card shows. It has its own columns, so an unreadable document is still listed. */
export interface SpaceSummary extends Pick<
  Space,
  "id" | "name" | "source" | "lastOpenedAt" | "thumbnailPath" | "syncState"
> {
  /** The plan's image when there is no outline for the thumbnail to show; otherwise null. */
  readonly untracedImagePath: string | null;
  readonly rev: string;
  /** The rev that the server holds. The space is pending while it differs from `rev`. */
  readonly serverRev: string | null;
}

interface RecordRow extends Pick<Space, "lastOpenedAt" | "syncState"> {
  readonly isDeleted: 0 | 1;
  readonly document: string;
}

const SYNC_STATE_COLUMN = `CASE WHEN has_conflict THEN 'conflict'
  WHEN rev = server_rev THEN 'synced' ELSE 'local' END AS syncState`;

const SELECT_SUMMARIES = `SELECT id, name, source, last_opened_at AS lastOpenedAt,
    thumbnail_path AS thumbnailPath, untraced_image_path AS untracedImagePath,
    rev, server_rev AS serverRev, ${SYNC_STATE_COLUMN}
  FROM spaces WHERE owner = ? AND NOT is_deleted`;

/** SQL access to one owner's rows of the `spaces` table. */
export class SpaceRepository {
  readonly revisions: RevisionRepository;
  readonly fileReferences: FileReferenceRepository;

  /** `owner` is an email address, which outlives a server-side account that was lost or deleted. */
  constructor(
    private readonly connection: SqlConnection,
    readonly owner = NO_OWNER,
  ) {
    this.revisions = new RevisionRepository(connection, owner);
    this.fileReferences = new FileReferenceRepository(connection, owner);
  }

  /** Most recently opened first. */
  listSummaries(): Promise<SpaceSummary[]> {
    const sql = `${SELECT_SUMMARIES} ORDER BY last_opened_at DESC, id`;
    return this.connection.getAllAsync(sql, [this.owner]);
  }

  async getSummary(spaceId: string): Promise<SpaceSummary | undefined> {
    const sql = `${SELECT_SUMMARIES} AND id = ?`;
    return (await this.connection.getAllAsync<SpaceSummary>(sql, [this.owner, spaceId])).at(0);
  }

  /** Throws `UnreadableDocumentError` for a row that fails validation, and leaves the row as is. */
  async getRecord(spaceId: string): Promise<LocalRecord | null> {
    const rows = await this.connection.getAllAsync<RecordRow>(
      `SELECT is_deleted AS isDeleted, last_opened_at AS lastOpenedAt, ${SYNC_STATE_COLUMN}, document
       FROM spaces WHERE owner = ? AND id = ?`,
      [this.owner, spaceId],
    );
    if (rows.length === 0) return null;
    const { isDeleted, lastOpenedAt, syncState, document: json } = rows[0];
    if (isDeleted) return tombstoneSchema.parse(JSON.parse(json));
    const document = parseDocument(json);
    return { ...document, space: { ...document.space, lastOpenedAt, syncState } };
  }

  /** Null for an absent or deleted space. */
  async getDocument(spaceId: string): Promise<SpaceDocument | null> {
    const record = await this.getRecord(spaceId);
    return record && !isTombstone(record) ? record : null;
  }

  /** Validates first, so that a readable row is never replaced by an unreadable one. */
  async putDocument(document: SpaceDocument): Promise<void> {
    await this.upsertRow(spaceDocumentSchema.parse(document));
  }

  /** No server needs to learn about the deletion of a space that has no owner. */
  async putTombstone(tombstone: Tombstone): Promise<void> {
    if (this.owner !== NO_OWNER) return this.upsertRow(tombstoneSchema.parse(tombstone));
    const sql = "DELETE FROM spaces WHERE owner = ? AND id = ?";
    await this.connection.runAsync(sql, [NO_OWNER, tombstone.space.id]);
  }

  async setLastOpenedAt(spaceId: string, openedAt: Date): Promise<void> {
    const sql = "UPDATE spaces SET last_opened_at = ? WHERE owner = ? AND id = ?";
    await this.connection.runAsync(sql, [openedAt.toISOString(), this.owner, spaceId]);
  }

  /** Hands every space to `newOwner` as never synced, except one whose id `newOwner` already has. */
  async transferSpaces(newOwner: string): Promise<void> {
    await this.connection.runAsync(
      `UPDATE OR IGNORE spaces SET owner = ?, server_rev = NULL
       WHERE owner = ? AND NOT is_deleted`,
      [newOwner, this.owner],
    );
    const sql = "DELETE FROM spaces WHERE owner = ? AND is_deleted";
    await this.connection.runAsync(sql, [this.owner]);
  }

  /** Leaves `server_rev` as it is. */
  private async upsertRow(record: LocalRecord): Promise<void> {
    const document = isTombstone(record) ? null : record;
    const values = {
      rev: record.rev,
      is_deleted: Number(document === null),
      has_conflict: Number(document?.space.syncState === "conflict"),
      name: document?.space.name ?? null,
      source: document?.space.source ?? null,
      last_opened_at: document?.space.lastOpenedAt ?? null,
      thumbnail_path: document?.space.thumbnailPath ?? null,
      untraced_image_path: document?.plan.outline.length === 0 ? document.plan.imagePath : null,
      file_names: JSON.stringify(document ? getLocalFileNames(document) : []),
      document: JSON.stringify(record),
    };
    const columns = Object.keys(values);
    await this.connection.runAsync(
      `INSERT INTO spaces (owner, id, ${columns.join(", ")})
       VALUES (?, ?, ${columns.map(() => "?").join(", ")})
       ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(", ")}`,
      [this.owner, record.space.id, ...Object.values(values)],
    );
  }
}
