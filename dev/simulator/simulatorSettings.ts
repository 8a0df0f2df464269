import { createDevStore } from "../createDevStore";

export const DEVICES = ["depth", "ar", "sensors"] as const;
/** The first two have not been asked for yet, and say how the system prompt will be answered. */
export const PERMISSION_SETTINGS = ["willAllow", "willRefuse", "granted", "blocked"] as const;
export const CAMERA_FAULTS = [
  "none",
  "frozen",
  "interrupted",
  "noTracking",
  "worldNotFound",
] as const;

export interface SimulatorSettings {
  readonly device: (typeof DEVICES)[number];
  readonly camera: (typeof PERMISSION_SETTINGS)[number];
  readonly location: (typeof PERMISSION_SETTINGS)[number];
  readonly hasInterference: boolean;
  readonly cameraFault: (typeof CAMERA_FAULTS)[number];
  /** While a camera is mounted, the phone tours the room until it is steered. */
  readonly isTouring: boolean;
  /** Simulated seconds per real second. At 0, only a test advances the clock. */
  readonly speed: number;
}

export const simulatorSettings = createDevStore<SimulatorSettings>("simulator", {
  device: "depth",
  camera: "willAllow",
  location: "willAllow",
  hasInterference: false,
  cameraFault: "none",
  isTouring: true,
  speed: 1,
});
