import { getDistance } from "../../geometry/point";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getDistanceToSegment, getSegmentLength, getSegmentMidpoint } from "../../geometry/segment";
import { getCyclicItem } from "../../math/cycle";
import type { SuggestedOpening } from "../../tracing/types";
import { placeOpening } from "../edits/openingEdits";
import { getElementPosition, getElementSegment, isOpening } from "../elementGeometry";
import { getRegionElements } from "../elements";
import { convertPixelToPlan, convertPlanToPixel, getImagePlacement } from "../imagePlacement";
import { getClosestWall } from "../openings";
import { getRegion } from "../regions";
import { applyEdit, type EditorState, type EditResult } from "./editorState";

/** A point this close to a suggestion, as a share of its width, is at the same gap in the wall. */
const SAME_GAP_RATIO = 0.2;
const SAME_VERTEX_DISTANCE_M = 1e-6;

/** True while the user has not changed the outline that the tracer found. */
export function isSameOutline(outline: Polygon, tracedOutline: Polygon): boolean {
  return (
    outline.length === tracedOutline.length &&
    outline.every(
      (vertex, index) => getDistance(vertex, tracedOutline[index]) < SAME_VERTEX_DISTANCE_M,
    )
  );
}

/** The suggestions on the active region's outline that have been neither added nor dismissed. */
export function getPendingSuggestions(
  { layout, roomId, dismissedPixels }: EditorState,
  suggestions: readonly SuggestedOpening[],
): SuggestedOpening[] {
  const placement = getImagePlacement(layout.plan);
  if (!placement) return [];
  const walls = getPolygonEdges(getRegion(layout.plan, roomId).outline);
  const openings = getRegionElements(layout.elements, roomId).filter(isOpening);
  const resolvedPoints = [
    ...openings.map(getElementPosition),
    ...dismissedPixels.map((pixel) => convertPixelToPlan(pixel, placement)),
  ];

  return suggestions.filter(({ segment }) => {
    const midpoint = getSegmentMidpoint(segment);
    const tolerance = getSegmentLength(segment) * SAME_GAP_RATIO;
    return (
      walls.some((wall) => getDistanceToSegment(midpoint, wall) < tolerance) &&
      resolvedPoints.every((point) => getDistanceToSegment(point, segment) > tolerance) &&
      openings.every((item) => getDistanceToSegment(midpoint, getElementSegment(item)) > tolerance)
    );
  });
}

/** Undefined outside review mode, and once `pendingSuggestions` is empty. */
export function getReviewedSuggestion(
  { mode }: EditorState,
  pendingSuggestions: readonly SuggestedOpening[],
): SuggestedOpening | undefined {
  if (mode.kind !== "review" || pendingSuggestions.length === 0) return undefined;
  return getCyclicItem(pendingSuggestions, mode.suggestionIndex);
}

export function acceptSuggestions(
  state: EditorState,
  suggestions: readonly SuggestedOpening[],
): EditResult {
  const walls = getRegionElements(state.layout.elements, state.roomId, "wall");
  // Openings are numbered in the order of insertion, which should follow the walls' numbers.
  const sortedSuggestions = suggestions
    .map((suggestion) => ({
      ...suggestion,
      wallIndex: walls.indexOf(getClosestWall(walls, getSegmentMidpoint(suggestion.segment))),
    }))
    .sort((a, b) => a.wallIndex - b.wallIndex);
  const layout = sortedSuggestions.reduce((current, { kind, segment }) => {
    const position = getSegmentMidpoint(segment);
    const width = getSegmentLength(segment);
    return placeOpening(current, { type: kind, roomId: state.roomId, position, width }) ?? current;
  }, state.layout);
  return applyEdit(state, layout);
}

export function dismissSuggestions(
  state: EditorState,
  suggestions: readonly SuggestedOpening[],
): EditorState {
  const placement = getImagePlacement(state.layout.plan);
  if (!placement) return state;
  const pixels = suggestions.map(({ segment }) =>
    convertPlanToPixel(getSegmentMidpoint(segment), placement),
  );
  return { ...state, dismissedPixels: [...state.dismissedPixels, ...pixels] };
}
