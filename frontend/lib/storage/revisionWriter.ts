import { createId } from "@roomrose/core/space/createId";
import { createDocument, type NewSpace } from "@roomrose/core/space/document";
import { FORMAT_VERSION, type SpaceDocument } from "@roomrose/core/space/documentSchema";
import { mergeDraft } from "@roomrose/core/space/mergeDraft";
import { UnreadableDocumentError } from "@roomrose/core/space/parseDocument";
import { addRevision, isHistoryFull, trimHistory } from "@roomrose/core/space/revision";
import { RevGenerator } from "@roomrose/core/space/revisionChain";
import { resolveConflict } from "@roomrose/core/sync/conflict";
import { isTombstone } from "@roomrose/core/sync/localRecord";
import { addThumbnail } from "./addThumbnail";
import type { FileStore } from "./fileStore";
import type { SpaceTransaction } from "./spaceTransaction";

export type SpaceEdit = (document: SpaceDocument) => SpaceDocument;

/** Turns the user's edits into stored revisions. */
export class RevisionWriter {
  /** The revs saved on this device since the app started. */
  private readonly ownRevs = new Set<string>();
  private readonly revGenerator = new RevGenerator();

  constructor(
    private readonly files: FileStore,
    private readonly getNow: () => Date,
  ) {}

  async writeNewSpace(transaction: SpaceTransaction, newSpace: NewSpace): Promise<void> {
    const document = createDocument(newSpace, this.getNow());
    await transaction.putRecord(await addThumbnail(document, this.files));
  }

  async writeEdit(transaction: SpaceTransaction, spaceId: string, edit: SpaceEdit): Promise<void> {
    const document = await transaction.repository.getDocument(spaceId);
    if (!document) throw new Error(`Cannot update space ${spaceId}: it does not exist`);
    await transaction.putRecord(await this.createRevision(transaction, edit(document)));
  }

  /**
   * `draft` is merged with what this device saved after `original`. If both changed the same part, or
   * another device changed the space, or it was deleted, both versions are kept.
   */
  async writeDraft(
    transaction: SpaceTransaction,
    original: SpaceDocument,
    draft: SpaceDocument,
  ): Promise<void> {
    const spaceId = original.space.id;
    const stored = await transaction.repository.getRecord(spaceId);
    if (!stored) throw new Error(`Cannot save a draft of space ${spaceId}: it does not exist`);
    const canMerge = !isTombstone(stored) && !this.mayHaveRemoteEdit(stored.history, original.rev);
    const merged = canMerge ? mergeDraft(original, draft, stored) : null;
    const revision = await this.createRevision(transaction, merged ?? draft);
    if (merged) await transaction.putRecord(revision);
    else await transaction.putResolution(resolveConflict(revision, stored));
  }

  async writeDeletion(transaction: SpaceTransaction, spaceId: string): Promise<void> {
    const { repository } = transaction;
    const revisions = await repository.revisions.getRevisions(spaceId);
    if (!revisions || revisions.isDeleted) return;
    const { serverRev } = revisions;
    const record = await repository.getRecord(spaceId).catch((error: unknown) => {
      if (error instanceof UnreadableDocumentError) return null;
      throw error;
    });
    const ancestors = record?.history ?? [serverRev, revisions.rev].filter((rev) => rev !== null);
    const rev = createId();
    await transaction.putRecord({
      formatVersion: FORMAT_VERSION,
      rev,
      history: trimHistory([...ancestors, rev], serverRev),
      space: { id: spaceId, updatedAt: this.getNow().toISOString(), deleted: true },
    });
  }

  private mayHaveRemoteEdit(history: readonly string[], sinceRev: string): boolean {
    const laterRevs = history.slice(history.indexOf(sinceRev) + 1);
    // Another device's rev may have been trimmed from a full list.
    return isHistoryFull(laterRevs) || laterRevs.some((rev) => !this.ownRevs.has(rev));
  }

  private async createRevision(
    { repository }: SpaceTransaction,
    document: SpaceDocument,
  ): Promise<SpaceDocument> {
    const spaceId = document.space.id;
    const revisions = await repository.revisions.getRevisions(spaceId);
    const rev = this.revGenerator.createRev(spaceId, document.history);
    this.ownRevs.add(rev);
    const revision = {
      rev,
      now: this.getNow(),
      acknowledgedRev: revisions?.serverRev ?? null,
    };
    return addThumbnail(addRevision(document, revision), this.files);
  }
}
