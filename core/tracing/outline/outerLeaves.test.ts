import type { Polygon } from "../../geometry/polygon";
import { getCornerError } from "../testing/cornerError";
import type { Stroke } from "../testing/drawPicture";
import { analyzeEnlargedStrokes, createFlat, enlargePoint, FLAT } from "../testing/flat";
import { createLine, createWalls, parsePoints } from "../testing/planStrokes";

function measureError(lines: readonly Stroke[], outline: Polygon): number {
  return getCornerError(
    analyzeEnlargedStrokes([...lines, ...createFlat()]),
    outline.map(enlargePoint),
  );
}

describe("the outline of a layered wall", () => {
  test("lies on the line of cladding around a solid core", () => {
    const cladding = parsePoints("115,165 605,165 605,405 405,405 405,555 115,555");
    expect(measureError(createWalls(cladding, 0.8), cladding)).toBeLessThan(4);
  });

  test("takes in a deep layer that is hatched", () => {
    const hatching = Array.from({ length: 74 }, (_, index) =>
      createLine(`110,${170 + 5 * index} 120,${180 + 5 * index}`, 1),
    );
    const outline = parsePoints("110,170 600,170 600,400 400,400 400,550 110,550");
    expect(measureError([createLine("110,170 110,550", 1), ...hatching], outline)).toBeLessThan(4);
  });

  test("leaves out a line at the same distance with no hatching behind it", () => {
    expect(measureError([createLine("110,170 110,550", 1)], FLAT.outline)).toBeLessThan(4);
  });

  test("leaves out a ledge along part of a wall", () => {
    expect(measureError([createLine("115,250 115,400", 1)], FLAT.outline)).toBeLessThan(4);
  });
});
