import type { FastifyInstance } from "fastify";
import { createSessionService } from "./application/sessionService";
import { MINUTE_MS, systemClock, type Clock } from "./domain/time";
import { openDatabase } from "./persistence/database";
import { deleteExpiredRows } from "./persistence/maintenance";
import { migrateDatabase } from "./persistence/migrate";
import { createSessionRepository } from "./persistence/sessionRepository";
import { createSignInRepository } from "./persistence/signInRepository";
import { createStorageRepository } from "./persistence/storageRepository";
import { buildServer, type ServerSettings } from "./presentation/buildServer";

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export interface ServerOptions extends ServerSettings {
  readonly databaseUrl: string;
  readonly host: string;
  readonly port: number;
  readonly clock?: Clock;
}

/** Migrates the database and serves the API on it. Closing the server releases everything. */
export async function startServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, host, port, clock = systemClock, ...settings } = options;
  const database = openDatabase(databaseUrl);
  const server = await buildServer({
    ...settings,
    clock,
    sessions: createSessionService(createSessionRepository(database), clock),
    signInRepository: createSignInRepository(database),
    storage: createStorageRepository(database),
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) => {
      server.log.error({ err: error }, "Deleting expired rows failed");
    });
  }, CLEANUP_INTERVAL_MS);
  server.addHook("onClose", async () => {
    clearInterval(cleanupTimer);
    await database.$client.end();
  });

  try {
    await migrateDatabase(database);
    await server.listen({ host, port });
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
