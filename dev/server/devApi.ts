export const DEV_API_PORT = 8080;
export const OUTBOX_PATH = "/dev/outbox";

/** `GET /dev/outbox` returns these, newest first. */
export interface OutboxEntry {
  readonly to: string;
  readonly code: string;
}
