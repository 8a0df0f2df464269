import type { FastifyInstance, FastifyRequest } from "fastify";
import type { SessionService } from "../application/sessionService";
import type { Session } from "../domain/account";
import { UnauthorizedError } from "../domain/errors";

const SESSION_DECORATOR = "session";

/** Requires a bearer token on every route of `scope`, before the body is read. */
export function requireSession(scope: FastifyInstance, sessions: SessionService): void {
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook("onRequest", async (request, reply) => {
    // Keeps one account's responses out of proxy caches and the phone's HTTP cache.
    reply.header("cache-control", "no-store");
    const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (!accessToken) throw new UnauthorizedError();
    request.setDecorator(SESSION_DECORATOR, await sessions.authenticate(accessToken));
  });
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>(SESSION_DECORATOR);
}
