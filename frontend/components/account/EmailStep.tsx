import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@roomrose/core/sync/authSchema";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useAsyncAction } from "../../hooks/interaction/useAsyncAction";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useSession } from "../../hooks/stores/useSession";
import type { PendingSignIn } from "../../lib/account/accountManager";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { FormTextField } from "../shared/forms/FormTextField";
import { PageTitle } from "../shared/pages/PageTitle";
import { describeSignInError } from "./describeSignInError";

interface Props {
  initialEmail: string;
  onCodeSent: (signIn: PendingSignIn) => void;
  onSkip: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onSkip }: Readonly<Props>): ReactNode {
  const { account } = useRuntime();
  const skipLabel = useSession() ? "Not now" : "Continue without an account";
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const { runAction: submitForm, isPending } = useAsyncAction(
    handleSubmit(async ({ email }) => {
      try {
        onCodeSent(await account.requestCode(email));
      } catch (error) {
        setError("root", { message: describeSignInError(error) });
      }
    }),
  );

  return (
    <>
      <PageTitle title="Back up your spaces">
        Keep them safe, and open them on your phone and tablet. Backup is free.
      </PageTitle>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        hint="We'll email you a code. There is no password."
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {formState.errors.root && <Banner tone="error" message={formState.errors.root.message} />}
      <Button label={isPending ? "Sending…" : "Send code"} onPress={submitForm} />
      <Button label={skipLabel} variant="text" onPress={onSkip} />
    </>
  );
}
