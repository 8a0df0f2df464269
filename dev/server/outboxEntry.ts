export const OUTBOX_PATH = "/dev/outbox";

/** `GET /dev/outbox` returns these, newest first. */
export interface OutboxEntry {
  readonly to: string;
  readonly code: string;
}
