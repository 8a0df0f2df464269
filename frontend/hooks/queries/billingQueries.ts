import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Billing, SubscriptionPlan } from "../../lib/billing/billing";
import { useRuntime, useServices } from "../runtime/useRuntime";

export function usePlansQuery(): UseQueryResult<SubscriptionPlan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    queryFn: async () => (billing ? billing.getPlans() : []),
    // A price must come from the store each time that it is offered.
    gcTime: 0,
  });
}

/** Refreshes the stored entitlement at start-up and on foreground. A failure keeps the last one. */
export function useEntitlementRefresh(): void {
  const {
    services: { billing },
    entitlement,
  } = useRuntime();

  async function refreshEntitlement(store: Billing): Promise<null> {
    const previous = entitlement.store.getState();
    const reported = await store.getEntitlement();
    // Closing the store's payment sheet starts a refresh, whose answer can predate the purchase.
    if (entitlement.store.getState() === previous) await entitlement.saveValue(reported);
    return null;
  }

  useQuery({
    queryKey: ["entitlement"],
    queryFn: billing ? () => refreshEntitlement(billing) : skipToken,
    notifyOnChangeProps: [],
  });
}
