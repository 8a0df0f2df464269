import type { TokenPair } from "@roomrose/core/sync/authSchema";
import type { Session } from "../domain/account";
import { UnauthorizedError } from "../domain/errors";
import { createSecret, hashSecret } from "../domain/secrets";
import { DAY_MS, getExpiry, type Clock } from "../domain/time";

const ACCESS_TOKEN_LIFETIME_MS = 7 * DAY_MS;
const REFRESH_TOKEN_LIFETIME_MS = 365 * DAY_MS;

export interface SessionService {
  /** Creates the account on its first sign-in. */
  startSession(email: string): Promise<TokenPair>;
  refreshSession(refreshToken: string): Promise<TokenPair>;
  authenticate(accessToken: string): Promise<Session>;
  endSession(sessionId: string): Promise<void>;
  /** Deletes the account with its sessions, spaces and files. */
  deleteAccount(accountId: string): Promise<void>;
}

interface HashedTokenPair {
  readonly sessionId: string;
  readonly accessHash: string;
  readonly refreshHash: string;
  readonly accessExpiresAt: Date;
  readonly refreshExpiresAt: Date;
}

export interface TokenMatch {
  readonly session: Session;
  /** Identifies the pair that the token belongs to. */
  readonly accessHash: string;
  /** The expiry of the token that was looked up. */
  readonly expiresAt: Date;
  readonly isUsed: boolean;
}

export interface SessionRepository {
  /** Creates the account if `email` has none, and returns the id of a new session. */
  createSession(email: string): Promise<string>;
  insertTokens(tokens: HashedTokenPair): Promise<void>;
  findAccessToken(accessHash: string): Promise<TokenMatch | undefined>;
  findRefreshToken(refreshHash: string): Promise<TokenMatch | undefined>;
  /** On the first call for a pair, marks it used and deletes the session's other pairs. */
  activateTokens(sessionId: string, accessHash: string): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  deleteAccount(accountId: string): Promise<void>;
}

export function createSessionService(repository: SessionRepository, clock: Clock): SessionService {
  async function issueTokens(sessionId: string): Promise<TokenPair> {
    const accessToken = createSecret();
    const refreshToken = createSecret();
    await repository.insertTokens({
      sessionId,
      accessHash: hashSecret(accessToken),
      refreshHash: hashSecret(refreshToken),
      accessExpiresAt: getExpiry(clock, ACCESS_TOKEN_LIFETIME_MS),
      refreshExpiresAt: getExpiry(clock, REFRESH_TOKEN_LIFETIME_MS),
    });
    return { accessToken, refreshToken };
  }

  /** A pair stays valid until its successor is first used, so a lost reply signs nobody out. */
  async function acceptToken(match: TokenMatch | undefined): Promise<Session> {
    if (!match || match.expiresAt <= clock.now()) throw new UnauthorizedError();
    if (!match.isUsed) await repository.activateTokens(match.session.id, match.accessHash);
    return match.session;
  }

  return {
    async startSession(email) {
      return issueTokens(await repository.createSession(email));
    },
    async refreshSession(refreshToken) {
      const match = await repository.findRefreshToken(hashSecret(refreshToken));
      const session = await acceptToken(match);
      return issueTokens(session.id);
    },
    async authenticate(accessToken) {
      return acceptToken(await repository.findAccessToken(hashSecret(accessToken)));
    },
    endSession: (sessionId) => repository.deleteSession(sessionId),
    deleteAccount: (accountId) => repository.deleteAccount(accountId),
  };
}
