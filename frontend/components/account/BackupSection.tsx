import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAccountStatus } from "../../hooks/queries/accountQueries";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { showToast } from "../../hooks/stores/useToast";
import { formatRelativeTime } from "../../lib/formatRelativeTime";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { Row } from "../shared/layout/Row";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";
import { SYNC_STATUS_TEXT } from "./syncStatusText";
import { useLastSyncedAt, usePendingCount, useSyncStatus } from "./useSyncStatus";

function formatSize(byteCount: number): string {
  const megabytes = byteCount / 1024 ** 2;
  const [value, unit] = megabytes >= 1024 ? [megabytes / 1024, "GB"] : [megabytes, "MB"];
  return `${Math.ceil(value * 10) / 10} ${unit}`;
}

function FactRow({ label, value }: Readonly<{ label: string; value: string }>): ReactNode {
  return (
    <Row canWrap accessible style={styles.fact}>
      <AppText color="secondary">{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}

interface Props {
  email: string;
  onSignIn: () => void;
}

export function BackupSection({ email, onSignIn }: Readonly<Props>): ReactNode {
  const { sync } = useRuntime();
  const status = useSyncStatus();
  const lastSyncedAt = useLastSyncedAt();
  const pendingCount = usePendingCount();
  const usage = useAccountStatus(email);

  async function syncNow(): Promise<void> {
    sync.clearRefusals();
    await sync.runSync().catch(() => showToast("Couldn't sync. Roomrose will keep trying."));
  }

  return (
    <Section title="Backup and sync" variant="card">
      <Banner {...SYNC_STATUS_TEXT[status]} />
      <FactRow
        label="Last sync"
        value={lastSyncedAt ? formatRelativeTime(new Date(lastSyncedAt), new Date()) : "not yet"}
      />
      {pendingCount > 0 && <FactRow label="Spaces waiting" value={String(pendingCount)} />}
      {usage && (
        <FactRow
          label="Storage used"
          value={`${formatSize(usage.usedBytes)} of ${formatSize(usage.quotaBytes)}`}
        />
      )}
      {status === "expired" ? (
        <Button label="Sign in" icon="login" onPress={onSignIn} />
      ) : (
        <Button label="Sync now" icon="sync" variant="secondary" onPress={syncNow} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: "space-between" } });
