import { AndroidConfig, IOSConfig } from "expo/config-plugins";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** docs/phones.md says what each one is for. */
export const EXPECTED_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.HIGH_SAMPLING_RATE_SENSORS",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

export function readIosPermissions(projectDirectory: string): string[] {
  const infoPlist = readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), "utf8");
  return infoPlist.match(/NS\w+UsageDescription|UIBackgroundModes/g) ?? [];
}

/** As Gradle merges them: those of the app and its libraries, less those that the app removes. */
export async function readAndroidPermissions(
  projectDirectory: string,
  libraryDirectories: readonly string[],
): Promise<string[]> {
  const manifests = await Promise.all(
    [path.join(projectDirectory, "android/app"), ...libraryDirectories]
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const permissions = new Set(entries.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of entries) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
  }
  return [...permissions];
}
