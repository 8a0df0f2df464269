type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Append only. SQLite's `user_version` holds the number of migrations applied. */
const MIGRATIONS: readonly string[] = [
  // `document` is last, so that listing spaces does not read its overflow pages.
  `CREATE TABLE spaces (
    owner TEXT NOT NULL,
    id TEXT NOT NULL,
    rev TEXT NOT NULL,
    server_rev TEXT,
    is_deleted INTEGER NOT NULL,
    has_conflict INTEGER NOT NULL,
    name TEXT,
    source TEXT,
    last_opened_at TEXT,
    thumbnail_path TEXT,
    untraced_image_path TEXT,
    file_names TEXT NOT NULL,
    document TEXT NOT NULL,
    PRIMARY KEY (owner, id)
  );
  CREATE INDEX pending_spaces ON spaces (owner) WHERE rev IS NOT server_rev`,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [{ user_version: appliedCount }] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (appliedCount >= MIGRATIONS.length) return;
  await connection.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(appliedCount)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
