import { CHUNK_BYTES, type WorkerMessage } from "./protocol";
import { createSourceClient } from "./sourceClient";
import { WorkerQueue, type JobOptions } from "./workerQueue";
import { TIMEOUT_SECONDS } from "./workerSession";

const PAGE_COUNT = 3;
const FILE_BYTES = Uint8Array.from({ length: CHUNK_BYTES * 2.5 }, (_, index) => index % 251);
const FILE = { id: "plan.pdf", readBytes: async () => FILE_BYTES };

/** Connects a fake page to each session. It answers `countPages` only while `isResponsive`. */
function setUpQueue() {
  const queue = new WorkerQueue();
  const page = { isResponsive: true, loadCount: 0, chunks: [] as Buffer[] };
  const sendMessage = (message: WorkerMessage) =>
    queue.sessionStore.getState()?.handleMessage(JSON.stringify(message));

  async function answerRequest(json: string) {
    const { method, params } = JSON.parse(json);
    if (method === "writeChunk") {
      page.chunks.push(Buffer.from(params.base64, "base64"));
      sendMessage({ type: "result", result: null });
    } else if (page.isResponsive) {
      sendMessage({ type: "result", result: PAGE_COUNT });
    }
  }

  queue.sessionStore.subscribe((session) => {
    if (!session) return;
    page.loadCount++;
    page.chunks = [];
    session.setPort({ postMessage: answerRequest });
    sendMessage({ type: "ready" });
  });

  /** Resolves to the page count or the error code. */
  const countPages = (options?: JobOptions) =>
    createSourceClient(queue, FILE, options)
      .countPages()
      .catch(({ code }) => code);

  async function startUnansweredRequest(options?: JobOptions) {
    page.isResponsive = false;
    const outcome = countPages(options);
    await jest.advanceTimersByTimeAsync(0);
    page.isResponsive = true;
    return { outcome };
  }

  return { queue, page, sendMessage, countPages, startUnansweredRequest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("uploads a file in chunks", async () => {
  const { page, countPages } = setUpQueue();
  await countPages();

  expect(page.chunks).toHaveLength(3);
  expect(Buffer.concat(page.chunks).equals(FILE_BYTES)).toBe(true);
});

test("reports upload progress after each chunk", async () => {
  const onUploadProgress = jest.fn();
  await setUpQueue().countPages({ onUploadProgress });
  expect(onUploadProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

test("does not upload a file that the page already holds", async () => {
  const { page, countPages } = setUpQueue();
  await Promise.all([countPages(), countPages()]);
  expect(page.chunks).toHaveLength(3);
});

test("times out when the page is silent", async () => {
  const { outcome } = await setUpQueue().startUnansweredRequest();
  await jest.advanceTimersByTimeAsync(TIMEOUT_SECONDS * 1000);
  expect(await outcome).toBe("timeout");
});

test("a heartbeat resets the timeout", async () => {
  const { sendMessage, startUnansweredRequest } = setUpQueue();
  const { outcome } = await startUnansweredRequest();

  await jest.advanceTimersByTimeAsync((TIMEOUT_SECONDS - 1) * 1000);
  sendMessage({ type: "heartbeat" });
  await jest.advanceTimersByTimeAsync((TIMEOUT_SECONDS - 1) * 1000);
  sendMessage({ type: "result", result: PAGE_COUNT });

  expect(await outcome).toBe(PAGE_COUNT);
});

test("after a crash, the next job loads a new page and uploads the file again", async () => {
  const { queue, page, countPages, startUnansweredRequest } = setUpQueue();
  const { outcome } = await startUnansweredRequest();

  queue.sessionStore.getState()!.handleCrash();

  expect(await outcome).toBe("crashed");
  expect(await countPages()).toBe(PAGE_COUNT);
  expect(page.loadCount).toBe(2);
  expect(page.chunks).toHaveLength(3);
});

test("a page that the system reloaded counts as crashed", async () => {
  const { sendMessage, startUnansweredRequest } = setUpQueue();
  const { outcome } = await startUnansweredRequest();
  sendMessage({ type: "ready" });
  expect(await outcome).toBe("crashed");
});

test("aborting a running job unloads the page", async () => {
  const { queue, startUnansweredRequest } = setUpQueue();
  const controller = new AbortController();
  const { outcome } = await startUnansweredRequest({ signal: controller.signal });

  controller.abort();

  expect(await outcome).toBe("cancelled");
  expect(queue.sessionStore.getState()).toBeNull();
});

test("with runsToCompletion, aborting skips only the jobs that have not started", async () => {
  const { sendMessage, countPages, startUnansweredRequest } = setUpQueue();
  const controller = new AbortController();
  const options = { signal: controller.signal, runsToCompletion: true };
  const { outcome } = await startUnansweredRequest(options);
  const queuedOutcome = countPages(options);

  controller.abort();
  sendMessage({ type: "result", result: PAGE_COUNT });

  expect(await Promise.all([outcome, queuedOutcome])).toEqual([PAGE_COUNT, "cancelled"]);
});

test("stop cancels the running job and the queued jobs", async () => {
  const { queue, countPages, startUnansweredRequest } = setUpQueue();
  const { outcome } = await startUnansweredRequest();
  const queuedOutcome = countPages();

  queue.stop();

  expect(await Promise.all([outcome, queuedOutcome])).toEqual(["cancelled", "cancelled"]);
});
