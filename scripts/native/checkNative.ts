import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { APP_WORKSPACES, getLinkedLibraries, withPrebuiltProject } from "./expoProject";
import { findSyntaxErrors, type NativeLanguage } from "./findSyntaxErrors";
import { EXPECTED_PERMISSIONS, readAndroidPermissions, readIosPermissions } from "./permissions";

const MODULE_DIRECTORY = "frontend/modules/room-scanner";
const MODULE_CLASSES = ["RoomScannerModule", "app.roomrose.scanner.RoomScannerModule"];

function reportResult(description: string, problems: readonly string[]): void {
  console.log(`${problems.length === 0 ? "ok  " : "FAIL"} ${description}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

function findAbsent(items: readonly string[], list: readonly string[], prefix: string): string[] {
  return items.filter((item) => !list.includes(item)).map((item) => `${prefix} ${item}`);
}

function checkSyntax(language: NativeLanguage, extension: string): void {
  const filePaths = readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(MODULE_DIRECTORY, fileName));
  const problems = filePaths.flatMap((filePath) =>
    findSyntaxErrors(language, readFileSync(filePath, "utf8")).map((line) => `${filePath}:${line}`),
  );
  if (filePaths.length === 0) problems.push(`no ${extension} file in ${MODULE_DIRECTORY}`);
  reportResult(`${filePaths.length} ${language} files parse`, problems);
}

async function checkWorkspace(workspace: string): Promise<void> {
  const { moduleClasses, androidDirectories } = getLinkedLibraries(workspace);
  reportResult(
    `${workspace}: autolinking links the module on iOS and Android`,
    findAbsent(MODULE_CLASSES, moduleClasses, "missing"),
  );

  const permissions = await withPrebuiltProject(workspace, async (projectDirectory) => [
    ...readIosPermissions(projectDirectory),
    ...(await readAndroidPermissions(projectDirectory, androidDirectories)),
  ]);
  reportResult(`${workspace}: prebuild asks for exactly the expected permissions`, [
    ...findAbsent(permissions, EXPECTED_PERMISSIONS, "unexpected"),
    ...findAbsent(EXPECTED_PERMISSIONS, permissions, "missing"),
  ]);
}

async function checkNative(): Promise<void> {
  checkSyntax("swift", ".swift");
  checkSyntax("kotlin", ".kt");
  for (const workspace of APP_WORKSPACES) await checkWorkspace(workspace);
}

void checkNative();
