import { watchHeadingAsync, watchPositionAsync } from "expo-location";
import { expoCompass } from "./expoCompass";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function stubSubscription(watchAsync) {
  const remove = jest.fn();
  watchAsync.mockReset().mockResolvedValue({ remove });
  return remove;
}

test("location updates run while the declination is watched", () => {
  [watchHeadingAsync, watchPositionAsync].forEach(stubSubscription);
  expoCompass.watchDeclination(jest.fn());
  expect(watchPositionAsync).toHaveBeenCalledTimes(1);
});

test("unsubscribing stops both the heading and the location updates", async () => {
  const removers = [watchHeadingAsync, watchPositionAsync].map(stubSubscription);
  const unsubscribe = expoCompass.watchDeclination(jest.fn());
  unsubscribe();
  await new Promise(setImmediate);
  for (const remove of removers) expect(remove).toHaveBeenCalledTimes(1);
});
