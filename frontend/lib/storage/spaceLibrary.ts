import type { NewSpace } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { isTombstone, type LocalRecord } from "@roomrose/core/sync/localRecord";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { SqlConnection } from "./database";
import type { FileStore } from "./fileStore";
import { RevisionWriter, type SpaceEdit } from "./revisionWriter";
import { NO_OWNER, SpaceRepository, type SpaceSummary } from "./spaceRepository";
import { SpaceTransaction } from "./spaceTransaction";

interface LibraryState {
  readonly summaries: readonly SpaceSummary[];
  /** The documents loaded so far, by space id. Null means that the space does not exist. */
  readonly documents: Readonly<Partial<Record<string, SpaceDocument | null>>>;
  /** The number of edits that the user has saved since the app started. */
  readonly editCount: number;
}

interface Dependencies {
  readonly connection: SqlConnection;
  readonly files: FileStore;
  readonly getNow: () => Date;
}

type Write = (transaction: SpaceTransaction) => Promise<void>;

function toDocuments(records: readonly LocalRecord[]): LibraryState["documents"] {
  return Object.fromEntries(
    records.map((record) => [record.space.id, isTombstone(record) ? null : record]),
  );
}

/** One owner's spaces. Operations run one at a time; `store` changes only after a write succeeds. */
export class SpaceLibrary {
  readonly store = createStore<LibraryState>(() => ({
    summaries: [],
    documents: {},
    editCount: 0,
  }));
  private readonly mutex = new Mutex();
  private readonly writer: RevisionWriter;
  private repository: SpaceRepository;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new SpaceRepository(dependencies.connection);
    this.writer = new RevisionWriter(dependencies.files, dependencies.getNow);
  }

  /** Shows only the spaces of `email`, which first adopts any that were made while signed out. */
  selectOwner(email: string | null): Promise<void> {
    const { connection } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      this.repository = new SpaceRepository(connection, email ?? NO_OWNER);
      try {
        if (email !== null) await new SpaceRepository(connection).transferSpaces(email);
      } finally {
        this.store.setState({ summaries: await this.repository.listSummaries(), documents: {} });
      }
    });
  }

  /** Detaches the visible spaces from their account, as if they had been made while signed out. */
  async releaseSpaces(): Promise<void> {
    await this.mutex.runExclusive(() => this.repository.transferSpaces(NO_OWNER));
    await this.selectOwner(null);
  }

  /** Loads the document into `store`. Opening is not an edit, so it creates no revision. */
  openSpace(spaceId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.publishDocuments({ [spaceId]: await this.repository.getDocument(spaceId) });
      try {
        await this.repository.setLastOpenedAt(spaceId, this.dependencies.getNow());
        await this.loadSummaries();
      } catch (error) {
        // A full disk must not prevent reading.
        console.warn(`Failed to update lastOpenedAt of space ${spaceId}`, error);
      }
    });
  }

  /** Returns the new space's id. */
  async createSpace(newSpace: NewSpace): Promise<string> {
    await this.saveEdit((transaction) => this.writer.writeNewSpace(transaction, newSpace));
    return newSpace.layout.plan.spaceId;
  }

  /** Applies `edit` to the stored document and saves the result as a new revision. */
  updateSpace(spaceId: string, edit: SpaceEdit): Promise<void> {
    return this.saveEdit((transaction) => this.writer.writeEdit(transaction, spaceId, edit));
  }

  /** Saves `draft`, an edited copy of `original`, without undoing any save that followed that. */
  saveDraft(original: SpaceDocument, draft: SpaceDocument): Promise<void> {
    return this.saveEdit((transaction) => this.writer.writeDraft(transaction, original, draft));
  }

  deleteSpace(spaceId: string): Promise<void> {
    return this.saveEdit((transaction) => this.writer.writeDeletion(transaction, spaceId));
  }

  /** Records that the user has seen the explanation of a conflict. It creates no revision. */
  dismissConflict(spaceId: string): Promise<void> {
    return this.writeAs(this.repository.owner, async (transaction) => {
      const document = await transaction.repository.getDocument(spaceId);
      if (document?.space.syncState !== "conflict") return;
      await transaction.putRecord({
        ...document,
        space: { ...document.space, syncState: "local" },
      });
    });
  }

  /** Deletes those of `fileNames` that no space uses. A failure is retried at the next start. */
  async deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    if (fileNames.length === 0) return;
    try {
      for (const fileName of await this.repository.fileReferences.filterUnreferenced(fileNames)) {
        await this.dependencies.files.deleteFile(fileName);
      }
    } catch (error) {
      console.warn("Failed to delete unreferenced files", error);
    }
  }

  /** For sync. Rejects if `owner` is no longer selected, so that nothing crosses accounts. */
  readAs<T>(owner: string, read: (repository: SpaceRepository) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() => {
      if (owner !== this.repository.owner) throw new Error("owner is no longer selected");
      return read(this.repository);
    });
  }

  /** Like `readAs`, in a transaction. Only documents that are already in `store` are updated. */
  writeAs(owner: string, write: Write): Promise<void> {
    return this.readAs(owner, () =>
      this.commitWrite(write, (spaceId) => spaceId in this.store.getState().documents),
    );
  }

  /** Reloads a single summary, because a first sync acknowledges every space in turn. */
  acknowledgeRev(owner: string, spaceId: string, rev: string): Promise<void> {
    return this.readAs(owner, async (repository) => {
      await repository.revisions.acknowledgeRev(spaceId, rev);
      const updated = await repository.getSummary(spaceId);
      this.store.setState(({ summaries }) => ({
        summaries: summaries.map((summary) => (summary.id === updated?.id ? updated : summary)),
      }));
    });
  }

  private saveEdit(write: Write): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.commitWrite(write, () => true);
      this.store.setState(({ editCount }) => ({ editCount: editCount + 1 }));
    });
  }

  private async commitWrite(
    write: Write,
    isPublished: (spaceId: string) => boolean,
  ): Promise<void> {
    const transaction = new SpaceTransaction(this.repository);
    await this.dependencies.connection.withTransactionAsync(() => write(transaction));
    const { writtenRecords, replacedFileNames } = transaction;
    this.publishDocuments(toDocuments(writtenRecords.filter(({ space }) => isPublished(space.id))));
    await this.loadSummaries();
    await this.deleteUnreferencedFiles(replacedFileNames);
  }

  private async loadSummaries(): Promise<void> {
    this.store.setState({ summaries: await this.repository.listSummaries() });
  }

  private publishDocuments(updates: LibraryState["documents"]): void {
    this.store.setState(({ documents }) => ({ documents: { ...documents, ...updates } }));
  }
}
