import { createField, createOrientation } from "../../testing/syntheticWalk";
import { FieldLog } from "./fieldObservations";
import { createFieldReading } from "./fieldReading";

/** Ten positions a metre apart, followed by a stay at the last of them. */
function createLog(observationCount) {
  const log = new FieldLog();
  for (let index = 0; index < observationCount; index++) {
    const pose = { position: [Math.min(index, 9), 0, 0], orientation: createOrientation(0) };
    log.addReading(createFieldReading(createField(0), pose, index * 5000, null));
  }
  return log;
}

describe("FieldLog", () => {
  test("stops growing", () => {
    expect(createLog(400).getObservations()).toHaveLength(createLog(250).getObservations().length);
  });

  test("keeps every visited position through a long stay at one", () => {
    expect(
      new Set(
        createLog(400)
          .getObservations()
          .map(({ position }) => position.x),
      ).size,
    ).toBe(10);
  });
});
