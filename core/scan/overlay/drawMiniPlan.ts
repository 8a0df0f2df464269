import { createCirclePath, createLinePath, createSectorPath } from "../../drawing/paths";
import { createPathShape, type Shape } from "../../drawing/shapes";
import { createSquareView, toScreenPoint } from "../../drawing/viewport";
import { rotatePoint } from "../../geometry/angle";
import { expandBounds, getBounds } from "../../geometry/bounds";
import type { Point } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import type { Surface } from "../surfaces";
import type { TrackedView } from "../trackedView";
import { SURFACE_COLORS } from "./drawSurfaces";

export interface MiniPlanContent {
  readonly surfaces: readonly Pick<Surface, "kind" | "segment">[];
  readonly user?: Pick<TrackedView, "position" | "pointingDeg"> | null;
  readonly selectedWall?: Segment;
  readonly selectedCorner?: Point;
  /** The direction that is drawn upwards, clockwise from +y. Defaults to 0. */
  readonly upAngleDeg?: number;
}

const MARGIN_M = 0.9;
const VIEW_CONE_HALF_ANGLE_DEG = 28;

/** A small plan that fits `content` in a square with sides of `size` points. */
export function drawMiniPlan(content: MiniPlanContent, size: number): Shape[] {
  const { surfaces, user, selectedWall, selectedCorner, upAngleDeg = 0 } = content;
  const points = [...surfaces.flatMap(({ segment }) => segment), ...(user ? [user.position] : [])];
  if (points.length === 0) return [];
  const bounds = getBounds(points.map((point) => rotatePoint(point, -upAngleDeg)));
  const { viewport } = createSquareView(expandBounds(bounds, MARGIN_M), size);
  const toScreen = (point: Point): Point =>
    toScreenPoint(rotatePoint(point, -upAngleDeg), viewport);
  const toPath = (segment: Segment): string => createLinePath(segment.map(toScreen));

  const shapes = SURFACE_COLORS.map(([kind, stroke]) =>
    createPathShape(
      surfaces.filter((surface) => surface.kind === kind).map(({ segment }) => toPath(segment)),
      kind === "wall"
        ? { stroke, strokeWidth: 2.5, lineCap: "round" }
        : { stroke, strokeWidth: 3.5 },
    ),
  );
  if (selectedWall) {
    const style = { stroke: "selection", strokeWidth: 6, lineCap: "round" } as const;
    shapes.push(createPathShape(toPath(selectedWall), style));
  }
  if (selectedCorner) {
    const centre = toScreen(selectedCorner);
    shapes.push(
      createPathShape(createCirclePath(centre, 10), { fill: "selection", fillOpacity: 0.3 }),
      createPathShape(createCirclePath(centre, 5), { fill: "selection" }),
    );
  }
  if (user) {
    const centre = toScreen(user.position);
    const angleDeg = user.pointingDeg - upAngleDeg;
    const cone = createSectorPath(
      centre,
      [0, size / 4],
      [angleDeg - VIEW_CONE_HALF_ANGLE_DEG, angleDeg + VIEW_CONE_HALF_ANGLE_DEG],
    );
    shapes.push(
      createPathShape(cone, { fill: "selection", fillOpacity: 0.25 }),
      createPathShape(createCirclePath(centre, 3.5), { fill: "selection" }),
    );
  }
  return shapes;
}
