import { errorSchema } from "@roomrose/core/sync/apiSchema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { StorageRepository } from "../../application/storageRepository";
import { DomainError } from "../../domain/errors";

interface Options {
  readonly storage: Pick<StorageRepository, "checkHealth">;
}

export const healthRoutes: FastifyPluginAsyncZod<Options> = async (server, { storage }) => {
  server.route({
    method: "GET",
    url: "/health",
    schema: {
      tags: ["Health"],
      summary: "Check that the server can reach its database",
      security: [],
      response: { 200: z.object({ status: z.literal("ok") }), default: errorSchema },
    },
    async handler() {
      try {
        await storage.checkHealth();
      } catch (cause) {
        throw new DomainError("database_unavailable", "The database is unreachable", { cause });
      }
      return { status: "ok" as const };
    },
  });
};
