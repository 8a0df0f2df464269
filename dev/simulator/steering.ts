import { getUnitVector } from "@roomrose/core/geometry/angle";
import { addPoints, scalePoint } from "@roomrose/core/geometry/point";
import { getDistanceToSegment } from "@roomrose/core/geometry/segment";
import { clampNumber } from "@roomrose/core/math/scalar";
import { aimAt, phone } from "./phoneControls";
import { ROOM_CORNERS, ROOM_WALLS } from "./room/roomLayout";

const STEP_LENGTH_M = 0.1;
const WALL_CLEARANCE_M = 0.5;
const KEY_TURN_DEG = 2;
const DRAG_DEG_PER_PIXEL = 0.09;

function turnPhone(yawChangeDeg: number, pitchChangeDeg: number): void {
  phone.steer(({ body, yawDeg, pitchDeg }) => ({
    body,
    yawDeg: yawDeg + yawChangeDeg,
    pitchDeg: clampNumber(pitchDeg + pitchChangeDeg, -90, 60),
  }));
}

function takeStep(relativeAngleDeg: number): void {
  phone.steer((stance) => {
    const direction = getUnitVector(stance.yawDeg + relativeAngleDeg);
    const body = addPoints(phone.stance.body, scalePoint(direction, STEP_LENGTH_M));
    const isClear = ROOM_WALLS.every(
      ({ segment }) => getDistanceToSegment(body, segment) >= WALL_CLEARANCE_M,
    );
    return isClear ? { ...stance, body } : stance;
  });
}

const KEY_ACTIONS: Partial<Record<string, () => void>> = {
  ArrowLeft: () => turnPhone(-KEY_TURN_DEG, 0),
  ArrowRight: () => turnPhone(KEY_TURN_DEG, 0),
  ArrowUp: () => turnPhone(0, KEY_TURN_DEG),
  ArrowDown: () => turnPhone(0, -KEY_TURN_DEG),
  KeyW: () => takeStep(0),
  KeyD: () => takeStep(90),
  KeyS: () => takeStep(180),
  KeyA: () => takeStep(270),
  ...Object.fromEntries(
    ROOM_CORNERS.map((_, index) => [`Digit${index + 1}`, () => aimAt(`Corner ${index + 1}`)]),
  ),
};

/** The app's tap layer covers the picture exactly; its buttons and sheets are smaller. */
function isPictureSized(target: EventTarget | null, picture: Element): boolean {
  return (
    target instanceof Element &&
    target.clientWidth === picture.clientWidth &&
    target.clientHeight === picture.clientHeight
  );
}

/** Steers the phone by keys and by drags over `picture`. Returns the function that stops it. */
export function attachSteering(picture: Element): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let lastEvent: PointerEvent | null = null;

  const handleKeyDown = (event: KeyboardEvent): void => {
    if (!(event.target instanceof HTMLInputElement)) KEY_ACTIONS[event.code]?.();
  };
  const handlePointerDown = (event: PointerEvent): void => {
    lastEvent = isPictureSized(event.target, picture) ? event : null;
  };
  const handlePointerMove = (event: PointerEvent): void => {
    if (!lastEvent || event.buttons === 0) return;
    turnPhone(
      (lastEvent.clientX - event.clientX) * DRAG_DEG_PER_PIXEL,
      (event.clientY - lastEvent.clientY) * DRAG_DEG_PER_PIXEL,
    );
    lastEvent = event;
  };

  window.addEventListener("keydown", handleKeyDown, options);
  window.addEventListener("pointerdown", handlePointerDown, options);
  window.addEventListener("pointermove", handlePointerMove, options);
  return () => controller.abort();
}
