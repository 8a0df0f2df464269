import { and, eq, gt, lt, max, sql, sum } from "drizzle-orm";
import type { StorageRepository } from "../application/storageRepository";
import { UnauthorizedError } from "../domain/errors";
import {
  createAccountTransaction,
  lockAccount,
  matchFiles,
  matchReleasedFiles,
} from "./accountTransaction";
import { runTransaction, type Database } from "./database";
import { fileChunks, files, restores, spaces } from "./schema";

export function createStorageRepository(database: Database): StorageRepository {
  return {
    withAccountLock: (accountId, work) =>
      runTransaction(database, async (transaction) => {
        const account = await lockAccount(transaction, accountId);
        if (!account) throw new UnauthorizedError();
        return work(createAccountTransaction(transaction, account));
      }),

    listChanges(accountId, { afterCounter, maxCount, maxBytes }) {
      const { changeCounter, recordJson, byteCount } = spaces;
      const precedingBytes = sql`sum(${byteCount}) OVER (ORDER BY ${changeCounter}) - ${byteCount}`;
      const page = database
        .select({ changeCounter, recordJson, precedingBytes: precedingBytes.as("preceding_bytes") })
        .from(spaces)
        .where(and(eq(spaces.accountId, accountId), gt(changeCounter, afterCounter)))
        .orderBy(changeCounter)
        .limit(maxCount)
        .as("page");
      return database
        .select({ changeCounter: page.changeCounter, recordJson: page.recordJson })
        .from(page)
        .where(lt(page.precedingBytes, maxBytes))
        .orderBy(page.changeCounter);
    },

    findFiles: (accountId, fileNames) =>
      database.select().from(files).where(matchFiles(accountId, fileNames)),

    async sumReleasedBytes(accountId) {
      const [{ byteCount }] = await database
        .select({ byteCount: sum(files.byteCount) })
        .from(files)
        .where(matchReleasedFiles(accountId));
      return Number(byteCount);
    },

    async writeChunk(fileId, chunkIndex, data) {
      await database.insert(fileChunks).values({ fileId, chunkIndex, data });
    },

    async readChunk(fileId, chunkIndex) {
      const rows = await database
        .select({ data: fileChunks.data })
        .from(fileChunks)
        .where(and(eq(fileChunks.fileId, fileId), eq(fileChunks.chunkIndex, chunkIndex)));
      return rows.at(0)?.data;
    },

    async getLastRestoreTime() {
      const [{ time }] = await database.select({ time: max(restores.restoredAt) }).from(restores);
      return time;
    },

    async checkHealth() {
      await database.execute(sql`SELECT 1`);
    },
  };
}
