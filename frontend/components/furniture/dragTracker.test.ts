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

test("the slow sample skips an interval that the sample follows", () => {
  const { sampleStore, slowSampleStore } = createDraggedTracker();
  jest.advanceTimersToNextTimer();
  expect([sampleStore.getState(), slowSampleStore.getState()]).toEqual([POSES[2], POSES[0]]);
});

test("the slow sample catches up when the finger rests", () => {
  const { slowSampleStore } = createDraggedTracker();
  jest.runAllTimers();
  expect(slowSampleStore.getState()).toBe(POSES[2]);
});

test("the end of a drag clears both samples at once", () => {
  const { sampleStore, slowSampleStore, setItem } = createDraggedTracker();
  setItem(null);
  expect([sampleStore.getState(), slowSampleStore.getState()]).toEqual([null, null]);
});
