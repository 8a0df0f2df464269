import { buildSync } from "esbuild";
import { dependencies } from "./package.json";

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ["main.ts", "rotateEpoch.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  sourcemap: true,
  // The core workspace is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== "@roomrose/core"),
  logLevel: "warning",
});
