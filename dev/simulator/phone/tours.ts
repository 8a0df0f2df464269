import type { Point } from "@roomrose/core/geometry/point";
import { ROOM_CORNERS, ROOM_OPENINGS } from "../room/roomLayout";
import { getAimingStance, type Stance } from "./stance";

export interface Waypoint {
  readonly stance: Stance;
  readonly pauseMs: number;
}

/** Every corner is in line of sight from here. */
const STANDING_POSITION: Point = { x: 2.65, y: 2.75 };
const OPENING_AIM_HEIGHT_M = 1;
const OPENING_NAMES = ["Door", "Window 1", "Window 2"];

export const INITIAL_STANCE: Stance = { body: { x: 1.9, y: 2.2 }, yawDeg: 48, pitchDeg: -20 };

/** What a guided scan aims at, by name. */
export const AIM_TARGETS: Readonly<Record<string, Stance>> = Object.fromEntries([
  ...ROOM_CORNERS.map((corner, index) => [
    `Corner ${index + 1}`,
    getAimingStance(STANDING_POSITION, corner, 0),
  ]),
  ...ROOM_OPENINGS.flatMap(({ segment }, index) =>
    segment.map((side, sideIndex) => [
      `${OPENING_NAMES[index]} ${sideIndex === 0 ? "left" : "right"}`,
      getAimingStance(STANDING_POSITION, side, OPENING_AIM_HEIGHT_M),
    ]),
  ),
]);

const [FIRST_CORNER, ...LATER_TARGETS] = Object.values(AIM_TARGETS);

/** Pauses on each target for long enough to mark it. The bed hides corner 1, so it comes sixth. */
export const GUIDED_TOUR: readonly Waypoint[] = [
  ...LATER_TARGETS.slice(0, ROOM_CORNERS.length - 1),
  FIRST_CORNER,
  ...LATER_TARGETS.slice(ROOM_CORNERS.length - 1),
].map((stance) => ({ stance, pauseMs: 3000 }));

/** One clockwise sweep of the walls, from across the room. */
export const DEPTH_TOUR: readonly Waypoint[] = [
  { stance: INITIAL_STANCE, pauseMs: 1500 },
  ...[
    { body: { x: 2.3, y: 3 }, yawDeg: 85, pitchDeg: -20 },
    { body: { x: 2.4, y: 4.2 }, yawDeg: 125, pitchDeg: -22 },
    { body: { x: 2.9, y: 4.2 }, yawDeg: 185, pitchDeg: -18 },
    { body: { x: 3.7, y: 3.6 }, yawDeg: 235, pitchDeg: -20 },
    { body: { x: 3.9, y: 2.8 }, yawDeg: 285, pitchDeg: -20 },
    { body: { x: 3, y: 1.4 }, yawDeg: 335, pitchDeg: -20 },
  ].map((stance) => ({ stance, pauseMs: 400 })),
];
