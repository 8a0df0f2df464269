import fc from "fast-check";
import { vec3 } from "gl-matrix";
import { getAngleDifference } from "../../geometry/angle";
import { angleArbitrary } from "../../testing/arbitraries";
import { createField, getLapPose, SyntheticWalk } from "../../testing/syntheticWalk";
import { isHeadingUnstable } from "../northEstimate";
import { getPointingAngle } from "../orientation";

const FRIDGE_FIELD = createField(50, 70, -60);

function getAccuracy(walk) {
  return walk.tracker.getEstimate().accuracyDeg;
}

/** The error in the bearing that the app shows, on a lap whose magnetic north is floor +y. */
function getBearingError({ tracker }, timeS) {
  const bearingDeg =
    getPointingAngle(tracker.getOrientation()) - tracker.getEstimate().magneticNorthAngleDeg;
  return Math.abs(getAngleDifference(getPointingAngle(getLapPose(timeS).orientation), bearingDeg));
}

describe("north with AR poses", () => {
  test("is found at any angle, whether the phone is flat, upright, past vertical or in landscape", () => {
    const pitchArbitrary = fc.constantFrom(-90, -45, 0, 30);
    const rollArbitrary = fc.constantFrom(0, 90, -90, 180);
    fc.assert(
      fc.property(angleArbitrary, pitchArbitrary, rollArbitrary, (northDeg, pitchDeg, rollDeg) => {
        const walk = new SyntheticWalk({
          getField: () => createField(northDeg),
          getPose: (timeS) => getLapPose(timeS, pitchDeg, rollDeg),
        });
        expect(walk.runUntil(1).getError(northDeg)).toBeLessThan(0.01);
      }),
    );
  });

  test("does not flicker when readings straddle 359° and 0°", () => {
    const walk = new SyntheticWalk({ getField: (timeS) => createField(4 * Math.sin(77 * timeS)) });
    for (let timeS = 2; timeS <= 10; timeS += 0.5) {
      expect(walk.runUntil(timeS).getError()).toBeLessThan(0.5);
    }
  });

  test("recovers from a start beside a fridge that lasted longer than the walk", () => {
    const walk = new SyntheticWalk({
      getPose: (timeS) => getLapPose(Math.max(0, timeS - 40)),
      getField: (timeS) => (timeS < 42 ? FRIDGE_FIELD : createField(0)),
    });
    expect(walk.runUntil(60).getError()).toBeLessThan(0.5);
  });

  test("removes most of a hard-iron bias within half a turn", () => {
    // Uncorrected, this bias turns a reading by up to 15°.
    const distortSample = (sample) => ({
      ...sample,
      magneticField: vec3.add([], sample.magneticField, [4, 0, 4]),
    });
    expect(new SyntheticWalk({ distortSample }).runUntil(15).getError()).toBeLessThan(1.5);
  });

  test("removes the error that camera latency adds to a one-way turn", () => {
    expect(
      new SyntheticWalk({ getCameraLatencyS: () => 0.1 }).runUntil(30).getError(),
    ).toBeLessThan(0.6);
  });

  test("is unknown without a magnetometer", () => {
    const walk = new SyntheticWalk({
      distortSample: (sample) => ({ ...sample, magneticField: null }),
    });
    expect(walk.runUntil(2).tracker.getEstimate()).toBeNull();
  });

  test("ignores poses while tracking is lost", () => {
    expect(
      new SyntheticWalk({ getTracking: () => "initializing" }).runUntil(2).tracker.getEstimate(),
    ).toBeNull();
  });
});

describe("accuracy", () => {
  test("tightens as the user walks", () => {
    const walk = new SyntheticWalk();
    const [start, middle, end] = [1, 8, 30].map((timeS) => getAccuracy(walk.runUntil(timeS)));
    expect(middle).toBeLessThan(start);
    expect(end).toBeLessThan(Math.min(middle, 2));
  });

  test("does not tighten while the phone stays on one spot", () => {
    const walk = new SyntheticWalk({ getPose: () => getLapPose(0) });
    expect(getAccuracy(walk.runUntil(1))).toBeCloseTo(getAccuracy(walk.runUntil(30)), 3);
  });

  test("starts stable in an ordinary field", () => {
    expect(isHeadingUnstable(new SyntheticWalk().runUntil(0).tracker.getEstimate())).toBe(false);
  });

  test("starts unstable in a field stronger than the Earth's", () => {
    const walk = new SyntheticWalk({ getField: () => FRIDGE_FIELD });
    expect(isHeadingUnstable(walk.runUntil(1).tracker.getEstimate())).toBe(true);
  });
});

describe("north without AR", () => {
  const poseSource = "sensors";

  test("follows a turning phone", () => {
    expect(getBearingError(new SyntheticWalk({ poseSource }).runUntil(20), 20)).toBeLessThan(0.2);
  });

  test("holds its bearing beside a magnet", () => {
    const walk = new SyntheticWalk({
      poseSource,
      getField: (timeS) => (timeS < 15 ? createField(0) : FRIDGE_FIELD),
    });
    expect(getBearingError(walk.runUntil(20), 20)).toBeLessThan(0.5);
  });

  test("keeps north after the user leaves the app, turns and returns", () => {
    const walk = new SyntheticWalk({
      poseSource,
      getTracking: (timeS) => (timeS > 10 && timeS < 18 ? "paused" : "normal"),
    });
    expect(getBearingError(walk.runUntil(20), 20)).toBeLessThan(0.5);
  });

  test("settles on the compass when there is no gyroscope", () => {
    const walk = new SyntheticWalk({
      poseSource,
      getPose: (timeS) => getLapPose(Math.min(timeS, 20)),
      distortSample: (sample) => ({ ...sample, rotationRate: null }),
    });
    expect(getBearingError(walk.runUntil(22), 20)).toBeLessThan(1);
  });
});
