import { getSum } from "@roomrose/core/math/statistics";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { globSync } from "tinyglobby";
import { ROOT_DIRECTORY } from "./paths";
import { runExpo } from "./runExpo";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "frontend/dist");
/** Source map paths are relative to the repository root, with a leading slash. */
const PRODUCTION_ENTRY = "/frontend/index.tsx";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench|\w+\/testing)\//;

function findOutputFiles(pattern: string): string[] {
  return globSync(pattern, { cwd: OUTPUT_DIRECTORY, absolute: true });
}

function assertProductionSources(platform: string): void {
  const [mapPath] = findOutputFiles(`_expo/static/js/${platform}/index-*.map`);
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] };
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`${mapPath} does not list ${PRODUCTION_ENTRY}, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
}

function getTotalMegabytes(pattern: string): string {
  const byteCount = getSum(findOutputFiles(pattern).map((file) => statSync(file).size));
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

// The native build compiles the bytecode, and hermesc has no Linux Arm binary.
runExpo("frontend", [
  "export",
  "--no-bytecode",
  "--source-maps",
  ...PLATFORMS.flatMap((name) => ["--platform", name]),
]);
for (const platform of PLATFORMS) {
  assertProductionSources(platform);
  console.log(`${platform} bundle: ${getTotalMegabytes(`_expo/static/js/${platform}/*.js`)}`);
}
console.log(`assets: ${getTotalMegabytes("assets/**")}`);
