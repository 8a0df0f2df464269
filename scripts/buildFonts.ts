import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import subsetFont from "subset-font";
import { glob } from "tinyglobby";
import { GENERATED_ASSETS_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const FONT_SOURCES = {
  "Inter-Regular": "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "Inter-SemiBold": "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  "Inter-Bold": "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  "NotoSerifTC-Bold": "@expo-google-fonts/noto-serif-tc/700Bold/NotoSerifTC_700Bold.ttf",
};

/** Basic Latin through Latin Extended-A. Other text that users type falls back to system fonts. */
const LATIN_CHARACTERS = String.fromCodePoint(
  ...Array.from({ length: 0x180 }, (_, index) => index),
);

/** Collecting characters from the source keeps the subset complete as text is added. */
async function collectSourceCharacters(): Promise<string> {
  const filePaths = await glob("{core,frontend}/**/*.{ts,tsx,json}", {
    cwd: ROOT_DIRECTORY,
    absolute: true,
    ignore: ["**/{node_modules,dist,ios,android}/**", "**/*.test.*"],
  });
  const sources = await Promise.all(filePaths.map((filePath) => readFile(filePath, "utf8")));
  return [...new Set(sources.join(""))].join("");
}

export async function buildFonts(): Promise<void> {
  const characters = LATIN_CHARACTERS + (await collectSourceCharacters());
  for (const [name, modulePath] of Object.entries(FONT_SOURCES)) {
    const font = await readFile(require.resolve(modulePath));
    const subset = await subsetFont(font, characters, { targetFormat: "truetype" });
    await writeFile(path.join(GENERATED_ASSETS_DIRECTORY, `${name}.ttf`), subset);
  }
}
