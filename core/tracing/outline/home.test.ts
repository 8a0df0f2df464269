import { getBounds } from "../../geometry/bounds";
import { scalePoint, type Point } from "../../geometry/point";
import { getIntersectionOverUnion } from "../../testing/overlap";
import { getCornerError } from "../testing/cornerError";
import { analyzeStrokes, createFlat, FLAT, WALL_THICKNESS } from "../testing/flat";
import {
  createDoor,
  createLine,
  createWalls,
  createWindow,
  parsePoints,
  parseSegment,
  transformStrokes,
} from "../testing/planStrokes";
import { suggestOpenings, traceOutline } from "../tracer";

function createRailing(corners: string) {
  return createWalls(parsePoints(corners), 0.6);
}

function createBlock(x: number, y: number, size: number) {
  return { segment: parseSegment(`${x - size / 2},${y} ${x + size / 2},${y}`), width: size };
}

/** The flat with an opening on every side. */
function createHouse() {
  const windows = ["120,400 120,340", "600,240 600,300"].flatMap((face) =>
    createWindow(parseSegment(face), WALL_THICKNESS),
  );
  return [...createFlat(), ...windows];
}

describe("a balcony", () => {
  const railing = createRailing("380,110 540,110 540,171 380,171");
  const analysis = analyzeStrokes([...railing, ...createFlat()]);

  test("is inside the outline", () => {
    expect(
      getCornerError(analysis, [
        ...FLAT.outline,
        ...parsePoints("380,170 380,110 540,110 540,170"),
      ]),
    ).toBeLessThan(2);
  });

  test("is left out of a second outline", () => {
    const { excluded } = traceOutline(analysis).balconyOutlines!;
    expect(getIntersectionOverUnion(excluded, FLAT.outline)).toBeGreaterThan(0.99);
  });

  test("is only an option on a house with openings all round, where it is likelier a patio", () => {
    const house = traceOutline(analyzeStrokes([...railing, ...createHouse()]));
    expect(house.polygon).toEqual(house.balconyOutlines?.excluded);
  });

  test("is also found in a recess", () => {
    const walls = parsePoints("120,170 280,170 280,250 440,250 440,170 600,170 600,550 120,550");
    const { polygon, balconyOutlines } = traceOutline(
      analyzeStrokes([
        ...createWalls(walls, WALL_THICKNESS),
        ...createWindow(parseSegment("310,250 410,250"), WALL_THICKNESS),
        { segment: parseSegment("280,170.3 440,170.3"), width: 0.6 },
      ]),
    );
    expect(polygon).toHaveLength(4);
    expect(getIntersectionOverUnion(balconyOutlines!.excluded, walls)).toBeGreaterThan(0.99);
  });

  test("is found beside a wall that projects along it", () => {
    const fin = createLine("540,130 540,171", 10);
    const { balconyOutlines } = traceOutline(analyzeStrokes([...railing, fin, ...createFlat()]));
    expect(Math.abs(getBounds(balconyOutlines!.included).min.y - 110)).toBeLessThan(2);
  });

  test("is found inside a broad, pale railing", () => {
    const paleRailing = createWalls(parsePoints("380,110 540,110 540,178 380,178"), 7, 205);
    const { balconyOutlines } = traceOutline(analyzeStrokes([...paleRailing, ...createFlat()]));
    expect(Math.abs(getBounds(balconyOutlines!.included).min.y - 110)).toBeLessThan(2);
  });

  test("has no window suggested along its railing", () => {
    const openings = suggestOpenings(analysis, traceOutline(analysis).polygon!);
    expect(openings.map(({ kind }) => kind)).toEqual(["door"]);
  });

  test.each([
    ["an area with no way out to it", createRailing("150,110 310,110 310,171 150,171")],
    ["a ledge", createRailing("380,150 540,150 540,171 380,171")],
    ["a deep terrace", createRailing("360,20 560,20 560,171 360,171")],
    [
      "a deep terrace with an edging",
      ["360,20 560,20 560,171 360,171", "366,26 554,26 554,171 366,171"].flatMap(createRailing),
    ],
    ["a carport with a post", [...railing, createBlock(387, 117, 8)]],
  ])("is not found in %s", (_, strokes) => {
    expect(
      getCornerError(analyzeStrokes([...strokes, ...createFlat()]), FLAT.outline),
    ).toBeLessThan(2);
  });
});

