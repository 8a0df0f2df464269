import { getDistance } from "../geometry/point";
import { getPolygonEdges } from "../geometry/polygon";
import { getSegmentMidpoint, type Segment } from "../geometry/segment";
import { sampleSegment } from "./raster/sampling";
import type { Stroke } from "./testing/drawPicture";
import {
  analyzeEnlargedStrokes,
  analyzeStrokes,
  createFlat,
  createFlatWalls,
  enlargePoint,
  FLAT,
  WALL_THICKNESS,
} from "./testing/flat";
import {
  createDoor,
  createDoubleLeaves,
  createGap,
  createLine,
  createWalls,
  createWindow,
  fillWalls,
  parsePoints,
  parseSegment,
} from "./testing/planStrokes";
import { suggestOpenings } from "./tracer";
import type { SuggestedOpening } from "./types";

const WINDOW_JAMBS = ["400,170 400,182", "520,170 520,182"].map((line) => ({
  segment: parseSegment(line),
  width: 1.5,
}));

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

function createNorthPane([start, end]: Segment, width: number): Stroke {
  const y = start.y + WALL_THICKNESS / 2;
  return {
    segment: [
      { x: start.x, y },
      { x: end.x, y },
    ],
    width,
  };
}

function suggestHollowWallOpenings(...lines: Stroke[]) {
  const analysis = analyzeEnlargedStrokes([...fillWalls(createFlatWalls(), 255), ...lines]);
  return suggestOpenings(analysis, FLAT.outline.map(enlargePoint));
}

