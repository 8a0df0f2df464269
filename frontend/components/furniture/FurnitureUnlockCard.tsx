import type { ReactNode } from "react";
import { useCanUseFeature } from "../../hooks/stores/useTier";
import { UnlockCard } from "../reading/UnlockCard";

const BENEFITS = [
  "The three best places for each piece",
  "Checks for doors, windows and a wall behind",
];

/** Renders nothing for a subscriber. */
export function FurnitureUnlockCard(): ReactNode {
  return useCanUseFeature("fullReading") ? null : <UnlockCard benefits={BENEFITS} />;
}
