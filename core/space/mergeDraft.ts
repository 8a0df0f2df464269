import { furnitureItemSchema } from "../furniture/furnitureSchema";
import { floorPlanSchema, planElementSchema } from "../plan/planSchema";
import { applyCompassMark, applyLayout, renameSpace } from "./document";
import { compassMarkSchema, type SpaceDocument } from "./documentSchema";

/** The parts of a document that can be edited independently. */
const PART_NAMES = [
  "name",
  "compassMark",
  "facingElementId",
  "builtYear",
  "plan",
  "elements",
  "furniture",
] as const;

type PartName = (typeof PART_NAMES)[number];
type Parts = Record<PartName, unknown>;

/** Parsing fixes the order of keys, and drops the elements' bearings, which are derived. */
function getParts(document: SpaceDocument): Parts {
  return {
    ...document.home,
    name: document.space.name,
    compassMark: compassMarkSchema.parse(document.compassMark),
    plan: floorPlanSchema.parse(document.plan),
    elements: document.elements.map((element) => planElementSchema.parse(element)),
    furniture: document.furniture.map((item) => furnitureItemSchema.parse(item)),
  };
}

function listDifferences(a: Parts, b: Parts): PartName[] {
  const names = PART_NAMES.filter((name) => JSON.stringify(a[name]) !== JSON.stringify(b[name]));
  // Elements and furniture are in the plan's coordinates, so they cannot move to a different plan.
  return names.includes("plan") ? [...names, "elements", "furniture"] : names;
}

/**
 * A three-way merge: applies the changes from `original` to `draft` on top of `stored`.
 * Returns null when `draft` and `stored` changed the same part in different ways.
 */
export function mergeDraft(
  original: SpaceDocument,
  draft: SpaceDocument,
  stored: SpaceDocument,
): SpaceDocument | null {
  const [originalParts, draftParts, storedParts] = [original, draft, stored].map(getParts);
  const draftChanges = listDifferences(originalParts, draftParts);
  const storedChanges = listDifferences(originalParts, storedParts);
  const hasConflict = listDifferences(draftParts, storedParts).some(
    (name) => draftChanges.includes(name) && storedChanges.includes(name),
  );
  if (hasConflict) return null;

  const getSource = (name: PartName): SpaceDocument =>
    draftChanges.includes(name) ? draft : stored;
  const home = {
    facingElementId: getSource("facingElementId").home.facingElementId,
    builtYear: getSource("builtYear").home.builtYear,
  };
  const layout = {
    plan: getSource("plan").plan,
    elements: getSource("elements").elements,
    furniture: getSource("furniture").furniture,
  };
  const renamed = renameSpace({ ...stored, home }, getSource("name").space.name);
  return applyCompassMark(applyLayout(renamed, layout), getSource("compassMark").compassMark);
}
