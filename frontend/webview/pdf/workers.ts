/** Terminating a worker frees its memory at once, where garbage collection would take seconds. */
export async function runWithWorker<Result>(
  scriptUrl: string,
  run: (worker: Worker) => Promise<Result>,
): Promise<Result> {
  const worker = new Worker(scriptUrl);
  try {
    return await run(worker);
  } finally {
    worker.terminate();
  }
}

/** Sends one request to a new worker, whose script calls `serveRequest`. */
export function requestFromWorker<Request, Result>(
  scriptUrl: string,
  request: Request,
): Promise<Result> {
  return runWithWorker(
    scriptUrl,
    (worker) =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({ data }: MessageEvent<Result | Error>) =>
          data instanceof Error ? reject(data) : resolve(data);
        worker.onerror = ({ message }) => reject(new Error(message));
        worker.postMessage(request);
      }),
  );
}

/** The worker's end of `requestFromWorker`. A result that is a typed array is transferred. */
export function serveRequest<Request>(handleRequest: (request: Request) => Promise<unknown>): void {
  self.onmessage = async ({ data }: MessageEvent<Request>): Promise<void> => {
    try {
      const result = await handleRequest(data);
      self.postMessage(result, { transfer: ArrayBuffer.isView(result) ? [result.buffer] : [] });
    } catch (error) {
      self.postMessage(new Error(String(error)));
    }
  };
}
