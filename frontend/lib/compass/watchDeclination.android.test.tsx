import { requireOptionalNativeModule } from "expo";
import {
  BOSTON,
  createFix,
  flushPromises,
  SEATTLE,
  stubLocation,
} from "../../testing/stubLocation";
import { watchDeclination } from "./watchDeclination";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: jest.fn(),
}));
jest.mock("expo-location");

const SEATTLE_DECLINATION_DEG = 15;
const BOSTON_DECLINATION_DEG = -14;

const NATIVE_MODULE = {
  getDeclination: (latitude: number, longitude: number) =>
    latitude === SEATTLE.latitude && longitude === SEATTLE.longitude
      ? SEATTLE_DECLINATION_DEG
      : BOSTON_DECLINATION_DEG,
};

/** The last known fix, and so expo-location's true heading, are from Boston six hours ago. */
async function watchAfterFlight(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  const { fixes, headings } = stubLocation(createFix(BOSTON, 360));
  const listener = jest.fn();
  watchDeclination(listener);
  await flushPromises();
  headings.emitEvent({ magHeading: 100, trueHeading: 100 + BOSTON_DECLINATION_DEG, accuracy: 3 });
  return { fixes, listener };
}

test("no declination is reported from a stale fix", async () => {
  const { listener } = await watchAfterFlight(NATIVE_MODULE);
  expect(listener).not.toHaveBeenCalled();
});

test("the declination is computed at the first recent fix", async () => {
  const { fixes, listener } = await watchAfterFlight(NATIVE_MODULE);
  fixes.emitEvent(createFix(SEATTLE));
  expect(listener.mock.calls).toEqual([[SEATTLE_DECLINATION_DEG]]);
});

test("no declination is reported without the native module", async () => {
  const { fixes, listener } = await watchAfterFlight(null);
  fixes.emitEvent(createFix(SEATTLE));
  expect(listener).not.toHaveBeenCalled();
});
