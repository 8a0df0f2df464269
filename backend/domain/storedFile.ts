export interface StoredFile {
  readonly id: string;
  /** Null until the upload is complete and its hash has been verified. */
  readonly name: string | null;
  /** During an upload, the size reserved against the account's quota. */
  readonly byteCount: number;
  /** Null while a space names the file. */
  readonly expiresAt: Date | null;
}
