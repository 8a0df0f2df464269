import { createStore } from "zustand/vanilla";

/** The first two have not been asked for yet, and say how the system prompt will be answered. */
export type PermissionSetting = "willAllow" | "willRefuse" | "granted" | "blocked";

export interface SimulatorSettings {
  readonly device: "depth" | "ar" | "sensors";
  readonly camera: PermissionSetting;
  readonly location: PermissionSetting;
  readonly hasInterference: boolean;
  readonly cameraFault: "none" | "frozen" | "interrupted" | "noTracking" | "worldNotFound";
  /** While a camera is mounted, the phone follows a tour of the room. */
  readonly isTouring: boolean;
  /** Simulated seconds per real second. */
  readonly speed: number;
}

export const simulatorSettings = createStore<SimulatorSettings>(() => ({
  device: "depth",
  camera: "willAllow",
  location: "willAllow",
  hasInterference: false,
  cameraFault: "none",
  isTouring: true,
  speed: 1,
}));
