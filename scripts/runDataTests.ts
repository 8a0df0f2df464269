import { execSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const dataDirectory = process.argv[2];
if (!dataDirectory || !existsSync(dataDirectory)) {
  console.error("Usage: npm run test:data -- DIR, where DIR is an existing data directory");
  process.exit(2);
}

const options = {
  stdio: "inherit",
  env: { ...process.env, DATA_DIR: path.resolve(dataDirectory) },
} as const;
execSync("jest --selectProjects data", options);
execSync("playwright test --project=data", options);
