import { describeElementSize } from "@roomrose/core/plan/editor/descriptions";
import { createElementMode, getSelectedElement } from "@roomrose/core/plan/editor/editorState";
import { getReviewedSuggestion } from "@roomrose/core/plan/editor/suggestions";
import { getElementName, getRegionElements } from "@roomrose/core/plan/elements";
import type { LengthUnit } from "@roomrose/core/settings/settingsSchema";
import { ELEMENT_ICONS } from "../../plan/elementIcons";
import type { PanelListItem } from "../PanelList";
import type { Editor } from "../usePlanEditor";

/** Corners are left out: they have handles on the plan, and would double the list. */
const LISTED_TYPES = ["door", "window", "wall"] as const;

/** The doors, windows and walls of the active region. */
export function createElementItems({ state, setMode }: Editor, unit: LengthUnit): PanelListItem[] {
  const { plan, elements } = state.layout;
  const selectedElement = getSelectedElement(state);
  const listedElements = LISTED_TYPES.flatMap((type) =>
    getRegionElements(elements, state.roomId, type),
  );
  return listedElements.map((element) => ({
    icon: ELEMENT_ICONS[element.type],
    label: getElementName(element, elements),
    detail: describeElementSize(plan, element, unit),
    isSelected: element === selectedElement,
    onPress: () => setMode(createElementMode(element)),
  }));
}

export function createSuggestionItems({
  state,
  pendingSuggestions,
  setMode,
}: Editor): PanelListItem[] {
  const reviewedSuggestion = getReviewedSuggestion(state, pendingSuggestions);
  return pendingSuggestions.map((suggestion, suggestionIndex) => ({
    icon: ELEMENT_ICONS[suggestion.kind],
    label: `Suggested ${suggestion.kind}`,
    detail: `${suggestionIndex + 1} of ${pendingSuggestions.length}`,
    isSelected: suggestion === reviewedSuggestion,
    onPress: () => setMode({ kind: "review", suggestionIndex }),
  }));
}
