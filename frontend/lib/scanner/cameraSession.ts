import type { Point } from "@roomrose/core/geometry/point";
import type { Size } from "@roomrose/core/geometry/size";
import type { NorthEstimate } from "@roomrose/core/north/northEstimate";
import type { SensorSample } from "@roomrose/core/north/sensorSample";
import { NorthTracker, type TrackingFault } from "@roomrose/core/north/tracking/northTracker";
import type { ArFrame, TrackingState } from "@roomrose/core/scan/frame";
import { STANDING_FLOOR_HEIGHT } from "@roomrose/core/scan/standingPose";
import {
  createArView,
  createStandingView,
  type TrackedView,
} from "@roomrose/core/scan/trackedView";
import { createStore } from "zustand/vanilla";
import type { Compass } from "../compass/compass";
import type {
  ArCameraHandle,
  CaptureInstruction,
  ScannerErrorCode,
  ScannerStatus,
} from "./scanner";

export type PoseSource = "camera" | "sensors";

/** Floor coordinates turned clockwise about `pivot` at `startMs`; earlier points must follow. */
type DriftListener = (rotationDeg: number, pivot: Point, startMs: number) => void;

export interface CameraState {
  /** Changes with every frame. Null while the pose is unknown. */
  readonly view: TrackedView | null;
  readonly estimate: NorthEstimate | null;
  readonly tracking: TrackingState;
  readonly instruction: CaptureInstruction;
  readonly error: ScannerErrorCode | null;
  readonly stall: "interrupted" | "frozen" | null;
  /** True when the pose or the floor has been unknown for `TRACKING_TIMEOUT_MS`. */
  readonly hasTimedOut: boolean;
  readonly notice: "restored" | "drifted" | null;
}

const TRACKING_TIMEOUT_MS = 15_000;
const NOTICE_DURATION_MS = 5000;

/** Joins one camera's frames with the sensors, and repairs drift and frozen frames. */
export class CameraSession {
  readonly store = createStore<CameraState>(() => ({
    view: null,
    estimate: null,
    tracking: "initializing",
    instruction: "normal",
    error: null,
    stall: null,
    hasTimedOut: false,
    notice: null,
  }));
  /** Null without AR. */
  camera: ArCameraHandle | null = null;
  /** The latest view's floor height. It outlasts a loss of tracking. */
  floorHeight = STANDING_FLOOR_HEIGHT;
  /** The latest sensor sample's timestamp. */
  timeMs = 0;

  private readonly tracker: NorthTracker;
  private readonly driftListeners = new Set<DriftListener>();
  private size: Size | null = null;
  private frameTimestampMs: number | null = null;
  private trackingTimer: ReturnType<typeof setTimeout> | undefined;
  private noticeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly poseSource: PoseSource,
    private readonly isAutoRepairEnabled: boolean,
  ) {
    this.tracker = new NorthTracker({
      poseSource,
      isAutoRepairEnabled,
      onFault: (fault) => this.handleFault(fault),
    });
  }

  /** Returns the function that stops the session. */
  start(compass: Compass): () => void {
    this.startTrackingTimer();
    const stopSensors = compass.watchSensors((sample) => this.handleSample(sample));
    return () => {
      stopSensors();
      clearTimeout(this.trackingTimer);
      clearTimeout(this.noticeTimer);
    };
  }

  setCamera(camera: ArCameraHandle | null): void {
    this.camera = camera;
  }

  setViewSize(size: Size): void {
    this.size = size;
  }

  watchDrift(listener: DriftListener): () => void {
    this.driftListeners.add(listener);
    return () => this.driftListeners.delete(listener);
  }

  async restartCamera(): Promise<void> {
    this.store.setState({ error: null });
    try {
      await this.camera?.restart();
    } catch (error) {
      console.warn("Failed to restart the camera", error);
      this.store.setState({ error: "unknown" });
    }
  }

  handleFrame(frame: ArFrame): void {
    this.tracker.addFrame(frame);
    const { stall } = this.store.getState();
    if (stall === "interrupted" || frame.timestampMs === this.frameTimestampMs) return;
    this.frameTimestampMs = frame.timestampMs;
    if (stall === "frozen") {
      this.store.setState({ stall: null });
      this.showNotice("restored");
    }
    const view = this.size && frame.tracking === "normal" ? createArView(frame, this.size) : null;
    this.publishView(view, frame.tracking);
  }

  handleStatus(status: ScannerStatus): void {
    switch (status.type) {
      case "instruction":
        return this.store.setState({ instruction: status.instruction });
      case "error":
        return this.store.setState({ error: status.code });
      case "interrupted":
        return this.store.setState({ stall: "interrupted", view: null });
      case "resumed":
        this.startTrackingTimer();
        return this.store.setState({ stall: null, hasTimedOut: false });
    }
  }

  private handleSample(sample: SensorSample): void {
    this.timeMs = sample.timestampMs;
    this.tracker.addSensorSample(sample);
    const orientation = this.poseSource === "sensors" ? this.tracker.getOrientation() : null;
    if (orientation && this.size) {
      this.publishView(createStandingView(orientation, this.size), "normal");
    }
  }

  private publishView(view: TrackedView | null, tracking: TrackingState): void {
    const isReady = view?.isFloorPending === false;
    const wasReady = this.store.getState().view?.isFloorPending === false;
    if (isReady) clearTimeout(this.trackingTimer);
    else if (wasReady) this.startTrackingTimer();
    this.floorHeight = view?.floorHeight ?? this.floorHeight;
    this.store.setState(({ hasTimedOut }) => ({
      view,
      tracking,
      estimate: this.tracker.getEstimate(),
      hasTimedOut: hasTimedOut && !isReady,
    }));
  }

  private handleFault(fault: TrackingFault): void {
    if (fault.type === "drift") {
      this.showNotice(this.isAutoRepairEnabled ? "restored" : "drifted");
      if (!this.isAutoRepairEnabled) return;
      this.store.setState({ estimate: this.tracker.getEstimate() });
      this.driftListeners.forEach((listener) =>
        listener(fault.rotationDeg, fault.pivot, this.timeMs - fault.ageMs),
      );
      return;
    }
    // Frames also stop during an interruption and after an error, which have their own messages.
    const { stall, error } = this.store.getState();
    this.store.setState({ view: null, stall: stall ?? "frozen" });
    if (this.isAutoRepairEnabled && stall !== "interrupted" && !error) void this.restartCamera();
  }

  private startTrackingTimer(): void {
    clearTimeout(this.trackingTimer);
    this.trackingTimer = setTimeout(
      () => this.store.setState({ hasTimedOut: true }),
      TRACKING_TIMEOUT_MS,
    );
  }

  private showNotice(notice: CameraState["notice"]): void {
    this.store.setState({ notice });
    clearTimeout(this.noticeTimer);
    this.noticeTimer = setTimeout(() => this.store.setState({ notice: null }), NOTICE_DURATION_MS);
  }
}
