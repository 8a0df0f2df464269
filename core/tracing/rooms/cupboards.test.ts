import { getIntersectionOverUnion } from "../../testing/overlap";
import { analyzeStrokes, createFlat, FLAT } from "../testing/flat";
import { createLine, parsePoints } from "../testing/planStrokes";
import { traceRoom } from "../tracer";

const CUPBOARD = parsePoints("132,182 202,182 202,217 132,217");
const CUPBOARD_TAP = { x: 165, y: 198 };
const CARCASS = ["132,217 202,217", "202,182 202,217"].map((ends) => createLine(ends));
const LEAVES = ["134,217 162,233", "202,217 174,233"].map((ends) => createLine(ends));

describe("a cupboard that is drawn in thin lines", () => {
  const analysis = analyzeStrokes([...createFlat(), ...CARCASS, ...LEAVES]);

  test("is traced by a tap inside it", () => {
    const room = traceRoom(analysis, CUPBOARD_TAP);
    expect(getIntersectionOverUnion(room, CUPBOARD)).toBeGreaterThan(0.9);
  });

  test("stays part of its room", () => {
    const room = traceRoom(analysis, { x: 220, y: 400 });
    expect(getIntersectionOverUnion(room, FLAT.westRoom)).toBeGreaterThan(0.98);
  });

  test("is taken for furniture when it is shorter than a door is wide", () => {
    const cabinet = ["132,209 159,209", "159,182 159,209", "159,209 177,227"].map((ends) =>
      createLine(ends),
    );
    const room = traceRoom(analyzeStrokes([...createFlat(), ...cabinet]), { x: 144, y: 194 });
    expect(getIntersectionOverUnion(room, FLAT.westRoom)).toBeGreaterThan(0.98);
  });

  test("is taken for furniture when it has no leaves", () => {
    const room = traceRoom(analyzeStrokes([...createFlat(), ...CARCASS]), CUPBOARD_TAP);
    expect(getIntersectionOverUnion(room, FLAT.westRoom)).toBeGreaterThan(0.98);
  });
});
