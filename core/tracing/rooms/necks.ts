import { getSegmentLength } from "../../geometry/segment";
import type { Size } from "../../geometry/size";
import { countOverlap, drawComponents, findComponents, type Component } from "../raster/components";
import { erodeMask } from "../raster/morphology";
import { cutFloor, findNecks, sortByLength } from "./cuts";

/** In door widths. */
const NECK_WIDTH = { min: 0.5, max: 4 };
/** The side of a square that must fit into the floor on both sides of a neck. */
const MIN_ROOM_WIDTH = { perDoorWidth: 1.5, perNeckWidth: 1.25 };

/**
 * Splits an area wherever it narrows between two room-sized parts. That closes the openings whose
 * jambs are not in line, which continuing a wall does not find.
 */
export function splitAtNecks(area: Component, size: Size, doorWidth: number): Component[] {
  const minRoomWidth = MIN_ROOM_WIDTH.perDoorWidth * doorWidth;
  if (area.area < 2 * minRoomWidth ** 2) return [area];
  const floor = drawComponents([area], size);
  for (const neck of sortByLength(findNecks(floor, NECK_WIDTH.max * doorWidth))) {
    const neckWidth = getSegmentLength(neck);
    if (neckWidth < NECK_WIDTH.min * doorWidth) continue;
    const roomWidth = Math.max(minRoomWidth, MIN_ROOM_WIDTH.perNeckWidth * neckWidth);
    const roomCentres = erodeMask(floor, roomWidth / 2);
    if (findComponents(roomCentres).length < 2) continue;
    const rooms = cutFloor(floor, neck).filter((part) => countOverlap(part, roomCentres) > 0);
    if (rooms.length === 2) return rooms.flatMap((room) => splitAtNecks(room, size, doorWidth));
  }
  return [area];
}
