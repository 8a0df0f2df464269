import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { addThumbnail } from "@roomrose/frontend/lib/storage/addThumbnail";
import { migrateDatabase, type SqlConnection } from "@roomrose/frontend/lib/storage/database";
import type { FileStore } from "@roomrose/frontend/lib/storage/fileStore";
import { SpaceRepository } from "@roomrose/frontend/lib/storage/spaceRepository";
import { openDatabaseAsync } from "expo-sqlite";

declare global {
  /** Installed by browser tests. It returns the documents on the first call only. */
  var takeSeedDocuments: (() => Promise<SpaceDocument[]>) | undefined;
  /** For browser tests and the browser's console. */
  var devDatabase: SqlConnection;
}

export async function openDevDatabase(files: FileStore): Promise<SqlConnection> {
  const connection = await openDatabaseAsync("roomrose.db");
  globalThis.devDatabase = connection;
  const documents = (await globalThis.takeSeedDocuments?.()) ?? [];
  if (documents.length === 0) return connection;

  await migrateDatabase(connection);
  const repository = new SpaceRepository(connection);
  await connection.withTransactionAsync(async () => {
    for (const document of documents) {
      await repository.putDocument(await addThumbnail(document, files));
    }
  });
  return connection;
}
