import { getVectorDirection } from "../compass/bearing";
import { getRingBounds, getRingPlacement } from "../drawing/ringGeometry";
import { getDistance, subtractPoints, type Point } from "../geometry/point";
import { getRegionElements } from "../plan/elements";
import { findElementAt } from "../plan/hitTest";
import type { SpaceDocument } from "../space/documentSchema";
import type { ReadingSubject } from "./readingTypes";

/** The element within `tolerance` of `point`, else the sector under it, else null outside the ring. */
export function findSubjectAt(
  document: SpaceDocument,
  roomId: string | null,
  point: Point,
  tolerance: number,
): ReadingSubject | null {
  const ring = getRingPlacement(document.plan, roomId);
  const distance = getDistance(ring.centre, point);
  const outerRadius = getRingBounds(ring).max.x - ring.centre.x;
  if (distance > outerRadius) return null;

  // Corners come close to the ring, and must not take taps that are meant for its labels.
  const elementTolerance = distance > ring.radius ? tolerance / 2 : tolerance;
  const elements =
    roomId === null ? document.elements : getRegionElements(document.elements, roomId);
  const element = findElementAt(elements, point, elementTolerance);
  if (element) return { kind: "element", elementId: element.id };

  const { mountainIndex } = getVectorDirection(
    subtractPoints(point, ring.centre),
    document.compassMark.planNorthAngleDeg,
  );
  return { kind: "sector", mountainIndex };
}
