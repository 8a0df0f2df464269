import { Button } from "@roomrose/frontend/components/shared/controls/Button";
import { Section } from "@roomrose/frontend/components/shared/lists/Section";
import { AppText } from "@roomrose/frontend/components/shared/text/AppText";
import { useRuntime } from "@roomrose/frontend/hooks/runtime/useRuntime";
import { useState, type ReactNode } from "react";
import { OUTBOX_PATH, type OutboxEntry } from "../server/devApi";
import { DEV_API_URL } from "./devApiUrl";

const TEST_EMAIL = "test@example.com";
const VISIBLE_ENTRY_COUNT = 3;

async function fetchOutbox(): Promise<OutboxEntry[]> {
  return (await fetch(DEV_API_URL + OUTBOX_PATH)).json();
}

async function describeOutbox(): Promise<string> {
  const entries = (await fetchOutbox()).slice(0, VISIBLE_ENTRY_COUNT);
  return entries.map(({ to, code }) => `${code} for ${to}`).join("\n") || "No codes yet.";
}

/** Makes no request until asked, so that the panel works without the API. */
export function OutboxSection(): ReactNode {
  const { account } = useRuntime();
  const [output, setOutput] = useState("Sign-in codes come here instead of going out by email.");

  async function signInAsTestUser(): Promise<string> {
    const signIn = await account.requestCode(TEST_EMAIL);
    const entry = (await fetchOutbox()).find(({ to }) => to === TEST_EMAIL);
    await account.signIn(signIn, entry?.code ?? "");
    return `Signed in as ${TEST_EMAIL}.`;
  }

  async function showOutput(result: Promise<string>): Promise<void> {
    setOutput(await result.catch(() => `The dev server at ${DEV_API_URL} did not answer.`));
  }

  return (
    <Section title="Outbox">
      <AppText selectable>{output}</AppText>
      <Button
        label="Show latest codes"
        variant="secondary"
        onPress={() => showOutput(describeOutbox())}
      />
      <Button
        label="Use the test login"
        variant="secondary"
        onPress={() => showOutput(signInAsTestUser())}
      />
    </Section>
  );
}
