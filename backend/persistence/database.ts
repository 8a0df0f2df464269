import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { userInfo } from "node:os";
import { defaults, Pool } from "pg";
import { DomainError } from "../domain/errors";

export type Database = NodePgDatabase & { $client: Pool };
/** A database or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

/** The failed query reports a dropped connection; an `error` event with no listener would crash. */
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string): Database {
  // `pg` reads its default role from $USER, which is often unset in containers.
  if (!new URL(databaseUrl).username) defaults.user ||= userInfo().username;
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
    // Releases the account locks of a process that froze or lost its network.
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return drizzle(pool);
}

/** Replaces `database.transaction`, which never releases its connection when BEGIN fails. */
export async function runTransaction<T>(
  database: Database,
  work: (transaction: QueryRunner) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(work);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so the connection is closed, not reused.
    client.release(!(error instanceof DomainError));
    throw error;
  }
}
