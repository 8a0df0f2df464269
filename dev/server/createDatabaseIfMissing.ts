import { replaceDatabaseName, runStatement } from "@roomrose/backend/testing/testDatabase";
import { DatabaseError, escapeIdentifier } from "pg";

const UNDEFINED_DATABASE_CODE = "3D000";

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const maintenanceUrl = replaceDatabaseName(databaseUrl, "postgres");
    await runStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}
