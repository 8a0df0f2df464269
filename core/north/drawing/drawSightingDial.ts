import {
  createCirclePath,
  createLinePath,
  createPolygonPath,
  getPolarPoint,
} from "../../drawing/paths";
import { createPathShape, type Shape } from "../../drawing/shapes";
import type { Point } from "../../geometry/point";
import type { SightingTarget } from "../sunSighting";

/** The side of the square that the dial is drawn in. */
export const DIAL_SIZE = 360;

const CENTRE: Point = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };
const RIM_RADIUS = 118;
const FACE_RADIUS = 100;
const SUN_DISTANCE = 150;
const VIAL_RADIUS = 26;
const BUBBLE_RADIUS = 9;

export type DialSubject = SightingTarget | "wall";

function createSpokes(centre: Point, count: number, radii: readonly number[]): string[] {
  return Array.from({ length: count }, (_, index) =>
    createLinePath(radii.map((radius) => getPolarPoint(centre, radius, (360 * index) / count))),
  );
}

/** A shape that is symmetric about the dial's upright axis, from its half-width at each y. */
function createSymmetricPath(
  profile: readonly (readonly [halfWidth: number, y: number])[],
): string {
  const getSide = (sign: number): Point[] =>
    profile.map(([halfWidth, y]) => ({ x: CENTRE.x + sign * halfWidth, y }));
  return createPolygonPath([...getSide(1), ...getSide(-1).reverse()]);
}

function drawSun(angleDeg: number): Shape[] {
  const centre = getPolarPoint(CENTRE, SUN_DISTANCE, angleDeg);
  return [
    createPathShape(createCirclePath(centre, 12), { fill: "brass" }),
    createPathShape(createSpokes(centre, 12, [17, 24]), {
      stroke: "brass",
      strokeWidth: 2.5,
      lineCap: "round",
    }),
  ];
}

function drawSubject(subject: DialSubject): Shape[] {
  if (subject === "sun") return drawSun(0);
  const rimTop = CENTRE.y - RIM_RADIUS;
  if (subject === "wall") {
    const wall = createLinePath([30, DIAL_SIZE - 30].map((x) => ({ x, y: rimTop - 14 })));
    return [
      createPathShape(wall, {
        stroke: "selection",
        strokeWidth: 24,
        strokeOpacity: 0.25,
        lineCap: "round",
      }),
      createPathShape(wall, { stroke: "selection", strokeWidth: 10, lineCap: "round" }),
    ];
  }
  const shadow = createLinePath([CENTRE, { x: CENTRE.x, y: 16 }]);
  return [
    createPathShape(shadow, {
      stroke: "secondary",
      strokeWidth: 24,
      strokeOpacity: 0.4,
      lineCap: "round",
    }),
    ...drawSun(180),
  ];
}

/** A dial whose arrow points up the screen, at `subject`, with a spirit level at its centre. */
export function drawSightingDial(subject: DialSubject, isFlat: boolean): Shape[] {
  const bubbleCentre = getPolarPoint(CENTRE, isFlat ? 0 : VIAL_RADIUS - BUBBLE_RADIUS, 0);
  const tipY = CENTRE.y - FACE_RADIUS;
  // prettier-ignore
  const arrow = createSymmetricPath([[0, tipY], [17, tipY + 42], [3, tipY + 34], [3, CENTRE.y + FACE_RADIUS]]);
  return [
    ...drawSubject(subject),
    createPathShape(createCirclePath(CENTRE, RIM_RADIUS), {
      fill: "ringBand",
      stroke: "brass",
      strokeWidth: 3,
    }),
    createPathShape(createSpokes(CENTRE, 24, [FACE_RADIUS, RIM_RADIUS]), {
      stroke: "brass",
      strokeWidth: 1,
    }),
    createPathShape(createCirclePath(CENTRE, FACE_RADIUS), {
      fill: "face",
      stroke: "brass",
      strokeWidth: 2,
    }),
    createPathShape(arrow, { fill: "northMarker" }),
    createPathShape(createCirclePath(CENTRE, VIAL_RADIUS), {
      fill: "directionBand",
      stroke: "brassDark",
      strokeWidth: 2,
    }),
    createPathShape(createCirclePath(bubbleCentre, BUBBLE_RADIUS), {
      fill: isFlat ? "favourable" : "unfavourable",
    }),
  ];
}
