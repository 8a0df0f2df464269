import type { FastifyInstance, FastifyLoggerOptions, FastifyServerOptions } from "fastify";
import { isNativeError } from "node:util/types";

export type LogOptions = Pick<FastifyLoggerOptions, "level" | "stream">;

interface LoggedError {
  readonly [field: string]: unknown;
  readonly type: string;
  readonly message: string;
  readonly stack: string;
}

/**
 * Logs an error's code in place of its message. Database and SMTP errors quote query parameters
 * and recipients in theirs.
 */
function serializeError(error: Error & { code?: string }): LoggedError {
  const frames = (error.stack ?? "").replace(error.message, "").match(/^ {4}at .*$/gm) ?? [];
  return {
    type: error.constructor.name,
    message: error.code ?? "",
    stack: frames.join("\n"),
    cause: isNativeError(error.cause) ? serializeError(error.cause) : undefined,
  };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions["logger"] {
  return {
    ...options,
    serializers: {
      err: serializeError,
      // The default also logs the URL and the client's address.
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    },
  };
}

/** One line per request, in place of Fastify's two. */
export function logResponses(server: FastifyInstance): void {
  server.addHook("onResponse", (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    request.log.info({ req: request, statusCode, durationMs: Math.round(elapsedTime) });
    done();
  });
}
