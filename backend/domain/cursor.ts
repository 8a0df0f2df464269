import type { Account } from "./account";

export function formatCursor(account: Account, changeCounter: number): string {
  return `${account.epoch}.${changeCounter}`;
}

/**
 * The change counter in `cursor`, or null when the listing must restart. A counter ahead of the
 * account's means that the database was restored, even if the epoch is unchanged.
 */
export function parseCursor(account: Account, cursor: string | undefined): number | null {
  const [, epoch, digits] = /^(.+)\.(\d+)$/.exec(cursor ?? "") ?? [];
  const changeCounter = Number(digits);
  return epoch === account.epoch && changeCounter <= account.changeCounter ? changeCounter : null;
}
