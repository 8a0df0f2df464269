import { getLocalFileNames } from "@roomrose/core/space/documentFiles";
import {
  spaceDocumentSchema,
  type Space,
  type SpaceDocument,
} from "@roomrose/core/space/documentSchema";
import { parseDocument } from "@roomrose/core/space/parseDocument";
import type { SqlConnection } from "./database";

/** What a list card shows. It has its own columns, so an unreadable document is still listed. */
export interface SpaceSummary extends Pick<
  Space,
  "id" | "name" | "source" | "lastOpenedAt" | "thumbnailPath"
> {
  /** The plan's image when there is no outline for the thumbnail to show; otherwise null. */
  readonly untracedImagePath: string | null;
}

/** SQL access to the `spaces` table. */
export class SpaceRepository {
  constructor(private readonly connection: SqlConnection) {}

  /** Most recently opened first. */
  listSummaries(): Promise<SpaceSummary[]> {
    return this.connection.getAllAsync(
      `SELECT id, name, source, last_opened_at AS lastOpenedAt, thumbnail_path AS thumbnailPath,
         untraced_image_path AS untracedImagePath
       FROM spaces ORDER BY last_opened_at DESC, id`,
      [],
    );
  }

  /** Throws `UnreadableDocumentError` for a row that fails validation, and leaves the row as is. */
  async getDocument(spaceId: string): Promise<SpaceDocument | null> {
    const rows = await this.connection.getAllAsync<{ document: string; lastOpenedAt: string }>(
      "SELECT document, last_opened_at AS lastOpenedAt FROM spaces WHERE id = ?",
      [spaceId],
    );
    if (rows.length === 0) return null;
    const document = parseDocument(rows[0].document);
    return { ...document, space: { ...document.space, lastOpenedAt: rows[0].lastOpenedAt } };
  }

  /** Validates first, so that a readable row is never replaced by an unreadable one. */
  async putDocument(document: SpaceDocument): Promise<void> {
    const validDocument = spaceDocumentSchema.parse(document);
    const { space, plan } = validDocument;
    await this.connection.runAsync(
      `INSERT OR REPLACE INTO spaces
         (id, name, source, last_opened_at, thumbnail_path, untraced_image_path, file_names, document)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        space.id,
        space.name,
        space.source,
        space.lastOpenedAt,
        space.thumbnailPath,
        plan.outline.length === 0 ? plan.imagePath : null,
        JSON.stringify(getLocalFileNames(validDocument)),
        JSON.stringify(validDocument),
      ],
    );
  }

  async setLastOpenedAt(spaceId: string, openedAt: Date): Promise<void> {
    await this.connection.runAsync("UPDATE spaces SET last_opened_at = ? WHERE id = ?", [
      openedAt.toISOString(),
      spaceId,
    ]);
  }

  async deleteDocument(spaceId: string): Promise<void> {
    await this.connection.runAsync("DELETE FROM spaces WHERE id = ?", [spaceId]);
  }

  async listFileNames(spaceId: string): Promise<string[]> {
    const rows = await this.connection.getAllAsync<{ value: string }>(
      "SELECT value FROM spaces, json_each(file_names) WHERE spaces.id = ?",
      [spaceId],
    );
    return rows.map(({ value }) => value);
  }

  /** The subset of `fileNames` that no space references. */
  async filterUnreferencedFiles(fileNames: readonly string[]): Promise<string[]> {
    const rows = await this.connection.getAllAsync<{ value: string }>(
      "SELECT value FROM json_each(?) EXCEPT SELECT value FROM spaces, json_each(file_names)",
      [JSON.stringify(fileNames)],
    );
    return rows.map(({ value }) => value);
  }
}
