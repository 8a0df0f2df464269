import { RECTANGLE_OUTLINE } from "@roomrose/core/testing/planFixtures";
import { INITIAL_GUIDED_STATE, reduceGuidedScan, type GuidedScanAction } from "./guidedScanReducer";

const MARK_CORNERS = RECTANGLE_OUTLINE.map((point): GuidedScanAction => ({
  type: "addCorner",
  point,
}));
const START_DOOR: GuidedScanAction[] = [
  ...MARK_CORNERS,
  { type: "closeLoop" },
  { type: "setOpeningType", openingType: "door" },
  { type: "addOpeningSide", point: { x: 1, y: 0 } },
];

function applyActions(...actions: GuidedScanAction[]) {
  return actions.reduce(reduceGuidedScan, INITIAL_GUIDED_STATE);
}

describe("reduceGuidedScan", () => {
  test("reopens the loop on undo", () => {
    const { scan } = applyActions(...MARK_CORNERS, { type: "closeLoop" }, { type: "undo" });
    expect(scan).toMatchObject({ isClosed: false, corners: RECTANGLE_OUTLINE });
  });

  test("undoes both sides of a door in one step", () => {
    const { scan } = applyActions(
      ...START_DOOR,
      { type: "addOpeningSide", point: { x: 2, y: 0 } },
      { type: "undo" },
    );
    expect(scan).toMatchObject({ isClosed: true, openings: [], pendingSide: null });
  });

  test("forgets the first side when marking is cancelled", () => {
    const { scan } = applyActions(...START_DOOR, { type: "setOpeningType", openingType: null });
    expect(scan.pendingSide).toBeNull();
  });

  test("adds one corner for a double tap", () => {
    expect(applyActions(MARK_CORNERS[0], MARK_CORNERS[0]).scan.corners).toHaveLength(1);
  });

  test("does not move a corner marked between a drift and its repair", () => {
    const laterPoints = RECTANGLE_OUTLINE.slice(3);
    const { scan } = applyActions(...MARK_CORNERS, {
      type: "repairDrift",
      rotationDeg: 90,
      pivot: { x: 0, y: 0 },
      laterPoints,
    });
    expect(scan.corners[3]).toEqual(RECTANGLE_OUTLINE[3]);
  });

  test("keeps a drift repair through an undo", () => {
    const { scan } = applyActions(
      ...MARK_CORNERS,
      { type: "repairDrift", rotationDeg: 90, pivot: { x: 0, y: 0 }, laterPoints: [] },
      { type: "undo" },
    );
    expect(scan.corners[1].y).toBeCloseTo(-4);
  });
});
