import { getSegmentMidpoint } from "@roomrose/core/geometry/segment";
import { describeElementSize, describePosition } from "@roomrose/core/plan/editor/descriptions";
import { createElementMode, getSelectedElement } from "@roomrose/core/plan/editor/editorState";
import { getReviewedSuggestion } from "@roomrose/core/plan/editor/suggestions";
import { getElementPosition } from "@roomrose/core/plan/elementGeometry";
import { getElementName, getRegionElements } from "@roomrose/core/plan/elements";
import { getRegion } from "@roomrose/core/plan/regions";
import type { LengthUnit } from "@roomrose/core/settings/settingsSchema";
import { ELEMENT_ICONS } from "../../plan/elementIcons";
import type { PanelListItem } from "../PanelList";
import type { Editor } from "../usePlanEditor";

/** Corners are left out: they have handles on the plan, and would double the list. */
const LISTED_TYPES = ["door", "window", "wall"] as const;

/** The doors, windows and walls of the active region. */
export function createElementItems({ state, setMode }: Editor, unit: LengthUnit): PanelListItem[] {
  const { plan, elements } = state.layout;
  const { outline } = getRegion(plan, state.roomId);
  const selectedElement = getSelectedElement(state);
  const listedElements = LISTED_TYPES.flatMap((type) =>
    getRegionElements(elements, state.roomId, type),
  );
  return listedElements.map((element) => ({
    icon: ELEMENT_ICONS[element.type],
    label: getElementName(element, elements),
    detail:
      describeElementSize(plan, element, unit) ??
      describePosition(getElementPosition(element), outline),
    isSelected: element === selectedElement,
    onPress: () => setMode(createElementMode(element)),
  }));
}

export function createSuggestionItems({
  state,
  pendingSuggestions,
  setMode,
}: Editor): PanelListItem[] {
  const { outline } = getRegion(state.layout.plan, state.roomId);
  const reviewedSuggestion = getReviewedSuggestion(state, pendingSuggestions);
  return pendingSuggestions.map((suggestion, suggestionIndex) => ({
    icon: ELEMENT_ICONS[suggestion.kind],
    label: `Suggested ${suggestion.kind}`,
    detail: describePosition(getSegmentMidpoint(suggestion.segment), outline),
    isSelected: suggestion === reviewedSuggestion,
    onPress: () => setMode({ kind: "review", suggestionIndex }),
  }));
}
