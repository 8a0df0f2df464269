import { addPoints } from "@roomrose/core/geometry/point";
import type { Size } from "@roomrose/core/geometry/size";
import {
  createViewProjection,
  getRayPoint,
  getViewRay,
  intersectFloor,
} from "@roomrose/core/scan/camera";
import {
  convertPlanToFloor,
  rotateAnchor,
  toWorldPoint,
  type PlanAnchor,
} from "@roomrose/core/scan/floor";
import type { ArFrame, TrackingState, Vector3 } from "@roomrose/core/scan/frame";
import { createSurface, findSurfaceHit } from "@roomrose/core/scan/surfaces";
import type { ArCameraHandle, ArCameraProps } from "@roomrose/frontend/lib/scanner/scanner";
import { ROOM_WALLS } from "../room/roomLayout";
import { simulatorSettings } from "../simulatorSettings";
import { POSITION_NOISE_M, RoomCapture } from "./roomCapture";
import type { PhoneStep, SimulatedPhone } from "./simulatedPhone";
import { getStancePose, PHONE_HEIGHT_M } from "./stance";

export interface ArSessionOptions extends Omit<ArCameraProps, "ref"> {
  readonly getSize: () => Size;
}

const STARTUP_STEPS = 20;
const ROOM_UPDATE_STEPS = 15;

/** Sends the native module's events for the simulated phone. */
export class SimulatedArSession implements ArCameraHandle {
  /** Places the room, as a plan, in this session's world. The world starts at the phone. */
  private anchor: PlanAnchor;
  private frame: ArFrame | null = null;
  private capture: RoomCapture | null = null;
  private roomJson: string | null = null;
  private stepCount = 0;
  private hasLoadedWorld = false;
  private isInterrupted = false;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly options: ArSessionOptions,
  ) {
    const { yawDeg, body } = phone.stance;
    this.anchor = { rotationDeg: yawDeg, offset: body, floorHeight: -PHONE_HEIGHT_M };
  }

  /** Returns the function that stops the session. */
  start(): () => void {
    void this.restart();
    if (this.options.worldMapUri) {
      this.loadWorldMap(this.options.worldMapUri).catch(() =>
        this.options.onStatus({ type: "error", code: "trackingFailed" }),
      );
    }
    return this.phone.watchSteps("camera", (step) => this.sendEvents(step));
  }

  isLoadingWorld(): boolean {
    return Boolean(this.options.worldMapUri) && !this.hasLoadedWorld;
  }

  /** Rotates the world clockwise about the user, with no real motion. */
  jumpTracking(rotationDeg: number): void {
    const pivot = convertPlanToFloor(this.phone.stance.body, this.anchor);
    this.anchor = rotateAnchor(this.anchor, rotationDeg, pivot);
  }

  async raycast(x: number, y: number): Promise<Vector3 | null> {
    if (this.frame?.tracking !== "normal") return null;
    const { anchor } = this;
    const ray = getViewRay({ ...this.frame, width: 1, height: 1 }, { x, y });
    const walls = ROOM_WALLS.map(({ segment: [start, end] }) =>
      createSurface(
        "wall",
        [convertPlanToFloor(start, anchor), convertPlanToFloor(end, anchor)],
        anchor.floorHeight,
      ),
    );
    const wallHit = findSurfaceHit(ray, walls);
    const wallPoint = wallHit && getRayPoint(ray, wallHit.depth);
    if (wallPoint && wallPoint[1] >= anchor.floorHeight) return wallPoint;
    const floorPoint = intersectFloor(ray, anchor.floorHeight);
    return floorPoint && toWorldPoint(floorPoint, anchor.floorHeight);
  }

  async finishRoom(): Promise<string> {
    this.roomJson = this.capture?.toJson(this.anchor) ?? this.roomJson;
    this.capture = null;
    if (!this.roomJson) throw new Error("finishRoom requires mode 'room'");
    return this.roomJson;
  }

  async saveWorldMap(): Promise<Uint8Array<ArrayBuffer>> {
    return new TextEncoder().encode(JSON.stringify(this.anchor));
  }

  async restart(): Promise<void> {
    if (this.options.mode === "room") this.capture ??= new RoomCapture();
    if (simulatorSettings.getState().cameraFault === "frozen") {
      simulatorSettings.setState({ cameraFault: "none" });
    }
  }

  private async loadWorldMap(uri: string): Promise<void> {
    const response = await fetch(uri);
    this.anchor = (await response.json()) as PlanAnchor;
    this.hasLoadedWorld = true;
  }

  private sendEvents(step: PhoneStep): void {
    const { cameraFault } = simulatorSettings.getState();
    if (this.isInterrupted !== (cameraFault === "interrupted")) {
      this.isInterrupted = !this.isInterrupted;
      this.options.onStatus({ type: this.isInterrupted ? "interrupted" : "resumed" });
    }
    const isStalled = this.isInterrupted || cameraFault === "frozen";
    if (!isStalled) {
      this.stepCount += 1;
      this.frame = this.createFrame(step);
    }
    if (this.frame) this.options.onFrame(this.frame);

    if (isStalled || !this.capture || this.frame?.tracking !== "normal") return;
    this.capture.observeFrom(step.stance);
    if (this.stepCount % ROOM_UPDATE_STEPS === 0) {
      this.options.onRoom?.(this.capture.toJson(this.anchor));
    }
  }

  private getTrackingState(): TrackingState {
    const { cameraFault } = simulatorSettings.getState();
    if (this.stepCount < STARTUP_STEPS || cameraFault === "noTracking") return "initializing";
    const isWorldFound = this.hasLoadedWorld && cameraFault !== "worldNotFound";
    return this.options.worldMapUri && !isWorldFound ? "relocalizing" : "normal";
  }

  private createFrame({ timeMs, stance }: PhoneStep): ArFrame {
    const { anchor } = this;
    // Tracking error wanders slowly. A sine wave's standard deviation is its amplitude over √2.
    const amplitude = POSITION_NOISE_M * Math.SQRT2;
    const error = { x: amplitude * Math.sin(timeMs / 830), y: amplitude * Math.sin(timeMs / 1190) };
    const pose = getStancePose(
      {
        ...stance,
        body: addPoints(convertPlanToFloor(stance.body, anchor), error),
        yawDeg: stance.yawDeg - anchor.rotationDeg,
      },
      anchor.floorHeight,
    );
    const tracking = this.getTrackingState();
    return {
      ...pose,
      timestampMs: timeMs,
      viewProjection: createViewProjection(pose, this.options.getSize()),
      tracking,
      floorHeight: tracking === "normal" ? anchor.floorHeight : null,
    };
  }
}
