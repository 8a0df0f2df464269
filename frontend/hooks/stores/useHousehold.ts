import { getSelectedMember } from "@roomrose/core/layers/household/household";
import type { Household, HouseholdMember } from "@roomrose/core/layers/household/householdSchema";
import type { Layer } from "@roomrose/core/layers/layerTypes";
import { createPersonalLayer } from "@roomrose/core/layers/personalLayer";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../runtime/useRuntime";

export function useHousehold(): Household {
  return useStore(useRuntime().household.store);
}

export function useSelectedMember(): HouseholdMember | null {
  return getSelectedMember(useHousehold());
}

export function usePersonalLayer(): Layer | null {
  const member = useSelectedMember();
  return useMemo(() => member && createPersonalLayer(member), [member]);
}

/** The returned function restores the previous household, and rejects, when the write fails. */
export function useUpdateHousehold(): (edit: (household: Household) => Household) => Promise<void> {
  const { store, saveValue } = useRuntime().household;
  return async function updateHousehold(edit) {
    const previous = store.getState();
    try {
      await saveValue(edit(previous));
    } catch (error) {
      store.setState(previous, true);
      throw error;
    }
  };
}
