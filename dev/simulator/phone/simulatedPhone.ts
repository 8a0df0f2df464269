import { simulatorSettings } from "../simulatorSettings";
import { moveTowards, type Stance } from "./stance";
import { INITIAL_STANCE, type Waypoint } from "./tours";

export const STEP_MS = 1000 / 30;
/** A busy or hidden tab drops simulated time instead of emitting a long burst of steps. */
const MAX_CATCH_UP_MS = 250;

export interface PhoneStep {
  readonly timeMs: number;
  readonly stance: Stance;
  readonly previousStance: Stance;
}

type StepListener = (step: PhoneStep) => void;

/** The phone's true motion, in room coordinates. Its clock runs only while something listens. */
export class SimulatedPhone {
  stance = INITIAL_STANCE;
  timeMs = 0;
  private target = INITIAL_STANCE;
  private tour: readonly Waypoint[] = [];
  private waypointIndex = 0;
  private pausedMs = 0;
  private isSteered = false;
  private timer: ReturnType<typeof setInterval> | undefined;
  private readonly listeners = {
    camera: new Set<StepListener>(),
    sensors: new Set<StepListener>(),
  };

  /** In each step, camera listeners run before sensor listeners. Returns the unsubscribe. */
  watchSteps(channel: "camera" | "sensors", listener: StepListener): () => void {
    this.listeners[channel].add(listener);
    this.timer ??= this.startClock();
    return () => {
      this.listeners[channel].delete(listener);
      if (this.listeners.camera.size + this.listeners.sensors.size > 0) return;
      clearInterval(this.timer);
      this.timer = undefined;
      this.stance = this.target;
    };
  }

  /** The phone repeats `tour` while the `isTouring` setting is on. */
  setTour(tour: readonly Waypoint[]): void {
    this.tour = tour;
    this.waypointIndex = 0;
    this.pausedMs = 0;
    this.resumeTour();
  }

  resumeTour(): void {
    this.isSteered = false;
  }

  /** Pauses the tour and moves to the stance that `getTarget` derives from the previous target. */
  steer(getTarget: (previousTarget: Stance) => Stance): void {
    this.isSteered = true;
    this.target = getTarget(this.target);
    if (!this.timer) this.stance = this.target;
  }

  hasArrived(): boolean {
    return this.stance === this.target;
  }

  hasSensorListener(): boolean {
    return this.listeners.sensors.size > 0;
  }

  /** Runs `durationMs` of simulated time synchronously. */
  advanceClock(durationMs: number): void {
    const stepCount = Math.round(durationMs / STEP_MS);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) this.runStep();
  }

  /** Runs synchronously until the phone reaches the target of `steer`. */
  advanceToTarget(): void {
    while (!this.hasArrived()) this.runStep();
  }

  private startClock(): ReturnType<typeof setInterval> {
    let lastTickMs = performance.now();
    let pendingMs = 0;
    return setInterval(() => {
      const nowMs = performance.now();
      const elapsedMs = Math.min(nowMs - lastTickMs, MAX_CATCH_UP_MS);
      lastTickMs = nowMs;
      pendingMs += elapsedMs * simulatorSettings.getState().speed;
      // Rounding to the nearest step keeps timer jitter from skipping or doubling one.
      for (; pendingMs >= STEP_MS / 2; pendingMs -= STEP_MS) this.runStep();
    }, STEP_MS);
  }

  private runStep(): void {
    const previousStance = this.stance;
    const isTouring = simulatorSettings.getState().isTouring && !this.isSteered;
    if (isTouring && this.tour.length > 0) this.followTour();
    else this.stance = moveTowards(this.stance, this.target, STEP_MS / 1000);
    this.timeMs += STEP_MS;

    const step = { timeMs: this.timeMs, stance: this.stance, previousStance };
    for (const listener of [...this.listeners.camera, ...this.listeners.sensors]) listener(step);
  }

  private followTour(): void {
    const waypoint = this.tour[this.waypointIndex];
    this.stance = moveTowards(this.stance, waypoint.stance, STEP_MS / 1000);
    this.target = this.stance;
    this.pausedMs = this.stance === waypoint.stance ? this.pausedMs + STEP_MS : 0;
    if (this.pausedMs > waypoint.pauseMs) {
      this.waypointIndex = (this.waypointIndex + 1) % this.tour.length;
    }
  }
}
