import type { SessionService } from "@roomrose/backend/application/sessionService";
import type { Challenge, SignInRepository } from "@roomrose/backend/application/signInService";
import { UnauthorizedError } from "@roomrose/backend/domain/errors";
import type { MemoryStorage } from "./memoryStorage";

export const FIXED_TOKENS = { accessToken: "dev-token", refreshToken: "dev-refresh-token" };

/** Signs every address in to the one account of `storage`, and accepts any refresh. */
export function createFixedTokenSessions(storage: MemoryStorage): SessionService {
  return {
    startSession: async () => FIXED_TOKENS,
    refreshSession: async () => FIXED_TOKENS,
    async authenticate(accessToken) {
      if (accessToken !== FIXED_TOKENS.accessToken) throw new UnauthorizedError();
      return { id: "memory", pulledCounter: 0, account: storage.getAccount() };
    },
    endSession: async () => {},
    deleteAccount: async () => storage.clearAccount(),
  };
}

/** Counts neither attempts nor requests, so no sign-in limit applies. */
export function createMemorySignInRepository(): SignInRepository {
  const challenges = new Map<string, Challenge>();
  return {
    insertChallenge: async (challenge) => void challenges.set(challenge.challengeHash, challenge),
    countAttempt: async (challengeHash) => challenges.get(challengeHash),
    deleteChallenge: async (challengeHash) => challenges.delete(challengeHash),
    countHit: async (_keyHash, _now, expiresAt) => ({ hitCount: 0, expiresAt }),
  };
}
