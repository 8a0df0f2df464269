import fc from "fast-check";
import { getAngleDifference, getPlanAngle, rotatePoint } from "../geometry/angle";
import { getDistance } from "../geometry/point";
import { getPolygonEdges, isCounterClockwise } from "../geometry/polygon";
import { getFacingVector } from "../plan/elementGeometry";
import { angleArbitrary, outlineArbitrary } from "../testing/arbitraries";
import { createTestLayout, L_SHAPED_OUTLINE } from "../testing/planFixtures";
import { alignScan } from "./alignScan";
import { convertPlanToFloor } from "./floor";
import { getAxisDeviation } from "../geometry/wallAxis";

function alignOutline(outline, northAngleDeg) {
  return alignScan({ layout: createTestLayout(outline), floorHeight: -1.4 }, northAngleDeg);
}

function rotateRoom(angleDeg) {
  return L_SHAPED_OUTLINE.map((corner) => rotatePoint(corner, angleDeg));
}

describe("alignScan", () => {
  test("sets the walls square on the screen", () => {
    fc.assert(
      fc.property(angleArbitrary, angleArbitrary, (roomAngleDeg, northAngleDeg) => {
        const { outline } = alignOutline(rotateRoom(roomAngleDeg), northAngleDeg).layout.plan;
        getPolygonEdges(outline).forEach((wall) =>
          expect(getAxisDeviation(wall, 0)).toBeCloseTo(0),
        );
      }),
    );
  });

  test("gives the same numbered bearings whichever way the scan started", () => {
    fc.assert(
      fc.property(angleArbitrary, (startDeg) => {
        const { layout, planNorthAngleDeg } = alignOutline(rotateRoom(startDeg), startDeg + 32);
        const bearings = layout.elements
          .filter(({ type }) => type === "wall")
          .map((wall) => getPlanAngle(rotatePoint(getFacingVector(wall), -planNorthAngleDeg)));
        expect(bearings.map(Math.round)).toEqual([328, 58, 148, 58, 148, 238]);
      }),
    );
  });

  test("leaves north within 45° of the top", () => {
    fc.assert(
      fc.property(outlineArbitrary, angleArbitrary, (outline, northAngleDeg) => {
        const { planNorthAngleDeg } = alignOutline(outline, northAngleDeg);
        expect(Math.abs(getAngleDifference(0, planNorthAngleDeg))).toBeLessThan(45.001);
      }),
    );
  });

  test("never mirrors the plan", () => {
    fc.assert(
      fc.property(outlineArbitrary, angleArbitrary, (outline, northAngleDeg) => {
        const { plan } = alignOutline(outline, northAngleDeg).layout;
        expect(isCounterClockwise(plan.outline)).toBe(isCounterClockwise(outline));
      }),
    );
  });

  test("returns an anchor that puts the plan back on the scanned floor", () => {
    fc.assert(
      fc.property(outlineArbitrary, angleArbitrary, (outline, northAngleDeg) => {
        const { layout, anchor } = alignOutline(outline, northAngleDeg);
        layout.plan.outline.forEach((corner, index) =>
          expect(getDistance(convertPlanToFloor(corner, anchor), outline[index])).toBeCloseTo(0),
        );
      }),
    );
  });
});
