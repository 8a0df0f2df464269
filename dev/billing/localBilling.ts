import NetInfo from "@react-native-community/netinfo";
import type { Entitlement } from "@roomrose/core/space/tiers";
import type {
  Billing,
  PurchaseResult,
  SubscriptionPlan,
} from "@roomrose/frontend/lib/billing/billing";
import { addMonths } from "date-fns/addMonths";
import { createDevStore } from "../createDevStore";

const PLANS: SubscriptionPlan[] = [
  { productId: "plus.yearly", title: "Yearly", price: "$29.99", period: "year" },
  { productId: "plus.monthly", title: "Monthly", price: "$4.99", period: "month" },
];

const SLOW_STORE_DELAY_MS = 4000;

export interface LocalBillingState {
  readonly availability: "available" | "slow" | "unavailable";
  readonly purchaseStatus: PurchaseResult["status"];
  readonly receipt: { readonly productId: string; readonly expiresAt: string } | null;
  /** True when `receipt` is from another device, so that only `restore` finds it. */
  readonly needsRestore: boolean;
}

export const useLocalBilling = createDevStore<LocalBillingState>("billing", {
  availability: "available",
  purchaseStatus: "purchased",
  receipt: null,
  needsRestore: false,
});

async function connectToStore(): Promise<void> {
  const { isConnected } = await NetInfo.refresh();
  const { availability } = useLocalBilling.getState();
  if (isConnected === false || availability === "unavailable") throw new Error("Store unreachable");
  if (availability === "slow") {
    await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
  }
}

export function readEntitlement(): Entitlement {
  const state = useLocalBilling.getState();
  const receipt = state.needsRestore ? null : state.receipt;
  const checkedAt = new Date().toISOString();
  return {
    active: receipt !== null && receipt.expiresAt > checkedAt,
    productId: receipt?.productId ?? null,
    expiresAt: receipt?.expiresAt ?? null,
    checkedAt,
  };
}

/** A negative `monthCount` gives a lapsed subscription. */
export function createReceipt(
  monthCount: number,
  productId = PLANS[0].productId,
): LocalBillingState["receipt"] {
  return { productId, expiresAt: addMonths(new Date(), monthCount).toISOString() };
}

export const localBilling: Billing = {
  async getPlans() {
    await connectToStore();
    return PLANS;
  },
  async purchase(productId) {
    await connectToStore();
    const { purchaseStatus } = useLocalBilling.getState();
    if (purchaseStatus !== "purchased") return { status: purchaseStatus };
    const isYearly = PLANS.some((plan) => plan.productId === productId && plan.period === "year");
    useLocalBilling.setState({
      receipt: createReceipt(isYearly ? 12 : 1, productId),
      needsRestore: false,
    });
    return { status: "purchased", entitlement: readEntitlement() };
  },
  async restore() {
    await connectToStore();
    useLocalBilling.setState({ needsRestore: false });
    return readEntitlement();
  },
  async getEntitlement() {
    await connectToStore();
    return readEntitlement();
  },
};
