import { scalePoint } from "../../geometry/point";
import { createImageLayout, createTestState, toPairs } from "../../testing/editorFixtures";
import { RECTANGLE_OUTLINE, toPoints } from "../../testing/planFixtures";
import { setPlanScale } from "../edits/scale";
import { getFacingVector, isOpening } from "../elementGeometry";
import { acceptSuggestions, dismissSuggestions, getPendingSuggestions } from "./suggestions";

// prettier-ignore
const SUGGESTIONS = [
  { kind: "door", segment: toPoints([[2, 0], [1, 0]]) },
  { kind: "window", segment: toPoints([[4, 1], [4, 2]]) },
];
const state = createTestState(createImageLayout());

test("accepted suggestions face outward, whichever way their segments run", () => {
  const openings = acceptSuggestions(state, SUGGESTIONS).layout.elements.filter(isOpening);
  // prettier-ignore
  expect(toPairs(openings.map(getFacingVector))).toEqual([[1, 0], [0, -1]]);
});

test.each([[SUGGESTIONS], [[...SUGGESTIONS].reverse()]])(
  "accepted suggestions follow the order of the walls (%#)",
  (suggestions) => {
    const openings = acceptSuggestions(state, suggestions).layout.elements.filter(isOpening);
    expect(openings.map(({ type }) => type)).toEqual(["window", "door"]);
  },
);

test.each([
  ["accepted", acceptSuggestions],
  ["dismissed", dismissSuggestions],
])("a suggestion that was %s is no longer pending", (_, resolveSuggestions) => {
  expect(getPendingSuggestions(resolveSuggestions(state, [SUGGESTIONS[0]]), SUGGESTIONS)).toEqual([
    SUGGESTIONS[1],
  ]);
});

test("a suggestion that is not on the active outline is not pending", () => {
  const narrower = createImageLayout(RECTANGLE_OUTLINE.map(({ x, y }) => ({ x: x * 0.75, y })));
  expect(getPendingSuggestions(createTestState(narrower), SUGGESTIONS)).toEqual([SUGGESTIONS[0]]);
});

test("a dismissal survives a change of scale", () => {
  const dismissed = dismissSuggestions(state, SUGGESTIONS);
  const layout = setPlanScale(state.layout, SUGGESTIONS[0].segment, 3);
  const rescaled = SUGGESTIONS.map(({ kind, segment }) => ({
    kind,
    segment: segment.map((point) => scalePoint(point, 3)),
  }));
  expect(getPendingSuggestions({ ...state, layout }, rescaled)).toHaveLength(2);
  expect(getPendingSuggestions({ ...dismissed, layout }, rescaled)).toEqual([]);
});
