import { useSession } from "../../hooks/stores/useSession";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";

const BADGES = {
  local: { label: "on this device", icon: "cellphone", tone: "neutral" },
  pending: { label: "pending", icon: "cloud-upload-outline", tone: "warning" },
  synced: { label: "synced", icon: "cloud-check-outline", tone: "success" },
  conflict: { label: "conflict", icon: "call-split", tone: "error" },
} as const;

export function useSyncBadge(summary: SpaceSummary): (typeof BADGES)[keyof typeof BADGES] {
  const session = useSession();
  if (summary.syncState === "conflict") return BADGES.conflict;
  if (!session) return BADGES.local;
  return summary.syncState === "synced" ? BADGES.synced : BADGES.pending;
}
