import {
  BOSTON,
  createFix,
  flushPromises,
  SEATTLE,
  stubLocation,
} from "../../testing/stubLocation";
import { watchDeclination } from "./watchDeclination";

jest.mock("expo-location");

test("a true heading is ignored while the only fix is stale", async () => {
  const { headings } = stubLocation(createFix(BOSTON, 360));
  const listener = jest.fn();
  watchDeclination(listener);
  await flushPromises();
  headings.emitEvent({ magHeading: 100, trueHeading: 86, accuracy: 3 });
  expect(listener).not.toHaveBeenCalled();
});

test("a true heading gives the declination after a recent fix", () => {
  const { fixes, headings } = stubLocation();
  const listener = jest.fn();
  watchDeclination(listener);
  fixes.emitEvent(createFix(SEATTLE));
  headings.emitEvent({ magHeading: 100, trueHeading: 115, accuracy: 3 });
  expect(listener.mock.calls).toEqual([[15]]);
});

test("unsubscribing stops both the heading and the location updates", async () => {
  const { fixes, headings } = stubLocation();
  const unsubscribe = watchDeclination(jest.fn());
  unsubscribe();
  await flushPromises();
  expect([...fixes.listeners, ...headings.listeners]).toEqual([]);
});
