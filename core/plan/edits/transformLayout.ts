import { getPlanAngle, getUnitVector } from "../../geometry/angle";
import { addPoints, subtractPoints, type Point } from "../../geometry/point";
import type { PlanLayout } from "../layout";
import type { Region } from "../regions";

/**
 * Applies `transformPoint` to all geometry. Furniture keeps its real size.
 * `transformPoint` must not mirror, because element geometry is ordered counter-clockwise.
 */
export function transformLayout(
  layout: PlanLayout,
  transformPoint: (point: Point) => Point,
): PlanLayout {
  const transformPoints = (points: readonly Point[]): Point[] =>
    points.map((point) => transformPoint(point));
  const transformRegion = <Item extends Region>(region: Item): Item => ({
    ...region,
    outline: transformPoints(region.outline),
    centre: transformPoint(region.centre),
  });

  return {
    plan: { ...transformRegion(layout.plan), rooms: layout.plan.rooms.map(transformRegion) },
    elements: layout.elements.map((element) => ({
      ...element,
      geometry: transformPoints(element.geometry),
    })),
    furniture: layout.furniture.map((item) => {
      const centre = transformPoint(item.centre);
      const front = transformPoint(addPoints(item.centre, getUnitVector(item.rotationDeg)));
      return { ...item, centre, rotationDeg: getPlanAngle(subtractPoints(front, centre)) };
    }),
  };
}
