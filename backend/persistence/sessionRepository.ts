import { and, eq, ne, not, sql } from "drizzle-orm";
import type { SessionRepository, TokenMatch } from "../application/sessionService";
import { runTransaction, type Database } from "./database";
import { accountColumns, accounts, sessions, tokens } from "./schema";

/** Every request runs this lookup, so it is a prepared statement. */
function prepareTokenLookup(
  database: Database,
  kind: "access" | "refresh",
): (hash: string) => Promise<TokenMatch | undefined> {
  const statement = database
    .select({
      sessionId: tokens.sessionId,
      pulledCounter: sessions.pulledCounter,
      account: accountColumns,
      accessHash: tokens.accessHash,
      expiresAt: tokens[`${kind}ExpiresAt`],
      isUsed: tokens.isUsed,
    })
    .from(tokens)
    .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(tokens[`${kind}Hash`], sql.placeholder("hash")))
    .prepare(`find_${kind}_token`);

  return async (hash) => {
    const [row] = await statement.execute({ hash });
    if (!row) return undefined;
    const { sessionId, pulledCounter, account, accessHash, expiresAt, isUsed } = row;
    return { session: { id: sessionId, pulledCounter, account }, accessHash, expiresAt, isUsed };
  };
}

export function createSessionRepository(database: Database): SessionRepository {
  return {
    findAccessToken: prepareTokenLookup(database, "access"),
    findRefreshToken: prepareTokenLookup(database, "refresh"),

    async createSession(email) {
      // DO NOTHING would return no row for an existing account.
      const [account] = await database
        .insert(accounts)
        .values({ email })
        .onConflictDoUpdate({ target: accounts.email, set: { email } })
        .returning({ accountId: accounts.id });
      const [session] = await database.insert(sessions).values(account).returning();
      return session.id;
    },

    async insertTokens(tokenPair) {
      await database.insert(tokens).values(tokenPair);
    },

    activateTokens: (sessionId, accessHash) =>
      runTransaction(database, async (transaction) => {
        const { rowCount } = await transaction
          .update(tokens)
          .set({ isUsed: true })
          .where(and(eq(tokens.accessHash, accessHash), not(tokens.isUsed)));
        if (rowCount === 0) return;
        await transaction
          .delete(tokens)
          .where(and(eq(tokens.sessionId, sessionId), ne(tokens.accessHash, accessHash)));
      }),

    async deleteSession(sessionId) {
      await database.delete(sessions).where(eq(sessions.id, sessionId));
    },

    async deleteAccount(accountId) {
      await database.delete(accounts).where(eq(accounts.id, accountId));
    },
  };
}
