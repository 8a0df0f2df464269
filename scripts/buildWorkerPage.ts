import { build } from "esbuild";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

const FRONTEND_DIRECTORY = path.join(__dirname, "../frontend");
const OUTPUT_PATH = path.join(FRONTEND_DIRECTORY, "assets/generated/workerPage.html");
const PDFJS_DIRECTORY = path.dirname(require.resolve("pdfjs-dist/package.json"));

/** What PDF.js would otherwise fetch: CJK character maps, the standard fonts and image decoders. */
const PDFJS_RESOURCES = [
  { directory: "cmaps", pattern: /\.bcmap$/ },
  { directory: "standard_fonts", pattern: /\.(pfb|ttf)$/ },
  { directory: "wasm", pattern: /^(jbig2|openjpeg)\.wasm$/ },
];

/** The page opens untrusted files, so it may not use the network at all. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  "font-src data:",
].join("; ");

async function bundleScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(FRONTEND_DIRECTORY, "webview/index.ts")],
    bundle: true,
    minify: true,
    write: false,
    format: "esm",
    target: ["safari16.4", "chrome110"],
  });
  return outputFiles[0].text;
}

async function createDataBlocks(): Promise<string[]> {
  const blocks: string[] = [];
  for (const { directory, pattern } of PDFJS_RESOURCES) {
    const fileNames = await readdir(path.join(PDFJS_DIRECTORY, directory));
    for (const fileName of fileNames.filter((name) => pattern.test(name))) {
      const base64 = await readFile(path.join(PDFJS_DIRECTORY, directory, fileName), "base64");
      blocks.push(`<script type="text/plain" id="${fileName}">${base64}</script>`);
    }
  }
  return blocks;
}

/** Builds frontend/webview into one self-contained HTML asset. */
export async function buildWorkerPage(): Promise<void> {
  const [script, dataBlocks] = await Promise.all([bundleScript(), createDataBlocks()]);
  const html = [
    "<!doctype html>",
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    ...dataBlocks,
    `<script type="module">${script}</script>`,
  ].join("\n");
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, html);
}
