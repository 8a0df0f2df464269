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

function getScanAxis({ layout }: FloorScan): number {
  return getDominantAxis(getPolygonEdges(layout.plan.outline));
}

/** Puts the centre of the scan on the origin, and the floor angle `topDeg` at the top. */
function createAnchor({ layout, floorHeight }: FloorScan, topDeg: number): PlanAnchor {
  const rotationDeg = normalizeAngle(-topDeg);
  const offset = scalePoint(rotatePoint(layout.plan.centre, rotationDeg), -1);
  return { rotationDeg, offset, floorHeight };
}

/** Every anchor that `alignScan` can give `scan`, whatever its north. */
export function getPossibleAnchors(scan: FloorScan): PlanAnchor[] {
  const axisDeg = getScanAxis(scan);
  return [0, 90, 180, 270].map((turnDeg) => createAnchor(scan, axisDeg + turnDeg));
}

/**
 * Centres the scan on the origin and rotates it, with north, so that its walls sit square on the
 * screen. Of the four such rotations, it takes the one that leaves north closest to the top.
 */
export function alignScan(scan: FloorScan, northAngleDeg: number): AlignedScan {
  const { layout } = scan;
  const anchor = createAnchor(scan, getClosestAxisDirection(getScanAxis(scan), northAngleDeg));
  return {
    layout: renumberElements(transformLayout(layout, (point) => convertFloorToPlan(point, anchor))),
    planNorthAngleDeg: normalizeAngle(northAngleDeg + anchor.rotationDeg),
    anchor,
  };
}
