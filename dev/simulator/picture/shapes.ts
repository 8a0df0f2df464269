import { rotatePoint } from "@roomrose/core/geometry/angle";
import { getBounds } from "@roomrose/core/geometry/bounds";
import { addPoints, type Point } from "@roomrose/core/geometry/point";
import { toWorldPoint } from "@roomrose/core/scan/floor";
import type { Vector3 } from "@roomrose/core/scan/frame";

export type Range = readonly [min: number, max: number];

export interface Face {
  readonly vertices: readonly Vector3[];
  /** A CSS colour. */
  readonly color: string;
  /** When set, the face is visible only from this side. */
  readonly normal?: Vector3;
}

/** Faces, in painting order, within an axis-aligned box that no other solid overlaps. */
export interface Solid {
  readonly min: Vector3;
  readonly max: Vector3;
  readonly faces: readonly Face[];
}

/** Extents from the piece's centre: left to right, back to front, and up from the floor. */
export type BoxSpec = readonly [across: Range, forward: Range, height: Range, hexColor: string];

interface Placement {
  readonly centre: Point;
  readonly facingDeg: number;
}

/** Lights `hexColor` from above and from the windows, which face room +x and +y. */
export function shadeColor(hexColor: string, [x, y, z]: Vector3): string {
  const brightness = 0.91 + 0.02 * x + 0.11 * y - 0.075 * z;
  const channels = [1, 3, 5].map((index) =>
    Math.round(parseInt(hexColor.slice(index, index + 2), 16) * brightness),
  );
  return `rgb(${channels.join(" ")})`;
}

export function createLevelFace(xRange: Range, yRange: Range, height: number, color: string): Face {
  const [left, right] = xRange;
  const [near, far] = yRange;
  // prettier-ignore
  const corners = [{ x: left, y: near }, { x: right, y: near }, { x: right, y: far }, { x: left, y: far }];
  return { vertices: corners.map((corner) => toWorldPoint(corner, height)), color };
}

export function createBox(
  [across, forward, [bottom, top], hexColor]: BoxSpec,
  { centre, facingDeg }: Placement,
): Solid {
  const footprint = getBounds(
    [0, 1].map((end) =>
      addPoints(centre, rotatePoint({ x: across[end], y: forward[end] }, facingDeg)),
    ),
  );
  const [x0, x1, z0, z1] = [footprint.min.x, footprint.max.x, -footprint.max.y, -footprint.min.y];
  // prettier-ignore
  const sides: [normal: Vector3, vertices: Vector3[]][] = [
    [[0, 1, 0], [[x0, top, z0], [x1, top, z0], [x1, top, z1], [x0, top, z1]]],
    [[-1, 0, 0], [[x0, bottom, z0], [x0, bottom, z1], [x0, top, z1], [x0, top, z0]]],
    [[1, 0, 0], [[x1, bottom, z0], [x1, bottom, z1], [x1, top, z1], [x1, top, z0]]],
    [[0, 0, -1], [[x0, bottom, z0], [x1, bottom, z0], [x1, top, z0], [x0, top, z0]]],
    [[0, 0, 1], [[x0, bottom, z1], [x1, bottom, z1], [x1, top, z1], [x0, top, z1]]],
  ];
  return {
    min: [x0, bottom, z0],
    max: [x1, top, z1],
    faces: sides.map(([normal, vertices]) => ({
      vertices,
      normal,
      color: shadeColor(hexColor, normal),
    })),
  };
}
