import fc from "fast-check";
import { getDistance } from "../../geometry/point";
import { outlineArbitrary } from "../../testing/arbitraries";
import { createImageLayout } from "../../testing/editorFixtures";
import { createTestDocument } from "../../testing/planFixtures";
import { convertPlanToPixel, getImagePlacement, hasRealScale } from "../imagePlacement";
import { setPlanScale } from "./scale";

function assertForAnyScale(check) {
  fc.assert(
    fc.property(outlineArbitrary, fc.integer({ min: 5, max: 5000 }), (outline, lengthCm) => {
      const layout = createImageLayout(outline);
      check(layout, setPlanScale(layout, outline.slice(0, 2), lengthCm / 100), lengthCm / 100);
    }),
  );
}

test("the marked line gets the given length", () => {
  assertForAnyScale((_, { plan }, lengthM) => {
    expect(hasRealScale(plan)).toBe(true);
    expect(getDistance(plan.outline[0], plan.outline[1])).toBeCloseTo(lengthM, 6);
  });
});

test("the outline stays on the same pixels", () => {
  const getPixel = ({ plan }) => convertPlanToPixel(plan.outline[2], getImagePlacement(plan));
  assertForAnyScale((layout, scaled) => {
    expect(getDistance(getPixel(layout), getPixel(scaled))).toBeCloseTo(0, 6);
  });
});

test("no bearing changes", () => {
  const getBearings = (layout) =>
    createTestDocument({ layout }).elements.map(({ facingBearingDeg }) => facingBearingDeg);
  assertForAnyScale((layout, scaled) => expect(getBearings(scaled)).toEqual(getBearings(layout)));
});
