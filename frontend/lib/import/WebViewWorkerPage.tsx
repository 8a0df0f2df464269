import { useAssets } from "expo-asset";
import { useEffect, type ReactNode } from "react";
import { WebView } from "react-native-webview";
import workerPageAsset from "../../assets/generated/workerPage.html";
import type { WorkerPageProps } from "./importServices";

const ALLOWED_ORIGINS = ["file://*"];

export function WebViewWorkerPage({ onPort, onMessage, onCrash }: WorkerPageProps): ReactNode {
  const [assets, assetError] = useAssets(workerPageAsset);
  const uri = assets?.[0].localUri;

  useEffect(() => {
    if (assetError) onCrash();
  }, [assetError, onCrash]);

  if (!uri) return null;
  return (
    <WebView
      ref={onPort}
      source={{ uri }}
      originWhitelist={ALLOWED_ORIGINS}
      allowFileAccess
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onCrash}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
