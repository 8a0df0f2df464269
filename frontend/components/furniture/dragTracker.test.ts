import { createTestItem } from "@roomrose/core/testing/furnitureFixtures";
import { createDragTracker } from "./dragTracker";

const POSES = [1, 2, 3].map((x) => createTestItem("chair", [x, 0], 0));

function createDraggedTracker() {
  const tracker = createDragTracker();
  POSES.forEach(tracker.setItem);
  return tracker;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the sample holds the first pose until the interval has passed", () => {
  expect(createDraggedTracker().sampleStore.getState()).toBe(POSES[0]);
});

test("the sample catches up when the finger rests", () => {
  const { sampleStore } = createDraggedTracker();
  jest.runAllTimers();
  expect(sampleStore.getState()).toBe(POSES[2]);
});

test("the end of a drag clears the sample at once", () => {
  const { sampleStore, setItem } = createDraggedTracker();
  setItem(null);
  expect(sampleStore.getState()).toBeNull();
});
