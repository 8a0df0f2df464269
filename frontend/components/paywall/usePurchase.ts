import { getTier, type Entitlement } from "@roomrose/core/space/tiers";
import { useState } from "react";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useTier } from "../../hooks/stores/useTier";
import { showToast } from "../../hooks/stores/useToast";
import type { Billing } from "../../lib/billing/billing";

export type PurchaseProblem = "cancelled" | "refused" | "nothingToRestore" | "unavailable";

export interface Purchase {
  readonly problem: PurchaseProblem | null;
  readonly purchasePlan: (productId: string) => Promise<void>;
  readonly restorePurchases: () => Promise<void>;
}

/** Only a successful purchase or restore changes the stored entitlement. */
export function usePurchase(onSubscribed: () => void): Purchase {
  const {
    services: { billing },
    entitlement,
  } = useRuntime();
  const tier = useTier();
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  async function runStoreRequest(
    sendRequest: (store: Billing) => Promise<Entitlement | PurchaseProblem>,
  ): Promise<void> {
    setProblem(null);
    const result = billing
      ? await sendRequest(billing).catch(() => "unavailable" as const)
      : "unavailable";
    if (typeof result === "string") {
      setProblem(result);
      return;
    }
    // The store holds the purchase, so a failed write is repaired by the next refresh.
    await entitlement.saveValue(result).catch(console.warn);
    showToast("Welcome to Roomrose Plus.");
    onSubscribed();
  }

  return {
    problem: tier === "subscriber" ? null : problem,
    purchasePlan: (productId) =>
      runStoreRequest(async (store) => {
        const result = await store.purchase(productId);
        return result.status === "purchased" ? result.entitlement : result.status;
      }),
    restorePurchases: () =>
      runStoreRequest(async (store) => {
        const restored = await store.restore();
        return getTier(restored, new Date()) === "subscriber" ? restored : "nothingToRestore";
      }),
  };
}
