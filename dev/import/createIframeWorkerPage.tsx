import workerPageAsset from "@roomrose/frontend/assets/generated/workerPage.html";
import type { WorkerPageProps } from "@roomrose/frontend/lib/import/importServices";
import { Asset } from "expo-asset";
import { useEffect, useRef, type ComponentType, type ReactNode } from "react";

/** The object that react-native-webview injects. The page first uses it in its `load` event. */
const BRIDGE_SCRIPT =
  '<script>ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") }</script>';

async function downloadPage(): Promise<string> {
  const response = await fetch(Asset.fromModule(workerPageAsset).uri, { priority: "low" });
  return URL.createObjectURL(
    new Blob([await response.blob(), BRIDGE_SCRIPT], { type: "text/html" }),
  );
}

/** The sandbox gives the frame its own process in Chromium, as a web view has on a phone. */
export function createIframeWorkerPage(): ComponentType<WorkerPageProps> {
  // A phone has the page in its bundle. Downloading it now lets a browser import offline too.
  const pageUrl = downloadPage().catch(() => null);

  return function IframeWorkerPage({ onPort, onMessage, onCrash }: WorkerPageProps): ReactNode {
    const frameRef = useRef<HTMLIFrameElement>(null);

    useEffect(() => {
      const frame = frameRef.current;
      if (!frame) return undefined;
      const handleMessage = ({ source, data }: MessageEvent<string>): void => {
        if (source === frame.contentWindow) onMessage(data);
      };
      window.addEventListener("message", handleMessage);
      onPort({ postMessage: (message) => frame.contentWindow?.postMessage(message, "*") });
      pageUrl
        .then((url) => url ?? downloadPage())
        .then((url) => frame.setAttribute("src", url), onCrash);
      return () => window.removeEventListener("message", handleMessage);
    }, [onPort, onMessage, onCrash]);

    return <iframe ref={frameRef} title="Image worker" sandbox="allow-scripts" tabIndex={-1} />;
  };
}
