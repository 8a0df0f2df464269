import type { SpaceRevisions } from "../storage/revisionRepository";
import { getRetryDelayMs } from "./retryDelay";
import { getFailure, type Failure } from "./syncProblem";

/** A space can need a download, then an upload, and then another after a conflict. */
const MAX_PASSES = 3;

interface Transfer {
  /** The rev that cannot be sent until `run` has finished. */
  readonly rev: string;
  readonly run: () => Promise<void>;
}

/** File transfers that run one at a time, while other spaces go on syncing. */
export class TransferQueue {
  /** Why the last transfer failed. Null once the queue runs again. */
  failure: Failure | null = null;
  /** By space id, in the order that they run. */
  private readonly transfers = new Map<string, Transfer>();
  private activeRun: Promise<void> | null = null;
  private failureCount = 0;
  private retryAtMs = 0;

  /** Replaces the transfer for any earlier rev of the space. */
  addTransfer({ id, rev }: SpaceRevisions, run: Transfer["run"]): void {
    this.transfers.set(id, { rev, run });
  }

  hasTransfer({ id, rev }: SpaceRevisions): boolean {
    return this.transfers.get(id)?.rev === rev;
  }

  clearRetryDelay(): void {
    this.retryAtMs = 0;
  }

  /**
   * Calls `onTransferred` after each transfer, and rejects at the first failure. Concurrent calls
   * share one run, and a call during the retry delay does nothing.
   */
  async runTransfers(onTransferred: () => Promise<void>): Promise<void> {
    if (Date.now() < this.retryAtMs) return;
    this.activeRun ??= this.runPasses(onTransferred).finally(() => (this.activeRun = null));
    await this.activeRun;
  }

  private async runPasses(onTransferred: () => Promise<void>): Promise<void> {
    this.failure = null;
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      for (const [spaceId, transfer] of [...this.transfers]) {
        await this.runTransfer(spaceId, transfer);
        await onTransferred();
      }
    }
  }

  private async runTransfer(spaceId: string, transfer: Transfer): Promise<void> {
    try {
      await transfer.run();
      this.failureCount = 0;
    } catch (error) {
      this.failure = getFailure(error);
      this.failureCount += 1;
      this.retryAtMs = Date.now() + getRetryDelayMs(error, this.failureCount);
      throw error;
    } finally {
      // The next sync adds a failed transfer again, behind the others.
      if (this.transfers.get(spaceId) === transfer) this.transfers.delete(spaceId);
    }
  }
}
