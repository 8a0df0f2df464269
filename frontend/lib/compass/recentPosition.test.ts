import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  watchPositionAsync,
} from "expo-location";
import {
  BOSTON,
  createFix,
  flushPromises,
  SEATTLE,
  stubLocation,
} from "../../testing/stubLocation";
import { getRecentPosition, watchRecentPosition } from "./recentPosition";

jest.mock("expo-location");

describe("getRecentPosition", () => {
  test("returns a last known fix that is 9 minutes old", async () => {
    stubLocation(createFix(SEATTLE, 9));
    await expect(getRecentPosition()).resolves.toEqual(SEATTLE);
  });

  test("requests a new fix when the last known one is 11 minutes old", async () => {
    stubLocation(createFix(BOSTON, 11));
    jest.mocked(getCurrentPositionAsync).mockResolvedValue(createFix(SEATTLE));
    await expect(getRecentPosition()).resolves.toEqual(SEATTLE);
  });

  test("returns null when the request is answered with a stale fix", async () => {
    stubLocation();
    jest.mocked(getCurrentPositionAsync).mockResolvedValue(createFix(BOSTON, 11));
    await expect(getRecentPosition()).resolves.toBeNull();
  });

  test("returns null without a fix", async () => {
    stubLocation();
    await expect(getRecentPosition()).resolves.toBeNull();
  });
});

describe("watchRecentPosition", () => {
  test("reports a recent last known fix without waiting for an update", async () => {
    stubLocation(createFix(SEATTLE, 9));
    const listener = jest.fn();
    watchRecentPosition(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[SEATTLE]]);
  });

  test("skips a stale update and reports the next", () => {
    const { fixes } = stubLocation();
    const listener = jest.fn();
    watchRecentPosition(listener);
    fixes.emitEvent(createFix(BOSTON, 11));
    fixes.emitEvent(createFix(SEATTLE));
    expect(listener.mock.calls).toEqual([[SEATTLE]]);
  });

  test("reports nothing after unsubscribing", async () => {
    stubLocation(createFix(SEATTLE));
    const listener = jest.fn();
    const unsubscribe = watchRecentPosition(listener);
    unsubscribe();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test("reports nothing without permission", async () => {
    jest.mocked(getLastKnownPositionAsync).mockRejectedValue(new Error("Not authorized"));
    jest.mocked(watchPositionAsync).mockRejectedValue(new Error("Not authorized"));
    const listener = jest.fn();
    watchRecentPosition(listener);
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
