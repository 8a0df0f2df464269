import type { Account } from "../domain/account";
import type { StoredFile } from "../domain/storedFile";
import type { StoredSpace } from "../domain/storedSpace";

export interface ChangeQuery {
  readonly afterCounter: number;
  readonly maxCount: number;
  /** The page ends with the record that reaches this size. */
  readonly maxBytes: number;
}

export type Change = Pick<StoredSpace, "changeCounter" | "recordJson">;

/** A released file is one that no space names any more, but an unsent edit still may. */
export interface FileRelease {
  /** The change counter of the write that stopped naming the file. */
  readonly releasedCounter: number;
  readonly expiresAt: Date;
}

/** One account's spaces and files, under its exclusive lock. */
export interface AccountTransaction {
  readonly account: Account;
  findSpace(spaceId: string): Promise<StoredSpace | undefined>;
  /** Also raises the account's change counter to `space.changeCounter`. */
  saveSpace(space: StoredSpace): Promise<void>;
  findFile(fileName: string): Promise<StoredFile | undefined>;
  insertFile(file: StoredFile): Promise<void>;
  updateFile(file: StoredFile): Promise<void>;
  deleteFile(fileId: string): Promise<void>;
  /** Clears the expiry and release of the named files, and returns the names that exist. */
  retainFiles(fileNames: string[]): Promise<string[]>;
  /** Marks those of `fileNames` that no space names as released. */
  releaseUnusedFiles(fileNames: string[], release: FileRelease): Promise<void>;
  /** Caps the expiry of the files whose release every session has pulled. */
  expirePulledReleases(expiresAt: Date): Promise<void>;
  /** Returns the number of bytes freed. */
  deleteReleasedFiles(): Promise<number>;
  countSessions(): Promise<number>;
  setPulledCounter(sessionId: string, pulledCounter: number): Promise<void>;
}

export interface StorageRepository {
  /** Commits when `work` resolves. Throws `UnauthorizedError` if the account was deleted. */
  withAccountLock<T>(
    accountId: string,
    work: (transaction: AccountTransaction) => Promise<T>,
  ): Promise<T>;
  /** In ascending order of `changeCounter`. */
  listChanges(accountId: string, query: ChangeQuery): Promise<Change[]>;
  findFiles(accountId: string, fileNames: string[]): Promise<StoredFile[]>;
  sumReleasedBytes(accountId: string): Promise<number>;
  writeChunk(fileId: string, chunkIndex: number, data: Buffer): Promise<void>;
  readChunk(fileId: string, chunkIndex: number): Promise<Buffer | undefined>;
  getLastRestoreTime(): Promise<Date | null>;
  /** Rejects when storage is unreachable. */
  checkHealth(): Promise<void>;
}
