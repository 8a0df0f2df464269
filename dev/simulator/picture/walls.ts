import { getUnitVector } from "@roomrose/core/geometry/angle";
import { addPoints, scalePoint } from "@roomrose/core/geometry/point";
import {
  getRightNormal,
  getSegmentDirection,
  getSegmentLength,
  type Segment,
} from "@roomrose/core/geometry/segment";
import { toWorldPoint } from "@roomrose/core/scan/floor";
import type { Surface } from "@roomrose/core/scan/surfaces";
import { CEILING_HEIGHT_M, ROOM_OPENINGS, ROOM_WALLS } from "../room/roomLayout";
import { shadeColor, type Face, type Range, type Solid } from "./shapes";

/** A polygon on a wall. Each point is metres from the left end, then metres above the floor. */
interface Decal {
  readonly points: readonly (readonly [along: number, height: number])[];
  readonly color: string;
}

const PLASTER = "#F3E7D4";
const FEATURE_WALL = "#A3B1A0";
const WOODWORK = "#F7F3EB";
/** Stacked strips of this colour darken the edges of a wall gradually. */
const EDGE_SHADOW = "rgb(60 40 20 / 1.4%)";
const EDGE_SHADOW_WIDTHS_M = [0.02, 0.05, 0.09, 0.14, 0.2, 0.28];

function createRectangle([left, right]: Range, [bottom, top]: Range, color: string): Decal {
  // prettier-ignore
  return { points: [[left, bottom], [right, bottom], [right, top], [left, top]], color };
}

function createDisc(along: number, height: number, radius: number, color: string): Decal {
  const rim = Array.from({ length: 24 }, (_, index) => getUnitVector(index * 15));
  return { points: rim.map(({ x, y }) => [along + x * radius, height + y * radius]), color };
}

function createHills([left, right]: Range, [bottom, top]: Range, color: string): Decal {
  const ridge = Array.from({ length: 25 }, (_, index): [number, number] => {
    const wave = Math.sin(index / 3 + top * 40) + 0.4 * Math.sin(index / 1.3 + top * 9);
    return [left + ((right - left) * index) / 24, bottom + (top - bottom) * (0.75 + wave / 6)];
  });
  return { points: [[left, bottom], ...ridge, [right, bottom]], color };
}

function createPainting([left, right]: Range, [bottom, top]: Range): Decal[] {
  const picture: Range = [left + 0.08, right - 0.08];
  const height = top - bottom;
  return [
    createRectangle([left, right], [bottom, top], "#4A3628"),
    createRectangle([left + 0.02, right - 0.02], [bottom + 0.02, top - 0.02], "#FBF7EE"),
    createRectangle(picture, [bottom + 0.08, top - 0.08], "#EFE0C4"),
    createDisc(right - 0.25, top - 0.22, 0.07, "#C4553B"),
    createHills(picture, [bottom + 0.08, bottom + height * 0.6], "#9AA9A4"),
    createHills(picture, [bottom + 0.08, bottom + height * 0.4], "#4C6265"),
  ];
}

function createCurtain(left: number, [bottom, top]: Range): Decal[] {
  return ["#CDB595", "#DCC7A9", "#C6AD8C", "#DCC7A9", "#CDB595"].map((color, index) =>
    createRectangle([left + index * 0.06, left + 0.3], [bottom, top], color),
  );
}

