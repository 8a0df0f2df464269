import { StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Benefits } from "../../components/paywall/Benefits";
import { PaywallLayout } from "../../components/paywall/PaywallLayout";
import { SubscriptionOffer } from "../../components/paywall/SubscriptionOffer";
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

  return (
    <PaywallLayout onClose={navigation.goBack}>
      <Benefits requestedFeature={params?.feature ?? null}>
        <SubscriptionOffer onSubscribed={resumeTask} />
      </Benefits>
    </PaywallLayout>
  );
}
