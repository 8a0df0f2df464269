import { errorSchema } from "@roomrose/core/sync/apiSchema";
import {
  challengeSchema,
  codeAnswerSchema,
  codeRequestSchema,
  refreshRequestSchema,
  tokenPairSchema,
} from "@roomrose/core/sync/authSchema";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { SessionService } from "../../application/sessionService";
import type { SignInService } from "../../application/signInService";

interface Options {
  readonly signIn: SignInService;
  readonly sessions: SessionService;
}

export const signInRoutes: FastifyPluginAsyncZod<Options> = async (server, options) => {
  const { signIn, sessions } = options;

  server.route({
    method: "POST",
    url: "/auth/session",
    schema: {
      tags: ["Sign-in"],
      summary: "Request a code, or exchange a code for tokens",
      description:
        "With `email`, mails a code and returns a challenge. With `challenge` and `code`, " +
        "returns tokens, and creates the account if it is new.",
      security: [],
      body: z.union([codeAnswerSchema, codeRequestSchema], {
        error: "Expected { email } with a valid address, or { challenge, code }",
      }),
      response: { 200: z.union([challengeSchema, tokenPairSchema]), default: errorSchema },
    },
    async handler({ body, ip }) {
      if ("email" in body) return { challenge: await signIn.sendCode(body.email, ip) };
      return sessions.startSession(await signIn.verifyCode(body, ip));
    },
  });

  server.route({
    method: "POST",
    url: "/auth/refresh",
    schema: {
      tags: ["Sign-in"],
      summary: "Exchange a refresh token for new tokens",
      description: "The old tokens stay valid until one of the new ones is first used.",
      security: [],
      body: refreshRequestSchema,
      response: { 200: tokenPairSchema, default: errorSchema },
    },
    handler: ({ body }) => sessions.refreshSession(body.refreshToken),
  });
};
