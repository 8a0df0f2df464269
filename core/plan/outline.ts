import { getPolygonCentroid, isSimplePolygon, type Polygon } from "../geometry/polygon";
import { getProjectionRatio, getSegmentLength } from "../geometry/segment";
import { createId } from "../space/createId";
import { getElementPosition, getElementSegment, isOpening } from "./elementGeometry";
import { getRegionElements } from "./elements";
import type { PlanLayout } from "./layout";
import { fitOpeningToWall, getClosestWall } from "./openings";
import { createOutlineElements, preserveIdentities } from "./outlineElements";
import type { PlanElement, Room } from "./planSchema";
import { getDefaultCentre, getRegion, updateRegion } from "./regions";

/** `opening` follows its wall when walls only moved; otherwise it goes to the closest wall. */
function reattachOpening(
  opening: PlanElement,
  previousWalls: readonly PlanElement[],
  walls: readonly PlanElement[],
): PlanElement {
  const position = getElementPosition(opening);
  const previousWallId = getClosestWall(previousWalls, position).id;
  const movedWall =
    walls.length === previousWalls.length
      ? walls.find(({ id }) => id === previousWallId)
      : undefined;
  const wall = getElementSegment(movedWall ?? getClosestWall(walls, position));
  const width = getSegmentLength(getElementSegment(opening));
  return {
    ...opening,
    geometry: fitOpeningToWall(wall, getProjectionRatio(position, wall), width),
  };
}

/**
 * Replaces the outline of the plan (`roomId` null) or of a room, and rebuilds its centre, walls,
 * corners and openings. An empty `outline` removes them. Throws for a non-simple polygon.
 */
export function setRegionOutline(
  layout: PlanLayout,
  roomId: string | null,
  outline: Polygon,
): PlanLayout {
  if (outline.length > 0 && !isSimplePolygon(outline)) {
    throw new Error(`outline with ${outline.length} vertices is not a simple polygon`);
  }
  const previousElements = getRegionElements(layout.elements, roomId);
  const outlineElements = preserveIdentities(
    createOutlineElements(outline, { planId: layout.plan.id, roomId }),
    previousElements.filter((element) => !isOpening(element)),
  );
  const previousWalls = getRegionElements(previousElements, roomId, "wall");
  const walls = getRegionElements(outlineElements, roomId, "wall");
  const openings = walls.length > 0 ? previousElements.filter(isOpening) : [];

  const region = getRegion(layout.plan, roomId);
  const centre = region.isCentreManual ? region.centre : getDefaultCentre(layout.plan, outline);
  return {
    ...layout,
    plan: updateRegion(layout.plan, roomId, { outline: [...outline], centre }),
    elements: [
      ...layout.elements.filter((element) => element.roomId !== roomId),
      ...outlineElements,
      ...openings.map((opening) => reattachOpening(opening, previousWalls, walls)),
    ],
  };
}

/** Appends the room to `layout.plan.rooms`. */
export function addRoom(layout: PlanLayout, name: string, outline: Polygon): PlanLayout {
  const centre = getPolygonCentroid(outline);
  const room: Room = { id: createId(), name, outline: [], centre, isCentreManual: false };
  const plan = { ...layout.plan, rooms: [...layout.plan.rooms, room] };
  return setRegionOutline({ ...layout, plan }, room.id, outline);
}
