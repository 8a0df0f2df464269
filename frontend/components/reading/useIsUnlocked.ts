import type { Mountain } from "@roomrose/core/compass/mountains";
import { useCanUseFeature } from "../../hooks/stores/useTier";

/** True when the user may see the details of a reading of `mountain`. */
export function useIsUnlocked(mountain: Mountain): boolean {
  return useCanUseFeature("fullReading") || !mountain.isPremium;
}
