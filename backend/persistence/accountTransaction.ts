import { and, arrayContains, eq, inArray, notExists, sql, type SQL } from "drizzle-orm";
import type { AccountTransaction } from "../application/storageRepository";
import type { Account } from "../domain/account";
import type { QueryRunner } from "./database";
import { accountColumns, accounts, files, spaces } from "./schema";

export function matchFiles(accountId: string, fileNames: string[]): SQL | undefined {
  return and(eq(files.accountId, accountId), inArray(files.name, fileNames));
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
        .set({ expiresAt: null })
        .where(matchFiles(accountId, fileNames))
        .returning({ name: files.name });
      return rows.flatMap(({ name }) => name ?? []);
    },

    async deleteUnusedFiles(fileNames) {
      for (const fileName of fileNames) {
        const referringSpaces = transaction
          .select({ id: spaces.id })
          .from(spaces)
          .where(and(eq(spaces.accountId, accountId), arrayContains(spaces.fileNames, [fileName])));
        await transaction
          .delete(files)
          .where(and(matchFiles(accountId, [fileName]), notExists(referringSpaces)));
      }
    },
  };
}
