import rateLimit from "@fastify/rate-limit";
import { fastify, LogController, type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { AccountService } from "../application/accountService";
import { FileService } from "../application/fileService";
import type { Mailer } from "../application/mailer";
import type { SessionService } from "../application/sessionService";
import { SignInService, type SignInRepository } from "../application/signInService";
import { SpaceService } from "../application/spaceService";
import type { StorageRepository } from "../application/storageRepository";
import { DomainError, RateLimitError } from "../domain/errors";
import type { Limits } from "../domain/limits";
import { MINUTE_MS, type Clock } from "../domain/time";
import { registerApiDocs } from "./apiDocs";
import { requireSession } from "./authentication";
import { handleError } from "./errorHandler";
import { createLoggerOptions, logResponses, type LogOptions } from "./logging";
import { accountRoutes } from "./routes/accountRoutes";
import { fileRoutes } from "./routes/fileRoutes";
import { healthRoutes } from "./routes/healthRoutes";
import { signInRoutes } from "./routes/signInRoutes";
import { spaceRoutes } from "./routes/spaceRoutes";

/** Routes that take documents or files set their own limit. */
const DEFAULT_BODY_LIMIT_BYTES = 4096;
/** Long enough for a 30 MB upload at 300 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;

export interface ServerSettings {
  readonly mailer: Mailer;
  readonly limits: Limits;
  readonly log: LogOptions;
  /** Comma-separated addresses or subnets whose X-Forwarded-For header is believed. */
  readonly trustedProxies?: string;
  /** Adds hooks and routes ahead of the API's own. */
  readonly extend?: (server: FastifyInstance) => Promise<void>;
}

interface ServerDependencies extends ServerSettings {
  readonly clock: Clock;
  readonly sessions: SessionService;
  readonly signInRepository: SignInRepository;
  readonly storage: StorageRepository;
}

async function limitRequestRate(server: FastifyInstance, limits: Limits): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    max: limits.requestsPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => new RateLimitError(Math.ceil(ttl / 1000)),
  });
  // The plugin's global mode would run after authentication, which already costs a query.
  server.addHook("onRequest", server.rateLimit());
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { mailer, limits, clock, sessions, signInRepository, storage } = dependencies;
  const server = fastify({
    logger: createLoggerOptions(dependencies.log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.removeContentTypeParser("text/plain");
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new DomainError("not_found", "No such route; see /docs");
  });
  logResponses(server);
  await dependencies.extend?.(server);
  await limitRequestRate(server, limits);
  await registerApiDocs(server);

  const signIn = new SignInService(signInRepository, mailer, limits, clock);
  const accounts = new AccountService(storage, limits, clock);
  await server.register(healthRoutes, { storage });
  await server.register(signInRoutes, { signIn, sessions });
  await server.register(async (scope) => {
    requireSession(scope, sessions);
    await scope.register(accountRoutes, { sessions, accounts });
    await scope.register(spaceRoutes, { spaces: new SpaceService(storage, limits, clock) });
    await scope.register(fileRoutes, { files: new FileService(storage, limits, clock) });
  });
  return server;
}
