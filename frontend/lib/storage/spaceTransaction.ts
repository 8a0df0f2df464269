import type { Resolution } from "@roomrose/core/sync/conflict";
import { isTombstone, type LocalRecord } from "@roomrose/core/sync/localRecord";
import type { SpaceRepository } from "./spaceRepository";

/** Writes records, and remembers them so that the library can publish them after the commit. */
export class SpaceTransaction {
  readonly writtenRecords: LocalRecord[] = [];
  readonly replacedFileNames: string[] = [];

  constructor(readonly repository: SpaceRepository) {}

  async putRecord(record: LocalRecord): Promise<void> {
    const { repository } = this;
    this.replacedFileNames.push(...(await repository.fileReferences.listForSpace(record.space.id)));
    if (isTombstone(record)) await repository.putTombstone(record);
    else await repository.putDocument(record);
    this.writtenRecords.push(record);
  }

  async putResolution({ record, copy }: Resolution): Promise<void> {
    await this.putRecord(record);
    // Another device may have made the same copy, and the user may have edited or deleted it since.
    if (copy && !(await this.repository.revisions.getRevisions(copy.space.id))) {
      await this.putRecord(copy);
    }
  }
}
