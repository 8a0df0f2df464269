import { randomBytes } from "node:crypto";
import { openDatabase } from "../persistence/database";

const LOCAL_POSTGRES_URL = "postgres://127.0.0.1:5432/postgres";

export interface TestDatabase {
  readonly url: string;
  drop(): Promise<void>;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own, and returns its rows. */
export async function runStatement(databaseUrl: string, statement: string): Promise<unknown[]> {
  const pool = openDatabase(databaseUrl).$client;
  try {
    return (await pool.query(statement)).rows;
  } finally {
    await pool.end();
  }
}

/** Creates an empty, uniquely named database on the server of DATABASE_URL, or on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || LOCAL_POSTGRES_URL;
  const maintenanceUrl = replaceDatabaseName(serverUrl, "postgres");
  const name = `roomrose_test_${randomBytes(8).toString("hex")}`;
  await runStatement(maintenanceUrl, `CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    async drop() {
      await runStatement(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
