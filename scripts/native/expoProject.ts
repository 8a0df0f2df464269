import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { EXPO_ENVIRONMENT } from "../runExpo";

/** The workspaces from which an app is built. */
export const APP_WORKSPACES = ["frontend", "dev"];

interface AppleModules {
  readonly modules: { readonly modules: { readonly class: string }[] }[];
}

interface AndroidModules {
  readonly modules: {
    readonly projects?: {
      readonly sourceDir: string;
      readonly modules: { readonly classifier: string }[];
    }[];
  }[];
}

interface ReactNativeConfig {
  readonly dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

interface LinkedLibraries {
  /** The Swift and Kotlin classes of all Expo modules. */
  readonly moduleClasses: string[];
  /** The Gradle projects of all Expo and React Native libraries. */
  readonly androidDirectories: string[];
}

function runTool(workspaceDirectory: string, args: readonly string[]): string {
  return execFileSync("npx", ["--no", "--", ...args], {
    cwd: workspaceDirectory,
    encoding: "utf8",
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1" },
    stdio: "pipe",
  });
}

export function getLinkedLibraries(workspaceDirectory: string): LinkedLibraries {
  const runAutolinking = (command: string, platform: string): string =>
    runTool(workspaceDirectory, ["expo-modules-autolinking", command, "-p", platform, "--json"]);
  const apple: AppleModules = JSON.parse(runAutolinking("resolve", "apple"));
  const android: AndroidModules = JSON.parse(runAutolinking("resolve", "android"));
  const config: ReactNativeConfig = JSON.parse(runAutolinking("react-native-config", "android"));

  const expoProjects = android.modules.flatMap(({ projects }) => projects ?? []);
  const otherProjects = Object.values(config.dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return {
    moduleClasses: [
      ...apple.modules.flatMap(({ modules }) => modules.map((item) => item.class)),
      ...expoProjects.flatMap(({ modules }) => modules.map((item) => item.classifier)),
    ],
    androidDirectories: [...expoProjects, ...otherProjects].map(({ sourceDir }) => sourceDir),
  };
}

/** Prebuild rewrites package.json, so it runs on a temporary copy, which `inspect` receives. */
export async function withPrebuiltProject<Result>(
  workspace: string,
  inspect: (projectDirectory: string) => Promise<Result>,
): Promise<Result> {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), "roomrose-prebuild-"));
  try {
    for (const name of APP_WORKSPACES) {
      const excludedPaths = ["node_modules", "ios", "android", "dist"].map((item) =>
        path.join(name, item),
      );
      const filter = (source: string): boolean => !excludedPaths.includes(source);
      cpSync(name, path.join(copyDirectory, name), { recursive: true, filter });
    }
    for (const name of [".", ...APP_WORKSPACES]) {
      const target = path.resolve(name, "node_modules");
      if (existsSync(target)) symlinkSync(target, path.join(copyDirectory, name, "node_modules"));
    }
    const projectDirectory = path.join(copyDirectory, workspace);
    runTool(projectDirectory, ["expo", "prebuild", "--no-install"]);
    return await inspect(projectDirectory);
  } finally {
    rmSync(copyDirectory, { recursive: true });
  }
}
