import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { createPrintServer } from "../../dev/print/printServer";
import { ROOT_DIRECTORY } from "../../scripts/paths";
import { runExpo } from "../../scripts/runExpo";

async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/**
 * Serves an optimised build of the dev app at APP_URL, and the print server at PRINT_URL.
 * Returns a function that stops both.
 * SKIP_BUILD=1 reuses the previous build.
 */
export async function startAppServer(): Promise<() => void> {
  if (!process.env.SKIP_BUILD) {
    execSync("npm run --silent generate", { cwd: ROOT_DIRECTORY, stdio: "inherit" });
    runExpo("dev", ["export", "--platform", "web"]);
  }
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, "dev/dist"), { dotfiles: true }));
  process.env.APP_URL = await listenOnFreePort(server);
  const printServer = createPrintServer();
  process.env.PRINT_URL = await listenOnFreePort(printServer);
  return () => {
    printServer.close();
    server.close();
  };
}
