import { build } from "esbuild";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";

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
  "worker-src blob:",
].join("; ");

async function bundleScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    // A page with an opaque origin, such as a file, cannot start a module worker.
    format: "iife",
    target: ["safari16.4", "chrome110"],
  });
  return outputFiles[0].text;
}

function createDataBlock(fileName: string, text: string): string {
  return `<script type="text/plain" id="${fileName}">${text}</script>`;
}

async function inlineResources(): Promise<string[]> {
  const blocks: string[] = [];
  for (const { directory, pattern } of PDFJS_RESOURCES) {
    const fileNames = await readdir(path.join(PDFJS_DIRECTORY, directory));
    for (const fileName of fileNames.filter((name) => pattern.test(name))) {
      const base64 = await readFile(path.join(PDFJS_DIRECTORY, directory, fileName), "base64");
      blocks.push(createDataBlock(fileName, base64));
    }
  }
  return blocks;
}

/** Builds frontend/webview into one self-contained HTML asset. */
export async function buildWorkerPage(): Promise<void> {
  const [pageScript, parserScript, pdfLibScript, pdfiumScript, pdfiumWasm, resourceBlocks] =
    await Promise.all([
      bundleScript(path.join(FRONTEND_DIRECTORY, "webview/index.ts")),
      bundleScript(path.join(FRONTEND_DIRECTORY, "webview/pdf/pdfjs.worker.ts")),
      bundleScript(path.join(FRONTEND_DIRECTORY, "webview/pdf/pdfLib.worker.ts")),
      bundleScript(path.join(FRONTEND_DIRECTORY, "webview/pdf/pdfium.worker.ts")),
      readFile(require.resolve("@embedpdf/pdfium/pdfium.wasm")),
      inlineResources(),
    ]);
  const html = [
    "<!doctype html>",
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    ...resourceBlocks,
    createDataBlock("pdfjs.worker.js", parserScript),
    createDataBlock("pdfLib.worker.js", pdfLibScript),
    createDataBlock("pdfium.worker.js", pdfiumScript),
    createDataBlock("pdfium.wasm.gz", gzipSync(pdfiumWasm).toString("base64")),
    `<script>${pageScript}</script>`,
  ].join("\n");
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, html);
}
