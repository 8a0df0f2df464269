import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import { createHash, randomUUID } from "node:crypto";
import { DomainError } from "../domain/errors";
import type { Limits } from "../domain/limits";
import type { StoredFile } from "../domain/storedFile";
import { DAY_MS, getExpiry, HOUR_MS, type Clock } from "../domain/time";
import { ensureQuota } from "./ensureQuota";
import type { StorageRepository } from "./storageRepository";

/** Files move in chunks, so a transfer holds neither the whole file nor a database connection. */
const CHUNK_BYTES = 512 * 1024;
const INCOMPLETE_UPLOAD_LIFETIME_MS = HOUR_MS;
const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;

interface Upload {
  readonly fileName: string;
  /** An upper bound on the size, when the client states one. */
  readonly declaredBytes: number | undefined;
  readonly content: AsyncIterable<Buffer>;
}

interface Download {
  readonly byteCount: number;
  readonly content: AsyncIterable<Buffer>;
}

async function* groupIntoChunks(content: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let parts: Buffer[] = [];
  let byteCount = 0;
  for await (const part of content) {
    parts.push(part);
    byteCount += part.length;
    if (byteCount < CHUNK_BYTES) continue;
    yield Buffer.concat(parts);
    parts = [];
    byteCount = 0;
  }
  if (byteCount > 0) yield Buffer.concat(parts);
}

export class FileService {
  constructor(
    private readonly storage: StorageRepository,
    private readonly limits: Limits,
    private readonly clock: Clock,
  ) {}

  /** Those of `fileNames` that the account has. */
  async listStoredNames(accountId: string, fileNames: string[]): Promise<string[]> {
    const files = await this.storage.findFiles(accountId, fileNames);
    return files.flatMap(({ name }) => name ?? []);
  }

  async saveFile(accountId: string, upload: Upload): Promise<void> {
    const fileId = await this.reserveStorage(accountId, upload.declaredBytes);
    try {
      const byteCount = await this.writeContent(fileId, upload);
      await this.storage.withAccountLock(accountId, async (transaction) => {
        if (await transaction.findFile(upload.fileName)) return transaction.deleteFile(fileId);
        const expiresAt = getExpiry(this.clock, UNUSED_UPLOAD_LIFETIME_MS);
        return transaction.updateFile({ id: fileId, name: upload.fileName, byteCount, expiresAt });
      });
    } catch (error) {
      // After a database error the commit may have succeeded, so the row is left to its expiry.
      if (error instanceof DomainError) {
        await this.storage.withAccountLock(accountId, (transaction) =>
          transaction.deleteFile(fileId),
        );
      }
      throw error;
    }
  }

  async openFile(accountId: string, fileName: string): Promise<Download> {
    const [file] = await this.storage.findFiles(accountId, [fileName]);
    if (!file) throw new DomainError("not_found", "The account has no file with this name");
    return { byteCount: file.byteCount, content: this.readContent(file) };
  }

  private reserveStorage(accountId: string, declaredBytes = MAX_FILE_BYTES): Promise<string> {
    return this.storage.withAccountLock(accountId, async (transaction) => {
      const id = randomUUID();
      const byteCount = Math.min(declaredBytes, MAX_FILE_BYTES);
      await ensureQuota(transaction, byteCount, this.limits);
      const expiresAt = getExpiry(this.clock, INCOMPLETE_UPLOAD_LIFETIME_MS);
      await transaction.insertFile({ id, name: null, byteCount, expiresAt });
      return id;
    });
  }

  /** Returns the number of bytes written. */
  private async writeContent(fileId: string, { fileName, content }: Upload): Promise<number> {
    const hash = createHash("sha256");
    let byteCount = 0;
    let chunkIndex = 0;
    for await (const chunk of groupIntoChunks(content)) {
      hash.update(chunk);
      byteCount += chunk.length;
      await this.storage.writeChunk(fileId, chunkIndex++, chunk);
    }
    const digest = hash.digest("hex");
    if (!fileName.startsWith(digest)) {
      throw new DomainError("hash_mismatch", `The file name does not match its SHA-256, ${digest}`);
    }
    return byteCount;
  }

  private async *readContent(file: StoredFile): AsyncIterable<Buffer> {
    let sentBytes = 0;
    for (let chunkIndex = 0; sentBytes < file.byteCount; chunkIndex++) {
      const chunk = await this.storage.readChunk(file.id, chunkIndex);
      if (!chunk) throw new DomainError("not_found", "The file was deleted during the download");
      sentBytes += chunk.length;
      yield chunk;
    }
  }
}
