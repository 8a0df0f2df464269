import { createId } from "@roomrose/core/space/createId";
import { createDocument, type NewSpace } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { addRevision } from "@roomrose/core/space/revision";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { FileStore } from "./fileStore";
import { renderThumbnail } from "./renderThumbnail";
import type { SpaceRepository, SpaceSummary } from "./spaceRepository";

export type SpaceEdit = (document: SpaceDocument) => SpaceDocument;

interface LibraryState {
  readonly summaries: readonly SpaceSummary[];
  /** The documents loaded so far, by space id. Null means that the space does not exist. */
  readonly documents: Readonly<Partial<Record<string, SpaceDocument | null>>>;
}

interface Dependencies {
  readonly repository: SpaceRepository;
  readonly files: FileStore;
}

/** The device's spaces. Operations run one at a time; `store` changes only after a write succeeds. */
export class SpaceLibrary {
  readonly store = createStore<LibraryState>(() => ({ summaries: [], documents: {} }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  async loadSummaries(): Promise<void> {
    this.store.setState({ summaries: await this.dependencies.repository.listSummaries() });
  }

  /** Loads the document into `store`. Opening is not an edit, so it creates no revision. */
  openSpace(spaceId: string): Promise<void> {
    const { repository } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      this.publishDocument(spaceId, await repository.getDocument(spaceId));
      try {
        await repository.setLastOpenedAt(spaceId, new Date());
        await this.loadSummaries();
      } catch (error) {
        // A full disk must not prevent reading.
        console.warn(`Failed to update lastOpenedAt of space ${spaceId}`, error);
      }
    });
  }

  /** Returns the new space's id. */
  createSpace(newSpace: NewSpace): Promise<string> {
    return this.mutex.runExclusive(async () => {
      const document = createDocument(newSpace, new Date());
      await this.writeDocument(document);
      return document.space.id;
    });
  }

  /** Applies `edit` to the stored document and saves the result as a new revision. */
  updateSpace(spaceId: string, edit: SpaceEdit): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const document = await this.dependencies.repository.getDocument(spaceId);
      if (!document) throw new Error(`Cannot update space ${spaceId}: it does not exist`);
      const revision = { rev: createId(), now: new Date(), acknowledgedRev: null };
      await this.writeDocument(addRevision(edit(document), revision));
    });
  }

  /** Saves `draft`, an edited copy of the revision `draft.rev` that the user had on screen. */
  saveDraft(draft: SpaceDocument): Promise<void> {
    return this.updateSpace(draft.space.id, ({ history }) => ({ ...draft, history }));
  }

  deleteSpace(spaceId: string): Promise<void> {
    const { repository } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const fileNames = await repository.listFileNames(spaceId);
      await repository.deleteDocument(spaceId);
      this.publishDocument(spaceId, null);
      await this.loadSummaries();
      await this.deleteUnreferencedFiles(fileNames);
    });
  }

  /** Deletes those of `fileNames` that no space uses. A failure is retried at the next start. */
  async deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    const { repository, files } = this.dependencies;
    try {
      for (const fileName of await repository.filterUnreferencedFiles(fileNames)) {
        await files.deleteFile(fileName);
      }
    } catch (error) {
      console.warn("Failed to delete unreferenced files", error);
    }
  }

  private async writeDocument(source: SpaceDocument): Promise<void> {
    const { repository, files } = this.dependencies;
    const thumbnailPath = await files.saveFile(renderThumbnail(source), "svg");
    const document = { ...source, space: { ...source.space, thumbnailPath } };

    const previousFileNames = await repository.listFileNames(document.space.id);
    await repository.putDocument(document);
    this.publishDocument(document.space.id, document);
    await this.loadSummaries();
    await this.deleteUnreferencedFiles(previousFileNames);
  }

  private publishDocument(spaceId: string, document: SpaceDocument | null): void {
    this.store.setState(({ documents }) => ({ documents: { ...documents, [spaceId]: document } }));
  }
}
