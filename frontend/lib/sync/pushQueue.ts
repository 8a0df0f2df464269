import type { SpaceRevisions } from "../storage/revisionRepository";
import { downloadMissingFiles, isServerRecovering, planDownload } from "./fileTransfer";
import { pushSpace, type UnsentSpaces } from "./pushSpace";
import type { SyncContext } from "./syncContext";
import { getRefusal, type Refusal } from "./syncProblem";
import { TransferQueue } from "./transferQueue";

/** A conflict queues a merge and a copy, and removing a lost file takes one more pass. */
const MAX_PASSES = 3;
/** Larger uploads have their own queue, so that a new photo or scan does not wait for a PDF. */
const LARGE_UPLOAD_BYTES = 4 * 1024 * 1024;

function listPending({ library, owner }: SyncContext): Promise<SpaceRevisions[]> {
  return library.readAs(owner, ({ revisions }) => revisions.listPending());
}

/** Sends every space whose rev the server does not hold. */
export class PushQueue {
  private readonly transfers = new TransferQueue();
  private readonly largeUploads = new TransferQueue();
  /** `pushPending` fills these and skips their spaces. The caller runs them. */
  readonly transferQueues = [this.transfers, this.largeUploads];
  /** By rev, so that editing a refused space offers it again. */
  private readonly refusals = new Map<string, Refusal>();
  /** By space id. A space that keeps timing out goes last, so that it cannot block the others. */
  private readonly failureCounts = new Map<string, number>();

  /** Offers refused spaces again: those with the given `refusal`, or all of them. */
  clearRefusals(refusal?: Refusal): void {
    for (const [rev, storedRefusal] of this.refusals) {
      if (!refusal || refusal === storedRefusal) this.refusals.delete(rev);
    }
  }

  /** Resolves to the reason that a space was refused, if one was. Rejects on any other failure. */
  async pushPending(context: SyncContext): Promise<Refusal | undefined> {
    const offeredRevs = new Set<string>();
    const isDue = (space: SpaceRevisions): boolean =>
      !offeredRevs.has(space.rev) && !this.refusals.has(space.rev) && !this.hasTransfer(space);

    let pendingSpaces = await listPending(context);
    for (let pass = 0; pass < MAX_PASSES && pendingSpaces.some(isDue); pass++) {
      const unsentSpaces = await this.queueDownloads(context, pendingSpaces);
      const dueSpaces = pendingSpaces
        .filter((space) => isDue(space) && !unsentSpaces.transferringIds.has(space.id))
        .sort((first, second) => this.getFailureCount(first) - this.getFailureCount(second));
      for (const space of dueSpaces) {
        offeredRevs.add(space.rev);
        await this.recordOutcome(space, this.pushOrQueueUpload(context, space, unsentSpaces));
      }
      pendingSpaces = await listPending(context);
    }
    return pendingSpaces.map(({ rev }) => this.refusals.get(rev)).find(Boolean);
  }

  /** A copy of the server's version needs its files before the winner replaces that version. */
  private async queueDownloads(
    context: SyncContext,
    pendingSpaces: readonly SpaceRevisions[],
  ): Promise<UnsentSpaces> {
    const incompleteIds = new Set<string>();
    const transferringIds = new Set<string>();
    for (const space of pendingSpaces.filter(({ serverRev }) => serverRev === null)) {
      if (!this.hasTransfer(space)) {
        const { storedNames, lostNames } = await planDownload(context, space.id);
        if (lostNames.length > 0) incompleteIds.add(space.id);
        if (storedNames.length > 0) {
          this.transfers.addTransfer(space, () => downloadMissingFiles(context, storedNames));
        }
      }
      if (this.hasTransfer(space)) transferringIds.add(space.id);
    }
    if (incompleteIds.size > 0 && !(await isServerRecovering(context))) incompleteIds.clear();
    return { incompleteIds, transferringIds };
  }

  private async pushOrQueueUpload(
    context: SyncContext,
    space: SpaceRevisions,
    unsentSpaces: UnsentSpaces,
  ): Promise<void> {
    const upload = await pushSpace(context, space.id, unsentSpaces);
    if (!upload) return;
    const queue = upload.byteCount > LARGE_UPLOAD_BYTES ? this.largeUploads : this.transfers;
    queue.addTransfer(space, () => this.recordOutcome(space, upload.run()));
    if (space.serverRev === null) unsentSpaces.transferringIds.add(space.id);
  }

  private async recordOutcome(space: SpaceRevisions, push: Promise<void>): Promise<void> {
    try {
      await push;
      this.failureCounts.delete(space.id);
      // A deletion frees storage, so a space refused for the quota may now fit.
      if (space.isDeleted) this.clearRefusals();
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal) {
        this.failureCounts.set(space.id, this.getFailureCount(space) + 1);
        throw error;
      }
      this.refusals.set(space.rev, refusal);
    }
  }

  private hasTransfer(space: SpaceRevisions): boolean {
    return this.transferQueues.some((queue) => queue.hasTransfer(space));
  }

  private getFailureCount({ id }: SpaceRevisions): number {
    return this.failureCounts.get(id) ?? 0;
  }
}
