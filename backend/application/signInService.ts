import { CODE_LIFETIME_MINUTES, type CodeAnswer } from "@roomrose/core/sync/authSchema";
import { DomainError, RateLimitError } from "../domain/errors";
import type { Limits } from "../domain/limits";
import { createCode, createSecret, hashCode, hashSecret } from "../domain/secrets";
import { getExpiry, HOUR_MS, MINUTE_MS, type Clock } from "../domain/time";
import type { Mail, Mailer } from "./mailer";

const MAX_CODE_ATTEMPTS = 5;

export interface Challenge {
  readonly challengeHash: string;
  readonly codeHash: string;
  readonly email: string;
  readonly attemptCount: number;
  readonly expiresAt: Date;
}

export interface RateCounter {
  readonly hitCount: number;
  readonly expiresAt: Date;
}

/** Each method is atomic across API processes. */
export interface SignInRepository {
  insertChallenge(challenge: Challenge): Promise<void>;
  /** Increments `attemptCount` and returns the updated challenge. */
  countAttempt(challengeHash: string): Promise<Challenge | undefined>;
  /** Returns false when another request has already deleted the challenge. */
  deleteChallenge(challengeHash: string): Promise<boolean>;
  /** Increments a counter. One that is absent or expired at `now` restarts with `expiresAt`. */
  countHit(keyHash: string, now: Date, expiresAt: Date): Promise<RateCounter>;
}

function composeCodeMail(email: string, code: string): Mail {
  const paragraphs = [
    `Your Roomrose sign-in code is ${code}`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
    "If you did not ask for this code, you can ignore this email.",
  ];
  return { to: email, subject: `${code} is your Roomrose code`, text: paragraphs.join("\n\n") };
}

function createExpiredCodeError(): DomainError {
  return new DomainError("expired_code", "The code is expired, used or out of attempts");
}

/** Proves that a client controls an email address. It never reads accounts, so it reveals none. */
export class SignInService {
  constructor(
    private readonly repository: SignInRepository,
    private readonly mailer: Mailer,
    private readonly limits: Limits,
    private readonly clock: Clock,
  ) {}

  /** Mails a code, and returns the challenge that must accompany it. */
  async sendCode(email: string, clientAddress: string): Promise<string> {
    await this.enforceHourlyLimit(`client ${clientAddress}`, this.limits.signInsPerClientPerHour);
    await this.enforceHourlyLimit(`email ${email}`, this.limits.codesPerEmailPerHour);
    const challenge = createSecret();
    const code = createCode();
    await this.repository.insertChallenge({
      challengeHash: hashSecret(challenge),
      codeHash: hashCode(challenge, code),
      email,
      attemptCount: 0,
      expiresAt: getExpiry(this.clock, CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    try {
      await this.mailer.sendMail(composeCodeMail(email, code));
    } catch (cause) {
      throw new DomainError("mail_unavailable", "The mail server did not accept the code", {
        cause,
      });
    }
    return challenge;
  }

  /** Consumes the code, and returns the address that it was sent to. */
  async verifyCode({ challenge, code }: CodeAnswer, clientAddress: string): Promise<string> {
    await this.enforceHourlyLimit(`client ${clientAddress}`, this.limits.signInsPerClientPerHour);
    const challengeHash = hashSecret(challenge);
    const stored = await this.repository.countAttempt(challengeHash);
    if (
      !stored ||
      stored.attemptCount > MAX_CODE_ATTEMPTS ||
      stored.expiresAt <= this.clock.now()
    ) {
      throw createExpiredCodeError();
    }
    if (stored.codeHash !== hashCode(challenge, code)) {
      throw new DomainError("wrong_code", "The code does not match the challenge");
    }
    if (!(await this.repository.deleteChallenge(challengeHash))) throw createExpiredCodeError();
    return stored.email;
  }

  private async enforceHourlyLimit(key: string, maxHits: number): Promise<void> {
    const now = this.clock.now();
    const windowEnd = getExpiry(this.clock, HOUR_MS);
    const { hitCount, expiresAt } = await this.repository.countHit(hashSecret(key), now, windowEnd);
    if (hitCount > maxHits) {
      throw new RateLimitError(Math.ceil((expiresAt.getTime() - now.getTime()) / 1000));
    }
  }
}
