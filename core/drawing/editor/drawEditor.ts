import { drawFurniture } from "../../furniture/drawing/drawFurniture";
import { getPlanAngle } from "../../geometry/angle";
import type { Polygon } from "../../geometry/polygon";
import { getSelectedElement, type EditorState } from "../../plan/editor/editorState";
import { getReviewedSuggestion } from "../../plan/editor/suggestions";
import { getElementPosition, getFacingVector } from "../../plan/elementGeometry";
import { setRegionOutline } from "../../plan/outline";
import type { PlanElement } from "../../plan/planSchema";
import { getRegion } from "../../plan/regions";
import type { LengthUnit } from "../../settings/settingsSchema";
import type { SuggestedOpening } from "../../tracing/types";
import { drawCentreMark, drawPlan, drawRoomNames } from "../drawPlan";
import { drawElementHighlight } from "../drawSelection";
import { createPolygonPath, getPolarPoint } from "../paths";
import { createPathShape, type Shape } from "../shapes";
import { toScreenPoint, toScreenPoints, type Viewport } from "../viewport";
import { drawActiveHandle, drawEditablePath, drawHalo, drawHandles } from "./drawHandles";
import { drawSuggestions } from "./drawSuggestions";
import { drawWallLengths } from "./drawWallLengths";

const CORNER_HANDLE_RADIUS = 4.5;
const ENTRANCE_MARKER_GAP = 7;
const ENTRANCE_MARKER_SIZE = 13;

export interface EditorScene {
  readonly state: EditorState;
  readonly pendingSuggestions: readonly SuggestedOpening[];
  /** A traced room that the user has not added yet. */
  readonly newRoomOutline: Polygon | null;
}

function drawRegionHighlight(outline: Polygon, viewport: Viewport): Shape {
  return createPathShape(createPolygonPath(toScreenPoints(outline, viewport)), {
    // A pale fill, because a dark blue one turns the warm floor grey.
    fill: "windowGlass",
    fillOpacity: 0.4,
    stroke: "selection",
    strokeWidth: 2.5,
  });
}

/** A triangle outside the main door that points in, as printed plans mark an entrance. */
function drawEntranceMarker(elements: readonly PlanElement[], viewport: Viewport): Shape[] {
  const door = elements.find(({ isMainDoor }) => isMainDoor);
  if (!door) return [];
  const facingDeg = getPlanAngle(getFacingVector(door));
  const position = toScreenPoint(getElementPosition(door), viewport);
  const tip = getPolarPoint(position, ENTRANCE_MARKER_GAP, facingDeg);
  const base = [-30, 30].map((turn) => getPolarPoint(tip, ENTRANCE_MARKER_SIZE, facingDeg + turn));
  const path = createPolygonPath([tip, ...base]);
  return [createPathShape(path, { fill: "northMarker", stroke: "face", strokeWidth: 1 })];
}

function drawSelectionHandles(element: PlanElement, viewport: Viewport): Shape[] {
  if (element.type === "corner") return drawActiveHandle(getElementPosition(element), viewport);
  return element.type === "wall" ? [] : [drawHandles(element.geometry, viewport)];
}

function drawModeShapes(scene: EditorScene, viewport: Viewport): Shape[] {
  const { state, pendingSuggestions, newRoomOutline } = scene;
  const { layout, roomId, mode } = state;
  const { outline, centre } = getRegion(layout.plan, roomId);
  const centreMark = drawCentreMark(toScreenPoint(centre, viewport));
  switch (mode.kind) {
    case "trace":
      return [
        ...drawEditablePath(mode.corners, viewport),
        ...mode.corners.slice(-1).flatMap((corner) => drawActiveHandle(corner, viewport)),
      ];
    case "newRoom":
      return [drawRegionHighlight(newRoomOutline ?? [], viewport)];
    case "newOpening":
      return [drawHalo(createPolygonPath(toScreenPoints(outline, viewport)))];
    case "centre":
      return drawActiveHandle(centre, viewport);
    default: {
      const reviewed = getReviewedSuggestion(state, pendingSuggestions);
      const handleColor = roomId === null ? "northMarker" : "selection";
      const selected = getSelectedElement(state);
      return [
        ...centreMark,
        ...drawSuggestions(pendingSuggestions, reviewed, viewport),
        ...(selected && selected.type !== "corner" ? drawElementHighlight(selected, viewport) : []),
        drawHandles(outline, viewport, handleColor, CORNER_HANDLE_RADIUS),
        ...(selected ? drawSelectionHandles(selected, viewport) : []),
      ];
    }
  }
}

export function drawEditor(scene: EditorScene, viewport: Viewport, unit: LengthUnit): Shape[] {
  const { roomId, mode } = scene.state;
  // The outline being retraced stays in the layout until the new one closes, but is not drawn.
  const isRetracing = mode.kind === "trace" && mode.purpose === "outline";
  const layout = isRetracing
    ? setRegionOutline(scene.state.layout, roomId, [])
    : scene.state.layout;
  const isRoomActive = roomId !== null && mode.kind !== "trace" && mode.kind !== "newRoom";
  const tracedRooms = layout.plan.rooms.filter(({ outline }) => outline.length > 0);
  // The highlight replaces the active room's own line, which would otherwise be drawn over it.
  const inactiveRooms = tracedRooms.filter(({ id }) => !isRoomActive || id !== roomId);
  // An image has its own printed dimensions.
  const hasLengths = layout.plan.imagePath === null;
  return [
    drawRegionHighlight(isRoomActive ? getRegion(layout.plan, roomId).outline : [], viewport),
    ...drawFurniture(layout.furniture, layout.plan, viewport),
    ...drawPlan({ ...layout, plan: { ...layout.plan, rooms: inactiveRooms } }, viewport),
    ...(hasLengths ? drawWallLengths(layout, roomId, viewport, unit) : []),
    ...drawRoomNames(tracedRooms, viewport),
    ...drawEntranceMarker(layout.elements, viewport),
    ...drawModeShapes(scene, viewport),
  ];
}
