import { closeOnSignals, reportFatalError } from "@roomrose/backend/processLifecycle";
import { createDevSettings, DEV_ADDRESS } from "../devSettings";
import { buildMemoryServer } from "./buildMemoryServer";

async function main(): Promise<void> {
  const server = await buildMemoryServer(createDevSettings(console.log));
  await server.listen(DEV_ADDRESS);
  closeOnSignals(server);
  console.log(`In-memory API ready: http://localhost:${DEV_ADDRESS.port}/docs`);
}

main().catch(reportFatalError);
