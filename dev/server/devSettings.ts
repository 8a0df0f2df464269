import cors from "@fastify/cors";
import { DEFAULT_LIMITS } from "@roomrose/backend/domain/limits";
import type { ServerSettings } from "@roomrose/backend/presentation/buildServer";
import { Outbox } from "./outbox";
import { DEV_API_PORT, OUTBOX_PATH } from "./devApi";

/** All interfaces, like Metro, so that a phone on the same network can connect. */
export const DEV_ADDRESS = { host: "0.0.0.0", port: DEV_API_PORT };

/** The browser build, served from this machine or from a private network address. */
const LOCAL_ORIGIN = /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+):\d+$/;

/** Replaces SMTP with the outbox, and lets a browser call the API. */
export function createDevSettings(printLine: (line: string) => void): ServerSettings {
  const outbox = new Outbox(printLine);
  return {
    mailer: outbox,
    limits: { ...DEFAULT_LIMITS, codesPerEmailPerHour: 100, signInsPerClientPerHour: 1000 },
    log: { level: "warn" },
    async extend(server) {
      await server.register(cors, {
        origin: LOCAL_ORIGIN,
        methods: ["GET", "POST", "PUT", "DELETE"],
        exposedHeaders: ["retry-after"],
        maxAge: 600,
      });
      server.get(OUTBOX_PATH, { schema: { hide: true } }, () => outbox.entries);
    },
  };
}
