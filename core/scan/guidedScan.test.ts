import { RECTANGLE_OUTLINE, toPoints } from "../testing/planFixtures";
import {
  addCorner,
  addOpeningSide,
  closeLoop,
  createGuidedLayout,
  EMPTY_GUIDED_SCAN,
} from "./guidedScan";

const OPEN_RECTANGLE = { ...EMPTY_GUIDED_SCAN, corners: RECTANGLE_OUTLINE };
const CLOSED_RECTANGLE = { ...OPEN_RECTANGLE, isClosed: true };

describe("addCorner", () => {
  test("closes the loop at a tap near the first corner", () => {
    expect(addCorner(OPEN_RECTANGLE, { x: 0.15, y: -0.1 })).toEqual({ scan: CLOSED_RECTANGLE });
  });

  test("rejects a second tap on the last corner", () => {
    expect(addCorner(OPEN_RECTANGLE, { x: 0.02, y: 3 })).toEqual({ error: "cornerTooClose" });
  });

  test("rejects a wall that crosses an earlier one", () => {
    expect(addCorner(OPEN_RECTANGLE, { x: 2, y: -1 })).toEqual({ error: "wallsCross" });
  });
});

describe("closeLoop", () => {
  // prettier-ignore
  test.each([
    ["two corners", [[0, 0], [4, 0]], "roomTooSmall"],
    ["corners nearly in line", [[0, 0], [2, 0.1], [4, 0]], "roomTooSmall"],
    ["a closing wall that crosses another", [[0, 0], [4, 0], [0, 3], [4, 3]], "wallsCross"],
  ] as const)("rejects %s", (_name, pairs, error) => {
    expect(closeLoop({ ...EMPTY_GUIDED_SCAN, corners: toPoints(pairs) })).toEqual({ error });
  });
});

describe("addOpeningSide", () => {
  const scan = { ...CLOSED_RECTANGLE, pendingSide: { x: 1, y: 0 } };

  test("rejects a second side on another wall", () => {
    expect(addOpeningSide(scan, "door", { x: 4, y: 1 })).toEqual({ error: "differentWalls" });
  });

  test("rejects a second tap on the first side", () => {
    expect(addOpeningSide(scan, "door", { x: 1.05, y: 0 })).toEqual({ error: "openingTooNarrow" });
  });

  test("puts an opening between the two sides on the plan", () => {
    const layout = createGuidedLayout(addOpeningSide(scan, "window", { x: 3, y: 0 }).scan, false);
    expect(layout.elements.at(-1)).toMatchObject({
      type: "window",
      geometry: [
        { x: 1, y: 0 },
        { x: 3, y: 0 },
      ],
    });
  });
});

describe("createGuidedLayout", () => {
  test("keeps the tapped corners when squaring is off", () => {
    const corners = [...RECTANGLE_OUTLINE.slice(0, 3), { x: 0.1, y: 3 }];
    expect(createGuidedLayout({ ...CLOSED_RECTANGLE, corners }, false).plan.outline).toEqual(
      corners,
    );
  });
});
