import type {
  AccountTransaction,
  Change,
  ChangeQuery,
  StorageRepository,
} from "@roomrose/backend/application/storageRepository";
import type { Account } from "@roomrose/backend/domain/account";
import type { StoredFile } from "@roomrose/backend/domain/storedFile";
import type { StoredSpace } from "@roomrose/backend/domain/storedSpace";
import { randomUUID } from "node:crypto";

/** Holds one account with one session, so it ignores `accountId` and keeps no released file. */
export class MemoryStorage implements StorageRepository {
  private epoch = randomUUID();
  private changeCounter = 0;
  private lock: Promise<unknown> = Promise.resolve();
  private readonly spaces = new Map<string, StoredSpace>();
  private readonly files = new Map<string, StoredFile & { chunks: Buffer[] }>();

  getAccount(): Account {
    const items = [...this.spaces.values(), ...this.files.values()];
    const usedBytes = items.reduce((sum, { byteCount }) => sum + byteCount, 0);
    return { id: "memory", epoch: this.epoch, changeCounter: this.changeCounter, usedBytes };
  }

  clearAccount(): void {
    this.epoch = randomUUID();
    this.changeCounter = 0;
    this.spaces.clear();
    this.files.clear();
  }

  withAccountLock<T>(
    _accountId: string,
    work: (transaction: AccountTransaction) => Promise<T>,
  ): Promise<T> {
    const result = this.lock.then(() => work(this.createTransaction()));
    this.lock = Promise.allSettled([result]);
    return result;
  }

  async listChanges(_accountId: string, query: ChangeQuery): Promise<Change[]> {
    return [...this.spaces.values()]
      .filter(({ changeCounter }) => changeCounter > query.afterCounter)
      .sort((first, second) => first.changeCounter - second.changeCounter)
      .slice(0, query.maxCount);
  }

  async findFiles(_accountId: string, fileNames: string[]): Promise<StoredFile[]> {
    return this.getFiles(fileNames);
  }

  async sumReleasedBytes(): Promise<number> {
    return 0;
  }

  async writeChunk(fileId: string, _chunkIndex: number, data: Buffer): Promise<void> {
    this.files.get(fileId)?.chunks.push(data);
  }

  async readChunk(fileId: string, chunkIndex: number): Promise<Buffer | undefined> {
    return this.files.get(fileId)?.chunks[chunkIndex];
  }

  async getLastRestoreTime(): Promise<null> {
    return null;
  }

  async checkHealth(): Promise<void> {}

  private getFiles(fileNames: string[]): StoredFile[] {
    return [...this.files.values()].filter(({ name }) => name !== null && fileNames.includes(name));
  }

  private createTransaction(): AccountTransaction {
    const { spaces, files } = this;
    const saveFile = async (file: StoredFile): Promise<void> => {
      files.set(file.id, { ...file, chunks: files.get(file.id)?.chunks ?? [] });
    };
    return {
      account: this.getAccount(),
      findSpace: async (spaceId) => spaces.get(spaceId),
      saveSpace: async (space) => {
        spaces.set(space.id, space);
        this.changeCounter = space.changeCounter;
      },
      findFile: async (fileName) => this.getFiles([fileName]).at(0),
      insertFile: saveFile,
      updateFile: saveFile,
      deleteFile: async (fileId) => void files.delete(fileId),
      retainFiles: async (fileNames) => this.getFiles(fileNames).flatMap(({ name }) => name ?? []),
      releaseUnusedFiles: async (fileNames) => {
        const usedNames = [...spaces.values()].flatMap((space) => space.fileNames);
        const unusedNames = fileNames.filter((name) => !usedNames.includes(name));
        for (const { id } of this.getFiles(unusedNames)) files.delete(id);
      },
      expirePulledReleases: async () => {},
      deleteReleasedFiles: async () => 0,
      countSessions: async () => 1,
      setPulledCounter: async () => {},
    };
  }
}
