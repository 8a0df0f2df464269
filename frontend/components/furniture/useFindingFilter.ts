import { isCornerFinding } from "@roomrose/core/furniture/findings";
import type { Finding } from "@roomrose/core/furniture/rules/finding";
import { useCanUseFeature } from "../../hooks/stores/useTier";

/** Returns a test for whether the user's tier includes a finding. */
export function useFindingFilter(): (finding: Finding) => boolean {
  const isUnlocked = useCanUseFeature("fullReading");
  return (finding) => isUnlocked || isCornerFinding(finding);
}
