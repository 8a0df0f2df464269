import { scalePoint, type Point } from "../../geometry/point";
import { getSegmentDirection, getSegmentLength, type Segment } from "../../geometry/segment";
import { containsPoint, type Mask } from "../raster/mask";
import { castRay } from "../raster/sampling";
import { getNearestAxis, getPerpendicular, movePoint } from "../vectors";
import { findRoughFaces } from "./wallFaces";

/** Width is measured behind the rounding at a tip; the shallower depth is for short stubs. */
const PROBE_DEPTHS = [3, 1];
const MAX_WIDTH = { min: 10, perThickness: 1.8 };
/** A wall's sides count as parallel while its width changes by no more than this. */
const WIDTH_TOLERANCE = { min: 2, share: 0.3 };
/** A tip that is wider by this much at its very end is the back of an L or a T. */
const MAX_FLARE = 5;
/** A stub meets its wall with a jump in width; a diagonal corner or an arrowhead tapers. */
const MIN_WIDTH_JUMP = 8;
const MIN_END_LENGTH = { min: 8, perWidth: 0.8 };
const MIN_PIER_LENGTH_PER_WIDTH = 0.4;
const MAX_MEASURED_LENGTH = 60;
const MAX_CORNER_DISTANCE = 6;
/** How far a rough face's end can be from the end of its wall. */
const MAX_SURFACE_DISTANCE = 8;
const FACE_INSET = { across: 1.2, along: 1.5 };
/** A rough face shows a slant only if it is this long, and this far off the axis at its end. */
const SLANTED_FACE = { minLength: 14, minOffset: 3 };

/** A place where a wall stops, as seen along `direction`. */
export interface WallTip {
  /** The end of a wall, a short projection, the outside of a bend, or a wall's flat side. */
  readonly shape: "end" | "stub" | "corner" | "face";
  readonly point: Point;
  /** Points out of the wall. */
  readonly direction: Point;
  readonly width: number;
  /** How far back the wall keeps `width`. Both are 0 for a corner or a face. */
  readonly length: number;
}

export interface WallMask {
  readonly walls: Mask;
  readonly thickness: number;
}

/** A cut across a wall. Distances are Infinity where it is broader than any wall. */
interface Section {
  readonly centre: Point;
  /** Negative outside a wall. */
  readonly width: number;
  readonly edgeDistance: number;
}

function measureSection({ walls, thickness }: WallMask, point: Point, direction: Point): Section {
  const maxWidth = Math.max(MAX_WIDTH.min, MAX_WIDTH.perThickness * thickness);
  const across = getPerpendicular(direction);
  const before = castRay(walls, point, scalePoint(across, -1), false, maxWidth);
  const after = castRay(walls, point, across, false, maxWidth);
  const width = before + after - 1;
  return {
    centre: movePoint(point, across, (after - before) / 2),
    width: width > maxWidth ? Infinity : width,
    edgeDistance: Math.min(before, after),
  };
}

/** The end or stub that has `section` at `depth` behind its tip, or null if it is neither. */
function measureProjection(
  mask: WallMask,
  { centre, width }: Section,
  direction: Point,
  depth: number,
): WallTip | null {
  const getWidthAt = (distance: number): number =>
    measureSection(mask, movePoint(centre, direction, depth - distance), direction).width;
  const tolerance = Math.max(WIDTH_TOLERANCE.min, WIDTH_TOLERANCE.share * width);
  let length = depth + 1;
  while (length < MAX_MEASURED_LENGTH && Math.abs(getWidthAt(length) - width) <= tolerance)
    length++;
  const exit = castRay(mask.walls, centre, direction, false, MAX_SURFACE_DISTANCE);
  const point = movePoint(centre, direction, exit === Infinity ? depth : exit - 1);
  if (length >= Math.max(MIN_END_LENGTH.min, MIN_END_LENGTH.perWidth * width)) {
    return { shape: "end", point, direction, width, length };
  }
  const widthBehind = getWidthAt(length + 2);
  const isPier = widthBehind < 0 && length > MIN_PIER_LENGTH_PER_WIDTH * width;
  const isOnWall = widthBehind > width + Math.min(width, MIN_WIDTH_JUMP) + tolerance;
  return isPier || isOnWall ? { shape: "stub", point, direction, width, length } : null;
}

/** Classifies the wall at `point`, which is its last pixel along `direction`. */
export function describeTip(mask: WallMask, point: Point, direction: Point): WallTip {
  const sections = [0, 1, 2, 3].map((depth) =>
    measureSection(mask, movePoint(point, direction, -depth), direction),
  );
  let edgeDistance = Infinity;
  for (const depth of PROBE_DEPTHS) {
    const section = sections[depth];
    if (section.width < 0) continue;
    edgeDistance = Math.min(edgeDistance, section.edgeDistance);
    if (section.width === Infinity) continue;
    const flare = sections.slice(0, depth).find(({ width }) => width > section.width + MAX_FLARE);
    if (flare) {
      edgeDistance = flare.edgeDistance;
      break;
    }
    const tip = measureProjection(mask, section, direction, depth);
    if (tip) return tip;
  }
  const shape = edgeDistance <= MAX_CORNER_DISTANCE ? "corner" : "face";
  return { shape, point, direction, width: 0, length: 0 };
}

export function getFaceDirection(face: Segment): Point {
  const direction = getSegmentDirection(face);
  const length = getSegmentLength(face);
  const offset = length * Math.min(Math.abs(direction.x), Math.abs(direction.y));
  const isSlanted = length >= SLANTED_FACE.minLength && offset > SLANTED_FACE.minOffset;
  return isSlanted ? direction : getNearestAxis(direction);
}

function findTipAhead(mask: WallMask, faceEnd: Point, direction: Point): WallTip[] {
  const origin = movePoint(faceEnd, direction, -FACE_INSET.along);
  if (!containsPoint(mask.walls, origin)) return [];
  const exit = castRay(mask.walls, origin, direction, false, MAX_SURFACE_DISTANCE);
  if (exit === Infinity) return [];
  const tip = describeTip(mask, movePoint(origin, direction, exit - 1), direction);
  return tip.shape === "face" ? [] : [tip];
}

/** Every end, stub and corner at which one of the walls' faces stops. */
export function findTips(mask: WallMask): WallTip[] {
  const tips = findRoughFaces(mask.walls).flatMap((face) => {
    const forward = getFaceDirection(face);
    const [start, end] = face.map((point) =>
      movePoint(point, getPerpendicular(forward), FACE_INSET.across),
    );
    return [
      ...findTipAhead(mask, end, forward),
      ...findTipAhead(mask, start, scalePoint(forward, -1)),
    ];
  });
  // Both faces of a wall lead to its end.
  const getKey = ({ point, direction }: WallTip): string =>
    [Math.floor(point.x), Math.floor(point.y), direction.x, direction.y].join();
  return [...new Map(tips.map((tip) => [getKey(tip), tip])).values()];
}
