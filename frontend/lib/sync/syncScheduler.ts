import { getRetryDelayMs } from "./retryDelay";

const POLL_INTERVAL_MS = 4000;
/** Lets a burst of edits share one run. */
const REQUEST_DELAY_MS = 300;

/** Calls `runSync` on request and, while started, on an interval that backs off after failures. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isPolling = false;
  private isRunning = false;
  private isRequested = false;
  private failureCount = 0;

  constructor(private readonly runSync: () => Promise<void>) {}

  startPolling(): void {
    this.isPolling = true;
    this.failureCount = 0;
    this.requestSync();
  }

  /** A requested run starts at once, because the phone may suspend timers from now on. */
  stopPolling(): void {
    this.isPolling = false;
    clearTimeout(this.timer);
    if (this.isRequested && !this.isRunning) void this.runAndReschedule();
  }

  requestSync(): void {
    if (this.isRequested) return;
    this.isRequested = true;
    if (!this.isRunning) this.scheduleRun(REQUEST_DELAY_MS);
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.runAndReschedule(), delayMs);
  }

  private async runAndReschedule(): Promise<void> {
    let delayMs = POLL_INTERVAL_MS;
    this.isRunning = true;
    this.isRequested = false;
    try {
      await this.runSync();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      delayMs = getRetryDelayMs(error, this.failureCount);
    }
    this.isRunning = false;
    if (this.isRequested) this.scheduleRun(REQUEST_DELAY_MS);
    else if (this.isPolling) this.scheduleRun(delayMs);
  }
}
