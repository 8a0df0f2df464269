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

export const INITIAL_STANCE: Stance = { body: { x: 2.7, y: 1.3 }, yawDeg: 335, pitchDeg: -20 };

/** What a guided scan aims at, in order, by name. */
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

/** Pauses on each target for long enough to mark it. */
export const GUIDED_TOUR: readonly Waypoint[] = Object.values(AIM_TARGETS).map((stance) => ({
  stance,
  pauseMs: 3000,
}));

/** One clockwise sweep of the walls, from across the room. */
export const DEPTH_TOUR: readonly Waypoint[] = [
  { stance: INITIAL_STANCE, pauseMs: 1500 },
  ...[
    { body: { x: 2.5, y: 2.3 }, yawDeg: 25, pitchDeg: -20 },
    { body: { x: 2.3, y: 3 }, yawDeg: 75, pitchDeg: -20 },
    { body: { x: 2.4, y: 4.2 }, yawDeg: 125, pitchDeg: -22 },
    { body: { x: 2.9, y: 4.2 }, yawDeg: 185, pitchDeg: -18 },
    { body: { x: 3.7, y: 3.6 }, yawDeg: 235, pitchDeg: -20 },
    { body: { x: 3.9, y: 2.8 }, yawDeg: 285, pitchDeg: -20 },
    { body: { x: 2.8, y: 2.4 }, yawDeg: 310, pitchDeg: -20 },
  ].map((stance) => ({ stance, pauseMs: 400 })),
];
