import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { showToast } from "../../hooks/stores/useToast";
import { ConfirmDialog } from "../shared/dialogs/ConfirmDialog";
import { ListRow } from "../shared/lists/ListRow";
import { Section } from "../shared/lists/Section";
import { usePendingCount } from "./useSyncStatus";

const SIGN_OUT_MESSAGE = "Your spaces will be hidden on this device until you sign in again.";
const UNSENT_MESSAGE = "Some changes aren't backed up yet. They will wait here for you.";

interface Props {
  email: string;
  onSessionEnded: () => void;
}

export function AccountActions({ email, onSessionEnded }: Readonly<Props>): ReactNode {
  const { account } = useRuntime();
  const hasUnsentChanges = usePendingCount() > 0;
  const [dialog, setDialog] = useState<"signOut" | "delete" | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function signOut(): Promise<void> {
    await account.signOut();
    showToast("Signed out");
    onSessionEnded();
  }

  async function deleteAccount(): Promise<void> {
    await account.deleteAccount(email);
    showToast("Account deleted");
    onSessionEnded();
  }

  return (
    <Section variant="card">
      <View>
        <ListRow
          icon="logout"
          label="Sign out"
          detail="Your backup stays as it is"
          onPress={() => setDialog("signOut")}
        />
        <ListRow
          icon="account-remove-outline"
          label="Delete account"
          detail="Erases your email address and backup"
          onPress={() => setDialog("delete")}
        />
      </View>
      {dialog === "signOut" && (
        <ConfirmDialog
          title="Sign out?"
          message={hasUnsentChanges ? `${SIGN_OUT_MESSAGE} ${UNSENT_MESSAGE}` : SIGN_OUT_MESSAGE}
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={closeDialog}
        />
      )}
      {dialog === "delete" && (
        <ConfirmDialog
          title="Delete your account?"
          message="Your backup will be erased for good and your other devices signed out. Your spaces stay on this device. This doesn't cancel a subscription."
          confirmLabel="Delete account"
          failureMessage="Couldn't finish deleting your account. Check that you're online and signed in, then try again."
          onConfirm={deleteAccount}
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}
