import { rotatePoint } from "../../geometry/angle";
import { getDistance } from "../../geometry/point";
import { createField, getLapPose, SyntheticWalk } from "../../testing/syntheticWalk";

function createJump(jumpDeg, startS = 10) {
  return (timeS) => (timeS < startS ? 0 : jumpDeg);
}

function createOutage(state, startS, endS) {
  return (timeS) => (timeS >= startS && timeS < endS ? state : "normal");
}

/** Frames arrive 50 to 110 ms after the samples of the same instant. */
function getJitteryLatency(timeS) {
  return 0.08 + 0.03 * Math.sin(173 * timeS);
}

describe("a tracking jump", () => {
  test.each([5.5, -10, 90, 179])("of %d° is reported once, after 3 s", (jumpDeg) => {
    const { faults } = new SyntheticWalk({ getDriftDeg: createJump(jumpDeg) }).runUntil(20);
    expect(faults).toMatchObject([
      { type: "drift", rotationDeg: expect.closeTo(jumpDeg, 0), timeS: expect.closeTo(13, 0) },
    ]);
  });

  test("of less than 5° is not reported", () => {
    expect(new SyntheticWalk({ getDriftDeg: createJump(4.5) }).runUntil(20).faults).toEqual([]);
  });

  test("that reverts within 3 s is not reported", () => {
    const getDriftDeg = (timeS) => (timeS > 10 && timeS < 12.5 ? 20 : 0);
    expect(new SyntheticWalk({ getDriftDeg }).runUntil(20).faults).toEqual([]);
  });

  test("moves the estimate into the new coordinates", () => {
    expect(
      new SyntheticWalk({ getDriftDeg: createJump(20) }).runUntil(13.2).getError(20),
    ).toBeLessThan(0.2);
  });

  test("is reported with a pivot that carries marked points along", () => {
    const [{ rotationDeg, pivot }] = new SyntheticWalk({ getDriftDeg: createJump(20) }).runUntil(
      14,
    ).faults;
    const corner = { x: 3, y: -2 };
    expect(
      getDistance(rotatePoint(corner, rotationDeg, pivot), rotatePoint(corner, 20)),
    ).toBeLessThan(0.03);
  });

  test("is reported but not repaired when auto-repair is off", () => {
    const walk = new SyntheticWalk({
      getDriftDeg: createJump(40, 30),
      isAutoRepairEnabled: false,
    }).runUntil(35);
    expect(walk.faults).toHaveLength(1);
    expect(walk.getError(0)).toBeLessThan(1);
  });

  test("is measured across a short loss of tracking", () => {
    const walk = new SyntheticWalk({
      getDriftDeg: createJump(15),
      getTracking: createOutage("excessiveMotion", 9, 11),
    });
    expect(walk.runUntil(20).faults).toMatchObject([{ rotationDeg: expect.closeTo(15, 0) }]);
  });

  test.each([10, 10.4, 10.8, 11.2, 11.6, 12.5])(
    "at %d s is measured through camera latency and jitter",
    (startS) => {
      const walk = new SyntheticWalk({
        getDriftDeg: createJump(10, startS),
        getCameraLatencyS: getJitteryLatency,
      });
      expect(walk.runUntil(20).faults).toHaveLength(1);
      expect(Math.abs(walk.faults[0].rotationDeg - 10)).toBeLessThan(1.5);
    },
  );

  test("and a second one soon after are both repaired", () => {
    const walk = new SyntheticWalk({
      getDriftDeg: (timeS) => createJump(10)(timeS) + createJump(12, 11.5)(timeS),
    });
    expect(walk.runUntil(15).getError(22)).toBeLessThan(0.3);
  });
});

describe("drift that the gyroscope cannot see", () => {
  test("is repaired when tracking creeps past 5° on a steady compass", () => {
    const walk = new SyntheticWalk({
      getPose: (timeS) => getLapPose(Math.min(timeS, 30)),
      getDriftDeg: (timeS) => Math.min(7, Math.max(0, timeS - 30) / 2),
    });
    expect(walk.runUntil(50).faults).toMatchObject([
      { type: "drift", timeS: expect.closeTo(43.5, 0) },
    ]);
    expect(walk.getError(7)).toBeLessThan(1.5);
  });

  test("is repaired when the user leaves the app and returns to new coordinates", () => {
    const getTracking = (timeS) =>
      timeS < 20
        ? createOutage("paused", 10, 20)(timeS)
        : createOutage("initializing", 20, 21)(timeS);
    expect(
      new SyntheticWalk({ getDriftDeg: createJump(130, 15), getTracking })
        .runUntil(25)
        .getError(130),
    ).toBeLessThan(0.2);
  });
});

describe("no drift is reported", () => {
  test("when the user leaves the app and returns to the same coordinates", () => {
    expect(
      new SyntheticWalk({ getTracking: createOutage("paused", 10, 20) }).runUntil(30).faults,
    ).toEqual([]);
  });

  test("when only the compass turns", () => {
    expect(
      new SyntheticWalk({ getField: (timeS) => createField(createJump(20)(timeS)) }).runUntil(40)
        .faults,
    ).toEqual([]);
  });

  test("when the user slowly approaches steel", () => {
    const getField = (timeS) => createField(timeS / 2, 22 + timeS / 4);
    expect(new SyntheticWalk({ getField }).runUntil(40).faults).toEqual([]);
  });

  test("when the gyroscope sticks", () => {
    const distortSample = (sample, timeS) =>
      timeS > 5 ? { ...sample, rotationRate: [0, 0, 0] } : sample;
    expect(
      new SyntheticWalk({ distortSample, getPose: (timeS) => getLapPose(2 * timeS) }).runUntil(20)
        .faults,
    ).toEqual([]);
  });

  test("when the gyroscope spikes", () => {
    const distortSample = (sample, timeS) =>
      timeS === 10 ? { ...sample, rotationRate: [0, 9, 0] } : sample;
    expect(new SyntheticWalk({ distortSample }).runUntil(20).faults).toEqual([]);
  });
});

describe("a frozen frame", () => {
  test("is reported after 1 s", () => {
    const { faults } = new SyntheticWalk({ getTracking: createOutage("frozen", 2, 4) }).runUntil(
      10,
    );
    expect(faults).toEqual([{ type: "frozen", timeS: expect.closeTo(3, 0) }]);
  });

  test("is not reported when it lasts less than 1 s", () => {
    expect(
      new SyntheticWalk({ getTracking: createOutage("frozen", 2, 2.9) }).runUntil(5).faults,
    ).toEqual([]);
  });

  test("is reported again when a restart does not help", () => {
    expect(
      new SyntheticWalk({ getTracking: createOutage("frozen", 2, 10) }).runUntil(10).faults,
    ).toHaveLength(2);
  });

  test("is not reported before the camera's first frame", () => {
    expect(
      new SyntheticWalk({ getTracking: createOutage("frozen", 0, 4) }).runUntil(5).faults,
    ).toEqual([]);
  });
});
