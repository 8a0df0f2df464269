import type { SpaceRevisions } from "../storage/revisionRepository";
import { downloadMissingFile, isServerRecovering } from "./fileTransfer";
import { pushSpace } from "./pushSpace";
import type { SyncContext } from "./syncContext";
import { getRefusal, type Refusal } from "./syncProblem";

/** A conflict queues a merge and a copy, and removing a lost file takes one more pass. */
const MAX_PASSES = 3;

function listPending({ library, owner }: SyncContext): Promise<SpaceRevisions[]> {
  return library.readAs(owner, ({ revisions }) => revisions.listPending());
}

/**
 * A copy of the server's version needs its files before the winner makes the server drop them.
 * Returns the ids of the spaces that must wait for another device to upload a file.
 */
async function downloadFilesOfUnsentSpaces(
  context: SyncContext,
  spaces: readonly SpaceRevisions[],
): Promise<Set<string>> {
  const { library, owner } = context;
  const incompleteIds = new Set<string>();
  for (const { id } of spaces.filter(({ serverRev }) => serverRev === null)) {
    const fileNames = await library.readAs(owner, ({ fileReferences }) =>
      fileReferences.listForSpace(id),
    );
    for (const fileName of fileNames) {
      if (!(await downloadMissingFile(context, fileName))) incompleteIds.add(id);
    }
  }
  return incompleteIds.size > 0 && (await isServerRecovering(context)) ? incompleteIds : new Set();
}

/** Sends every space whose rev the server does not hold. */
export class PushQueue {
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
    const isDue = ({ rev }: SpaceRevisions): boolean =>
      !offeredRevs.has(rev) && !this.refusals.has(rev);

    let pendingSpaces = await listPending(context);
    for (let pass = 0; pass < MAX_PASSES && pendingSpaces.some(isDue); pass++) {
      const spaces = pendingSpaces
        .filter(isDue)
        .sort((first, second) => this.getFailureCount(first) - this.getFailureCount(second));
      const waitingSpaceIds = await downloadFilesOfUnsentSpaces(context, pendingSpaces);
      for (const space of spaces) {
        offeredRevs.add(space.rev);
        await this.recordOutcome(space, pushSpace(context, space, waitingSpaceIds));
      }
      pendingSpaces = await listPending(context);
    }
    return pendingSpaces.map(({ rev }) => this.refusals.get(rev)).find(Boolean);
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

  private getFailureCount({ id }: SpaceRevisions): number {
    return this.failureCounts.get(id) ?? 0;
  }
}
