import fc from "fast-check";
import { getUnitVector } from "../../geometry/angle";
import { addPoints, getDistance, scalePoint } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { angleArbitrary } from "../../testing/arbitraries";
import { createTestView } from "../../testing/cameraFixtures";
import { toWorldPoint } from "../floor";
import { projectPoint } from "../projection";
import { drawFloorRing } from "./drawFloorRing";
import { placeRingAhead, toRingView } from "./floorRing";
import { projectFloorRing } from "./projectFloorRing";

const ROWS = [444, 700] as const;

function getLabels(view, ring) {
  return projectFloorRing(view, ring, { labelLanguage: "pinyin", showFenjin: true }).labels;
}

describe("the floor ring", () => {
  test("has its north on the floor point that lies north of its centre", () => {
    fc.assert(
      fc.property(angleArbitrary, angleArbitrary, (yawDeg, northAngleDeg) => {
        const view = createTestView(yawDeg, -30, { x: 3, y: 1 });
        const ring = placeRingAhead(view, ROWS, northAngleDeg);
        const northPoint = addPoints(
          ring.centre,
          scalePoint(getUnitVector(northAngleDeg), ring.radius),
        );
        const actual = projectPoint(toRingView(view, ring), toWorldPoint({ x: 0, y: 1 }, 0))!;
        expect(getDistance(actual, projectPoint(view, toWorldPoint(northPoint, 0))!)).toBeCloseTo(
          0,
        );
      }),
    );
  });

  test("shows the mountain that the camera faces on its far side", () => {
    const view = createTestView(120, -30);
    const labels = getLabels(view, placeRingAhead(view, ROWS, 30));
    expect(findMinimum(labels, ({ position }) => position.y)!.text).toBe("Mao");
  });

  test("keeps all 32 labels on screen from a slight tilt to flat", () => {
    fc.assert(
      fc.property(angleArbitrary, fc.integer({ min: -90, max: -15 }), (yawDeg, pitchDeg) => {
        const view = createTestView(yawDeg, pitchDeg);
        const visible = getLabels(view, placeRingAhead(view, ROWS, 0)).filter(
          ({ position: { x, y } }) => x > 0 && x < view.width && y > ROWS[0] && y < ROWS[1],
        );
        expect(visible).toHaveLength(32);
      }),
    );
  });

  test("keeps every label upright and unmirrored in any direction", () => {
    fc.assert(
      fc.property(angleArbitrary, fc.integer({ min: -85, max: -15 }), (yawDeg, pitchDeg) => {
        const view = createTestView(yawDeg, pitchDeg);
        for (const { rotationDeg, scaleY } of getLabels(view, placeRingAhead(view, ROWS, 0))) {
          expect(rotationDeg).toBeCloseTo(0);
          expect(scaleY).toBeGreaterThan(0);
        }
      }),
    );
  });

  test("omits the labels behind a user who stands inside it", () => {
    const ring = { centre: { x: 0, y: 0 }, radius: 3, floorHeight: 0, northAngleDeg: 0 };
    const texts = getLabels(createTestView(0, -20), ring).map(({ text }) => text);
    expect(texts).toContain("Zi");
    expect(texts).not.toContain("Wu");
  });

  test("draws finite paths at any pitch, past vertical included", () => {
    fc.assert(
      fc.property(angleArbitrary, angleArbitrary, (yawDeg, pitchDeg) => {
        const view = createTestView(yawDeg, pitchDeg);
        const shapes = drawFloorRing(toRingView(view, placeRingAhead(view, ROWS, 0)), 3, true);
        expect(JSON.stringify(shapes)).not.toMatch(/NaN|Infinity/);
      }),
    );
  });
});
