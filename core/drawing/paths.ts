import { getUnitVector } from "../geometry/angle";
import type { Point } from "../geometry/point";

// These functions take screen points and return SVG path data. Angles run clockwise from up.

function formatNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint({ x, y }: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function getPolarPoint(centre: Point, radius: number, angleDeg: number): Point {
  const { x, y } = getUnitVector(angleDeg);
  return { x: centre.x + x * radius, y: centre.y - y * radius };
}

export function createLinePath(points: readonly Point[]): string {
  return points.length === 0 ? "" : `M${points.map(formatPoint).join("L")}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return points.length === 0 ? "" : `${createLinePath(points)}Z`;
}

function createArcCommand(centre: Point, radius: number, startDeg: number, endDeg: number): string {
  const largeArcFlag = Math.abs(endDeg - startDeg) > 180 ? 1 : 0;
  const sweepFlag = endDeg > startDeg ? 1 : 0;
  const radii = formatPoint({ x: radius, y: radius });
  return `A${radii} 0 ${largeArcFlag} ${sweepFlag} ${formatPoint(getPolarPoint(centre, radius, endDeg))}`;
}

export function createArcPath(
  centre: Point,
  radius: number,
  startDeg: number,
  endDeg: number,
): string {
  const start = formatPoint(getPolarPoint(centre, radius, startDeg));
  return `M${start}${createArcCommand(centre, radius, startDeg, endDeg)}`;
}

export function createCirclePath(centre: Point, radius: number): string {
  // Quarter arcs: the centre of a half arc is very sensitive to the rounding of its endpoints.
  const arcs = [90, 180, 270].map((startDeg) =>
    createArcCommand(centre, radius, startDeg, startDeg + 90),
  );
  return `${createArcPath(centre, radius, 0, 90)}${arcs.join("")}Z`;
}

/** An annular sector. An `innerRadius` of 0 gives a wedge. `endDeg` must exceed `startDeg`. */
export function createSectorPath(
  centre: Point,
  [innerRadius, outerRadius]: readonly [number, number],
  [startDeg, endDeg]: readonly [number, number],
): string {
  return (
    createArcPath(centre, outerRadius, startDeg, endDeg) +
    `L${formatPoint(getPolarPoint(centre, innerRadius, endDeg))}` +
    `${createArcCommand(centre, innerRadius, endDeg, startDeg)}Z`
  );
}

const ARROW_HEAD_LENGTH = 8;
const ARROW_HEAD_ANGLE_DEG = 145;

/** An arrow to be stroked. */
export function createArrowPath(start: Point, length: number, angleDeg: number): string {
  const tip = getPolarPoint(start, length, angleDeg);
  const left = getPolarPoint(tip, ARROW_HEAD_LENGTH, angleDeg - ARROW_HEAD_ANGLE_DEG);
  const right = getPolarPoint(tip, ARROW_HEAD_LENGTH, angleDeg + ARROW_HEAD_ANGLE_DEG);
  return createLinePath([start, tip]) + createLinePath([left, tip, right]);
}
