import fc from "fast-check";
import { getDistance } from "../geometry/point";
import { applyHomography, createQuadHomography, invertHomography } from "./homography";
import { mapQuad, UNIT_QUAD } from "./quad";

const offsetArbitrary = fc.integer({ min: -20, max: 20 }).map((percent) => percent / 100);
const quadArbitrary = fc
  .array(fc.record({ x: offsetArbitrary, y: offsetArbitrary }), { minLength: 4, maxLength: 4 })
  .map((offsets) =>
    mapQuad(UNIT_QUAD, ({ x, y }, index) => ({ x: x + offsets[index].x, y: y + offsets[index].y })),
  );

test("a quad's homography maps the unit square's corners to its corners", () => {
  fc.assert(
    fc.property(quadArbitrary, fc.nat(3), (quad, index) => {
      const corner = applyHomography(createQuadHomography(quad), UNIT_QUAD[index]);
      expect(getDistance(corner, quad[index])).toBeLessThan(1e-12);
    }),
  );
});

test("the inverse undoes a homography in double precision", () => {
  const point = { x: 0.3, y: 0.8 };
  fc.assert(
    fc.property(quadArbitrary, (quad) => {
      const homography = createQuadHomography(quad);
      const restored = applyHomography(
        invertHomography(homography),
        applyHomography(homography, point),
      );
      expect(getDistance(restored, point)).toBeLessThan(1e-12);
    }),
  );
});
