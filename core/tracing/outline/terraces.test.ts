import { getIntersectionOverUnion } from "../../testing/overlap";
import { analyzeStrokes, WALL_THICKNESS } from "../testing/flat";
import { createLine, createWalls, fillWalls, parsePoints } from "../testing/planStrokes";
import { traceOutline } from "../tracer";

const HOUSE = parsePoints("120,280 600,280 600,560 120,560");
const WITH_TERRACE = parsePoints("120,160 600,160 600,560 120,560");
const WALLS = fillWalls(
  [HOUSE, WITH_TERRACE].flatMap((outline) => createWalls(outline, WALL_THICKNESS)),
  255,
);

/** Two windows, each two jambs and a pane, in the horizontal wall that starts at `top`. */
function createWindows(top) {
  const [middle, bottom] = [top + WALL_THICKNESS / 2, top + WALL_THICKNESS];
  return [200, 420]
    .flatMap((left) => [
      `${left},${top} ${left},${bottom}`,
      `${left + 80},${top} ${left + 80},${bottom}`,
      `${left},${middle} ${left + 80},${middle}`,
    ])
    .map((ends) => createLine(ends, 1));
}

describe("a floor whose railing is drawn like the hollow walls", () => {
  const traced = traceOutline(analyzeStrokes([...WALLS, ...createWindows(280)]));

  test("is left out when the house's windows look onto it", () => {
    expect(getIntersectionOverUnion(traced.polygon, HOUSE)).toBeGreaterThan(0.98);
  });

  test("is offered as the other outline", () => {
    const { included } = traced.balconyOutlines;
    expect(getIntersectionOverUnion(included, WITH_TERRACE)).toBeGreaterThan(0.98);
  });

  test("is a room when no window looks onto it", () => {
    const { polygon } = traceOutline(analyzeStrokes([...WALLS, ...createWindows(548)]));
    expect(getIntersectionOverUnion(polygon, WITH_TERRACE)).toBeGreaterThan(0.98);
  });

  test("is a room when it has windows of its own", () => {
    const windows = [...createWindows(280), ...createWindows(160)];
    const { polygon } = traceOutline(analyzeStrokes([...WALLS, ...windows]));
    expect(getIntersectionOverUnion(polygon, WITH_TERRACE)).toBeGreaterThan(0.98);
  });
});
