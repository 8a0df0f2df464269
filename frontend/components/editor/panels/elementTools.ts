import { addPoints, getDotProduct } from "@roomrose/core/geometry/point";
import { getSegmentDirection } from "@roomrose/core/geometry/segment";
import { createOpening, splitWall } from "@roomrose/core/plan/editor/elementActions";
import {
  getFreeWallPoint,
  setMainDoor,
  setOpeningWidth,
  slideOpening,
  switchOpeningType,
} from "@roomrose/core/plan/edits/openingEdits";
import { moveCorner, moveWall } from "@roomrose/core/plan/edits/outlineEdits";
import {
  getElementPosition,
  getElementSegment,
  getFacingVector,
} from "@roomrose/core/plan/elementGeometry";
import { getOpeningWidth } from "@roomrose/core/plan/openings";
import type { PlanElement } from "@roomrose/core/plan/planSchema";
import { ELEMENT_ICONS } from "../../plan/elementIcons";
import type { Editor } from "../usePlanEditor";
import { createOpeningTools, createSnapTool } from "./commonTools";
import { createAxisTools, createNudgeTools } from "./nudgeTools";
import type { Tool } from "./ToolPanel";

function createCornerTools(editor: Editor, corner: PlanElement, nudgeDistance: number): Tool[] {
  const position = getElementPosition(corner);
  return [
    ...createNudgeTools(nudgeDistance, (offset) =>
      editor.commitLayout(moveCorner(editor.state.layout, corner, addPoints(position, offset))),
    ),
    createSnapTool(editor),
  ];
}

function createWallTools(editor: Editor, wall: PlanElement, nudgeDistance: number): Tool[] {
  const { state, commitEdit, commitLayout } = editor;
  const normal = getFacingVector(wall);
  return [
    ...createAxisTools(normal, nudgeDistance, (offset) =>
      commitLayout(moveWall(state.layout, wall, getDotProduct(offset, normal))),
    ),
    {
      label: "Add corner",
      icon: "vector-polyline-plus",
      onPress: () => commitEdit(splitWall(state, wall)),
    },
    ...createOpeningTools((type) =>
      commitEdit(createOpening(state, type, getFreeWallPoint(state.layout, wall))),
    ),
  ];
}

function createOpeningEditTools(
  editor: Editor,
  opening: PlanElement,
  nudgeDistance: number,
): Tool[] {
  const { commitLayout } = editor;
  const { layout } = editor.state;
  const otherType = opening.type === "door" ? "window" : "door";
  const widenBy = (change: number): void =>
    commitLayout(setOpeningWidth(layout, opening, getOpeningWidth(opening) + change));
  const mainDoorTool: Tool = {
    label: "Main",
    icon: "star",
    accessibilityLabel: "Main door",
    isOn: opening.isMainDoor === true,
    onPress: () => commitLayout(setMainDoor(layout, opening.isMainDoor ? null : opening.id)),
  };
  return [
    ...createAxisTools(getSegmentDirection(getElementSegment(opening)), nudgeDistance, (offset) =>
      commitLayout(slideOpening(layout, opening, addPoints(getElementPosition(opening), offset))),
    ),
    { label: "Narrow", icon: "arrow-collapse-horizontal", onPress: () => widenBy(-nudgeDistance) },
    { label: "Widen", icon: "arrow-expand-horizontal", onPress: () => widenBy(nudgeDistance) },
    {
      label: "Switch",
      icon: ELEMENT_ICONS[otherType],
      accessibilityLabel: `Switch to a ${otherType}`,
      onPress: () => commitLayout(switchOpeningType(layout, opening)),
    },
    ...(opening.type === "door" ? [mainDoorTool] : []),
  ];
}

/** The buttons that do what dragging `element` does, and its other edits. */
export function createElementTools(
  editor: Editor,
  element: PlanElement,
  nudgeDistance: number,
): Tool[] {
  if (element.type === "corner") return createCornerTools(editor, element, nudgeDistance);
  if (element.type === "wall") return createWallTools(editor, element, nudgeDistance);
  return createOpeningEditTools(editor, element, nudgeDistance);
}
