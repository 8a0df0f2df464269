import type { Entitlement } from "@roomrose/core/space/tiers";

export interface SubscriptionPlan {
  readonly productId: string;
  readonly title: string;
  /** Formatted by the store, in the user's currency. */
  readonly price: string;
  readonly period: "month" | "year";
}

export type PurchaseResult =
  | { readonly status: "purchased"; readonly entitlement: Entitlement }
  | { readonly status: "cancelled" | "refused" };

/** Every method rejects when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<SubscriptionPlan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
