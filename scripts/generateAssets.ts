import { mkdirSync } from "node:fs";
import { buildFonts } from "./buildFonts";
import { buildWorkerPage } from "./buildWorkerPage";
import { GENERATED_ASSETS_DIRECTORY } from "./paths";

mkdirSync(GENERATED_ASSETS_DIRECTORY, { recursive: true });
void Promise.all([buildFonts(), buildWorkerPage()]);
