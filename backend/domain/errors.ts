import type { ErrorCode } from "@roomrose/core/sync/apiSchema";

/** An expected refusal. `message` is sent to the client, so it must hold no secret. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class UnauthorizedError extends DomainError {
  constructor() {
    super("unauthorized", "The token is missing, expired or revoked");
  }
}

export class ConflictError extends DomainError {
  constructor(readonly storedRecordJson: string) {
    super("conflict", "history does not contain the stored rev");
  }
}

export class RateLimitError extends DomainError {
  constructor(readonly retryAfterSeconds: number) {
    super("rate_limited", `Rate limit exceeded; retry in ${retryAfterSeconds} seconds`);
  }
}
