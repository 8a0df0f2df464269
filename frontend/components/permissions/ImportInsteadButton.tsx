import { useNavigation } from "@react-navigation/native";
import { canCreateSpace } from "@roomrose/core/space/tiers";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { AppNavigation } from "../../app/navigation/routes";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useTier } from "../../hooks/stores/useTier";
import { Button } from "../shared/controls/Button";

/** Renders nothing when the user's tier allows no further space. */
export function ImportInsteadButton(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const tier = useTier();
  const spaceCount = useStore(useRuntime().library.store, ({ summaries }) => summaries.length);
  if (!canCreateSpace(tier, spaceCount)) return null;
  return (
    <Button
      label="Import instead"
      icon="floor-plan"
      variant="secondary"
      onPress={() => navigation.replace("Import")}
    />
  );
}
