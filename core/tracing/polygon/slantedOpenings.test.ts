import fc from "fast-check";
import { getUnitVector } from "../../geometry/angle";
import { areParallel } from "../../geometry/line";
import { interpolatePoints } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import type { Segment } from "../../geometry/segment";
import { analyzeStrokes, WALL_THICKNESS } from "../testing/flat";
import { createWalls, createWindow, parsePoints } from "../testing/planStrokes";
import { traceOutline, traceRoom } from "../tracer";

test.each([
  ["the outline", (analysis) => traceOutline(analysis).polygon],
  ["a room", (analysis) => traceRoom(analysis, { x: 450, y: 450 })],
])("a slanted wall that is mostly window keeps its angle in %s", (_, tracePolygon) => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 80 }), (angleDeg) => {
      const { x, y } = getUnitVector(angleDeg);
      const wall: Segment = [
        { x: 120, y: 170 + 110 * y },
        { x: 120 + 110 * x, y: 170 },
      ];
      const outline = [...wall, ...parsePoints("600,170 600,550 120,550")];
      const window: Segment = [interpolatePoints(...wall, 0.2), interpolatePoints(...wall, 0.8)];
      const analysis = analyzeStrokes([
        ...createWalls(outline, WALL_THICKNESS),
        ...createWindow(window, WALL_THICKNESS),
      ]);
      return getPolygonEdges(tracePolygon(analysis)).some((edge) => areParallel(edge, wall, 0.5));
    }),
    { numRuns: 5 },
  );
});
