import { getAngleDifference } from "@roomrose/core/geometry/angle";
import { isHeadingUnstable } from "@roomrose/core/north/northEstimate";
import { convertRoomPlan } from "@roomrose/core/scan/roomplan/convertRoomPlan";
import { parseLiveRoom } from "@roomrose/core/scan/roomplan/liveRoom";
import { TEST_VIEW_SIZE } from "@roomrose/core/testing/cameraFixtures";
import { findFloorPoint } from "@roomrose/frontend/lib/scanner/aiming";
import { CameraSession } from "@roomrose/frontend/lib/scanner/cameraSession";
import { RoomRecorder } from "@roomrose/frontend/lib/scanner/roomRecorder";
import { DECLINATION_DEG } from "./phone/sensorSamples";
import { DEPTH_TOUR, INITIAL_STANCE } from "./phone/tours";
import { createArSession, faceBearing, jumpTracking, phone } from "./phoneControls";
import { ROOM_NORTH_ANGLE_DEG } from "./room/roomLayout";
import { simulatedCompass } from "./simulatedCompass";
import { simulatorSettings } from "./simulatorSettings";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const cleanups: (() => void)[] = [];

function startSession({ poseSource = "camera", isAutoRepairEnabled = true } = {}) {
  const session = new CameraSession(poseSource, isAutoRepairEnabled);
  const recorder = new RoomRecorder();
  session.setViewSize(TEST_VIEW_SIZE);
  cleanups.push(session.start(simulatedCompass));
  if (poseSource === "camera") {
    const camera = createArSession({
      mode: "room",
      getSize: () => TEST_VIEW_SIZE,
      onFrame: (frame) => session.handleFrame(frame),
      onRoom: (json) => recorder.addUpdate(json),
      onStatus: (status) => session.handleStatus(status),
    });
    session.setCamera(camera);
    cleanups.push(camera.start());
  }
  return { session, recorder, getState: session.store.getState };
}

function advanceSeconds(seconds: number, settings = {}) {
  simulatorSettings.setState(settings);
  jest.advanceTimersByTime(seconds * 1000);
}

/** The session's magnetic bearing of the camera, against the simulated truth. */
function getBearingError({ view, estimate }) {
  const expectedDeg = phone.stance.yawDeg - ROOM_NORTH_ANGLE_DEG - DECLINATION_DEG;
  return Math.abs(
    getAngleDifference(expectedDeg, view.pointingDeg - estimate.magneticNorthAngleDeg),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.steer(() => INITIAL_STANCE);
  phone.setTour(DEPTH_TOUR);
  simulatorSettings.setState(simulatorSettings.getInitialState());
});

afterEach(() => {
  cleanups.splice(0).forEach((cleanup) => cleanup());
  jest.useRealTimers();
});

