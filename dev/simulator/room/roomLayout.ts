import type { Point } from "@roomrose/core/geometry/point";
import { getPolygonEdges } from "@roomrose/core/geometry/polygon";
import type { Surface } from "@roomrose/core/scan/surfaces";

/** The clockwise angle from room +y to true north. The walls face 328°, 58°, 148° and 238°. */
export const ROOM_NORTH_ANGLE_DEG = 32;

export const CEILING_HEIGHT_M = 2.6;

/** Clockwise from the top left, which is how the app numbers corners. The floor is at height 0. */
export const ROOM_CORNERS: readonly Point[] = [
  { x: 0, y: 5 },
  { x: 5.4, y: 5 },
  { x: 5.4, y: 2 },
  { x: 3.4, y: 2 },
  { x: 3.4, y: 0 },
  { x: 0, y: 0 },
];

/** Every segment in this file runs left to right as seen from inside the room. */
export const ROOM_WALLS: readonly Surface[] = getPolygonEdges(ROOM_CORNERS).map((segment) => ({
  kind: "wall",
  segment,
  bottom: 0,
  top: CEILING_HEIGHT_M,
}));

// prettier-ignore
export const ROOM_OPENINGS: readonly Surface[] = [
  { kind: "door", segment: [{ x: 2.95, y: 0 }, { x: 2.05, y: 0 }], bottom: 0, top: 2.05 },
  { kind: "window", segment: [{ x: 1.75, y: 5 }, { x: 3.65, y: 5 }], bottom: 0.9, top: 2.1 },
  { kind: "window", segment: [{ x: 5.4, y: 4.2 }, { x: 5.4, y: 2.8 }], bottom: 0.9, top: 2.1 },
];

export interface RoomObject {
  /** RoomPlan's name for it. */
  readonly category: "bed" | "sofa" | "table" | "chair" | "storage";
  readonly centre: Point;
  /** The plan angle of the back-to-front axis: a multiple of 90°. */
  readonly facingDeg: number;
  readonly width: number;
  readonly depth: number;
  readonly height: number;
}

// prettier-ignore
export const ROOM_OBJECTS: readonly RoomObject[] = [
  { category: "bed", centre: { x: 1.07, y: 3.6 }, facingDeg: 90, width: 1.6, depth: 2.1, height: 1.1 },
  { category: "sofa", centre: { x: 0.45, y: 1.35 }, facingDeg: 90, width: 1.6, depth: 0.84, height: 0.82 },
  { category: "table", centre: { x: 5.05, y: 3.6 }, facingDeg: 270, width: 1.3, depth: 0.6, height: 0.75 },
  { category: "chair", centre: { x: 4.48, y: 3.6 }, facingDeg: 90, width: 0.46, depth: 0.46, height: 0.88 },
  { category: "storage", centre: { x: 4.3, y: 2.17 }, facingDeg: 0, width: 0.9, depth: 0.3, height: 1.14 },
];
