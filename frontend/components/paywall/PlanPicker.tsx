import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { usePlansQuery } from "../../hooks/queries/billingQueries";
import { SPACING } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { DoubleTapGuard } from "../shared/controls/DoubleTapGuard";
import { Banner } from "../shared/feedback/Banner";
import { LoadingView } from "../shared/feedback/LoadingView";
import { AppText } from "../shared/text/AppText";
import { PlanOption } from "./PlanOption";

interface Props {
  subscribeButtonRef: Ref<View>;
  onSubscribe: (productId: string) => Promise<void>;
}

export function PlanPicker({ subscribeButtonRef, onSubscribe }: Readonly<Props>): ReactNode {
  const { data: plans = [], isPending, refetch } = usePlansQuery();
  const [productId, setProductId] = useState<string | null>(null);

  if (isPending) return <LoadingView label="Loading plans" />;
  if (plans.length === 0) {
    return (
      <>
        <Banner
          tone="warning"
          icon="store-off-outline"
          title="Store unavailable, try later"
          message="Your spaces and free readings work as usual."
        />
        <Button label="Try again" variant="secondary" onPress={refetch} />
      </>
    );
  }

  const selectedPlan = plans.find((plan) => plan.productId === productId) ?? plans[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            isSelected={plan === selectedPlan}
            onPress={() => setProductId(plan.productId)}
          />
        ))}
      </View>
      <Button
        ref={subscribeButtonRef}
        label="Subscribe"
        onPress={() => onSubscribe(selectedPlan.productId)}
      />
      <AppText variant="caption" color="secondary" isCentred>
        {`Renews every ${selectedPlan.period} until you cancel.\nYour spaces stay viewable if you do.`}
      </AppText>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: SPACING.sm } });
