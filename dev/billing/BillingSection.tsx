import { Section } from "@roomrose/frontend/components/shared/lists/Section";
import { useRuntime } from "@roomrose/frontend/hooks/runtime/useRuntime";
import type { ReactNode } from "react";
import { DevChoice } from "../panel/DevChoice";
import {
  createReceipt,
  readEntitlement,
  useLocalBilling,
  type LocalBillingState,
} from "./localBilling";

type Subscription = "none" | "active" | "lapsed" | "restorable";

function getSubscription({ receipt, needsRestore }: LocalBillingState): Subscription {
  if (!receipt) return "none";
  if (needsRestore) return "restorable";
  return readEntitlement().active ? "active" : "lapsed";
}

export function BillingSection(): ReactNode {
  const { entitlement } = useRuntime();
  const state = useLocalBilling();

  function setSubscription(subscription: Subscription): void {
    useLocalBilling.setState({
      receipt: subscription === "none" ? null : createReceipt(subscription === "lapsed" ? -1 : 12),
      needsRestore: subscription === "restorable",
    });
    void entitlement.saveValue(readEntitlement());
  }

  return (
    <Section title="Billing">
      <DevChoice
        label="Subscription"
        values={["none", "active", "lapsed", "restorable"]}
        value={getSubscription(state)}
        onChange={setSubscription}
      />
      <DevChoice
        label="Store"
        values={["available", "slow", "unavailable"]}
        value={state.availability}
        onChange={(availability) => useLocalBilling.setState({ availability })}
      />
      <DevChoice
        label="Next purchase"
        values={["purchased", "cancelled", "refused"]}
        value={state.purchaseStatus}
        onChange={(purchaseStatus) => useLocalBilling.setState({ purchaseStatus })}
      />
    </Section>
  );
}
