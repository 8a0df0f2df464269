import fc from "fast-check";
import { quat } from "gl-matrix";
import { getDistance } from "../geometry/point";
import { toUnitQuaternion } from "../north/orientation";
import { angleArbitrary } from "../testing/arbitraries";
import { createTestFrame, createTestView } from "../testing/cameraFixtures";
import { getViewCentre, getViewRay, intersectFloor } from "./camera";
import { toWorldPoint } from "./floor";
import { projectPoint, projectPolygon, projectSegment } from "./projection";
import { createStandingView } from "./trackedView";

const LEVEL_VIEW = createTestView(0, 0);

describe("projectPoint", () => {
  test("puts a point on the camera's axis at the centre of the view", () => {
    expect(projectPoint(LEVEL_VIEW, [0, 1.5, -3])).toEqual({ x: 195, y: 422 });
  });

  test("puts a floor point on the user's right in the lower right of the view", () => {
    const { x, y } = projectPoint(LEVEL_VIEW, toWorldPoint({ x: 0.5, y: 3 }, 0))!;
    expect(x).toBeGreaterThan(195);
    expect(y).toBeGreaterThan(422);
  });

  test("halves the offset of a point at twice the depth", () => {
    const [near, far] = [-2, -4].map((z) => projectPoint(LEVEL_VIEW, [0.5, 1.5, z])!.x - 195);
    expect(far).toBeCloseTo(near / 2);
  });

  test("returns null behind the camera", () => {
    expect(projectPoint(LEVEL_VIEW, [0, 1.5, 3])).toBeNull();
  });
});

describe("near-plane clipping", () => {
  test("keeps a wall that passes the camera on its own side of the view", () => {
    const [ahead, clipped] = projectSegment(LEVEL_VIEW, [1, 0, -4], [1, 0, 4])!;
    expect(clipped.x).toBeGreaterThan(ahead.x);
    expect(clipped.y).toBeGreaterThan(ahead.y);
  });

  test("drops a segment that is wholly behind the camera", () => {
    expect(projectSegment(LEVEL_VIEW, [1, 0, 1], [-1, 0, 4])).toBeNull();
  });

  test("keeps a floor that surrounds the user below the horizon, at any yaw", () => {
    // prettier-ignore
    const floor = [[-3, 0, -3], [3, 0, -3], [3, 0, 3], [-3, 0, 3]] as const;
    fc.assert(
      fc.property(angleArbitrary, (yawDeg) => {
        const points = projectPolygon(createTestView(yawDeg, 0), floor);
        expect(points.length).toBeGreaterThanOrEqual(3);
        expect(points.every(({ y }) => y > 422 && Number.isFinite(y))).toBe(true);
      }),
    );
  });
});

describe("intersectFloor", () => {
  test("finds the floor point that projects back onto the tap", () => {
    const tapArbitrary = fc.record({ x: fc.nat(390), y: fc.nat(844) });
    fc.assert(
      fc.property(
        angleArbitrary,
        fc.integer({ min: -90, max: -45 }),
        tapArbitrary,
        (yawDeg, pitchDeg, tap) => {
          const view = createTestView(yawDeg, pitchDeg, { x: 2, y: -7 });
          const floorPoint = intersectFloor(getViewRay(view, tap), 0)!;
          expect(getDistance(projectPoint(view, toWorldPoint(floorPoint, 0))!, tap)).toBeCloseTo(0);
        },
      ),
    );
  });

  test.each([20, 0, -2])("returns null at a pitch of %d°", (pitchDeg) => {
    const view = createTestView(0, pitchDeg);
    expect(intersectFloor(getViewRay(view, getViewCentre(view)), 0)).toBeNull();
  });
});

describe("createStandingView", () => {
  test.each([90, -90, 0])(
    "keeps the floor at the bottom of a landscape view rolled by %d°",
    (rollDeg) => {
      const orientation = quat.rotateZ(
        [],
        createTestFrame(0, 0).orientation,
        (rollDeg * Math.PI) / 180,
      );
      const view = createStandingView(toUnitQuaternion(orientation), { width: 844, height: 390 });
      const { x, y } = projectPoint(view, toWorldPoint({ x: 0, y: 6 }, view.floorHeight))!;
      expect(x).toBeCloseTo(422);
      expect(y).toBeGreaterThan(195);
    },
  );
});
