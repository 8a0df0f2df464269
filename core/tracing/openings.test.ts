import { getDistance } from "../geometry/point";
import type { Segment } from "../geometry/segment";
import { analyzeStrokes, createFlat, createFlatWalls, FLAT, WALL_THICKNESS } from "./testing/flat";
import { createGap, parsePoints } from "./testing/planStrokes";
import { suggestOpenings } from "./tracer";
import type { SuggestedOpening } from "./types";

function expectOpenings(
  actual: SuggestedOpening[],
  expected: [SuggestedOpening["kind"], Segment][],
) {
  expect(actual).toHaveLength(expected.length);
  for (const [kind, jambs] of expected) {
    const match = actual.find(({ segment }) =>
      jambs.every((jamb) => segment.some((end) => getDistance(end, jamb) < 2)),
    );
    expect(match?.kind).toBe(kind);
  }
}

describe("suggestOpenings", () => {
  const flat = analyzeStrokes(createFlat());

  it.each([
    ["clockwise", FLAT.outline],
    ["anticlockwise", [...FLAT.outline].reverse()],
  ])("tells the door from the window on an outline that runs %s", (_, outline) => {
    expectOpenings(suggestOpenings(flat, outline), [
      ["door", FLAT.frontDoor],
      ["window", FLAT.window],
    ]);
  });

  it("finds a room's openings in both outer walls and partitions", () => {
    const [start, end] = FLAT.window.map(({ x, y }) => ({ x, y: y + WALL_THICKNESS }));
    expectOpenings(suggestOpenings(flat, FLAT.eastRoom), [
      ["door", FLAT.innerDoor],
      ["window", [start, end]],
    ]);
  });

  it("takes an empty gap of a door's width for a door", () => {
    const analysis = analyzeStrokes([
      ...createFlatWalls(),
      createGap(FLAT.frontDoor, WALL_THICKNESS),
    ]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [["door", FLAT.frontDoor]]);
  });

  it("tolerates an outline traced by hand a little off the walls", () => {
    const outline = parsePoints("123,173 597,174 602,397 397,402 402,547 118,546");
    expect(suggestOpenings(flat, outline).map(({ kind }) => kind)).toEqual(["window", "door"]);
  });

  it("suggests nothing in unbroken walls", () => {
    expect(suggestOpenings(analyzeStrokes(createFlatWalls()), FLAT.outline)).toEqual([]);
  });

  it("suggests nothing on edges drawn across open floor", () => {
    expect(suggestOpenings(flat, parsePoints("400,230 540,230 540,340 400,340"))).toEqual([]);
  });
});
