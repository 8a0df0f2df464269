import type { SpaceRevisions } from "../storage/revisionRepository";
import { downloadMissingFile } from "./fileTransfer";
import { pushSpace } from "./pushSpace";
import type { SyncContext } from "./syncContext";
import { getRefusal, type Refusal } from "./syncProblem";

/** A conflict queues a merge and a copy, and removing a lost file takes one more pass. */
const MAX_PASSES = 3;

function listPending({ library, owner }: SyncContext): Promise<SpaceRevisions[]> {
  return library.readAs(owner, ({ revisions }) => revisions.listPending());
}

/** A copy of the server's version needs its files before the winner makes the server drop them. */
async function downloadFilesOfUnsentSpaces(
  context: SyncContext,
  spaces: readonly SpaceRevisions[],
): Promise<void> {
  const { library, owner } = context;
  for (const { id } of spaces.filter(({ acknowledgedRev }) => acknowledgedRev === null)) {
    const fileNames = await library.readAs(owner, ({ fileReferences }) =>
      fileReferences.listForSpace(id),
    );
    for (const fileName of fileNames) await downloadMissingFile(context, fileName);
  }
}

/** Sends every space whose rev the server does not hold. */
export class PushQueue {
  /** By rev, so that editing a refused space offers it again. */
  private readonly refusals = new Map<string, Refusal>();
  /** By space id. A space that keeps timing out goes last, so that it cannot block the others. */
  private readonly failureCounts = new Map<string, number>();

  clearRefusals(): void {
    this.refusals.clear();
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
      await downloadFilesOfUnsentSpaces(context, spaces);
      for (const space of spaces) {
        offeredRevs.add(space.rev);
        await this.offerSpace(context, space);
      }
      pendingSpaces = await listPending(context);
    }
    return pendingSpaces.map(({ rev }) => this.refusals.get(rev)).find(Boolean);
  }

  private async offerSpace(context: SyncContext, space: SpaceRevisions): Promise<void> {
    try {
      await pushSpace(context, space.id);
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
