import { getOffsetMountain } from "../compass/mountains";
import { getDistance } from "../geometry/point";
import { getCyclicItem } from "../math/cycle";
import { getElementPosition, isOpening } from "../plan/elementGeometry";
import { getRegionElements } from "../plan/elements";
import { getClosestWall } from "../plan/openings";
import type { SpaceDocument, SpaceElement } from "../space/documentSchema";
import type { ReadingSubject } from "./readingTypes";

export function getSubjectElement(document: SpaceDocument, elementId: string): SpaceElement {
  const element = document.elements.find(({ id }) => id === elementId);
  if (!element) throw new Error(`elementId ${elementId} is not in space ${document.space.id}`);
  return element;
}

/** A region's elements clockwise, with each wall followed by its doors and windows. */
export function getElementsInReadingOrder(
  document: SpaceDocument,
  roomId: string | null,
): SpaceElement[] {
  const elements = getRegionElements(document.elements, roomId);
  const walls = elements.filter(({ type }) => type === "wall");
  const openings = elements
    .filter(isOpening)
    .map((opening) => {
      const position = getElementPosition(opening);
      const wall = getClosestWall(walls, position);
      // Wall geometry runs counter-clockwise, so a clockwise traversal starts at its end.
      return { opening, wallId: wall.id, offset: getDistance(wall.geometry[1], position) };
    })
    .sort((a, b) => a.offset - b.offset);

  return elements
    .filter((element) => !isOpening(element))
    .flatMap((element) => [
      element,
      ...openings.filter(({ wallId }) => wallId === element.id).map(({ opening }) => opening),
    ]);
}

/** The next subject clockwise (`step` 1) or counter-clockwise (-1), within the same region. */
export function getAdjacentSubject(
  document: SpaceDocument,
  subject: ReadingSubject,
  step: 1 | -1,
): ReadingSubject {
  if (subject.kind === "sector") {
    return { kind: "sector", mountainIndex: getOffsetMountain(subject.mountainIndex, step).index };
  }
  const element = getSubjectElement(document, subject.elementId);
  const elements = getElementsInReadingOrder(document, element.roomId);
  const { id } = getCyclicItem(elements, elements.indexOf(element) + step);
  return { kind: "element", elementId: id };
}
