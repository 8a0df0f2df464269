import type { WorkerMessage } from "../lib/imageWorker/protocol";

/** Injected by the page's host. */
declare const ReactNativeWebView: { postMessage(message: string): void };

const HEARTBEAT_INTERVAL_MS = 1000;

let lastMessageTime = 0;

export function sendMessage(message: WorkerMessage): void {
  lastMessageTime = performance.now();
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Resets the app's timeout. It is rate-limited, so a loop can call it on every iteration. */
export function sendHeartbeat(): void {
  if (performance.now() - lastMessageTime > HEARTBEAT_INTERVAL_MS) {
    sendMessage({ type: "heartbeat" });
  }
}
