import { useNetInfo } from "@react-native-community/netinfo";
import { useStore } from "zustand";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useSession } from "../../hooks/stores/useSession";
import { getUsableCheckpoint } from "../../lib/sync/checkpoint";
import type { SyncProblem } from "../../lib/sync/syncProblem";

export type SyncStatus =
  SyncProblem | "signedOut" | "expired" | "offline" | "firstSync" | "pending" | "synced";

export function usePendingCount(): number {
  return useStore(
    useRuntime().library.store,
    ({ summaries }) => summaries.filter(({ rev, serverRev }) => rev !== serverRev).length,
  );
}

export function useLastSyncedAt(): string | null {
  const session = useSession();
  const checkpoint = useStore(useRuntime().sync.checkpointStore);
  return (session && getUsableCheckpoint(checkpoint, session.email))?.lastSyncedAt ?? null;
}

/** The most important thing to say about sync at the moment. */
export function useSyncStatus(): SyncStatus {
  const session = useSession();
  const { isConnected } = useNetInfo();
  const problem = useStore(useRuntime().sync.problemStore);
  const lastSyncedAt = useLastSyncedAt();
  const pendingCount = usePendingCount();

  if (!session) return "signedOut";
  if (session.isExpired) return "expired";
  if (isConnected === false) return "offline";
  if (problem) return problem;
  if (lastSyncedAt === null) return "firstSync";
  return pendingCount > 0 ? "pending" : "synced";
}
