import { getVectorDirection } from "../compass/bearing";
import { getRingBounds, getRingPlacement } from "../drawing/ringGeometry";
import { findItemAt } from "../furniture/editing/hitTest";
import { getRegionItems } from "../furniture/itemRegion";
import { getDistance, subtractPoints, type Point } from "../geometry/point";
import { getRegionElements } from "../plan/elements";
import { findElementAt } from "../plan/hitTest";
import type { SpaceDocument } from "../space/documentSchema";
import type { ReadingSubject } from "./readingTypes";

export type PlanSelection = ReadingSubject | { readonly kind: "item"; readonly itemId: string };

/** The element within `tolerance` of `point`, else the piece or sector under it. Null outside the ring. */
export function findSelectionAt(
  document: SpaceDocument,
  roomId: string | null,
  point: Point,
  tolerance: number,
): PlanSelection | null {
  const ring = getRingPlacement(document.plan, roomId);
  const distance = getDistance(ring.centre, point);
  const outerRadius = getRingBounds(ring).max.x - ring.centre.x;
  if (distance > outerRadius) return null;

  const item = findItemAt(getRegionItems(document, roomId), point);
  // Elements must not take taps that are meant for an adjacent piece or for the ring's labels.
  const elementTolerance = item || distance > ring.radius ? tolerance / 2 : tolerance;
  const elements =
    roomId === null ? document.elements : getRegionElements(document.elements, roomId);
  const element = findElementAt(elements, point, elementTolerance);
  if (element) return { kind: "element", elementId: element.id };
  if (item) return { kind: "item", itemId: item.id };

  const { mountainIndex } = getVectorDirection(
    subtractPoints(point, ring.centre),
    document.compassMark.planNorthAngleDeg,
  );
  return { kind: "sector", mountainIndex };
}
