import fc from "fast-check";
import { rotatePoint } from "../geometry/angle";
import { scalePoint } from "../geometry/point";
import { isReflexCorner } from "../plan/elementGeometry";
import { angleArbitrary, outlineArbitrary } from "../testing/arbitraries";
import {
  createTestDocument,
  createTestLayout,
  L_SHAPED_OUTLINE,
  TEST_DATE,
} from "../testing/planFixtures";
import { applyLayout, applyNorth } from "./document";

function getSortedReadings(outline, planNorthAngleDeg) {
  const { elements } = createTestDocument({
    layout: createTestLayout(outline),
    north: { planNorthAngleDeg, source: "manual" },
  });
  return elements
    .map(
      (item) => `${item.type} ${item.facingBearingDeg} ${item.mountainIndex} ${item.fenjinIndex}`,
    )
    .sort();
}

function getBearings(document, type) {
  return document.elements
    .filter((item) => item.type === type)
    .map((item) => item.facingBearingDeg);
}

describe("element bearings", () => {
  test("walls face outward and are ordered clockwise from the top", () => {
    expect(getBearings(createTestDocument(), "wall")).toEqual([0, 90, 180, 270]);
  });

  test("corners face along the sum of their walls' normals", () => {
    expect(getBearings(createTestDocument(), "corner")).toEqual([315, 45, 135, 225]);
  });

  test("a reflex corner faces out of the room", () => {
    const { elements } = createTestDocument({ layout: createTestLayout(L_SHAPED_OUTLINE) });
    expect(elements.filter(isReflexCorner).map((item) => item.facingBearingDeg)).toEqual([135]);
  });

  test("rotating the plan and north together changes no reading", () => {
    fc.assert(
      fc.property(outlineArbitrary, angleArbitrary, angleArbitrary, (outline, north, rotation) => {
        const rotated = outline.map((point) => rotatePoint(point, rotation));
        expect(getSortedReadings(rotated, north + rotation)).toEqual(
          getSortedReadings(outline, north),
        );
      }),
    );
  });

  test("reversing the outline changes no reading", () => {
    fc.assert(
      fc.property(outlineArbitrary, angleArbitrary, (outline, north) => {
        const reversed = [...outline].reverse();
        expect(getSortedReadings(reversed, north)).toEqual(getSortedReadings(outline, north));
      }),
    );
  });

  test("scaling the outline changes no reading", () => {
    const factorArbitrary = fc.double({ min: 0.05, max: 20, noNaN: true });
    fc.assert(
      fc.property(outlineArbitrary, angleArbitrary, factorArbitrary, (outline, north, factor) => {
        const scaled = outline.map((point) => scalePoint(point, factor));
        expect(getSortedReadings(scaled, north)).toEqual(getSortedReadings(outline, north));
      }),
    );
  });
});

test("applyNorth recomputes bearings", () => {
  const north = { planNorthAngleDeg: 30, source: "manual" };
  const document = applyNorth(createTestDocument(), north, TEST_DATE);
  expect(getBearings(document, "wall")).toEqual([330, 60, 150, 240]);
});

describe("applyLayout", () => {
  test("links a replacement plan to the existing space", () => {
    const original = createTestDocument();
    const { space, plan } = applyLayout(original, createTestLayout(L_SHAPED_OUTLINE));
    expect([plan.spaceId, space.planId]).toEqual([original.space.id, plan.id]);
  });

  test("clears the home's facing when its element is removed", () => {
    const original = createTestDocument();
    const home = { ...original.home, facingElementId: original.elements[1].id };
    const document = applyLayout({ ...original, home }, createTestLayout());
    expect(document.home.facingElementId).toBeNull();
  });
});
