import type { PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import { AppState, Linking } from "react-native";
import type { PermissionName, Permissions, PermissionStatus } from "./permissions";

function convertResponse({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  return convertResponse(
    name === "camera"
      ? await Camera.getCameraPermissionsAsync()
      : await Location.getForegroundPermissionsAsync(),
  );
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  return convertResponse(
    name === "camera"
      ? await Camera.requestCameraPermissionsAsync()
      : await Location.requestForegroundPermissionsAsync(),
  );
}

/** Neither platform reports a change made in Settings, so every return to the app counts as one. */
function watchChanges(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export const expoPermissions: Permissions = {
  getStatus,
  request: requestPermission,
  openSettings: () => Linking.openSettings(),
  watchChanges,
};
