import type { Vector3 } from "@roomrose/core/scan/frame";
import { createTestView } from "@roomrose/core/testing/cameraFixtures";
import { findFloorPoint } from "./aiming";
import { CameraSession } from "./cameraSession";

/** Aims down at a floor of height 0, where the platform's raycast returns `hit`. */
function aimAtHit(hit: Vector3 | null) {
  const session = new CameraSession("camera", true);
  session.setCamera({ raycast: async () => hit });
  session.store.setState({ view: createTestView(0, -45) });
  return findFloorPoint(session);
}

test("a hit at the floor's height is the corner", async () => {
  expect(await aimAtHit([0.5, 0.05, -2])).toEqual({ point: { x: 0.5, y: 2 } });
});

test("a hit on furniture gives the same corner as no hit", async () => {
  expect(await aimAtHit([0, 0.6, -0.8])).toEqual(await aimAtHit(null));
});

test("a hit far below the detected floor marks nothing", async () => {
  expect(await aimAtHit([0, -0.5, -2])).toEqual({ error: "notTracking" });
});
