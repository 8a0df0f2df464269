import { accountStatusSchema, type AccountStatus } from "@roomrose/core/sync/apiSchema";
import {
  challengeSchema,
  tokenPairSchema,
  type CodeAnswer,
  type TokenPair,
} from "@roomrose/core/sync/authSchema";
import { createJsonReader, readNoContent, type HttpRequest } from "./httpClient";

/** Descriptions of the account calls, for `SendRequest`. */
export const accountRequests = {
  requestCode: (email: string): HttpRequest<{ challenge: string }> => ({
    method: "POST",
    path: "/auth/session",
    body: { email },
    readResponse: createJsonReader(challengeSchema),
  }),

  submitCode: (answer: CodeAnswer): HttpRequest<TokenPair> => ({
    method: "POST",
    path: "/auth/session",
    body: answer,
    readResponse: createJsonReader(tokenPairSchema),
  }),

  refreshTokens: (refreshToken: string): HttpRequest<TokenPair> => ({
    method: "POST",
    path: "/auth/refresh",
    body: { refreshToken },
    readResponse: createJsonReader(tokenPairSchema),
  }),

  endSession: (): HttpRequest<void> => ({
    method: "DELETE",
    path: "/auth/session",
    readResponse: readNoContent,
  }),

  getAccountStatus: (): HttpRequest<AccountStatus> => ({
    method: "GET",
    path: "/account",
    readResponse: createJsonReader(accountStatusSchema),
  }),

  deleteAccount: (): HttpRequest<void> => ({
    method: "DELETE",
    path: "/account",
    readResponse: readNoContent,
  }),
};
