import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { SYNC_STATUS_TEXT } from "./syncStatusText";
import { useSyncStatus, type SyncStatus } from "./useSyncStatus";

/** The badges on the cards already say enough about the other statuses. */
const ANNOUNCED_STATUSES: readonly SyncStatus[] = [
  "firstSync",
  "expired",
  "storageFull",
  "updateRequired",
  "awaitingFiles",
  "rejected",
  "deviceStorage",
];

/** Shown at the top of the space list when sync needs the user's attention. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const status = useSyncStatus();
  if (!ANNOUNCED_STATUSES.includes(status)) return null;
  return (
    <Banner {...SYNC_STATUS_TEXT[status]}>
      {status === "expired" && (
        <Button label="Sign in" variant="text" onPress={() => navigation.navigate("SignIn")} />
      )}
    </Banner>
  );
}
