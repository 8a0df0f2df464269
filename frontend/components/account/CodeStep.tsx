import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from "@roomrose/core/sync/authSchema";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ZodError } from "zod";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import type { PendingSignIn } from "../../lib/account/accountManager";
import { FONT_FAMILIES } from "../../styles/typography";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { TextField } from "../shared/forms/TextField";
import { Row } from "../shared/layout/Row";
import { PageTitle } from "../shared/pages/PageTitle";
import { AppText } from "../shared/text/AppText";
import { describeCodeError, describeSignInError } from "./describeSignInError";

interface Props {
  signIn: PendingSignIn;
  onCodeSent: (signIn: PendingSignIn) => void;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({
  signIn,
  onCodeSent,
  onChangeEmail,
  onSignedIn,
}: Readonly<Props>): ReactNode {
  const { account } = useRuntime();
  const [text, setText] = useState("");
  const submission = useMutation({
    mutationFn: async (codeText: string) => account.signIn(signIn, codeSchema.parse(codeText)),
    onSuccess: onSignedIn,
  });
  const resend = useMutation({
    mutationFn: () => account.requestCode(signIn.email),
    onSuccess: onCodeSent,
  });
  const isBusy = submission.isPending || resend.isPending;
  const error = submission.error ?? resend.error;
  const fieldError = error instanceof ZodError ? error.issues[0].message : describeCodeError(error);

  function submitCode(codeText: string): void {
    if (isBusy) return;
    resend.reset();
    submission.mutate(codeText);
  }

  /** A complete code is submitted at once, whether typed, pasted or filled in by the system. */
  function handleTextChange(newText: string): void {
    setText(newText);
    if (codeSchema.safeParse(newText).success) submitCode(newText);
  }

  function resendCode(): void {
    setText("");
    submission.reset();
    resend.mutate();
  }

  return (
    <>
      <PageTitle title="Check your email">
        We sent a code to{"\n"}
        <AppText variant="subtitle">{signIn.email}</AppText>
      </PageTitle>
      <TextField
        label={`${CODE_LENGTH}-digit code`}
        error={fieldError}
        hint={fieldError ? undefined : `It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        autoFocus
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={text}
        onChangeText={handleTextChange}
        onSubmitEditing={() => submitCode(text)}
        style={styles.code}
      />
      {error && !fieldError && <Banner tone="error" message={describeSignInError(error)} />}
      {resend.isSuccess && (
        <Banner tone="success" message="A new code is on its way. Check your junk folder too." />
      )}
      <Button
        label={submission.isPending ? "Signing in…" : "Sign in"}
        onPress={() => submitCode(text)}
      />
      <Row canWrap style={styles.links}>
        <Button label="Send a new code" variant="text" isDisabled={isBusy} onPress={resendCode} />
        <Button label="Change email" variant="text" isDisabled={isBusy} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: FONT_FAMILIES.sansBold,
    fontSize: 26,
    fontVariant: ["tabular-nums"],
    letterSpacing: 8,
    textAlign: "center",
  },
  links: { justifyContent: "center" },
});
