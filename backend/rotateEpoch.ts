import { parseDatabaseUrl } from "./config";
import { openDatabase } from "./persistence/database";
import { rotateEpochs } from "./persistence/maintenance";
import { migrateDatabase } from "./persistence/migrate";
import { reportFatalError } from "./processLifecycle";

async function main(): Promise<void> {
  const database = openDatabase(parseDatabaseUrl(process.env));
  try {
    await migrateDatabase(database);
    console.log(`Accounts given a new epoch: ${await rotateEpochs(database, new Date())}`);
  } finally {
    await database.$client.end();
  }
}

main().catch(reportFatalError);