describe("suggestOpenings", () => {
  const flat = analyzeStrokes(createFlat());

  test.each([
    ["clockwise", FLAT.outline],
    ["anticlockwise", [...FLAT.outline].reverse()],
  ])("tells the door from the window on an outline that runs %s", (_, outline) => {
    expectOpenings(suggestOpenings(flat, outline), [
      ["door", FLAT.frontDoor],
      ["window", FLAT.window],
    ]);
  });

  test("finds a room's openings in both outer walls and partitions", () => {
    const [start, end] = FLAT.window.map(({ x, y }) => ({ x, y: y + WALL_THICKNESS }));
    expectOpenings(suggestOpenings(flat, FLAT.eastRoom), [
      ["door", FLAT.innerDoor],
      ["window", [start, end]],
    ]);
  });

  test("takes an empty gap of a door's width for a door", () => {
    const analysis = analyzeStrokes([
      ...createFlatWalls(),
      createGap(FLAT.frontDoor, WALL_THICKNESS),
    ]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [["door", FLAT.frontDoor]]);
  });

  test("takes a threshold without glazing for a door when the windows have glazing", () => {
    const windows = ["160,170 220,170", "360,170 420,170", "480,170 540,170"].map(parseSegment);
    const analysis = analyzeStrokes([
      ...createFlatWalls(),
      ...[...windows, FLAT.frontDoor].flatMap((face) => createWindow(face, WALL_THICKNESS)),
      ...windows.map((face) => createNorthPane(face, 0.6)),
    ]);
    const kinds = suggestOpenings(analysis, FLAT.outline).map(({ kind }) => kind);
    expect(kinds).toEqual(["window", "window", "window", "door"]);
  });

  test("finds a window that is only a slit in a black wall", () => {
    const slit = { ...createNorthPane(FLAT.window, WALL_THICKNESS / 4), tone: 255 };
    const analysis = analyzeStrokes([...createFlatWalls(), slit]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [["window", FLAT.window]]);
  });

  test("finds a window that is only a pane inside a hollow wall", () => {
    const [start, end] = FLAT.window.map(enlargePoint);
    expectOpenings(suggestHollowWallOpenings(createNorthPane(FLAT.window, 1.5)), [
      ["window", [start, end]],
    ]);
  });

  test("does not take a layer that runs the length of a hollow wall for a pane", () => {
    const layer = createNorthPane(parseSegment("120,170 600,170"), 1.5);
    expect(suggestHollowWallOpenings(layer)).toEqual([]);
  });

  test("finds a window that interrupts the hatching of a wall", () => {
    const hatching = getPolygonEdges(parsePoints("126,176 594,176 594,394 394,394 394,544 126,544"))
      .flatMap((centreLine) => sampleSegment(centreLine, 6))
      .filter(({ x, y }) => y > 180 || x < 396 || x > 524)
      .map(({ x, y }) => ({
        segment: parseSegment(`${x - 5},${y - 5} ${x + 5},${y + 5}`),
        width: 1,
      }));
    const analysis = analyzeStrokes([
      ...fillWalls(createFlatWalls(), 255),
      ...hatching,
      ...WINDOW_JAMBS,
    ]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [["window", FLAT.window]]);
  });

  test("finds the windows, and not the piers between them, in a wall that has layers", () => {
    const windows = ["180,170 240,170", "400,170 520,170"].map(parseSegment);
    const layer = createWalls(parsePoints("125,175 595,175 595,395 395,395 395,545 125,545"), 1.5);
    const frames = windows.flatMap(([start, end]) =>
      fillWalls([createLine(`${start.x},176 ${end.x},176`, WALL_THICKNESS)], 255),
    );
    const openings = suggestHollowWallOpenings(...layer, ...frames);
    const centres = openings.map(({ segment }) => Math.round(getSegmentMidpoint(segment).x / 2));
    expect(centres).toEqual([210, 460]);
  });

  test("finds a window that is only two jambs across a hollow wall", () => {
    const analysis = analyzeStrokes([...fillWalls(createFlatWalls(), 255), ...WINDOW_JAMBS]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [["window", FLAT.window]]);
  });

  test("finds a door that is drawn as a wall of half the thickness", () => {
    const threshold = { segment: parseSegment("200,547 240,547"), width: WALL_THICKNESS / 2 };
    const door = createDoor(FLAT.frontDoor, WALL_THICKNESS);
    const analysis = analyzeStrokes([...createFlatWalls(), ...door, threshold]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [["door", FLAT.frontDoor]]);
  });

  test.each([
    ["unequal leaves for a door", 2 / 3, createFlat(), "door"],
    ["equal leaves for casements", 1 / 2, createFlat(), "window"],
    ["equal leaves for a door when there is no other", 1 / 2, createFlatWalls(), "door"],
  ])("takes %s", (_, firstLeafShare, strokes, expectedKind) => {
    const face = parseSegment("120,400 120,340");
    const analysis = analyzeStrokes([
      ...strokes,
      ...createDoubleLeaves(face, WALL_THICKNESS, firstLeafShare),
    ]);
    expect(suggestOpenings(analysis, FLAT.outline).at(-1)?.kind).toBe(expectedKind);
  });

  test("tells a door from the fixed pane beside it", () => {
    const sidelight = parseSegment("270,550 240,550");
    const analysis = analyzeStrokes([
      ...createFlatWalls(),
      ...createWindow(sidelight, WALL_THICKNESS),
      ...createDoor(FLAT.frontDoor, WALL_THICKNESS),
    ]);
    expectOpenings(suggestOpenings(analysis, FLAT.outline), [
      ["window", sidelight],
      ["door", FLAT.frontDoor],
    ]);
  });

  test("tolerates an outline traced by hand a little off the walls", () => {
    const outline = parsePoints("123,173 597,174 602,397 397,402 402,547 118,546");
    expect(suggestOpenings(flat, outline).map(({ kind }) => kind)).toEqual(["window", "door"]);
  });

  test("suggests nothing in unbroken walls", () => {
    expect(suggestOpenings(analyzeStrokes(createFlatWalls()), FLAT.outline)).toEqual([]);
  });

  test("suggests nothing on edges drawn across open floor", () => {
    expect(suggestOpenings(flat, parsePoints("400,230 540,230 540,340 400,340"))).toEqual([]);
  });
});
