import { eq, lte, sql } from "drizzle-orm";
import type { SignInRepository } from "../application/signInService";
import type { Database } from "./database";
import { challenges, rateCounters } from "./schema";

export function createSignInRepository(database: Database): SignInRepository {
  return {
    async insertChallenge(challenge) {
      await database.insert(challenges).values(challenge);
    },

    async countAttempt(challengeHash) {
      const [challenge] = await database
        .update(challenges)
        .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
        .where(eq(challenges.challengeHash, challengeHash))
        .returning();
      return challenge;
    },

    async deleteChallenge(challengeHash) {
      const { rowCount } = await database
        .delete(challenges)
        .where(eq(challenges.challengeHash, challengeHash));
      return rowCount === 1;
    },

    async countHit(keyHash, now, expiresAt) {
      const isExpired = lte(rateCounters.expiresAt, now);
      const [counter] = await database
        .insert(rateCounters)
        .values({ keyHash, hitCount: 1, expiresAt })
        .onConflictDoUpdate({
          target: rateCounters.keyHash,
          set: {
            hitCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${rateCounters.hitCount} + 1 END`,
            expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at
              ELSE ${rateCounters.expiresAt} END`,
          },
        })
        .returning();
      return counter;
    },
  };
}
