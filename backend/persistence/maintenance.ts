import { and, eq, gt, inArray, lte, notExists, sql } from "drizzle-orm";
import { lockAccount } from "./accountTransaction";
import { runTransaction, type Database } from "./database";
import { accounts, challenges, files, rateCounters, restores, sessions, tokens } from "./schema";

async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  const selection = { sessionId: tokens.sessionId };
  const expiredTokens = database
    .select(selection)
    .from(tokens)
    .where(lte(tokens.refreshExpiresAt, now));
  const validTokens = database
    .select(selection)
    .from(tokens)
    .where(and(eq(tokens.sessionId, sessions.id), gt(tokens.refreshExpiresAt, now)));
  await database
    .delete(sessions)
    .where(and(inArray(sessions.id, expiredTokens), notExists(validTokens)));
}

async function deleteExpiredUploads(database: Database, now: Date): Promise<void> {
  const isExpired = lte(files.expiresAt, now);
  const owners = await database
    .selectDistinct({ accountId: files.accountId })
    .from(files)
    .where(isExpired);
  for (const { accountId } of owners) {
    await runTransaction(database, async (transaction) => {
      await lockAccount(transaction, accountId);
      await transaction.delete(files).where(and(eq(files.accountId, accountId), isExpired));
    });
  }
}

/** Safe to run in several processes at once. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(challenges).where(lte(challenges.expiresAt, now));
  await database.delete(rateCounters).where(lte(rateCounters.expiresAt, now));
  await deleteExpiredSessions(database, now);
  await deleteExpiredUploads(database, now);
}

/** Invalidates every cursor, so that clients offer all their spaces again. Returns the account count. */
export async function rotateEpochs(database: Database, now: Date): Promise<number> {
  await database.insert(restores).values({ restoredAt: now });
  const { rowCount } = await database.update(accounts).set({ epoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
