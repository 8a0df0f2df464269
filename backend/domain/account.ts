export interface Account {
  readonly id: string;
  /** Replaced after a restore from backup, which invalidates every cursor of the account. */
  readonly epoch: string;
  /** The number of space writes so far. */
  readonly changeCounter: number;
  readonly usedBytes: number;
}

export interface Session {
  readonly id: string;
  /** The change counter up to which the session's device has stored every change. */
  readonly pulledCounter: number;
  /** As of the start of the request. */
  readonly account: Account;
}
