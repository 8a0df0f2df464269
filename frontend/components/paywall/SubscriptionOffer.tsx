import { isLapsed } from "@roomrose/core/space/tiers";
import { format } from "date-fns/format";
import type { ReactNode, Ref } from "react";
import type { View } from "react-native";
import { useEntitlement, useTier } from "../../hooks/stores/useTier";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { PlanPicker } from "./PlanPicker";
import type { Purchase } from "./usePurchase";

interface Props {
  purchase: Purchase;
  subscribeButtonRef: Ref<View>;
  onSubscribed: () => void;
}

export function SubscriptionOffer({
  purchase,
  subscribeButtonRef,
  onSubscribed,
}: Readonly<Props>): ReactNode {
  const entitlement = useEntitlement();
  const tier = useTier();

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
      {isLapsed(entitlement, new Date()) && (
        <Banner
          tone="info"
          title="Your subscription has ended"
          message="Your spaces are still here to view."
        />
      )}
      <PlanPicker subscribeButtonRef={subscribeButtonRef} onSubscribe={purchase.purchasePlan} />
      <Button label="Restore purchases" variant="text" onPress={purchase.restorePurchases} />
    </>
  );
}
