import { getBoxCorners } from "../geometry/box";
import { getDistance, type Point } from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import { getRayPoint } from "../geometry/ray";
import { getElementPosition, isReflexCorner } from "../plan/elementGeometry";
import type { PlanLayout } from "../plan/layout";
import type { PlanElement } from "../plan/planSchema";
import type { LengthUnit } from "../settings/settingsSchema";
import { describeFinding, type FindingText } from "./describeFinding";
import { findCornersAimedAt } from "./findings";
import { getBoundingRadius, getEnvelope } from "./footprint";
import { getBeamOutline } from "./room/beams";
import { getRoomModel } from "./room/roomModel";
import { MAX_WALL_THICKNESS_M } from "./room/roomOpenings";
import type { CornerFinding } from "./rules/finding";
import { WALL_CORNER_RANGE_M } from "./thresholds";

/** A sharp corner that points at a piece. The geometry is in plan coordinates. */
export interface CornerWarning extends FindingText {
  readonly apex: Point;
  readonly cone: Polygon;
  readonly target: Polygon;
}

export function getCornerWarnings(layout: PlanLayout, unit: LengthUnit): CornerWarning[] {
  return findCornersAimedAt(layout, layout.furniture).map((finding) => ({
    ...describeFinding(finding, layout, unit),
    apex: finding.line.origin,
    cone: getBeamOutline(finding.beam, finding.line),
    target: getBoxCorners(getEnvelope(finding.item)),
  }));
}

/** A corner of the plan's outline is also a corner of the room inside it, a wall's thickness away. */
function isSameCorner(corner: PlanElement, other: PlanElement): boolean {
  if (other.roomId === corner.roomId) return other === corner;
  return (
    other.type === "corner" &&
    getDistance(getElementPosition(corner), getElementPosition(other)) <= MAX_WALL_THICKNESS_M
  );
}

/** The findings that the element `elementId` causes. Empty unless it is a sharp corner. */
export function getCornerFindings(layout: PlanLayout, elementId: string): CornerFinding[] {
  const corner = layout.elements.find(({ id, type }) => id === elementId && type === "corner");
  if (!corner) return [];
  const sourceIds = layout.elements
    .filter((element) => isSameCorner(corner, element))
    .map(({ id }) => id);
  const apex = getElementPosition(corner);
  const reach = WALL_CORNER_RANGE_M + MAX_WALL_THICKNESS_M;
  const nearbyItems = layout.furniture.filter(
    (item) => getDistance(apex, item.centre) <= reach + getBoundingRadius(item),
  );
  return findCornersAimedAt(layout, nearbyItems).filter(({ beam }) =>
    sourceIds.includes(beam.sourceId),
  );
}

/** The floor that `element` points at, furnished or not. Empty unless it is a sharp corner. */
export function getCornerCone(layout: PlanLayout, element: PlanElement): Polygon {
  if (!isReflexCorner(element)) return [];
  const { cornerBeams } = getRoomModel(layout, element.roomId);
  const rays = cornerBeams.find(({ sourceId }) => sourceId === element.id)?.rays;
  return rays ? [rays[0].origin, ...rays.map((ray) => getRayPoint(ray, ray.length))] : [];
}

/** What the element `elementId` points at. Empty unless it is a jutting corner of a furnished plan. */
export function describeCornerAim(
  layout: PlanLayout,
  elementId: string,
  unit: LengthUnit,
): FindingText[] {
  const findings = getCornerFindings(layout, elementId);
  const isJutting = layout.elements.some(
    (element) => element.id === elementId && isReflexCorner(element),
  );
  if (findings.length === 0 && isJutting && layout.furniture.length > 0) {
    return [{ text: "This corner points at no bed or seat on the plan.", remedy: null }];
  }
  return findings.map((finding) => describeFinding(finding, layout, unit));
}
