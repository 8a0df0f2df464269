import type { AccountStatus } from "@roomrose/core/sync/apiSchema";
import type { Account } from "../domain/account";
import type { Limits } from "../domain/limits";
import { DAY_MS, type Clock } from "../domain/time";
import type { StorageRepository } from "./storageRepository";

/** How long devices are given to send back the files that a restore lost. */
export const RECOVERY_PERIOD_MS = 14 * DAY_MS;

export class AccountService {
  constructor(
    private readonly storage: Pick<StorageRepository, "getLastRestoreTime" | "sumReleasedBytes">,
    private readonly limits: Limits,
    private readonly clock: Clock,
  ) {}

  async getStatus(account: Account): Promise<AccountStatus> {
    // Released files are deleted whenever a write needs their storage.
    const usedBytes = account.usedBytes - (await this.storage.sumReleasedBytes(account.id));
    const restoredAt = await this.storage.getLastRestoreTime();
    const isRecovering =
      restoredAt !== null && this.clock.now().getTime() - restoredAt.getTime() < RECOVERY_PERIOD_MS;
    return { usedBytes, quotaBytes: this.limits.accountQuotaBytes, isRecovering };
  }
}
