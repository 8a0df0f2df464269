import { getPlanAngle } from "@roomrose/core/geometry/angle";
import { getRightNormal } from "@roomrose/core/geometry/segment";
import { SimulatedArSession, type ArSessionOptions } from "./phone/simulatedArSession";
import { SimulatedPhone } from "./phone/simulatedPhone";
import { AIM_TARGETS } from "./phone/tours";
import { ROOM_NORTH_ANGLE_DEG, ROOM_WALLS } from "./room/roomLayout";
import { simulatorSettings } from "./simulatorSettings";

const TRACKING_JUMP_DEG = 12;
const UPRIGHT_PITCH_DEG = -15;
const FLAT_PITCH_DEG = -90;

/** The one phone that the simulated scanner, compass and dev panel share. */
export const phone = new SimulatedPhone();

let latestSession: SimulatedArSession | null = null;

export function createArSession(options: ArSessionOptions): SimulatedArSession {
  latestSession = new SimulatedArSession(phone, options);
  return latestSession;
}

/** True once the app listens to the sensors, and its camera has loaded any saved world. */
function isSessionReady(): boolean {
  return phone.hasSensorListener() && !latestSession?.isLoadingWorld();
}

export function jumpTracking(): void {
  latestSession?.jumpTracking(TRACKING_JUMP_DEG);
}

/** `targetName` is a key of `AIM_TARGETS`, such as "Corner 1" or "Door left". */
export function aimAt(targetName: string): void {
  if (!(targetName in AIM_TARGETS)) throw new Error(`Unknown targetName "${targetName}"`);
  phone.steer(() => AIM_TARGETS[targetName]);
}

/** Turns the phone to a true bearing, upright unless `pitchDeg` says otherwise. */
export function faceBearing(bearingDeg: number, pitchDeg = UPRIGHT_PITCH_DEG): void {
  phone.steer(({ body }) => ({ body, yawDeg: bearingDeg + ROOM_NORTH_ANGLE_DEG, pitchDeg }));
}

/** Walls are numbered from 1, clockwise from the top, as the app numbers them. */
export function faceWall(wallNumber: number): void {
  const inwardAngleDeg = getPlanAngle(getRightNormal(ROOM_WALLS[wallNumber - 1].segment));
  const isFlat = phone.stance.pitchDeg === FLAT_PITCH_DEG;
  faceBearing(
    inwardAngleDeg + 180 - ROOM_NORTH_ANGLE_DEG,
    isFlat ? FLAT_PITCH_DEG : UPRIGHT_PITCH_DEG,
  );
}

export function setFlat(isFlat: boolean): void {
  phone.steer((stance) => ({ ...stance, pitchDeg: isFlat ? FLAT_PITCH_DEG : UPRIGHT_PITCH_DEG }));
}

const controls = {
  phone,
  settings: simulatorSettings,
  aimAt,
  faceBearing,
  faceWall,
  jumpTracking,
  isSessionReady,
};

declare global {
  /** For browser tests and the browser's console. */
  var roomSimulator: typeof controls;
}

globalThis.roomSimulator = controls;
