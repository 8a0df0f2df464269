import { errorSchema, accountStatusSchema } from "@roomrose/core/sync/apiSchema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { AccountService } from "../../application/accountService";
import type { SessionService } from "../../application/sessionService";
import { getSession } from "../authentication";

interface Options {
  readonly sessions: SessionService;
  readonly accounts: AccountService;
}

const EMPTY_RESPONSE = { 204: z.undefined(), default: errorSchema };

export const accountRoutes: FastifyPluginAsyncZod<Options> = async (server, options) => {
  const { sessions, accounts } = options;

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
      summary: "Get storage usage and recovery status",
      response: { 200: accountStatusSchema, default: errorSchema },
    },
    handler: (request) => accounts.getStatus(getSession(request).account),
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
