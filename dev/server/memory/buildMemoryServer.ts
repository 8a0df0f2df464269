import { systemClock } from "@roomrose/backend/domain/time";
import { buildServer, type ServerSettings } from "@roomrose/backend/presentation/buildServer";
import type { FastifyInstance } from "fastify";
import { createFixedTokenSessions, createMemorySignInRepository } from "./memoryAuth";
import { MemoryStorage } from "./memoryStorage";
import { registerSwitches } from "./switches";

/** The real routes and services on in-memory parts, with no database. */
export function buildMemoryServer(settings: ServerSettings): Promise<FastifyInstance> {
  const storage = new MemoryStorage();
  return buildServer({
    ...settings,
    clock: systemClock,
    storage,
    sessions: createFixedTokenSessions(storage),
    signInRepository: createMemorySignInRepository(),
    async extend(server) {
      await settings.extend?.(server);
      registerSwitches(server, storage);
    },
  });
}
