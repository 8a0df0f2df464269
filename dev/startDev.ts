import concurrently from "concurrently";
import { networkInterfaces } from "node:os";
import { EXPO_ENVIRONMENT } from "../scripts/runExpo";

const APP_PORT = 8081;

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === "IPv4" && !network.internal)?.address;

console.log(`
Roomrose is starting. The first page load compiles the app and takes a minute.
  Browser: http://localhost:${APP_PORT}
  Phone:   open exp://${lanAddress ?? "<this computer's address>"}:${APP_PORT} in Expo Go, on the same network.
           Depth and AR scans need a development build: see docs/phones.md.
`);

// The processes are independent: without the API, everything except sync still works.
concurrently([
  { name: "app", command: `expo start --port ${APP_PORT}`, cwd: __dirname, env: EXPO_ENVIRONMENT },
  { name: "api", command: "tsx watch --clear-screen=false server/index.ts", cwd: __dirname },
  { name: "pdf", command: "tsx print/index.ts", cwd: __dirname },
]).result.catch(() => {
  process.exitCode = 1;
});
