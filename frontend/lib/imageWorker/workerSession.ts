import type { MethodName, MethodParams, MethodResult, WorkerMessage } from "./protocol";
import { WorkerError } from "./workerError";

/** How long the page may be silent while a request is in flight. */
export const TIMEOUT_SECONDS = 20;

/** The part of a mounted page that the app sends messages to. */
export interface WorkerPort {
  postMessage(message: string): void;
}

interface PendingRequest {
  readonly message: string;
  resolve(result: unknown): void;
  reject(error: WorkerError): void;
}

/** The connection to one load of the worker page. A closed session is replaced, never reopened. */
export class WorkerSession {
  private port: WorkerPort | null = null;
  private isReady = false;
  private pendingRequest: PendingRequest | null = null;
  private silentSeconds = 0;
  private closeError: WorkerError | null = null;

  constructor(
    readonly id: number,
    private readonly onClose: () => void,
  ) {}

  readonly setPort = (port: WorkerPort | null): void => {
    this.port = port;
  };

  readonly handleMessage = (json: string): void => {
    const message = JSON.parse(json) as WorkerMessage;
    this.silentSeconds = 0;
    if (message.type === "ready") {
      this.handleReady();
    } else if (message.type === "result") {
      this.pendingRequest?.resolve(message.result);
    } else if (message.type === "error") {
      this.pendingRequest?.reject(new WorkerError(message.code, message.message));
    }
  };

  readonly handleCrash = (): void => {
    this.close(new WorkerError("crashed", "the worker page failed to load or was terminated"));
  };

  /** The caller must await each request before it sends the next. */
  async request<Name extends MethodName>(
    method: Name,
    params: MethodParams<Name>,
  ): Promise<MethodResult<Name>> {
    if (this.closeError) throw this.closeError;
    // Counting ticks, unlike one long timer, excludes the time for which the app was suspended.
    this.silentSeconds = 0;
    const watchdog = setInterval(() => {
      if (++this.silentSeconds < TIMEOUT_SECONDS) return;
      this.close(new WorkerError("timeout", `${method} got no reply in ${TIMEOUT_SECONDS} s`));
    }, 1000);
    try {
      return await new Promise<MethodResult<Name>>((resolve, reject) => {
        this.pendingRequest = { message: JSON.stringify({ method, params }), resolve, reject };
        this.sendPendingRequest();
      });
    } finally {
      clearInterval(watchdog);
      this.pendingRequest = null;
    }
  }

  /** Rejects the request in flight, and every later one, with `error`. */
  close(error: WorkerError): void {
    if (this.closeError) return;
    this.closeError = error;
    this.pendingRequest?.reject(error);
    this.onClose();
  }

  private handleReady(): void {
    // A page that is ready twice was reloaded by the system and has lost its files.
    if (this.isReady) return this.handleCrash();
    this.isReady = true;
    this.sendPendingRequest();
  }

  private sendPendingRequest(): void {
    if (this.isReady && this.pendingRequest) this.port?.postMessage(this.pendingRequest.message);
  }
}
