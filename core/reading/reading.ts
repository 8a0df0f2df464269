import { formatBearing, roundBearing } from "../compass/bearing";
import { getMountainAtBearing } from "../compass/mountains";
import { getRegionName } from "../plan/describeRegion";
import { getElementPosition, isReflexCorner } from "../plan/elementGeometry";
import { ELEMENT_TYPE_NAMES, getElementName } from "../plan/elements";
import { getRegion } from "../plan/regions";
import type { SpaceDocument, SpaceElement } from "../space/documentSchema";
import { getBlockedReading, getDirectionReading } from "./directionReading";
import type { MountainReference, Reading, ReadingSubject } from "./readingTypes";
import { getSectorReading } from "./sectorReading";
import { getSubjectElement } from "./subjects";
import { formatMountain } from "./wording";

function getCornerAim(corner: SpaceElement): MountainReference {
  const bearingDeg = roundBearing(corner.facingBearingDeg + 180);
  const mountain = getMountainAtBearing(bearingDeg);
  const text =
    `Juts into the room, pointing to ${formatMountain(mountain)} at ` +
    `${formatBearing(bearingDeg)}. Tradition keeps beds and seats off that line.`;
  return { mountain, bearingDeg, text };
}

/** Null when the default name, such as "Wall 2", already says as much. */
function getTypeName(element: SpaceElement): string | null {
  if (element.isMainDoor) return "Main door";
  return element.label === null ? null : ELEMENT_TYPE_NAMES[element.type];
}

export function getElementCaption(document: SpaceDocument, element: SpaceElement): string {
  return [getElementName(element, document.elements), getTypeName(element), "faces"]
    .filter((part) => part !== null)
    .join(" · ");
}

function getElementReading(
  document: SpaceDocument,
  element: SpaceElement,
  ringRoomId: string | null = element.roomId,
): Reading {
  const roomPrefix =
    element.roomId === ringRoomId ? "" : `${getRegionName(document.plan, element.roomId)} · `;
  const reading = getDirectionReading({
    name: getElementName(element, document.elements),
    caption: roomPrefix + getElementCaption(document, element),
    facingBearingDeg: element.facingBearingDeg,
    position: getElementPosition(element),
    centre: getRegion(document.plan, ringRoomId).centre,
    mark: document.compassMark,
  });
  if (reading.status === "blocked") return reading;
  return {
    ...reading,
    details: {
      ...reading.details,
      advice: reading.mountain.facingAdvice[element.type],
      cornerAim: isReflexCorner(element) ? getCornerAim(element) : null,
    },
  };
}

/**
 * The reading that the sheet, the live view and the report all display. An element's location is
 * measured from the centre of region `ringRoomId`, which defaults to its own.
 */
export function getReading(
  document: SpaceDocument,
  subject: ReadingSubject,
  ringRoomId?: string | null,
): Reading {
  if (subject.kind === "element") {
    return getElementReading(document, getSubjectElement(document, subject.elementId), ringRoomId);
  }
  const reading = getSectorReading(subject.mountainIndex);
  return getBlockedReading(reading.name, document.compassMark) ?? reading;
}
