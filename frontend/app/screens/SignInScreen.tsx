import { useState, type ReactNode } from "react";
import { CodeStep } from "../../components/account/CodeStep";
import { DevicesFigure } from "../../components/account/DevicesFigure";
import { EmailStep } from "../../components/account/EmailStep";
import { Button } from "../../components/shared/controls/Button";
import { StatusView } from "../../components/shared/feedback/StatusView";
import { FigurePage } from "../../components/shared/pages/FigurePage";
import { Page } from "../../components/shared/pages/Page";
import { ScreenHeader } from "../../components/shared/pages/ScreenHeader";
import { useServices } from "../../hooks/runtime/useRuntime";
import { useSession } from "../../hooks/stores/useSession";
import { showToast } from "../../hooks/stores/useToast";
import type { PendingSignIn } from "../../lib/account/accountManager";
import type { ScreenProps } from "../navigation/routes";

/** The header, the form down to its field, and a keyboard. */
const RESERVED_HEIGHT = 690;
const MAX_FIGURE_SIZE = 400;

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { apiUrl } = useServices();
  const [email, setEmail] = useState(useSession()?.email ?? "");
  const [challenge, setChallenge] = useState<string | null>(null);

  function handleCodeSent(signIn: PendingSignIn): void {
    setEmail(signIn.email);
    setChallenge(signIn.challenge);
  }

  function handleSignedIn(): void {
    showToast(`Signed in as ${email}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (apiUrl === null) {
    return (
      <Page header={<ScreenHeader title="Sign in" />}>
        <StatusView
          icon="cloud-off-outline"
          title="Backup isn't available"
          message="This version of Roomrose has no server to back up to. Your spaces are kept on this device."
        >
          <Button label="Back to your spaces" onPress={navigation.goBack} />
        </StatusView>
      </Page>
    );
  }

  return (
    <FigurePage
      header={<ScreenHeader title="Sign in" detail={`Step ${challenge ? 2 : 1} of 2`} />}
      renderFigure={(size) => <DevicesFigure size={Math.min(size, MAX_FIGURE_SIZE)} />}
      reservedHeight={RESERVED_HEIGHT}
    >
      {challenge === null ? (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} onSkip={navigation.goBack} />
      ) : (
        <CodeStep
          signIn={{ email, challenge }}
          onCodeSent={handleCodeSent}
          onChangeEmail={() => setChallenge(null)}
          onSignedIn={handleSignedIn}
        />
      )}
    </FigurePage>
  );
}
