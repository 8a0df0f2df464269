import { getPlanAngle } from "../geometry/angle";
import { getBounds } from "../geometry/bounds";
import { addPoints, getDistance, scalePoint, subtractPoints, type Point } from "../geometry/point";
import { getSegmentDirection, getSegmentLength } from "../geometry/segment";
import {
  getElementPosition,
  getElementSegment,
  getFacingVector,
  isOpening,
} from "../plan/elementGeometry";
import type { PlanLayout } from "../plan/layout";
import type { PlanElement, Room } from "../plan/planSchema";
import { drawBackedText } from "./drawBadge";
import { createArcPath, createCirclePath, createLinePath, createPolygonPath } from "./paths";
import { createPathShape, type Shape } from "./shapes";
import { estimateTextWidth } from "./textWidth";
import { toScreenPoint, toScreenPoints, toScreenRect, type Viewport } from "./viewport";

const WALL_WIDTH = 4.5;
const ROOM_WALL_WIDTH = 2;
/** Over an image the walls are already drawn, so the outline is thinner. */
const TRACED_WIDTH_RATIO = 0.5;
const OPENING_WIDTH = 5.5;
/** A wider door slides or has two leaves, so a single swing would misrepresent it. */
const MAX_LEAF_WIDTH_M = 1.25;
const SAME_DOOR_DISTANCE_M = 0.3;
const ROOM_NAME_SIZE = 10;
const ROOM_NAME_OFFSET = 14;

export function createElementPath(element: PlanElement, viewport: Viewport): string {
  return createLinePath(toScreenPoints(element.geometry, viewport));
}

function createDoorSwingPath(door: PlanElement, viewport: Viewport): string {
  const segment = getElementSegment(door);
  const widthM = getSegmentLength(segment);
  if (door.isOpenPassage) return "";
  if (door.isCupboardDoor || widthM > MAX_LEAF_WIDTH_M) return createElementPath(door, viewport);

  const leafEnd = addPoints(segment[1], scalePoint(getFacingVector(door), -widthM));
  const [hinge, tip] = toScreenPoints([segment[1], leafEnd], viewport);
  const closedDeg = getPlanAngle(getSegmentDirection(segment)) + 180;
  return (
    createLinePath([hinge, tip]) +
    createArcPath(hinge, getDistance(hinge, tip), closedDeg, closedDeg + 90)
  );
}

/** A door between two rooms is an element of both, and has only one leaf. */
function omitRepeatedDoors(doors: readonly PlanElement[]): PlanElement[] {
  const positions = doors.map(getElementPosition);
  return doors.filter((_door, index) =>
    positions
      .slice(0, index)
      .every((position) => getDistance(position, positions[index]) > SAME_DOOR_DISTANCE_M),
  );
}

function drawOpenings({ plan, elements }: PlanLayout, viewport: Viewport): Shape[] {
  const openings = elements.filter(isOpening);
  const doors = openings.filter(({ type }) => type === "door");
  const doorPaths = doors.map((door) => createElementPath(door, viewport));
  const windowPaths = openings
    .filter(({ type }) => type === "window")
    .map((item) => createElementPath(item, viewport));

  // An image shows its own door swings, which a drawn swing could contradict.
  const doorShapes =
    plan.imagePath === null
      ? [
          createPathShape(doorPaths, { stroke: "face", strokeWidth: OPENING_WIDTH }),
          createPathShape(doorPaths, { stroke: "door", strokeWidth: 1, dash: "2 2" }),
          createPathShape(
            omitRepeatedDoors(doors).map((door) => createDoorSwingPath(door, viewport)),
            { stroke: "door", strokeWidth: 1.4 },
          ),
        ]
      : [
          createPathShape(doorPaths, { stroke: "door", strokeWidth: OPENING_WIDTH }),
          createPathShape(doorPaths, { stroke: "brassLight", strokeWidth: 1.5, dash: "2 2" }),
        ];
  return [
    ...doorShapes,
    createPathShape(windowPaths, { stroke: "window", strokeWidth: OPENING_WIDTH }),
    createPathShape(windowPaths, { stroke: "windowGlass", strokeWidth: OPENING_WIDTH - 2.4 }),
  ];
}

/** The outline, rooms, doors and windows. Stroke widths do not depend on the zoom. */
export function drawPlan(layout: PlanLayout, viewport: Viewport): Shape[] {
  const { outline, rooms, imagePath } = layout.plan;
  const outlinePath = createPolygonPath(toScreenPoints(outline, viewport));
  const roomPaths = rooms.map((room) => createPolygonPath(toScreenPoints(room.outline, viewport)));
  const stroke = imagePath === null ? "wall" : "ringBand";
  const widthRatio = imagePath === null ? 1 : TRACED_WIDTH_RATIO;
  return [
    createPathShape(outlinePath, { fill: "floor", fillOpacity: 0.08 }),
    createPathShape(roomPaths, { stroke, strokeWidth: ROOM_WALL_WIDTH * widthRatio }),
    createPathShape(outlinePath, { stroke, strokeWidth: WALL_WIDTH * widthRatio }),
    ...drawOpenings(layout, viewport),
  ];
}

/** Moves a name up or down, just far enough to uncover the mark at `markCentre`. */
function avoidCentreMark(position: Point, textWidth: number, markCentre: Point): Point {
  const { x, y } = subtractPoints(position, markCentre);
  const isClear =
    Math.abs(x) >= textWidth / 2 + ROOM_NAME_OFFSET || Math.abs(y) >= ROOM_NAME_OFFSET;
  if (isClear) return position;
  return { x: position.x, y: markCentre.y + (y < 0 ? -ROOM_NAME_OFFSET : ROOM_NAME_OFFSET) };
}

/**
 * Names each room that is wide enough on the screen to hold its name.
 * No name covers `ringCentre`, which is a screen point.
 */
export function drawRoomNames(
  rooms: readonly Room[],
  viewport: Viewport,
  ringCentre?: Point,
): Shape[] {
  return rooms.flatMap(({ name, centre, outline }): Shape[] => {
    const textWidth = estimateTextWidth(name, ROOM_NAME_SIZE);
    if (textWidth > toScreenRect(getBounds(outline), viewport).width) return [];
    const position = addPoints(toScreenPoint(centre, viewport), { x: 0, y: ROOM_NAME_OFFSET });
    return drawBackedText({
      kind: "text",
      text: name,
      position: ringCentre ? avoidCentreMark(position, textWidth, ringCentre) : position,
      size: ROOM_NAME_SIZE,
      font: "sansBold",
      fill: "wall",
    });
  });
}

/** `centre` is a screen point. */
export function drawCentreMark(centre: Point): Shape[] {
  return [
    createPathShape(createCirclePath(centre, 4.5), {
      fill: "face",
      stroke: "northMarker",
      strokeWidth: 1.5,
    }),
    createPathShape(createCirclePath(centre, 1.5), { fill: "northMarker" }),
  ];
}
