import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from "@roomrose/frontend/lib/compass/permissions";
import { simulatorSettings } from "./simulatorSettings";

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const setting = simulatorSettings.getState()[name];
  return setting === "granted" || setting === "blocked" ? setting : "undetermined";
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  const setting = simulatorSettings.getState()[name];
  const status = setting === "willAllow" || setting === "granted" ? "granted" : "blocked";
  simulatorSettings.setState({ [name]: status });
  return status;
}

/** Simulates a visit to Settings that allows the camera or, if it is allowed, location. */
async function openSettings(): Promise<void> {
  const name = simulatorSettings.getState().camera === "granted" ? "location" : "camera";
  simulatorSettings.setState({ [name]: "granted" });
}

function watchChanges(listener: () => void): () => void {
  return simulatorSettings.subscribe(({ camera, location }, previous) => {
    if (camera !== previous.camera || location !== previous.location) listener();
  });
}

export const simulatedPermissions: Permissions = {
  getStatus,
  request: requestPermission,
  openSettings,
  watchChanges,
};
