import { rotatePoint } from "@roomrose/core/geometry/angle";
import { toWorldPoint } from "@roomrose/core/scan/floor";
import { ROOM_OBJECTS, type RoomObject } from "../room/roomLayout";
import { createLevelFace, type Face } from "./shapes";

const FLOOR_WIDTH_M = 5.4;
const FLOOR_DEPTH_M = 5;
const BOARD_WIDTH_M = 0.2;
const BOARD_LENGTH_M = 1.8;
const BOARD_GAP_M = 0.004;

function createBoardRow(rowIndex: number): Face[] {
  const near = rowIndex * BOARD_WIDTH_M;
  const stagger = (rowIndex * 0.7) % BOARD_LENGTH_M;
  return [0, 1, 2, 3].map((boardIndex) => {
    const left = boardIndex * BOARD_LENGTH_M - stagger;
    const lightness = 53 + 2.5 * Math.sin(rowIndex * 12.9 + boardIndex * 4.1);
    return createLevelFace(
      [Math.max(0, left), Math.min(FLOOR_WIDTH_M, left + BOARD_LENGTH_M - BOARD_GAP_M)],
      [near, near + BOARD_WIDTH_M - BOARD_GAP_M],
      0,
      `hsl(31 33% ${lightness}%)`,
    );
  });
}

function createShadow({ centre, width, depth, facingDeg }: RoomObject): Face[] {
  const halfSize = rotatePoint({ x: width / 2, y: depth / 2 }, facingDeg);
  return [-0.04, -0.01, 0.02, 0.05, 0.08, 0.11].map((spread) => {
    const halfX = Math.abs(halfSize.x) + spread;
    const halfY = Math.abs(halfSize.y) + spread;
    return createLevelFace(
      [centre.x - halfX, centre.x + halfX],
      [centre.y - halfY, centre.y + halfY],
      0,
      "rgb(40 24 10 / 5%)",
    );
  });
}

/** Daylight through one pane of the large window. */
function createLightPatch(left: number): Face {
  // prettier-ignore
  const corners = [{ x: left, y: 4.6 }, { x: left + 0.56, y: 4.6 }, { x: left + 0.86, y: 3.8 }, { x: left + 0.3, y: 3.8 }];
  return {
    vertices: corners.map((corner) => toWorldPoint(corner, 0)),
    color: "rgb(255 240 205 / 20%)",
  };
}

export const FLOOR_FACES: readonly Face[] = [
  createLevelFace([0, FLOOR_WIDTH_M], [0, FLOOR_DEPTH_M], 0, "#7C5C3D"),
  ...Array.from({ length: FLOOR_DEPTH_M / BOARD_WIDTH_M }, (_, row) => createBoardRow(row)).flat(),
  createLevelFace([1, 2.3], [0.55, 2.25], 0, "#DDD2BD"),
  createLevelFace([1.08, 2.22], [0.63, 2.17], 0, "#5F7478"),
  createLevelFace([1.12, 2.18], [0.67, 2.13], 0, "#E6DCC8"),
  ...[1.95, 2.58, 3.21].map(createLightPatch),
  ...ROOM_OBJECTS.flatMap(createShadow),
];