describe("the outline", () => {
  test("takes in a corner room whose outer walls are glass", () => {
    const glass = ["330,170 600,170", "600,170 600,388"].flatMap((face) =>
      createWindow(parseSegment(face), WALL_THICKNESS),
    );
    expect(getCornerError(analyzeStrokes([...createFlat(), ...glass]), FLAT.outline)).toBeLessThan(
      2,
    );
  });

  test("takes in a garage whose walls are much thinner than the others", () => {
    const garage = createWalls(parsePoints("397,397 600,397 600,550 397,550"), 2);
    const walls = createWalls(FLAT.outline, 6);
    const expected = parsePoints("120,170 600,170 600,550 120,550");
    expect(getCornerError(analyzeStrokes([...garage, ...walls]), expected)).toBeLessThan(2);
  });

  test("holds all of a small plan on a sheet with a logo", () => {
    const shrink = (point: Point) => scalePoint(point, 0.4);
    const strokes = [
      ...transformStrokes(createFlat(createWalls(FLAT.outline, 8)), shrink, 0.4),
      createBlock(670, 670, 70),
    ];
    expect(getCornerError(analyzeStrokes(strokes), FLAT.outline.map(shrink))).toBeLessThan(2);
  });

  test("runs through projecting columns along the faces of the walls", () => {
    const columns = [createBlock(120, 170, 50), createBlock(120, 360, 50)];
    expect(
      getCornerError(analyzeStrokes([...createFlat(), ...columns]), FLAT.outline),
    ).toBeLessThan(2);
  });

  test("follows a recessed porch to the front door", () => {
    const outline = parsePoints("120,170 600,170 600,550 400,550 400,490 330,490 330,550 120,550");
    const step = { segment: parseSegment("330,549 400,549"), width: 0.6 };
    const door = createDoor(parseSegment("385,490 345,490"), WALL_THICKNESS);
    expect(
      getCornerError(
        analyzeStrokes([...createWalls(outline, WALL_THICKNESS), ...door, step]),
        outline,
      ),
    ).toBeLessThan(2);
  });

  test("leaves out a carport in the corner of a house", () => {
    const carport = [
      ...createRailing("400,400 600,400 600,550 400,550"),
      createBlock(593, 543, 14),
    ];
    const analysis = analyzeStrokes([...carport, ...createHouse()]);
    expect(getCornerError(analysis, FLAT.outline)).toBeLessThan(2);
  });

  test("leaves out the arrow that marks the entrance", () => {
    const arrow = Array.from({ length: 32 }, (_, row) => ({
      segment: parseSegment(`${219 - 0.6 * row},${560.5 + row} ${221 + 0.6 * row},${560.5 + row}`),
      width: 1,
    }));
    const walls = createWalls(FLAT.outline, 6);
    expect(
      getCornerError(
        analyzeStrokes([...walls, ...createDoor(FLAT.frontDoor, 6), ...arrow]),
        FLAT.outline,
      ),
    ).toBeLessThan(2);
  });

  test("holds only the larger of two storeys that are drawn close together", () => {
    const storeys = ["60,100 380,100 380,620 60,620", "410,100 660,100 660,620 410,620"].map(
      parsePoints,
    );
    expect(
      getCornerError(
        analyzeStrokes(storeys.flatMap((storey) => createWalls(storey, 8))),
        storeys[0],
      ),
    ).toBeLessThan(2);
  });
});
