import type { ArFrame, Vector3 } from "@roomrose/core/scan/frame";
import type { ComponentType, Ref } from "react";

export interface ScannerCapabilities {
  /** `installable` means that `requestInstall` can make AR available. */
  readonly ar: "available" | "installable" | "unavailable";
  /** True where RoomPlan runs: LiDAR on iOS 17 or later. */
  readonly hasRoomCapture: boolean;
  readonly hasWorldMaps: boolean;
}

export const SENSORS_ONLY: ScannerCapabilities = {
  ar: "unavailable",
  hasRoomCapture: false,
  hasWorldMaps: false,
};

/** RoomPlan's coaching instructions. */
export type CaptureInstruction =
  "normal" | "moveCloseToWall" | "moveAwayFromWall" | "slowDown" | "turnOnLight" | "lowTexture";

export type ScannerErrorCode =
  "cameraUnavailable" | "deviceTooHot" | "sceneTooLarge" | "trackingFailed" | "unknown";

export type ScannerStatus =
  | { readonly type: "instruction"; readonly instruction: CaptureInstruction }
  | { readonly type: "interrupted" }
  | { readonly type: "resumed" }
  | { readonly type: "error"; readonly code: ScannerErrorCode };

export interface ArCameraHandle {
  /** The surface at a view position, or null. `x` and `y` run from 0 to 1, from the top left. */
  raycast(x: number, y: number): Promise<Vector3 | null>;
  /** Ends room capture, keeps tracking, and resolves to RoomPlan's JSON, unmodified. */
  finishRoom(): Promise<string>;
  /** The archived world map. Rejects when there is none. */
  saveWorldMap(): Promise<Uint8Array<ArrayBuffer>>;
  /**
   * Restarts the camera without resetting world coordinates. In `room` mode, also starts a new
   * capture if the last one ended through `finishRoom` or an error.
   */
  restart(): Promise<void>;
}

export interface ArCameraProps {
  readonly ref?: Ref<ArCameraHandle>;
  /** `room` runs room capture on top of tracking. Read once, on mount. */
  readonly mode: "room" | "track";
  /** A file holding `saveWorldMap`'s bytes. Tracking is not `normal` until that world is found. */
  readonly worldMapUri?: string;
  /** About 30 Hz. */
  readonly onFrame: (frame: ArFrame) => void;
  /** About 2 Hz in `room` mode: the room so far, as RoomPlan's JSON. */
  readonly onRoom?: (json: string) => void;
  readonly onStatus: (status: ScannerStatus) => void;
}

export interface PlainCameraProps {
  readonly onError: () => void;
}

/**
 * Both cameras fill their parent, start on mount and release the camera on unmount. They cannot
 * share the camera, so at most one may be mounted.
 */
export interface Scanner {
  getCapabilities(): Promise<ScannerCapabilities>;
  /** Asks the user to install the platform's AR service. Resolves to true once AR is available. */
  requestInstall(): Promise<boolean>;
  readonly ArCamera: ComponentType<ArCameraProps>;
  /** The rear camera's picture, without tracking. */
  readonly PlainCamera: ComponentType<PlainCameraProps>;
}
