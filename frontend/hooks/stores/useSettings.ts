import type { Settings } from "@roomrose/core/settings/settingsSchema";
import { useStore } from "zustand";
import { useRuntime } from "../runtime/useRuntime";

export function useSettings(): Settings {
  return useStore(useRuntime().settings.store);
}
