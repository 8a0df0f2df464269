import { StackActions } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import type { View } from "react-native";
import { Benefits } from "../../components/paywall/Benefits";
import { PaywallLayout } from "../../components/paywall/PaywallLayout";
import { PurchaseProblemBanner } from "../../components/paywall/PurchaseProblemBanner";
import { SubscriptionOffer } from "../../components/paywall/SubscriptionOffer";
import { usePurchase } from "../../components/paywall/usePurchase";
import type { ScreenProps } from "../navigation/routes";

export function PaywallScreen({
  navigation,
  route: { params },
}: ScreenProps<"Paywall">): ReactNode {
  function resumeTask(): void {
    // A slow purchase can finish after the user has closed this screen.
    if (!navigation.isFocused()) return;
    const destination = params?.destination;
    if (destination) {
      navigation.dispatch(StackActions.replace(destination.name, destination.params));
    } else navigation.goBack();
  }

  const purchase = usePurchase(resumeTask);
  const subscribeButtonRef = useRef<View>(null);
  const banner = purchase.problem && <PurchaseProblemBanner problem={purchase.problem} />;
  return (
    <PaywallLayout banner={banner} actionRef={subscribeButtonRef} onClose={navigation.goBack}>
      <Benefits requestedFeature={params?.feature ?? null}>
        <SubscriptionOffer
          purchase={purchase}
          subscribeButtonRef={subscribeButtonRef}
          onSubscribed={resumeTask}
        />
      </Benefits>
    </PaywallLayout>
  );
}
