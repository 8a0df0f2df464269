import type { SyncedDocument } from "@roomrose/core/sync/recordSchema";
import assert from "node:assert/strict";

interface Version {
  readonly space: { readonly id: string; readonly name: string };
  readonly plan: { readonly imagePath: string | null };
}

interface Edit {
  readonly owner: string;
  readonly spaceId: string;
  readonly imagePath: string | null;
}

/** Every edit gives its space a unique one-word name, which survives in the name of a copy. */
function getEditName({ space }: Version): string {
  return space.name.split(" ")[0];
}

/** What the users did and saw. It knows nothing of revs, so it judges the protocol from outside. */
export class EditLedger {
  private readonly edits = new Map<string, Edit>();
  private readonly pictureOwners = new Map<string, string>();
  /** Edit names and picture names that a user saw, and then replaced or deleted. */
  private readonly discardedNames = new Set<string | null>();
  private readonly deletedSpaceIds = new Set<string>();

  getOwner(version: Version): string | undefined {
    return this.edits.get(getEditName(version))?.owner;
  }

  recordEdit(owner: string, previous: Version | null, saved: Version): void {
    const { imagePath } = saved.plan;
    this.edits.set(getEditName(saved), { owner, spaceId: saved.space.id, imagePath });
    if (imagePath) this.pictureOwners.set(imagePath, owner);
    if (!previous) return;
    this.discardedNames.add(getEditName(previous));
    if (previous.plan.imagePath !== imagePath) this.discardedNames.add(previous.plan.imagePath);
  }

  recordDeletion(deleted: Version): void {
    this.discardedNames.add(getEditName(deleted)).add(deleted.plan.imagePath);
    this.deletedSpaceIds.add(deleted.space.id);
  }

  assertEditsSurvive(owner: string, documents: readonly SyncedDocument[]): void {
    const survivingNames = documents.flatMap((item) => [getEditName(item), item.plan.imagePath]);
    const savedNames = [
      ...[...this.edits].filter(([, edit]) => edit.owner === owner),
      ...[...this.pictureOwners].filter(([, pictureOwner]) => pictureOwner === owner),
    ].map(([name]) => name);
    for (const name of savedNames.filter((savedName) => !this.discardedNames.has(savedName))) {
      assert(survivingNames.includes(name), `${name} was lost`);
    }
  }

  assertEditsKeepPictures(documents: readonly SyncedDocument[]): void {
    for (const document of documents) {
      const expectedPath = this.edits.get(getEditName(document))?.imagePath;
      assert(document.plan.imagePath === expectedPath, `${document.space.name} lost its picture`);
    }
  }

  assertDeletionsStand(documents: readonly SyncedDocument[]): void {
    for (const { space } of documents) {
      assert(!this.deletedSpaceIds.has(space.id), `Deleted space ${space.name} came back`);
    }
  }

  /** A version that lost its picture is a different rev from the one that kept it. */
  assertOneCopyPerEdit(documents: readonly SyncedDocument[]): void {
    const copyKeys = documents
      .filter((item) => this.edits.get(getEditName(item))?.spaceId !== item.space.id)
      .map((item) => `${getEditName(item)} ${item.plan.imagePath} ${item.space.thumbnailPath}`);
    const duplicateKey = copyKeys.find((key, index) => copyKeys.indexOf(key) !== index);
    assert(!duplicateKey, `${duplicateKey} was copied twice`);
  }
}
