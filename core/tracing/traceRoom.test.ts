import fc from "fast-check";
import { analyzeStrokes, createFlat, createFlatWalls, FLAT, WALL_THICKNESS } from "./testing/flat";
import { getIntersectionOverUnion } from "../testing/overlap";
import {
  createCaption,
  createDoor,
  createGap,
  createLine,
  createWalls,
  fillWalls,
  parsePoints,
  parseSegment,
} from "./testing/planStrokes";
import { traceRoom } from "./tracer";

const WEST_TAP = { x: 220, y: 400 };

/** It spans the west room. */
const BOLD_LABEL = createCaption("142,340", 10, 16);

describe("traceRoom", () => {
  const flat = analyzeStrokes(createFlat());

  test("follows the inner faces of an L-shaped room with six corners", () => {
    const room = traceRoom(flat, { x: 480, y: 280 });
    expect(room).toHaveLength(6);
    expect(getIntersectionOverUnion(room, FLAT.eastRoom)).toBeGreaterThan(0.98);
  });

  test("gives the same room wherever it is tapped", () => {
    const expected = traceRoom(flat, WEST_TAP);
    const tap = fc.record({
      x: fc.integer({ min: 133, max: 317 }),
      y: fc.integer({ min: 183, max: 537 }),
    });
    fc.assert(
      fc.property(tap, (point) => {
        expect(traceRoom(flat, point)).toEqual(expected);
      }),
      { numRuns: 10 },
    );
  });

  test.each([
    ["a partition a sixth as thick as the walls", createFlat(createFlatWalls(2))],
    ["a doorway with no door drawn", [...createFlatWalls(), createGap(FLAT.innerDoor, 4)]],
    ["hollow walls", fillWalls(createFlatWalls(5), 255)],
    [
      "a bed",
      [...createFlat(), ...createWalls(parsePoints("132,360 250,360 250,450 132,450"), 0.6)],
    ],
    ["hollow walls and a solid partition", fillWalls(createFlatWalls(3), 255)],
    ["grey walls and a black partition", fillWalls(createFlatWalls(3), 185)],
    ["a bold label", [...createFlat(), ...BOLD_LABEL]],
  ])("traces the whole of a room that has %s", (_, strokes) => {
    const room = traceRoom(analyzeStrokes(strokes), WEST_TAP);
    expect(getIntersectionOverUnion(room, FLAT.westRoom)).toBeGreaterThan(0.97);
  });

  test("follows a partition as thin as the furniture when it has a door", () => {
    const partition = { segment: parseSegment("318,176 318,544"), width: 0.6 };
    const analysis = analyzeStrokes([
      ...createWalls(FLAT.outline, WALL_THICKNESS),
      partition,
      ...createDoor(parseSegment("318,340 318,380"), 0),
    ]);
    expect(getIntersectionOverUnion(traceRoom(analysis, WEST_TAP), FLAT.westRoom)).toBeGreaterThan(
      0.97,
    );
  });

  test("crosses a thin line that has no door", () => {
    const line = { segment: parseSegment("318,176 318,544"), width: 0.6 };
    const analysis = analyzeStrokes([...createWalls(FLAT.outline, WALL_THICKNESS), line]);
    expect(traceRoom(analysis, WEST_TAP)).toHaveLength(FLAT.outline.length);
  });

  test("ends at an opening whose jambs are not in line", () => {
    const partitions = ["320,176 320,320", "280,380 280,544"].map((line) => ({
      segment: parseSegment(line),
      width: 4,
    }));
    const analysis = analyzeStrokes([...createWalls(FLAT.outline, WALL_THICKNESS), ...partitions]);
    const expected = parsePoints("132,182 318,182 318,320 278,380 278,538 132,538");
    expect(getIntersectionOverUnion(traceRoom(analysis, WEST_TAP), expected)).toBeGreaterThan(0.97);
  });

  test("ends at a door that is drawn ajar across a corridor", () => {
    const corridorWall = { segment: parseSegment("174,176 174,544"), width: 4 };
    const door = ["132,300 166.6,320", "166.6,320 172,300"].map((line) => ({
      segment: parseSegment(line),
      width: 0.6,
    }));
    const analysis = analyzeStrokes([...createFlatWalls(), corridorWall, ...door]);
    const expected = parsePoints("132,182 172,182 172,300 132,300");
    expect(
      getIntersectionOverUnion(traceRoom(analysis, { x: 150, y: 240 }), expected),
    ).toBeGreaterThan(0.95);
  });

  test("includes a recess that only a line divides from the room", () => {
    const stubs = ["126,210 160,210", "290,210 320,210"].map((line) => ({
      segment: parseSegment(line),
      width: 4,
    }));
    const front = { segment: parseSegment("160,210 290,210"), width: 0.6 };
    const analysis = analyzeStrokes([...createFlat(), ...stubs, front]);
    expect(getIntersectionOverUnion(traceRoom(analysis, WEST_TAP), FLAT.westRoom)).toBeGreaterThan(
      0.97,
    );
  });

  test("leaves out a small room behind a threshold", () => {
    const walls = ["126,262 150,262", "190,262 214,262", "212,176 212,262"].map((ends) =>
      createLine(ends, 4),
    );
    const analysis = analyzeStrokes([...createFlat(), ...walls, createLine("150,262 190,262")]);
    const expected = parsePoints("214,182 318,182 318,538 132,538 132,264 214,264");
    expect(getIntersectionOverUnion(traceRoom(analysis, WEST_TAP), expected)).toBeGreaterThan(0.97);
  });

  test("ends at a doorway with short jambs between two narrow rooms", () => {
    const walls = ["188,176 188,544", "126,300 136,300", "174,300 188,300"].map((ends) =>
      createLine(ends, 4),
    );
    const room = traceRoom(analyzeStrokes([...createFlat(), ...walls]), { x: 160, y: 240 });
    const expected = parsePoints("132,182 186,182 186,298 132,298");
    expect(getIntersectionOverUnion(room, expected)).toBeGreaterThan(0.95);
  });

  test("ends at a pair of folding doors", () => {
    const walls = ["126,250 136,250", "236,250 242,250", "242,176 242,252"].map((ends) =>
      createLine(ends, 4),
    );
    const leaves = ["136,252 154,270", "154,270 172,252", "236,252 218,270", "218,270 200,252"].map(
      (ends) => createLine(ends),
    );
    const room = traceRoom(analyzeStrokes([...createFlat(), ...walls, ...leaves]), WEST_TAP);
    const expected = parsePoints("244,182 318,182 318,538 132,538 132,252 244,252");
    expect(getIntersectionOverUnion(room, expected)).toBeGreaterThan(0.97);
  });

  test("crosses a long line that runs on from a short wall", () => {
    const counter = [createLine("260,350 235,350", 4), createLine("235,350 132,350")];
    const analysis = analyzeStrokes([
      ...createFlat(),
      createLine("260,176 260,544", 4),
      ...counter,
    ]);
    const expected = parsePoints("132,182 258,182 258,538 132,538");
    expect(getIntersectionOverUnion(traceRoom(analysis, WEST_TAP), expected)).toBeGreaterThan(0.97);
  });

  test("judges the width of a gap by the home's area when no door is drawn", () => {
    const walls = createWalls(parsePoints("120,300 600,300 600,414 120,414"), WALL_THICKNESS);
    const analysis = analyzeStrokes([...walls, createLine("360,306 360,357", 4)]);
    const room = traceRoom(analysis, { x: 220, y: 350 });
    const expected = parsePoints("132,312 588,312 588,402 132,402");
    expect(getIntersectionOverUnion(room, expected)).toBeGreaterThan(0.97);
  });

  test("includes a nook behind a screen wall", () => {
    const screen = { segment: parseSegment("126,222 275,222"), width: 4 };
    const room = traceRoom(analyzeStrokes([...createFlat(), screen]), WEST_TAP);
    expect(getIntersectionOverUnion(room, FLAT.westRoom)).toBeGreaterThan(0.97);
  });

  test("traces a balcony that only a line encloses", () => {
    const balcony = parsePoints("400,400 600,400 600,550 400,550");
    const analysis = analyzeStrokes([...createWalls(balcony, 0.6), ...createFlat()]);
    expect(
      getIntersectionOverUnion(traceRoom(analysis, { x: 500, y: 480 }), balcony),
    ).toBeGreaterThan(0.95);
  });

  test("does not take the garden inside a plot boundary for a room", () => {
    const plot = createWalls(parsePoints("100,100 620,100 620,620 100,620"), 0.6);
    const house = parsePoints("120,120 600,120 600,250 250,250 250,600 120,600");
    const analysis = analyzeStrokes([...plot, ...createWalls(house, WALL_THICKNESS)]);
    expect(traceRoom(analysis, { x: 450, y: 450 })).toBeNull();
  });

  test("traces a room of a second storey that the outline leaves out", () => {
    const storeys = ["40,200 340,200 340,500 40,500", "480,200 680,200 680,500 480,500"];
    const analysis = analyzeStrokes(
      storeys.flatMap((corners) => createWalls(parsePoints(corners), WALL_THICKNESS)),
    );
    const expected = parsePoints("492,212 668,212 668,488 492,488");
    expect(
      getIntersectionOverUnion(traceRoom(analysis, { x: 580, y: 350 }), expected),
    ).toBeGreaterThan(0.97);
  });

  test.each([
    { x: 520, y: 500 },
    { x: -50, y: 9000 },
  ])("finds no room outside the building at %j", (tap) => {
    expect(traceRoom(flat, tap)).toBeNull();
  });
});
