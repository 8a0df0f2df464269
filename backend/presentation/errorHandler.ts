import { ERROR_STATUS_CODES, type ErrorCode } from "@roomrose/core/sync/apiSchema";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ConflictError, DomainError, RateLimitError } from "../domain/errors";

const MAX_MESSAGE_LENGTH = 500;

function toDomainError(error: FastifyError | DomainError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return new DomainError("internal_error", "Internal error; retry later");
  if (statusCode === 413) {
    return new DomainError("too_large", `The body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  const code: ErrorCode = statusCode === 415 ? "unsupported_media_type" : "invalid_request";
  return new DomainError(code, message.slice(0, MAX_MESSAGE_LENGTH));
}

/** Answers every failure as `{ code, message }`, and never reveals the cause of a 5xx. */
export function handleError(
  error: FastifyError | DomainError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toDomainError(error, request);
  const statusCode = ERROR_STATUS_CODES[code];
  if (statusCode >= 500) request.log.error({ err: error }, "Request failed");
  if (error instanceof RateLimitError) reply.header("retry-after", error.retryAfterSeconds);
  const record: unknown =
    error instanceof ConflictError ? JSON.parse(error.storedRecordJson) : undefined;
  reply.code(statusCode).type("application/json").send({ code, message, record });
}
