import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SessionManager } from "../account/sessionManager";
import type { FileStore } from "../storage/fileStore";
import type { PersistedValue } from "../storage/persistedValue";
import type { SpaceLibrary } from "../storage/spaceLibrary";
import type { Checkpoint } from "./checkpoint";
import { downloadMissingFiles } from "./fileTransfer";
import { pullChanges } from "./pullChanges";
import { PushQueue } from "./pushQueue";
import type { SyncContext } from "./syncContext";
import { getFailure, type SyncProblem } from "./syncProblem";

/** The time of the last sync is shown in minutes, so an idle poll need not write it. */
const SYNC_TIME_RESOLUTION_MS = 30_000;

export interface SyncDependencies {
  readonly session: SessionManager;
  readonly library: SpaceLibrary;
  readonly files: FileStore;
  readonly checkpoint: PersistedValue<Checkpoint>;
}

/** Syncs the signed-in account. `SyncScheduler` decides when. */
export class SyncRunner {
  /** The outcome of the last run. */
  readonly problemStore = createStore<SyncProblem | null>(() => null);
  readonly checkpointStore: StoreApi<Checkpoint>;
  private readonly mutex = new Mutex();
  private queue = new PushQueue();
  private readonly downloads = new Map<string, Promise<unknown>>();

  constructor(private readonly dependencies: SyncDependencies) {
    this.checkpointStore = dependencies.checkpoint.store;
    dependencies.session.store.subscribe(() => {
      this.problemStore.setState(null, true);
      this.queue = new PushQueue();
    });
  }

  /** Syncs records and files, and waits for both. Rejects when it should be retried. */
  async runSync(): Promise<void> {
    for (const transfers of this.queue.transferQueues) transfers.clearRetryDelay();
    await this.syncRecords();
    await this.runTransfers();
  }

  /** Like `runSync`, but leaves file transfers running, so that they do not delay the next run. */
  async runScheduledSync(): Promise<void> {
    try {
      await this.syncRecords();
    } finally {
      // `problemStore` reports a failure, and a later run retries it.
      this.runTransfers().catch(() => undefined);
    }
  }

  /** Makes the next run offer refused spaces again. */
  clearRefusals(): void {
    this.queue.clearRefusals();
  }

  /** Fetches a synced file that is not on the device yet. Concurrent calls share one request. */
  async downloadFile(fileName: string): Promise<void> {
    const owner = this.dependencies.session.getActiveEmail();
    if (owner === null) return;
    const download =
      this.downloads.get(fileName) ?? downloadMissingFiles(this.createContext(owner), [fileName]);
    this.downloads.set(fileName, download);
    await download.finally(() => this.downloads.delete(fileName));
  }

  /** Leaves the device with every space and file that the server has. */
  downloadEverything(owner: string): Promise<void> {
    const { library, checkpoint } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      await pullChanges(this.createContext(owner), checkpoint);
      const fileNames = await library.readAs(owner, ({ fileReferences }) =>
        fileReferences.listForAllSpaces(),
      );
      for (const fileName of fileNames) await this.downloadFile(fileName);
    });
  }

  /** Pulls, then pushes, one run at a time. Larger file transfers are only queued. */
  private syncRecords(): Promise<void> {
    const { session, checkpoint } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const owner = session.getActiveEmail();
      if (owner === null) return;
      try {
        const context = this.createContext(owner);
        const previousCursor = checkpoint.store.getState()?.cursor;
        await pullChanges(context, checkpoint);
        // Another device may have uploaded the files that a space is waiting for.
        if (checkpoint.store.getState()?.cursor !== previousCursor) {
          this.queue.clearRefusals("awaitingFiles");
        }
        const refusal = await this.queue.pushPending(context);
        await this.recordSyncTime();
        const needsUpdate = checkpoint.store.getState()?.hasNewerRecords;
        const failure = this.queue.transferQueues.map((queue) => queue.failure).find(Boolean);
        const problem = needsUpdate ? "updateRequired" : (refusal ?? failure ?? null);
        this.problemStore.setState(problem, true);
      } catch (error) {
        if (session.getActiveEmail() !== owner) return;
        this.problemStore.setState(getFailure(error), true);
        throw error;
      }
    });
  }

  /** Sends each space as soon as its files have been transferred. */
  private async runTransfers(): Promise<void> {
    const { queue } = this;
    try {
      await Promise.all(
        queue.transferQueues.map((transfers) => transfers.runTransfers(() => this.syncRecords())),
      );
    } catch (error) {
      const hasSessionChanged = queue !== this.queue;
      if (hasSessionChanged) return;
      this.problemStore.setState(getFailure(error), true);
      throw error;
    }
  }

  private createContext(owner: string): SyncContext {
    const { session, library, files } = this.dependencies;
    return { owner, library, files, sendRequest: (request) => session.sendAs(owner, request) };
  }

  private async recordSyncTime(): Promise<void> {
    const { checkpoint } = this.dependencies;
    const current = checkpoint.store.getState();
    const now = new Date();
    const elapsedMs = Math.abs(now.getTime() - new Date(current?.lastSyncedAt ?? 0).getTime());
    if (!current || elapsedMs < SYNC_TIME_RESOLUTION_MS) return;
    await checkpoint.saveValue({ ...current, lastSyncedAt: now.toISOString() });
  }
}
