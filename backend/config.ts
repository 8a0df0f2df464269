import { z } from "zod";
import { BYTES_PER_MEGABYTE, DEFAULT_LIMITS } from "./domain/limits";
import type { ServerOptions } from "./startServer";

type Environment = Record<string, string | undefined>;

export interface Config extends Omit<ServerOptions, "mailer"> {
  readonly smtpUrl: string;
  readonly mailFrom: string;
}

const countSchema = z.coerce.number().int().positive();

const databaseSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "Expected a URL such as postgres://user:password@host:5432/roomrose",
  }),
});

const SENDER_MESSAGE = 'Expected a sender such as "Roomrose <codes@example.com>"';

const environmentSchema = databaseSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "Expected a URL such as smtps://user:password@host:465",
  }),
  MAIL_FROM: z.string(SENDER_MESSAGE).includes("@", SENDER_MESSAGE),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUSTED_PROXIES: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["error", "warn", "info", "silent"]).default("info"),
  ACCOUNT_QUOTA_MB: countSchema.default(DEFAULT_LIMITS.accountQuotaBytes / BYTES_PER_MEGABYTE),
  REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_LIMITS.requestsPerMinute),
  CODES_PER_EMAIL_PER_HOUR: countSchema.default(DEFAULT_LIMITS.codesPerEmailPerHour),
  SIGN_INS_PER_CLIENT_PER_HOUR: countSchema.default(DEFAULT_LIMITS.signInsPerClientPerHour),
});

/** An empty variable counts as unset. Errors omit values, which can hold passwords. */
function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
  throw new Error(["Invalid or missing environment variables:", ...lines].join("\n"));
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    log: { level: variables.LOG_LEVEL },
    limits: {
      ...DEFAULT_LIMITS,
      accountQuotaBytes: variables.ACCOUNT_QUOTA_MB * BYTES_PER_MEGABYTE,
      requestsPerMinute: variables.REQUESTS_PER_MINUTE,
      codesPerEmailPerHour: variables.CODES_PER_EMAIL_PER_HOUR,
      signInsPerClientPerHour: variables.SIGN_INS_PER_CLIENT_PER_HOUR,
    },
  };
}