function createWindow(width: number, { bottom, top }: Surface): Decal[] {
  const skyBands = Array.from({ length: 12 }, (_, index) =>
    createRectangle([0, width], [bottom, top - index * 0.08], `hsl(203 70% ${78 + index * 1.4}%)`),
  );
  return [
    createRectangle([-0.06, width + 0.06], [bottom - 0.06, top + 0.06], WOODWORK),
    ...skyBands,
    createHills([0, width], [bottom, bottom + 0.62], "#B4CCCF"),
    createHills([0, width], [bottom, bottom + 0.41], "#8FB59C"),
    createHills([0, width], [bottom, bottom + 0.22], "#6C9A74"),
    ...[width / 3, (2 * width) / 3].map((along) =>
      createRectangle([along - 0.02, along + 0.02], [bottom, top], WOODWORK),
    ),
    createRectangle([-0.06, width + 0.06], [bottom - 0.09, bottom - 0.06], "rgb(60 40 20 / 14%)"),
    ...[-0.38, width + 0.08].flatMap((left) => createCurtain(left, [0.14, top + 0.2])),
    createRectangle([-0.45, width + 0.45], [top + 0.19, top + 0.215], "#4A3628"),
  ];
}

function createDoor(width: number, { top }: Surface): Decal[] {
  const panelHeights: Range[] = [
    [0.2, 0.85],
    [1.1, top - 0.16],
  ];
  return [
    createRectangle([-0.07, width + 0.07], [0, top + 0.07], WOODWORK),
    createRectangle([0, width], [0, top], "#8A5F3E"),
    ...panelHeights.flatMap(([low, high]) => [
      createRectangle([0.14, width - 0.14], [low, high], "#714B2F"),
      createRectangle([0.165, width - 0.165], [low + 0.025, high - 0.025], "#946946"),
    ]),
    createDisc(0.08, 0.98, 0.032, "#D9B96E"),
    createRectangle([0.08, 0.21], [0.968, 0.992], "#E7CD8C"),
  ];
}

function placeDecals(segment: Segment, decals: readonly Decal[]): Face[] {
  const direction = getSegmentDirection(segment);
  const normal = toWorldPoint(getRightNormal(segment), 0);
  return decals.map(({ points, color }) => ({
    color,
    normal,
    vertices: points.map(([along, height]) =>
      toWorldPoint(addPoints(segment[0], scalePoint(direction, along)), height),
    ),
  }));
}

function createWall(wallIndex: number, paint: string, decorations: Decal[] = []): Face[] {
  const { segment, top } = ROOM_WALLS[wallIndex];
  const length = getSegmentLength(segment);
  const normal = toWorldPoint(getRightNormal(segment), 0);
  return placeDecals(segment, [
    createRectangle([0, length], [0, top], shadeColor(paint, normal)),
    createRectangle([0, length], [0, 0.11], "rgb(60 40 20 / 15%)"),
    createRectangle([0, length], [0, 0.1], WOODWORK),
    ...EDGE_SHADOW_WIDTHS_M.flatMap((width) => [
      createRectangle([0, width], [0, top], EDGE_SHADOW),
      createRectangle([length - width, length], [0, top], EDGE_SHADOW),
      createRectangle([0, length], [top - width, top], EDGE_SHADOW),
    ]),
    ...decorations,
  ]);
}

/** The walls on the room's convex hull, which can hide nothing. */
export const OUTER_WALL_FACES: readonly Face[] = [
  ...createWall(0, PLASTER, createPainting([4.45, 5], [1.2, 1.9])),
  ...createWall(1, PLASTER),
  ...createWall(4, PLASTER, createPainting([1.95, 2.55], [1.15, 1.95])),
  ...createWall(5, FEATURE_WALL, [
    ...createPainting([0.85, 1.85], [1.2, 1.85]),
    ...createPainting([2.95, 4.25], [1.35, 2]),
  ]),
  ...ROOM_OPENINGS.flatMap((opening) => {
    const createDecals = opening.kind === "door" ? createDoor : createWindow;
    return placeDecals(opening.segment, createDecals(getSegmentLength(opening.segment), opening));
  }),
];

/** The two walls that jut into the room. They can hide furniture, so they are sorted with it. */
export const INNER_WALL_SOLID: Solid = {
  min: [3.4, 0, -2],
  max: [5.4, CEILING_HEIGHT_M, 0],
  faces: [
    ...createWall(2, PLASTER),
    ...createWall(3, PLASTER, createPainting([0.7, 1.3], [1.15, 1.95])),
  ],
};
