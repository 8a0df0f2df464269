import { z } from "zod";

const FREE_SPACE_LIMIT = 1;

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = "free" | "subscriber";

/** `fullReading` covers points, fine divisions, the three layers and furniture suggestions. */
export type PaidFeature = "multipleSpaces" | "fullReading" | "export";

const TIER_FEATURES: Record<Tier, readonly PaidFeature[]> = {
  free: [],
  subscriber: ["multipleSpaces", "fullReading", "export"],
};

/** A cached `entitlement` stays valid until `expiresAt`, so a subscription works offline. */
export function getTier(entitlement: Entitlement | null, now: Date): Tier {
  if (!entitlement?.active) return "free";
  const isExpired = entitlement.expiresAt !== null && new Date(entitlement.expiresAt) <= now;
  return isExpired ? "free" : "subscriber";
}

export function isLapsed(entitlement: Entitlement | null, now: Date): boolean {
  return Boolean(entitlement?.productId) && getTier(entitlement, now) === "free";
}

export function canUseFeature(tier: Tier, feature: PaidFeature): boolean {
  return TIER_FEATURES[tier].includes(feature);
}

/** Applies only to spaces that the user creates. Synced spaces and conflict copies are exempt. */
export function canCreateSpace(tier: Tier, spaceCount: number): boolean {
  return spaceCount < FREE_SPACE_LIMIT || canUseFeature(tier, "multipleSpaces");
}
