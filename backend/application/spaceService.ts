import type { ChangePage } from "@roomrose/core/sync/apiSchema";
import type { SpaceRecord } from "@roomrose/core/sync/recordSchema";
import type { Session } from "../domain/account";
import { formatCursor, parseCursor } from "../domain/cursor";
import { DomainError } from "../domain/errors";
import { BYTES_PER_MEGABYTE, type Limits } from "../domain/limits";
import { assertCanReplace, toStoredSpace } from "../domain/storedSpace";
import { DAY_MS, getExpiry, type Clock } from "../domain/time";
import { ensureQuota } from "./ensureQuota";
import type { AccountTransaction, StorageRepository } from "./storageRepository";

const MAX_PAGE_BYTES = BYTES_PER_MEGABYTE / 2;
/** How long a released file is kept for a device that does not sync. */
const RELEASED_FILE_LIFETIME_MS = 30 * DAY_MS;
/** After every device has pulled the release: time to save an open editor and send its copy. */
const PULLED_RELEASE_LIFETIME_MS = DAY_MS;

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
    private readonly clock: Clock,
  ) {}

  async listChanges(session: Session, cursor: string | undefined): Promise<SerializedChangePage> {
    const { account } = session;
    const cursorCounter = parseCursor(account, cursor);
    const afterCounter = cursorCounter ?? 0;
    if (afterCounter > session.pulledCounter) await this.recordPull(session, afterCounter);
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
      const previousNames = previous?.fileNames ?? [];
      const addedNames = subtractNames(next.fileNames, previousNames);
      const removedNames = subtractNames(previousNames, next.fileNames);
      // This precedes `ensureQuota`, which could delete a released file that the record names.
      if (addedNames.length > 0) await requireFiles(transaction, addedNames);
      await ensureQuota(transaction, next.byteCount - (previous?.byteCount ?? 0), this.limits);
      await transaction.saveSpace(next);
      if (removedNames.length > 0)
        await this.releaseFiles(transaction, removedNames, next.changeCounter);
    });
  }

  /** Another device may hold an unsent edit that names these files, and never have downloaded them. */
  private async releaseFiles(
    transaction: AccountTransaction,
    fileNames: string[],
    releasedCounter: number,
  ): Promise<void> {
    const expiresAt = getExpiry(this.clock, RELEASED_FILE_LIFETIME_MS);
    await transaction.releaseUnusedFiles(fileNames, { releasedCounter, expiresAt });
    if ((await transaction.countSessions()) === 1) await transaction.deleteReleasedFiles();
  }

  /** A device sends a cursor only after it has stored every change up to that cursor. */
  private recordPull({ id, account }: Session, pulledCounter: number): Promise<void> {
    return this.storage.withAccountLock(account.id, async (transaction) => {
      await transaction.setPulledCounter(id, pulledCounter);
      await transaction.expirePulledReleases(getExpiry(this.clock, PULLED_RELEASE_LIFETIME_MS));
    });
  }
}
