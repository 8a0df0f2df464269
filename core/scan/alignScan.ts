import { normalizeAngle, rotatePoint } from "../geometry/angle";
import { scalePoint } from "../geometry/point";
import { getPolygonEdges } from "../geometry/polygon";
import { getClosestAxisDirection, getDominantAxis } from "../geometry/wallAxis";
import { renumberElements } from "../plan/edits/outlineNodes";
import { transformLayout } from "../plan/edits/transformLayout";
import type { PlanLayout } from "../plan/layout";
import { convertFloorToPlan, type PlanAnchor } from "./floor";

/** A finished scan, in floor coordinates. */
export interface FloorScan {
  readonly layout: PlanLayout;
  readonly floorHeight: number;
}

interface AlignedScan {
  readonly layout: PlanLayout;
  readonly planNorthAngleDeg: number;
  readonly anchor: PlanAnchor;
}

/**
 * Centres the scan on the origin and rotates it, with north, so that its walls sit square on the
 * screen. Of the four such rotations, it takes the one that leaves north closest to the top.
 */
export function alignScan({ layout, floorHeight }: FloorScan, northAngleDeg: number): AlignedScan {
  const axisDeg = getDominantAxis(getPolygonEdges(layout.plan.outline));
  const rotationDeg = normalizeAngle(-getClosestAxisDirection(axisDeg, northAngleDeg));
  const offset = scalePoint(rotatePoint(layout.plan.centre, rotationDeg), -1);
  const anchor = { rotationDeg, offset, floorHeight };
  return {
    layout: renumberElements(transformLayout(layout, (point) => convertFloorToPlan(point, anchor))),
    planNorthAngleDeg: normalizeAngle(northAngleDeg + rotationDeg),
    anchor,
  };
}
