import { moveCropCorner, moveQuadCorner } from "./adjustment";
import { convertBoundsToQuad, UNIT_QUAD } from "./quad";

describe("moveCropCorner", () => {
  test("moves the two sides that meet at the corner", () => {
    expect(moveCropCorner(UNIT_QUAD, 1, { x: 0.7, y: 0.2 })).toEqual(
      convertBoundsToQuad({ min: { x: 0, y: 0.2 }, max: { x: 0.7, y: 1 } }),
    );
  });

  test("keeps the crop inside the image", () => {
    expect(moveCropCorner(UNIT_QUAD, 3, { x: -1, y: 2 })).toEqual(UNIT_QUAD);
  });

  test("stops before the opposite corner", () => {
    const [min, , max] = moveCropCorner(UNIT_QUAD, 0, { x: 2, y: 2 });
    expect(min.x).toBeLessThan(max.x);
    expect(min.y).toBeLessThan(max.y);
  });
});

describe("moveQuadCorner", () => {
  test("moves only that corner", () => {
    const target = { x: 0.1, y: 0.2 };
    expect(moveQuadCorner(UNIT_QUAD, 0, target)).toEqual([target, ...UNIT_QUAD.slice(1)]);
  });

  test("ignores a move that makes the quad concave", () => {
    expect(moveQuadCorner(UNIT_QUAD, 0, { x: 0.8, y: 0.8 })).toBe(UNIT_QUAD);
  });
});
