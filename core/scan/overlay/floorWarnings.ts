import { createPathShape, type Shape } from "../../drawing/shapes";
import { getCornerWarnings, type CornerWarning } from "../../furniture/cornerWarnings";
import type { Point } from "../../geometry/point";
import { getPolygonCentroid, isPointInPolygon } from "../../geometry/polygon";
import type { PlanLayout } from "../../plan/layout";
import { getRegion } from "../../plan/regions";
import type { LengthUnit } from "../../settings/settingsSchema";
import type { CameraView } from "../camera";
import { convertPlanToFloor, toWorldPoint, type PlanAnchor } from "../floor";
import { projectPoint } from "../projection";
import { drawOutlinedLine } from "./drawSurfaces";
import { createFloorPolygonPath } from "./floorPaths";

/** The sharp corners that point at furniture in one region, in floor coordinates. */
export function getFloorWarnings(
  layout: PlanLayout,
  roomId: string | null,
  anchor: PlanAnchor,
  unit: LengthUnit,
): CornerWarning[] {
  const { outline } = getRegion(layout.plan, roomId);
  const toFloor = (point: Point): Point => convertPlanToFloor(point, anchor);
  return getCornerWarnings(layout, unit)
    .filter(({ target }) => isPointInPolygon(getPolygonCentroid(target), outline))
    .map((warning) => ({
      ...warning,
      apex: toFloor(warning.apex),
      cone: warning.cone.map(toFloor),
      target: warning.target.map(toFloor),
    }));
}

/** The first warning whose corner or piece the camera is turned towards, at any tilt. */
export function findWarningAhead(
  view: CameraView,
  warnings: readonly CornerWarning[],
  floorHeight: number,
): CornerWarning | undefined {
  return warnings.find(({ apex, cone, target }) =>
    [apex, getPolygonCentroid(cone), getPolygonCentroid(target)].some((point) => {
      const screenPoint = projectPoint(view, toWorldPoint(point, floorHeight));
      return screenPoint !== null && screenPoint.x >= 0 && screenPoint.x <= view.width;
    }),
  );
}

export function drawFloorWarnings(
  view: CameraView,
  warnings: readonly CornerWarning[],
  floorHeight: number,
): Shape[] {
  const cones = warnings.map(({ cone }) => createFloorPolygonPath(view, cone, floorHeight));
  const targets = warnings.map(({ target }) => createFloorPolygonPath(view, target, floorHeight));
  return [
    createPathShape(cones, { fill: "unfavourable", fillOpacity: 0.16 }),
    ...drawOutlinedLine([...cones, ...targets], "unfavourable", 3.5),
  ];
}
