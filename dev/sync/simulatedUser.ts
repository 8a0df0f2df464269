import { applyNorth, renameSpace } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { getRecordFileNames, isTombstone } from "@roomrose/core/sync/localRecord";
import { TEST_DATE } from "@roomrose/core/testing/planFixtures";
import { MAX_INLINE_UPLOAD_BYTES } from "@roomrose/frontend/lib/sync/pushSpace";
import type { EditLedger } from "./editLedger";
import type { SeededRandom } from "./seededRandom";
import { addSpace, saveTextFile } from "./spaceFixtures";
import type { TestDevice } from "./testDevice";

/** More saves than a history keeps. */
const LONG_SESSION_EDIT_COUNT = 310;

/** Edits the spaces of a signed-in device at random, and records each saved edit in the ledger. */
export class SimulatedUser {
  private nameCount = 0;
  /** The document that each device has open in an editor. */
  private readonly drafts = new Map<TestDevice["app"], SpaceDocument>();

  constructor(
    private readonly random: SeededRandom,
    private readonly ledger: EditLedger,
    private readonly hasLargePictures: boolean,
  ) {}

  async createSpace(device: TestDevice, owner: string): Promise<void> {
    const name = this.createName();
    const spaceId = await addSpace(device, name, this.createPictureText(name));
    const document = device.app.library.store.getState().documents[spaceId];
    if (document) this.ledger.recordEdit(owner, null, document);
  }

  async editSpace(device: TestDevice, owner: string): Promise<void> {
    const document = await this.pickDocument(device, owner);
    if (document) await this.saveEdit(device, owner, document);
  }

  async editManyTimes(device: TestDevice, owner: string): Promise<void> {
    let document = await this.pickDocument(device, owner);
    for (let index = 0; document && index < LONG_SESSION_EDIT_COUNT; index++) {
      await this.saveEdit(device, owner, document);
      document = device.app.library.store.getState().documents[document.space.id] ?? undefined;
    }
  }

  async openEditor(device: TestDevice, owner: string): Promise<void> {
    const document = await this.pickDocument(device, owner);
    if (!document) return;
    this.drafts.set(device.app, document);
    for (const fileName of getRecordFileNames(document)) {
      await device.app.sync.downloadFile(fileName);
    }
  }

  /** Sync may have replaced or deleted the space since `openEditor`. */
  async saveEditor(device: TestDevice, owner: string): Promise<void> {
    const draft = this.drafts.get(device.app);
    if (draft && this.ledger.getOwner(draft) === owner) await this.saveEdit(device, owner, draft);
  }

  async deleteSpace(device: TestDevice, owner: string): Promise<void> {
    const document = await this.pickDocument(device, owner);
    if (!document) return;
    this.drafts.delete(device.app);
    await device.app.library.deleteSpace(document.space.id);
    this.ledger.recordDeletion(document);
  }

  private async saveEdit(device: TestDevice, owner: string, seen: SpaceDocument): Promise<void> {
    const name = this.createName();
    let draft = renameSpace(seen, name);
    const change = this.random.drawWeighted({ nameOnly: 2, north: 1, picture: 1 });
    if (change === "north") {
      const planNorthAngleDeg = this.random.drawInteger(360);
      draft = applyNorth(draft, { planNorthAngleDeg, source: "manual" }, TEST_DATE);
    } else if (change === "picture") {
      const imagePath = await saveTextFile(device, this.createPictureText(name));
      draft = { ...draft, plan: { ...draft.plan, imagePath } };
    }
    this.drafts.delete(device.app);
    await device.app.library.saveDraft(seen, draft);
    this.ledger.recordEdit(owner, seen, draft);
  }

  private async pickDocument(
    device: TestDevice,
    owner: string,
  ): Promise<SpaceDocument | undefined> {
    const records = await device.readRecords(owner);
    return this.random.drawItem(records.flatMap((record) => (isTombstone(record) ? [] : record)));
  }

  private createPictureText(name: string): string {
    return `Picture of ${name}`.padEnd(this.hasLargePictures ? 2 * MAX_INLINE_UPLOAD_BYTES : 0);
  }

  private createName(): string {
    return `edit${++this.nameCount}`;
  }
}
