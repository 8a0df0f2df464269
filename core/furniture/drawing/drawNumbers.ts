import { drawBadge } from "../../drawing/drawBadge";
import type { DrawingColor, Shape } from "../../drawing/shapes";
import { toScreenPoints, type Viewport } from "../../drawing/viewport";
import type { Point } from "../../geometry/point";
import { getElementPosition } from "../../plan/elementGeometry";
import { getRegionElements } from "../../plan/elements";
import type { PlanLayout } from "../../plan/layout";
import type { FurnitureItem } from "../furnitureSchema";

const ITEM_BADGE_RADIUS = 9;
const DOOR_BADGE_RADIUS = 7;
const TEXT_SIZE_RATIO = 1.25;

function drawNumbers(positions: readonly Point[], radius: number, fill: DrawingColor): Shape[] {
  return positions.flatMap((position, index) =>
    drawBadge(String(index + 1), position, { radius, fill, textSize: radius * TEXT_SIZE_RATIO }),
  );
}

/** Numbers `items` from 1. */
export function drawItemNumbers(
  items: readonly FurnitureItem[],
  viewport: Viewport,
  fill: DrawingColor,
): Shape[] {
  const centres = items.map(({ centre }) => centre);
  return drawNumbers(toScreenPoints(centres, viewport), ITEM_BADGE_RADIUS, fill);
}

/** Shows which door is "Door 2". A region with one door needs no number. */
export function drawDoorNumbers(
  { elements }: PlanLayout,
  roomId: string | null,
  viewport: Viewport,
): Shape[] {
  const positions = getRegionElements(elements, roomId, "door").map(getElementPosition);
  if (positions.length < 2) return [];
  return drawNumbers(toScreenPoints(positions, viewport), DOOR_BADGE_RADIUS, "door");
}
