import type { FastifyInstance } from "fastify";

const SHUTDOWN_GRACE_MS = 10_000;

/** Lets requests in progress finish, then closes the connections that remain. */
export function closeOnSignals(server: FastifyInstance): void {
  const closeServer = (): void => {
    const timer = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    void server.close().finally(() => clearTimeout(timer));
  };
  process.once("SIGINT", closeServer).once("SIGTERM", closeServer);
}

/** A refused connection to a host with several addresses is an `AggregateError` with no message. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ");
  return error instanceof Error ? error.message : String(error);
}

export function reportFatalError(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}
