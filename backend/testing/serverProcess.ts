import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

const MAIN_PATH = path.join(__dirname, "../main.ts");

export interface ServerProcess {
  readonly origin: string;
  readonly child: ChildProcessWithoutNullStreams;
  /** Resolves to the exit code, or to null when `signal` ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Rejects with the error output if the process exits before it listens. */
function waitForOrigin(child: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let errorOutput = "";
    child.stderr.on("data", (data: Buffer) => (errorOutput += data));
    child.on("close", (exitCode) => reject(new Error(`Exit code ${exitCode}: ${errorOutput}`)));
    child.stdout.on("data", function findOrigin(data: Buffer) {
      const origin = /listening at (http:[^"]+)/.exec(data.toString())?.[1];
      if (!origin) return;
      child.stdout.off("data", findOrigin).resume();
      resolve(origin);
    });
  });
}

/** Runs the production entry on a free loopback port, with only the given variables set. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = ["--import", "tsx", MAIN_PATH],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { NODE_ENV: "production", PORT: "0", ...environment },
  });
  const exited = once(child, "exit");
  return {
    origin: await waitForOrigin(child),
    child,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
