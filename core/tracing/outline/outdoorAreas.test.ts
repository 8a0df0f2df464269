import { getCornerError } from "../testing/cornerError";
import { analyzeStrokes, createFlat, createFlatWalls, FLAT, WALL_THICKNESS } from "../testing/flat";
import {
  createDeck,
  createDoor,
  createLine,
  createWalls,
  createWindow,
  fillWalls,
  parsePoints,
  parseSegment,
} from "../testing/planStrokes";
import { suggestOpenings, traceOutline } from "../tracer";

function createWindows(...faces: string[]) {
  return faces.flatMap((face) => createWindow(parseSegment(face), WALL_THICKNESS));
}

describe("a court between two wings", () => {
  const outline = parsePoints("120,170 600,170 600,550 450,550 450,400 270,400 270,550 120,550");
  const walls = createWalls(outline, WALL_THICKNESS);
  const windows = createWindows(
    "300,170 380,170",
    "600,240 600,300",
    "400,400 320,400",
    "120,400 120,340",
  );
  const decked = analyzeStrokes([...createDeck("270,400 450,550"), ...walls, ...windows]);

  test("is outside the outline when it has a deck", () => {
    expect(getCornerError(decked, outline)).toBeLessThan(2);
  });

  test("does not make the outline doubtful", () => {
    expect(traceOutline(decked).isConfident).toBe(true);
  });

  test("is outside the outline of hollow walls", () => {
    const analysis = analyzeStrokes([...fillWalls(walls, 255), createLine("270,549.5 450,549.5")]);
    expect(getCornerError(analysis, outline)).toBeLessThan(2);
  });
});

describe("the outline", () => {
  test("keeps a bedroom whose window is one line from wall to wall", () => {
    const walls = parsePoints("120,170 600,170 600,550 450,550 450,400 270,400 270,550 120,550");
    const { polygon, balconyOutlines } = traceOutline(
      analyzeStrokes([
        ...createWalls(walls, WALL_THICKNESS),
        ...createDoor(parseSegment("340,400 300,400"), WALL_THICKNESS),
        createLine("270,549.5 450,549.5"),
      ]),
    );
    expect(polygon).toHaveLength(4);
    expect(balconyOutlines).toBeNull();
  });

  describe("of a house inside a wall around its plot", () => {
    const house = parsePoints("220,100 500,100 500,460 220,460");
    const strokes = [
      ...createWalls(parsePoints("100,100 620,100 620,600 100,600"), 7),
      ...createWalls(house, WALL_THICKNESS),
      ...createWindows("500,240 500,320", "400,460 320,460", "220,320 220,240"),
    ];

    test("leaves out the yard", () => {
      expect(getCornerError(analyzeStrokes(strokes), house)).toBeLessThan(2);
    });

    test("has the support of the house's walls, not the plot's", () => {
      const windowShare = (3 * 80) / (2 * (280 + 360));
      expect(analyzeStrokes(strokes).plan?.building.wallSupport).toBeCloseTo(1 - windowShare, 1);
    });
  });

  test("keeps the rooms around a patio", () => {
    const house = parsePoints("100,100 620,100 620,600 100,600");
    const analysis = analyzeStrokes([
      ...createWalls(house, WALL_THICKNESS),
      ...createWalls(parsePoints("260,260 460,260 460,460 260,460"), WALL_THICKNESS),
      ...createWindows("460,320 460,400", "400,460 320,460", "260,400 260,320", "300,100 380,100"),
    ]);
    expect(getCornerError(analysis, house)).toBeLessThan(2);
  });

  test("follows a doorstep to the front door of a flat with thick partitions", () => {
    const analysis = analyzeStrokes([
      ...createFlat(createFlatWalls(WALL_THICKNESS)),
      ...["120,330 600,330", "120,440 400,440"].map((ends) => createLine(ends, WALL_THICKNESS)),
      ...["186,550 186,574", "254,550 254,574"].map((ends) => createLine(ends, WALL_THICKNESS)),
      createLine("192,573.5 248,573.5"),
    ]);
    const openings = suggestOpenings(analysis, traceOutline(analysis).polygon!);
    const door = openings.find(({ kind }) => kind === "door");
    expect(Math.abs(door!.segment[0].y - FLAT.frontDoor[0].y)).toBeLessThan(2);
  });
});
