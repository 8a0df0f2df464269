import { getSegmentMidpoint } from "../../geometry/segment";
import type { SuggestedOpening } from "../../tracing/types";
import { drawBadge } from "../drawBadge";
import { createPathShape, type Shape } from "../shapes";
import { toScreenPoint, type Viewport } from "../viewport";
import { createSegmentsPath } from "./dragPreview";

const BADGE_RADIUS = 7;
const BADGE_LETTERS = { door: "D", window: "W" };

function drawSuggestion(
  { kind, segment }: SuggestedOpening,
  isSelected: boolean,
  viewport: Viewport,
): Shape[] {
  const color = isSelected ? "selection" : kind;
  const path = createSegmentsPath([segment], viewport);
  const position = toScreenPoint(getSegmentMidpoint(segment), viewport);
  const haloStyle = { strokeWidth: 30, strokeOpacity: 0.25, lineCap: "round" } as const;
  return [
    createPathShape(isSelected ? path : "", { stroke: color, ...haloStyle }),
    createPathShape(path, { stroke: color, strokeWidth: 10, strokeOpacity: 0.4 }),
    ...drawBadge(BADGE_LETTERS[kind], position, {
      radius: BADGE_RADIUS,
      fill: color,
      textSize: 8.5,
      strokeWidth: 1.5,
    }),
  ];
}

/** Suggestions are translucent and lettered, which tells them from openings that were added. */
export function drawSuggestions(
  suggestions: readonly SuggestedOpening[],
  selected: SuggestedOpening | undefined,
  viewport: Viewport,
): Shape[] {
  return suggestions.flatMap((item) => drawSuggestion(item, item === selected, viewport));
}
