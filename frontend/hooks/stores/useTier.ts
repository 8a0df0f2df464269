import {
  canUseFeature,
  getTier,
  type Entitlement,
  type PaidFeature,
  type Tier,
} from "@roomrose/core/space/tiers";
import { useStore } from "zustand";
import { useRuntime } from "../runtime/useRuntime";

export function useEntitlement(): Entitlement | null {
  return useStore(useRuntime().entitlement.store);
}

export function useTier(): Tier {
  return getTier(useEntitlement(), new Date());
}

export function useCanUseFeature(feature: PaidFeature): boolean {
  return canUseFeature(useTier(), feature);
}
