import { getDistance, type Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { deleteOpening, getFreeWallPoint, placeOpening } from "../edits/openingEdits";
import { deleteCorner, insertCorner } from "../edits/outlineEdits";
import { getElementPosition } from "../elementGeometry";
import { getRegionElements } from "../elements";
import { hasRealScale } from "../imagePlacement";
import type { OpeningType } from "../openings";
import type { PlanElement } from "../planSchema";
import {
  applyEdit,
  createElementMode,
  OVERVIEW_MODE,
  type EditorState,
  type EditResult,
} from "./editorState";

const DEFAULT_WIDTHS_M: Record<OpeningType, number> = { door: 0.9, window: 1.2 };
/** An unscaled image counts as 10 m long, while a home's plan with its margins is nearer 14 m. */
const UNSCALED_WIDTH_RATIO = 0.7;

/** Adds an opening of a usual width to the active region, and selects it. */
export function createOpening(state: EditorState, type: OpeningType, position: Point): EditResult {
  const widthRatio = hasRealScale(state.layout.plan) ? 1 : UNSCALED_WIDTH_RATIO;
  const width = DEFAULT_WIDTHS_M[type] * widthRatio;
  const layout = placeOpening(state.layout, { type, roomId: state.roomId, position, width });
  if (!layout) return { refusal: `The walls have no space left for a ${type}.` };
  const opening = layout.elements[layout.elements.length - 1];
  return applyEdit(state, layout, { mode: createElementMode(opening) });
}

/** Splits `wall` clear of its openings, and selects the new corner. */
export function splitWall(state: EditorState, wall: PlanElement): EditResult {
  const point = getFreeWallPoint(state.layout, wall);
  const layout = insertCorner(state.layout, wall, point);
  const corner = findMinimum(getRegionElements(layout.elements, wall.roomId, "corner"), (item) =>
    getDistance(getElementPosition(item), point),
  );
  return applyEdit(state, layout, { mode: createElementMode(corner ?? wall) });
}

/** `element` is a corner, door or window. A wall goes only when one of its corners does. */
export function deleteElement(state: EditorState, element: PlanElement): EditResult {
  const deleteFromLayout = element.type === "corner" ? deleteCorner : deleteOpening;
  return applyEdit(state, deleteFromLayout(state.layout, element), { mode: OVERVIEW_MODE });
}
