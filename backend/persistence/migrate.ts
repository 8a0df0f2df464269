import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import path from "node:path";
import type { Database } from "./database";

/** Resolves to the same directory from `persistence/` and from the bundle in `dist/`. */
const MIGRATIONS_DIRECTORY = path.join(__dirname, "../migrations");

/** Safe to call from several processes at once: an advisory lock makes them take turns. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('roomrose migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
