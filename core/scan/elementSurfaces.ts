import { getDistance } from "../geometry/point";
import { getSegmentLength } from "../geometry/segment";
import { findMinimum } from "../math/scalar";
import { getElementPosition, getElementSegment } from "../plan/elementGeometry";
import type { PlanElement } from "../plan/planSchema";
import type { Ray } from "./camera";
import { convertFloorToPlan, convertPlanToFloor, type PlanAnchor } from "./floor";
import { createSurface, findSurfaceHit, type Surface } from "./surfaces";

/** The end of a wall selects its corner: this much of it, or a quarter of a short wall. */
const CORNER_REACH_M = 0.25;

/** The element as it stands in the room. A corner is a wall surface with no width. */
export function getElementSurface(element: PlanElement, anchor: PlanAnchor): Surface {
  const [start, end] =
    element.type === "corner"
      ? [getElementPosition(element), getElementPosition(element)]
      : getElementSegment(element);
  return createSurface(
    element.type === "corner" ? "wall" : element.type,
    [convertPlanToFloor(start, anchor), convertPlanToFloor(end, anchor)],
    anchor.floorHeight,
  );
}

/** The wall, corner, door or window that `ray` points at. */
export function findElementOnRay<Element extends PlanElement>(
  ray: Ray,
  elements: readonly Element[],
  anchor: PlanAnchor,
): Element | undefined {
  const surfaces = elements
    .filter(({ type }) => type !== "corner")
    .map((element) => ({ ...getElementSurface(element, anchor), element }));
  const hit = findSurfaceHit(ray, surfaces);
  if (hit?.surface.kind !== "wall") return hit?.surface.element;

  const planPoint = convertFloorToPlan(hit.floorPoint, anchor);
  const getHitDistance = (corner: Element): number =>
    getDistance(planPoint, getElementPosition(corner));
  const reach = Math.min(CORNER_REACH_M, getSegmentLength(hit.surface.segment) / 4);
  const corners = elements.filter(
    (item) => item.type === "corner" && getHitDistance(item) <= reach,
  );
  return findMinimum(corners, getHitDistance) ?? hit.surface.element;
}

/** The walls, doors and windows among `elements`, in plan coordinates. */
export function getPlanSurfaces(
  elements: readonly PlanElement[],
): Pick<Surface, "kind" | "segment">[] {
  return elements.flatMap((element) =>
    element.type === "corner" ? [] : { kind: element.type, segment: getElementSegment(element) },
  );
}
