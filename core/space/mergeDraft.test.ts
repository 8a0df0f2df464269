import fc from "fast-check";
import { upsertItem } from "../furniture/editing/layoutEdits";
import { setElementLabel } from "../plan/elements";
import { createTestItem } from "../testing/furnitureFixtures";
import {
  createTestDocument,
  createTestLayout,
  L_SHAPED_OUTLINE,
  TEST_DATE,
} from "../testing/planFixtures";
import { applyCompassMark, applyLayout, applyNorth, renameSpace } from "./document";
import { mergeDraft } from "./mergeDraft";

const original = createTestDocument();
const wallId = original.elements.find(({ type }) => type === "wall").id;
const bed = createTestItem("bed", [2, 1.5], 0);
const setNorth = (document, planNorthAngleDeg) =>
  applyNorth(document, { planNorthAngleDeg, source: "manual" }, TEST_DATE);
const { compassMark } = setNorth(original, 75);

const INDEPENDENT_EDITS = {
  name: (document) => renameSpace(document, "Library"),
  north: (document) => applyCompassMark(document, compassMark),
  facing: (document) => ({ ...document, home: { ...document.home, facingElementId: wallId } }),
  builtYear: (document) => ({ ...document, home: { ...document.home, builtYear: 1990 } }),
  label: (document) => applyLayout(document, setElementLabel(document, wallId, "Garden wall")),
  furniture: (document) => applyLayout(document, upsertItem(document, bed)),
};

const applyEdits = (editNames) =>
  editNames.reduce((document, name) => INDEPENDENT_EDITS[name](document), original);

test("independent or identical edits merge as if they were made in turn", () => {
  const editNames = fc.shuffledSubarray(Object.keys(INDEPENDENT_EDITS));
  fc.assert(
    fc.property(editNames, editNames, (draftEdits, storedEdits) => {
      const merged = mergeDraft(original, applyEdits(draftEdits), applyEdits(storedEdits));
      expect(merged).toEqual(applyEdits([...storedEdits, ...draftEdits]));
    }),
  );
});

test("different changes to one part conflict", () => {
  expect(mergeDraft(original, setNorth(original, 10), setNorth(original, 20))).toBeNull();
});

test.each(["label", "furniture"])("a replaced plan conflicts with a %s edit", (editName) => {
  const replaced = applyLayout(original, createTestLayout(L_SHAPED_OUTLINE));
  const edited = applyEdits([editName]);
  expect(mergeDraft(original, replaced, edited)).toBeNull();
  expect(mergeDraft(original, edited, replaced)).toBeNull();
});

test("the order of keys is not a change", () => {
  const plan = Object.fromEntries(Object.entries(original.plan).reverse());
  const draft = applyEdits(["furniture"]);
  expect(mergeDraft(original, draft, { ...original, plan })).toEqual(draft);
});
