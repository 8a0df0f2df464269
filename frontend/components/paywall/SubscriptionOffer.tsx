import { isLapsed } from "@roomrose/core/space/tiers";
import { format } from "date-fns/format";
import type { ComponentProps, ReactNode } from "react";
import { useEntitlement, useTier } from "../../hooks/useTier";
import { Banner } from "../shared/Banner";
import { Button } from "../shared/Button";
import { PlanPicker } from "./PlanPicker";
import { usePurchase, type PurchaseProblem } from "./usePurchase";

const PROBLEM_BANNERS: Record<PurchaseProblem, ComponentProps<typeof Banner>> = {
  cancelled: { tone: "neutral", message: "Purchase cancelled. You have not been charged." },
  refused: {
    tone: "error",
    message: "The store declined the purchase. Check your payment method and try again.",
  },
  nothingToRestore: {
    tone: "neutral",
    message: "This store account has no active subscription to restore.",
  },
  unavailable: {
    tone: "warning",
    message: "Couldn't reach the store. Check your connection and try again.",
  },
};

export function SubscriptionOffer({
  onSubscribed,
}: Readonly<{ onSubscribed: () => void }>): ReactNode {
  const entitlement = useEntitlement();
  const tier = useTier();
  const { problem, purchasePlan, restorePurchases } = usePurchase(onSubscribed);

  if (tier === "subscriber") {
    const expiresAt = entitlement?.expiresAt;
    return (
      <>
        <Banner
          tone="success"
          title="Your subscription is active"
          message={expiresAt ? `Paid until ${format(expiresAt, "d MMMM yyyy")}.` : undefined}
        />
        <Button label="Continue" onPress={onSubscribed} />
      </>
    );
  }

  return (
    <>
      {problem && <Banner {...PROBLEM_BANNERS[problem]} />}
      {!problem && isLapsed(entitlement, new Date()) && (
        <Banner
          tone="info"
          title="Your subscription has ended"
          message="Your spaces are still here to view."
        />
      )}
      <PlanPicker onSubscribe={purchasePlan} />
      <Button label="Restore purchases" variant="text" onPress={restorePurchases} />
    </>
  );
}
