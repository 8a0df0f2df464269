import { execFileSync } from "node:child_process";
import path from "node:path";
import { ROOT_DIRECTORY } from "./paths";

/** The project uses no Expo account, so the CLI has no reason to contact Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function runExpo(workspace: "frontend" | "dev", args: readonly string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ["ignore", "pipe", "inherit"],
    encoding: "utf8",
  });
}