describe("a camera session in the simulated room", () => {
  test.each(["camera", "sensors"])("finds north within 1° with poses from the %s", (poseSource) => {
    const { getState } = startSession({ poseSource });
    advanceSeconds(15);
    expect(getBearingError(getState())).toBeLessThan(1);
  });

  test.each(["camera", "sensors"])(
    "keeps north after leaving and returning, with the %s",
    (poseSource) => {
      const { getState } = startSession({ poseSource });
      advanceSeconds(10);
      const northBeforeDeg = getState().estimate!.magneticNorthAngleDeg;
      advanceSeconds(8, { cameraFault: "interrupted" });
      advanceSeconds(6, { cameraFault: "none" });
      const shiftDeg = getAngleDifference(
        northBeforeDeg,
        getState().estimate!.magneticNorthAngleDeg,
      );
      expect(Math.abs(shiftDeg)).toBeLessThan(1);
      expect(getBearingError(getState())).toBeLessThan(1);
    },
  );

  test("reports an unstable heading under interference", () => {
    const { getState } = startSession();
    advanceSeconds(10, { hasInterference: true });
    expect(isHeadingUnstable(getState().estimate!)).toBe(true);
  });

  test("repairs a tracking jump within 5 s", () => {
    const { session, getState } = startSession();
    const onDrift = jest.fn();
    session.watchDrift(onDrift);
    advanceSeconds(10);
    jumpTracking();
    advanceSeconds(5);
    expect(onDrift.mock.calls.map(([rotationDeg]) => Math.round(rotationDeg))).toEqual([12]);
    expect(getBearingError(getState())).toBeLessThan(1);
  });

  test("only reports a tracking jump when auto-repair is off", () => {
    const { session, getState } = startSession({ isAutoRepairEnabled: false });
    const onDrift = jest.fn();
    session.watchDrift(onDrift);
    advanceSeconds(10);
    jumpTracking();
    advanceSeconds(5);
    expect(getState().notice).toBe("drifted");
    expect(onDrift).not.toHaveBeenCalled();
  });

  test("restarts a frozen camera", () => {
    const { getState } = startSession();
    advanceSeconds(3);
    advanceSeconds(2, { cameraFault: "frozen" });
    expect(getState()).toMatchObject({ stall: null, notice: "restored" });
  });

  test("leaves a frozen camera to the user when auto-repair is off", () => {
    const { getState } = startSession({ isAutoRepairEnabled: false });
    advanceSeconds(3);
    advanceSeconds(5, { cameraFault: "frozen" });
    expect(getState()).toMatchObject({ stall: "frozen", view: null });
  });

  test("times out when tracking never starts, and recovers when it does", () => {
    const { getState } = startSession();
    advanceSeconds(16, { cameraFault: "noTracking" });
    expect(getState().hasTimedOut).toBe(true);
    advanceSeconds(1, { cameraFault: "none" });
    expect(getState().hasTimedOut).toBe(false);
  });

  test("leaves no timer running once stopped", () => {
    startSession();
    advanceSeconds(3);
    advanceSeconds(2, { cameraFault: "frozen" });
    cleanups.splice(0).forEach((cleanup) => cleanup());
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("findFloorPoint", () => {
  test("refuses to measure before tracking starts", async () => {
    expect(await findFloorPoint(startSession().session)).toEqual({ error: "notTracking" });
  });

  test("refuses a point above the horizon", async () => {
    const { session } = startSession();
    faceBearing(0, 10);
    advanceSeconds(5);
    expect(await findFloorPoint(session)).toEqual({ error: "notOnFloor" });
  });

  test("refuses a tap outside the reticle without AR", async () => {
    const { session } = startSession({ poseSource: "sensors" });
    advanceSeconds(2);
    expect(await findFloorPoint(session, { x: 40, y: 700 })).toEqual({ error: "outsideReticle" });
  });
});

describe("a room recorder in the simulated room", () => {
  test("captures the outline and furniture in one tour", async () => {
    const { session, recorder } = startSession();
    advanceSeconds(20);
    const { status, layout } = convertRoomPlan(await recorder.finishCapture(session.camera));
    expect(status).toBe("complete");
    expect(layout.plan.outline).toHaveLength(6);
    expect(layout.furniture.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(["bed", "sofa", "desk"]),
    );
  });

  test("keeps the walls when Finish is pressed again before any update", async () => {
    const { session, recorder } = startSession();
    advanceSeconds(20);
    await recorder.finishCapture(session.camera);
    await session.restartCamera();
    const { layout } = convertRoomPlan(await recorder.finishCapture(session.camera));
    expect(layout.plan.outline).toHaveLength(6);
  });

  test("keeps the walls when scanning goes on after Finish", async () => {
    const { session, recorder } = startSession();
    advanceSeconds(20);
    await recorder.finishCapture(session.camera);
    await session.restartCamera();
    advanceSeconds(2);
    expect(convertRoomPlan(recorder.json!).layout.plan.outline).toHaveLength(6);
    expect(
      parseLiveRoom(recorder.json!)!.surfaces.filter(({ kind }) => kind === "window"),
    ).toHaveLength(2);
  });
});
