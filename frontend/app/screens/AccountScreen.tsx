import type { ReactNode } from "react";
import { AccountActions } from "../../components/account/AccountActions";
import { AccountHeader } from "../../components/account/AccountHeader";
import { BackupSection } from "../../components/account/BackupSection";
import { PrivacySection } from "../../components/account/PrivacySection";
import { Page } from "../../components/shared/pages/Page";
import { ScreenHeader } from "../../components/shared/pages/ScreenHeader";
import { useSession } from "../../hooks/stores/useSession";
import { RADII } from "../../styles/theme";
import type { ScreenProps } from "../navigation/routes";

export function AccountScreen({ navigation }: ScreenProps<"Account">): ReactNode {
  const session = useSession();
  return (
    <Page header={<ScreenHeader title="Account" />}>
      {session && (
        <>
          <AccountHeader style={{ borderRadius: RADII.dialog }} />
          <BackupSection email={session.email} onSignIn={() => navigation.navigate("SignIn")} />
          <PrivacySection />
          <AccountActions email={session.email} onSessionEnded={() => navigation.popToTop()} />
        </>
      )}
    </Page>
  );
}
