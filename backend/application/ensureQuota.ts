import { DomainError } from "../domain/errors";
import type { Limits } from "../domain/limits";
import type { AccountTransaction } from "./storageRepository";

/**
 * Throws unless `addedBytes` fit, after deleting released files if necessary. A write that adds
 * nothing is always allowed, so a full account can still free storage.
 */
export async function ensureQuota(
  transaction: AccountTransaction,
  addedBytes: number,
  { accountQuotaBytes }: Limits,
): Promise<void> {
  const excessBytes = transaction.account.usedBytes + addedBytes - accountQuotaBytes;
  if (addedBytes <= 0 || excessBytes <= 0) return;
  const freedBytes = await transaction.deleteReleasedFiles();
  if (freedBytes < excessBytes) {
    throw new DomainError(
      "storage_full",
      `Adding ${addedBytes} bytes exceeds the account quota of ${accountQuotaBytes} bytes`,
    );
  }
}
