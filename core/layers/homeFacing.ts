import { getElementsInReadingOrder } from "../reading/subjects";
import type { SpaceDocument, SpaceElement } from "../space/documentSchema";
import { createNumberField } from "../units/textInput";
import { parseInteger } from "./household/birthInput";

const MIN_BUILT_YEAR = 1000;
/** Allows a home that is still being built. */
const MAX_BUILT_YEAR = 2100;

export const builtYearField = createNumberField((text) => {
  const year = parseInteger(text, MIN_BUILT_YEAR, MAX_BUILT_YEAR);
  return year === null ? { error: "Enter a four-digit year, such as 2008." } : { value: year };
});

/** The elements that can give the home's facing: the main door first, then outer doors and walls. */
export function getFacingCandidates(document: SpaceDocument): SpaceElement[] {
  const outerElements = getElementsInReadingOrder(document, null);
  return [
    ...document.elements.filter(({ isMainDoor }) => isMainDoor),
    ...outerElements.filter(({ type, isMainDoor }) => type === "door" && !isMainDoor),
    ...outerElements.filter(({ type }) => type === "wall"),
  ];
}
