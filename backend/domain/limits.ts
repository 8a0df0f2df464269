export const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface Limits {
  /** Documents and files together. */
  readonly accountQuotaBytes: number;
  /** Per client address, counted in each process. */
  readonly requestsPerMinute: number;
  /** Counted across processes. */
  readonly codesPerEmailPerHour: number;
  /** Code requests and code attempts per client address, counted across processes. */
  readonly signInsPerClientPerHour: number;
  readonly recordsPerPage: number;
}

export const DEFAULT_LIMITS: Limits = {
  accountQuotaBytes: 2048 * BYTES_PER_MEGABYTE,
  requestsPerMinute: 3000,
  codesPerEmailPerHour: 10,
  signInsPerClientPerHour: 100,
  recordsPerPage: 100,
};
