import { getDirection, type Direction } from "../compass/bearing";
import { normalizeAngle } from "../geometry/angle";
import { getRegion } from "../plan/regions";
import { getDirectionReading } from "../reading/directionReading";
import type { Reading } from "../reading/readingTypes";
import type { CompassMark, SpaceDocument } from "../space/documentSchema";
import { CATALOGUE, getItemName } from "./catalogue";
import type { FurnitureItem } from "./furnitureSchema";

/** The plan angle of the direction that tradition reads, such as the head of a bed. */
export function getFacingAngle({ kind, rotationDeg }: FurnitureItem): number {
  return normalizeAngle(rotationDeg + CATALOGUE[kind].facingOffsetDeg);
}

export function getItemDirection(item: FurnitureItem, mark: CompassMark): Direction {
  return getDirection(getFacingAngle(item) - mark.planNorthAngleDeg);
}

/** The mountain that `item` lies in is measured from the centre of the region `roomId`. */
export function getItemReading(
  document: SpaceDocument,
  item: FurnitureItem,
  roomId: string | null,
): Reading {
  const name = getItemName(item, document.furniture);
  return getDirectionReading({
    name,
    caption: `${name} · ${CATALOGUE[item.kind].facingPhrase}`,
    facingBearingDeg: getItemDirection(item, document.compassMark).bearingDeg,
    position: item.centre,
    centre: getRegion(document.plan, roomId).centre,
    mark: document.compassMark,
  });
}
