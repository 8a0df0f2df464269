import { mergeCapturedRooms } from "@roomrose/core/scan/roomplan/mergeCapturedRooms";
import type { ArCameraHandle } from "./scanner";

/** Keeps a room across captures: RoomPlan starts empty after an error, and after finishing. */
export class RoomRecorder {
  /** Everything captured so far, in RoomPlan's format. */
  json: string | null = null;
  private earlierJson: string | null = null;
  private hasCaptureEnded = false;

  /** Returns the whole room. */
  addUpdate(captureJson: string): string {
    if (this.hasCaptureEnded) this.earlierJson = this.json;
    this.hasCaptureEnded = false;
    this.json = this.earlierJson ? mergeCapturedRooms(this.earlierJson, captureJson) : captureJson;
    return this.json;
  }

  markCaptureEnded(): void {
    this.hasCaptureEnded = true;
  }

  /** Resolves to the refined room, or to the last update when the platform cannot refine it. */
  async finishCapture(camera: ArCameraHandle | null): Promise<string | null> {
    try {
      if (camera) this.addUpdate(await camera.finishRoom());
    } catch (error) {
      console.warn("finishRoom failed; using the last live room", error);
    }
    this.markCaptureEnded();
    return this.json;
  }
}
