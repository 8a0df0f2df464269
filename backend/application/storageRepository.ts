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
  /** Clears the expiry of the named files, and returns the names that exist. */
  retainFiles(fileNames: string[]): Promise<string[]>;
  /** Deletes those of `fileNames` that no space names. */
  deleteUnusedFiles(fileNames: string[]): Promise<void>;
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
  writeChunk(fileId: string, chunkIndex: number, data: Buffer): Promise<void>;
  readChunk(fileId: string, chunkIndex: number): Promise<Buffer | undefined>;
  getLastRestoreTime(): Promise<Date | null>;
  /** Rejects when storage is unreachable. */
  checkHealth(): Promise<void>;
}
