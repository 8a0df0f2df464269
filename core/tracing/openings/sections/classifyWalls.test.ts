import fc from "fast-check";
import { getSegmentMidpoint } from "../../../geometry/segment";
import { analyzeStrokes, FLAT, WALL_THICKNESS } from "../../testing/flat";
import { createLine, createWalls, fillWalls, parsePoints } from "../../testing/planStrokes";
import { suggestOpenings } from "../../tracer";

const HOLLOW_WALLS = fillWalls(createWalls(FLAT.outline, WALL_THICKNESS), 255);

/** Two jambs and a pane in the north wall. */
function createNorthWindow(left, right) {
  return [`${left},170 ${left},182`, `${right},170 ${right},182`, `${left},176 ${right},176`].map(
    (ends) => createLine(ends, 1),
  );
}

function findCentres(strokes, polygon = FLAT.outline) {
  return suggestOpenings(analyzeStrokes(strokes), polygon).map(({ segment }) =>
    getSegmentMidpoint(segment),
  );
}

/** Matches points to the nearest 10 pixels. */
function matchPoints(text) {
  return parsePoints(text).map(({ x, y }) => ({
    x: expect.closeTo(x, -1),
    y: expect.closeTo(y, -1),
  }));
}

describe("openings in hollow walls", () => {
  test("are found at every width and position", () => {
    const window = fc.tuple(fc.integer({ min: 145, max: 420 }), fc.integer({ min: 25, max: 150 }));
    fc.assert(
      fc.property(window, ([left, width]) => {
        const centres = findCentres([...HOLLOW_WALLS, ...createNorthWindow(left, left + width)]);
        expect(centres).toEqual(matchPoints(`${left + width / 2},170`));
      }),
      { numRuns: 5 },
    );
  });

  test("are not made by dimension lines that cross a wall", () => {
    const dimensions = ["250,150 250,570", "330,150 330,570"].map((ends) => createLine(ends, 1));
    expect(findCentres([...HOLLOW_WALLS, ...dimensions])).toEqual([]);
  });

  test("are not split by a dimension line", () => {
    const dimension = createLine("460,150 460,420", 1);
    const centres = findCentres([...HOLLOW_WALLS, ...createNorthWindow(400, 520), dimension]);
    expect(centres).toEqual(matchPoints("460,170"));
  });

  test("include glazing from corner to corner when it is drawn like another window", () => {
    const pane = createLine("394,400 394,538", 1);
    const centres = findCentres([...HOLLOW_WALLS, ...createNorthWindow(400, 520), pane]);
    expect(centres).toEqual(matchPoints("460,170 400,472"));
  });

  test("are found in a wall that is thicker than the others", () => {
    const northWall = fillWalls([createLine("120,182 600,182", 24)], 255);
    const centres = findCentres([...HOLLOW_WALLS, ...northWall, ...createNorthWindow(400, 520)]);
    expect(centres).toEqual(matchPoints("460,170"));
  });

  test("are told from a layered wall by its partitions when they are most of the outline", () => {
    const outline = parsePoints("120,170 600,170 600,400 120,400");
    const layer = createWalls(parsePoints("125,175 595,175 595,395 125,395"), 1.5);
    const partitions = [280, 440].map((x) => createLine(`${x},182 ${x},388`, 3));
    const windows = [176, 394].flatMap((y) =>
      [140, 300, 460].flatMap((left) =>
        fillWalls([createLine(`${left},${y} ${left + 120},${y}`, WALL_THICKNESS)], 255),
      ),
    );
    const walls = fillWalls(createWalls(outline, WALL_THICKNESS), 255);
    expect(findCentres([...walls, ...layer, ...partitions, ...windows], outline)).toEqual(
      matchPoints("200,170 360,170 520,170 520,400 360,400 200,400"),
    );
  });

  test("are found from inside a room", () => {
    const room = parsePoints("132,182 588,182 588,388 388,388 388,538 132,538");
    const centres = findCentres([...HOLLOW_WALLS, ...createNorthWindow(400, 520)], room);
    expect(centres).toEqual(matchPoints("460,182"));
  });

  test("are not suggested on edges drawn across open floor", () => {
    expect(findCentres(HOLLOW_WALLS, parsePoints("400,230 540,230 540,340 400,340"))).toEqual([]);
  });

  test("are not suggested on a polygon that is too small to have walls", () => {
    expect(findCentres(HOLLOW_WALLS, parsePoints("400,170 404,170 404,174"))).toEqual([]);
  });
});
