import { Accelerometer, DeviceMotion, Gyroscope, Magnetometer } from "expo-sensors";
import { watchSensors } from "./watchSensors";

/** Returns the set of the sensor's current listeners. */
function stubSensor(sensor) {
  const listeners = new Set<(event: object) => void>();
  jest.spyOn(sensor, "setUpdateInterval").mockImplementation(() => {});
  jest.spyOn(sensor, "addListener").mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

function startWatching() {
  const listeners = {
    accelerometer: stubSensor(Accelerometer),
    deviceMotion: stubSensor(DeviceMotion),
    gyroscope: stubSensor(Gyroscope),
    magnetometer: stubSensor(Magnetometer),
  };
  const samples = [];
  const unsubscribe = watchSensors((sample) => samples.push(sample));
  function emitEvent(sensorName: keyof typeof listeners, timestamp: number) {
    listeners[sensorName].forEach((listener) => listener({ x: 1, y: 2, z: 3, timestamp }));
  }
  return { listeners, samples, unsubscribe, emitEvent };
}

test("samples follow the accelerometer on a phone without a gyroscope", () => {
  const { samples, emitEvent } = startWatching();
  emitEvent("accelerometer", 1);
  expect(samples).toMatchObject([{ timestampMs: 1000, rotationRate: null }]);
});

test("samples follow the gyroscope once it has reported", () => {
  const { samples, emitEvent } = startWatching();
  emitEvent("gyroscope", 1);
  emitEvent("accelerometer", 2);
  emitEvent("gyroscope", 3);
  expect(samples).toMatchObject([{ timestampMs: 3000, rotationRate: [1, 2, 3] }]);
});

test("a sample holds the latest magnetic field", () => {
  const { samples, emitEvent } = startWatching();
  emitEvent("magnetometer", 1);
  emitEvent("accelerometer", 2);
  expect(samples).toMatchObject([{ magneticField: [1, 2, 3] }]);
});

test("DeviceMotion is not started", () => {
  expect(startWatching().listeners.deviceMotion.size).toBe(0);
});

test("unsubscribing removes every listener", () => {
  const { listeners, unsubscribe } = startWatching();
  unsubscribe();
  expect(Object.values(listeners).flatMap((set) => [...set])).toEqual([]);
});
