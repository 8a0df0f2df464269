import {
  and,
  arrayContains,
  eq,
  gt,
  inArray,
  isNotNull,
  lte,
  min,
  notExists,
  sql,
  type SQL,
} from "drizzle-orm";
import type { AccountTransaction } from "../application/storageRepository";
import type { Account } from "../domain/account";
import type { QueryRunner } from "./database";
import { accountColumns, accounts, files, sessions, spaces } from "./schema";

export function matchFiles(accountId: string, fileNames: string[]): SQL | undefined {
  return and(eq(files.accountId, accountId), inArray(files.name, fileNames));
}

/** A 1.0.0 process on the same database retains a file by clearing only its expiry. */
export function matchReleasedFiles(accountId: string): SQL | undefined {
  return and(
    eq(files.accountId, accountId),
    isNotNull(files.releasedCounter),
    isNotNull(files.expiresAt),
  );
}

/**
 * Holds the account's row until `transaction` ends. Writers therefore commit in the order of their
 * change counters, and a cursor never skips a slow commit.
 */
export async function lockAccount(
  transaction: QueryRunner,
  accountId: string,
): Promise<Account | undefined> {
  const [account] = await transaction
    .select(accountColumns)
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for("no key update");
  return account;
}

export function createAccountTransaction(
  transaction: QueryRunner,
  account: Account,
): AccountTransaction {
  const accountId = account.id;
  return {
    account,

    async findSpace(spaceId) {
      const [space] = await transaction
        .select()
        .from(spaces)
        .where(and(eq(spaces.accountId, accountId), eq(spaces.id, spaceId)));
      return space;
    },

    async saveSpace(space) {
      const { id, ...columns } = space;
      await transaction
        .insert(spaces)
        .values({ accountId, ...space })
        .onConflictDoUpdate({
          target: [spaces.accountId, spaces.id],
          set: { ...columns, recordJson: sql`excluded.record_json` },
        });
      await transaction
        .update(accounts)
        .set({ changeCounter: space.changeCounter })
        .where(eq(accounts.id, accountId));
    },

    async findFile(fileName) {
      const [file] = await transaction
        .select()
        .from(files)
        .where(matchFiles(accountId, [fileName]));
      return file;
    },

    async insertFile(file) {
      await transaction.insert(files).values({ accountId, ...file });
    },

    async updateFile({ id, ...columns }) {
      await transaction.update(files).set(columns).where(eq(files.id, id));
    },

    async deleteFile(fileId) {
      await transaction.delete(files).where(eq(files.id, fileId));
    },

    async retainFiles(fileNames) {
      const rows = await transaction
        .update(files)
        .set({ expiresAt: null, releasedCounter: null })
        .where(matchFiles(accountId, fileNames))
        .returning({ name: files.name });
      return rows.flatMap(({ name }) => name ?? []);
    },

    async releaseUnusedFiles(fileNames, release) {
      for (const fileName of fileNames) {
        const referringSpaces = transaction
          .select({ id: spaces.id })
          .from(spaces)
          .where(and(eq(spaces.accountId, accountId), arrayContains(spaces.fileNames, [fileName])));
        await transaction
          .update(files)
          .set(release)
          .where(and(matchFiles(accountId, [fileName]), notExists(referringSpaces)));
      }
    },

    async expirePulledReleases(expiresAt) {
      const lowestPulledCounter = transaction
        .select({ counter: min(sessions.pulledCounter) })
        .from(sessions)
        .where(eq(sessions.accountId, accountId));
      const isPulled = lte(files.releasedCounter, lowestPulledCounter);
      await transaction
        .update(files)
        .set({ expiresAt })
        .where(and(matchReleasedFiles(accountId), isPulled, gt(files.expiresAt, expiresAt)));
    },

    async deleteReleasedFiles() {
      const rows = await transaction.delete(files).where(matchReleasedFiles(accountId)).returning();
      return rows.reduce((total, { byteCount }) => total + byteCount, 0);
    },

    countSessions: () => transaction.$count(sessions, eq(sessions.accountId, accountId)),

    async setPulledCounter(sessionId, pulledCounter) {
      await transaction.update(sessions).set({ pulledCounter }).where(eq(sessions.id, sessionId));
    },
  };
}
