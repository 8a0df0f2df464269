import { errorSchema, storageUsageSchema } from "@roomrose/core/sync/apiSchema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { SessionService } from "../../application/sessionService";
import type { Limits } from "../../domain/limits";
import { getSession } from "../authentication";

interface Options {
  readonly sessions: SessionService;
  readonly limits: Limits;
}

const EMPTY_RESPONSE = { 204: z.undefined(), default: errorSchema };

export const accountRoutes: FastifyPluginAsyncZod<Options> = async (server, options) => {
  const { sessions, limits } = options;

  server.route({
    method: "DELETE",
    url: "/auth/session",
    schema: { tags: ["Sign-in"], summary: "Sign out this device", response: EMPTY_RESPONSE },
    async handler(request, reply) {
      await sessions.endSession(getSession(request).id);
      return reply.code(204).send();
    },
  });

  server.route({
    method: "GET",
    url: "/account",
    schema: {
      tags: ["Account"],
      summary: "Get storage usage",
      response: { 200: storageUsageSchema, default: errorSchema },
    },
    handler: (request) => ({
      usedBytes: getSession(request).account.usedBytes,
      quotaBytes: limits.accountQuotaBytes,
    }),
  });

  server.route({
    method: "DELETE",
    url: "/account",
    schema: {
      tags: ["Account"],
      summary: "Delete the account with its sessions, spaces and files",
      response: EMPTY_RESPONSE,
    },
    async handler(request, reply) {
      await sessions.deleteAccount(getSession(request).account.id);
      return reply.code(204).send();
    },
  });
};
