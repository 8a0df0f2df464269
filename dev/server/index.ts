import { parseDatabaseUrl } from "@roomrose/backend/config";
import { closeOnSignals, describeError } from "@roomrose/backend/processLifecycle";
import { startServer } from "@roomrose/backend/startServer";
import { createDatabaseIfMissing } from "./createDatabaseIfMissing";
import { createDevSettings, DEV_ADDRESS } from "./devSettings";

const DEFAULT_DATABASE_URL = "postgres://127.0.0.1:5432/roomrose_dev";

async function main(): Promise<void> {
  const databaseUrl = parseDatabaseUrl({
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  await createDatabaseIfMissing(databaseUrl);
  const settings = createDevSettings(console.log);
  closeOnSignals(await startServer({ ...settings, ...DEV_ADDRESS, databaseUrl }));
  console.log(`API ready: http://localhost:${DEV_ADDRESS.port}/docs`);
}

main().catch((error: unknown) => {
  console.error(`The API did not start: ${describeError(error)}
Everything except sign-in and sync works without it.
It needs port ${DEV_ADDRESS.port} and a PostgreSQL role that may create its database, for example:
  DATABASE_URL=postgres://user:password@127.0.0.1:5432/roomrose_dev npm run dev`);
  process.exitCode = 1;
});
