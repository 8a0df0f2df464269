import {
  createCirclePath,
  createLinePath,
  createPolygonPath,
  getPolarPoint,
} from "../../drawing/paths";
import { createPathShape, type Shape, type TextShape } from "../../drawing/shapes";
import { ORIGIN, type Point } from "../../geometry/point";
import type { SightingTarget } from "../sunSighting";

/** The side of the square that the dial is drawn in. */
export const DIAL_SIZE = 360;

const CENTRE: Point = { x: DIAL_SIZE / 2, y: 172 };
const PHONE_HALF_WIDTH = 62;
const PHONE_HALF_HEIGHT = 108;
const PHONE_CORNER_RADIUS = 18;
const PHONE_TOP = CENTRE.y - PHONE_HALF_HEIGHT;
const RIM_RADIUS = 50;
const FACE_RADIUS = 39;
const ARROW_HALF_LENGTH = 92;
const VIAL_RADIUS = 17;
const BUBBLE_RADIUS = 7;
const SHADOW_HALF_WIDTH = 14;
/** The upright object that casts the shadow, seen from above. */
const POST_TOP = 296;
const POST_BOTTOM = 308;
const WALL_HALF_WIDTH = 150;
const WALL_THICKNESS = 34;
const CAPTION_OFFSET = 34;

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

function createBarPath(halfWidth: number, top: number, bottom: number): string {
  return createSymmetricPath([top, bottom].map((y) => [halfWidth, y]));
}

function createPhonePath(): string {
  const cornerPoints = [0, 90, 180, 270].flatMap((startDeg) => {
    const { x, y } = getPolarPoint(ORIGIN, Math.SQRT2, startDeg + 45);
    const arcCentre = {
      x: CENTRE.x + x * (PHONE_HALF_WIDTH - PHONE_CORNER_RADIUS),
      y: CENTRE.y + y * (PHONE_HALF_HEIGHT - PHONE_CORNER_RADIUS),
    };
    return Array.from({ length: 10 }, (_, step) =>
      getPolarPoint(arcCentre, PHONE_CORNER_RADIUS, startDeg + step * 10),
    );
  });
  return createPolygonPath(cornerPoints);
}

/** Text to the right of the upright axis. */
function drawSideCaption(text: string, y: number): TextShape {
  const position = { x: CENTRE.x + CAPTION_OFFSET, y };
  return {
    kind: "text",
    text,
    position,
    anchor: "start",
    size: 15,
    font: "sansBold",
    fill: "secondary",
  };
}

function drawSun(y: number): Shape[] {
  const centre = { x: CENTRE.x, y };
  return [
    createPathShape(createCirclePath(centre, 10), { fill: "brass" }),
    createPathShape(createSpokes(centre, 12, [14, 20]), {
      stroke: "brass",
      strokeWidth: 2.5,
      lineCap: "round",
    }),
    drawSideCaption("Sun", y),
  ];
}

function drawSubject(subject: DialSubject): Shape[] {
  if (subject === "sun") return drawSun(PHONE_TOP / 2);
  if (subject === "wall") {
    const position = { x: CENTRE.x, y: PHONE_TOP - WALL_THICKNESS / 2 };
    return [
      createPathShape(createBarPath(WALL_HALF_WIDTH, PHONE_TOP - WALL_THICKNESS, PHONE_TOP), {
        fill: "selection",
        fillOpacity: 0.2,
      }),
      createPathShape(createBarPath(WALL_HALF_WIDTH, PHONE_TOP - 4, PHONE_TOP), {
        fill: "selection",
      }),
      { kind: "text", text: "Wall", position, size: 15, font: "sansBold", fill: "wall" },
    ];
  }
  return [
    createPathShape(createBarPath(SHADOW_HALF_WIDTH, 0, POST_TOP), {
      fill: "secondary",
      fillOpacity: 0.35,
    }),
    drawSideCaption("Shadow", PHONE_TOP / 2),
    createPathShape(createBarPath(SHADOW_HALF_WIDTH, POST_TOP, POST_BOTTOM), { fill: "wall" }),
    drawSideCaption("Window frame", (POST_TOP + POST_BOTTOM) / 2),
    ...drawSun((POST_BOTTOM + DIAL_SIZE) / 2),
  ];
}

/** The phone from above, with an arrow that points at `subject` and a spirit level at its centre. */
export function drawSightingDial(subject: DialSubject, isFlat: boolean): Shape[] {
  const bubbleCentre = getPolarPoint(CENTRE, isFlat ? 0 : VIAL_RADIUS - BUBBLE_RADIUS, 0);
  const tipY = CENTRE.y - ARROW_HALF_LENGTH;
  // prettier-ignore
  const arrow = createSymmetricPath([[0, tipY], [13, tipY + 32], [2, tipY + 26], [2, CENTRE.y + ARROW_HALF_LENGTH]]);
  return [
    ...drawSubject(subject),
    createPathShape(createPhonePath(), { fill: "face", stroke: "wall", strokeWidth: 4 }),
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
