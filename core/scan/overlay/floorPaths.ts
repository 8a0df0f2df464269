import { createLinePath, createPolygonPath } from "../../drawing/paths";
import { getUnitVector } from "../../geometry/angle";
import type { Point } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import type { CameraView } from "../camera";
import { toWorldPoint } from "../floor";
import { projectPolygon, projectSegment } from "../projection";

// These functions take points on the floor and return SVG path data in screen coordinates.

export function createFloorLinePath(
  view: CameraView,
  [start, end]: Segment,
  height: number,
): string {
  return createLinePath(
    projectSegment(view, toWorldPoint(start, height), toWorldPoint(end, height)) ?? [],
  );
}

export function createFloorPolygonPath(
  view: CameraView,
  points: readonly Point[],
  height: number,
): string {
  const vertices = points.map((point) => toWorldPoint(point, height));
  return createPolygonPath(projectPolygon(view, vertices));
}

const DISC_RIM = Array.from({ length: 20 }, (_, index) => getUnitVector(index * 18));

export function createFloorDiscPath(
  view: CameraView,
  centre: Point,
  radius: number,
  height: number,
): string {
  const rim = DISC_RIM.map(({ x, y }) => ({ x: centre.x + x * radius, y: centre.y + y * radius }));
  return createFloorPolygonPath(view, rim, height);
}
