import type { ChangePage } from "@roomrose/core/sync/apiSchema";
import type { SpaceRecord } from "@roomrose/core/sync/recordSchema";
import type { Account } from "../domain/account";
import { formatCursor, parseCursor } from "../domain/cursor";
import { DomainError } from "../domain/errors";
import { assertWithinQuota, BYTES_PER_MEGABYTE, type Limits } from "../domain/limits";
import { assertCanReplace, toStoredSpace } from "../domain/storedSpace";
import type { AccountTransaction, StorageRepository } from "./storageRepository";

const MAX_PAGE_BYTES = BYTES_PER_MEGABYTE / 2;

export type SerializedChangePage = Omit<ChangePage, "records"> & { recordJsons: string[] };

function subtractNames(names: string[], excludedNames: string[]): string[] {
  return names.filter((name) => !excludedNames.includes(name));
}

async function requireFiles(transaction: AccountTransaction, fileNames: string[]): Promise<void> {
  const missingNames = subtractNames(fileNames, await transaction.retainFiles(fileNames));
  if (missingNames.length > 0) {
    throw new DomainError("missing_files", `Upload these files first: ${missingNames.join(", ")}`);
  }
}

export class SpaceService {
  constructor(
    private readonly storage: StorageRepository,
    private readonly limits: Limits,
  ) {}

  async listChanges(account: Account, cursor: string | undefined): Promise<SerializedChangePage> {
    const cursorCounter = parseCursor(account, cursor);
    const afterCounter = cursorCounter ?? 0;
    const query = { afterCounter, maxCount: this.limits.recordsPerPage, maxBytes: MAX_PAGE_BYTES };
    // Authentication has already read the account's counter, so an idle poll needs no second query.
    const changes =
      afterCounter < account.changeCounter ? await this.storage.listChanges(account.id, query) : [];
    const lastCounter = changes.at(-1)?.changeCounter ?? account.changeCounter;
    return {
      recordJsons: changes.map(({ recordJson }) => recordJson),
      cursor: formatCursor(account, lastCounter),
      hasMore: lastCounter < account.changeCounter,
      isReset: cursorCounter === null,
    };
  }

  /** Stores a document or a tombstone. Repeating an accepted write changes nothing. */
  writeRecord(accountId: string, record: SpaceRecord): Promise<void> {
    return this.storage.withAccountLock(accountId, async (transaction) => {
      const { account } = transaction;
      const previous = await transaction.findSpace(record.space.id);
      if (previous?.rev === record.rev) return;
      if (previous) assertCanReplace(previous, record);

      const next = toStoredSpace(record, account.changeCounter + 1);
      assertWithinQuota(account, next.byteCount - (previous?.byteCount ?? 0), this.limits);

      const previousNames = previous?.fileNames ?? [];
      const addedNames = subtractNames(next.fileNames, previousNames);
      const removedNames = subtractNames(previousNames, next.fileNames);
      if (addedNames.length > 0) await requireFiles(transaction, addedNames);
      await transaction.saveSpace(next);
      if (removedNames.length > 0) await transaction.deleteUnusedFiles(removedNames);
    });
  }
}
