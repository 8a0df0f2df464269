import { getCrossProduct, subtractPoints, type Point } from "../geometry/point";
import type { Segment } from "../geometry/segment";
import { findMinimum } from "../math/scalar";
import { getRayPoint, type Ray } from "./camera";
import { toFloorPoint, toWorldPoint } from "./floor";
import type { Vector3 } from "./frame";

/** A vertical rectangle: `segment` is in floor coordinates, `bottom` and `top` are world y. */
export interface Surface {
  readonly kind: "wall" | "door" | "window" | "opening";
  readonly segment: Segment;
  readonly bottom: number;
  readonly top: number;
}

interface SurfaceHit<Item extends Surface> {
  readonly surface: Item;
  readonly floorPoint: Point;
  readonly depth: number;
}

/** Metres above the floor. A plan records no heights. */
const TYPICAL_HEIGHTS: Record<Surface["kind"], readonly [bottom: number, top: number]> = {
  wall: [0, 2.5],
  door: [0, 2.05],
  opening: [0, 2.05],
  window: [0.9, 2.1],
};

/** A ray that passes this far below or above a surface still hits it. */
const VERTICAL_MARGIN_M = 0.3;
/** A door or window is coplanar with its wall, so it takes precedence within this depth. */
const WALL_DEPTH_BIAS_M = 0.15;

export function createSurface(
  kind: Surface["kind"],
  segment: Segment,
  floorHeight: number,
): Surface {
  const [bottom, top] = TYPICAL_HEIGHTS[kind];
  return { kind, segment, bottom: floorHeight + bottom, top: floorHeight + top };
}

export function getSurfaceVertices({ segment: [start, end], bottom, top }: Surface): Vector3[] {
  return [
    toWorldPoint(start, bottom),
    toWorldPoint(end, bottom),
    toWorldPoint(end, top),
    toWorldPoint(start, top),
  ];
}

function intersectSurface<Item extends Surface>(ray: Ray, surface: Item): SurfaceHit<Item> | null {
  const [start, end] = surface.segment;
  const direction = toFloorPoint(ray.direction);
  const edge = subtractPoints(end, start);
  const originToStart = subtractPoints(start, toFloorPoint(ray.origin));
  const determinant = getCrossProduct(direction, edge);
  const depth = getCrossProduct(originToStart, edge) / determinant;
  const ratio = getCrossProduct(originToStart, direction) / determinant;
  const point = getRayPoint(ray, depth);
  const isWithinHeight =
    point[1] >= surface.bottom - VERTICAL_MARGIN_M && point[1] <= surface.top + VERTICAL_MARGIN_M;
  const isHit = depth > 0 && ratio >= 0 && ratio <= 1 && isWithinHeight;
  return isHit ? { surface, floorPoint: toFloorPoint(point), depth } : null;
}

/** The first of `surfaces` along `ray`. */
export function findSurfaceHit<Item extends Surface>(
  ray: Ray,
  surfaces: readonly Item[],
): SurfaceHit<Item> | undefined {
  const hits = surfaces.flatMap((surface) => intersectSurface(ray, surface) ?? []);
  return findMinimum(hits, ({ surface, depth }) =>
    surface.kind === "wall" ? depth + WALL_DEPTH_BIAS_M : depth,
  );
}
