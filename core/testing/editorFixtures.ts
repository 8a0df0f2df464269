import type { Point } from "../geometry/point";
import { createEditorState, type EditorState, type EditResult } from "../plan/editor/editorState";
import type { TouchContext } from "../plan/editor/touchContext";
import { getRegionElements } from "../plan/elements";
import { findElementAt } from "../plan/hitTest";
import { createEmptyLayout, type PlanLayout } from "../plan/layout";
import { setRegionOutline } from "../plan/outline";
import type { ElementType, PlanElement } from "../plan/planSchema";
import { RECTANGLE_OUTLINE } from "./planFixtures";

export const TOUCH_CONTEXT: TouchContext = {
  tolerance: 0.3,
  isSnapping: true,
  detectedWalls: [],
  pendingSuggestions: [],
};

/** An unscaled import, 10 m by 8 m, whose image file does not exist. */
export function createImageLayout(outline: readonly Point[] = RECTANGLE_OUTLINE): PlanLayout {
  const layout = createEmptyLayout({
    kind: "image2d",
    imagePath: `${"0".repeat(64)}.png`,
    imageSizePx: { width: 1000, height: 800 },
  });
  return setRegionOutline(layout, null, outline);
}

export function createTestState(
  layout: PlanLayout,
  changes: Partial<EditorState> = {},
): EditorState {
  return { ...createEditorState(layout), ...changes };
}

/** The whole plan's element of `type` that is closest to (`x`, `y`). */
export function getElementNear(
  layout: PlanLayout,
  type: ElementType,
  x: number,
  y: number,
): PlanElement {
  const element = findElementAt(getRegionElements(layout.elements, null, type), { x, y }, 0.2);
  if (!element) throw new Error(`layout has no ${type} near (${x}, ${y})`);
  return element;
}

/** Throws when `result` is a refusal. */
export function unwrapResult(result: EditResult): EditorState {
  if ("refusal" in result) throw new Error(`Edit was refused: ${result.refusal}`);
  return result;
}

/** Rounded to a micrometre, for comparison with `toEqual`. */
export function toPairs(points: readonly Point[]): number[][] {
  return points.map(({ x, y }) => [x, y].map((value) => Number(value.toFixed(6)) + 0));
}
