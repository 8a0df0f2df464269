import { ApiError } from "../account/httpClient";
import { SyncScheduler } from "./syncScheduler";

let runSync;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runSync = jest.fn(async () => {});
  scheduler = new SyncScheduler(runSync);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function measureIntervalsMs(durationMs, error?) {
  const startTimes = [];
  runSync.mockImplementation(async () => {
    startTimes.push(Date.now());
    if (error) throw error;
  });
  scheduler.startPolling();
  await jest.advanceTimersByTimeAsync(durationMs);
  return startTimes.slice(1).map((time, index) => time - startTimes[index]);
}

test("it polls every 4 s", async () => {
  expect(await measureIntervalsMs(10_000)).toEqual([4000, 4000]);
});

test.each([
  [0, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [1, [2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]],
])("with jitter %i, failures back off to a limit", async (jitter, expectedIntervalsMs) => {
  jest.spyOn(Math, "random").mockReturnValue(jitter);
  expect((await measureIntervalsMs(200_000, new Error())).slice(0, 7)).toEqual(expectedIntervalsMs);
});

test("it honours Retry-After", async () => {
  const error = new ApiError(429, "rate_limited", {}, 45_000);
  expect(await measureIntervalsMs(50_000, error)).toEqual([45_000]);
});

test("starting again ends the backoff", async () => {
  await measureIntervalsMs(200_000, new Error());
  runSync.mockClear();
  scheduler.startPolling();
  await jest.advanceTimersByTimeAsync(300);
  expect(runSync).toHaveBeenCalledTimes(1);
});

test("requests during a run cause exactly one more run", async () => {
  runSync.mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
  });
  scheduler.requestSync();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test("stopping starts a requested run at once, and no other", async () => {
  scheduler.startPolling();
  scheduler.stopPolling();
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runSync).toHaveBeenCalledTimes(1);
});
