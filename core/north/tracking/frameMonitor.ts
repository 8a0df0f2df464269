import type { ArFrame, DevicePose } from "../../scan/frame";

const FROZEN_TIMEOUT_MS = 1000;
/** A camera that is still frozen after a restart is reported again at this interval. */
const FROZEN_REPEAT_MS = 5000;

export type TrackedFrame = Pick<ArFrame, "timestampMs" | "position" | "orientation" | "tracking">;

/** Returns each valid camera pose once, and times how long the camera has been stalled. */
export class FrameMonitor {
  private frameTimestampMs: number | null = null;
  private pose: DevicePose | null = null;
  private frozenAtMs = Infinity;

  addFrame(frame: TrackedFrame, timeMs: number): void {
    if (frame.timestampMs === this.frameTimestampMs) return;
    this.frameTimestampMs = frame.timestampMs;
    this.pose = frame.tracking === "normal" ? frame : null;
    this.frozenAtMs = timeMs + FROZEN_TIMEOUT_MS;
  }

  /** The pose that has arrived since the last call, or null. */
  takePose(): DevicePose | null {
    const { pose } = this;
    this.pose = null;
    return pose;
  }

  /** True when a frozen frame is due to be reported. */
  takeFreeze(timeMs: number): boolean {
    if (timeMs <= this.frozenAtMs) return false;
    this.frozenAtMs = timeMs + FROZEN_REPEAT_MS;
    return true;
  }
}
