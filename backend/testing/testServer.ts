import {
  challengeSchema,
  tokenPairSchema,
  type CodeAnswer,
  type TokenPair,
} from "@roomrose/core/sync/authSchema";
import type { Mail } from "../application/mailer";
import { DEFAULT_LIMITS, type Limits } from "../domain/limits";
import type { Clock } from "../domain/time";
import { startServer } from "../startServer";
import { extractCode } from "./extractCode";
import { TestClient } from "./testClient";
import { createTestDatabase } from "./testDatabase";

export const UNLIMITED_RATES: Limits = {
  ...DEFAULT_LIMITS,
  requestsPerMinute: 1e9,
  codesPerEmailPerHour: 1e9,
  signInsPerClientPerHour: 1e9,
};

export interface TestServer {
  readonly origin: string;
  readonly databaseUrl: string;
  readonly anonymousClient: TestClient;
  readonly logLines: string[];
  readonly clock: Clock;
  advanceClock(durationMs: number): void;
  getLatestCode(email: string): string;
  requestCode(email: string): Promise<CodeAnswer>;
  issueTokens(email: string): Promise<TokenPair>;
  signIn(email: string): Promise<TestClient>;
  close(): Promise<void>;
}

interface TestServerOptions {
  readonly limits?: Partial<Limits>;
  /** By default the server gets a database of its own, which `close` drops. */
  readonly databaseUrl?: string;
}

/** The real server on a free loopback port, with its mail, log and clock exposed. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { limits, databaseUrl } = options;
  if (databaseUrl) return startOnDatabase(databaseUrl, limits);
  const database = await createTestDatabase();
  const server = await startOnDatabase(database.url, limits);
  return { ...server, close: () => server.close().then(database.drop) };
}

async function startOnDatabase(databaseUrl: string, limits?: Partial<Limits>): Promise<TestServer> {
  const latestMails = new Map<string, Mail>();
  const logLines: string[] = [];
  let clockOffsetMs = 0;
  const clock: Clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const server = await startServer({
    databaseUrl,
    host: "127.0.0.1",
    port: 0,
    clock,
    limits: { ...UNLIMITED_RATES, ...limits },
    mailer: { sendMail: async (mail) => void latestMails.set(mail.to, mail) },
    log: { level: "info", stream: { write: (line) => void logLines.push(line) } },
  });
  const origin = server.listeningOrigin;
  const anonymousClient = new TestClient(origin);

  async function postSession(body: unknown): Promise<unknown> {
    return (await anonymousClient.sendJson("POST", "/auth/session", body)).json();
  }

  function getLatestCode(email: string): string {
    return extractCode(latestMails.get(email)?.text ?? "");
  }

  async function requestCode(email: string): Promise<CodeAnswer> {
    const { challenge } = challengeSchema.parse(await postSession({ email }));
    return { challenge, code: getLatestCode(email) };
  }

  async function issueTokens(email: string): Promise<TokenPair> {
    return tokenPairSchema.parse(await postSession(await requestCode(email)));
  }

  return {
    origin,
    databaseUrl,
    anonymousClient,
    logLines,
    clock,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    getLatestCode,
    requestCode,
    issueTokens,
    signIn: async (email) => new TestClient(origin, (await issueTokens(email)).accessToken),
    close: () => server.close(),
  };
}
