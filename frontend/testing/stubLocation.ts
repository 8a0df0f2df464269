import * as Location from "expo-location";

export const SEATTLE = { latitude: 47.6, longitude: -122.3 };
export const BOSTON = { latitude: 42.4, longitude: -71.1 };

export function createFix(coords: typeof SEATTLE, ageMinutes = 0): Location.LocationObject {
  return { coords, timestamp: Date.now() - ageMinutes * 60_000 } as Location.LocationObject;
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

interface EventStream<Event> {
  readonly listeners: ReadonlySet<(event: Event) => void>;
  emitEvent(event: Event): void;
  subscribe(listener: (event: Event) => void): Promise<Location.LocationSubscription>;
}

function createEventStream<Event>(): EventStream<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    listeners,
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    async subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

interface LocationStub {
  readonly fixes: EventStream<Location.LocationObject>;
  readonly headings: EventStream<Location.LocationHeadingObject>;
}

/** Requires `jest.mock("expo-location")` in the test file. */
export function stubLocation(lastKnownFix: Location.LocationObject | null = null): LocationStub {
  const fixes = createEventStream<Location.LocationObject>();
  const headings = createEventStream<Location.LocationHeadingObject>();
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(lastKnownFix);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error("No location fix"));
  jest.mocked(Location.watchHeadingAsync).mockImplementation(headings.subscribe);
  jest
    .mocked(Location.watchPositionAsync)
    .mockImplementation((_options, listener) => fixes.subscribe(listener));
  return { fixes, headings };
}
