import initSqlJs, { type Database, type SqlValue, type Statement } from "sql.js";

class NativeStatement {
  statement!: Statement;

  async runAsync(_database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    return { firstRowValues: this.statement.step() ? this.statement.get() : null };
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async getAllAsync() {
    const rows: SqlValue[][] = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

/** Simulates the disk, so that a database outlasts the connection that wrote it. */
export const databasesByPath = new Map<string, Database>();

class NativeDatabase {
  private database!: Database;

  constructor(private readonly path: string) {}

  async initAsync() {
    this.database = databasesByPath.get(this.path) ?? new (await initSqlJs()).Database();
    databasesByPath.set(this.path, this.database);
  }

  async execAsync(sql: string) {
    this.database.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql);
  }
}

/** The native half of expo-sqlite, which ships no mock, on SQLite compiled to WebAssembly. */
export const nativeSqliteMock = {
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
};
