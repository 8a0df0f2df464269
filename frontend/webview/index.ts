import type { WorkerRequest } from "../lib/imageWorker/protocol";
import { WorkerError } from "../lib/imageWorker/workerError";
import { sendMessage } from "./bridge";
import { handleRequest } from "./handlers";

async function handleMessage({ data }: MessageEvent<string>): Promise<void> {
  try {
    sendMessage({ type: "result", result: await handleRequest(JSON.parse(data) as WorkerRequest) });
  } catch (error) {
    const code = error instanceof WorkerError ? error.code : "crashed";
    sendMessage({ type: "error", code, message: String(error) });
  }
}

// react-native-webview dispatches on `window` on iOS, and on `document` without bubbling on
// Android. A capturing listener on `window` receives both.
window.addEventListener("message", handleMessage, { capture: true });
window.addEventListener("load", () => sendMessage({ type: "ready" }));
