import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { SyncScheduler } from "../../lib/sync/syncScheduler";
import { useSession } from "../stores/useSession";
import { useRuntime } from "./useRuntime";

/** Syncs after every edit, and polls while the app is signed in, connected and in the foreground. */
export function useSyncSchedule(): void {
  const { sync, library } = useRuntime();
  const session = useSession();

  useEffect(() => {
    if (!session || session.isExpired) return undefined;
    const scheduler = new SyncScheduler(() => sync.runScheduledSync());
    let isOffline = false;

    function updatePolling(): void {
      if (isOffline || AppState.currentState === "background") {
        scheduler.stopPolling();
      } else {
        sync.clearRefusals();
        scheduler.startPolling();
      }
    }

    const appStateSubscription = AppState.addEventListener("change", updatePolling);
    const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const wasOffline = isOffline;
      isOffline = isConnected === false;
      // Android also reports every change of signal strength.
      if (isOffline !== wasOffline) updatePolling();
    });
    const unsubscribeEdits = library.store.subscribe((state, previousState) => {
      if (state.editCount !== previousState.editCount && !isOffline) scheduler.requestSync();
    });
    updatePolling();

    return () => {
      appStateSubscription.remove();
      unsubscribeNetwork();
      unsubscribeEdits();
      scheduler.stopPolling();
    };
  }, [session, sync, library]);
}
